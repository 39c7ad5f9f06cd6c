import type { News } from './news';
import { wordStartBriefly, wordVisit, type Telling, type VisitDetail, type VisitWords } from './visitWords';

const HEADLINES: Partial<Record<News, (count: number) => string>> = {
  requested: (count) => `Your ${count} requests have been sent`,
  confirmed: (count) => `Your ${count} bookings are confirmed`,
  declined: (count) => `${count} of your requests were declined`,
  oldTimeStands: (count) => `${count} of your bookings stay at their old times`,
  moved: (count) => `${count} of your bookings have moved`,
};

const isOff = ({ visit }: Telling): boolean => visit.status === 'cancelled';

/** Whatever else the message says, a cancellation is what must not be missed. */
function headlineOf(tellings: Telling[], sameNews?: News): string {
  const shared = sameNews && HEADLINES[sameNews]?.(tellings.length);
  const cancelled = tellings.filter(isOff).length;
  if (shared) return shared;
  if (cancelled === 1) return 'One of your bookings is cancelled';
  return cancelled > 0
    ? `${cancelled} of your bookings are cancelled`
    : `${tellings.length} of your bookings have changed`;
}

function whatHappenedToAll({ news, visit, practice }: Telling, said: string): string {
  if (news === 'declined') return `${practice.displayName} cannot take these requests.`;
  if (news !== 'cancelled') return said;
  return visit.cancelledBy === 'client'
    ? 'They are cancelled, as you asked.'
    : `${practice.displayName} has had to cancel them.`;
}

/** One message about several of a client's visits. What they share is said once, and the rest beside its date. */
export function wordVisits(tellings: [Telling, ...Telling[]], links: VisitDetail['link'][] = []): VisitWords {
  const [first] = tellings;
  if (tellings.length === 1) return wordVisit(first);
  const each = tellings.map((telling) => wordVisit({ ...telling, message: null }));
  const isShared = ({ label, text }: VisitDetail): boolean =>
    each.every(({ details }) => details.some((other) => other.label === label && other.text === text));
  const said = each.map(({ paragraphs }) => paragraphs.join(' '));
  const isSameNews = tellings.every(({ news }) => news === first.news);
  const isSaidOnce = isSameNews && new Set(said).size === 1;
  const headline = headlineOf(tellings, isSameNews ? first.news : undefined);
  const leading = tellings.find(isOff) ?? first;

  const dates = each.map(({ details }, index) => {
    const own = details.filter((detail) => detail.label === 'When' || !isShared(detail));
    const lines = own.map(({ label, text }) => (label === 'When' ? text : `${label}: ${text}`));
    return {
      label: `${index + 1} of ${each.length}`,
      text: [...lines, !isSaidOnce && said[index]].filter(Boolean).join('\n'),
      link: links[index],
    };
  });
  return {
    headline,
    subject: `${headline}: from ${wordStartBriefly(Date.parse(leading.visit.startsAt), leading)}`,
    paragraphs: [isSaidOnce ? whatHappenedToAll(first, said[0] ?? '') : '', first.message ?? ''].filter(
      Boolean,
    ),
    details: [
      ...(each[0]?.details ?? []).filter((detail) => detail.label !== 'When' && isShared(detail)),
      ...dates,
    ],
  };
}
