import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import { writePractice, type Write } from '../base/runtime/writePractice';
import { appointments, lengthOf, timesAt, type AppointmentRow } from './appointments';

/** The columns that put a waiting move back to the time that was confirmed. */
export function atOldTime(
  appointment: AppointmentRow,
): Partial<Pick<AppointmentRow, 'startsAt' | 'endsAt' | 'heldUntil' | 'movedFrom'>> {
  return appointment.movedFrom === null
    ? {}
    : { ...timesAt(appointment.movedFrom, lengthOf(appointment)), movedFrom: null };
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
  const appointment = await appointments.revise(write, before, { ...atOldTime(before), status: 'confirmed' });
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
