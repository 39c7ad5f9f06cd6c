import type { Scope } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import { writePractice } from '../../base/runtime/writePractice';
import { recordDeletions, wasDeleted } from '../../base/synced/deletions';
import { eraseClient } from '../../clientRecord/eraseClient';
import { clients } from '../../clients/clients';
import { findMerge, mergesInto, type MergeRow } from '../../clients/merges';
import { deleteNote, notes } from '../../notes/notes';
import { reserveSlug } from '../../practice/slug';
import { appointments, upcomingAppointments } from '../../schedule/appointments';
import { changeStatus } from '../../schedule/changeStatus';
import { clientIdsOf, type Erasure } from './erasedRecords';
import type { Hindsight } from './hindsight';
import { undoMerge } from './undoMerge';

/** A client can be deleted only once nothing is upcoming, so what the backup still shows was called off. */
async function cancelAndErase(context: Context, { practitionerId, id }: Erasure): Promise<void> {
  await writePractice({ context, practitionerId }, async (write) => {
    for (const visit of await upcomingAppointments(write, 'clientId', id, appointments.limit.rows))
      await changeStatus(write, visit, { status: 'cancelled' });
  });
  await eraseClient(context, practitionerId, id);
}

const ERASERS = {
  clients: { table: clients, erase: cancelAndErase },
  progressNotes: {
    table: notes,
    erase: (context: Context, { practitionerId, id, at }: Erasure) =>
      writePractice({ context, practitionerId }, (write) => deleteNote(write, id, at)),
  },
};

/** Deleting a merged client lists all who were merged into them. One who is not listed was apart by then, and stays. */
async function mergeToUndo(scope: Scope, id: string, erasedIds: Set<string>): Promise<MergeRow | undefined> {
  const merges = (await clients.find(scope, id)) ? await mergesInto(scope, id) : [];
  const own = await findMerge(scope, id);
  return own && !erasedIds.has(own.clientId) ? own : merges.find(({ formerId }) => !erasedIds.has(formerId));
}

async function partFromWhoStays(context: Context, hindsight: Hindsight, erasures: Erasure[]): Promise<void> {
  const erasedIds = new Set(clientIdsOf(erasures));
  // Parting one client can hand a further one, who was also deleted, to the one who stays.
  for (let parted = true; parted;) {
    parted = false;
    for (const { practitionerId, id: erasedId } of erasures.filter(({ id }) => erasedIds.has(id))) {
      const merge = await mergeToUndo({ db: context.db, practitionerId }, erasedId, erasedIds);
      if (!merge) continue;
      const keptId = merge.formerId === erasedId ? merge.clientId : merge.formerId;
      const [latest] = await hindsight.readReplaced('merged clients’ details', 'clients', (db) =>
        clients.select({ db, practitionerId }).where('id', '=', keptId).execute(),
      );
      const facts = await hindsight.facts(practitionerId);
      await writePractice({ context, practitionerId }, (write) =>
        undoMerge(write, { merge, erasedId, facts, latest }),
      );
      parted = true;
    }
  }
}

async function eraseRecordsAgain(context: Context, hindsight: Hindsight): Promise<void> {
  const { db } = context;
  const accounts = new Set((await db.selectFrom('practitioners').select('id').execute()).map(({ id }) => id));
  const erasures = (await hindsight.erasures()).filter(({ practitionerId }) => accounts.has(practitionerId));
  await partFromWhoStays(context, hindsight, erasures);
  for (const erasure of erasures) {
    const { resource, id, practitionerId } = erasure;
    const { table, erase } = ERASERS[resource];
    if (await table.find({ db, practitionerId }, id)) await erase(context, erasure);
    // It was made after the backup. A device that never heard that it was saved must not be able to send it again.
    else if (!(await wasDeleted(db, resource, id)))
      await writePractice({ context, practitionerId }, (write) => recordDeletions(write, resource, [id]));
  }
}

async function eraseAccountsAgain({ db }: Context, ids: string[]): Promise<void> {
  for (const id of ids) {
    const account = await db
      .selectFrom('practitioners')
      .select('bookingSlug')
      .where('id', '=', id)
      .executeTakeFirst();
    if (account) await reserveSlug({ db, practitionerId: id }, account.bookingSlug);
    await db.deleteFrom('practitioners').where('id', '=', id).execute();
  }
}

/** Repeats in a backup's data the deletions that were made since, just as the practitioners made them. */
export async function eraseAgain(context: Context, hindsight: Hindsight): Promise<void> {
  await context.db.deleteFrom('practitioners').where('deletionRequestedAt', 'is not', null).execute();
  await eraseAccountsAgain(context, await hindsight.erasedAccounts());
  await eraseRecordsAgain(context, hindsight);
}
