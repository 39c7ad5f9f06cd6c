import { Migrator, type Migration } from 'kysely';
import * as bookings from './migrations/0001-bookings';
import * as records from './migrations/0002-records';
import * as platform from './migrations/0003-platform';
import * as paging from './migrations/0004-paging';
import * as history from './migrations/0005-history';
import * as messages from './migrations/0006-messages';
import * as regulars from './migrations/0007-regulars';
import type { Database } from './tables';

// What a released migration does never changes: stored data must open whole in every later release.
const migrations: Record<string, Migration> = {
  '0001-bookings': bookings,
  '0002-records': records,
  '0003-platform': platform,
  '0004-paging': paging,
  '0005-history': history,
  '0006-messages': messages,
  '0007-regulars': regulars,
};

const migratorOf = (db: Database): Migrator =>
  new Migrator({ db, provider: { getMigrations: async () => migrations } });

/** When the first migration ran. An empty database has no such time. */
export async function createdAt(db: Database): Promise<Date | undefined> {
  return (await migratorOf(db).getMigrations())[0]?.executedAt;
}

/** Whether an earlier release wrote this database. */
export async function needsUpgrade(db: Database): Promise<boolean> {
  const known = await migratorOf(db).getMigrations();
  return known.some(({ executedAt }) => executedAt) && known.some(({ executedAt }) => !executedAt);
}

export async function migrate(db: Database): Promise<void> {
  const { error } = await migratorOf(db).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  }
  if (error) throw error;
}
