import type { ScreenTable } from '../../types/navigation';
import { NoteTemplatesScreen } from './NoteTemplatesScreen';

declare module '../../types/navigation' {
  interface Screens {
    NoteTemplates: undefined;
  }
}

export const notesScreens = {
  NoteTemplates: { path: 'settings/note-templates', component: NoteTemplatesScreen },
} satisfies Partial<ScreenTable>;
