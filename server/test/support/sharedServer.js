import { ALL_TABLES } from '../../src/sync/allTables';
import { keptForFile } from './lifetime';
import { everyRow, startServer } from './testServer';

function putBack(db, rows) {
  return db.transaction().execute(async (transaction) => {
    for (const { name } of ALL_TABLES.toReversed()) await transaction.deleteFrom(name).execute();
    for (const { name } of ALL_TABLES)
      if (rows[name].length > 0) await transaction.insertInto(name).values(rows[name]).execute();
  });
}

/**
 * One server for a file's tests, for when furnishing it takes longer than they do. The function that this gives
 * puts every row back as `furnish` left it, and gives the server together with what `furnish` gave.
 */
export function sharedServer(furnish) {
  const shared = keptForFile(async () => {
    const started = await startServer();
    const furnished = await furnish(started);
    return { fixture: { ...started, ...furnished }, rows: await everyRow(started.db) };
  });
  return async () => {
    const { fixture, rows } = await shared();
    await putBack(fixture.db, rows);
    return fixture;
  };
}
