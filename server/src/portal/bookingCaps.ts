import { DAY_MS, HOUR_MS, OPEN_STATUSES } from '@wellness/core';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';

const VISITS = { noun: 'visits', upcomingPerVisitor: 24, newPerPractice: 200 };
const SEATS = { noun: 'class places', upcomingPerVisitor: 150, newPerPractice: 2000 };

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
  const { noun, upcomingPerVisitor, newPerPractice } = isSeat ? SEATS : VISITS;
  const standing = db
    .selectFrom('onlineBookings')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('onlineBookings.practitionerId', '=', practitionerId)
    .where('classId', isSeat ? 'is not' : 'is', null)
    .where('startsAt', '>', now)
    .where('status', 'in', OPEN_STATUSES);
  const refuse = (message: string): Refusal =>
    new Refusal('rate_limited', message, { retryAfterS: HOUR_MS / 1000 });
  if (
    (await standing.where('visitorHash', '=', visitorHash).executeTakeFirstOrThrow()).count >=
    upcomingPerVisitor
  )
    throw refuse(
      `${upcomingPerVisitor} upcoming ${noun} have been booked here from this network, perhaps by other people. Use another connection, such as mobile data, or contact the practice.`,
    );
  if (
    (await standing.where('createdAt', '>', now - DAY_MS).executeTakeFirstOrThrow()).count >= newPerPractice
  )
    throw refuse(
      'This practice has had unusually many online bookings today. Try again later, or contact the practice.',
    );
}
