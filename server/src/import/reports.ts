import type { ImportReport, RowRemark } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { imports, type ImportRow } from '../importHistory/imports';
import { groupBy } from './groupBy';

type Remarks = Pick<ImportReport, 'skipped' | 'warnings'>;
type RowsByReason = [reason: string, rows: number[]][];

const packed = (remarks: RowRemark[]): RowsByReason =>
  [...groupBy(remarks, ({ reason }) => reason)].map(([reason, alike]) => [
    reason,
    alike.map(({ row }) => row),
  ]);

const unpacked = (byReason: RowsByReason = []): RowRemark[] =>
  byReason.flatMap(([reason, rows]) => rows.map((row) => ({ row, reason }))).sort((a, b) => a.row - b.row);

/** Leaves out what they quote, which may be a client's name. */
export async function storeRemarks(
  { db, practitionerId }: Scope,
  importId: string,
  all: Remarks,
): Promise<void> {
  const remarks = JSON.stringify([packed(all.skipped), packed(all.warnings)]);
  await db.insertInto('importRemarks').values({ importId, practitionerId, remarks }).execute();
}

export async function reportOf({ db }: Scope, row: ImportRow): Promise<ImportReport> {
  const stored = await db
    .selectFrom('importRemarks')
    .select('remarks')
    .where('importId', '=', row.id)
    .executeTakeFirst();
  const [skipped, warnings] = JSON.parse(stored?.remarks ?? '[]') as RowsByReason[];
  return { ...imports.recordOf(row), skipped: unpacked(skipped), warnings: unpacked(warnings) };
}
