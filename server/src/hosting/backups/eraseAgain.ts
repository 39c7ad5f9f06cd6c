import type { Context } from '../../base/runtime/context';
import { writePractice } from '../../base/runtime/writePractice';
import { recordDeletions, wasDeleted } from '../../base/synced/deletions';
import { eraseClient } from '../../clientRecord/eraseClient';
import { clients } from '../../clients/clients';
import { deleteNote, notes } from '../../notes/notes';
import { reserveSlug } from '../../practice/slug';
import { appointments, upcomingAppointments } from '../../schedule/appointments';
import { changeStatus } from '../../schedule/changeStatus';
import type { Erasure } from './erasedRecords';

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

/** Repeats erasures in restored data, just as the practitioner made them. */
export async function eraseRecordsAgain(context: Context, erasures: Erasure[]): Promise<void> {
  const { db } = context;
  const accounts = new Set((await db.selectFrom('practitioners').select('id').execute()).map(({ id }) => id));
  for (const erasure of erasures) {
    const { resource, id, practitionerId } = erasure;
    if (!accounts.has(practitionerId)) continue;
    const { table, erase } = ERASERS[resource];
    if (await table.find({ db, practitionerId }, id)) await erase(context, erasure);
    // It was made after the backup. A device that never heard that it was saved must not be able to send it again.
    else if (!(await wasDeleted(db, resource, id)))
      await writePractice({ context, practitionerId }, (write) => recordDeletions(write, resource, [id]));
  }
}

export async function eraseAccountsAgain({ db }: Context, ids: string[]): Promise<void> {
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
