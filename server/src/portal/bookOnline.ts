import type { Parsed, RouteReply } from '@wellness/core';
import { countAttempt } from '../base/limits/rateLimits';
import { rateLimited } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import { writePractice, type Write } from '../base/runtime/writePractice';
import { hashToken } from '../base/secrets';
import { addClient, findClient } from '../clients/clients';
import { loadBooking, publicBookingOf } from '../messages/bookingView';
import {
  findOnlineBooking,
  insertOnlineBooking,
  issueManageToken,
  upcomingStartsOf,
  type OnlineBookingRow,
} from '../messages/onlineBookings';
import { getPractitionerBySlug } from '../practice/profile';
import { book } from '../schedule/booking';
import { getOnlineService, requireOffered } from './offers';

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

async function bookOnce(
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
  await book(write, { id: booking.appointmentId, clientId: client.id, serviceId, startsAt, clientNote });
  await insertOnlineBooking(db, booking);
  return booking;
}

/** `ip` is the address that the limits count by. */
export async function bookOnline(
  context: Context,
  slug: string,
  request: Parsed<'createBooking', 'body'>,
  ip: string,
): Promise<RouteReply<'createBooking'>> {
  await countAttempt(context, 'bookingByAddress', ip);
  const { id: practitionerId } = await getPractitionerBySlug(context.db, slug);
  return writePractice({ context, practitionerId, actor: 'client' }, async (write) => {
    const booking = await bookOnce(write, request, ip);
    const manageToken = await issueManageToken(write.db, booking.appointmentId);
    return { ...publicBookingOf(await loadBooking(write.db, booking), write.now), manageToken };
  });
}
