import type { ScreenTable } from '../../types/navigation';
import { FormsScreen } from './FormsScreen';

declare module '../../types/navigation' {
  interface Screens {
    Forms: undefined;
  }
}

export const intakeScreens = {
  Forms: { path: 'settings/forms', component: FormsScreen },
} satisfies Partial<ScreenTable>;
