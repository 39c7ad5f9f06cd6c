import { countryOfTimeZone, mergeDetails, mergeNotesOf, type Parsed } from '@wellness/core';
import { sql } from 'kysely';
import type { Scope } from '../../base/database/tables';
import { invalid, Refusal } from '../../base/refusal';
import type { Context } from '../../base/runtime/context';
import { keepFacts } from '../../base/runtime/keepFacts';
import { noteWritten, type Write } from '../../base/runtime/write';
import { writePractice, type Writer } from '../../base/runtime/writePractice';
import { hashToken } from '../../base/secrets';
import { revokeMailedLinks } from '../../bookingLinks/links';
import { clients, type ClientRow } from '../../clients/clients';
import { redirectDuplicates } from '../../clients/duplicates';
import { findMerge, mergedInto, mergesInto, type MergeRow } from '../../clients/merges';
import { hasOptedOut } from '../../clients/optOuts';
import { recountClients } from '../../clients/totals';
import { refreshBalance } from '../../money/balances';
import { notes } from '../../notes/notes';
import { reviseNamingFeed } from '../../practice/calendarSequence';
import { moveSomeRows } from './moveRows';

// A device needs them only for what it was showing or writing when the merge was made.
const MERGED_IDS_TOLD = 100;

type Request = Parsed<'mergeClient', 'body'> & { id: string };

/** A refusal for a client who was merged away, which says where they are now. */
export async function alreadyMerged(scope: Scope, { clientId }: MergeRow): Promise<Refusal> {
  const { fullName } = await clients.get(scope, clientId);
  return new Refusal('invalid_transition', `This client has been merged into ${fullName}.`);
}

async function takeDetails(write: Write, from: ClientRow, into: ClientRow): Promise<ClientRow> {
  const country = countryOfTimeZone(write.practitioner.timeZone);
  const merge = mergeDetails(clients.recordOf(from), clients.recordOf(into), country);
  for (const [index, body] of mergeNotesOf(merge).entries())
    await notes.insert(write, { clientId: into.id, kind: 'details', body, createdAt: write.now - index });
  await reviseNamingFeed(write);
  return clients.revise(write, into, {
    ...merge.details,
    messages: !!(from.messages && into.messages),
    optedOut: await hasOptedOut(write, merge.details.email),
  });
}

/** One client's mails leave in order, so those that wait for the former client join the other's lane. */
async function joinMailLanes({ db }: Write, fromId: string, intoId: string): Promise<void> {
  const lane = hashToken(intoId);
  const last = sql`(select coalesce(max(position), 0) from outbox where lane = ${lane})`;
  await db
    .updateTable('outbox')
    .set({ lane, position: sql`position + ${last}` })
    .where('lane', '=', hashToken(fromId))
    .execute();
}

async function finish(write: Write, from: ClientRow, into: ClientRow): Promise<void> {
  await redirectDuplicates(write, from.id, into.id);
  await clients.removeAll(write, [from.id]);
  const formerIds = (await mergesInto(write, into.id)).map(({ formerId }) => formerId);
  const told = [...formerIds.filter((id) => id !== from.id), from.id].slice(-MERGED_IDS_TOLD);
  await clients.update(write, into, { mergedIds: JSON.stringify(told) });
  await refreshBalance(write, into.id);
  await recountClients(write, [into.id]);
}

/** Takes a merge one step further, and says whether more is left. The former client's own row goes last. */
export async function continueMerge(
  write: Write,
  { formerId, clientId, takenVersion }: MergeRow,
): Promise<boolean> {
  if (takenVersion === null) return false;
  const merge = write.db.updateTable('clientMerges').where('formerId', '=', formerId);
  const from = await clients.find(write, formerId);
  if (from) {
    let into = await clients.get(write, clientId);
    // At the first step, and again if they were edited between two steps.
    if (from.version !== takenVersion) {
      into = await takeDetails(write, from, into);
      await merge.set({ takenVersion: from.version }).execute();
    }
    if (from.email !== into.email) await revokeMailedLinks(write, from.id);
    await joinMailLanes(write, from.id, into.id);
    if (await moveSomeRows(write, { fromId: from.id, intoId: into.id })) return true;
    await finish(write, from, into);
  }
  await merge.set({ takenVersion: null }).execute();
  return false;
}

/** The merge that makes these two one: a new one, or the one that an earlier try or another device began. */
async function mergeFor(write: Write, { id, intoId, version, intoVersion }: Request): Promise<MergeRow> {
  if (id === intoId) throw invalid({ intoId: 'Choose another client.' });
  const remainingId = await mergedInto(write, intoId);
  const begun = await findMerge(write, remainingId === id ? intoId : id);
  if (begun && begun.clientId !== remainingId) throw await alreadyMerged(write, begun);
  if (begun) return begun;

  const { fullName, email } = await clients.get(write, id, version);
  const into = await clients.referencedBy('intoId', write, remainingId);
  if (intoVersion !== undefined && (into.id !== intoId || into.version !== intoVersion))
    throw new Refusal('version_conflict', 'The client to keep changed elsewhere');
  const { practitionerId, now: createdAt } = write;
  const merge = {
    formerId: id,
    practitionerId,
    clientId: into.id,
    fullName,
    email,
    takenVersion: 0,
    createdAt,
  };
  await write.db.insertInto('clientMerges').values(merge).execute();
  await keepFacts(write, 'merged', [{ subject: id, value: into.id, clientId: into.id }]);
  return merge;
}

/** Gives the client who remains. It can be repeated, in either direction. */
export async function mergeClients(writer: Writer, request: Request): Promise<ClientRow> {
  for (;;) {
    const remaining = await writer.context.heavyWork.step(writer.practitionerId, () =>
      writePractice(writer, async (write) => {
        // The reply tells of the last step only. Sync brings the rest of a huge history.
        write.written?.clear();
        const merge = await mergeFor(write, request);
        if (await continueMerge(write, merge)) return undefined;
        noteWritten(write, 'clients', merge.formerId, null);
        return clients.get(write, merge.clientId);
      }),
    );
    if (remaining) return remaining;
  }
}

/** Takes up the merges that a crash cut short. */
export async function finishMerges(context: Context, stopping: AbortSignal): Promise<void> {
  const unfinished = await context.db
    .selectFrom('clientMerges')
    .select(['formerId', 'practitionerId'])
    .where('takenVersion', 'is not', null)
    .execute();
  for (const { formerId, practitionerId } of unfinished) {
    const step = async (write: Write): Promise<boolean> => {
      const merge = await findMerge(write, formerId);
      return !!merge && continueMerge(write, merge);
    };
    const writer = { context, practitionerId, evenIfClosed: true };
    await context.heavyWork.repeat(practitionerId, () => writePractice(writer, step), stopping);
  }
}
