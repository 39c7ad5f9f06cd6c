import { confirmedStartOf } from '../scheduling/status';
import type { VisitFacts } from '../schemas/clientMail';
import { publicPlaceOf, type Place, type PublicPlace } from '../schemas/place';
import type { PublicProfile } from '../schemas/portal';
import { MINUTE_MS } from '../time/calendar';
import { offsetAt } from '../time/zones';
import { wordMoment, wordPrice, wordZone, type Clock } from './clock';
import type { News } from './news';

export interface Telling {
  news: News;
  visit: VisitFacts;
  known: VisitFacts | null;
  practice: Pick<PublicProfile, 'displayName' | 'timeZone'>;
  place?: Place;
  clock: Clock;
  /** The practitioner's own words. */
  message?: string | null;
}

export interface VisitDetail {
  label: string;
  text: string;
  /** Set if the text is itself an address. */
  href?: string;
  /** Follows the text. */
  link?: { label: string; href: string };
}

/** A message to a client, before it is laid out as a mail or a text. */
export interface VisitWords {
  headline: string;
  subject: string;
  paragraphs: string[];
  details: VisitDetail[];
}

const HEADLINES: Record<News, string> = {
  requested: 'Your request has been sent',
  confirmed: 'Your booking is confirmed',
  declined: 'Your request was declined',
  cancelled: 'Your booking is cancelled',
  moved: 'Your booking has moved',
  requestMoved: 'Your request has a new time',
  moveRequested: 'You have asked for another time',
  oldTimeStands: 'Your booking stays at its old time',
  changed: 'Your booking has changed',
  reminder: 'Your visit is coming up',
};

const minutesOf = ({ startsAt, endsAt }: VisitFacts): number =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS;

function whatHappened({
  news,
  visit,
  known,
  practice: { displayName },
  clock,
}: Telling): (string | false | null)[] {
  const at = (time: string): string => wordMoment(Date.parse(time), clock);
  const price = (facts: VisitFacts): string =>
    wordPrice(facts.priceMinor, facts.currency, clock.locale).replace('Free', 'free');
  const from = known?.movedFrom ?? known?.startsAt;
  const askedFor = known?.movedFrom ? known.startsAt : null;
  if (news === 'declined') return [`${displayName} cannot take this request.`];
  if (news === 'cancelled' && visit.cancelledBy === 'client') return ['It is cancelled, as you asked.'];
  if (news === 'cancelled')
    return [
      `${displayName} has had to cancel it.`,
      !!from && from !== visit.startsAt && `This is the booking that you had for ${at(from)}.`,
      askedFor &&
        askedFor !== visit.startsAt &&
        `You had asked to move it to ${at(askedFor)}. That time is not booked either.`,
    ];
  if (news === 'reminder')
    return [
      visit.movedFrom && `You have asked to move it to ${at(visit.startsAt)}. That is not confirmed yet.`,
    ];
  return [
    visit.status === 'requested' &&
      `This is not confirmed yet. You will hear from us when ${displayName} answers.`,
    visit.movedFrom && `Until then, your booking on ${at(visit.movedFrom)} stands.`,
    !visit.movedFrom && askedFor && askedFor !== visit.startsAt && `It was not moved to ${at(askedFor)}.`,
    !visit.movedFrom && !!from && from !== visit.startsAt && `It has moved from ${at(from)}.`,
    known &&
      known.serviceName !== visit.serviceName &&
      `It is now ${visit.serviceName}, and no longer ${known.serviceName}.`,
    known && minutesOf(known) !== minutesOf(visit) && `It now takes ${minutesOf(visit)} min.`,
    known && price(known) !== price(visit) && `The price is now ${price(visit)}. It was ${price(known)}.`,
    known && known.placeId !== visit.placeId && 'The place has changed.',
  ];
}

function placeDetails({
  name,
  address,
  directions,
  videoUrl,
  isVideo,
  withheld,
}: PublicPlace): VisitWords['details'] {
  const later = withheld && `You get the ${isVideo ? 'link' : 'address'} once this is confirmed.`;
  return [
    { label: 'Where', text: [name, address, later].filter(Boolean).join('\n') },
    ...(videoUrl ? [{ label: 'Join the call', text: videoUrl, href: videoUrl }] : []),
    ...(directions ? [{ label: 'Directions', text: directions }] : []),
  ];
}

/** For a subject line. Whoever joins a call may be anywhere, so its time names its zone. */
export function wordStartBriefly(start: number, { clock, place }: Telling): string {
  const moment = wordMoment(start, clock, 'shortDay');
  return place?.videoUrl ? `${moment} (${wordZone(clock.timeZone)})` : moment;
}

/** The one wording of news about a visit. It holds nothing that a visitor typed, and none of the practitioner's notes. */
export function wordVisit(telling: Telling): VisitWords {
  const { news, visit, practice, place, clock, message } = telling;
  const start = Date.parse((news === 'reminder' && visit.movedFrom) || visit.startsAt);
  const differs = offsetAt(start, clock.timeZone) !== offsetAt(start, practice.timeZone);
  const atPractice =
    differs && `${wordMoment(start, { ...clock, timeZone: practice.timeZone }, 'shortDay')} at the practice`;
  const isOn = visit.status !== 'cancelled';
  return {
    headline: HEADLINES[news],
    subject: `${HEADLINES[news]}: ${wordStartBriefly(start, telling)}`,
    paragraphs: [whatHappened(telling).filter(Boolean).join(' '), message ?? ''].filter(Boolean),
    details: [
      { label: 'What', text: `${visit.serviceName} with ${practice.displayName}, ${minutesOf(visit)} min` },
      {
        label: 'When',
        text: [`${wordMoment(start, clock)} (${wordZone(clock.timeZone)})`, atPractice]
          .filter(Boolean)
          .join('\n'),
      },
      ...(isOn && place ? placeDetails(publicPlaceOf(place, confirmedStartOf(visit) !== null)) : []),
      ...(isOn ? [{ label: 'Price', text: wordPrice(visit.priceMinor, visit.currency, clock.locale) }] : []),
    ],
  };
}

export function plainTextOf({ headline, paragraphs, details }: VisitWords): string {
  const lines = details.map(({ label, text, link }) => `${label}: ${text}${link ? `\n${link.href}` : ''}`);
  return [`${headline}.`, ...paragraphs, lines.join('\n')].join('\n\n');
}
