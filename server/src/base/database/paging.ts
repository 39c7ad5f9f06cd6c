import { sql, type SelectQueryBuilder } from 'kysely';
import { invalid } from '../refusal';

/** A place in a list that is ordered by a number, mostly a time, and then by id. */
export interface Position {
  time: number;
  id: string;
}

export const LIST_START: Position = { time: Number.MIN_SAFE_INTEGER, id: '' };
export const LIST_END: Position = { time: Number.MAX_SAFE_INTEGER, id: '' };

export const positionText = ({ time, id }: Position): string => `${time}_${id}`;

export function parsePosition(text: string): Position | undefined {
  const [, time, id] = /^(-?\d{1,15})_([\w-]{36,80})$/.exec(text) ?? [];
  return id ? { time: Number(time), id } : undefined;
}

export function positionOf(cursor: string | undefined, first: Position): Position {
  const position = cursor ? parsePosition(cursor) : first;
  if (!position) throw invalid({ cursor: 'Use the nextCursor of the previous page.' });
  return position;
}

/** Narrows a query to the rows after a position, in order of a column and then of id. */
export function rowsAfter<Schema, Name extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Name, Row>,
  column: string,
  after: Position,
  limit: number,
  order: 'asc' | 'desc' = 'asc',
): SelectQueryBuilder<Schema, Name, Row> {
  const [time, beyond] = [sql.ref(column), sql.raw(order === 'asc' ? '>' : '<')];
  return query
    .where(sql<boolean>`(${time}, id) ${beyond} (${after.time}, ${after.id})`)
    .orderBy(time, order)
    .orderBy(sql.ref('id'), order)
    .limit(sql.lit(limit));
}
