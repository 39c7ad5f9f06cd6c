import { createSelector } from '@reduxjs/toolkit';
import type { Import } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

export const isUnderWay = ({ state }: Import): boolean => state === 'running' || state === 'undoing';

export const changesAnything = (counts: Pick<Import, 'added' | 'changed' | 'clientsFilled'>): boolean =>
  counts.added + counts.changed + counts.clientsFilled > 0;

export const selectImport = (state: RootState, id?: string): Import | undefined =>
  id ? state.records.imports[id] : undefined;

/** Newest first. One that found nothing to add is left out. */
export const selectImports = createSelector([(state: RootState) => state.records.imports], (imports) =>
  sortedBy(
    Object.values(imports).filter((each) => each.state !== 'done' || changesAnything(each)),
    ({ createdAt }) => createdAt,
    'desc',
  ),
);

export function hasVisitsToCome({ state, kept, lastStartsAt }: Import, now: number): boolean {
  return (state === 'done' || kept > 0) && lastStartsAt !== null && Date.parse(lastStartsAt) > now;
}
