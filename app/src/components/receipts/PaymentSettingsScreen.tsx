import type { ReactNode } from 'react';
import { StackScreen } from '../frame/screens';

export function PaymentSettingsScreen(): ReactNode {
  return <StackScreen title="PaymentSettings" />;
}
