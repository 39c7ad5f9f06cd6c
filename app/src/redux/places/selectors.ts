import { createSelector } from '@reduxjs/toolkit';
import { foldText, type Appointment, type Place } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export const selectPlaces = createSelector([(state: RootState) => state.records.places], (places) =>
  sortedBy(Object.values(places), ({ name }) => foldText(name)),
);

/** Where a visit is: at its own place, or else at its service's. */
export function selectPlaceOf(
  { records }: RootState,
  { placeId, serviceId }: Pick<Appointment, 'placeId' | 'serviceId'>,
): Place | undefined {
  return records.places[placeId ?? records.services[serviceId]?.placeId ?? ''];
}
