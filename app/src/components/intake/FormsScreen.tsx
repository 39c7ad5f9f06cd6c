import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function FormsScreen(): ReactNode {
  return <StackScreen title="Forms" />;
}
