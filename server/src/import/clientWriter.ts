import { KEPT_DETAILS_HEADINGS } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { clients, type ClientRow } from '../clients/clients';
import type { Additions, ClientChanges } from './additions';
import type { ClientDetails, ClientEntry, Person } from './entries';
import { notePartsOf, type ImportRun } from './importRun';
import type { KnownClients } from './knownClients';
import { remarkOn } from './remarks';

type Described = Person & Partial<ClientDetails>;

const TEXT_FIELDS = [
  'phone',
  'email',
  'birthDate',
  'address',
  'emergencyContact',
  'alert',
  'preferences',
] as const;

export const DELETED_SINCE = 'An earlier import of this file added this client, who has been deleted since.';

/** Adds a file's people as clients, and their details to the clients that they turn out to be. */
export class ClientWriter {
  constructor(
    private readonly run: ImportRun,
    private readonly known: KnownClients,
  ) {}

  async plan(scope: Scope, entries: ClientEntry[], additions: Additions): Promise<void> {
    const existing = new Map<Described, string>();
    for (const entry of entries) {
      const { row, fullName, phone, email, birthDate, notes } = entry;
      const id = await this.known.find(scope, entry);
      if (id) existing.set(entry, id);
      if (id === undefined) this.add(entry, additions);
      const outcome = id === null ? remarkOn(row, DELETED_SINCE, fullName) : id ? 'existing' : 'added';
      this.run.settle(row, outcome, () => {
        return {
          fullName,
          phone,
          email,
          birthDate,
          note: notes.join('\n').slice(0, 200) || null,
          visit: null,
        };
      });
    }
    await this.complete(scope, existing, additions);
  }

  add(person: Described, additions: Additions): string {
    const { run } = this;
    const id = run.ids.ofClient(person);
    const noteCount = run.addNotes(additions, person.row, noteOf(person), { clientId: id });
    additions.add(clients, id, { ...person, noteCount, createdAt: run.now });
    if (this.known.hasStoredNamesake(person)) {
      const reason =
        'A client of this name has other details, so this one is separate. Merge them if they are one.';
      run.warn(remarkOn(person.row, reason, person.fullName));
    }
    this.known.added(person, id);
    run.counts.clientsAdded++;
    run.warn(...person.warnings);
    return id;
  }

  /**
   * A diary often brings clients by name alone, and their list comes after it. So the blanks of a client whom an
   * import added, and nobody has edited, are filled. What the practitioner has typed is never touched.
   */
  async complete(scope: Scope, people: Map<Described, string>, additions: Additions): Promise<void> {
    if (people.size === 0) return;
    const { run } = this;
    const stored = await scope.db
      .selectFrom('clients')
      .selectAll()
      .where('id', 'in', [...people.values()])
      .execute();
    const byId = new Map(stored.map((client) => [client.id, client]));
    for (const [person, id] of people) {
      const client = byId.get(id);
      byId.delete(id);
      if (!client || run.ofSameFile.some(({ ids }) => ids.ofClient(person) === id)) continue;
      const changes = blanksFilled(client, person);
      const note = await unlessNoted(scope, client, noteOf(person));
      if (!note && Object.keys(changes).length === 0) continue;
      if (client.version > 1 || !run.wasImported(id)) {
        const reason = 'This client is already here, and stays as they are. The file has more about them.';
        run.warn(remarkOn(person.row, reason, person.fullName));
        continue;
      }
      if (run.addNotes(additions, person.row, note, { clientId: id }) > 0) {
        run.toRecount.add(id);
        run.warn(...person.warnings);
      }
      additions.change(client, changes, run.ids.ofRow(person.row));
      run.counts.clientsFilled++;
    }
  }
}

/** Without a heading, a stray cell would pass for the client's latest progress note. */
function noteOf({ notes, hasWrittenNote }: Person): string {
  return (hasWrittenNote || notes.length === 0 ? notes : [KEPT_DETAILS_HEADINGS.import, ...notes]).join('\n');
}

async function unlessNoted({ db }: Scope, { id, noteCount }: ClientRow, text: string): Promise<string> {
  if (!text || noteCount === 0) return text;
  const theirs = db.selectFrom('progressNotes').select('id').where('clientId', '=', id);
  return (await theirs.where('body', '=', notePartsOf(text)[0] ?? '').executeTakeFirst()) ? '' : text;
}

function blanksFilled(client: ClientRow, person: Described): ClientChanges {
  const changes: ClientChanges = {};
  for (const field of TEXT_FIELDS)
    if (client[field] === null && person[field]) changes[field] = person[field];
  if (client.messages && person.messages === false) changes.messages = false;
  return changes;
}
