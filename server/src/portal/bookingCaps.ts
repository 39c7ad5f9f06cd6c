import { DAY_MS, HOUR_MS, OPEN_STATUSES } from '@wellness/core';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';

const VISITS = {
  upcomingPerVisitor: 24,
  newPerPractice: 200,
  word: (cap: number) =>
    `${cap} upcoming visits have been booked here from this network, perhaps by other people. Use`,
};
const SEATS = {
  upcomingPerVisitor: 150,
  newPerPractice: 2000,
  // Several dates at once can pass the cap before it has been reached.
  word: (cap: number) =>
    `This would make more than ${cap} upcoming class places booked here from this network, perhaps by other people. Book fewer dates, use`,
};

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
  const { word, upcomingPerVisitor, newPerPractice } = isSeat ? SEATS : VISITS;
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
      `${word(upcomingPerVisitor)} another connection, such as mobile data, or contact the practice.`,
    );
  if (
    (await standing.where('createdAt', '>', now - DAY_MS).executeTakeFirstOrThrow()).count >= newPerPractice
  )
    throw refuse(
      'This practice has had unusually many online bookings today. Try again later, or contact the practice.',
    );
}
