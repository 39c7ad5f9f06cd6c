import { createSelector } from '@reduxjs/toolkit';
import type { WordedResponse } from '@wellness/core';
import { rowsOf } from '../sync/records';
import { selectResponseTable, selectWordingTable, wordedNewestFirst } from './selectors';

export type FormNeed = { kind: 'form'; key: string; response: WordedResponse };

export const selectFormNeeds = createSelector(
  [selectResponseTable, selectWordingTable],
  (responses, wordings): FormNeed[] => {
    const unread = rowsOf(responses).filter(({ read }) => !read);
    return wordedNewestFirst(unread, wordings).map((response) => ({
      kind: 'form',
      key: response.id,
      response,
    }));
  },
);
