import {
  isoOf,
  isOpen,
  MAX_CANCELLED_AT_ONCE,
  subtractIntervals,
  type Appointment,
  type Interval,
} from '@wellness/core';
import chunk from 'lodash/chunk';
import type { ApiFailure } from '../../types/api';
import { callApi } from '../api';
import { selectWorkingHours } from '../practice/selectors';
import type { Thunk } from '../state';
import { latestRecord } from '../sync/catchUp';

/** Makes a stretch time off, unless it already is. Every try must send the same id. */
export function blockTime(id: string, span: Interval): Thunk {
  return async (dispatch, getState) => {
    if (subtractIntervals(span, selectWorkingHours(getState()).timeOff).length === 0) return;
    await dispatch(callApi('createTimeOff', { id, startsAt: isoOf(span.start), endsAt: isoOf(span.end) }));
  };
}

const CHANGED = ['version_conflict', 'invalid_transition'];

/** Cancels the appointments as the user saw them. If one has changed since, it rejects and its batch stays booked. */
export function cancelAll(
  seen: Appointment[],
  telling: { message?: string | null; notifyClient?: boolean },
): Thunk {
  return async (dispatch, getState) => {
    for (const batch of chunk(seen, MAX_CANCELLED_AT_ONCE)) {
      const items = batch.map(({ id, version }) => ({ id, version }));
      await dispatch(callApi('cancelAppointments', { ...telling, items })).catch(
        async (failure: ApiFailure) => {
          if (!CHANGED.includes(failure.code)) throw failure;
          await dispatch(latestRecord('appointments', items[0]?.id ?? ''));
          const { appointments } = getState().records;
          // Those that are closed already need nothing: a try whose reply was lost got through, or the client cancelled.
          const open = batch.filter(({ id }) => isOpen(appointments[id]?.status ?? 'cancelled'));
          if (
            open.length === batch.length ||
            open.some(({ id, version }) => appointments[id]?.version !== version)
          )
            throw new Error(
              'An appointment changed meanwhile, so those listed are still booked. Check them, and confirm again.',
            );
          await dispatch(cancelAll(open, telling));
        },
      );
    }
  };
}
