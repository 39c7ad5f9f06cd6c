import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function ImportScreen(): ReactNode {
  return <StackScreen title="Import" />;
}
