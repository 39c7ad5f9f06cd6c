import type { Database, Tables } from '../../base/database/tables';

/** The file that a restore replaces may be from a release that did not have the table yet. */
export async function hasTable(db: Database, table: keyof Tables): Promise<boolean> {
  return (await db.introspection.getTables()).some(({ name }) => name === table);
}
