import type { DayRange, PaymentFilter, VisitFilter } from '@wellness/core';
import type { ScreenTable } from '../../../types/navigation';
import { BalancesScreen } from './BalancesScreen';
import { ExportScreen } from './ExportScreen';
import { MoneyScreen } from './MoneyScreen';
import { PaymentRowsScreen } from './PaymentRowsScreen';
import { VisitRowsScreen } from './VisitRowsScreen';

declare module '../../../types/navigation' {
  interface Screens {
    Money: { period?: string; date?: string; from?: string; to?: string } | undefined;
    MoneyPayments: DayRange & PaymentFilter;
    MoneyVisits: DayRange & VisitFilter;
    MoneyBalances: undefined;
    Export: undefined;
  }
}

export const incomeScreens = {
  Money: { path: 'money', component: MoneyScreen },
  MoneyPayments: { path: 'money/payments', component: PaymentRowsScreen },
  MoneyVisits: { path: 'money/visits', component: VisitRowsScreen },
  MoneyBalances: { path: 'money/balances', component: BalancesScreen },
  Export: { path: 'settings/export', component: ExportScreen },
} satisfies Partial<ScreenTable>;
