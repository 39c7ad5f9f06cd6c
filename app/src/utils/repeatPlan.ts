import {
  localDate,
  MAX_SERIES_VISITS,
  occurrencesOn,
  repeatDates,
  repeatRuleOf,
  type FieldErrors,
  type LocalDate,
  type Occurrence,
  type RepeatEnd,
  type RepeatRule,
  type SeriesExceptions,
} from '@wellness/core';
import { typedNumber } from './format/typedNumber';

/** Which of a rule's dates are wanted, as typed. */
export interface DatesValues {
  end: 'count' | 'until';
  count: string;
  until: string;
  skip: LocalDate[];
  moves: Record<LocalDate, string>;
}

export interface RepeatValues extends DatesValues {
  unit: RepeatRule['unit'];
  every: string;
  /** Null follows the start. */
  weekdays: number[] | null;
}

export const FIRST_DATES: DatesValues = { end: 'count', count: '6', until: '', skip: [], moves: {} };
export const FIRST_REPEAT: RepeatValues = { ...FIRST_DATES, unit: 'week', every: '1', weekdays: null };

export interface PlannedDate extends Occurrence {
  skipped: boolean;
  moved: boolean;
}

export interface Plan {
  /** Missing while what was typed makes none. */
  rule?: RepeatRule;
  end: RepeatEnd;
  dates: PlannedDate[];
  exceptions: SeriesExceptions;
  errors: FieldErrors;
}

const faulty = (errors: FieldErrors, rule?: RepeatRule): Plan => ({
  rule,
  end: {},
  dates: [],
  exceptions: {},
  errors,
});
const isWholeUpTo = (max: number, value: number): boolean =>
  Number.isInteger(value) && value >= 1 && value <= max;

/** The dates that the server will make, from the start `first`, or to extend a series `after` its last date. */
export function planDates(
  rule: RepeatRule,
  values: DatesValues,
  timeZone: string,
  { first, after }: { first?: number; after?: LocalDate },
): Plan {
  const count = typedNumber(values.count, /visits?|class(es)?|times?|x/i);
  if (values.end === 'count' && !isWholeUpTo(MAX_SERIES_VISITS, count))
    return faulty({ count: `Enter a number from 1 to ${MAX_SERIES_VISITS}.` }, rule);
  if (values.end === 'until' && !localDate.safeParse(values.until).success)
    return faulty({ until: 'Choose the last date.' }, rule);
  const end = values.end === 'count' ? { count } : { until: values.until };
  const days = repeatDates(rule, end, after);
  if (days.length === 0) return faulty({ until: 'This is before the first date.' }, rule);
  if (days.length > MAX_SERIES_VISITS)
    return faulty({ until: `This makes more than ${MAX_SERIES_VISITS} dates. Choose an earlier one.` }, rule);

  const skip = days.filter((date) => values.skip.includes(date));
  const moves = days.flatMap((date) => {
    const startsAt = values.moves[date];
    return startsAt && !skip.includes(date) ? { date, startsAt } : [];
  });
  const dates = occurrencesOn(days, rule, timeZone, first).map(({ date, start }) => {
    const move = moves.find((each) => each.date === date);
    return {
      date,
      start: move ? Date.parse(move.startsAt) : start,
      moved: !!move,
      skipped: skip.includes(date),
    };
  });
  const errors: FieldErrors = skip.length === days.length ? { dates: 'Every date is skipped.' } : {};
  return { rule, end, dates, exceptions: { skip, moves }, errors };
}

export function planRepeat(
  { startsAt, repeat }: { startsAt: string; repeat: RepeatValues | null },
  practice: { timeZone: string; weekStart: number },
): Plan | undefined {
  if (!repeat || !startsAt) return undefined;
  const every = typedNumber(repeat.every, /weeks?|months?/i);
  if (!isWholeUpTo(12, every)) return faulty({ every: 'Enter a number from 1 to 12.' });
  if (repeat.unit === 'week' && repeat.weekdays?.length === 0)
    return faulty({ weekdays: 'Choose a weekday.' });
  const first = Date.parse(startsAt);
  const rule = repeatRuleOf(
    first,
    { unit: repeat.unit, every, weekdays: repeat.weekdays ?? undefined },
    practice,
  );
  return planDates(rule, repeat, practice.timeZone, { first });
}
