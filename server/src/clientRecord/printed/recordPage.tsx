import {
  CLIENT_LABELS,
  isoOf,
  isoOrNull,
  measureKey,
  orderOfNote,
  PLAIN_LOCALE,
  wordZone,
  type ClientDetail,
} from '@wellness/core';
import type { VNode } from 'preact';
import { getPractitioner } from '../../accounts/practitioners';
import type { SignedInCall } from '../../base/http/handler';
import { READ_BATCH } from '../../base/synced/syncedRecord';
import { clients, type ClientRow } from '../../clients/clients';
import { Facts, printable } from '../../documents/printable';
import { wordedResponse } from '../../forms/formResponses';
import { issuerOf } from '../../money/paymentSettings';
import { noteRevisions, revisionsOf } from '../../notes/noteRevisions';
import { notes } from '../../notes/notes';
import { measuresOf } from '../../notes/storedMeasures';
import { ALL_TIME, batchesOf } from '../../reports/batches';
import { FormAnswers } from './FormAnswers';
import { MeasuresTable, type Course } from './MeasuresTable';
import { PrintedNote } from './PrintedNote';
import { dayAt, wordDay } from './recordDates';
import { VisitsTable } from './VisitsTable';

const LISTED: ClientDetail[] = ['phone', 'email', 'address', 'emergencyContact', 'preferences'];

/** The client is known to be the caller's, so the queries go by the client's own indexes. */
interface Reading {
  call: SignedInCall;
  clientId: string;
  timeZone: string;
}

type Parts = AsyncGenerator<VNode>;

function Details({ client }: { client: ClientRow }): VNode {
  const { fullName, birthDate, alert, visitCount, noShowCount, lateCancellationCount } = client;
  return (
    <>
      {alert && <p className="warning">Alert: {alert}</p>}
      <Facts
        facts={[
          [CLIENT_LABELS.fullName, fullName],
          [CLIENT_LABELS.birthDate, birthDate && wordDay(birthDate)],
          ...LISTED.map((field): [string, string | null] => [CLIENT_LABELS[field], client[field]]),
          [
            'Visits',
            `${visitCount} completed, ${noShowCount} missed, ${lateCancellationCount} cancelled late`,
          ],
        ]}
      />
    </>
  );
}

async function* measureParts({ call, clientId, timeZone }: Reading): Parts {
  const measured = call.db
    .selectFrom('progressNotes')
    .select(['id', 'createdAt', 'visitAt', 'measures'])
    .where('clientId', '=', clientId)
    .where('measures', 'is not', null);
  const courses = new Map<string, Course>();
  for await (const batch of batchesOf(call, measured, 'createdAt', ALL_TIME))
    for (const note of batch)
      for (const measure of measuresOf(note)) {
        const reading = { ...measure, at: Math.min(note.visitAt ?? Infinity, note.createdAt) };
        const { first = reading, latest = reading, count = 0 } = courses.get(measureKey(measure)) ?? {};
        courses.set(measureKey(measure), {
          first: reading.at < first.at ? reading : first,
          latest: reading.at >= latest.at ? reading : latest,
          count: count + 1,
        });
      }
  if (courses.size > 0) yield <MeasuresTable courses={[...courses.values()]} timeZone={timeZone} />;
}

async function* visitParts({ call, clientId, timeZone }: Reading): Parts {
  const theirs = call.db.selectFrom('appointments').selectAll().where('clientId', '=', clientId);
  for await (const visits of batchesOf(call, theirs, 'startsAt', ALL_TIME))
    if (visits.length > 0) yield <VisitsTable visits={visits} timeZone={timeZone} now={call.context.now()} />;
}

/** By their visits. Only their times are held at once, since the texts can be many. */
async function noteIdsInOrder({ call, clientId }: Reading): Promise<string[]> {
  const theirs = call.db
    .selectFrom('progressNotes')
    .select(['id', 'createdAt', 'visitAt'])
    .where('clientId', '=', clientId);
  const listed: { id: string; order: string }[] = [];
  for await (const batch of batchesOf(call, theirs, 'createdAt', ALL_TIME))
    for (const { id, createdAt, visitAt } of batch)
      listed.push({
        id,
        order: orderOfNote({ id, createdAt: isoOf(createdAt), visitAt: isoOrNull(visitAt) }),
      });
  return listed.sort((a, b) => (a.order < b.order ? -1 : 1)).map(({ id }) => id);
}

async function* noteParts(reading: Reading): Parts {
  const { call, timeZone } = reading;
  const allIds = await noteIdsInOrder(reading);
  for (let done = 0; done < allIds.length; done += READ_BATCH) {
    const ids = allIds.slice(done, done + READ_BATCH);
    const batch = await call.heavy(() =>
      call.db.selectFrom('progressNotes').selectAll().where('id', 'in', ids).execute(),
    );
    for (const note of batch.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))) {
      const revisions = note.editedAt === null ? [] : await call.heavy(() => revisionsOf(call.db, note));
      yield (
        <PrintedNote
          note={notes.recordOf(note)}
          revisions={revisions.map(noteRevisions.recordOf)}
          timeZone={timeZone}
        />
      );
    }
  }
}

async function* deletedNoteParts({ call, clientId, timeZone }: Reading): Parts {
  const theirs = call.db.selectFrom('deletedNotes').selectAll().where('clientId', '=', clientId);
  for await (const batch of batchesOf(call, theirs, 'deletedAt', ALL_TIME))
    for (const { deletedAt } of batch) yield <p>A note was deleted on {dayAt(deletedAt, timeZone)}.</p>;
}

async function* formParts({ call, clientId, timeZone }: Reading): Parts {
  const theirs = call.db.selectFrom('formResponses').selectAll().where('clientId', '=', clientId);
  for await (const batch of batchesOf(call, theirs, 'createdAt', ALL_TIME))
    for (const response of batch)
      yield <FormAnswers response={await wordedResponse(call, response)} timeZone={timeZone} />;
}

const SECTIONS = {
  Measures: measureParts,
  Visits: visitParts,
  Notes: noteParts,
  'Deleted notes': deletedNoteParts,
  Forms: formParts,
};

async function* partsOf(client: ClientRow, reading: Reading): Parts {
  yield <Details client={client} />;
  for (const [heading, partsIn] of Object.entries(SECTIONS)) {
    let isFirst = true;
    for await (const part of partsIn(reading)) {
      if (isFirst) yield <h2>{heading}</h2>;
      isFirst = false;
      yield part;
    }
  }
  // Shows whoever receives it that no page is missing.
  yield <p className="muted">End of the record of {client.fullName}.</p>;
}

/** All that is kept about a client but their money, oldest first. A section with nothing in it is left out. */
export async function recordPage(call: SignedInCall, clientId: string): Promise<AsyncIterable<string>> {
  const client = await clients.get(call, clientId);
  const practitioner = await getPractitioner(call);
  const { timeZone } = practitioner;
  const letterhead = {
    title: `Record of ${client.fullName}`,
    subtitle: `Confidential · As of ${dayAt(call.context.now(), timeZone)} · ${wordZone({ timeZone, locale: PLAIN_LOCALE })}`,
    issuer: issuerOf(practitioner),
  };
  return printable(letterhead, partsOf(client, { call, clientId, timeZone }));
}
