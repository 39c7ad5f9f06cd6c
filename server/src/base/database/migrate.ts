import { Migrator, type Migration } from 'kysely';
import * as bookings from './migrations/0001-bookings';
import * as records from './migrations/0002-records';
import * as platform from './migrations/0003-platform';
import * as paging from './migrations/0004-paging';
import * as history from './migrations/0006-history';
import * as messages from './migrations/0007-messages';
import type { Database } from './tables';

// What a released migration does never changes: stored data must open whole in every later release.
const migrations: Record<string, Migration> = {
  '0001-bookings': bookings,
  '0002-records': records,
  '0003-platform': platform,
  '0004-paging': paging,
  '0006-history': history,
  '0007-messages': messages,
};

export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  }
  if (error) throw error;
}
