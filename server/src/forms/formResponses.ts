import { inWording, isoOf, type FormResponse, type Signature, type WordedResponse } from '@wellness/core';
import { flagColumn, integer, nullable, text } from '../base/database/columns';
import type { Database, Scope } from '../base/database/tables';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { formWordings } from './forms';

const columns = {
  clientId: text(),
  formId: text(),
  wordingId: text(),
  /** JSON, as is the signature. */
  answers: text(),
  signature: nullable(text()),
  read: flagColumn(false),
  createdAt: integer(),
};
export type FormResponseRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    formResponses: FormResponseRow;
  }
}

export const formResponses = new SyncedTable({
  name: 'formResponses',
  noun: 'response',
  columns,
  createdAt: 'createdAt',
  limit: { rows: 500_000 },
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    clientId: row.clientId,
    formId: row.formId,
    wordingId: row.wordingId,
    answers: JSON.parse(row.answers) as FormResponse['answers'],
    signature: row.signature === null ? null : (JSON.parse(row.signature) as Signature),
    read: !!row.read,
    createdAt: isoOf(row.createdAt),
  }),
});

export async function wordedResponse(scope: Scope, row: FormResponseRow): Promise<WordedResponse> {
  const wording = await formWordings.get(scope, row.wordingId);
  return inWording(formResponses.recordOf(row), formWordings.recordOf(wording));
}

export async function lastAnsweredAt(
  db: Database,
  { clientId, formId }: Pick<FormResponseRow, 'clientId' | 'formId'>,
): Promise<number | undefined> {
  const last = await db
    .selectFrom('formResponses')
    .select('createdAt')
    .where('clientId', '=', clientId)
    .where('formId', '=', formId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.createdAt;
}
