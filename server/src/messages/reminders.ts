import { confirmedStartOf, HOUR_MS, MINUTE_MS } from '@wellness/core';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../base/database/tables';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { appointments, type AppointmentEvent, type AppointmentRow } from '../schedule/appointments';
import { queuePush } from './pushes';
import { logMail, queueClientMails } from './queueClientMail';

interface Reminder {
  /** Holds the start for which it is no longer due. */
  doneFor: 'remindedFor' | 'clientRemindedFor';
  /** How long before the start it falls due, from a row of practitioners. 0 is never. */
  leadMs: Expression<number>;
  /** A further condition on a row of appointments. */
  wanted: Expression<SqlBool>;
  queue: (write: Write, appointment: AppointmentRow, start: number) => Promise<unknown>;
}

const CONFIRMED_START = sql<number>`coalesce("movedFrom", "startsAt")`;

const PRACTITIONERS: Reminder = {
  doneFor: 'remindedFor',
  leadMs: sql`"reminderMinutes" * ${sql.lit(MINUTE_MS)}`,
  wanted: sql`true`,
  async queue(write, { id, classId, movedFromClassId }, start) {
    const heldClass = movedFromClassId ?? classId;
    // A class is one reminder, however many have booked it.
    if (heldClass)
      await write.db
        .updateTable('appointments')
        .set({ remindedFor: start })
        .where(({ eb, or }) => or([eb('classId', '=', heldClass), eb('movedFromClassId', '=', heldClass)]))
        .where(CONFIRMED_START, '=', start)
        .execute();
    await queuePush(write, { type: 'reminder', appointmentId: id });
  },
};

const CLIENTS: Reminder = {
  doneFor: 'clientRemindedFor',
  leadMs: sql`"messageClients" * "clientLeadHours" * cast(${sql.lit(HOUR_MS)} as bigint)`,
  wanted: sql`exists (select 1 from clients where clients.id = "clientId" and clients.email is not null and messages = 1 and "optedOut" = 0)`,
  async queue(write, appointment, startsAt) {
    const mail = { clientId: appointment.clientId ?? '', about: 'reminder' } as const;
    await queueClientMails(write, [await logMail(write, { ...appointment, startsAt }, mail)]);
  },
};

/** Marks reminders as done whose moment has passed, for the appointments that `which` selects. */
export async function skipPassedReminders(
  db: Database,
  now: number,
  which: Expression<SqlBool>,
  reminders = [PRACTITIONERS, CLIENTS],
): Promise<void> {
  for (const { doneFor, leadMs } of reminders) {
    await db
      .updateTable('appointments')
      .set(doneFor, CONFIRMED_START)
      .where(which)
      .where('startsAt', '>', now)
      .where(
        sql`${CONFIRMED_START} - (select ${leadMs} from practitioners where id = "practitionerId")`,
        '<=',
        now,
      )
      .execute();
  }
}

/** Nobody needs a reminder of what has only just been arranged. */
export async function skipRemindersOfArranged(
  { db, now, practitioner }: Write,
  { appointment, before }: AppointmentEvent,
): Promise<void> {
  const start = confirmedStartOf(appointment);
  const isNew = !before || start !== confirmedStartOf(before) || appointment.clientId !== before.clientId;
  const longestLead = Math.max(
    practitioner.reminderMinutes * MINUTE_MS,
    practitioner.clientLeadHours * HOUR_MS,
  );
  if (start !== null && isNew && start - longestLead <= now)
    await skipPassedReminders(db, now, sql`id = ${appointment.id}`);
}

/** After the practitioner has chosen another lead for their own reminders. */
export async function restartReminders({ db, practitionerId, now }: Write): Promise<void> {
  const theirs = sql<boolean>`"practitionerId" = ${practitionerId}`;
  await db
    .updateTable('appointments')
    .set({ remindedFor: null })
    .where(theirs)
    .where('startsAt', '>', now)
    .where('remindedFor', 'is not', null)
    .execute();
  await skipPassedReminders(db, now, theirs, [PRACTITIONERS]);
}

function findDue(
  db: Database,
  now: number,
  { doneFor, leadMs, wanted }: Reminder,
  start: 'startsAt' | 'movedFrom',
) {
  // A cross join makes SQLite start from the practitioners, and so read only each one's next hours.
  return db
    .selectFrom('practitioners')
    .crossJoin('appointments')
    .select(['appointments.id', 'practitionerId', sql.ref<number>(start).as('start')])
    .whereRef('practitionerId', '=', 'practitioners.id')
    .where(leadMs, '>', 0)
    .where(start, '>', now)
    .where(start, '<=', sql<number>`cast(${now} as bigint) + ${leadMs}`)
    .where('status', '=', start === 'startsAt' ? 'confirmed' : 'requested')
    .where(sql<boolean>`coalesce(${sql.ref(doneFor)}, 0) <> ${sql.ref(start)}`)
    .where(wanted)
    .execute();
}

async function claim(write: Write, { doneFor, queue }: Reminder, id: string, start: number): Promise<void> {
  // Under the lock only one process finds it still due, and none if it has been moved or cancelled since.
  const appointment = await appointments.get(write, id);
  if (confirmedStartOf(appointment) !== start || appointment[doneFor] === start) return;
  await write.db.updateTable('appointments').set(doneFor, start).where('id', '=', id).execute();
  await queue(write, appointment, start);
}

/** Reminders are found when they fall due, not scheduled ahead, so they follow every move and cancellation. */
export async function queueDueReminders(context: Context): Promise<void> {
  for (const reminder of [PRACTITIONERS, CLIENTS]) {
    for (const column of ['startsAt', 'movedFrom'] as const) {
      for (const { id, practitionerId, start } of await findDue(
        context.db,
        context.now(),
        reminder,
        column,
      )) {
        const writer = { context, practitionerId, evenIfClosed: true };
        await context.heavyWork.step('reminders', () =>
          writePractice(writer, (write) => claim(write, reminder, id, start)),
        );
      }
    }
  }
}
