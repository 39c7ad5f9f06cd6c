import {
  calendarFile,
  calendarMethodOf,
  cutoffOf,
  wordMoment,
  wordVisit,
  type CalendarEvent,
  type Clock,
} from '@wellness/core';
import type { Mail } from '../base/transports/mailer';
import type { ClientRow } from '../clients/clients';
import { isOnline } from '../practice/services';
import { calendarEventOf, canChangeByLink, clockOf, openSlugOf, type LoadedBooking } from './bookingView';
import type { CurrentNews } from './currentNews';
import { renderMail, type MailContent } from './MailLayout';

interface Parts extends CurrentNews {
  booking: LoadedBooking;
  client: ClientRow;
  to: string;
  message: string | null;
  publicUrl: string;
  token: string;
  now: number;
}

function rebookingOf(
  { booking: { service, practitioner }, publicUrl }: Parts,
  isOwn: boolean,
): MailContent['action'] {
  const slug = openSlugOf(practitioner);
  return slug
    ? {
        label: 'Book another time',
        href: `${publicUrl}/book/${slug}${isOwn && isOnline(service) ? `/${service.id}` : ''}`,
      }
    : undefined;
}

function smallPrintOf({ booking, visit, now }: Parts, clock: Clock): string[] {
  const { displayName, phone, policy, cancelCutoffHours } = booking.practitioner;
  if (!openSlugOf(booking.practitioner)) return [`${displayName} no longer takes bookings here.`];
  const contact = `To reach ${displayName}, reply to this email${phone ? ` or call ${phone}` : ''}.`;
  if (visit.status === 'cancelled') return [contact];
  const cutoff = cutoffOf(Date.parse(visit.movedFrom ?? visit.startsAt), booking.practitioner);
  const limit =
    now < cutoff
      ? `You can move or cancel online until ${wordMoment(cutoff, clock, 'shortDay')}.`
      : 'It is now too close to the visit to move or cancel online.';
  return [cancelCutoffHours > 0 ? limit : '', policy ?? '', contact].filter(Boolean);
}

/** Nothing that a visitor typed goes into it, so the booking form cannot carry a message to a stranger. */
export function composeVisitMail(parts: Parts): Mail {
  const { visit, client, to, publicUrl, token, now } = parts;
  // A client whose booking went to someone else learns nothing of what it has become.
  const isOwn = parts.booking.appointment.clientId === client.id;
  const booking = isOwn ? parts.booking : { ...parts.booking, typed: undefined };
  const { practitioner, service, place } = booking;
  const isOn = visit.status !== 'cancelled';
  const clock = clockOf(booking);
  const link = `${publicUrl}/book/manage/${token}`;

  const words = wordVisit({ ...parts, practice: practitioner, place, clock });
  // Families share a mailbox. A name is given only if the practitioner typed it.
  if (!client.platformClientId) words.details.unshift({ label: 'For', text: client.fullName });
  if (isOn && service.instructions) words.details.push({ label: 'Good to know', text: service.instructions });
  const label = canChangeByLink(booking, now)
    ? isOnline(service)
      ? 'View, move or cancel'
      : 'View or cancel'
    : 'View your booking';
  const stop = { label: 'Stop these emails', href: `${link}/emails` };

  const replyTo = practitioner.contactEmail ?? practitioner.erasureNoticeTo ?? practitioner.email;
  const entry = calendarEventOf(booking, now, isOn ? link : undefined);
  const cancelled = {
    ...visit,
    title: `${visit.serviceName} with ${practitioner.displayName}`,
    notes: null,
    location: null,
  };
  const event: CalendarEvent = {
    ...entry,
    ...(!isOn && cancelled),
    invitation: { organizer: { name: practitioner.displayName, email: replyTo }, attendee: to },
  };
  return {
    ...renderMail({
      sender: practitioner.displayName,
      words,
      action: isOn ? { label, href: link } : rebookingOf(parts, isOwn),
      footer: [
        ...smallPrintOf(parts, clock).map((text) => ({ text })),
        {
          text: isOn
            ? 'The links in this email are private to you.'
            : 'You get this email as a client of the practice.',
          link: stop,
        },
      ],
    }),
    to,
    senderName: practitioner.displayName,
    replyTo,
    headers: { 'List-Unsubscribe': `<${stop.href}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    icalEvent: { filename: 'booking.ics', method: calendarMethodOf(event), content: calendarFile(event) },
  };
}
