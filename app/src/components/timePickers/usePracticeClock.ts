import { dateAt, type LocalDate } from '@wellness/core';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { useNow } from '../ui/useNow';

export interface PracticeClock {
  now: number;
  timeZone: string;
  /** In the practice's zone, which need not be the device's. */
  today: LocalDate;
}

export function usePracticeClock(): PracticeClock {
  const now = useNow();
  const timeZone = useAppSelector(selectTimeZone);
  return { now, timeZone, today: dateAt(now, timeZone) };
}
