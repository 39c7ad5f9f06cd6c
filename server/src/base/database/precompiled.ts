import type { Compilable, CompiledQuery } from 'kysely';
import { untyped, type Database, type Table } from './tables';

class Placeholder {
  constructor(readonly name: string | symbol) {}
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

export type Query<Arguments, Row> = (db: Database, args: Arguments) => Promise<Row[]>;

/**
 * A query that is built once and then only run, since building costs more than SQLite's answer. It is for the
 * calls in the benchmark's first table; any other query is written plainly.
 * `build` gets placeholders for its arguments: it may pass them on as values, but not compute with them.
 */
export function precompiled<Arguments extends object, Row>(
  build: (db: Database, args: Arguments) => Compilable<Row>,
): Query<Arguments, Row> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, args) => {
    const executor = db.getExecutor();
    let query = byDialect.get(executor.adapter);
    if (!query) byDialect.set(executor.adapter, (query = build(db, placeholders as Arguments).compile()));
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Arguments] : value,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** Inserts a row that has every column of the table. */
export function precompiledInsert<Row extends object>({ name, columns }: Table): Query<Row, unknown> {
  return precompiled((db, row: Row) =>
    untyped(db)
      .insertInto(name)
      .values(Object.fromEntries(Object.keys(columns).map((column) => [column, row[column as keyof Row]]))),
  );
}
