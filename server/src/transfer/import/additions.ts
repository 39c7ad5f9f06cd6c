import type { Resource } from '@wellness/core';
import { CompiledQuery, sql } from 'kysely';
import type { Columns, NewRow } from '../../base/database/columns';
import { isPostgres } from '../../base/database/postgres';
import { Refusal } from '../../base/refusal';
import type { Write } from '../../base/runtime/writePractice';
import { adjustCount } from '../../base/synced/recordCounts';
import type { SyncedTable } from '../../base/synced/syncedTable';
import { clients, type ClientRow } from '../../clients/clients';
import { SYNCED_TABLES, type AnySyncedTable } from '../../sync/syncedRecords';

type Row = Record<string, unknown>;

async function insertAll(write: Write, table: AnySyncedTable, rows: Row[]): Promise<void> {
  const { db, practitionerId, stamp } = write;
  const { name, limit } = table;
  for (const row of rows) Object.assign(row, { practitionerId, stamp: row.stamp ?? stamp });
  if (isPostgres(db)) {
    const given = sql`json_populate_recordset(null::${sql.table(name)}, ${JSON.stringify(rows)}::json)`;
    await sql`insert into ${sql.table(name)} select * from ${given}`.execute(db);
  } else {
    // One prepared statement, since building a long one takes longer than SQLite's work.
    const columns = Object.keys(table.columns);
    const insert = `insert into "${name}" ("${columns.join('", "')}") values (${columns.map(() => '?').join()})`;
    const query = CompiledQuery.raw(insert);
    for (const row of rows)
      await db.executeQuery({ ...query, parameters: columns.map((column) => row[column]) });
  }
  if ((await adjustCount(write, name, rows.length)) > limit.rows)
    throw new Refusal(
      'too_large',
      `This would take the practice past its limit of ${limit.rows.toLocaleString('en')} ${name}. Nothing was imported.`,
    );
}

export type ClientChanges = Parameters<typeof clients.update>[2];

/** What one batch of a file would write. It records no events, so nothing is sent, owed or shown in Activity. */
export class Additions {
  private readonly rows = new Map<Resource, Row[]>();
  private readonly changes: { id: string; changes: ClientChanges; recordedAs?: string }[] = [];

  /** A `stamp` of 0 keeps a row out of every delta. */
  add<R extends Resource, Of extends Columns>(
    table: SyncedTable<R, Of>,
    id: string,
    fields: NewRow<Of>,
    stamp?: 0,
  ): void {
    const rows = this.rows.get(table.name) ?? [];
    rows.push(Object.assign(table.wholeRow(fields), { id, stamp }));
    this.rows.set(table.name, rows);
  }

  /** With `recordedAs`, undoing the import takes the changes back. */
  change({ id }: Pick<ClientRow, 'id'>, changes: ClientChanges, recordedAs?: string): void {
    this.changes.push({ id, changes, recordedAs });
  }

  async store(write: Write): Promise<void> {
    const { db, practitionerId } = write;
    for (const table of SYNCED_TABLES) {
      const rows = this.rows.get(table.name);
      if (rows) await insertAll(write, table, rows);
    }
    for (const { id, changes } of this.changes) await clients.update(write, { id }, changes);
    const filled = this.changes.flatMap(({ id: clientId, changes, recordedAs: id }) =>
      id ? { id, practitionerId, clientId, fields: Object.keys(changes).join() } : [],
    );
    if (filled.length > 0) await db.insertInto('filledDetails').values(filled).execute();
  }
}
