import { createSelector } from '@reduxjs/toolkit';
import {
  newsOf,
  plainTextOf,
  practiceClock,
  visitWordsIn,
  wordMoment,
  wordVisit,
  type Activity,
  type Appointment,
  type Clock,
  type News,
  type Telling,
  type VisitDetail,
} from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { bookingLinkOf } from '../../utils/bookingLink';
import { asCancelled, timesFrom } from '../../utils/schedule/waitingMoves';
import { selectActivityNewestFirst } from '../activity/selectors';
import { selectPlaceOf } from '../places/selectors';
import { selectPractitioner } from '../practice/selectors';
import { selectOwnInSeries } from '../series/selectors';
import { selectActiveServices } from '../services/selectors';
import type { RootState } from '../state';

const MOST_DATES = 8;

/** What to text a client about a visit. */
export interface TextNews extends Partial<Pick<Telling, 'known' | 'message'>> {
  visit: Appointment;
  news: News;
  /** More for the same text. Without it, the visits of its series that changed with it. */
  others?: TextNews[];
}

const selectHistoryOf = createSelector(
  [selectActivityNewestFirst, (_: RootState, appointmentId: string) => appointmentId],
  (activity, id): Activity[] => activity.filter(({ appointmentId }) => appointmentId === id),
);

/** The last thing that happened to an appointment, as Activity has it. */
export function selectLatestNews(state: RootState, visit: Appointment): TextNews {
  const [last, earlier] = selectHistoryOf(state, visit.id);
  const asItIs = { visit, news: newsOf(null, visit) ?? 'confirmed' };
  if (!last || (earlier && earlier.clientId !== visit.clientId)) return asItIs;
  // A change that a visit only followed is recorded under the first visit, so its own last entry is out of date.
  const isOutdated =
    visit.status === 'cancelled' ? last.kind !== 'cancelled' : last.startsAt !== visit.startsAt;
  if ((visit.seriesId || visit.classId) && isOutdated) return asItIs;
  if (last.detail === 'declined')
    return { visit, news: last.kind === 'cancelled' ? 'declined' : 'oldTimeStands' };
  if (last.previousStartsAt) {
    const known = { ...visit, startsAt: last.previousStartsAt };
    return { visit, known, news: newsOf(known, visit) ?? asItIs.news };
  }
  return last.kind === 'changed' && !last.detail ? { visit, news: 'changed' } : asItIs;
}

/** For an appointment that has just been given to another client: what the first one has lost. */
export function selectLostVisit(state: RootState, appointment: Appointment): Appointment | undefined {
  const [, earlier] = selectHistoryOf(state, appointment.id);
  if (!earlier?.clientId || !earlier.startsAt || earlier.clientId === appointment.clientId) return undefined;
  const { clientId, startsAt } = earlier;
  return asCancelled({ ...appointment, ...timesFrom(startsAt, appointment), clientId, movedFrom: null });
}

const ALSO = {
  confirmed: 'text.alsoBooked',
  cancelled: 'text.alsoCancelled',
  declined: 'text.alsoDeclined',
  moved: 'text.alsoMoved',
  changed: 'text.alsoChanged',
} as const satisfies Partial<Record<News, string>>;

const coversSeries = (news: News): news is keyof typeof ALSO => news in ALSO;

function selectChangedInSeries(state: RootState, { visit, news }: TextNews): TextNews[] {
  if (!coversSeries(news)) return [];
  return selectOwnInSeries(state, visit)
    .filter(
      ({ stamp, status, startsAt }) =>
        stamp === visit.stamp && status === visit.status && startsAt > visit.startsAt,
    )
    .map((later) => ({ visit: later, news }));
}

/** Names a further visit so that its client knows which it is: by the time that they knew, and its service if that differs. */
function wordOther({ visit, known }: TextNews, first: Appointment, clock: Clock): string {
  const say = visitWordsIn(clock.locale);
  const at = (time: string): string => wordMoment(Date.parse(time), clock, 'shortDay');
  const moment = at(visit.startsAt);
  const was = known ? at(known.movedFrom ?? known.startsAt) : moment;
  const when = was === moment ? moment : say('text.insteadOf', { moment, was });
  const service = visit.serviceName;
  return service === first.serviceName ? when : say('text.ofService', { service, when });
}

/** A text names further visits briefly, where a mail lists each. */
function wordOthers(others: TextNews[], first: Appointment, clock: Clock): VisitDetail[] {
  const say = visitWordsIn(clock.locale);
  const labelOf = ({ news }: TextNews): string => say(ALSO[coversSeries(news) ? news : 'changed']);
  return Object.entries(groupBy(others, labelOf)).map(([label, alike]) => {
    const dates = alike.map((other) => wordOther(other, first, clock));
    const shown =
      dates.length > MOST_DATES
        ? [
            ...dates.slice(0, MOST_DATES - 1),
            say('text.moreDates', { count: dates.length - MOST_DATES + 1, moment: dates.at(-1) ?? '' }),
          ]
        : dates;
    return { label, text: shown.join('; ') };
  });
}

/** The words of the mail, for the phone's own messages. */
export function selectTextOf(state: RootState, { known = null, ...news }: TextNews): string {
  const practice = selectPractitioner(state);
  if (!practice) return '';
  const place = selectPlaceOf(state, news.visit);
  const clock = practiceClock(practice.timeZone);
  const words = wordVisit({ ...news, known, practice, place, clock });
  const canRebook =
    news.visit.status === 'cancelled' &&
    selectActiveServices(state).some(({ bookableOnline }) => bookableOnline);
  const label = visitWordsIn(clock.locale)('visit.bookAnother');
  const rebook = canRebook ? [{ label, text: bookingLinkOf(practice.bookingSlug) }] : [];
  return plainTextOf({
    ...words,
    details: [
      ...words.details,
      ...wordOthers(news.others ?? selectChangedInSeries(state, news), news.visit, clock),
      ...rebook,
    ],
  });
}

export function selectFormText(state: RootState, form: string, url: string): string {
  const { displayName = '', timeZone = 'UTC' } = selectPractitioner(state) ?? {};
  return visitWordsIn(practiceClock(timeZone).locale)('text.fillIn', { practice: displayName, form, url });
}
