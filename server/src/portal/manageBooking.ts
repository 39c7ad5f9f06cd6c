import type { PublicBooking } from '@wellness/core';
import type { Database } from '../base/database/tables';
import { countAttempt } from '../base/limits/rateLimits';
import { ClientRefusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { changeStatus } from '../schedule/changeStatus';
import { edit } from '../schedule/editing';
import { findSlots, type SlotSearch } from '../schedule/findSlots';
import { lengthOf } from '../schedule/visitTimes';
import { offered, requireOffered, type Days } from './offers';
import { openBooking, publicBookingOf, type OpenedBooking } from './openBooking';

async function changeAsClient(
  context: Context,
  manageToken: string,
  may: 'canMove' | 'canCancel',
  change: (write: Write, booking: OpenedBooking) => Promise<unknown>,
): Promise<PublicBooking> {
  const openIfAllowed = async (db: Database): Promise<OpenedBooking> => {
    const loaded = await openBooking(db, manageToken);
    if (publicBookingOf(loaded, context.now())[may]) return loaded;
    throw new ClientRefusal('invalid_transition', (say) => say('refusal.tooLateToChange'));
  };
  const { practitionerId } = (await openIfAllowed(context.db)).appointment;
  return writePractice({ context, practitionerId, actor: 'client' }, async (write) => {
    // Read again under the lock: the practitioner may have changed it meanwhile.
    await change(write, await openIfAllowed(write.db));
    return publicBookingOf(await openBooking(write.db, manageToken), write.now);
  });
}

export function moveSearchOf({
  service,
  appointment,
}: OpenedBooking): Pick<SlotSearch, 'service' | 'moving'> {
  return { service: { ...service, ...lengthOf(appointment) }, moving: appointment };
}

/** The search for times to which its client may move a booking. There is none if they may not. */
export function offeredMoves(loaded: OpenedBooking, days: Days, now: number): SlotSearch | undefined {
  if (!publicBookingOf(loaded, now).canMove) return undefined;
  return offered({ ...days, ...moveSearchOf(loaded) }, loaded.practitioner, now);
}

export async function slotsToMoveTo(
  { db, now }: Context,
  loaded: OpenedBooking,
  days: Days,
): Promise<number[]> {
  const search = offeredMoves(loaded, days, now());
  return search ? findSlots(db, loaded.practitioner, search) : [];
}

export function moveByLink(context: Context, manageToken: string, startsAt: string): Promise<PublicBooking> {
  return changeAsClient(context, manageToken, 'canMove', async (write, booking) => {
    const { appointment } = booking;
    if (Date.parse(startsAt) === appointment.startsAt) return;
    await requireOffered(write, startsAt, moveSearchOf(booking));
    await countAttempt(write, 'movesByBooking', appointment.id);
    await edit(write, appointment, { startsAt });
  });
}

export async function cancelByLink(context: Context, manageToken: string): Promise<void> {
  await changeAsClient(context, manageToken, 'canCancel', (write, { appointment }) =>
    changeStatus(write, appointment, { status: 'cancelled', cancelledBy: 'client' }),
  );
}
