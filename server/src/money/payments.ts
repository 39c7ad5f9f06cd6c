import { dateOfDayNumber, isoOf, isoOrNull, type Payment, type PaymentMethod } from '@wellness/core';
import { initially, integer, nullable, text } from '../base/database/columns';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  receiptNumber: integer(),
  /** JSON: the `Issuer` that its receipt names. */
  issuer: text(),
  clientId: nullable(text()),
  clientName: nullable(text()),
  appointmentId: nullable(text()),
  packId: nullable(text()),
  item: text(),
  visitOn: nullable(text()),
  durationMin: nullable(integer()),
  feeFor: nullable(text<NonNullable<Payment['feeFor']>>()),
  packVisits: nullable(integer()),
  amountMinor: integer(),
  tipMinor: integer(),
  taxMinor: initially(0, integer()),
  taxName: nullable(text()),
  /** The rate, in thousandths of a percent. */
  taxThousandths: nullable(integer()),
  currency: text(),
  method: text<PaymentMethod>(),
  paidDay: integer(),
  // What a refund took off the charge or the pack, and its void would put back.
  loweredMinor: initially(0, integer()),
  visitsReturned: initially(0, integer()),
  voidedAt: nullable(integer()),
  createdAt: integer(),
};
export type PaymentRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    payments: PaymentRow;
  }
}

export const payments = new SyncedTable({
  name: 'payments',
  noun: 'payment',
  columns,
  createdAt: 'createdAt',
  limit: { rows: 2_000_000 },
  whenClientIsErased: { foundBy: 'clientId', erase: ['clientId', 'clientName'] },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    receiptNumber: row.receiptNumber,
    clientId: row.clientId,
    clientName: row.clientName,
    appointmentId: row.appointmentId,
    packId: row.packId,
    item: row.item,
    visitOn: row.visitOn,
    durationMin: row.durationMin,
    feeFor: row.feeFor,
    packVisits: row.packVisits,
    amountMinor: row.amountMinor,
    tipMinor: row.tipMinor,
    taxMinor: row.taxMinor,
    taxName: row.taxName,
    taxRate: row.taxThousandths && row.taxThousandths / 1000,
    currency: row.currency,
    method: row.method,
    paidOn: dateOfDayNumber(row.paidDay),
    voidedAt: isoOrNull(row.voidedAt),
    createdAt: isoOf(row.createdAt),
  }),
});
