import {
  AMOUNT_IN,
  dayNumberOf,
  periodsOf,
  type DayRange,
  type Income,
  type PaymentMethod,
} from '@wellness/core';
import type { SignedInCall } from '../base/http/handler';
import type { PaymentRow } from '../money/payments';
import { batchesOf, dayNumbersOf } from './batches';

const ROWS_PER_STEP = 2500;
const COLUMNS = [
  'id',
  'paidDay',
  'currency',
  'method',
  'item',
  'packId',
  'amountMinor',
  'tipMinor',
  'taxMinor',
  'voidedAt',
] as const;

class Sums<Key> extends Map<Key, number> {
  add(key: Key, minor: number): void {
    if (minor !== 0) this.set(key, (this.get(key) ?? 0) + minor);
  }

  largestFirst(): [Key, number][] {
    return [...this].sort((a, b) => b[1] - a[1]);
  }
}

/** The running totals of one currency. */
class Tally {
  private readonly totals = { receivedMinor: 0, tipsMinor: 0, taxMinor: 0, refundedMinor: 0 };
  private readonly byPeriod = new Sums<number>();
  private readonly byService = new Sums<string>();
  private readonly byPack = new Sums<string>();
  private readonly byMethod = new Sums<PaymentMethod>();

  add(payment: Pick<PaymentRow, (typeof COLUMNS)[number]>, period: number): void {
    const received = AMOUNT_IN.received(payment);
    this.totals.receivedMinor += received;
    this.totals.tipsMinor += AMOUNT_IN.tips(payment);
    this.totals.taxMinor += AMOUNT_IN.tax(payment);
    this.totals.refundedMinor += AMOUNT_IN.refunds(payment);
    this.byPeriod.add(period, received);
    (payment.packId ? this.byPack : this.byService).add(payment.item, received);
    this.byMethod.add(payment.method, received);
  }

  incomeIn(currency: string, periods: DayRange[]): Income {
    const named = (sums: Sums<string>): Income['byService'] =>
      sums.largestFirst().map(([name, receivedMinor]) => ({ name, receivedMinor }));
    return {
      currency,
      ...this.totals,
      byPeriod: periods.map((period, index) => ({ ...period, receivedMinor: this.byPeriod.get(index) ?? 0 })),
      byService: named(this.byService),
      byPack: named(this.byPack),
      byMethod: this.byMethod.largestFirst().map(([method, receivedMinor]) => ({ method, receivedMinor })),
    };
  }
}

/** Each payment is read once, so the breakdowns add up to the total even while others are being recorded. */
export async function incomeOf(call: SignedInCall, range: DayRange, ownCurrency: string): Promise<Income[]> {
  const periods = periodsOf(range);
  const lastDays = periods.map(({ to }) => dayNumberOf(to));
  const tallies = new Map<string, Tally>();
  const query = call.db
    .selectFrom('payments')
    .select(COLUMNS)
    .where('practitionerId', '=', call.practitionerId);
  let period = 0;
  for await (const rows of batchesOf(call, query, 'paidDay', dayNumbersOf(range), { size: ROWS_PER_STEP })) {
    for (const payment of rows) {
      if (payment.voidedAt !== null) continue;
      while (payment.paidDay > (lastDays[period] ?? Infinity)) period++;
      if (!tallies.has(payment.currency)) tallies.set(payment.currency, new Tally());
      tallies.get(payment.currency)?.add(payment, period);
    }
  }
  const rankOf = (currency: string): string => (currency === ownCurrency ? '' : currency);
  return [...tallies]
    .sort(([a], [b]) => rankOf(a).localeCompare(rankOf(b)))
    .map(([currency, tally]) => tally.incomeIn(currency, periods));
}
