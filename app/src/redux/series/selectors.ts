import { createSelector } from '@reduxjs/toolkit';
import { DAY_MS, isoOf, type Appointment, type Series } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';
import { selectClassesBySeries, selectVisitsBySeries, type Member } from './members';

const NEAR_END_MS = 14 * DAY_MS;

/** The visits of a visit's series that its client has, in order of start. */
export function selectOwnInSeries(state: RootState, { seriesId, clientId }: Appointment): Appointment[] {
  if (!seriesId) return [];
  return (selectVisitsBySeries(state)[seriesId] ?? []).filter((each) => each.clientId === clientId);
}

export function selectCanExtend(
  { records }: { records: Pick<RootState['records'], 'services' | 'clients'> },
  { of, clientId, serviceId }: Series,
): boolean {
  const service = records.services[serviceId];
  if (!service || service.archived) return false;
  return of === 'classes' ? !!service.capacity : !service.capacity && !!records.clients[clientId ?? ''];
}

export interface EndingSeries {
  series: Series;
  last: Member;
}

/** A series' last visit or class, if it is time to ask whether more should follow. */
function lastIfNear(members: Member[], now: number): Member | undefined {
  const nowIso = isoOf(now);
  const standing = members.filter(({ status }) => status !== 'cancelled');
  const last = standing.at(-1);
  if (!last) return undefined;
  const left = standing.filter(({ startsAt }) => startsAt > nowIso).length;
  // Whoever has only just chosen its end need not be asked about it.
  const hasNotBegun = members.some(({ seriesPosition, endsAt }) => seriesPosition === 1 && endsAt > nowIso);
  const isFresh = left > 0 && 'updatedAt' in last && now - Date.parse(last.updatedAt) < DAY_MS;
  if (hasNotBegun || isFresh) return undefined;
  return left === 1 || Math.abs(Date.parse(last.startsAt) - now) <= NEAR_END_MS ? last : undefined;
}

/** The series that are about to run out, or just have. The earliest end comes first. */
export const selectEndingSeries = createSelector(
  [
    (state: RootState) => state.records.series,
    (state: RootState) => state.records.services,
    (state: RootState) => state.records.clients,
    selectVisitsBySeries,
    selectClassesBySeries,
    (_: RootState, now: number) => now,
  ],
  (allSeries, services, clients, visits, classes, now): EndingSeries[] =>
    sortedBy(
      Object.values(allSeries).flatMap((series) => {
        if (series.ended || !selectCanExtend({ records: { services, clients } }, series)) return [];
        const members =
          classes[series.id] ?? visits[series.id]?.filter(({ clientId }) => clientId === series.clientId);
        const last = lastIfNear(members ?? [], now);
        return last ? { series, last } : [];
      }),
      ({ last }) => last.startsAt,
    ),
);
