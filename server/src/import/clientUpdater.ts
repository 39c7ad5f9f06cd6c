import { KEPT_DETAILS_HEADINGS, type FieldChange } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import type { Write } from '../base/runtime/write';
import { clients, type ClientRow } from '../clients/clients';
import { applyOptOuts } from '../clients/mailChoice';
import type { ClientSource } from '../importHistory/sources';
import type { Additions } from './additions';
import { columnsOf, compareDetails, type History } from './clientChanges';
import type { ClientMatches } from './clientMatches';
import { contactTextOf, identitiesIn, noteLinesOf, saidIn, type Described } from './clientSources';
import type { Person } from './entries';
import { fingerprintOf } from './fingerprint';
import { groupBy } from './groupBy';
import type { ImportRun } from './importRun';
import type { Known } from './knownClients';
import { identityOf } from './namesakes';
import { excerptOf, remarkOn } from './remarks';
import { pick } from './pick';

const NOT_APPLIED = {
  typed: 'This client is already here, and stays as they are. The file has more about them.',
  edited: 'The file has changed a detail that you have changed here too. Yours was kept.',
  blank: 'The file no longer has a detail that it had before. It was kept.',
};

/** Without a heading, a stray cell would pass for a progress note. */
export function addClientNote(
  run: ImportRun,
  additions: Additions,
  { row, hasWrittenNote }: Person,
  lines: string[],
  clientId: string,
): number {
  if (lines.length === 0) return 0;
  const text = (hasWrittenNote ? lines : [KEPT_DETAILS_HEADINGS.import, ...lines]).join('\n');
  return run.addNotes(additions, row, text, { clientId, kind: hasWrittenNote ? 'imported' : 'details' });
}

/** The version stays, so that it goes on showing whether anybody has edited the client. */
export async function storeDetails(
  write: Write,
  clientId: string,
  values: Partial<ClientRow>,
): Promise<void> {
  await clients.updateAll(write, [clientId], values);
  if (!('email' in values)) return;
  await applyOptOuts(write, [clientId]);
  write.events.push({ type: 'clientEmailChanged', clientId });
}

async function unlessNoted({ db }: Scope, { id, noteCount }: ClientRow, lines: string[]): Promise<string[]> {
  if (lines.length === 0 || noteCount === 0) return lines;
  const theirs = db.selectFrom('progressNotes').select('body').where('clientId', '=', id);
  // A long text was split at a space, into notes whose ids descend.
  const bodies = (await theirs.orderBy('id', 'desc').execute()).map(({ body }) => body);
  const spaced = (text: string): string => ` ${text.trim().replace(/\s+/g, ' ')} `;
  const noted = spaced(bodies.join(' '));
  return lines.filter((line) => !noted.includes(spaced(line)));
}

async function hasDeletedNote({ db }: Scope, clientId: string): Promise<boolean> {
  return !!(await db
    .selectFrom('deletedNotes')
    .select('id')
    .where('clientId', '=', clientId)
    .executeTakeFirst());
}

interface Stored {
  client: ClientRow;
  known: Known;
  /** The sources about this person, without those of anyone who was merged with them. */
  sources: ClientSource[];
}

/** Brings the clients who are here already up to date with a file. */
export class ClientUpdater {
  /** The rows of the people who have been looked at. A diary has them in many batches. */
  private readonly seen = new Set<number>();

  constructor(
    private readonly run: ImportRun,
    private readonly matches: ClientMatches,
  ) {}

  skip({ row }: Person): void {
    this.seen.add(row);
  }

  /** Gives what the file changes in each, or would have. */
  async plan(scope: Scope, people: Described[], additions: Additions): Promise<Map<Person, FieldChange[]>> {
    const changes = new Map<Person, FieldChange[]>();
    const here = people.filter((person) => !this.seen.has(person.row) && this.matches.of(person)?.id);
    if (here.length === 0) return changes;
    const ids = here.map((person) => this.matches.of(person)!.id!);
    const { db } = scope;
    const rows = await db.selectFrom('clients').selectAll().where('id', 'in', ids).execute();
    const byId = new Map(rows.map((client) => [client.id, client]));
    const sources = groupBy(
      await db.selectFrom('clientSources').selectAll().where('clientId', 'in', ids).orderBy('id').execute(),
      ({ firstClientId }) => firstClientId,
    );
    for (const person of here) {
      const known = this.matches.of(person)!;
      const client = byId.get(known.id!);
      this.skip(person);
      if (!client) continue;
      const stored = { client, known, sources: sources.get(known.firstId) ?? [] };
      changes.set(person, await this.planOne(scope, person, stored, additions));
    }
    return changes;
  }

  private async planOne(
    scope: Scope,
    person: Described,
    stored: Stored,
    additions: Additions,
  ): Promise<FieldChange[]> {
    const { run } = this;
    const { client, known, sources } = stored;
    const source = this.sourceOf(person, sources);
    const isImported = sources.some((each) => each.isImported);
    const history: History = {
      said: source ? saidIn(source) : { lines: [] },
      others: sources.filter((each) => each !== source).map(saidIn),
      // The details of one who was merged away were weighed against the other's, and lost.
      mayChange: isImported && known.firstId === client.id,
      isOutdated: !!source && source.fileStamp > run.fileStamp,
    };
    const { changes: details, said } = compareDetails(run, client, person, history);
    const note = await this.newNote(scope, person, client, history);
    if (!note || note.applied)
      said.lines = [...new Set([...(said.lines ?? []), ...noteLinesOf(person).map(fingerprintOf)])];

    const next = {
      id: source?.id ?? run.ids.ofRow(person.row),
      clientId: client.id,
      firstClientId: known.firstId,
      kind: run.reading.kind,
      ref: person.ref ?? source?.ref ?? null,
      isImported: Number(isImported) as 0 | 1,
      firstCalled: source?.firstCalled ?? contactTextOf(person),
      said: JSON.stringify(said),
      fileStamp: Math.max(run.fileStamp, source?.fileStamp ?? 0),
    };
    if (next.said !== source?.said || next.ref !== source.ref || !source.firstCalled)
      additions.addClientSource(next, !!source);

    const after = columnsOf(details.filter(({ applied }) => applied));
    const changes = [...details, ...(note ? [note] : [])];
    if (changes.some(({ applied }) => applied)) {
      if (note?.applied) {
        addClientNote(run, additions, person, note.lines, client.id);
        run.toRecount.add(client.id);
        run.warn(...person.warnings);
      }
      additions.update((write) => storeDetails(write, client.id, after));
      additions.addChange({
        id: run.ids.ofChange(person.row, 'client'),
        clientId: client.id,
        appointmentId: null,
        sourceId: next.id,
        before: JSON.stringify(pick(client, after)),
        after: JSON.stringify(after),
        sourceBefore: source ? JSON.stringify(source) : null,
      });
      run.counts.clientsFilled++;
    }
    this.list(person, changes, history);
    return changes.map(({ field, from, to, applied }) => ({
      field,
      from: from && excerptOf(from),
      to: to && excerptOf(to),
      applied,
    }));
  }

  /** Two lists from different products each keep their own. */
  private sourceOf(person: Person, sources: ClientSource[]): ClientSource | undefined {
    const { name } = identityOf(person);
    const ofKind = sources.filter(({ kind }) => kind === this.run.reading.kind);
    const open = ofKind.filter(({ ref }) => !ref || !person.ref);
    return (
      ofKind.find(({ ref }) => ref && ref === person.ref) ??
      open.find((source) => identitiesIn(source).some((identity) => identity.name === name)) ??
      open[0]
    );
  }

  /** The lines of the file's notes that no file has brought, and that the client does not have. */
  private async newNote(scope: Scope, person: Person, client: ClientRow, history: History) {
    const all = noteLinesOf(person).filter((line) => line.trim());
    if (all.length === 0) return undefined;
    const saids = [history.said, ...history.others];
    const brought = new Set(saids.flatMap(({ lines = [] }) => lines));
    const unbrought = all.filter((line) => !brought.has(fingerprintOf(line)));
    const lines = await unlessNoted(scope, client, unbrought);
    if (lines.length === 0) return undefined;
    // Where it is not known what was brought, these may be the very lines that were deleted.
    const mayBeDeleted = saids.some((said) => !said.lines) && (await hasDeletedNote(scope, client.id));
    const applied = history.mayChange && !mayBeDeleted;
    return { field: 'note' as const, from: null, to: lines.join('\n'), applied, lines };
  }

  private list({ row, fullName }: Person, changes: FieldChange[], { mayChange }: History): void {
    const reasonOf = ({ to }: FieldChange): string =>
      NOT_APPLIED[to === null ? 'blank' : mayChange ? 'edited' : 'typed'];
    const unapplied = changes.filter(({ applied }) => !applied);
    for (const [reason, alike] of groupBy(unapplied, reasonOf))
      this.run.warn(remarkOn(row, reason, fullName, ...alike.map(({ from, to }) => to ?? from ?? undefined)));
  }
}
