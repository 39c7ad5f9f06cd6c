import { sql, type SelectQueryBuilder } from 'kysely';
import { invalid } from '../http/refusal';
import type { Tables } from './tables';

/** A place in a list that is ordered by a time and then by id. */
export interface Position {
  time: number;
  id: string;
}

export const LIST_START: Position = { time: Number.MIN_SAFE_INTEGER, id: '' };
export const LIST_END: Position = { time: Number.MAX_SAFE_INTEGER, id: '' };
export const PAGE_SIZE = 500;

export function positionOf(cursor: string | undefined, first: Position): Position {
  if (!cursor) return first;
  const [, time, id] = /^(-?\d{1,15})_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw invalid({ cursor: 'Use the nextCursor of the previous page.' });
  return { time: Number(time), id };
}

/** `rows` were read with a limit of one more than a page, which shows whether another page follows. */
export function pageOf<Row extends { id: string }, Item>(
  rows: Row[],
  timeOf: (row: Row) => number,
  itemOf: (row: Row) => Item,
): { items: Item[]; nextCursor?: string } {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(itemOf), nextCursor: last && `${timeOf(last)}_${last.id}` };
}

/** Narrows a query to the page after a position, in order of a time column. */
export function pageAfter<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  column: keyof Row & string,
  order: 'asc' | 'desc',
  after: Position,
): SelectQueryBuilder<Tables, Table, Row> {
  const [time, beyond] = [sql.ref(column), sql.raw(order === 'asc' ? '>' : '<')];
  return query
    .where(sql<boolean>`(${time}, id) ${beyond} (${after.time}, ${after.id})`)
    .orderBy(time, order)
    .orderBy(sql.ref('id'), order)
    .limit(sql.lit(PAGE_SIZE + 1));
}
