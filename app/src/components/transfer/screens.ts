import type { ScreenTable } from '../../types/navigation';
import { ImportScreen } from './ImportScreen';

declare module '../../types/navigation' {
  interface Screens {
    Import: undefined;
  }
}

export const transferScreens = {
  Import: { path: 'settings/import', component: ImportScreen },
} satisfies Partial<ScreenTable>;
