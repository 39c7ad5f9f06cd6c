import { dayNumberOf, periodsOf, type DayRange, type Income, type PaymentMethod } from '@wellness/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../base/database/tables';
import type { SignedInCall } from '../base/http/handler';
import { dayNumbersOf, sumOf, totalInSlices } from './batches';

const TOTALS = ['receivedMinor', 'tipsMinor', 'taxMinor', 'refundedMinor'] as const;

/** The payments that are alike in all that the report tells apart. */
interface Group extends Pick<Income, 'currency' | (typeof TOTALS)[number]> {
  /** The day number on which their period ends. */
  periodEnd: number;
  method: PaymentMethod;
  item: string;
  isPack: number | boolean;
}

/** One statement gives every breakdown, so they add up to the total even while payments are being recorded. */
function groupsIn(db: Database, isInSlice: RawBuilder<boolean>, periodEnds: number[]): Promise<Group[]> {
  const cases = periodEnds.map((day) => `when "paidDay" <= ${day} then ${day}`).join(' ');
  return db
    .selectFrom('payments')
    .select([
      sql.raw<number>(`case ${cases} end`).as('periodEnd'),
      'item',
      'method',
      sql<boolean>`"packId" is not null`.as('isPack'),
      'currency',
      sumOf(sql`"amountMinor"`).as('receivedMinor'),
      sumOf(sql`"tipMinor"`).as('tipsMinor'),
      sumOf(sql`"taxMinor"`).as('taxMinor'),
      sumOf(sql`case when "amountMinor" < 0 then -"amountMinor" end`).as('refundedMinor'),
    ])
    .where(isInSlice)
    .where('voidedAt', 'is', null)
    .groupBy(['periodEnd', 'item', 'method', 'isPack', 'currency'])
    .execute();
}

class Sums<Key> extends Map<Key, number> {
  add(key: Key, minor: number): void {
    this.set(key, (this.get(key) ?? 0) + minor);
  }

  largestFirst(): [Key, number][] {
    return [...this].filter(([, minor]) => minor !== 0).sort((a, b) => b[1] - a[1]);
  }
}

/** The running totals of one currency. */
class Tally {
  private readonly totals = { receivedMinor: 0, tipsMinor: 0, taxMinor: 0, refundedMinor: 0 };
  private readonly byPeriodEnd = new Sums<number>();
  private readonly byService = new Sums<string>();
  private readonly byPack = new Sums<string>();
  private readonly byMethod = new Sums<PaymentMethod>();

  add(group: Group): void {
    for (const total of TOTALS) this.totals[total] += group[total];
    this.byPeriodEnd.add(group.periodEnd, group.receivedMinor);
    (group.isPack ? this.byPack : this.byService).add(group.item, group.receivedMinor);
    this.byMethod.add(group.method, group.receivedMinor);
  }

  incomeIn(currency: string, periods: DayRange[]): Income {
    const named = (sums: Sums<string>): Income['byService'] =>
      sums.largestFirst().map(([name, receivedMinor]) => ({ name, receivedMinor }));
    return {
      currency,
      ...this.totals,
      byPeriod: periods.map(({ from, to }) => ({
        from,
        to,
        receivedMinor: this.byPeriodEnd.get(dayNumberOf(to)) ?? 0,
      })),
      byService: named(this.byService),
      byPack: named(this.byPack),
      byMethod: this.byMethod.largestFirst().map(([method, receivedMinor]) => ({ method, receivedMinor })),
    };
  }
}

export async function incomeOf(call: SignedInCall, range: DayRange, ownCurrency: string): Promise<Income[]> {
  const periods = periodsOf(range);
  const periodEnds = periods.map(({ to }) => dayNumberOf(to));
  const tallies = new Map<string, Tally>();
  await totalInSlices(call, 'payments', 'paidDay', dayNumbersOf(range), async (isInSlice, firstDay) => {
    const ends = periodEnds.filter((day) => day >= firstDay);
    for (const group of await groupsIn(call.db, isInSlice, ends)) {
      const tally = tallies.get(group.currency) ?? new Tally();
      tallies.set(group.currency, tally);
      tally.add(group);
    }
  });
  const rankOf = (currency: string): string => (currency === ownCurrency ? '' : currency);
  return [...tallies]
    .sort(([a], [b]) => rankOf(a).localeCompare(rankOf(b)))
    .map(([currency, tally]) => tally.incomeIn(currency, periods));
}
