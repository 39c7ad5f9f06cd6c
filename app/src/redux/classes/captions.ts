import { createSelector } from '@reduxjs/toolkit';
import type { ServiceColor } from '@wellness/core';
import { isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { selectNameOfClient } from '../appointments/selectors';
import type { RootState } from '../state';

export interface Caption {
  /** A visit goes by its client's name, and a class by its own. */
  title: string;
  color?: ServiceColor | null;
  /** Named only in a practice that has several. */
  place?: string;
}

/** One subscription serves a whole week of entries. */
export const selectCaptionOf = createSelector(
  [
    selectNameOfClient,
    (state: RootState) => state.records.services,
    (state: RootState) => state.records.places,
  ],
  (nameOfClient, services, places) => {
    const hasSeveralPlaces = Object.keys(places).length > 1;
    return (entry: DayEntry): Caption => ({
      title: isClassEntry(entry) ? entry.serviceName : nameOfClient(entry.clientId),
      color: services[entry.serviceId]?.color,
      place: hasSeveralPlaces ? places[entry.placeId ?? '']?.name : undefined,
    });
  },
);
