import { addDays, addMonths, startOfMonth, type LocalDate, type StatementPeriod } from '@wellness/core';

const startOfYear = (date: LocalDate): LocalDate => `${date.slice(0, 4)}-01-01`;

const monthsBefore = (start: LocalDate, months: number): StatementPeriod => ({
  from: addMonths(start, -months),
  to: addDays(start, -1),
});

/** The periods that a statement can cover, by label. Each is worked out from today's date. */
export const PERIODS = {
  'Last 3 months': (today) => ({ from: addDays(addMonths(today, -3), 1), to: today }),
  'This month': (today) => ({ from: startOfMonth(today), to: today }),
  'Last month': (today) => monthsBefore(startOfMonth(today), 1),
  'This year': (today) => ({ from: startOfYear(today), to: today }),
  'Last year': (today) => monthsBefore(startOfYear(today), 12),
  'All time': (today) => ({ from: null, to: today }),
} satisfies Record<string, (today: LocalDate) => StatementPeriod>;

export type PeriodName = keyof typeof PERIODS;
