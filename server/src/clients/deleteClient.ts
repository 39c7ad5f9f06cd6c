import { upcomingAppointments } from '../appointments/store';
import { Refusal } from '../http/refusal';
import { recordDeletion } from '../sync/deletions';
import type { Write } from '../sync/writePractice';
import { clients } from './store';

/** The client's notes go with them. Their past appointments stay, with no name and no free text. */
export async function deleteClient(write: Write, clientId: string): Promise<void> {
  const { db, stamp, now } = write;
  await clients.get(write, clientId);
  if ((await upcomingAppointments(write)).some((appointment) => appointment.clientId === clientId)) {
    throw new Refusal('has_upcoming', 'This client has upcoming appointments. Cancel those first.');
  }
  const notes = await db
    .deleteFrom('progressNotes')
    .where('clientId', '=', clientId)
    .returning('id')
    .execute();
  for (const { id } of notes) await recordDeletion(write, 'progressNotes', id);
  await db
    .deleteFrom('onlineBookings')
    .where('appointmentId', 'in', db.selectFrom('appointments').select('id').where('clientId', '=', clientId))
    .execute();
  await db
    .updateTable('appointments')
    .set({
      clientId: null,
      clientNote: null,
      practitionerNote: null,
      cancelReason: null,
      stamp,
      updatedAt: now,
    })
    .set((column) => ({ version: column('version', '+', 1) }))
    .where('clientId', '=', clientId)
    .execute();
  await db.updateTable('activity').set({ clientId: null, stamp }).where('clientId', '=', clientId).execute();
  await clients.remove(write, clientId);
}
