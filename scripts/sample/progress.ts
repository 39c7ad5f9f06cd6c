import { DAY_MS, HOUR_MS, type Measure } from '@wellness/core';
import type { ClientRow } from '../../server/src/clients/clients';
import { noteRevisions } from '../../server/src/notes/noteRevisions';
import { notes, type NoteRow } from '../../server/src/notes/notes';
import { storedMeasures } from '../../server/src/notes/storedMeasures';
import type { AppointmentRow } from '../../server/src/schedule/appointments';
import type { Sample } from './sample';

const COURSE = [
  { pain: 8, reach: 95, text: 'Right shoulder painful for a month. Cannot reach the top shelf.' },
  { pain: 7, reach: 105, text: 'Sore for a day after the first visit, then a little easier.' },
  { pain: 5, reach: 125, text: 'Sleeping on the right side again. Added wall slides.' },
  { pain: 4, reach: 140, text: 'Drove for two hours without pain.' },
  { pain: 3, reach: 155, text: 'Only the last part of the lift hurts.' },
  { pain: 2, reach: 170, text: 'Back to swimming. Review in a month.' },
];

const pain = (value: number): Measure => ({ name: 'Pain', value, unit: '/10' });

function correct(sample: Sample, note: NoteRow, before: Partial<NoteRow>): void {
  const { id: noteId, clientId, body, measures, createdAt: writtenAt } = { ...note, ...before };
  const replacedAt = Math.min(writtenAt + HOUR_MS, sample.now);
  const revision = { noteId, clientId, noteVersion: 1, body, measures, writtenAt, replacedAt };
  sample.rowsOf('noteRevisions').push({ ...sample.owned(), ...noteRevisions.wholeRow(revision) });
  Object.assign(note, { version: 2, editedAt: replacedAt });
}

function noteOn(sample: Sample, client: ClientRow, { id, startsAt, endsAt }: AppointmentRow): NoteRow {
  const written = sample.progressNotes.find(({ appointmentId }) => appointmentId === id);
  if (written) return written;
  const fields = { clientId: client.id, appointmentId: id, visitAt: startsAt, body: '', createdAt: endsAt };
  const note = { ...sample.owned(), ...notes.wholeRow(fields) };
  sample.progressNotes.push(note);
  client.noteCount++;
  return note;
}

/** Gives the client who has come most often a falling pain score, a late write-up and a correction. */
function addCourse(sample: Sample): void {
  const completed = sample.appointments
    .filter(({ status, classId }) => status === 'completed' && !classId)
    .sort((a, b) => a.startsAt - b.startsAt);
  const visitsOf = ({ id }: ClientRow): AppointmentRow[] =>
    completed.filter(({ clientId }) => clientId === id);
  const client = sample.clients.reduce((a, b) => (visitsOf(b).length > visitsOf(a).length ? b : a));
  const visits = visitsOf(client).slice(-COURSE.length);
  for (const [index, step] of COURSE.entries()) {
    const visit = visits[index];
    if (!visit) return;
    const note = noteOn(sample, client, visit);
    note.body = step.text;
    note.measures = storedMeasures([
      pain(step.pain),
      { name: 'Shoulder abduction', value: step.reach, unit: '°' },
    ]);
    if (index === 2) correct(sample, note, { body: step.text.replace('right', 'left') });
    if (index === 3) note.createdAt = Math.min(note.createdAt + DAY_MS, sample.now);
  }
}

/** Half the clients are measured at each visit, and one note in fifty has been corrected. */
function measureMany(sample: Sample): void {
  const { random } = sample;
  const measured = new Set(sample.clients.filter((_, index) => index % 2 === 0).map(({ id }) => id));
  for (const note of sample.progressNotes) {
    if (measured.has(note.clientId)) {
      const sleep = { name: 'Sleep', value: 5 + random.below(8) / 2, unit: 'h' };
      note.measures = storedMeasures([pain(random.below(9)), sleep]);
    }
    if (random.chance(2)) correct(sample, note, { body: 'To be written up.' });
  }
}

export function addProgress(sample: Sample, showcase: boolean): void {
  const startOf = new Map(sample.appointments.map(({ id, startsAt }) => [id, startsAt]));
  for (const note of sample.progressNotes) note.visitAt = startOf.get(note.appointmentId ?? '') ?? null;
  if (showcase) addCourse(sample);
  else measureMany(sample);
}
