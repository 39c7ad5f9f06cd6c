import { integer, text, type RowOf } from '../base/database/columns';
import { precompiledInsert } from '../base/database/precompiled';
import { declareTable, type Database, type Scope } from '../base/database/tables';
import { notFound } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { hashToken, newToken } from '../base/secrets';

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
  if (!link) throw notFound('booking');
  return link;
}

/** For an appointment that goes to another client: its links end, and what the first one typed goes. */
export async function revokeLinksOf({ db }: Scope, appointmentId: string): Promise<void> {
  for (const table of ['manageTokens', 'onlineBookings'] as const)
    await db.deleteFrom(table).where('appointmentId', '=', appointmentId).execute();
}

/** For a client whose address is replaced, since the old mailbox may be a stranger's. */
export async function revokeMailedLinks({ db }: Scope, clientId: string): Promise<void> {
  await db
    .deleteFrom('manageTokens')
    .where('clientId', '=', clientId)
    .where('channel', '<>', 'screen')
    .execute();
}
