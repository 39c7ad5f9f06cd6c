import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function ClientMoneyScreen(): ReactNode {
  return <StackScreen title="ClientMoney" />;
}
