import type { ScreenTable } from '../../types/navigation';
import { MergeClientScreen } from './MergeClientScreen';

declare module '../../types/navigation' {
  interface Screens {
    MergeClient: { id: string; intoId?: string };
  }
}

export const clientRecordScreens = {
  MergeClient: { path: 'clients/:id/merge', component: MergeClientScreen },
} satisfies Partial<ScreenTable>;
