import { practitionersWithEmail } from '../../accounts/practitioners';
import type { Database, Tables } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import { writePractice } from '../../base/runtime/writePractice';
import { revokeLinksOf, revokeMailedLinks } from '../../bookingLinks/links';
import { clients } from '../../clients/clients';
import { applyOptOuts } from '../../clients/mailChoice';
import { storeOptOut } from '../../clients/optOuts';
import { addressFor } from '../../forms/formLinks';
import { appointments } from '../../schedule/appointments';
import { eraseAccountsAgain, eraseRecordsAgain } from './eraseAgain';
import { erasuresIn, type Erasure } from './erasedRecords';
import { hasTable } from './hasTable';

interface Step<Row> {
  /** Ends the sentence "The replaced file could not be read for …". */
  what: string;
  /** A table that it reads, which a file from an older release lacks. */
  needs?: keyof Tables;
  /** The replaced file is read as it is: it may be damaged, or from another release. */
  read: (replaced: Database) => Promise<Row[]>;
  apply: (restored: Context, rows: Row[]) => Promise<void>;
}

const step = <Row>(declared: Step<Row>): Step<unknown> => declared as Step<unknown>;

/** Each link with the address that keeps it working. */
async function formLinksIn(db: Database): Promise<{ tokenHash: string; address: string | null }[]> {
  const links = await db
    .selectFrom('formLinks')
    .innerJoin('clients', 'clients.id', 'clientId')
    .select(['tokenHash', 'channel', 'email', 'phone'])
    .execute();
  return links.map((link) => ({ tokenHash: link.tokenHash, address: addressFor(link.channel, link) }));
}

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
  // A password may have been changed because someone else knew it, and an email because it was someone else's.
  step({
    what: 'newer passwords and emails',
    read: (replaced) => replaced.selectFrom('practitioners').selectAll().execute(),
    async apply({ db }, rows) {
      for (const { id, passwordHash, email, emailConfirmed } of rows) {
        const account = db.updateTable('practitioners').where('id', '=', id);
        await account.set({ passwordHash }).execute();
        const isFree = (await practitionersWithEmail(db, email)).every((holder) => holder.id === id);
        if (isFree) await account.set({ email, emailConfirmed }).execute();
      }
    },
  }),
  step({
    what: 'clients’ corrected emails and opt-outs',
    read: (replaced) => replaced.selectFrom('clients').selectAll().where('version', '>', 1).execute(),
    async apply(context, rows) {
      const { db } = context;
      for (const { id, practitionerId, version, email, messages } of rows) {
        const older = await clients.find({ db, practitionerId }, id);
        if (!older || older.version >= version) continue;
        await db.updateTable('clients').set({ email, messages }).where('id', '=', id).execute();
        if (email !== older.email)
          await writePractice({ context, practitionerId }, (write) => revokeMailedLinks(write, id));
      }
    },
  }),
  // Two who were merged after the backup come back apart. What the merge kept or revoked holds for each.
  step({
    what: 'merged clients’ opt-outs and links',
    needs: 'clientMerges',
    read: (replaced) =>
      replaced
        .selectFrom('clientMerges')
        .innerJoin('clients', 'clients.id', 'clientMerges.clientId')
        .select(['formerId', 'clients.practitionerId', 'clients.email', 'messages'])
        .execute(),
    async apply(context, rows) {
      const { db } = context;
      for (const { formerId, practitionerId, email, messages } of rows) {
        const former = await clients.find({ db, practitionerId }, formerId);
        if (!former) continue;
        if (!messages) await db.updateTable('clients').set({ messages }).where('id', '=', formerId).execute();
        if (email !== former.email)
          await writePractice({ context, practitionerId }, (write) => revokeMailedLinks(write, formerId));
      }
    },
  }),
  step({
    what: 'opt-outs',
    needs: 'optOuts',
    read: (replaced) => replaced.selectFrom('optOuts').selectAll().execute(),
    async apply(context, wishes) {
      for (const { id: practitionerId } of await context.db
        .selectFrom('practitioners')
        .select('id')
        .execute())
        await writePractice({ context, practitionerId, evenIfClosed: true }, async (write) => {
          for (const wish of wishes)
            if (wish.practitionerId === practitionerId) await storeOptOut(write.db, wish);
          await applyOptOuts(write);
        });
    },
  }),
  // An old address that comes back must not bring a link back to life.
  step({
    what: 'links to forms',
    needs: 'formLinks',
    read: formLinksIn,
    async apply({ db }, rows) {
      const latest = new Map(rows.map(({ tokenHash, address }) => [tokenHash, address]));
      for (const { tokenHash, address } of await formLinksIn(db))
        if (latest.has(tokenHash) && latest.get(tokenHash) !== address)
          await db.deleteFrom('formLinks').where('tokenHash', '=', tokenHash).execute();
    },
  }),
  step({
    what: 'receipt numbers',
    read: (replaced) => replaced.selectFrom('practitioners').selectAll().execute(),
    async apply({ db }, rows) {
      for (const { id, lastReceiptNumber = 0 } of rows)
        await db
          .updateTable('practitioners')
          .set({ lastReceiptNumber })
          .where('id', '=', id)
          .where('lastReceiptNumber', '<', lastReceiptNumber)
          .execute();
    },
  }),
  step({
    what: 'calendar feeds',
    needs: 'calendarFeeds',
    read: (replaced) => replaced.selectFrom('calendarFeeds').selectAll().execute(),
    async apply({ db }, feeds) {
      const accounts = new Set(
        (await db.selectFrom('practitioners').select('id').execute()).map(({ id }) => id),
      );
      for (const feed of feeds.filter(({ practitionerId }) => accounts.has(practitionerId)))
        await db.insertInto('calendarFeeds').values(feed).execute();
    },
  }),
  step({
    what: 'revoked links',
    read: (replaced) =>
      replaced
        .selectFrom('appointments')
        .select(['id', 'practitionerId', 'clientId', 'version'])
        .where('version', '>', 1)
        .execute(),
    async apply(context, rows) {
      const { db } = context;
      for (const { id, practitionerId, clientId, version } of rows) {
        const older = await appointments.find({ db, practitionerId }, id);
        if (older && older.version < version && older.clientId !== clientId)
          await writePractice({ context, practitionerId }, (write) => revokeLinksOf(write, id));
      }
    },
  }),
];

async function rowsFor({ needs, read }: Step<unknown>, replaced: Database): Promise<unknown[]> {
  return needs && !(await hasTable(replaced, needs)) ? [] : read(replaced);
}

/** Gives what could not be read. */
export async function carryOver(replaced: Database, restored: Context): Promise<string[]> {
  const unread = [];
  for (const each of STEPS) {
    const rows = await rowsFor(each, replaced).catch(() => undefined);
    if (rows) await each.apply(restored, rows);
    else unread.push(each.what);
  }
  return unread;
}
