import { Migrator, type Migration } from 'kysely';
import * as bookings from './migrations/0001-bookings';
import * as records from './migrations/0002-records';
import * as platform from './migrations/0003-platform';
import * as paging from './migrations/0004-paging';
import * as history from './migrations/0005-history';
import * as messages from './migrations/0006-messages';
import * as regulars from './migrations/0007-regulars';
import * as money from './migrations/0008-money';
import * as notes from './migrations/0009-notes';
import * as clients from './migrations/0010-clients';
import * as forms from './migrations/0011-forms';
import * as imports from './migrations/0012-imports';
import * as calendars from './migrations/0013-calendars';
import * as documents from './migrations/0014-documents';
import * as colors from './migrations/0015-colors';
import * as counts from './migrations/0016-counts';
import * as restores from './migrations/0017-restores';
import * as importSources from './migrations/0018-import-sources';
import * as importReading from './migrations/0019-import-reading';
import * as answers from './migrations/0020-answers';
import * as telling from './migrations/0021-telling';
import * as bookers from './migrations/0022-bookers';
import * as agreed from './migrations/0023-agreed';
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
  '0008-money': money,
  '0009-notes': notes,
  '0010-clients': clients,
  '0011-forms': forms,
  '0012-imports': imports,
  '0013-calendars': calendars,
  '0014-documents': documents,
  '0015-colors': colors,
  '0016-counts': counts,
  '0017-restores': restores,
  '0018-import-sources': importSources,
  '0019-import-reading': importReading,
  '0020-answers': answers,
  '0021-telling': telling,
  '0022-bookers': bookers,
  '0023-agreed': agreed,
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
