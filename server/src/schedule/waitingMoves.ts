import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { appointments, type AppointmentRow } from './appointments';
import { seatIn, type Seat } from './claims';
import { classes } from './classes';
import { lengthOf, timesAt } from './visitTimes';

/** The columns that put a waiting move back to the time that was confirmed. */
export function atOldTime(
  appointment: AppointmentRow,
): Partial<Pick<AppointmentRow, 'startsAt' | 'endsAt' | 'heldUntil' | 'movedFrom'>> {
  return appointment.movedFrom === null
    ? {}
    : { ...timesAt(appointment.movedFrom, lengthOf(appointment)), movedFrom: null };
}

/** Puts a waiting move back at its old time, for storing. A seat must take its old class's very length and place. */
export async function backAtOldTime(
  write: Write,
  appointment: AppointmentRow,
): Promise<ReturnType<typeof atOldTime> & Partial<Seat & { movedFromClassId: null }>> {
  const { movedFromClassId } = appointment;
  return {
    ...atOldTime(appointment),
    ...(movedFromClassId && {
      ...seatIn(await classes.get(write, movedFromClassId)),
      movedFromClassId: null,
    }),
  };
}

/** If either time arrives unanswered, the old one stands. */
export function hasLapsed({ startsAt, movedFrom }: AppointmentRow, now: number): boolean {
  return movedFrom !== null && Math.min(startsAt, movedFrom) <= now;
}

/** The old time has been reserved all along, so it needs no check. */
export async function keepOldTime(
  write: Write,
  before: AppointmentRow,
  notifyClient?: boolean,
): Promise<AppointmentRow> {
  if (before.movedFrom === null)
    throw new Refusal('invalid_transition', 'This appointment has no move waiting for an answer.');
  const appointment = await appointments.revise(write, before, {
    ...(await backAtOldTime(write, before)),
    status: 'confirmed',
  });
  write.events.push({ type: 'appointment', change: 'oldTimeKept', appointment, before, notifyClient });
  return appointment;
}

export async function settleLapsedMoves(context: Context): Promise<void> {
  const lapsed = await context.db
    .selectFrom('appointments')
    .select(['id', 'practitionerId'])
    .where('movedFrom', 'is not', null)
    .where(({ or, eb }) => or([eb('movedFrom', '<=', context.now()), eb('startsAt', '<=', context.now())]))
    .execute();
  for (const { id, practitionerId } of lapsed) {
    await context.heavyWork.step(practitionerId, () =>
      writePractice({ context, practitionerId, evenIfClosed: true }, async (write) => {
        const appointment = await appointments.get(write, id);
        if (hasLapsed(appointment, write.now)) await keepOldTime(write, appointment);
      }),
    );
  }
}
