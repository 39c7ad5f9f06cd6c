import {
  EMPTY_NOTE,
  noteContentOf,
  sameContent,
  writtenText,
  type Measure,
  type NoteContent,
  type Parsed,
} from '@wellness/core';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { recordDeletions, wasDeleted } from '../base/synced/deletions';
import { clients } from '../clients/clients';
import { mergedInto } from '../clients/merges';
import { appointments } from '../schedule/appointments';
import { MAX_REVISIONS_PER_NOTE, noteRevisions, revisionsOf } from './noteRevisions';
import { notes, type NoteRow } from './notes';
import { storedMeasures } from './storedMeasures';

type NewNote = Omit<Parsed<'createNote', 'body'>, 'measures'> & { measures?: Measure[] };

export async function addNote(write: Write, note: NewNote): Promise<NoteRow> {
  // It may have waited on a device while its client was merged into another.
  const client = await clients.referencedBy('clientId', write, await mergedInto(write, note.clientId));
  const visit = note.appointmentId
    ? await appointments.referencedBy('appointmentId', write, note.appointmentId)
    : undefined;
  if (visit && (!visit.clientId || (await mergedInto(write, visit.clientId)) !== client.id))
    throw invalid({ appointmentId: 'This appointment is another client’s.' });
  await clients.update(write, client, { noteCount: client.noteCount + 1 });
  const { body, measures } = noteContentOf(note.body, note.measures);
  const fields = {
    clientId: client.id,
    appointmentId: visit?.id,
    visitAt: visit?.startsAt,
    body,
    measures: storedMeasures(measures),
    // A device whose clock runs ahead must not pin its note to the top, nor have it refused.
    createdAt: Math.min(note.createdAt ? Date.parse(note.createdAt) : Infinity, write.now),
  };
  return notes.insert(write, fields, note.id);
}

/** Keeps ids from being used, and gives those that already are. A note that never arrived leaves no mark. */
export async function withdrawNotes(write: Write, ids: string[]): Promise<string[]> {
  const arrivedIds: string[] = [];
  for (const id of new Set(ids)) {
    const stored = await write.db
      .selectFrom('progressNotes')
      .select('practitionerId')
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored && stored.practitionerId !== write.practitionerId)
      throw invalid({ ids: 'An id cannot be used.' });
    if (stored) arrivedIds.push(id);
    else if (!(await wasDeleted(write.db, notes.name, id))) await recordDeletions(write, notes.name, [id]);
  }
  return arrivedIds;
}

/** A caller may send back a body that only stated the measures of some version. That is not text of its own. */
function correctedContent(
  patch: Parsed<'updateNote', 'body'>,
  current: NoteContent,
  earlier: NoteContent[],
): NoteContent {
  const { body = current.body, measures = current.measures } = patch;
  const versions = patch.body !== undefined && patch.measures ? [current, ...earlier] : [current];
  const onlyStates = versions.some((version) => version.body === body && writtenText(version) === '');
  return noteContentOf(onlyStates ? '' : body, measures);
}

export async function correctNote(
  write: Write,
  note: NoteRow,
  patch: Parsed<'updateNote', 'body'>,
): Promise<NoteRow> {
  const current = notes.recordOf(note);
  const earlier = (await revisionsOf(write.db, note)).map(noteRevisions.recordOf);
  const content = correctedContent(patch, current, earlier);
  if (content.body === '') throw invalid({ body: EMPTY_NOTE });
  // The version still moves on, which shuts out an earlier try that is yet to arrive.
  if (sameContent(content, current)) return notes.revise(write, note, {});
  if (earlier.length >= MAX_REVISIONS_PER_NOTE)
    throw new Refusal('too_large', `A note can be corrected ${MAX_REVISIONS_PER_NOTE} times. Add a new one.`);

  await noteRevisions.insert(write, {
    noteId: note.id,
    clientId: note.clientId,
    noteVersion: note.version,
    body: note.body,
    measures: note.measures,
    writtenAt: note.editedAt ?? note.createdAt,
    replacedAt: write.now,
  });
  return notes.revise(write, note, {
    body: content.body,
    measures: storedMeasures(content.measures),
    editedAt: write.now,
  });
}
