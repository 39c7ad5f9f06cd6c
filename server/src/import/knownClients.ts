import { LIST_START, rowsAfter, type Position } from '../base/database/paging';
import type { Scope } from '../base/database/tables';
import { wasDeleted } from '../base/synced/deletions';
import type { ClientRow } from '../clients/clients';
import { mergedInto } from '../clients/merges';
import type { Contact, Person } from './entries';
import { markOf, NO_MARK } from './importedIds';
import type { ImportRun } from './importRun';
import { identityOf, isBare, likenessOf, Namesakes, type Identity } from './namesakes';
import { remarkOn } from './remarks';

const ROWS_PER_STEP = 1000;
const COLUMNS = ['id', 'fullName', 'phone', 'email', 'birthDate', 'createdAt'] as const;

interface Known {
  /** Null once they have been deleted. */
  id: string | null;
  identity: Identity;
  /** Two people of one file are never the same client. */
  isTaken?: boolean;
}

/** A client's id, or null for one whom this file brought before, and who has been deleted since. */
export type Match = string | null | undefined;

/** Many diaries leave out the middle names that the list of clients has. */
const withoutMiddle = (name: string): string => name.replace(/ .* /, ' ');

/** The practice's clients, archived and merged ones too, held for the length of one import. */
export class KnownClients {
  private readonly namesakes = new Namesakes<Known>();
  private readonly byId = new Map<string, Known>();
  /** By the person's row. */
  private readonly matches = new Map<number, Known | null | undefined>();
  private loadedTo: Position = LIST_START;

  constructor(private readonly run: ImportRun) {}

  /** Says whether more are left. */
  async loadSome({ db, practitionerId }: Scope): Promise<boolean> {
    const own = db.selectFrom('clients').select(COLUMNS).where('practitionerId', '=', practitionerId);
    const rows = await rowsAfter(own, 'createdAt', this.loadedTo, ROWS_PER_STEP).execute();
    for (const row of rows) this.remember(row.id, row);
    const last = rows[ROWS_PER_STEP - 1];
    if (last) {
      this.loadedTo = { time: last.createdAt, id: last.id };
      return true;
    }
    const merges = await db
      .selectFrom('clientMerges')
      .selectAll()
      .where('practitionerId', '=', practitionerId)
      .execute();
    for (const { formerId, clientId, fullName, email } of merges)
      this.remember(formerId, { fullName, email, phone: null, birthDate: null }).id = clientId;
    return false;
  }

  /** Takes in the clients that were added, merged or deleted by others after a stamp. */
  async catchUp(scope: Scope, stamp: number): Promise<void> {
    const { db, practitionerId } = scope;
    const since = <Table extends 'clients' | 'deletions'>(table: Table) =>
      db
        .selectFrom(table as 'clients')
        .where('practitionerId', '=', practitionerId)
        .where('stamp', '>', stamp);
    for (const row of await since('clients').select(COLUMNS).execute())
      if (!this.byId.has(row.id)) this.remember(row.id, row);
    for (const { id } of await since('deletions').select('id').execute()) {
      if (!this.byId.has(id)) continue;
      const remaining = await mergedInto(scope, id);
      for (const known of this.byId.values())
        if (known.id === id) known.id = remaining === id ? null : remaining;
    }
  }

  nameOf(id: string): string | undefined {
    return this.byId.get(id)?.identity.name;
  }

  /** Undefined for somebody new. */
  async find(scope: Scope, person: Person): Promise<Match> {
    if (!this.matches.has(person.row)) this.matches.set(person.row, await this.search(scope, person));
    return this.found(person);
  }

  /** For a person whom `find` has been asked about. */
  found(person: Person): Match {
    const known = this.matches.get(person.row);
    return known && known.id;
  }

  /** Whether somebody who is not in the file has this person's name. */
  hasStoredNamesake(person: Person): boolean {
    const identity = identityOf(person);
    const namesakes = this.namesakes.of(identity, withoutMiddle(identity.name));
    return !person.hasNamesake && namesakes.some((each) => each.id && each.identity.name === identity.name);
  }

  added(person: Person, id: ClientRow['id']): void {
    const known = { id, identity: identityOf(person), isTaken: true };
    this.byId.set(id, known);
    this.matches.set(person.row, known);
  }

  private remember(id: string, contact: Contact): Known {
    const known: Known = { id, identity: identityOf(contact) };
    this.byId.set(id, known);
    this.namesakes.add(known, withoutMiddle(known.identity.name));
    return known;
  }

  private async search(scope: Scope, person: Person): Promise<Known | null | undefined> {
    const { ofSameFile } = this.run;
    const ids = [person.ref ?? '', ...ofSameFile.map((earlier) => earlier.ids.ofClient(person))];
    const known = ids.map((id) => this.byId.get(id)).find(Boolean) ?? this.namesakeOf(person);
    if (known) return Object.assign(known, { isTaken: true });
    for (const earlier of ofSameFile)
      if (earlier.stands && (await wasDeleted(scope.db, 'clients', earlier.ids.ofClient(person))))
        return null;
    return undefined;
  }

  private namesakeOf(person: Person): Known | undefined {
    const identity = identityOf(person);
    const short = withoutMiddle(identity.name);
    const namesakes = this.namesakes.of(identity, short).filter(({ id, isTaken }) => id && !isTaken);
    const mark = namesakes.length > 0 ? markOf(person.ref) : NO_MARK;
    const isMarked = ({ id }: Known): boolean =>
      mark !== NO_MARK && this.run.wasImported(id!) && !id!.endsWith(NO_MARK);
    const marked = namesakes.filter((each) => isMarked(each) && each.id!.endsWith(mark));
    if (marked.length === 1) return marked[0];

    // Two numbers can have one mark, and then the details decide.
    const free =
      marked.length > 0 ? marked : namesakes.filter((each) => !(person.hasNamesake && isMarked(each)));
    const named = free.filter((each) => each.identity.name === identity.name);
    const same = named.find((each) => likenessOf(each.identity, identity) === 'same');
    if (same) return same;

    const isDiary = this.run.reading.kind === 'appointments';
    const lacksMiddle = (each: Known): boolean =>
      isDiary ? identity.name === short : each.identity.name === short && isBare(each.identity);
    const possible = (named.length > 0 ? named : free.filter(lacksMiddle)).filter(
      (each) =>
        likenessOf(each.identity, identity) !== 'different' &&
        // This client's details may be those of the file's other person of that name.
        !(person.hasNamesake && !isBare(identity) && !isBare(each.identity)),
    );
    if (new Set(possible.map(({ id }) => id)).size > 1 && isDiary)
      this.run.warn(
        remarkOn(
          person.row,
          'Several clients have this name. The one added first was taken.',
          person.fullName,
        ),
      );
    return possible[0];
  }
}
