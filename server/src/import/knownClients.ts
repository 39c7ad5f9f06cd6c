import { sql } from 'kysely';
import { LIST_START, rowsAfter, type Position } from '../base/database/paging';
import type { Scope } from '../base/database/tables';
import { mergedInto } from '../clients/merges';
import { identitiesIn } from './clientSources';
import { pushTo } from './groupBy';
import { identityOf, Namesakes, withoutMiddle, type Identity } from './namesakes';

const ROWS_PER_STEP = 1000;
const COLUMNS = ['id', 'fullName', 'phone', 'email', 'birthDate', 'createdAt'] as const;

/** A client, or one who was merged away, whom a file can still name apart. */
export interface Known {
  firstId: string;
  /** Under which they are kept now. Null once they have been deleted. */
  id: string | null;
  /** The client's name and details as they are here, and then as files have had them. */
  identities: Identity[];
  /** Their ids in the products that wrote those files. */
  refs: string[];
  /** Two people of one file are never the same client. */
  isTaken?: boolean;
}

export interface Alias {
  known: Known;
  identity: Identity;
}

const isAlike = (one: Identity, other: Identity): boolean =>
  one.name === other.name &&
  one.email === other.email &&
  one.phoneEnding === other.phoneEnding &&
  one.birthDate === other.birthDate;

const searchKeysOf = ({ name, email, phoneEnding }: Identity): string[] =>
  [...name.split(' '), email, phoneEnding].flatMap((key) => key ?? []);

/** The practice's clients, archived and merged ones too, under all that they have been called. Held for one import. */
export class KnownClients {
  readonly byId = new Map<string, Known>();
  readonly byRef = new Map<string, Known[]>();
  /** Clients who were imported and then edited before sources were kept, so that their first name is not known. */
  readonly untraced = new Set<Known>();
  private readonly untracedByKey = new Map<string, Known[]>();
  private readonly namesakes = new Namesakes<Alias>();
  private clientsAfter: Position | null = LIST_START;
  private sourcesAfter = '';

  /** Says whether more are left. */
  async loadSome(scope: Scope): Promise<boolean> {
    if (!this.clientsAfter) return this.loadSources(scope);
    const { db, practitionerId } = scope;
    const own = db.selectFrom('clients').select(COLUMNS).where('practitionerId', '=', practitionerId);
    const rows = await rowsAfter(own, 'createdAt', this.clientsAfter, ROWS_PER_STEP).execute();
    for (const row of rows) this.remember(row.id, identityOf(row));
    const last = rows[ROWS_PER_STEP - 1];
    this.clientsAfter = last ? { time: last.createdAt, id: last.id } : null;
    if (last) return true;
    const merges = await db
      .selectFrom('clientMerges')
      .selectAll()
      .where('practitionerId', '=', practitionerId)
      .execute();
    for (const { formerId, clientId, fullName, email } of merges)
      this.remember(formerId, identityOf({ fullName, email, phone: null, birthDate: null })).id = clientId;
    return this.loadSources(scope);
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
      if (!this.byId.has(row.id)) this.remember(row.id, identityOf(row));
    for (const { id } of await since('deletions').select('id').execute()) {
      if (!this.byId.has(id)) continue;
      const remaining = await mergedInto(scope, id);
      for (const known of this.byId.values())
        if (known.id === id) known.id = remaining === id ? null : remaining;
    }
  }

  /** The clients with a person's name, with or without a middle one, the first added first. */
  namesakesOf(identity: Identity): Alias[] {
    return this.namesakes.of(identity, withoutMiddle(identity.name)).filter(({ known }) => known.id);
  }

  /** The untraced clients who share a word of their name, or an address, with somebody. */
  untracedLike(identity: Identity): Known[] {
    return [...new Set(searchKeysOf(identity).flatMap((key) => this.untracedByKey.get(key) ?? []))];
  }

  private async loadSources({ db, practitionerId }: Scope): Promise<boolean> {
    const sources = await db
      .selectFrom('clientSources')
      .selectAll()
      .where('practitionerId', '=', practitionerId)
      .where('id', '>', this.sourcesAfter)
      .orderBy('id')
      .limit(sql.lit(ROWS_PER_STEP))
      .execute();
    for (const source of sources) {
      const known = this.byId.get(source.firstClientId);
      if (!known) continue;
      for (const identity of identitiesIn(source)) this.remember(known.firstId, { ...identity, ref: null });
      if (source.ref && !known.refs.includes(source.ref)) {
        known.refs.push(source.ref);
        pushTo(this.byRef, source.ref, known);
      }
      if (source.firstCalled !== null) continue;
      this.untraced.add(known);
      for (const key of searchKeysOf(known.identities[0]!)) pushTo(this.untracedByKey, key, known);
    }
    this.sourcesAfter = sources[ROWS_PER_STEP - 1]?.id ?? '';
    return this.sourcesAfter !== '';
  }

  private remember(id: string, identity: Identity): Known {
    const known = this.byId.get(id) ?? { firstId: id, id, identities: [], refs: [] };
    this.byId.set(id, known);
    if (known.identities.some((other) => isAlike(other, identity))) return known;
    known.identities.push(identity);
    this.namesakes.add({ known, identity }, withoutMiddle(identity.name));
    return known;
  }
}
