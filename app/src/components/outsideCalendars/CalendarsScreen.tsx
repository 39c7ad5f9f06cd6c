import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function CalendarsScreen(): ReactNode {
  return <StackScreen title="Calendars" />;
}
