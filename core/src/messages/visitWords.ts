import { confirmedStartOf } from '../scheduling/status';
import type { VisitFacts } from '../schemas/clientMail';
import { publicPlaceOf, type Place, type PublicPlace } from '../schemas/place';
import type { PublicProfile } from '../schemas/portal';
import { MINUTE_MS } from '../time/calendar';
import { visitWordsIn, type VisitSay } from '../words/ofVisits';
import { wordAtPractice, wordMoment, wordPrice, wordZone, type Clock } from './clock';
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
  /** Set on the one that says when the visit is. */
  isTime?: true;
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

const minutesOf = ({ startsAt, endsAt }: VisitFacts): number =>
  (Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS;

function wordNewPrice(known: VisitFacts, visit: VisitFacts, { locale }: Clock): string | null {
  const say = visitWordsIn(locale);
  const was = wordPrice(known.priceMinor, known.currency, locale);
  const price = wordPrice(visit.priceMinor, visit.currency, locale);
  if (price === was) return null;
  if (visit.priceMinor === 0) return say('news.nowFree', { was });
  return known.priceMinor === 0 ? say('news.noLongerFree', { price }) : say('news.newPrice', { price, was });
}

function whatHappened({ news, visit, known, practice, clock }: Telling): (string | false | null)[] {
  const say = visitWordsIn(clock.locale);
  const at = (time: string): { moment: string } => ({ moment: wordMoment(Date.parse(time), clock) });
  const by = { practice: practice.displayName };
  const from = known?.movedFrom ?? known?.startsAt;
  const askedFor = known?.movedFrom ? known.startsAt : null;
  if (news === 'declined') return [say('news.declined', by)];
  if (news === 'cancelled' && visit.cancelledBy === 'client') return [say('news.cancelledAsAsked')];
  if (news === 'cancelled')
    return [
      say('news.cancelled', by),
      !!from && from !== visit.startsAt && say('news.wasBookedFor', at(from)),
      askedFor && askedFor !== visit.startsAt && say('news.moveIsOffToo', at(askedFor)),
    ];
  if (news === 'reminder') return [visit.movedFrom && say('news.moveWaits', at(visit.startsAt))];
  return [
    visit.status === 'requested' && say('news.notConfirmed', by),
    visit.movedFrom && say('news.oldTimeStands', at(visit.movedFrom)),
    !visit.movedFrom && askedFor && askedFor !== visit.startsAt && say('news.notMoved', at(askedFor)),
    !visit.movedFrom && !!from && from !== visit.startsAt && say('news.movedFrom', at(from)),
    known &&
      known.serviceName !== visit.serviceName &&
      say('news.newService', { service: visit.serviceName, was: known.serviceName }),
    known && minutesOf(known) !== minutesOf(visit) && say('news.newLength', { minutes: minutesOf(visit) }),
    known && wordNewPrice(known, visit, clock),
    known && known.placeId !== visit.placeId && say('news.newPlace'),
  ];
}

function placeDetails(say: VisitSay, place: PublicPlace): VisitDetail[] {
  const { name, address, directions, videoUrl, isVideo, withheld } = place;
  const later = withheld && say(isVideo ? 'visit.linkLater' : 'visit.addressLater');
  return [
    { label: say('visit.where'), text: [name, address, later].filter(Boolean).join('\n') },
    ...(videoUrl ? [{ label: say('visit.join'), text: videoUrl, href: videoUrl }] : []),
    ...(directions ? [{ label: say('visit.directions'), text: directions }] : []),
  ];
}

/** For a subject line. Whoever joins a call may be anywhere, so its time names its zone. */
export function wordStartBriefly(start: number, { clock, place }: Telling): string {
  const moment = wordMoment(start, clock, 'shortDay');
  return place?.videoUrl ? `${moment} (${wordZone(clock)})` : moment;
}

/** The one wording of news about a visit. It holds nothing that a visitor typed, and none of the practitioner's notes. */
export function wordVisit(telling: Telling): VisitWords {
  const { news, visit, practice, place, clock, message } = telling;
  const say = visitWordsIn(clock.locale);
  const start = Date.parse((news === 'reminder' && visit.movedFrom) || visit.startsAt);
  const when = [
    `${wordMoment(start, clock)} (${wordZone(clock)})`,
    wordAtPractice(start, clock, practice.timeZone),
  ];
  const what = { service: visit.serviceName, practice: practice.displayName, minutes: minutesOf(visit) };
  const isOn = visit.status !== 'cancelled';
  const headline = say(`headline.${news}`);
  return {
    headline,
    subject: say('visit.subject', { headline, moment: wordStartBriefly(start, telling) }),
    paragraphs: [whatHappened(telling).filter(Boolean).join(' '), message ?? ''].filter(Boolean),
    details: [
      { label: say('visit.what'), text: say('visit.summary', what) },
      { label: say('visit.when'), text: when.filter(Boolean).join('\n'), isTime: true },
      ...(isOn && place ? placeDetails(say, publicPlaceOf(place, confirmedStartOf(visit) !== null)) : []),
      ...(isOn
        ? [{ label: say('visit.price'), text: wordPrice(visit.priceMinor, visit.currency, clock.locale) }]
        : []),
    ],
  };
}

export function plainTextOf({ headline, paragraphs, details }: VisitWords): string {
  const lines = details.map(({ label, text, link }) => `${label}: ${text}${link ? `\n${link.href}` : ''}`);
  return [`${headline}.`, ...paragraphs, lines.join('\n')].join('\n\n');
}
