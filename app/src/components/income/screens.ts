import type { ScreenTable } from '../../types/navigation';
import { ExportScreen } from './ExportScreen';
import { MoneyScreen } from './MoneyScreen';

declare module '../../types/navigation' {
  interface Screens {
    Money: undefined;
    Export: undefined;
  }
}

export const incomeScreens = {
  Money: { path: 'money', component: MoneyScreen },
  Export: { path: 'settings/export', component: ExportScreen },
} satisfies Partial<ScreenTable>;
