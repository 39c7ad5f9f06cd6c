import { isoOf, isOpen, MAX_CANCELLED_AT_ONCE, subtractIntervals, type Interval } from '@wellness/core';
import partition from 'lodash/partition';
import type { ApiFailure } from '../../types/api';
import { isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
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

/** A class weighs as much as its seats, which keeps each call within what the server changes at once. */
function inBatches(entries: DayEntry[]): DayEntry[][] {
  const batches: DayEntry[][] = [];
  let room = 0;
  for (const entry of entries) {
    const weight = isClassEntry(entry) ? Math.max(1, entry.seats.length) : 1;
    if (weight > room) {
      batches.push([]);
      room = MAX_CANCELLED_AT_ONCE;
    }
    batches.at(-1)?.push(entry);
    room -= weight;
  }
  return batches;
}

const asSeen = ({ id, version }: DayEntry): { id: string; version: number } => ({ id, version });

/** Cancels visits and classes as the user saw them. If one has changed since, it rejects and its batch stays booked. */
export function cancelAll(
  seen: DayEntry[],
  telling: { message?: string | null; notifyClient?: boolean },
): Thunk {
  return async (dispatch, getState) => {
    for (const batch of inBatches(seen)) {
      const [classes, visits] = partition(batch, isClassEntry);
      const request = { ...telling, items: visits.map(asSeen), classes: classes.map(asSeen) };
      await dispatch(callApi('cancelAppointments', request)).catch(async (failure: ApiFailure) => {
        if (!CHANGED.includes(failure.code)) throw failure;
        await dispatch(latestRecord('appointments', batch[0]?.id ?? ''));
        const { records } = getState();
        const latest = (entry: DayEntry) =>
          records[isClassEntry(entry) ? 'classes' : 'appointments'][entry.id];
        // Entries that are already closed are left out: a try whose reply was lost got through, or the client cancelled.
        const open = batch.filter((entry) => {
          const status = latest(entry)?.status ?? 'cancelled';
          return status === 'scheduled' || isOpen(status);
        });
        if (open.length === batch.length || open.some((entry) => latest(entry)?.version !== entry.version))
          throw new Error(
            `${classes.length > 0 ? 'Something' : 'An appointment'} changed meanwhile, so those listed are still booked. Check them, and confirm again.`,
          );
        await dispatch(cancelAll(open, telling));
      });
    }
  };
}
