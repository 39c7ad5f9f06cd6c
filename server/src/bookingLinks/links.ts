import { sql, type Expression, type SqlBool } from 'kysely';
import { integer, text, type RowOf } from '../base/database/columns';
import { precompiledInsert } from '../base/database/precompiled';
import { declareTable, type Database } from '../base/database/tables';
import { ClientRefusal, type Refusal } from '../base/refusal';
import { keepFacts } from '../base/runtime/keepFacts';
import type { Write } from '../base/runtime/write';
import { hashToken, newToken } from '../base/secrets';

export const noSuchBooking = (): Refusal => new ClientRefusal('not_found', (say) => say('refusal.noBooking'));

const columns = {
  tokenHash: text(),
  practitionerId: text(),
  appointmentId: text(),
  clientId: text(),
  /** Anyone can get a link on screen by typing a name and an email. Only one that was mailed proves who holds it. */
  channel: text<'screen' | 'mail' | 'unknown'>(),
  createdAt: integer(),
};
export type LinkRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    manageTokens: LinkRow;
  }
}

/** The private links with which clients see, move and cancel one booking. */
export const links = declareTable({
  name: 'manageTokens',
  columns,
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
});

const insertLink = precompiledInsert<LinkRow>(links);

/** Only hashes are stored, so each mail gets a link of its own. All of a booking's links work. */
export async function issueLink(
  { db, practitionerId, now }: Write,
  link: Pick<LinkRow, 'appointmentId' | 'clientId' | 'channel'>,
): Promise<string> {
  const token = newToken();
  await insertLink(db, { ...link, tokenHash: hashToken(token), practitionerId, createdAt: now });
  return token;
}

export async function getLink(db: Database, token: string): Promise<LinkRow> {
  const link = await db
    .selectFrom('manageTokens')
    .selectAll()
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!link) throw noSuchBooking();
  return link;
}

/** Every revoking goes through here, so that no restore brings a link back. */
export async function revokeLinks(write: Write, which: Expression<SqlBool>): Promise<void> {
  const revoked = await write.db
    .deleteFrom('manageTokens')
    .where(which)
    .returning('tokenHash as subject')
    .execute();
  await keepFacts(write, 'revokedLink', revoked);
}

/** For an appointment that goes to another client: its links end, and what the first one typed goes. */
export async function revokeLinksOf(write: Write, appointmentId: string): Promise<void> {
  await revokeLinks(write, sql`"appointmentId" = ${appointmentId}`);
  await write.db.deleteFrom('onlineBookings').where('appointmentId', '=', appointmentId).execute();
}

/** For a client whose address is replaced, since the old mailbox may be a stranger's. */
export function revokeMailedLinks(write: Write, clientId: string): Promise<void> {
  return revokeLinks(write, sql`"clientId" = ${clientId} and channel <> 'screen'`);
}

/** For a booking whose typist has corrected whom it is for. Their own links go on working, and the mailed ones end. */
export async function passLinksTo(write: Write, appointmentId: string, clientId: string): Promise<void> {
  await revokeLinks(write, sql`"appointmentId" = ${appointmentId} and channel <> 'screen'`);
  await write.db
    .updateTable('manageTokens')
    .set({ clientId })
    .where('appointmentId', '=', appointmentId)
    .execute();
}
