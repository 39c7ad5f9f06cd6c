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
import { writePractice, type Write } from '../base/runtime/writePractice';
import { hashToken } from '../base/secrets';
import { addClient, findClient } from '../clients/clients';
import { loadBooking } from '../messages/bookingView';
import { issueLink } from '../messages/links';
import { findOnlineBooking } from '../messages/onlineBookings';
import { isClass } from '../practice/services';
import { getPractitionerBySlug } from '../practice/slug';
import { appointments } from '../schedule/appointments';
import { book } from '../schedule/booking';
import { onEveryDate } from '../schedule/claims';
import { checkBookingCaps } from './bookingCaps';
import { getOnlineService, requireOffered } from './offers';
import { publicBookingOf } from './openBooking';

type Request = Parsed<'createBooking', 'body'>;

/** Gives the appointment's id: of a new booking, or of the one that the same form has already made. */
async function bookOnce(write: Write, request: Request, ip: string, followsFirst: boolean): Promise<string> {
  const { db, practitionerId, practitioner, now } = write;
  const { serviceId, startsAt, fullName, email, phone, clientNote, requestId } = request;
  // The id is what is secret. The rest keeps a second booking from the same page, or a shared address, apart.
  const requestHash = requestId
    ? hashToken(JSON.stringify([requestId, serviceId, Date.parse(startsAt), email, practitionerId]))
    : null;
  const repeated = requestHash && (await findOnlineBooking(db, 'requestHash', requestHash));
  if (repeated) {
    const { appointmentId } = repeated;
    // Someone who has cancelled and sends the form again wants the time back.
    if ((await appointments.get(write, appointmentId)).cancelledBy !== 'client') return appointmentId;
    await db
      .updateTable('onlineBookings')
      .set({ requestHash: null })
      .where('appointmentId', '=', appointmentId)
      .execute();
  }

  const service = await getOnlineService(write, serviceId);
  if (request.alsoAt?.length && !isClass(service))
    throw invalid({ alsoAt: 'Only classes can be booked for several dates at once.' });
  const locale = request.locale ? englishLocaleFor(request.locale) : null;
  const { priceMinor = service.priceMinor, currency = practitioner.currency } = request;
  if (priceMinor !== service.priceMinor || currency !== practitioner.currency) {
    const price = wordPrice(service.priceMinor, practitioner.currency, locale ?? PLAIN_LOCALE);
    throw invalid({ priceMinor: `The price has just changed, to ${price}. Nothing is booked yet.` });
  }
  await requireOffered(write, startsAt, { service });
  const visitorHash = hashToken(`${practitionerId} ${ip}`);
  await checkBookingCaps(write, visitorHash, isClass(service));

  const client =
    (await findClient(write, fullName, email)) ?? (await addClient(write, { fullName, email, phone }));
  const { id: appointmentId } = await book(write, {
    clientId: client.id,
    serviceId,
    startsAt,
    clientNote,
    bookedPhone: phone,
    followsFirst,
  });
  const typed = { fullName, email, timeZone: request.timeZone ?? null, locale };
  await db
    .insertInto('onlineBookings')
    .values({ ...typed, appointmentId, practitionerId, visitorHash, requestHash, createdAt: now })
    .execute();
  return appointmentId;
}

/** `ip` is the address that the limits count by. */
export async function bookOnline(
  context: Context,
  slug: string,
  request: Request,
  ip: string,
): Promise<RouteReply<'createBooking'>> {
  await countAttempt(context, 'bookingByAddress', ip);
  const { id: practitionerId } = await getPractitionerBySlug(context.db, slug);
  return writePractice({ context, practitionerId, actor: 'client' }, async (write) => {
    const starts = new Set([request.startsAt, ...(request.alsoAt ?? [])].map(Date.parse));
    const dates = [...starts].map((start) => ({ date: dateAt(start, write.practitioner.timeZone), start }));
    const [first, ...others] = await onEveryDate(dates, async ({ start }) => {
      const id = await bookOnce(
        write,
        { ...request, startsAt: isoOf(start) },
        ip,
        write.events.some(({ type }) => type === 'appointment'),
      );
      const booking = await loadBooking(write, id);
      const clientId = booking.appointment.clientId ?? '';
      const manageToken = await issueLink(write, { appointmentId: id, clientId, channel: 'screen' });
      return { ...publicBookingOf({ ...booking, holder: booking.typed ?? request }, write.now), manageToken };
    });
    return { ...(first as NonNullable<typeof first>), ...(request.alsoAt && { others }) };
  });
}
