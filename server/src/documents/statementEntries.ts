import { dayNumberAt } from '@wellness/core';
import type { SelectQueryBuilder } from 'kysely';
import type { PackRow } from '../money/packs';
import type { PaymentRow } from '../money/payments';
import { ALL_TIME, batchesOf, type SteppedScope } from '../reports/batches';
import type { AppointmentRow } from '../schedule/appointments';

const VISIT_COLUMNS = [
  'id',
  'serviceName',
  'startsAt',
  'endsAt',
  'status',
  'currency',
  'chargeMinor',
  'packId',
] as const;
type Visit = Pick<AppointmentRow, (typeof VISIT_COLUMNS)[number]>;

const PAYMENT_COLUMNS = [
  'id',
  'receiptNumber',
  'appointmentId',
  'packId',
  'item',
  'visitOn',
  'amountMinor',
  'tipMinor',
  'currency',
  'method',
  'paidDay',
  'loweredMinor',
  'visitsReturned',
  'voidedAt',
  'createdAt',
] as const;
export type ListedPayment = Pick<PaymentRow, (typeof PAYMENT_COLUMNS)[number]>;

type Subject =
  | { kind: 'pack'; pack: PackRow; visits: number }
  | { kind: 'visit'; visit: Visit; visitDay: number; pack?: PackRow }
  | { kind: 'payment' | 'lowering'; payment: ListedPayment };

/** One line of a statement. A day's lines go by `rank`, and then by `position`. */
export type Entry = Subject & {
  currency: string;
  day: number;
  rank: number;
  position: number;
  chargedMinor: number;
  paidMinor: number;
};

/** What a visit's or a pack's payments say of its charge. */
interface Dealings {
  firstDay: number;
  loweredMinor: number;
  visitsReturned: number;
}
const NO_DEALINGS: Dealings = { firstDay: Infinity, loweredMinor: 0, visitsReturned: 0 };

async function forEachRow<Schema, Name extends keyof Schema, Row extends { id: string }>(
  scope: SteppedScope,
  query: SelectQueryBuilder<Schema, Name, Row>,
  column: keyof Row & string,
  take: (row: Row) => void,
): Promise<void> {
  for await (const rows of batchesOf(scope, query, column, ALL_TIME)) rows.forEach(take);
}

/**
 * Hands on every entry of a client's ledger, in no order. They add up to the client's balance by today: a charge
 * is dated no later than its first payment, nor than today. A refund lowers a charge on the refund's own day, so
 * that it leaves earlier statements as they were.
 */
export async function readEntries(
  scope: SteppedScope,
  { clientId, timeZone, today }: { clientId: string; timeZone: string; today: number },
  take: (entry: Entry) => void,
): Promise<void> {
  const { db } = scope;
  const dealings = new Map<string | null, Dealings>();
  const packs = new Map<string | null, PackRow>();
  const dealingsOf = (key: string): Dealings => dealings.get(key) ?? NO_DEALINGS;

  const ownPayments = db.selectFrom('payments').select(PAYMENT_COLUMNS).where('clientId', '=', clientId);
  await forEachRow(scope, ownPayments, 'createdAt', (payment) => {
    const { amountMinor, loweredMinor, visitsReturned } =
      payment.voidedAt === null ? payment : { ...NO_DEALINGS, amountMinor: 0 };
    const key = payment.packId ? `pack ${payment.packId}` : `visit ${payment.appointmentId}`;
    const before = dealingsOf(key);
    const day = Math.min(payment.paidDay, today);
    dealings.set(key, {
      firstDay: Math.min(before.firstDay, day),
      loweredMinor: before.loweredMinor + loweredMinor,
      visitsReturned: before.visitsReturned + visitsReturned,
    });
    const shared = { payment, currency: payment.currency, day, rank: 2, position: payment.receiptNumber };
    if (loweredMinor > 0) take({ ...shared, kind: 'lowering', chargedMinor: -loweredMinor, paidMinor: 0 });
    take({ ...shared, kind: 'payment', chargedMinor: 0, paidMinor: amountMinor });
  });

  const ownPacks = db.selectFrom('packs').selectAll().where('clientId', '=', clientId);
  await forEachRow(scope, ownPacks, 'createdAt', (pack) => {
    const { firstDay, loweredMinor, visitsReturned } = dealingsOf(`pack ${pack.id}`);
    packs.set(pack.id, pack);
    take({
      kind: 'pack',
      pack,
      visits: pack.visits + visitsReturned,
      currency: pack.currency,
      day: Math.min(dayNumberAt(pack.createdAt, timeZone), firstDay, today),
      rank: 0,
      position: pack.createdAt,
      chargedMinor: pack.opening ? 0 : pack.priceMinor + loweredMinor,
      paidMinor: 0,
    });
  });

  const ownVisits = db.selectFrom('appointments').select(VISIT_COLUMNS).where('clientId', '=', clientId);
  await forEachRow(scope, ownVisits, 'startsAt', (visit) => {
    if (visit.chargeMinor === null && !visit.packId) return;
    const { firstDay, loweredMinor } = dealingsOf(`visit ${visit.id}`);
    const [visitDay, pack] = [dayNumberAt(visit.startsAt, timeZone), packs.get(visit.packId)];
    take({
      kind: 'visit',
      visit,
      visitDay,
      pack,
      currency: (pack ?? visit).currency,
      day: Math.min(visitDay, firstDay, today),
      rank: 1,
      position: visit.startsAt,
      chargedMinor: (visit.chargeMinor ?? 0) + loweredMinor,
      paidMinor: 0,
    });
  });
}
