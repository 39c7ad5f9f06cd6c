import { createSelector } from '@reduxjs/toolkit';
import { foldText, type Appointment, type Place } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export const selectPlaces = createSelector([(state: RootState) => state.records.places], (places) =>
  sortedBy(Object.values(places), ({ name }) => foldText(name)),
);

type Placed = Pick<Appointment, 'placeId' | 'serviceId'>;

/** Where a visit is: at its own place, or else at its service's. */
export function placeOf(
  { places, services }: Pick<RootState['records'], 'places' | 'services'>,
  { placeId, serviceId }: Placed,
): Place | undefined {
  return places[placeId ?? services[serviceId]?.placeId ?? ''];
}

export const selectPlaceOf = (state: RootState, visit: Placed): Place | undefined =>
  placeOf(state.records, visit);
