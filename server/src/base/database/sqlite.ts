import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { closeSync, openSync } from 'node:fs';
import type { Database } from './tables';

const MAX_CACHED_STATEMENTS = 500;
/** How long a write waits for another process's. */
export const BUSY_WAIT_MS = 5000;

/** The process's one connection, and what Kysely needs to know about it. */
class SqliteFile extends SqliteAdapter {
  private readonly statements = new Map<string, SqliteStatement>();

  constructor(private readonly connection: Sqlite.Database) {
    super();
  }

  // Without this, Kysely runs migrations outside a transaction, and a crash would leave half a schema.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }

  prepare(text: string): SqliteStatement {
    // On a full disk SQLite has already rolled back, and a second rollback would hide the real error.
    if (text === 'rollback' && !this.connection.inTransaction) return this.prepare('select 1');
    // A prepared `select *` would go on naming the columns that its table had.
    if (text.startsWith('alter ')) this.statements.clear();
    let statement = this.statements.get(text);
    if (!statement) {
      if (this.statements.size >= MAX_CACHED_STATEMENTS) this.statements.clear();
      this.statements.set(text, (statement = withQuickRows(this.connection.prepare(text))));
    }
    return statement;
  }
}

const [BEGIN_READING, BEGIN_WRITING] = [CompiledQuery.raw('begin'), CompiledQuery.raw('begin immediate')];

// A deferred transaction's write fails, instead of waiting, when another process has written since it began.
class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(settings?.accessMode === 'read only' ? BEGIN_READING : BEGIN_WRITING);
  }
}

/** The driver builds a row's object one property at a time, which takes twice as long as copying an empty one. */
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const empty = Object.fromEntries(names.map((name) => [name, null]));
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
  // A write changes a few bytes in each of some 15 pages, so pages of half the usual size commit sooner. A file
  // keeps the size that it was made with.
  connection.pragma('page_size = 2048');
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default does not sync on commit, so a power cut could lose an acknowledged write.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Deleted health notes must not linger in free pages.
  connection.pragma('secure_delete = ON');

  const adapter = new SqliteFile(connection);
  const config = {
    database: { prepare: (text: string) => adapter.prepare(text), close: () => connection.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createAdapter: () => adapter,
    createDriver: () => new LockingDriver(config),
  });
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
