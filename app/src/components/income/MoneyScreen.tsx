import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function MoneyScreen(): ReactNode {
  return <StackScreen title="Money" />;
}
