import { isPostgres } from '../../base/database/postgres';
import { untyped, type Table } from '../../base/database/tables';
import type { Write } from '../../base/runtime/write';
import { appointments } from '../../schedule/appointments';
import { ALL_TABLES } from '../../sync/allTables';
import { SYNCED_TABLES } from '../../sync/syncedRecords';

// Enough for nearly every client to move in one transaction.
const VISITS_PER_STEP = 200;
const ROWS_PER_STEP = 1000;

const CLIENTS_TABLES = ALL_TABLES.filter(({ columns }) => 'clientId' in columns);

interface Move {
  fromId: string;
  intoId: string;
}

/** Moves a table's rows, or those about some visits, and gives their number. Versions stay, so no edit is refused. */
async function moveIn(
  write: Write,
  table: Table,
  { fromId, intoId }: Move,
  limit: number,
  visitIds?: string[],
): Promise<number> {
  const db = untyped(write.db);
  const synced = SYNCED_TABLES.find((each) => each === table);
  const key = synced ? 'id' : isPostgres(write.db) ? 'ctid' : 'rowid';
  const theirs = db.selectFrom(table.name).select(`${key} as key`).where('clientId', '=', fromId);
  const found = await (visitIds ? theirs.where('appointmentId', 'in', visitIds) : theirs)
    .limit(limit)
    .execute();
  const keys = found.map((row) => row.key as string);
  if (keys.length === 0) return 0;
  await (synced?.updateAll(write, keys, { clientId: intoId }) ??
    db.updateTable(table.name).set({ clientId: intoId }).where(key, 'in', keys).execute());
  return keys.length;
}

/**
 * Gives some of one client's rows, in any table that has a `clientId`, to another. Says whether more may be left.
 * A visit moves together with its mails, links and notes, which would otherwise take it for someone else's.
 */
export async function moveSomeRows(write: Write, move: Move): Promise<boolean> {
  const visits = await write.db
    .selectFrom('appointments')
    .select('id')
    .where('clientId', '=', move.fromId)
    .orderBy('startsAt', 'desc')
    .limit(VISITS_PER_STEP)
    .execute();
  const visitIds = visits.map(({ id }) => id);
  if (visitIds.length > 0) {
    await appointments.updateAll(write, visitIds, { clientId: move.intoId });
    for (const table of CLIENTS_TABLES.filter(({ columns }) => 'appointmentId' in columns))
      await moveIn(write, table, move, ROWS_PER_STEP, visitIds);
  }
  if (visitIds.length === VISITS_PER_STEP) return true;
  let room = ROWS_PER_STEP;
  for (const table of CLIENTS_TABLES) {
    room -= await moveIn(write, table, move, room);
    if (room === 0) return true;
  }
  return false;
}
