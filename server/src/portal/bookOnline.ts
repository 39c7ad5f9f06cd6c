import { dateAt, isoOf, PLAIN_LOCALE, wordPrice, type RouteReply } from '@wellness/core';
import { countAttempt } from '../base/limits/rateLimits';
import { ClientRefusal, faulty, Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { hashToken } from '../base/secrets';
import { issueLink } from '../bookingLinks/links';
import { insertOnlineBooking } from '../bookingLinks/onlineBookings';
import { isClass, type ServiceRow } from '../practice/services';
import { getPractitionerBySlug } from '../practice/slug';
import { book } from '../schedule/booking';
import { onEveryDate } from '../schedule/claims';
import { checkBookingCaps } from './bookingCaps';
import { bookerIn, clientFor, localeIn, type TypedRequest } from './bookingRequest';
import { getOnlineService, requireOffered } from './offers';
import { openAsTyped, publicBookingOf } from './openBooking';
import { bookedBefore, holdsStart, requestHashOf, takeAsRepeat } from './sentBefore';

type Reply = RouteReply<'createBooking'>;

/** The service, if it can be booked on the terms that the visitor saw. */
async function serviceAsShown(write: Write, request: TypedRequest): Promise<ServiceRow> {
  const { currency } = write.practitioner;
  const service = await getOnlineService(write, request.serviceId);
  const { priceMinor } = service;
  if (request.alsoAt?.length && !isClass(service))
    throw faulty({ alsoAt: (say) => say('refusal.onlyClassesAtOnce') });
  if ((request.priceMinor ?? priceMinor) !== priceMinor || (request.currency ?? currency) !== currency) {
    const price = wordPrice(priceMinor, currency, localeIn(request) ?? PLAIN_LOCALE);
    throw faulty({ priceMinor: (say) => say('refusal.newPrice', { price }) });
  }
  return service;
}

async function bookAnew(write: Write, request: TypedRequest, start: number, ip: string): Promise<string> {
  const { db, practitionerId, now, events } = write;
  const { serviceId, phone, clientNote } = request;
  const startsAt = isoOf(start);
  const service = await serviceAsShown(write, request);
  await requireOffered(write, startsAt, { service });
  const visitorHash = hashToken(`${practitionerId} ${ip}`);
  await checkBookingCaps(write, visitorHash, isClass(service));

  const client = await clientFor(write, request);
  const appointment = await book(write, {
    clientId: client.id,
    serviceId,
    startsAt,
    clientNote,
    bookedPhone: phone,
    // The hours have just been checked, under the same lock.
    overrideAvailability: true,
    isLaterInBatch: events.some(({ type }) => type === 'appointment'),
  });
  await insertOnlineBooking(db, {
    ...bookerIn(write, request, client, appointment),
    appointmentId: appointment.id,
    practitionerId,
    visitorHash,
    requestHash: requestHashOf(write, request, start),
    createdAt: now,
  });
  return appointment.id;
}

async function withNewLink(write: Write, appointmentId: string): Promise<Reply> {
  const booking = await openAsTyped(write, appointmentId);
  const clientId = booking.appointment.clientId ?? '';
  const manageToken = await issueLink(write, { appointmentId, clientId, channel: 'screen' });
  return { ...publicBookingOf(booking, write.now), manageToken };
}

/** As an overlap, a full class would be told as "nothing is booked". */
const noRoomForAnother = (): Refusal =>
  new ClientRefusal('invalid_transition', (say) => say('refusal.noRoomForAnother'));

/** `otherPlaces` are those in the same class that the form has booked for other people, under the same email. */
async function bookDate(
  write: Write,
  request: TypedRequest,
  start: number,
  ip: string,
): Promise<{ own: Reply; otherPlaces: Reply[] }> {
  const earlier = await bookedBefore(write, request, start);
  const held = earlier.filter((each) => holdsStart(each, start) && each.typed.email === request.email);
  const id =
    (await takeAsRepeat(write, request, start, earlier)) ??
    (await bookAnew(write, request, start, ip).catch((error: unknown) => {
      throw held.length > 0 && error instanceof Refusal && error.code === 'overlap'
        ? noRoomForAnother()
        : error;
    }));
  const otherPlaces: Reply[] = [];
  for (const { appointment } of held)
    if (appointment.id !== id) otherPlaces.push(await withNewLink(write, appointment.id));
  return { own: await withNewLink(write, id), otherPlaces };
}

/** `ip` is the address that the limits count by. */
export async function bookOnline(
  context: Context,
  slug: string,
  request: TypedRequest,
  ip: string,
): Promise<Reply> {
  await countAttempt(context, 'bookingByAddress', ip);
  const { id: practitionerId } = await getPractitionerBySlug(context.db, slug);
  return writePractice({ context, practitionerId, actor: 'client' }, async (write) => {
    const starts = new Set([request.startsAt, ...(request.alsoAt ?? [])].map(Date.parse));
    const dates = [...starts].map((start) => ({ date: dateAt(start, write.practitioner.timeZone), start }));
    const booked = await onEveryDate(dates, ({ start }) => bookDate(write, request, start, ip));
    const [first, ...rest] = booked.map(({ own }) => own);
    const others = rest.map(({ startsAt, manageToken }) => ({ startsAt, manageToken }));
    const otherPlaces = booked
      .flatMap((date) => date.otherPlaces)
      .map(({ startsAt, fullName, manageToken }) => ({ startsAt, fullName, manageToken }));
    return {
      ...(first as Reply),
      ...(request.alsoAt && { others }),
      ...(otherPlaces.length > 0 && { otherPlaces }),
    };
  });
}
