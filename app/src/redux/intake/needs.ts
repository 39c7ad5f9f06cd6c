import { createSelector } from '@reduxjs/toolkit';
import type { FormResponse } from '@wellness/core';
import { selectResponses } from './selectors';

export type FormNeed = { kind: 'form'; key: string; response: FormResponse };

export const selectFormNeeds = createSelector([selectResponses], (responses): FormNeed[] =>
  responses.filter(({ read }) => !read).map((response) => ({ kind: 'form', key: response.id, response })),
);
