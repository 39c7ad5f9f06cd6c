import { sql } from 'kysely';
import { storedValues } from '../base/database/columns';
import { untyped, type Table } from '../base/database/tables';
import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { redirectDuplicates } from '../clients/duplicates';
import { mergesInto } from '../clients/merges';
import { queueLastMail } from '../messages/lastMail';
import { keepOutOfImports } from '../import/deletedClients';
import { eraseNameFromItems } from '../money/namesInItems';
import { upcomingAppointments } from '../schedule/appointments';
import { ALL_TABLES } from '../sync/allTables';
import { SYNCED_TABLES } from '../sync/syncedRecords';
import { noteErasedRows, noteHeldDetails, unmergedFrom } from './erasedFacts';
import { continueMerge } from './merge/mergeClients';

// Enough for nearly every client to go in one transaction.
const ROWS_PER_STEP = 500;

/** Erases up to `limit` of a table's rows about a client, as the table declares, and gives their keys. */
async function eraseFrom(write: Write, table: Table, clientId: string, limit: number): Promise<string[]> {
  if (typeof table.whenClientIsErased === 'string') return [];
  const { foundBy, erase } = table.whenClientIsErased;
  const db = untyped(write.db);
  const synced = SYNCED_TABLES.find((each) => each === table);
  const key = synced ? 'id' : foundBy;
  const theirs =
    foundBy === 'appointmentId'
      ? db.selectFrom('appointments').select('id').where('clientId', '=', clientId)
      : [clientId];
  const found = await db
    .selectFrom(table.name)
    .select(key)
    .where(foundBy, 'in', theirs)
    .limit(limit)
    .execute();
  const keys = found.map((row) => String(row[key]));
  if (keys.length === 0) return [];

  if (erase === 'row')
    await (synced?.removeAll(write, keys) ?? db.deleteFrom(table.name).where(key, 'in', keys).execute());
  else {
    const blanks = Object.fromEntries(erase.map((column) => [column, null]));
    const revision = storedValues(table.columns, { version: sql`version + 1`, updatedAt: write.now });
    await (synced?.updateAll(write, keys, { ...blanks, ...revision }) ??
      db.updateTable(table.name).set(blanks).where(key, 'in', keys).execute());
  }
  return keys;
}

/** Says whether more is left. The client's own row goes last, so an erasure that was cut short can be repeated. */
export async function eraseSome(write: Write, clientId: string, sendsLastMail = false): Promise<boolean> {
  const client = await clients.get(write, clientId);
  // Unfinished merges are finished first, since the rows that they have yet to move must be erased too.
  for (const merge of await mergesInto(write, clientId)) if (await continueMerge(write, merge)) return true;
  if ((await upcomingAppointments(write, 'clientId', clientId, 1)).length > 0)
    throw new Refusal('has_upcoming', 'This client has upcoming appointments. Cancel those first.');
  if (sendsLastMail) await queueLastMail(write, client);
  await redirectDuplicates(write, clientId);
  await eraseNameFromItems(write, client);
  await keepOutOfImports(write, client);
  const partnerIds = await unmergedFrom(write, clientId);
  const wasUnmerged = partnerIds.length > 0;
  if (wasUnmerged) await noteHeldDetails(write, [clientId, ...partnerIds]);
  let room = ROWS_PER_STEP;
  for (const table of ALL_TABLES.toReversed().filter((each) => each !== clients)) {
    const keys = await eraseFrom(write, table, clientId, room);
    if (wasUnmerged && 'id' in table.columns) await noteErasedRows(write, clientId, [...new Set(keys)]);
    room -= keys.length;
    if (room === 0) return true;
  }
  await eraseFrom(write, clients, clientId, 1);
  return false;
}

/** The client's notes go with them. Their past appointments stay, with no name and no free text. */
export function eraseClient(
  context: Context,
  practitionerId: string,
  clientId: string,
  { sendsLastMail = false } = {},
): Promise<void> {
  return context.heavyWork.repeat(practitionerId, () =>
    writePractice({ context, practitionerId }, (write) => eraseSome(write, clientId, sendsLastMail)),
  );
}
