import Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type DialectAdapter,
  type SqliteStatement,
} from 'kysely';
import { closeSync, openSync } from 'node:fs';
import type { Database } from './tables';

const MAX_CACHED_STATEMENTS = 500;
/** How long a write waits for another process's. */
export const BUSY_WAIT_MS = 5000;

// Without this, Kysely runs migrations outside a transaction, and a crash would leave half a schema.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }
}

/** The driver builds a row's object one property at a time, which takes twice as long as copying an empty one. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  // Through JSON, since V8 keeps an object that grew key by key as a slow dictionary.
  const empty = JSON.parse(JSON.stringify(Object.fromEntries(names.map((name) => [name, null])))) as object;
  const rowOf = (values: unknown): object => {
    const row: Record<string, unknown> = { ...empty };
    for (let index = 0; index < names.length; index++) {
      const value = (values as unknown[])[index];
      if (value !== null) row[names[index] as string] = value;
    }
    return row;
  };
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(rowOf),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield rowOf(values);
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  // SQLite gives its journal files the permissions of this one.
  closeSync(openSync(file, 'a', 0o600));
  const connection = new Sqlite(file, { timeout: BUSY_WAIT_MS });
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default does not sync on commit, so a power cut could lose an acknowledged write.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Deleted health notes must not linger in free pages.
  connection.pragma('secure_delete = ON');

  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string): SqliteStatement => {
    // On a full disk SQLite has already rolled back, and a second rollback would hide the real error.
    if (text === 'rollback' && !connection.inTransaction) return prepare('select 1');
    // A prepared `select *` would go on naming the columns that its table had.
    if (text.startsWith('alter ')) statements.clear();
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      // A deferred transaction fails, instead of waiting, when another process has written since it began.
      statement = withQuickRows(connection.prepare(text === 'begin' ? 'begin immediate' : text));
      statements.set(text, statement);
    }
    return statement;
  };
  return new TransactionalDialect({ database: { prepare, close: () => connection.close() } });
}

/** Opens a file as it is, with no migration. If it is missing or damaged, its queries fail. */
export function openReadOnly(file: string): Database {
  const database = async (): Promise<Sqlite.Database> => new Sqlite(file, { readonly: true });
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** Folds the write-ahead log into the file, which SQLite refuses while any other connection is open. */
export function requireUnused(file: string): void {
  const connection = new Sqlite(file, { fileMustExist: true, timeout: 0 });
  try {
    connection.pragma('journal_mode = DELETE');
  } catch (error) {
    // Any other error means a damaged file, which is what a restore is for.
    if ((error as { code?: string }).code === 'SQLITE_BUSY')
      throw new Error('The database is in use. Stop the server first.');
  } finally {
    connection.close();
  }
}
