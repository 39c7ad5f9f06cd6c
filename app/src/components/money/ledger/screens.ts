import type { ScreenTable } from '../../../types/navigation';
import { ClientMoneyScreen } from './ClientMoneyScreen';
import { EditPackScreen, NewPackScreen } from './PackEditor';
import { PackScreen } from './PackScreen';
import { PaymentScreen } from './PaymentScreen';

declare module '../../../types/navigation' {
  interface Screens {
    ClientMoney: { id: string };
    Payment: { id: string };
    Pack: { id: string };
    NewPack: { clientId: string };
    EditPack: { id: string };
  }
}

export const ledgerScreens = {
  ClientMoney: { path: 'clients/:id/money', component: ClientMoneyScreen },
  Payment: { path: 'payments/:id', component: PaymentScreen },
  Pack: { path: 'packs/:id', component: PackScreen },
  NewPack: { path: 'clients/:clientId/packs/new', component: NewPackScreen },
  EditPack: { path: 'packs/:id/edit', component: EditPackScreen },
} satisfies Partial<ScreenTable>;
