import type { ScreenTable } from '../../types/navigation';
import { ImportResultScreen } from './ImportResultScreen';
import { ImportScreen } from './ImportScreen';

declare module '../../types/navigation' {
  interface Screens {
    Import: undefined;
    ImportResult: { id: string };
  }
}

export const transferScreens = {
  Import: { path: 'settings/import', component: ImportScreen },
  ImportResult: { path: 'settings/import/:id', component: ImportResultScreen },
} satisfies Partial<ScreenTable>;
