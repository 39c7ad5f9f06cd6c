import { MINUTE_MS } from '@wellness/core';
import { sql } from 'kysely';
import type { Context } from '../base/runtime/context';
import { writePractice, type Write } from '../base/runtime/writePractice';
import { queuePush } from './pushes';

const markReminded = { remindedFor: sql.ref<number>('startsAt') };
const notYetReminded = sql<boolean>`coalesce("remindedFor", 0) <> "startsAt"`;

/** Nobody needs a reminder of what they have only just arranged. Without an id, this covers every appointment. */
export async function skipPassedReminders(
  { db, practitionerId, now }: Write,
  minutes: number,
  appointmentId?: string,
): Promise<void> {
  if (minutes === 0) return;
  const passed = db
    .updateTable('appointments')
    .set(markReminded)
    .where('practitionerId', '=', practitionerId)
    .where('startsAt', '>', now)
    .where('startsAt', '<=', now + minutes * MINUTE_MS);
  await (appointmentId ? passed.where('id', '=', appointmentId) : passed).execute();
}

export async function restartReminders(write: Write, minutes: number): Promise<void> {
  await write.db
    .updateTable('appointments')
    .set({ remindedFor: null })
    .where('practitionerId', '=', write.practitionerId)
    .where('startsAt', '>', write.now)
    .where('remindedFor', 'is not', null)
    .execute();
  await skipPassedReminders(write, minutes);
}

/** Reminders are found when they fall due, not scheduled ahead, so they follow every move and cancellation. */
export async function queueDueReminders(context: Context): Promise<void> {
  const now = context.now();
  // A cross join makes SQLite start from the practitioners, and so read only each one's next hours.
  const due = await context.db
    .selectFrom('practitioners')
    .crossJoin('appointments')
    .select(['appointments.id', 'practitionerId', 'startsAt'])
    .whereRef('practitionerId', '=', 'practitioners.id')
    .where('reminderMinutes', '>', 0)
    .where('startsAt', '>', now)
    .where('startsAt', '<=', sql<number>`cast(${now} as bigint) + "reminderMinutes" * ${sql.lit(MINUTE_MS)}`)
    .where('status', '=', 'confirmed')
    .where(notYetReminded)
    .execute();
  for (const { id, practitionerId, startsAt } of due) {
    await writePractice({ context, practitionerId, evenIfClosed: true }, async (write) => {
      // Only one process wins this update, and none if the appointment has been moved since it was found.
      const claimed = await write.db
        .updateTable('appointments')
        .set(markReminded)
        .where('id', '=', id)
        .where('startsAt', '=', startsAt)
        .where(notYetReminded)
        .returning('id')
        .executeTakeFirst();
      if (claimed) await queuePush(write, { type: 'reminder', appointmentId: id });
    });
  }
}
