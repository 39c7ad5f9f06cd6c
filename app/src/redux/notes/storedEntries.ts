import attempt from 'lodash/attempt';
import type { Correction, NoteDraft, QueuedNote } from '../../types/notes';

const FORMAT = 2;

export type Entry = { note?: QueuedNote; draft?: NoteDraft; correction?: Correction };

const WITHOUT_MEASURES = { measures: [] };

function noteOfFormat1<Note extends object>(note: Note): Note {
  const { corrected } = note as { corrected?: { earlierBodies: string[]; spareId: string } };
  const earlier = corrected?.earlierBodies.map((body) => ({ body, ...WITHOUT_MEASURES }));
  return { ...note, ...WITHOUT_MEASURES, corrected: corrected && { earlier, spareIds: [corrected.spareId] } };
}

/** Format 1 knew no measures. */
function entryOfFormat1({ note, draft, correction }: Entry): Entry {
  return {
    note: note && noteOfFormat1(note),
    draft: draft && { ...draft, ...WITHOUT_MEASURES },
    correction: correction && { ...correction, ...WITHOUT_MEASURES, note: noteOfFormat1(correction.note) },
  };
}

export const entryText = (entry: Entry): string => JSON.stringify({ format: FORMAT, ...entry });

/** An entry that cannot be understood reads as empty. */
export function parseEntry(text: string | null | undefined): Entry {
  const entry = attempt(() => JSON.parse(text ?? '')) as Entry & { format?: number };
  if (entry.format === 1) return entryOfFormat1(entry);
  return entry.format === FORMAT ? entry : {};
}
