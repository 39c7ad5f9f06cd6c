import { dateAt } from '@wellness/core';
import { formatRelativeDay } from '../../utils/format/dates';
import { usePracticeClock } from '../timePickers/usePracticeClock';

/** Words the practice's day of an instant, as "Yesterday" or a date. */
export function useDayOf(): (instant: string) => string {
  const { today, timeZone } = usePracticeClock();
  return (instant) => formatRelativeDay(dateAt(Date.parse(instant), timeZone), today);
}
