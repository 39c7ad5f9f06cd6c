import type { Write } from '../../base/runtime/write';
import { revokeMailedLinks } from '../../bookingLinks/links';
import { clients, type ClientRow } from '../../clients/clients';
import { addressFactOf, type AddressField } from '../../clients/contactFacts';
import type { LatestClients } from './impliedFacts';
import type { News } from './news';

const CHANNELS = { email: 'mail', phone: 'text' } as const;

/** Works out whose address is which, all as hashes. The empty one stands for none. */
class Addresses {
  /** For each client, those who were merged into them since the backup, and the stamp at which each came. */
  private readonly absorbed = new Map<string, { id: string; stamp: number }[]>();

  constructor(
    private readonly field: AddressField,
    private readonly news: News,
    private readonly backedUp: Map<string, string>,
  ) {
    for (const { subject: id } of news.of('merged'))
      for (const { value, stamp } of news.mergesOf(id))
        this.absorbed.set(value, [...(this.absorbed.get(value) ?? []), { id, stamp }]);
  }

  latest(clientId: string): string {
    return this.news.about(this.field, clientId)?.value ?? this.backedUp.get(clientId) ?? '';
  }

  /** Whether a client's latest address came with a merge, is a later entry that may be either's, or is their own. */
  private originOf(clientId: string): 'merge' | 'unsure' | 'own' {
    const changedAt = this.news.about(this.field, clientId)?.stamp ?? -1;
    const earlier = this.absorbed.get(clientId)?.filter(({ stamp }) => stamp <= changedAt) ?? [];
    const latest = this.latest(clientId);
    if (earlier.length === 0 || latest === this.backedUp.get(clientId)) return 'own';
    if (latest && earlier.some(({ id }) => this.latest(id) === latest)) return 'merge';
    // A correction belongs to the one whose address it replaced.
    return this.backedUp.get(clientId) ? 'own' : 'unsure';
  }

  /** The address that a client may have after the restore. */
  rightful(clientId: string): string {
    if (this.originOf(clientId) !== 'own') return '';
    // The address that they brought to someone who had none may have been corrected there.
    const wasReplaced = this.news
      .mergesOf(clientId)
      .some(
        ({ value, stamp }) =>
          this.backedUp.get(value) === '' &&
          (this.news.about(this.field, value)?.stamp ?? -1) > stamp &&
          this.originOf(value) !== 'merge' &&
          this.latest(value) !== this.latest(clientId),
      );
    return wasReplaced ? '' : this.latest(clientId);
  }
}

/** The text of each hash, as far as the replaced file has it. */
function textsOf({ practitionerId }: Write, field: AddressField, latest: LatestClients): Map<string, string> {
  const holders: Partial<ClientRow>[] = [...latest.merges, ...latest.clients];
  const texts = holders.flatMap((holder) => holder[field] ?? []);
  return new Map(texts.map((text) => [addressFactOf(practitionerId, field, text), text]));
}

async function endLinks(write: Write, field: AddressField, clientId: string): Promise<void> {
  if (field === 'email') await revokeMailedLinks(write, clientId);
  await write.db
    .deleteFrom('formLinks')
    .where('clientId', '=', clientId)
    .where('channel', '=', CHANNELS[field])
    .execute();
}

/**
 * Gives each client the address that they last had, and none that a merge brought. An address that is known to be
 * out of date may be a stranger's, so it goes even if the new one cannot be read. Gives a line for each that went.
 */
export async function reapplyAddresses(
  write: Write,
  field: AddressField,
  news: News,
  latest: LatestClients,
): Promise<string[]> {
  const hashOf = (client: ClientRow): string => addressFactOf(write.practitionerId, field, client[field]);
  const ids = [
    ...news.of(field).map(({ subject }) => subject),
    ...news.of('merged').flatMap(({ subject, value }) => [subject, value]),
  ];
  const involved: ClientRow[] = [];
  for (const id of new Set(ids)) involved.push(...[await clients.find(write, id)].filter((row) => !!row));
  if (involved.length === 0) return [];
  const addresses = new Addresses(field, news, new Map(involved.map((row) => [row.id, hashOf(row)])));
  const texts = textsOf(write, field, latest);

  const removed = [];
  for (const client of involved) {
    const rightful = addresses.rightful(client.id);
    const remainingId = news.mergesOf(client.id).at(-1)?.value ?? client.id;
    // A merge ends the links that went to an address which it did not keep.
    if (rightful !== hashOf(client) || addresses.latest(remainingId) !== hashOf(client))
      await endLinks(write, field, client.id);
    if (rightful === hashOf(client)) continue;
    const address = texts.get(rightful) ?? null;
    // Not through the table, which would keep this as the practitioner's own change and hold it against a later restore.
    await write.db.updateTable('clients').set(field, address).where('id', '=', client.id).execute();
    const wasCleared = news.about(field, client.id)?.value === '';
    if (!address && !wasCleared)
      removed.push(
        client[field]
          ? `${client.fullName} has no ${field} now, since ${client[field]} was replaced after the backup. Ask them for it.`
          : `${client.fullName} was given ${field === 'email' ? 'an email' : 'a phone'} after the backup. Ask them for it.`,
      );
  }
  return removed;
}
