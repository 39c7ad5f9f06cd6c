import type { Appointment } from '../schemas/appointment';
import type { PaymentFilter, PaymentPart, VisitFilter } from '../schemas/income';
import type { Payment } from '../schemas/payment';
import { addDays, addMonths, dayNumberOf, startOfMonth, type LocalDate } from '../time/calendar';

/** Both days are included. */
export interface DayRange {
  from: LocalDate;
  to: LocalDate;
}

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

/** A payment as a device or the database holds it. */
type Entry = Pick<
  Payment,
  'amountMinor' | 'tipMinor' | 'taxMinor' | 'currency' | 'method' | 'item' | 'packId'
> & { voidedAt: unknown };

export function paymentPasses(
  payment: Entry,
  { part, currency, method, service, pack }: PaymentFilter,
): boolean {
  return (
    (!part || (payment.voidedAt === null && AMOUNT_IN[part](payment) !== 0)) &&
    (!currency || payment.currency === currency) &&
    (!method || payment.method === method) &&
    (!service || (!payment.packId && payment.item === service)) &&
    (!pack || (!!payment.packId && payment.item === pack))
  );
}

export function visitPasses(visit: Pick<Appointment, 'status'>, { status }: VisitFilter): boolean {
  return status === 'booked' ? visit.status !== 'cancelled' : !status || visit.status === status;
}

/** The tax year that holds a date. `firstDay` is MM-DD. */
export function taxYearOf(date: LocalDate, firstDay: string): DayRange {
  const year = Number(date.slice(0, 4)) - (date.slice(5) < firstDay ? 1 : 0);
  return { from: `${year}-${firstDay}`, to: addDays(`${year + 1}-${firstDay}`, -1) };
}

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
