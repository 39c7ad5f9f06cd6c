import { createSelector } from '@reduxjs/toolkit';
import { foldText } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export const selectServices = createSelector([(state: RootState) => state.records.services], (services) =>
  sortedBy(Object.values(services), ({ name }) => foldText(name)),
);

export const selectActiveServices = createSelector([selectServices], (services) =>
  services.filter(({ archived }) => !archived),
);

/** Where a new service is likely held: where the others are, or at the only place. Blank for none. */
export function selectUsualPlaceId(state: RootState): string {
  const [first = '', second] = Object.keys(state.records.places);
  return selectActiveServices(state).find(({ placeId }) => placeId)?.placeId ?? (second ? '' : first);
}

export function selectHasUpcomingClass(state: RootState, serviceId: string, nowIso: string): boolean {
  return Object.values(state.records.classes).some(
    (each) => each.serviceId === serviceId && each.status === 'scheduled' && each.endsAt > nowIso,
  );
}
