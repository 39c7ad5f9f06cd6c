import { createSelector } from '@reduxjs/toolkit';
import type { Import } from '@wellness/core';
import type { RootState } from '../state';
import { hasVisitsToCome, isUnderWay, selectImports } from './selectors';

export type ImportNeed = { kind: 'import'; key: string; imported: Import };

/** The imports whose visits get no reminders, because the practitioner has not said whether they should. */
export const selectImportNeeds = createSelector(
  [selectImports, (_: RootState, now: number) => now],
  (imports, now): ImportNeed[] =>
    imports
      .filter((each) => each.reminders === null && !isUnderWay(each) && hasVisitsToCome(each, now))
      .map((imported) => ({ kind: 'import', key: imported.id, imported })),
);
