import { DAY_MS, dialledPartsOf } from '@wellness/core';
import { integer, nullable, text, type RowOf } from '../base/database/columns';
import { declareTable, type Database } from '../base/database/tables';
import { ClientRefusal, type Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { hashToken, newToken } from '../base/secrets';
import { clients, type ClientRow } from '../clients/clients';
import { forms, formWordings, type FormRow, type WordingRow } from './forms';

export const FORM_LINK_DAYS = 30;
/** For one client, form and channel. A further link ends the oldest. */
const MAX_LINKS = 10;

type Channel = 'mail' | 'text' | 'inPerson';

const columns = {
  tokenHash: text(),
  practitionerId: text(),
  clientId: text(),
  formId: text(),
  /** The form's version when the link was made. */
  formVersion: integer(),
  channel: text<Channel>(),
  /** A hash of the email or phone that the link went to. */
  addressHash: nullable(text()),
  responses: integer(),
  /** A hash of the last answers that the link took, to know them if they are sent again. */
  lastSentHash: nullable(text()),
  /** The stamp at which it was made. */
  sequence: integer(),
  createdAt: integer(),
  expiresAt: integer(),
};
type FormLinkRow = RowOf<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    formLinks: FormLinkRow;
  }
}

/** The private links with which a client fills in one form. */
export const formLinks = declareTable({
  name: 'formLinks',
  columns,
  whenClientIsErased: { foundBy: 'clientId', erase: 'row' },
});

export function addressFor(
  channel: Channel,
  { email, phone }: Pick<ClientRow, 'email' | 'phone'>,
): string | null {
  return { mail: email, text: phone && dialledPartsOf(phone).number, inPerson: null }[channel];
}

/** It is salted with the token, which is not stored, so the row does not give the address away. */
function addressHashOf(token: string, channel: Channel, client: ClientRow): string | null {
  const address = addressFor(channel, client);
  return address && hashToken(`${token} ${address}`);
}

/** No booking page is called "f", since a slug has at least three letters. */
export const formPathOf = (formToken: string): string => `/book/f/${formToken}`;

interface LinkRequest {
  client: ClientRow;
  form: FormRow;
  channel: Channel;
  /** The start of the visit that it is for. It lasts beyond that. */
  neededAt?: number;
}

export async function issueFormLink(
  { db, practitionerId, stamp, now }: Write,
  { client, form, channel, neededAt = now }: LinkRequest,
): Promise<{ formToken: string; expiresAt: number }> {
  const formToken = newToken();
  const expiresAt = neededAt + FORM_LINK_DAYS * DAY_MS;
  const key = { clientId: client.id, formId: form.id, channel };
  const earlier = await db
    .selectFrom('formLinks')
    .select(['tokenHash', 'sequence'])
    .where(({ and }) => and(key))
    .execute();
  for (const { tokenHash } of earlier.sort((a, b) => b.sequence - a.sequence).slice(MAX_LINKS - 1))
    await db.deleteFrom('formLinks').where('tokenHash', '=', tokenHash).execute();
  await db
    .insertInto('formLinks')
    .values({
      ...key,
      practitionerId,
      tokenHash: hashToken(formToken),
      addressHash: addressHashOf(formToken, channel, client),
      formVersion: form.version,
      responses: 0,
      sequence: stamp,
      createdAt: now,
      expiresAt,
    })
    .execute();
  return { formToken, expiresAt };
}

/** A version of a link's form, if it is still kept and the link can have shown it. */
export async function wordingShownBy(
  db: Database,
  { practitionerId, formId, formVersion }: FormLinkRow,
  version: number,
): Promise<WordingRow | undefined> {
  if (version < formVersion) return undefined;
  const ofForm = formWordings.select({ db, practitionerId }).where('formId', '=', formId);
  return ofForm.where('version', '=', version).executeTakeFirst();
}

export interface FollowedLink {
  link: FormLinkRow;
  client: ClientRow;
  form: FormRow;
}

export const linkHasEnded = (): Refusal =>
  new ClientRefusal('not_found', (say) => say('refusal.formLinkEnded'));

/**
 * A link works only while the client's record has the address that it went to, which may have been a stranger's.
 * Checking that here covers every way in which an address changes: an edit, a merge or an import.
 */
export async function followFormLink(db: Database, formToken: string, now: number): Promise<FollowedLink> {
  const link = await db
    .selectFrom('formLinks')
    .selectAll()
    .where('tokenHash', '=', hashToken(formToken))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!link) throw linkHasEnded();
  const scope = { db, practitionerId: link.practitionerId };
  const [client, form] = [await clients.find(scope, link.clientId), await forms.find(scope, link.formId)];
  if (!client || !form || addressHashOf(formToken, link.channel, client) !== link.addressHash)
    throw linkHasEnded();
  return { link, client, form };
}
