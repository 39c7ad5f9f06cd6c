import type { Party } from '@wellness/core';
import type { Context } from '../context';
import { precompiled } from '../database/precompiled';
import type { PractitionerRow, Scope } from '../database/tables';
import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';

export interface Write extends Scope {
  practitioner: PractitionerRow;
  stamp: number;
  now: number;
  /** Who is making the change. */
  actor: Party;
  settings: Settings;
}

const advanceCounter = precompiled((db, args: { practitionerId: string }) =>
  db
    .updateTable('practitioners')
    .set((column) => ({ changeCounter: column('changeCounter', '+', 1) }))
    .where('id', '=', args.practitionerId)
    .where('deletionRequestedAt', 'is', null)
    .returningAll(),
);

/**
 * Every change to a practice runs through here. Advancing the counter first locks the practitioner's row, so
 * that no other write can come between a check and its write, and gives the stamp that sync goes by.
 */
export async function writePractice<Result>(
  {
    context,
    practitionerId,
    actor = 'practitioner',
  }: { context: Context; practitionerId: string; actor?: Party },
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const result = await context.db.transaction().execute(async (db) => {
    const [practitioner] = await advanceCounter(db, { practitionerId });
    if (!practitioner) throw new Refusal('unauthorized', 'This account no longer exists.');
    return work({
      db,
      practitionerId,
      practitioner,
      stamp: practitioner.changeCounter,
      now: context.now(),
      actor,
      settings: context.settings,
    });
  });
  context.changes.announce(practitionerId);
  context.wakeOutbox();
  return result;
}
