import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function StatementScreen(): ReactNode {
  return <StackScreen title="Statement" />;
}
