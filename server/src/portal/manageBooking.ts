import type { PublicBooking } from '@wellness/core';
import type { Database } from '../base/database/tables';
import { countAttempt } from '../base/limits/rateLimits';
import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import { writePractice, type Write } from '../base/runtime/writePractice';
import { lengthOf, type AppointmentRow } from '../schedule/appointments';
import { edit } from '../schedule/booking';
import { changeStatus } from '../schedule/changeStatus';
import { offeredSlots, requireOffered, type Days } from './offers';
import { openBooking, publicBookingOf, type OpenedBooking } from './openBooking';

async function changeAsClient(
  context: Context,
  manageToken: string,
  may: 'canMove' | 'canCancel',
  change: (write: Write, appointment: AppointmentRow) => Promise<unknown>,
): Promise<PublicBooking> {
  const openIfAllowed = async (db: Database): Promise<AppointmentRow> => {
    const loaded = await openBooking(db, manageToken);
    if (publicBookingOf(loaded, context.now())[may]) return loaded.appointment;
    throw new Refusal(
      'invalid_transition',
      'This booking can no longer be changed here. Contact the practice.',
    );
  };
  const { practitionerId } = await openIfAllowed(context.db);
  return writePractice({ context, practitionerId, actor: 'client' }, async (write) => {
    // Read again under the lock: the practitioner may have changed it meanwhile.
    await change(write, await openIfAllowed(write.db));
    return publicBookingOf(await openBooking(write.db, manageToken), write.now);
  });
}

export async function slotsToMoveTo(
  { db, now }: Context,
  loaded: OpenedBooking,
  days: Days,
): Promise<number[]> {
  if (!publicBookingOf(loaded, now()).canMove) return [];
  const search = { ...days, service: lengthOf(loaded.appointment), moving: loaded.appointment };
  return offeredSlots(db, loaded.practitioner, search, now());
}

export function moveByLink(context: Context, manageToken: string, startsAt: string): Promise<PublicBooking> {
  return changeAsClient(context, manageToken, 'canMove', async (write, appointment) => {
    if (Date.parse(startsAt) === appointment.startsAt) return;
    await requireOffered(write, startsAt, { service: lengthOf(appointment), moving: appointment });
    await countAttempt(write, 'movesByBooking', appointment.id);
    await edit(write, appointment, { startsAt });
  });
}

export async function cancelByLink(context: Context, manageToken: string): Promise<void> {
  await changeAsClient(context, manageToken, 'canCancel', (write, appointment) =>
    changeStatus(write, appointment, { status: 'cancelled', cancelledBy: 'client' }),
  );
}
