import type { Resource } from '@wellness/core';
import { CompiledQuery } from 'kysely';
import type { Columns, NewRow } from '../base/database/columns';
import { isPostgres } from '../base/database/postgres';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { adjustCount } from '../base/synced/recordCounts';
import type { SyncedTable } from '../base/synced/syncedTable';
import { clients, type ClientRow } from '../clients/clients';
import { applyOptOuts } from '../clients/mailChoice';
import { SYNCED_TABLES, type AnySyncedTable } from '../sync/syncedRecords';

const ROWS_PER_STATEMENT = 50;
const OWNED = ['id', 'practitionerId', 'stamp'];

interface Row {
  id: string;
  stamp?: number;
  fields: Record<string, unknown>;
}

async function insertAll(write: Write, table: AnySyncedTable, rows: Row[]): Promise<void> {
  const { db, practitionerId } = write;
  const { name, limit } = table;
  const declared = Object.entries(table.columns).filter(([column]) => !OWNED.includes(column));
  const columns = [...OWNED, ...declared.map(([column]) => column)];
  // Plain lists and text, since the query builder would take longer than the database.
  const lists = rows.map(({ id, stamp = write.stamp, fields }) => {
    const values: unknown[] = [id, practitionerId, stamp];
    for (const [column, { initial }] of declared) {
      const value = fields[column] ?? initial;
      values.push(typeof value === 'boolean' ? Number(value) : value);
    }
    return values;
  });
  const into = `insert into "${name}" ("${columns.join('", "')}")`;
  if (isPostgres(db)) {
    const cells = columns.map(
      (column, index) => `(list->>${index})::${table.columns[column]?.type === 'text' ? 'text' : 'bigint'}`,
    );
    const insert = `${into} select ${cells.join()} from jsonb_array_elements($1::jsonb) as list`;
    await db.executeQuery(CompiledQuery.raw(insert, [JSON.stringify(lists)]));
  } else {
    const tuple = `(${columns.map(() => '?').join()})`;
    // Only two lengths, so that both statements stay prepared.
    for (let done = 0, count; done < lists.length; done += count) {
      count = lists.length - done >= ROWS_PER_STATEMENT ? ROWS_PER_STATEMENT : 1;
      const parameters = ([] as unknown[]).concat(...lists.slice(done, done + count));
      await db.executeQuery(
        CompiledQuery.raw(`${into} values ${Array(count).fill(tuple).join()}`, parameters),
      );
    }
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
    rows.push({ id, stamp, fields });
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
    await applyOptOuts(
      write,
      [...(this.rows.get('clients') ?? []), ...this.changes].map(({ id }) => id),
    );
    const filled = this.changes.flatMap(({ id: clientId, changes, recordedAs: id }) =>
      id ? { id, practitionerId, clientId, fields: Object.keys(changes).join() } : [],
    );
    if (filled.length > 0) await db.insertInto('filledDetails').values(filled).execute();
  }
}
