import { createSelector } from '@reduxjs/toolkit';
import { isOpen, type Appointment, type GroupClass } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export type Member = Appointment | GroupClass;

/** The appointments or classes of a series that this device holds, in order. */
export const selectMembers = createSelector(
  [
    (state: RootState) => state.records.appointments,
    (state: RootState) => state.records.classes,
    (_: RootState, seriesId: string | null | undefined) => seriesId,
  ],
  (appointments, classes, seriesId): Member[] =>
    seriesId
      ? sortedBy(
          [...Object.values(appointments), ...Object.values(classes)].filter(
            (each) => each.seriesId === seriesId,
          ),
          ({ startsAt }) => startsAt,
        )
      : [],
);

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
