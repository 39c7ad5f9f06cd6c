import {
  addDays,
  addMonths,
  localDate,
  startOfMonth,
  startOfWeek,
  taxYearOf,
  type DayRange,
  type LocalDate,
} from '@wellness/core';
import { useAppSelector } from '../../../redux/hooks';
import { selectTaxYearStart } from '../../../redux/money/income/selectors';
import { selectWeekStart } from '../../../redux/practice/selectors';
import type { ScreenProps } from '../../../types/navigation';
import { usePracticeClock } from '../../timePickers/usePracticeClock';

export const PERIOD_KINDS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Tax year' },
  { value: 'range', label: 'Range' },
] as const;
type PeriodKind = (typeof PERIOD_KINDS)[number]['value'];

export interface Period {
  kind: PeriodKind;
  /** The period's days. For the kind `range`, these are whatever has been typed so far. */
  range: DayRange;
  setKind: (kind: PeriodKind) => void;
  setRange: (range: DayRange) => void;
  step: (direction: 1 | -1) => void;
}

/** The days on show. They are kept in the screen's address, so that a reload stays on them. */
export function usePeriod({ navigation, route: { params = {} } }: ScreenProps<'Money'>): Period {
  const { today } = usePracticeClock();
  const weekStart = useAppSelector(selectWeekStart);
  const taxYearStart = useAppSelector(selectTaxYearStart);
  const kind = PERIOD_KINDS.find(({ value }) => value === params.period)?.value ?? 'month';
  const rangeAround = (date: LocalDate): DayRange => {
    const [week, month] = [startOfWeek(date, weekStart), startOfMonth(date)];
    return {
      week: { from: week, to: addDays(week, 6) },
      month: { from: month, to: addDays(addMonths(month, 1), -1) },
      year: taxYearOf(date, taxYearStart),
      range: { from: params.from ?? month, to: params.to ?? today },
    }[kind];
  };
  const range = rangeAround(localDate.safeParse(params.date).data ?? today);
  return {
    kind,
    range,
    setKind: (period) =>
      navigation.setParams({ period, ...(period === 'range' ? range : { from: undefined, to: undefined }) }),
    setRange: (typed) => navigation.setParams(typed),
    step(direction) {
      // The date is the period's last so far, so that a year narrows to its latest month or week.
      const date = direction < 0 ? addDays(range.from, -1) : rangeAround(addDays(range.to, 1)).to;
      navigation.setParams({ date: date < today ? date : undefined });
    },
  };
}
