import type { Repeat, SeriesExceptions } from '@wellness/core';
import { useState } from 'react';
import { useAppDispatch, useAppStore } from '../../redux/hooks';
import { selectMembers, type Member } from '../../redux/series/members';
import type { RootState } from '../../redux/state';
import { latestRecord } from '../../redux/sync/catchUp';
import type { ApiFailure } from '../../types/api';
import { mayHaveHappened } from '../../utils/http/failures';
import type { Plan } from '../../utils/repeatPlan';
import { repeatRequestOf, useRefusedStarts } from './usePlanner';

interface SeriesStart {
  refused: number[];
  /** Sends a plan under an id that every try shares, so that it is made once at most. */
  save: (
    id: string,
    plan: Plan,
    send: (request: SeriesExceptions & { repeat: Repeat }) => Promise<unknown>,
  ) => Promise<void>;
  /** What is stored of a series that a try got no answer about. The form must then show that instead of itself. */
  selectFound: (state: RootState) => Member[];
}

/** A series of appointments is created under its own id, and one of classes under its first class's. */
const selectMade = (state: RootState, id: string | undefined): Member[] =>
  selectMembers(state, state.records.classes[id ?? '']?.seriesId ?? id);

export function useSeriesStart(onSaved?: (first: Member) => void): SeriesStart {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [refused, markingRefused] = useRefusedStarts();
  const [unansweredId, setUnansweredId] = useState<string>();
  return {
    refused,
    selectFound: (state) => selectMade(state, unansweredId),
    async save(id, plan, send) {
      await markingRefused(plan, send(repeatRequestOf(plan))).catch((failure: ApiFailure) => {
        if (mayHaveHappened(failure)) setUnansweredId(id);
        throw failure;
      });
      // The answer to a second try does not carry the dates that the first one made.
      if (unansweredId) return void (await dispatch(latestRecord('series', id)));
      const [first] = selectMade(store.getState(), id);
      if (first) onSaved?.(first);
    },
  };
}
