import type { FieldChange } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import { clients } from '../clients/clients';
import type { Additions } from './additions';
import type { ClientMatches } from './clientMatches';
import { contactTextOf, noteLinesOf, saidBy, type Described } from './clientSources';
import { addClientNote, ClientUpdater } from './clientUpdater';
import { DELETED_SINCE } from './deletedClients';
import type { ClientEntry, VisitEntry } from './entries';
import type { ImportRun, RowDescription } from './importRun';
import { excerptOf, remarkOn } from './remarks';

export function describePerson(person: Described | null): RowDescription {
  const { fullName = null, phone = null, email = null, birthDate = null } = person ?? {};
  const { alert = null, address = null, notes = [] } = person ?? {};
  const note = excerptOf(notes.join('\n')) || null;
  return { fullName, phone, email, birthDate, alert, address, note, visit: null };
}

/** Adds a file's people as clients, or brings up to date the clients that they turn out to be. */
export class ClientWriter {
  private readonly updater: ClientUpdater;

  constructor(
    private readonly run: ImportRun,
    private readonly matches: ClientMatches,
  ) {
    this.updater = new ClientUpdater(run, matches);
  }

  async plan(scope: Scope, entries: ClientEntry[], additions: Additions): Promise<void> {
    const changes = await this.updater.plan(scope, entries, additions);
    for (const entry of entries) {
      const known = this.matches.of(entry);
      if (!known) this.add(entry, additions);
      const outcome = !known
        ? 'added'
        : known.id
          ? 'existing'
          : remarkOn(entry.row, DELETED_SINCE, entry.fullName);
      this.run.settle(entry, outcome, () => describePerson(entry), changes.get(entry));
    }
  }

  /** For the people of a diary, who have no rows of their own to be settled. */
  async updateFrom(scope: Scope, entries: VisitEntry[], additions: Additions): Promise<void> {
    const people = [...new Set(entries.flatMap(({ person }) => person ?? []))];
    for (const [person, changes] of await this.updater.plan(scope, people, additions))
      if (changes.length > 0) this.show(person, changes);
  }

  add(person: Described, additions: Additions): string {
    const { run } = this;
    const id = run.ids.ofClient(person);
    const noteCount = addClientNote(run, additions, person, noteLinesOf(person), id);
    additions.add(clients, id, { ...person, noteCount, createdAt: run.now });
    additions.addClientSource({
      id,
      clientId: id,
      firstClientId: id,
      kind: run.reading.kind,
      ref: person.ref,
      isImported: 1,
      firstCalled: contactTextOf(person),
      said: JSON.stringify(saidBy(person)),
      fileStamp: run.fileStamp,
    });
    if (this.matches.hasStoredNamesake(person)) {
      const reason =
        'A client of this name has other details, so this one is separate. Merge them if they are one.';
      run.warn(remarkOn(person.row, reason, person.fullName));
    }
    this.matches.added(person, id);
    this.updater.skip(person);
    run.counts.clientsAdded++;
    run.warn(...person.warnings);
    return id;
  }

  private show(person: Described, changes: FieldChange[]): void {
    const { row } = person;
    if (changes.some(({ applied }) => !applied)) this.run.counts.notApplied++;
    const group = changes.some(({ applied }) => applied) ? 'changed' : 'notApplied';
    this.run.shown.offer(group, row, () => ({
      ...describePerson(person),
      row,
      outcome: 'existing',
      changes,
    }));
  }
}
