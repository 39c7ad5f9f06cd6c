import type { Scope } from '../base/database/tables';
import { keepFacts } from '../base/runtime/keepFacts';
import type { Write } from '../base/runtime/write';
import { hashToken } from '../base/secrets';
import type { ClientRow } from '../clients/clients';
import { identitiesIn } from './clientSources';
import type { Person } from './entries';
import { pushTo } from './groupBy';
import { identityOf, likenessOf, withoutMiddle, type Identity } from './namesakes';

export const DELETED_SINCE =
  'You deleted this client after an earlier import. To have them back, add them by hand.';

const FIELDS = ['name', 'ref', 'email', 'phoneEnding', 'birthDate'] as const;
const HASH_LENGTH = 16;

/** Each part is hashed apart, so that a changed phone still matches. The account's random id is the salt. */
function hashed(practitionerId: string, identity: Identity): Identity {
  const name = withoutMiddle(identity.name);
  // There are so few dates that one on its own could be found by trying them all.
  const plain = { ...identity, name, birthDate: identity.birthDate && `${name} ${identity.birthDate}` };
  return identityFrom(
    FIELDS.map((field) =>
      plain[field] ? hashToken(`${practitionerId} ${field} ${plain[field]}`).slice(0, HASH_LENGTH) : '',
    ),
  );
}

const identityFrom = (parts: string[]): Identity =>
  Object.fromEntries(FIELDS.map((field, index) => [field, parts[index] || null])) as unknown as Identity;

/** For a client who is about to be erased. If a file has named them, hashes keep the next one from bringing them back. */
export async function keepOutOfImports(write: Write, client: ClientRow): Promise<void> {
  const sources = await write.db
    .selectFrom('clientSources')
    .selectAll()
    .where('clientId', '=', client.id)
    .execute();
  const subjects = sources
    .flatMap((source) => [...identitiesIn(source), identityOf(client, source.ref)])
    .map((identity) => hashed(write.practitionerId, identity))
    .map((identity) => FIELDS.map((field) => identity[field]).join('.'));
  await keepFacts(
    write,
    'deletedImport',
    [...new Set(subjects)].map((subject) => ({ subject })),
  );
}

/** The clients whom a file has named, and who were deleted afterwards. */
export class DeletedClients {
  /** By the hash of their name, and by that of their id in the old product. */
  private readonly byHash = new Map<string, Identity[]>();

  constructor(private readonly practitionerId: string) {}

  async load({ db, practitionerId }: Scope): Promise<void> {
    const facts = await db
      .selectFrom('lastingFacts')
      .select('subject')
      .where('practitionerId', '=', practitionerId)
      .where('kind', '=', 'deletedImport')
      .execute();
    for (const { subject } of facts) {
      const identity = identityFrom(subject.split('.'));
      for (const key of [identity.name, identity.ref]) if (key) pushTo(this.byHash, key, identity);
    }
  }

  likenessTo(person: Person): 'same' | 'possible' | undefined {
    if (this.byHash.size === 0) return undefined;
    const identity = hashed(this.practitionerId, identityOf(person, person.ref));
    const byDetails = (other: Identity) => likenessOf({ ...other, ref: null }, identity);
    // Another product gives the same ids to other people, so an id alone proves nothing.
    const withTheirId = this.byHash.get(identity.ref ?? '') ?? [];
    if (withTheirId.some((other) => other.name === identity.name || byDetails(other) === 'same'))
      return 'same';
    const likenesses = (this.byHash.get(identity.name) ?? []).map((other) =>
      person.hasNamesake ? likenessOf(other, identity) : byDetails(other),
    );
    if (likenesses.includes('same')) return 'same';
    return likenesses.includes('possible') && !likenesses.includes('different') ? 'possible' : undefined;
  }
}
