import { NOTE_KINDS, type NoteKind } from '../schemas/progressNote';
import { timeOfNote } from './noteContent';

interface OrderedNote {
  id: string;
  createdAt: string;
  visitAt?: string | null;
  /** A note that is still on a device has none, and is `written`. */
  kind?: NoteKind;
}

/** Sorts notes by the time that they are about, and those of one visit in the order of their writing. */
export const orderOfNote = (note: OrderedNote): string => timeOfNote(note) + note.createdAt + note.id;

/** The latest of one client's notes. What a merge or an import has added counts only if she has written none. */
export function lastNoteOf<Note extends OrderedNote>(notes: readonly Note[]): Note | undefined {
  for (const wanted of NOTE_KINDS) {
    const ofKind = notes.filter(({ kind = 'written' }) => kind === wanted);
    if (ofKind.length > 0)
      return ofKind.reduce((last, note) => (orderOfNote(note) > orderOfNote(last) ? note : last));
  }
  return undefined;
}
