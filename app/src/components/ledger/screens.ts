import type { ScreenTable } from '../../types/navigation';
import { ClientMoneyScreen } from './ClientMoneyScreen';
import { PaymentScreen } from './PaymentScreen';

declare module '../../types/navigation' {
  interface Screens {
    ClientMoney: { id: string };
    Payment: { id: string };
  }
}

export const ledgerScreens = {
  ClientMoney: { path: 'clients/:id/money', component: ClientMoneyScreen },
  Payment: { path: 'payments/:id', component: PaymentScreen },
} satisfies Partial<ScreenTable>;
