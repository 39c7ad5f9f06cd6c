import { getPractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { notFound } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import { writePractice } from '../base/runtime/writePractice';
import { getLink } from '../bookingLinks/links';
import { clients, wantsMail, type ClientRow } from '../clients/clients';
import { setOptOut } from '../clients/mailChoice';

export interface MailPreference {
  practitioner: PractitionerRow;
  messages: boolean;
}

/** Only a mailed link proves that its holder is the client. It does so even if the booking has gone to another. */
async function clientOfMailedLink(db: Database, manageToken: string): Promise<ClientRow> {
  const { practitionerId, clientId, channel } = await getLink(db, manageToken);
  if (channel !== 'mail') throw notFound('page');
  return clients.get({ db, practitionerId }, clientId);
}

export async function mailPreferenceOf(db: Database, manageToken: string): Promise<MailPreference> {
  const client = await clientOfMailedLink(db, manageToken);
  const { practitionerId } = client;
  return { practitioner: await getPractitioner({ db, practitionerId }), messages: wantsMail(client) };
}

export async function setMailPreference(
  context: Context,
  manageToken: string,
  messages: boolean,
): Promise<void> {
  const { practitionerId } = await clientOfMailedLink(context.db, manageToken);
  await writePractice({ context, practitionerId, actor: 'client', evenIfClosed: true }, async (write) => {
    const client = await clientOfMailedLink(write.db, manageToken);
    // A mailed link ends when the record's address changes, so this is the address that it went to.
    if (client.email) await setOptOut(write, client.email, !messages);
    if (messages && !client.messages) await clients.revise(write, client, { messages });
  });
}
