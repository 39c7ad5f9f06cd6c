import { createSelector } from '@reduxjs/toolkit';
import {
  newsOf,
  plainTextOf,
  practiceClock,
  wordVisit,
  type Activity,
  type Appointment,
  type News,
  type Telling,
} from '@wellness/core';
import { bookingLinkOf } from '../../utils/bookingLink';
import { asCancelled, timesFrom } from '../../utils/schedule/waitingMoves';
import { selectActivityNewestFirst } from '../activity/selectors';
import { selectPlaceOf } from '../places/selectors';
import { selectPractitioner } from '../practice/selectors';
import { selectActiveServices } from '../services/selectors';
import type { RootState } from '../state';

/** What to text a client about a visit. */
export interface TextNews extends Partial<Pick<Telling, 'known' | 'message'>> {
  visit: Appointment;
  news: News;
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

/** The words of the mail, for the phone's own messages. */
export function selectTextOf(state: RootState, { known = null, ...news }: TextNews): string {
  const practice = selectPractitioner(state);
  if (!practice) return '';
  const place = selectPlaceOf(state, news.visit);
  const words = wordVisit({ ...news, known, practice, place, clock: practiceClock(practice.timeZone) });
  const canRebook =
    news.visit.status === 'cancelled' &&
    selectActiveServices(state).some(({ bookableOnline }) => bookableOnline);
  const rebook = canRebook ? [{ label: 'Book another time', text: bookingLinkOf(practice.bookingSlug) }] : [];
  return plainTextOf({ ...words, details: [...words.details, ...rebook] });
}
