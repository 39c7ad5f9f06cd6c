import { deserialize } from 'node:v8';
import type { Scope } from '../base/database/tables';
import { DeletedClients } from './deletedClients';
import type { ClientEntry, Person, VisitEntry } from './entries';
import { ImportedIds, markOf, NO_MARK } from './importedIds';
import type { ImportRun } from './importRun';
import type { Alias, Known, KnownClients } from './knownClients';
import {
  identityOf,
  isBare,
  isSpelledAlike,
  likenessOf,
  shareAWord,
  withoutMiddle,
  type Identity,
} from './namesakes';
import { remarkOn } from './remarks';

const DELETED: Known = { firstId: '', id: null, identities: [], refs: [] };

const firstWordOf = (name: string): string => name.split(' ', 1)[0]!;

/** Says which client each person of a file is. */
export class ClientMatches {
  /** The client that each person is, by the person's row. Undefined for somebody new. */
  private readonly matches = new Map<number, Known | undefined>();
  private readonly deleted: DeletedClients;
  /** Of imports that kept no sources, nothing else is left of a deleted client. */
  private readonly deletedIds = new Set<string>();
  private readonly withoutSources: ImportedIds[];
  private namesInFile?: Set<string>;

  constructor(
    private readonly run: ImportRun,
    readonly known: KnownClients,
  ) {
    this.deleted = new DeletedClients(run.practitioner.id);
    this.withoutSources = run.earlier
      .filter(({ keptSources, state }) => !keptSources && state === 'done')
      .map(({ idPrefix }) => new ImportedIds(idPrefix));
  }

  async load(scope: Scope): Promise<void> {
    await this.deleted.load(scope);
    const deletions = scope.db.selectFrom('deletions').select('id').where('resource', '=', 'clients');
    for (const ids of this.withoutSources)
      for (const { id } of await deletions.where(ids.owns()).execute()) this.deletedIds.add(id);
  }

  /** Undefined for somebody new. A client who has been deleted has no `id`. */
  of(person: Person): Known | undefined {
    if (!this.matches.has(person.row)) this.take(person, this.search(person));
    return this.matches.get(person.row);
  }

  /** Whether a person is a client who was deleted, and has been added by hand again. */
  hasReturned(person: Person): boolean {
    return !!this.of(person)?.id && !!this.deleted.likenessTo(person);
  }

  /** Whether somebody who is not in the file has this person's name. */
  hasStoredNamesake(person: Person): boolean {
    const identity = identityOf(person);
    return (
      !person.hasNamesake &&
      this.known.namesakesOf(identity).some((each) => each.identity.name === identity.name)
    );
  }

  added(person: Person, id: string): void {
    const known = { firstId: id, id, identities: [identityOf(person)], refs: [] };
    this.known.byId.set(id, known);
    this.take(person, known);
  }

  /**
   * For a new person whose very visit an import without sources has brought, and which is now this client's, or
   * nobody's. They have then been renamed here, or deleted.
   */
  traceByVisit(person: Person, clientId: string | null): void {
    const known = clientId === null ? DELETED : this.known.byId.get(clientId);
    if (known === DELETED) this.take(person, known);
    else if (known && this.known.untraced.has(known) && this.mayBeRenamed(known))
      this.take(person, this.guessed(person, known));
  }

  private take(person: Person, known: Known | undefined): void {
    if (known?.id) known.isTaken = true;
    this.matches.set(person.row, known);
  }

  /** The surest sign first. */
  private search(person: Person): Known | undefined {
    const { byId, byRef } = this.known;
    const identity = identityOf(person);
    const idsInSameFile = this.run.ofSameFile.map((ids) => ids.ofClient(person));
    const withTheirRef = (byRef.get(person.ref ?? '') ?? []).filter(({ id, isTaken }) => id && !isTaken);
    const namesakes = this.known.namesakesOf(identity).filter(({ known }) => !known.isTaken);
    const sure =
      [person.ref ?? '', ...idsInSameFile].map((id) => byId.get(id)).find(Boolean) ??
      withTheirRef.find(({ identities }) => identities.some(({ name }) => name === identity.name)) ??
      this.sureNamesake(person, identity, namesakes);
    if (sure) return sure;
    const likeDeleted = this.deleted.likenessTo(person);
    if (likeDeleted === 'same') return DELETED;
    const likely =
      this.possibleNamesake(person, identity, namesakes) ??
      withTheirRef.find((known) => this.isRenamedInFile(known, identity)) ??
      this.renamedHere(person, identity);
    if (likely) return likely;
    // An id holds the row and a mark of the person's number, and both agree by chance once in thousands.
    const formerIds = person.ref ? this.withoutSources.map((ids) => ids.ofClient(person)) : [];
    return likeDeleted || [...idsInSameFile, ...formerIds].some((id) => this.deletedIds.has(id))
      ? DELETED
      : undefined;
  }

  /** Whether a client has this person's number. Undefined if either has none. Without a source, its mark tells. */
  private hasRefOf({ ref }: Person, { refs, firstId }: Known): boolean | undefined {
    if (!ref) return undefined;
    if (refs.length > 0) return refs.includes(ref);
    return this.run.importOf(firstId) && !firstId.endsWith(NO_MARK)
      ? firstId.endsWith(markOf(ref))
      : undefined;
  }

  /** Another product numbers its clients anew, so a different number counts only between namesakes of one file. */
  private notRuledOut(person: Person, namesakes: Alias[]): Alias[] {
    const numbered = namesakes.filter(({ known }) => this.hasRefOf(person, known));
    if (numbered.length > 0) return numbered;
    return namesakes.filter(({ known }) => !(person.hasNamesake && this.hasRefOf(person, known) === false));
  }

  private sureNamesake(person: Person, identity: Identity, namesakes: Alias[]): Known | undefined {
    const left = this.notRuledOut(person, namesakes);
    const [first, second] = new Set(left.map(({ known }) => known));
    if (first && !second && this.hasRefOf(person, first)) return first;
    return left.find(
      (each) => each.identity.name === identity.name && likenessOf(each.identity, identity) === 'same',
    )?.known;
  }

  private possibleNamesake(person: Person, identity: Identity, namesakes: Alias[]): Known | undefined {
    const short = withoutMiddle(identity.name);
    const isDiary = this.run.reading.kind === 'appointments';
    const left = this.notRuledOut(person, namesakes);
    const named = left.filter((each) => each.identity.name === identity.name);
    const lacksMiddle = (each: Alias): boolean =>
      isDiary ? identity.name === short : each.identity.name === short && isBare(each.identity);
    const mayBe = (other: Identity): boolean =>
      likenessOf(other, identity) !== 'different' &&
      // This client's details may be those of the file's other person of that name.
      !(person.hasNamesake && !isBare(identity) && !isBare(other));
    const possible = (named.length > 0 ? named : left.filter(lacksMiddle)).filter(
      // A name that a diary once gave alone must not stand for everyone who has it.
      (each) => mayBe(each.identity) && (!isBare(each.identity) || each.known.identities.every(mayBe)),
    );
    if (new Set(possible.map(({ known }) => known.id)).size > 1 && isDiary)
      this.run.warn(
        remarkOn(
          person.row,
          'Several clients have this name. The one added first was taken.',
          person.fullName,
        ),
      );
    return possible[0]?.known;
  }

  /** For a client with the person's number, which another product may have given to somebody else. */
  private isRenamedInFile(known: Known, identity: Identity): boolean {
    const isLike = (other: Identity): boolean => {
      const likeness = likenessOf(other, identity);
      const isNamedAlike = shareAWord(other.name, identity.name) || isSpelledAlike(other.name, identity.name);
      return likeness === 'same' || (likeness === 'possible' && isNamedAlike);
    };
    return known.identities.some(isLike) && this.mayBeRenamed(known);
  }

  /** A family shares a last name and an address, so those alone never make somebody an untraced client. */
  private renamedHere(person: Person, identity: Identity): Known | undefined {
    const [match, rival] = this.known.untracedLike(identity).filter((known) => {
      const stored = known.identities[0]!;
      const [likeness, hasRef] = [likenessOf(stored, identity), this.hasRefOf(person, known)];
      const [one, other] = [firstWordOf(stored.name), firstWordOf(identity.name)];
      const isBornAlike = !!stored.birthDate && stored.birthDate === identity.birthDate;
      const hasAlikeFirstName = one.startsWith(other) || other.startsWith(one) || isBornAlike;
      const isNamedAlike = hasAlikeFirstName || isSpelledAlike(stored.name, identity.name);
      const isLike = hasRef ?? (likeness === 'same' && isNamedAlike);
      return isLike && likeness !== 'different' && this.mayBeRenamed(known);
    });
    return match && !rival ? this.guessed(person, match) : undefined;
  }

  private guessed(person: Person, known: Known): Known {
    const reason = 'This is taken to be a client whom you imported earlier, and have renamed since.';
    this.run.warn(remarkOn(person.row, reason, person.fullName));
    return known;
  }

  /** Not if the file has them under a name that they are known by. It is read again for this, which is seldom needed. */
  private mayBeRenamed({ id, isTaken, identities }: Known): boolean {
    if (!id || isTaken) return false;
    this.namesInFile ??= new Set(
      this.run.reading.batches.flatMap((batch) => {
        const entries = deserialize(batch) as (ClientEntry | VisitEntry)[];
        const people = new Set(
          entries.flatMap((entry) => ('person' in entry ? (entry.person ?? []) : entry)),
        );
        return [...people].map((person) => identityOf(person).name);
      }),
    );
    return !identities.some(({ name }) => this.namesInFile!.has(name));
  }
}
