import { DAY_MS, HOUR_MS, OPEN_STATUSES } from '@wellness/core';
import type { Phrase } from '@wellness/core/words';
import { ClientRefusal, type Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';

const VISITS = {
  upcomingPerVisitor: 24,
  newPerPractice: 200,
  whenReached: 'refusal.visitsPerVisitor',
} as const;
// Several dates at once can pass the cap before it has been reached, so its words differ.
const SEATS = {
  upcomingPerVisitor: 150,
  newPerPractice: 2000,
  whenReached: 'refusal.seatsPerVisitor',
} as const;

/**
 * Counts only bookings that still stand, so booking and cancelling again uses nothing up. Visitors are counted by
 * address: a cap by email would tell a stranger how many bookings that person has.
 */
export async function checkBookingCaps(
  { db, practitionerId, now, settings }: Write,
  visitorHash: string,
  isSeat: boolean,
): Promise<void> {
  if (!settings.rateLimits) return;
  const { whenReached, upcomingPerVisitor, newPerPractice } = isSeat ? SEATS : VISITS;
  const standing = db
    .selectFrom('onlineBookings')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('onlineBookings.practitionerId', '=', practitionerId)
    .where('classId', isSeat ? 'is not' : 'is', null)
    .where('startsAt', '>', now)
    .where('status', 'in', OPEN_STATUSES);
  const refuse = (phrase: Phrase): Refusal =>
    new ClientRefusal('rate_limited', phrase, { retryAfterS: HOUR_MS / 1000 });
  if (
    (await standing.where('visitorHash', '=', visitorHash).executeTakeFirstOrThrow()).count >=
    upcomingPerVisitor
  )
    throw refuse((say) => say(whenReached, { cap: upcomingPerVisitor }));
  if (
    (await standing.where('createdAt', '>', now - DAY_MS).executeTakeFirstOrThrow()).count >= newPerPractice
  )
    throw refuse((say) => say('refusal.busyPractice'));
}
