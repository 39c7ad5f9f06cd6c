import { sql } from 'kysely';
import { isDiskFault } from '../base/database/outage';
import type { Database } from '../base/database/tables';
import { Refusal } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import { ifFree } from './turns';
import { undoImport } from './undo';

// Word for word the condition of the index.
const unfinished = (db: Database) =>
  db.selectFrom('imports').where(sql<boolean>`state in ('running', 'undoing')`);

/** An outage's usual words say that nothing was saved, which is not so while part of an import is still there. */
export function leftUnfinished(error: unknown, whatHappened: string): unknown {
  if (!isDiskFault(error)) return error;
  return new Refusal(
    'unavailable',
    `The server cannot write to its disk, which may be full. ${whatHappened} What is left of it is removed as soon as there is room.`,
  );
}

/** The caller has the practice's turn, so nobody is working on these. */
export async function undoUnfinishedOf(context: Context, practitionerId: string): Promise<void> {
  const theirs = unfinished(context.db).selectAll().where('practitionerId', '=', practitionerId);
  for (const row of await theirs.execute()) await undoImport(context, row);
}

/** Undoes the imports that a killed process or a full disk left unfinished, and leaves alone those that any process is still running. */
export async function undoUnfinishedImports(context: Context): Promise<void> {
  for (const { practitionerId } of await unfinished(context.db).select('practitionerId').distinct().execute())
    await ifFree(context, practitionerId, () => undoUnfinishedOf(context, practitionerId)).catch(
      (error: unknown) => {
        // A stop cuts the work short, and the next start takes it up.
        if (!context.changes.closed) throw error;
      },
    );
}
