import type { Payment } from '../schemas/payment';
import { addDays, addMonths, dayNumberOf, startOfMonth, type LocalDate } from '../time/calendar';

/** Both days are included. */
export interface DayRange {
  from: LocalDate;
  to: LocalDate;
}

export const PAYMENT_PARTS = ['received', 'tips', 'tax', 'refunds'] as const;
export type PaymentPart = (typeof PAYMENT_PARTS)[number];

/** What a payment that is not void adds to each figure of a report. */
export const AMOUNT_IN: Record<
  PaymentPart,
  (payment: Pick<Payment, 'amountMinor' | 'tipMinor' | 'taxMinor'>) => number
> = {
  received: ({ amountMinor }) => amountMinor,
  tips: ({ tipMinor }) => tipMinor,
  tax: ({ taxMinor }) => taxMinor,
  refunds: ({ amountMinor }) => Math.max(0, -amountMinor),
};

export const lengthInDays = ({ from, to }: DayRange): number => dayNumberOf(to) - dayNumberOf(from) + 1;

const START_OF_NEXT = {
  day: (date: LocalDate): LocalDate => addDays(date, 1),
  month: (date: LocalDate): LocalDate => addMonths(startOfMonth(date), 1),
  year: (date: LocalDate): LocalDate => `${Number(date.slice(0, 4)) + 1}-01-01`,
};
export type PeriodUnit = keyof typeof START_OF_NEXT;

/** The finest unit that gives a chart few enough bars for a phone. */
export function periodUnitOf(range: DayRange): PeriodUnit {
  const days = lengthInDays(range);
  if (days <= 62) return 'day';
  return days <= 3 * 366 ? 'month' : 'year';
}

/** Cuts a range where a day, month or year ends. The first and last piece can be short. */
export function periodsOf(range: DayRange, unit: PeriodUnit = periodUnitOf(range)): DayRange[] {
  const periods: DayRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const next = START_OF_NEXT[unit](from);
    periods.push({ from, to: next > range.to ? range.to : addDays(next, -1) });
    from = next;
  }
  return periods;
}
