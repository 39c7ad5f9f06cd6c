import {
  dateAt,
  englishLocaleFor,
  isoOf,
  PLAIN_LOCALE,
  wordPrice,
  type Parsed,
  type RouteReply,
} from '@wellness/core';
import { countAttempt } from '../base/limits/rateLimits';
import { invalid } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { hashToken } from '../base/secrets';
import { issueLink } from '../bookingLinks/links';
import { findOnlineBooking, insertOnlineBooking } from '../bookingLinks/onlineBookings';
import { addClient, type ClientRow } from '../clients/clients';
import { findLikelyDuplicate } from '../clients/duplicates';
import { findClient } from '../clients/findClient';
import { isClass, type ServiceRow } from '../practice/services';
import { getPractitionerBySlug } from '../practice/slug';
import { appointments } from '../schedule/appointments';
import { book } from '../schedule/booking';
import { onEveryDate } from '../schedule/claims';
import { checkBookingCaps } from './bookingCaps';
import { getOnlineService, requireOffered } from './offers';
import { openAsTyped, publicBookingOf } from './openBooking';

type Request = Parsed<'createBooking', 'body'>;
type Reply = RouteReply<'createBooking'>;

const localeIn = ({ locale }: Request): string | null => (locale ? englishLocaleFor(locale) : null);

/** The id is what is secret. The rest keeps a second booking from the same page, or a shared address, apart. */
function requestHashOf({ practitionerId }: Write, request: Request, start: number): string | null {
  const { requestId, serviceId, email } = request;
  return requestId ? hashToken(JSON.stringify([requestId, serviceId, start, email, practitionerId])) : null;
}

/** The appointment that the same form has already made. Someone who has cancelled it wants the time back. */
async function bookedBefore(write: Write, request: Request, start: number): Promise<string | undefined> {
  const requestHash = requestHashOf(write, request, start);
  const repeated = requestHash && (await findOnlineBooking(write.db, 'requestHash', requestHash));
  if (!repeated) return undefined;
  const { appointmentId } = repeated;
  if ((await appointments.get(write, appointmentId)).cancelledBy !== 'client') return appointmentId;
  await write.db
    .updateTable('onlineBookings')
    .set({ requestHash: null })
    .where('appointmentId', '=', appointmentId)
    .execute();
  return undefined;
}

/** The service, if it can be booked on the terms that the visitor saw. */
async function serviceAsShown(write: Write, request: Request): Promise<ServiceRow> {
  const { currency } = write.practitioner;
  const service = await getOnlineService(write, request.serviceId);
  const { priceMinor } = service;
  if (request.alsoAt?.length && !isClass(service))
    throw invalid({ alsoAt: 'Only classes can be booked for several dates at once.' });
  if ((request.priceMinor ?? priceMinor) !== priceMinor || (request.currency ?? currency) !== currency) {
    const price = wordPrice(priceMinor, currency, localeIn(request) ?? PLAIN_LOCALE);
    throw invalid({ priceMinor: `The price has just changed, to ${price}. Nothing is booked yet.` });
  }
  return service;
}

async function clientFor(write: Write, { fullName, email, phone = null }: Request): Promise<ClientRow> {
  const known = await findClient(write, fullName, email);
  if (known) return known;
  const typed = { fullName, email, phone };
  return addClient(write, { ...typed, duplicateOfId: (await findLikelyDuplicate(write, typed))?.id });
}

async function bookAnew(write: Write, request: Request, start: number, ip: string): Promise<string> {
  const { db, practitionerId, now, events } = write;
  const { serviceId, fullName, email, phone, clientNote } = request;
  const startsAt = isoOf(start);
  const service = await serviceAsShown(write, request);
  await requireOffered(write, startsAt, { service });
  const visitorHash = hashToken(`${practitionerId} ${ip}`);
  await checkBookingCaps(write, visitorHash, isClass(service));

  const client = await clientFor(write, request);
  const { id: appointmentId, status } = await book(write, {
    clientId: client.id,
    serviceId,
    startsAt,
    clientNote,
    bookedPhone: phone,
    // The hours have just been checked, under the same lock.
    overrideAvailability: true,
    followsFirst: events.some(({ type }) => type === 'appointment'),
  });
  const typed = { fullName, email, timeZone: request.timeZone ?? null, locale: localeIn(request) };
  const requestHash = requestHashOf(write, request, start);
  await insertOnlineBooking(db, {
    ...typed,
    appointmentId,
    practitionerId,
    visitorHash,
    requestHash,
    setsClientClock: status === 'requested' || client.stamp === write.stamp ? 1 : 0,
    createdAt: now,
  });
  return appointmentId;
}

async function withNewLink(write: Write, appointmentId: string): Promise<Reply> {
  const booking = await openAsTyped(write, appointmentId);
  const clientId = booking.appointment.clientId ?? '';
  const manageToken = await issueLink(write, { appointmentId, clientId, channel: 'screen' });
  return { ...publicBookingOf(booking, write.now), manageToken };
}

/** `ip` is the address that the limits count by. */
export async function bookOnline(
  context: Context,
  slug: string,
  request: Request,
  ip: string,
): Promise<Reply> {
  await countAttempt(context, 'bookingByAddress', ip);
  const { id: practitionerId } = await getPractitionerBySlug(context.db, slug);
  return writePractice({ context, practitionerId, actor: 'client' }, async (write) => {
    const starts = new Set([request.startsAt, ...(request.alsoAt ?? [])].map(Date.parse));
    const dates = [...starts].map((start) => ({ date: dateAt(start, write.practitioner.timeZone), start }));
    const [first, ...rest] = await onEveryDate(dates, async ({ start }) => {
      const id = (await bookedBefore(write, request, start)) ?? (await bookAnew(write, request, start, ip));
      return withNewLink(write, id);
    });
    const others = rest.map(({ startsAt, manageToken }) => ({ startsAt, manageToken }));
    return { ...(first as Reply), ...(request.alsoAt && { others }) };
  });
}
