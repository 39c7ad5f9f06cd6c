import { createSelector } from '@reduxjs/toolkit';
import type { SeriesMember } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export type Member = SeriesMember;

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
