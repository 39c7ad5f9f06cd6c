import { foldText, stateMeasures, wordsMatcher, type NoteContent } from '@wellness/core';

// A record is replaced and never changed, so each is folded once however much is typed.
const folded = new WeakMap<NoteContent, string>();

function foldedTextOf(note: NoteContent): string {
  if (!folded.has(note)) folded.set(note, foldText(`${note.body} ${stateMeasures(note.measures)}`));
  return folded.get(note) ?? '';
}

/** The notes whose text or measures hold every typed word, whatever its case or accents. */
export function searchNotes<Note extends NoteContent>(notes: Note[], query: string): Note[] {
  const matches = wordsMatcher(query);
  return notes.filter((note) => matches(foldedTextOf(note)));
}
