import type { Database } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import { revokeOnlineBooking } from '../../messages/onlineBookings';
import { eraseAccountsAgain, eraseRecordsAgain } from './eraseAgain';
import { erasuresIn, type Erasure } from './erasedRecords';

interface Step<Row> {
  /** Ends the sentence "The replaced file could not be read for …". */
  what: string;
  /** The replaced file is read as it is: it may be damaged, or from another release. */
  read: (replaced: Database) => Promise<Row[]>;
  apply: (restored: Context, rows: Row[]) => Promise<void>;
}

const step = <Row>(declared: Step<Row>): Step<unknown> => declared as Step<unknown>;

/** What a restore takes from the file that it replaces, in order. */
const STEPS = [
  step({
    what: 'deleted accounts',
    read: (replaced) =>
      replaced
        .selectFrom('practitioners')
        .select('id')
        .where('deletionRequestedAt', 'is not', null)
        .execute(),
    apply: (restored, rows) =>
      eraseAccountsAgain(
        restored,
        rows.map(({ id }) => id),
      ),
  }),
  step({
    what: 'deleted clients and notes',
    async read(replaced) {
      const erasures: Erasure[] = [];
      for await (const batch of erasuresIn(replaced)) erasures.push(...batch);
      return erasures;
    },
    apply: eraseRecordsAgain,
  }),
  // A password may have been changed because someone else knew it.
  step({
    what: 'newer passwords',
    read: (replaced) => replaced.selectFrom('practitioners').select(['id', 'passwordHash']).execute(),
    async apply({ db }, rows) {
      for (const { id, passwordHash } of rows)
        await db.updateTable('practitioners').set({ passwordHash }).where('id', '=', id).execute();
    },
  }),
  step({
    what: 'revoked links',
    read: (replaced) =>
      replaced
        .selectFrom('appointments')
        .select(['id', 'practitionerId'])
        .where('source', '=', 'platform')
        .where('id', 'not in', replaced.selectFrom('onlineBookings').select('appointmentId'))
        .execute(),
    async apply({ db }, rows) {
      for (const { id, practitionerId } of rows) await revokeOnlineBooking({ db, practitionerId }, id);
    },
  }),
];

/** Gives what could not be read. */
export async function carryOver(replaced: Database, restored: Context): Promise<string[]> {
  const unread = [];
  for (const { what, read, apply } of STEPS) {
    const rows = await read(replaced).catch(() => undefined);
    if (rows) await apply(restored, rows);
    else unread.push(what);
  }
  return unread;
}
