import type { Database } from '../../base/database/tables';

/** The file that a restore replaces may be from a release that did not have the table yet. */
export async function hasTable(db: Database, table: string): Promise<boolean> {
  return (await db.introspection.getTables()).some(({ name }) => name === table);
}
