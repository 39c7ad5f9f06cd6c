import {
  addDays,
  addMonths,
  instantOf,
  isoOf,
  startOfMonth,
  syncWindowStart,
  type LocalDate,
} from '@wellness/core';
import { useHistory, type HistoryStatus } from '../../redux/sync/history';
import { usePracticeClock } from '../timePickers/usePracticeClock';

/** Loads a date's month, and the weeks around it, once the days in view reach back past the cache. */
export function useOldAppointments(date: LocalDate, firstInView: LocalDate): HistoryStatus {
  const { now, timeZone } = usePracticeClock();
  const startOf = (day: LocalDate): number => instantOf(day, 0, timeZone);
  const month = startOfMonth(date);
  const span = {
    from: isoOf(Math.max(0, startOf(addDays(month, -7)))),
    to: isoOf(startOf(addDays(addMonths(month, 1), 7))),
  };
  const missing = startOf(firstInView) < syncWindowStart(now) && span;
  const appointments = useHistory('listAppointments', missing);
  const classes = useHistory('listClasses', missing);
  return appointments === 'complete' ? classes : appointments;
}
