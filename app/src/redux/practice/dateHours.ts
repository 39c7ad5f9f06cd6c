import type { LocalDate } from '@wellness/core';
import { callApi } from '../api';
import type { Thunk } from '../state';
import { recordsChanged } from '../sync/records';
import { selectOwnHoursOn } from './selectors';

export function backToWeeklyHours(date: LocalDate): Thunk {
  return async (dispatch, getState) => {
    const own = selectOwnHoursOn(getState(), date);
    await dispatch(callApi('deleteDateHours', { date }));
    // The reply names no record, and the list should not wait for sync.
    if (own) dispatch(recordsChanged({ deleted: { dateHours: [own.id] } }));
  };
}
