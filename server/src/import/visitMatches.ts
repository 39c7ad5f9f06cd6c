import { isOpen } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import type { ImportRow } from '../importHistory/imports';
import type { Catalogue } from './catalogue';
import type { ClientMatches } from './clientMatches';
import type { VisitEntry } from './entries';
import { ImportedIds } from './importedIds';
import type { ImportRun } from './importRun';
import { identityOf } from './namesakes';
import { comingVisitsOf, isUntraced, visitsByRef, visitsByTime, type StoredVisit } from './storedVisits';
import type { VisitOutcomes } from './visitOutcomes';

export interface VisitMatch extends StoredVisit {
  entry: VisitEntry;
  /** How the row differs, where the visit has no source to show that. */
  differs?: 'start' | 'client';
}

type Candidates = (entry: VisitEntry) => StoredVisit[];
type Sign = (entry: VisitEntry, stored: StoredVisit) => boolean;

const isCancelled = ({ status }: { status: string | null }): boolean => status === 'cancelled';
const isCancelledAlike: Sign = (entry, { visit, source }) =>
  isCancelled(entry) === isCancelled(source ?? visit);
const hasSameRef: Sign = ({ ref }, { source }) => !!ref && ref === source?.ref;
const hasNoOtherRef: Sign = ({ ref }, { source }) => !ref || !source?.ref || ref === source.ref;

/** A cancellation is final, so a visit that the file had cancelled and now has booked again is a new one. */
const isBookedAgain: Sign = (entry, { visit, source, origin }) =>
  isOpen(entry.status) &&
  isCancelled(visit) &&
  (source ? isCancelled(source) : !!origin && visit.version === 1);

/** Says which stored visit each row of a diary is. Each visit stands for one row, the likeliest. */
export class VisitMatches {
  private readonly claimed = new Set<string>();
  private readonly matchedRows = new Set<number>();
  /** The earlier imports that this file has visits of. */
  private readonly overlapped = new Set<ImportRow | undefined>();
  /** Those of them whose ids the file repeats for the same clients, so that one product wrote both files. */
  private readonly ofSameProduct = new Set<ImportRow | undefined>();
  private readonly span = { first: Infinity, last: -Infinity };

  constructor(
    private readonly run: ImportRun,
    private readonly clients: ClientMatches,
    private readonly catalogue: Catalogue,
    private readonly outcomes: VisitOutcomes,
  ) {}

  /** The rows that are at the time where they were. */
  async inPlace(scope: Scope, entries: VisitEntry[]): Promise<VisitMatch[]> {
    this.span.first = Math.min(this.span.first, entries[0]!.start);
    this.span.last = entries.at(-1)!.start;
    const { imported, present } = await visitsByTime(scope, this.run, entries);
    this.traceClients(entries, imported);
    const { isTheirs, isSameService, isSameRow } = this;
    const signs = [
      [isTheirs, hasSameRef, isCancelledAlike, isSameService],
      [isTheirs, hasSameRef],
      [isTheirs, hasNoOtherRef, isCancelledAlike, isSameService],
      [isTheirs, hasNoOtherRef],
    ];
    return [
      ...this.match(entries, imported, [isSameRow]),
      ...signs.flatMap((all) => [imported, present].flatMap((among) => this.match(entries, among, all))),
    ];
  }

  /** Matches the remaining rows to visits that have moved or have a new id. Every row must have been through `inPlace`. */
  async elsewhere(scope: Scope, batch: VisitEntry[]): Promise<VisitMatch[]> {
    const entries = batch.filter(({ row }) => !this.matchedRows.has(row));
    if (entries.length === 0) return [];
    const { isTheirs, isSameService } = this;
    const byRef = await visitsByRef(scope, this.run, entries);
    const { imported, present } = await visitsByTime(scope, this.run, entries);
    // One id can cover a class, a series or several treatments, and then it does not say which has moved.
    const onlyOne =
      (...signs: Sign[]): Candidates =>
      (entry) => {
        const all = (byRef.get(entry.ref) ?? []).filter(
          (stored) => !isBookedAgain(entry, stored) && signs.every((sign) => sign(entry, stored)),
        );
        const live = all.filter(({ visit }) => !isCancelled(visit));
        return all.length === 1 ? all : live.length === 1 ? live : [];
      };
    const isAlone: Sign = ({ capacity }, { visit }) => !capacity && !visit.classId && !!visit.clientId;
    // A deleted client's visits stay without a name, and would be counted twice.
    const isFromBeforeDeletion: Sign = ({ person }, { visit }) =>
      !visit.clientId && !!person && this.clients.hasReturned(person);
    const isOfSameProduct: Sign = (_, { origin }) => this.ofSameProduct.has(origin);
    return [
      ...this.match(entries, onlyOne(isTheirs), []),
      ...this.match(entries, onlyOne(isTheirs, isSameService), []),
      ...[imported, present].flatMap((among) => this.match(entries, among, [isTheirs])),
      ...this.match(entries, imported, [hasSameRef, isAlone], 'client'),
      ...this.match(entries, imported, [isFromBeforeDeletion, isCancelledAlike, isSameService]),
      ...this.match(entries, onlyOne(), [isOfSameProduct, isSameService, isAlone], 'client'),
      ...(await this.withoutRef(scope, entries)),
    ];
  }

  private match(
    entries: VisitEntry[],
    among: Candidates,
    signs: Sign[],
    differs?: VisitMatch['differs'],
  ): VisitMatch[] {
    const matches: VisitMatch[] = [];
    for (const entry of entries) {
      if (this.matchedRows.has(entry.row)) continue;
      const stored = among(entry).find(
        (each) =>
          !this.claimed.has(each.visit.id) &&
          signs.every((sign) => sign(entry, each)) &&
          !isBookedAgain(entry, each),
      );
      if (!stored) continue;
      this.claimed.add(stored.visit.id);
      this.matchedRows.add(entry.row);
      this.overlapped.add(stored.origin);
      if (!differs && hasSameRef(entry, stored)) this.ofSameProduct.add(stored.origin);
      matches.push({ ...stored, entry, differs });
    }
    return matches;
  }

  /**
   * A coming visit that the file should have and has not, beside a new row of the same client and service, has
   * probably moved. That is taken as so only for a file with ids whose earlier import did not keep them.
   */
  private async withoutRef(scope: Scope, entries: VisitEntry[]): Promise<VisitMatch[]> {
    const clientIdOf = ({ person }: VisitEntry) => (person && this.clients.of(person)?.id) ?? null;
    const left = entries.filter(
      (entry) => isOpen(entry.status) && !this.matchedRows.has(entry.row) && clientIdOf(entry),
    );
    const coming = await comingVisitsOf(scope, this.run, [
      ...new Set(left.map((entry) => clientIdOf(entry)!)),
    ]);
    const isMissing: Sign = (entry, { visit, source, origin }) => {
      const start = source?.startsAt ?? ImportedIds.startOf(visit.id);
      const hasSameRow = ImportedIds.rowOfVisit(visit.id) === entry.row;
      // The export of another month has none of the earlier one's visits, and none of them has moved.
      const isCovered =
        this.overlapped.has(origin) && (hasSameRow || (start >= this.span.first && start <= this.span.last));
      return isCovered && !source?.ref && !this.claimed.has(visit.id);
    };
    const matches: VisitMatch[] = [];
    for (const entry of left) {
      const distanceOf = ({ visit }: StoredVisit): number => Math.abs(visit.startsAt - entry.start);
      const [nearest] = (coming.get(clientIdOf(entry)) ?? [])
        .filter((stored) => this.isSameService(entry, stored) && isMissing(entry, stored))
        .sort((a, b) => distanceOf(a) - distanceOf(b));
      if (!nearest) continue;
      const isTaken = !!entry.ref && isUntraced(nearest);
      const reason = isTaken
        ? 'This is taken to be the new time of an imported visit that the file no longer has.'
        : 'This client has another imported visit that the file no longer has. If it was moved, cancel that one.';
      this.run.warn(this.outcomes.remark(entry, reason, this.outcomes.when(nearest.visit.startsAt)));
      if (isTaken) matches.push(...this.match([entry], () => [nearest], [], 'start'));
      this.claimed.add(nearest.visit.id);
    }
    return matches;
  }

  /** An import that kept no sources did not keep who its clients first were, but their visits show it. */
  private traceClients(entries: VisitEntry[], imported: Candidates): void {
    for (const { person } of entries) if (person) this.clients.of(person);
    for (const entry of entries) {
      const { person } = entry;
      if (!person || this.clients.of(person)) continue;
      const [only, rival] = new Set(
        imported(entry).filter((each) => isUntraced(each) && this.isSameService(entry, each)),
      );
      if (only && !rival && !only.visit.classId && isCancelledAlike(entry, only))
        this.clients.traceByVisit(person, only.visit.clientId);
    }
  }

  private readonly isSameRow: Sign = ({ row }, { visit, origin }) =>
    origin?.fileHash === this.run.reading.fileHash && ImportedIds.rowOfVisit(visit.id) === row;

  private readonly isSameService: Sign = ({ serviceName }, { visit, source }) =>
    this.catalogue.keyOf(serviceName) === this.catalogue.keyOf(source?.serviceName ?? visit.serviceName);

  /** A visit counts as the person's even if it has since been given to somebody else here. */
  private readonly isTheirs: Sign = ({ person }, { visit: { clientId }, source }) => {
    if (!person || !clientId) return !person && !clientId;
    const { byId } = this.clients.known;
    const id = this.clients.of(person)?.id;
    if (id === null) return false;
    if (id && (id === clientId || id === byId.get(source?.namedClientId ?? '')?.id)) return true;
    return !person.hasNamesake && byId.get(clientId)?.identities[0]?.name === identityOf(person).name;
  };
}
