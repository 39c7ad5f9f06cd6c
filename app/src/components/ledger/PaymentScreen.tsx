import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function PaymentScreen(): ReactNode {
  return <StackScreen title="Payment" />;
}
