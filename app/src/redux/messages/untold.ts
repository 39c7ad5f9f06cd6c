import { createSelector } from '@reduxjs/toolkit';
import { newsOf, type Appointment } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { asCancelled } from '../../utils/schedule/waitingMoves';
import { sortedBy } from '../../utils/sortedBy';
import type { Table } from '../sync/records';
import type { RootState } from '../state';
import { isOwed, selectUnsettledBySubject, type StuckMail } from './selectors';
import type { TextNews } from './texts';

/** A client whom no mail has told what they must know. */
export interface Untold {
  key: string;
  /** Null once they are deleted. */
  clientId: string | null;
  mails: StuckMail;
  /** What the client has not been told, for each visit, the earliest first. */
  news: [TextNews, ...TextNews[]];
}

/** A client who has come to the visit, or has cancelled it, needs no more news of it. */
const isMoot = ({ status, cancelledBy }: Appointment): boolean =>
  status === 'completed' || cancelledBy === 'client';

/** The difference between one visit as it is and what its client last knew. */
function newsIn(mails: StuckMail, appointments: Table<'appointments'>): TextNews | [] {
  const { appointmentId, clientId, known } = mails.find(({ mustBeTold }) => mustBeTold) ?? mails[0];
  const appointment = appointments[appointmentId ?? ''];
  if (!appointment) return [];
  const isTheirs = appointment.clientId === clientId;
  if (isTheirs && isMoot(appointment)) return [];
  const visit = isTheirs ? appointment : asCancelled({ ...appointment, ...known, clientId });
  const message = mails.findLast((mail) => mail.message)?.message;
  return { visit, known, message, news: newsOf(known, visit) ?? newsOf(null, visit) ?? 'confirmed' };
}

const whoseIs = ([{ clientId, createdAt }]: StuckMail): string => clientId ?? createdAt;

/** Each client once, however many of their visits have changed. The one with the earliest visit is first. */
export const selectUntold = createSelector(
  [selectUnsettledBySubject, (state: RootState) => state.records.appointments],
  (bySubject, appointments): Untold[] => {
    const all = Object.entries(groupBy(bySubject.filter(isOwed), whoseIs)).flatMap(([key, theirs]) => {
      const [first, ...later] = sortedBy(
        theirs.flatMap((mails) => newsIn(mails, appointments)),
        ({ visit }) => visit.startsAt,
      );
      if (!first) return [];
      const mails = sortedBy(theirs.flat(), ({ createdAt }) => createdAt) as StuckMail;
      return { key, clientId: first.visit.clientId, mails, news: [first, ...later] } satisfies Untold;
    });
    return sortedBy(all, ({ key, news }) => news[0].visit.startsAt + key);
  },
);

/** What the client of an appointment has yet to hear of it. */
export function selectUntoldNews(state: RootState, { id, clientId }: Appointment): TextNews | undefined {
  return selectUntold(state)
    .find((untold) => untold.clientId === clientId)
    ?.news.find(({ visit }) => visit.id === id);
}
