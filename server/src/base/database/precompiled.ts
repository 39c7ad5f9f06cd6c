import type { Compilable, CompiledQuery, InsertQueryBuilder, QueryResult } from 'kysely';
import { isPostgres, keepPrepared } from './postgres';
import { untyped, type Database, type Table } from './tables';

class Placeholder {
  constructor(readonly name: string | symbol) {}
}

const placeholders = new Proxy({}, { get: (_, name) => new Placeholder(name) });

export type Query<Arguments, Row> = (db: Database, args: Arguments) => Promise<Row[]>;

/** It gets placeholders for its arguments, which it may pass on as values but not compute with. */
type Build<Arguments, Row> = (db: Database, args: Arguments) => Compilable<Row>;

function runnerOf<Arguments, Row>(
  build: Build<Arguments, Row>,
): (db: Database, args: Arguments) => Promise<QueryResult<Row>> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return (db, args) => {
    const executor = db.getExecutor();
    const { adapter } = executor;
    let query = byDialect.get(adapter);
    if (!query) {
      byDialect.set(adapter, (query = build(db, placeholders as Arguments).compile()));
      if (isPostgres(db)) keepPrepared(query.sql);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Arguments] : value,
    );
    return executor.executeQuery<Row>({ ...query, parameters });
  };
}

/**
 * A query that is built once and then only run, since building costs more than SQLite's answer. It is for the
 * calls in the benchmark's first table; any other query is written plainly.
 */
export function precompiled<Arguments extends object, Row>(
  build: Build<Arguments, Row>,
): Query<Arguments, Row> {
  const run = runnerOf(build);
  return async (db, args) => (await run(db, args)).rows;
}

/** Likewise for a write, which says whether it changed a row. SQLite makes a temporary table for each `returning`. */
export function precompiledChange<Arguments extends object>(
  build: Build<Arguments, unknown>,
): (db: Database, args: Arguments) => Promise<boolean> {
  const run = runnerOf(build);
  return async (db, args) => !!(await run(db, args)).numAffectedRows;
}

/** The insert of a row that has every column of the table. */
export function insertOf(
  db: Database,
  { name, columns }: Table,
  row: object,
): InsertQueryBuilder<Record<string, Record<string, unknown>>, string, unknown> {
  const values = Object.keys(columns).map((column) => [column, row[column as keyof object]]);
  return untyped(db).insertInto<string>(name).values(Object.fromEntries(values));
}

export function precompiledInsert<Row extends object>(table: Table): Query<Row, unknown> {
  return precompiled((db, row: Row) => insertOf(db, table, row));
}
