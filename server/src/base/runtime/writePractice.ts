import type { Party } from '@wellness/core';
import { isPostgres } from '../database/postgres';
import type { PractitionerRow } from '../database/practitioners';
import { precompiled, precompiledChange } from '../database/precompiled';
import { Refusal } from '../refusal';
import type { Context } from './context';
import type { Write, Written } from './write';

export interface Writer {
  context: Context;
  practitionerId: string;
  actor?: Party;
  written?: Written;
  /** For winding up an account whose deletion has been requested. */
  evenIfClosed?: boolean;
  /** Leaves held polls asleep, for a write that another will soon follow. */
  quietly?: boolean;
}

// On SQLite the transaction has locked the whole file.
const lockPractitioner = precompiled((db, args: { practitionerId: string }) =>
  db
    .selectFrom('practitioners')
    .selectAll()
    .where('id', '=', args.practitionerId)
    .$if(isPostgres(db), (query) => query.forNoKeyUpdate()),
);

const storeCounters = precompiledChange(
  (db, { id, changeCounter, recordCounts }: Pick<PractitionerRow, 'id' | 'changeCounter' | 'recordCounts'>) =>
    db.updateTable('practitioners').set({ changeCounter, recordCounts }).where('id', '=', id),
);

/**
 * Every change to a practice runs through here. It first locks the practitioner's row, so that no other write can
 * come between a check and its write, and takes from it the stamp that sync goes by.
 */
export async function writePractice<Result>(
  { context, practitionerId, actor = 'practitioner', written, evenIfClosed, quietly }: Writer,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  let queuedMessage = false;
  const facts: Write['facts'] = [];
  const result = await context.db.transaction().execute(async (db) => {
    const [practitioner] = await lockPractitioner(db, { practitionerId });
    if (!practitioner || (practitioner.deletionRequestedAt !== null && !evenIfClosed))
      throw new Refusal('unauthorized', 'This account no longer exists.');
    const write: Write = {
      db,
      practitionerId,
      practitioner,
      stamp: practitioner.changeCounter + 1,
      now: context.now(),
      actor,
      settings: context.settings,
      events: [],
      facts,
      recordCounts: JSON.parse(practitioner.recordCounts) as Write['recordCounts'],
      written,
      wakeOutbox: () => (queuedMessage = true),
    };
    const outcome = await work(write);
    await context.followUp(write);
    const recordCounts = JSON.stringify(write.recordCounts);
    await storeCounters(db, { id: practitionerId, changeCounter: write.stamp, recordCounts });
    return outcome;
  });
  // The write stands either way. Upkeep makes up for a failure here, and reports it if it lasts.
  if (facts.length > 0) await context.listFacts?.(practitionerId, facts).catch(() => {});
  if (!quietly) context.changes.announce(practitionerId);
  if (queuedMessage) context.wakeOutbox();
  return result;
}
