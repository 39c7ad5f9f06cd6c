import { createSelector } from '@reduxjs/toolkit';
import { isOpen, type Appointment, type GroupClass } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export type Member = Appointment | GroupClass;

const NONE: Member[] = [];

function bySeries<Each extends Member>(table: Readonly<Record<string, Each>>): Record<string, Each[]> {
  const members = Object.values(table).filter(({ seriesId }) => seriesId);
  return groupBy(
    sortedBy(members, ({ startsAt }) => startsAt),
    'seriesId',
  );
}

export const selectVisitsBySeries = createSelector(
  [(state: RootState) => state.records.appointments],
  (all) => bySeries(all),
);
export const selectClassesBySeries = createSelector([(state: RootState) => state.records.classes], (all) =>
  bySeries(all),
);

/** The appointments or classes of a series that this device holds, in order. */
export function selectMembers(state: RootState, seriesId: string | null | undefined): Member[] {
  if (!seriesId) return NONE;
  return selectClassesBySeries(state)[seriesId] ?? selectVisitsBySeries(state)[seriesId] ?? NONE;
}

const clientOf = (member: Member): string | null => ('clientId' in member ? member.clientId : null);

/** Those that "this and following" changes besides the chosen one. */
export function laterMembers<Each extends Member>(members: Each[], chosen: Member, now: number): Each[] {
  return members.filter(
    (each: Member) =>
      (each.seriesPosition ?? 0) > (chosen.seriesPosition ?? 0) &&
      (each.status === 'scheduled' || isOpen(each.status)) &&
      Date.parse(each.endsAt) > now &&
      clientOf(each) === clientOf(chosen),
  );
}
