import { positionText } from '../database/paging';
import type { SignedInCall } from './handler';

/** One more than a page, which shows whether another page follows. */
export const LIST_ROWS = 501;

/** A list's reply, from a query for `LIST_ROWS` rows in order of `column`. */
export function listPage<Row extends { id: string }, Item>(
  { heavy }: SignedInCall,
  { recordOf }: { recordOf: (row: Row) => Item },
  column: keyof Row,
  select: () => Promise<Row[]>,
): Promise<{ items: Item[]; nextCursor?: string }> {
  return heavy(async () => {
    const rows = await select();
    const page = rows.slice(0, LIST_ROWS - 1);
    const last = rows.length === LIST_ROWS ? page.at(-1) : undefined;
    return {
      items: page.map(recordOf),
      nextCursor: last && positionText({ time: Number(last[column]), id: last.id }),
    };
  });
}
