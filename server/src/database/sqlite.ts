import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type DialectAdapter,
  type SqliteStatement,
} from 'kysely';
import { closeSync, openSync } from 'node:fs';

const MAX_CACHED_STATEMENTS = 500;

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

export function sqliteDialect(file: string): Dialect {
  // SQLite gives its journal files the permissions of this one.
  closeSync(openSync(file, 'a', 0o600));
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // In WAL mode the default does not sync on commit, so a power cut could lose an acknowledged write.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');

  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string): SqliteStatement => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      // A deferred transaction fails, instead of waiting, when another process has written since it began.
      statements.set(sql, (statement = connection.prepare(sql === 'begin' ? 'begin immediate' : sql)));
    }
    return statement;
  };
  return new TransactionalDialect({ database: { prepare, close: () => connection.close() } });
}
