import type { Resource } from '@wellness/core';
import { CompiledQuery } from 'kysely';
import type { Columns, NewRow } from '../base/database/columns';
import { isPostgres } from '../base/database/postgres';
import { untyped, type Table } from '../base/database/tables';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { adjustCount } from '../base/synced/recordCounts';
import type { SyncedTable } from '../base/synced/syncedTable';
import { clients } from '../clients/clients';
import { applyOptOuts } from '../clients/mailChoice';
import {
  clientSources,
  importChanges,
  visitSources,
  type ClientSource,
  type ImportChange,
  type VisitSource,
} from '../importHistory/sources';
import { SYNCED_TABLES } from '../sync/syncedRecords';
import { pushTo } from './groupBy';

const ROWS_PER_STATEMENT = 50;

interface Row {
  id?: string;
  stamp?: number;
  fields: Record<string, unknown>;
}

async function insertAll(write: Write, table: Table, rows: Row[]): Promise<void> {
  const { db, practitionerId } = write;
  const isSynced = 'stamp' in table.columns;
  const owned = isSynced ? ['practitionerId', 'id', 'stamp'] : ['practitionerId'];
  const declared = Object.entries(table.columns).filter(([column]) => !owned.includes(column));
  const columns = [...owned, ...declared.map(([column]) => column)];
  // Plain lists and text, since the query builder would take longer than the database.
  const lists = rows.map(({ id, stamp = write.stamp, fields }) => {
    const values: unknown[] = isSynced ? [practitionerId, id, stamp] : [practitionerId];
    for (const [column, { initial }] of declared) {
      const value = fields[column] ?? initial;
      values.push(typeof value === 'boolean' ? Number(value) : value);
    }
    return values;
  });
  const into = `insert into "${table.name}" ("${columns.join('", "')}")`;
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
}

/** The write says whose it is. */
export type Unowned<Stored> = Omit<Stored, 'practitionerId'>;

const SOURCE_KEYS = new Map([
  [clientSources, 'id'],
  [visitSources, 'appointmentId'],
]);

/** What one step of an import would write. It records no visit's event, so nothing is sent, owed or shown in Activity. */
export class Additions {
  private readonly rows = new Map<Table, Row[]>();
  private readonly replaced = new Map<Table, string[]>();
  private readonly updates: ((write: Write) => Promise<unknown>)[] = [];

  /** A `stamp` of 0 keeps a row out of every delta. */
  add<R extends Resource, Of extends Columns>(
    table: SyncedTable<R, Of>,
    id: string,
    fields: NewRow<Of>,
    stamp?: 0,
  ): void {
    pushTo(this.rows, table as Table, { id, stamp, fields });
  }

  addClientSource(source: Unowned<ClientSource>, replaces = false): void {
    pushTo(this.rows, clientSources, { fields: source });
    if (replaces) pushTo(this.replaced, clientSources, source.id);
  }

  addVisitSource(source: Unowned<VisitSource>, replaces = false): void {
    pushTo(this.rows, visitSources, { fields: source });
    if (replaces) pushTo(this.replaced, visitSources, source.appointmentId);
  }

  /** Lets undoing the import take a change back. */
  addChange(change: Unowned<ImportChange>): void {
    pushTo(this.rows, importChanges, { fields: change });
  }

  /** Changes stored rows, once the new ones are there to refer to. */
  update(work: (write: Write) => Promise<unknown>): void {
    this.updates.push(work);
  }

  async store(write: Write): Promise<void> {
    for (const table of SYNCED_TABLES) {
      const rows = this.rows.get(table as Table);
      if (!rows) continue;
      const { name, limit } = table;
      await insertAll(write, table as Table, rows);
      if ((await adjustCount(write, name, rows.length)) > limit.rows)
        throw new Refusal(
          'too_large',
          `This would take the practice past its limit of ${limit.rows.toLocaleString('en')} ${name}. Nothing was imported.`,
        );
    }
    for (const work of this.updates) await work(write);
    for (const [table, keys] of this.replaced)
      await untyped(write.db).deleteFrom(table.name).where(SOURCE_KEYS.get(table)!, 'in', keys).execute();
    for (const table of [...SOURCE_KEYS.keys(), importChanges]) {
      const rows = this.rows.get(table);
      if (rows) await insertAll(write, table, rows);
    }
    await applyOptOuts(write, this.rows.get(clients as Table)?.map(({ id }) => id!) ?? []);
  }
}
