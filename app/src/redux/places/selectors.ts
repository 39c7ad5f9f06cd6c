import { createSelector } from '@reduxjs/toolkit';
import { foldText, type Appointment, type Place } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export const selectPlaces = createSelector([(state: RootState) => state.records.places], (places) =>
  sortedBy(Object.values(places), ({ name }) => foldText(name)),
);

export const selectPlaceOf = (
  state: RootState,
  { placeId }: Pick<Appointment, 'placeId'>,
): Place | undefined => state.records.places[placeId ?? ''];
