import { createSelector } from '@reduxjs/toolkit';
import type { Client } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';
import { selectAllClients } from './selectors';

export type DuplicateNeed = { kind: 'duplicate'; key: string; newer: Client; older: Client };

/** Newest first. The server marks them as they book, so nothing is compared here. */
export const selectDuplicateNeeds = createSelector(
  [selectAllClients, (state: RootState) => state.records.clients],
  (all, byId): DuplicateNeed[] =>
    sortedBy(
      all.filter(({ duplicateOfId, archived }) => duplicateOfId && !archived),
      ({ createdAt }) => createdAt,
      'desc',
    ).flatMap((newer) => {
      const older = byId[newer.duplicateOfId ?? ''];
      return older ? { kind: 'duplicate', key: `duplicate ${newer.id}`, newer, older } : [];
    }),
);
