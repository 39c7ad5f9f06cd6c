import { sql, type Expression, type SqlBool } from 'kysely';
import { isPostgres } from './postgres';
import type { Database } from './tables';

/** One statement deletes no more than this. SQLite blocks the process meanwhile, and overwrites what it frees. */
export const DELETE_BATCH = 100;

/** Deletes some of the rows that match, and says whether more may be left. */
export async function deleteSome(
  db: Database,
  table: string,
  condition: Expression<SqlBool>,
): Promise<boolean> {
  const [name, rowId] = [sql.table(table), sql.raw(isPostgres(db) ? 'ctid' : 'rowid')];
  const some = sql`select ${rowId} from ${name} where ${condition} limit ${sql.lit(DELETE_BATCH)}`;
  // With `in`, PostgreSQL may read the whole table to find rows whose places it already has.
  const chosen = isPostgres(db) ? sql`= any(array(${some}))` : sql`in (${some})`;
  const { numAffectedRows } = await sql`delete from ${name} where ${rowId} ${chosen}`.execute(db);
  return Number(numAffectedRows) === DELETE_BATCH;
}
