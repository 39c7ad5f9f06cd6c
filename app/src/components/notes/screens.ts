import type { ScreenTable } from '../../types/navigation';
import { NoteHistoryScreen } from './NoteHistoryScreen';
import { EditNoteTemplateScreen, NewNoteTemplateScreen } from './NoteTemplateEditor';
import { NoteTemplatesScreen } from './NoteTemplatesScreen';

declare module '../../types/navigation' {
  interface Screens {
    NoteHistory: { id: string };
    NoteTemplates: undefined;
    NewNoteTemplate: undefined;
    EditNoteTemplate: { id: string };
  }
}

export const notesScreens = {
  NoteHistory: { path: 'notes/:id/history', component: NoteHistoryScreen },
  NoteTemplates: { path: 'settings/note-templates', component: NoteTemplatesScreen },
  NewNoteTemplate: { path: 'settings/note-templates/new', component: NewNoteTemplateScreen },
  EditNoteTemplate: { path: 'settings/note-templates/:id', component: EditNoteTemplateScreen },
} satisfies Partial<ScreenTable>;
