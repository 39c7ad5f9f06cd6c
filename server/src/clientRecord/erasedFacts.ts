import { CLIENT_LABELS, type ClientDetail } from '@wellness/core';
import { sql } from 'kysely';
import { keepFacts } from '../base/runtime/keepFacts';
import type { Write } from '../base/runtime/write';
import { clients } from '../clients/clients';

/** What a merge can take from either client. */
export const DETAILS = (Object.keys(CLIENT_LABELS) as ClientDetail[]).filter((field) => field !== 'fullName');

/**
 * Those from whom a restore has parted this client by undoing a merge. Other backups hold them mixed, so the client's
 * erasure has to note which rows and details were whose.
 */
export async function unmergedFrom({ db, practitionerId }: Write, clientId: string): Promise<string[]> {
  const undone = await db
    .selectFrom('lastingFacts')
    .select(['subject', 'value'])
    .where('practitionerId', '=', practitionerId)
    .where('kind', '=', 'merged')
    .where(({ or, eb }) => or([eb('subject', '=', clientId), eb('value', '=', clientId)]))
    .where(sql<boolean>`not exists (select 1 from "clientMerges" where "formerId" = subject)`)
    .execute();
  return undone.map(({ subject, value }) => (subject === clientId ? value : subject));
}

export async function noteHeldDetails(write: Write, clientIds: string[]): Promise<void> {
  const rows = await clients.select(write).where('id', 'in', clientIds).execute();
  const facts = rows.map((row) => ({
    subject: row.id,
    value: DETAILS.filter((field) => row[field] !== null).join(','),
  }));
  await keepFacts(write, 'heldDetails', facts);
}

export function noteErasedRows(write: Write, clientId: string, ids: string[]): Promise<void> {
  return keepFacts(
    write,
    'erasedRow',
    ids.map((subject) => ({ subject, value: clientId })),
  );
}
