import { createSelector } from '@reduxjs/toolkit';
import { MEASURE_PRESETS, measureKey, withPresetTemplates, type MeasureKind } from '@wellness/core';
import uniqBy from 'lodash/uniqBy';
import { sortedBy } from '../../utils/sortedBy';
import { withFallback } from '../../utils/withFallback';
import { selectPractitioner } from '../practice/selectors';
import type { RootState } from '../state';
import { rowsOf } from '../sync/records';
import { selectMeasureSeries } from './selectors';

const RECENT_NOTES = 100;
const RECENT_MEASURES = 6;
const PRESETS = withFallback(MEASURE_PRESETS, () => MEASURE_PRESETS.other);

export const selectTemplates = createSelector(
  [selectPractitioner, (state: RootState) => state.records.noteTemplates],
  (practitioner, stored) => (practitioner ? withPresetTemplates(practitioner, Object.values(stored)) : []),
);

const selectRecentMeasures = createSelector([(state: RootState) => state.records.progressNotes], (notes) => {
  const measured = rowsOf(notes).filter(({ measures }) => measures.length > 0);
  const recent = sortedBy(measured, ({ createdAt }) => createdAt, 'desc').slice(0, RECENT_NOTES);
  return uniqBy(
    recent.flatMap(({ measures }) => measures),
    measureKey,
  ).slice(0, RECENT_MEASURES);
});

/** The client's own measures, then the presets, then those lately taken of others, so that none is typed twice. */
export const selectMeasureChoices = createSelector(
  [selectMeasureSeries, selectPractitioner, selectRecentMeasures],
  (own, practitioner, recent): MeasureKind[] =>
    uniqBy([...own, ...PRESETS[practitioner?.practiceType ?? 'other'], ...recent], measureKey),
);
