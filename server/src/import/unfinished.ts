import { sql } from 'kysely';
import type { Database } from '../base/database/tables';
import type { Context } from '../base/runtime/context';
import { ifFree } from './turns';
import { undoImport } from './undo';

// Word for word the condition of the index.
const unfinished = (db: Database) =>
  db.selectFrom('imports').where(sql<boolean>`state in ('running', 'undoing')`);

/** The caller has the practice's turn, so nobody is working on these. */
export async function undoUnfinishedOf(context: Context, practitionerId: string): Promise<void> {
  const theirs = unfinished(context.db).selectAll().where('practitionerId', '=', practitionerId);
  for (const row of await theirs.execute()) await undoImport(context, row);
}

/** Undoes the imports whose process was killed, and leaves alone those that any process is still running. */
export async function undoUnfinishedImports(context: Context): Promise<void> {
  for (const { practitionerId } of await unfinished(context.db).select('practitionerId').distinct().execute())
    await ifFree(context, practitionerId, () => undoUnfinishedOf(context, practitionerId)).catch(
      (error: unknown) => {
        // A stop cuts the work short, and the next start takes it up.
        if (!context.changes.closed) throw error;
      },
    );
}
