import {
  calendarFilesOf,
  cutoffOf,
  formatPrice,
  owedForVisit,
  wordMoment,
  type CalendarEvent,
  type Clock,
  type Telling,
} from '@wellness/core';
import { wordsIn, type Words } from '@wellness/core/words';
import type { Mail } from '../base/transports/mailer';
import {
  calendarEventOf,
  canChangeByLink,
  clockOf,
  openSlugOf,
  type LoadedBooking,
} from '../bookingLinks/bookingView';
import type { ClientRow } from '../clients/clients';
import { formPathOf } from '../forms/formLinks';
import type { AskedForm } from '../forms/formsToAsk';
import { paymentSettingsOf } from '../money/paymentSettings';
import { calendarRevisionOf } from '../practice/calendarSequence';
import { isOnline } from '../practice/services';
import type { CurrentNews } from './currentNews';
import { renderMail, senderOf, type MailContent } from './MailLayout';
import { wordVisits } from './severalVisits';

export interface MailedVisit extends CurrentNews {
  booking: LoadedBooking;
  /** A client who has been deleted gets no link. */
  token?: string;
  /** False if it has gone to another client. The first then learns nothing of what it has become. */
  isOwn: boolean;
  /** How many places the client has in its class. */
  seats: number;
}

interface Envelope {
  client?: ClientRow;
  to: string;
  message: string | null;
  forms: AskedForm[];
  rebookingPath?: string;
  publicUrl: string;
  now: number;
}

type Parts = Envelope & MailedVisit;

function smallPrintOf({ booking, visit, now }: Parts, clock: Clock, isOnlyVisit: boolean): string[] {
  const say = wordsIn(clock.locale);
  const { displayName: practice, phone, policy, cancelCutoffHours: hours } = booking.practitioner;
  if (!openSlugOf(booking.practitioner)) return [say('practice.closed', { practice })];
  const contact = phone ? say('mail.replyOrCall', { practice, phone }) : say('mail.reply', { practice });
  if (visit.status === 'cancelled') return [contact];
  const cutoff = cutoffOf(Date.parse(visit.movedFrom ?? visit.startsAt), booking.practitioner);
  const limit = !isOnlyVisit
    ? say('policy.eachUntil', { hours })
    : now < cutoff
      ? say('policy.changeUntil', { moment: wordMoment(cutoff, clock, 'shortDay') })
      : say('policy.tooClose');
  // A calendar sends its answer to the practitioner's mailbox, where nothing acts on it.
  return [hours > 0 ? limit : '', say('mail.calendarCancelsNothing'), policy ?? '', contact].filter(Boolean);
}

function calendarEntryOf(
  say: Words,
  { booking, visit, now, to }: Parts,
  link: string | undefined,
  replyTo: string,
): CalendarEvent {
  const { displayName } = booking.practitioner;
  const cancelled = {
    ...visit,
    ...calendarRevisionOf(booking.practitioner, booking.appointment),
    title: say('calendar.title', { service: visit.serviceName, practice: displayName }),
    notes: null,
    location: null,
    url: undefined,
  };
  return {
    ...calendarEventOf(booking, now, link),
    ...(visit.status === 'cancelled' && cancelled),
    invitation: { organizer: { name: displayName, email: replyTo }, attendee: to },
  };
}

/** A mail has one part that mail programs show as an invitation. Several files are plain attachments. */
function attachmentsOf(events: CalendarEvent[]): Pick<Mail, 'icalEvent' | 'attachments'> {
  const files = calendarFilesOf(events);
  if (files.length === 1) return { icalEvent: { filename: 'booking.ics', ...files[0] } };
  return {
    attachments: files.map(({ method, content }, index) => ({
      filename: `booking-${index + 1}.ics`,
      contentType: `text/calendar; charset=utf-8; method=${method}`,
      content,
    })),
  };
}

/** What the visits that are off still cost. One that has gone to another client says nothing of that one's money. */
function cancellationCostOf(all: Parts[], { locale }: Clock): { sentences: string[]; owes: boolean } {
  const say = wordsIn(locale);
  const owed = new Map<string, number>();
  let fromPacks = 0;
  for (const { booking, isOwn } of all) {
    const { status, currency, packId } = booking.appointment;
    if (status !== 'cancelled' || !isOwn) continue;
    const owedMinor = owedForVisit(booking.appointment);
    if (owedMinor > 0) owed.set(currency, (owed.get(currency) ?? 0) + owedMinor);
    if (packId) fromPacks++;
  }
  const sentences = [...owed].map(([currency, minor]) =>
    say('mail.feeOwed', { amount: formatPrice(minor, currency, locale) }),
  );
  if (fromPacks > 0) sentences.push(say('mail.usesPack', { count: fromPacks }));
  return { sentences, owes: owed.size > 0 };
}

function linkLabelOf(say: Words, { booking, now }: Parts): string {
  if (!canChangeByLink(booking, now)) return say('mail.view');
  return isOnline(booking.service) ? say('mail.viewMoveCancel') : say('mail.viewCancel');
}

/** Nothing that a visitor typed goes into it, so the booking form cannot carry a message to a stranger. */
export function composeVisitMail(envelope: Envelope, visits: [MailedVisit, ...MailedVisit[]]): Mail {
  const { client, to, publicUrl, rebookingPath } = envelope;
  const all = visits.map((each) => ({ ...envelope, ...each }));
  const first = { ...envelope, ...visits[0] };
  const { practitioner } = first.booking;
  const clock = clockOf(first.isOwn ? first.booking : { ...first.booking, chosen: undefined });
  const say = wordsIn(clock.locale);
  const firstOn = all.find(({ visit }) => visit.status !== 'cancelled');
  const isOnlyVisit = all.length === 1;
  const linkOf = ({ token }: Parts): string | undefined => token && `${publicUrl}/book/manage/${token}`;
  const actionOf = (parts: Parts): MailContent['action'] => {
    const href = parts.visit.status !== 'cancelled' && linkOf(parts);
    return href ? { label: linkLabelOf(say, parts), href } : undefined;
  };
  const rebooking = rebookingPath
    ? { label: say('visit.bookAnother'), href: publicUrl + rebookingPath }
    : undefined;
  const tellingOf = (parts: Parts): Telling => ({
    ...parts,
    practice: practitioner,
    place: parts.booking.place,
    clock,
  });

  const words = wordVisits([tellingOf(first), ...all.slice(1).map(tellingOf)], all.map(actionOf));
  words.details.unshift(
    ...envelope.forms.map(({ name, formToken }) => ({
      label: say('mail.beforeVisit'),
      text: say('mail.pleaseFillIn', { form: name }),
      link: { label: say('mail.fillIn'), href: publicUrl + formPathOf(formToken) },
    })),
  );
  // Families share a mailbox. A name is given only if the practitioner typed it.
  if (client && !client.platformClientId)
    words.details.unshift({ label: say('booking.holder'), text: client.fullName });
  const instructions = firstOn?.booking.service.instructions;
  if (instructions) words.details.push({ label: say('booking.instructions'), text: instructions });
  const stop = first.token ? { label: say('emails.stop'), href: `${linkOf(first)}/emails` } : undefined;
  const cost = cancellationCostOf(all, clock);
  words.paragraphs.push(...cost.sentences);
  if (isOnlyVisit && first.seats > 1) words.paragraphs.push(say('mail.severalSeats', { count: first.seats }));
  const { senderName, replyTo } = senderOf(practitioner);
  const events = all.map((parts) => calendarEntryOf(say, parts, linkOf(parts), replyTo));
  return {
    ...renderMail({
      say,
      sender: practitioner.displayName,
      words,
      howToPay: cost.owes ? paymentSettingsOf(practitioner).instructions : null,
      action: rebooking ?? (isOnlyVisit ? actionOf(first) : undefined),
      footer: [
        ...smallPrintOf(firstOn ?? first, clock, isOnlyVisit).map((text) => ({ text })),
        {
          text: firstOn ? say('mail.privateLinks') : say('mail.why'),
          link: stop,
        },
      ],
    }),
    to,
    senderName,
    replyTo,
    headers: stop && {
      'List-Unsubscribe': `<${stop.href}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    ...attachmentsOf(events),
  };
}
