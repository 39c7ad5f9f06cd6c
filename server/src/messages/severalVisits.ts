import {
  wordStartBriefly,
  wordVisit,
  type News,
  type Telling,
  type VisitDetail,
  type VisitWords,
} from '@wellness/core';
import { wordsIn, type Words } from '@wellness/core/words';

const HEADLINES = {
  requested: 'several.requested',
  confirmed: 'several.confirmed',
  declined: 'several.declined',
  oldTimeStands: 'several.oldTimesStand',
  moved: 'several.moved',
} as const satisfies Partial<Record<News, string>>;

const hasHeadline = (news?: News): news is keyof typeof HEADLINES => !!news && news in HEADLINES;
const isOff = ({ visit }: Telling): boolean => visit.status === 'cancelled';

/** Whatever else the message says, a cancellation is what must not be missed. */
function headlineOf(say: Words, tellings: Telling[], sameNews?: News): string {
  if (hasHeadline(sameNews)) return say(HEADLINES[sameNews], { count: tellings.length });
  const count = tellings.filter(isOff).length;
  return count > 0 ? say('several.cancelled', { count }) : say('several.changed', { count: tellings.length });
}

function whatHappenedToAll(say: Words, { news, visit, practice }: Telling, said: string): string {
  if (news === 'declined') return say('several.cannotTake', { practice: practice.displayName });
  if (news !== 'cancelled') return said;
  return visit.cancelledBy === 'client'
    ? say('several.cancelledAsAsked')
    : say('several.hadToCancel', { practice: practice.displayName });
}

/** One message about several of a client's visits. What they share is said once, and the rest beside its date. */
export function wordVisits(tellings: [Telling, ...Telling[]], links: VisitDetail['link'][] = []): VisitWords {
  const [first] = tellings;
  if (tellings.length === 1) return wordVisit(first);
  const say = wordsIn(first.clock.locale);
  const each = tellings.map((telling) => wordVisit({ ...telling, message: null }));
  const isShared = ({ label, text }: VisitDetail): boolean =>
    each.every(({ details }) => details.some((other) => other.label === label && other.text === text));
  const said = each.map(({ paragraphs }) => paragraphs.join(' '));
  const isSameNews = tellings.every(({ news }) => news === first.news);
  const isSaidOnce = isSameNews && new Set(said).size === 1;
  const headline = headlineOf(say, tellings, isSameNews ? first.news : undefined);
  const leading = tellings.find(isOff) ?? first;

  const dates = each.map(({ details }, index) => {
    const own = details.filter((detail) => detail.isTime || !isShared(detail));
    const lines = own.map(({ label, text, isTime }) => (isTime ? text : `${label}: ${text}`));
    return {
      label: say('several.position', { position: index + 1, count: each.length }),
      text: [...lines, !isSaidOnce && said[index]].filter(Boolean).join('\n'),
      link: links[index],
    };
  });
  return {
    headline,
    subject: say('several.subject', {
      headline,
      moment: wordStartBriefly(Date.parse(leading.visit.startsAt), leading),
    }),
    paragraphs: [isSaidOnce ? whatHappenedToAll(say, first, said[0] ?? '') : '', first.message ?? ''].filter(
      Boolean,
    ),
    details: [...(each[0]?.details ?? []).filter((detail) => !detail.isTime && isShared(detail)), ...dates],
  };
}
