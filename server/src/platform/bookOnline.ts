import type { Parsed } from '@wellness/core';
import { hashToken } from '../accounts/secrets';
import { book } from '../appointments/booking';
import { addClient } from '../clients/addClient';
import { findClient } from '../clients/store';
import type { OnlineBookingRow } from '../database/tables';
import { rateLimited } from '../http/refusal';
import { countAttempt } from '../limits/rateLimits';
import type { Write } from '../sync/writePractice';
import { getOnlineService, requireOffered } from './offers';
import { findOnlineBooking, insertOnlineBooking, upcomingStartsOf } from './store';

const MAX_UPCOMING_PER_VISITOR = 6;

/** Counted by address. A cap by email would tell a stranger how many bookings that person has. */
async function checkCaps(write: Write, visitorHash: string): Promise<void> {
  const [soonest = 0, ...later] = await upcomingStartsOf(write, visitorHash);
  if (write.settings.rateLimits && later.length + 1 >= MAX_UPCOMING_PER_VISITOR) {
    throw rateLimited(
      soonest - write.now,
      `You have ${MAX_UPCOMING_PER_VISITOR} upcoming bookings here. For more, contact the practice.`,
    );
  }
  await countAttempt(write, 'bookingsByPractice', write.practitionerId);
}

export async function bookOnline(
  write: Write,
  request: Parsed<'createBooking', 'body'>,
  ip: string,
): Promise<OnlineBookingRow> {
  const { db, practitionerId } = write;
  const { serviceId, startsAt, fullName, email, phone, clientNote, requestId } = request;
  const requestHash = requestId
    ? hashToken(JSON.stringify([requestId, serviceId, startsAt, fullName, email, practitionerId]))
    : null;
  const repeated = requestHash && (await findOnlineBooking(db, 'requestHash', requestHash));
  if (repeated) return repeated;

  await requireOffered(write, startsAt, { service: await getOnlineService(write, serviceId) });
  const visitorHash = hashToken(`${practitionerId} ${ip}`);
  await checkCaps(write, visitorHash);

  const client =
    (await findClient(write, fullName, email)) ??
    (await addClient(write, { fullName, email, phone: phone ?? null }));
  const booking = {
    appointmentId: crypto.randomUUID(),
    practitionerId,
    fullName,
    email,
    visitorHash,
    requestHash,
  };
  await book(write, { id: booking.appointmentId, clientId: client.id, serviceId, startsAt, clientNote }, () =>
    insertOnlineBooking(db, booking),
  );
  return booking;
}
