import { practitionersWithEmail } from '../../accounts/practitioners';
import type { Database } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import type { Hindsight } from './hindsight';

/** A password may have been changed because someone else knew it, and an email because it was someone else's. */
async function carryOverSignIns(db: Database, hindsight: Hindsight): Promise<void> {
  const accounts = await hindsight.readReplaced('newer passwords and emails', 'practitioners', (replaced) =>
    replaced.selectFrom('practitioners').selectAll().execute(),
  );
  // A change of email that waited for its code may have been stopped since.
  await db.updateTable('practitioners').set({ pendingEmail: null }).execute();
  for (const { id, passwordHash, email, emailConfirmed } of accounts) {
    const account = db.updateTable('practitioners').where('id', '=', id);
    await account.set({ passwordHash }).execute();
    const isFree = (await practitionersWithEmail(db, email)).every((holder) => holder.id === id);
    if (isFree) await account.set({ email, emailConfirmed }).execute();
  }
}

/** Any of the backup's addresses may have been revoked since, so only those known to be current are kept. */
async function carryOverFeeds(db: Database, hindsight: Hindsight): Promise<void> {
  await db.deleteFrom('calendarFeeds').execute();
  const feeds = await hindsight.readReplaced('calendar feeds', 'calendarFeeds', (replaced) =>
    replaced.selectFrom('calendarFeeds').selectAll().execute(),
  );
  const accounts = new Set((await db.selectFrom('practitioners').select('id').execute()).map(({ id }) => id));
  for (const feed of feeds.filter(({ practitionerId }) => accounts.has(practitionerId)))
    await db.insertInto('calendarFeeds').values(feed).execute();
}

/** Takes from the replaced file the secrets that are listed nowhere else. */
export async function carryOver({ db }: Context, hindsight: Hindsight): Promise<void> {
  await carryOverSignIns(db, hindsight);
  await carryOverFeeds(db, hindsight);
}
