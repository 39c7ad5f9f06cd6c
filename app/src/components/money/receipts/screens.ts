import type { ScreenTable } from '../../../types/navigation';
import { PaymentSettingsScreen } from './PaymentSettingsScreen';
import { StatementScreen } from './StatementScreen';

declare module '../../../types/navigation' {
  interface Screens {
    PaymentSettings: undefined;
    Statement: { id: string };
  }
}

export const receiptsScreens = {
  PaymentSettings: { path: 'settings/payments', component: PaymentSettingsScreen },
  Statement: { path: 'clients/:id/statement', component: StatementScreen },
} satisfies Partial<ScreenTable>;
