import type { Issuer, ReceiptIssuer } from '@wellness/core';
import { sql } from 'kysely';
import { batchOf, READ_BATCH, type ReadBatch } from '../base/synced/syncedRecord';

/** The receipts that name the practice otherwise than the one before them. */
export const readReceiptIssuers: ReadBatch<ReceiptIssuer> = async ({ db, practitionerId }, after) => {
  // Each batch begins with the last receipt of the one before, to compare with.
  const rows = await db
    .selectFrom('payments')
    .select(['receiptNumber', 'issuer'])
    .where('practitionerId', '=', practitionerId)
    .where('receiptNumber', '>=', Math.max(0, after.time))
    .orderBy('receiptNumber')
    .limit(sql.lit(READ_BATCH))
    .execute();
  const items = rows
    .filter(
      ({ receiptNumber, issuer }, index) => receiptNumber > after.time && issuer !== rows[index - 1]?.issuer,
    )
    .map(({ receiptNumber, issuer }) => ({
      ...(JSON.parse(issuer) as Issuer),
      fromReceiptNumber: receiptNumber,
    }));
  return { items, next: batchOf(rows, (last) => ({ time: last.receiptNumber, id: '' })).next };
};
