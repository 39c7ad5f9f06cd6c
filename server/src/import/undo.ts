import { sql } from 'kysely';
import { emptyJournal } from '../base/database/journal';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { redirectDuplicates } from '../clients/duplicates';
import { recountClients } from '../clients/totals';
import { imports, type ImportRow } from '../importHistory/imports';
import type { ImportChange } from '../importHistory/sources';
import { notes } from '../notes/notes';
import { places } from '../practice/places';
import { services } from '../practice/services';
import { appointments } from '../schedule/appointments';
import { classes } from '../schedule/classes';
import { ImportedIds, type ChangeKind } from './importedIds';
import { requireServing } from './turns';
import { undoClientChange, undoVisitChanges } from './undoChanges';
import { isOwnNote, isUnused, type Undone } from './unused';

const ROWS_PER_STEP = 200;
const TABLES = { appointments, classes, clients, services, places };

interface Progress {
  /** Where the next step goes on, if there is one. */
  next?: string;
  seen: number;
  kept: number;
}

type Stage = (write: Write, imported: ImportRow, after: string) => Promise<Progress>;

async function removeOwnNotes(
  write: Write,
  ids: ImportedIds,
  column: 'clientId' | 'appointmentId',
  ownerIds: string[],
): Promise<void> {
  const ofOwners = write.db
    .selectFrom('progressNotes')
    .select(['id', 'appointmentId'])
    .where(column, 'in', ownerIds);
  const found = await ofOwners.where(isOwnNote(ids)).execute();
  // A visit that is spared keeps its note.
  const gone = found.filter(({ appointmentId }) => column === 'appointmentId' || !appointmentId);
  if (gone.length > 0)
    await notes.removeAll(
      write,
      gone.map(({ id }) => id),
    );
}

async function forgetAsDuplicates(write: Write, clientIds: string[]): Promise<void> {
  const marked = write.db
    .selectFrom('clients')
    .select('duplicateOfId')
    .where('duplicateOfId', 'in', clientIds);
  for (const { duplicateOfId } of await marked.execute()) await redirectDuplicates(write, duplicateOfId!);
}

const removingUnused =
  (name: Undone): Stage =>
  async (write, imported, after) => {
    const ids = new ImportedIds(imported.idPrefix);
    const clientId = name === 'appointments' ? sql`"clientId"` : sql`null`;
    // By the primary key alone, which no planner can mistake for a walk through the practice.
    const { rows } = await sql<{
      id: string;
      practitionerId: string;
      clientId: string | null;
      unused: number;
    }>`
      select id, "practitionerId", ${clientId} as "clientId", case when ${isUnused(name, imported)} then 1 else 0 end as unused
      from ${sql.table(name)} as own where ${ids.owns(after)} order by id limit ${sql.lit(ROWS_PER_STEP)}`.execute(
      write.db,
    );
    const own = rows.filter(({ practitionerId }) => practitionerId === write.practitionerId);
    const unused = own.filter((row) => row.unused);
    const goneIds = unused.map(({ id }) => id);
    if (goneIds.length > 0) {
      if (name === 'appointments') await removeOwnNotes(write, ids, 'appointmentId', goneIds);
      if (name === 'clients') {
        await removeOwnNotes(write, ids, 'clientId', goneIds);
        await forgetAsDuplicates(write, goneIds);
      }
      await TABLES[name].removeAll(write, goneIds);
    }
    // The clients of spared visits are recounted too, since an import that was cut short has never counted them.
    await recountClients(write, [...new Set(own.flatMap((row) => row.clientId ?? []))]);
    const isCounted = name === 'appointments' || name === 'clients';
    return {
      next: rows[ROWS_PER_STEP - 1]?.id,
      seen: isCounted ? own.length : 0,
      kept: isCounted ? own.length - unused.length : 0,
    };
  };

async function undoClientChanges(write: Write, changes: ImportChange[]): Promise<ImportChange[]> {
  const done = [];
  for (const change of changes) if (await undoClientChange(write, change)) done.push(change);
  return done;
}

const takingBack =
  (kind: ChangeKind): Stage =>
  async (write, imported, after) => {
    const { db, practitionerId } = write;
    const ids = new ImportedIds(imported.idPrefix);
    const own = db.selectFrom('importChanges').selectAll().where('practitionerId', '=', practitionerId);
    // Moves go back all at once, since one may need the time of another.
    const changes = await own
      .where(ids.ownsChanges(kind, after))
      .orderBy('id')
      .$if(kind !== 'move', (query) => query.limit(ROWS_PER_STEP))
      .execute();
    const done = new Set(await (kind === 'client' ? undoClientChanges : undoVisitChanges)(write, changes));
    for (const change of changes) {
      const { id, clientId, appointmentId } = change;
      if (!appointmentId) await removeOwnNotes(write, ids, 'clientId', [clientId]);
      else if (done.has(change)) await removeOwnNotes(write, ids, 'appointmentId', [appointmentId]);
      // One that could not be taken back stays, for when what is in its way has gone.
      if (done.has(change)) await db.deleteFrom('importChanges').where('id', '=', id).execute();
    }
    await recountClients(write, [...new Set(changes.map(({ clientId }) => clientId))]);
    const next = kind === 'move' ? undefined : changes[ROWS_PER_STEP - 1]?.id;
    return { next, seen: changes.length, kept: changes.length - done.size };
  };

async function markAsUndoing({ db, practitionerId, stamp }: Write): Promise<void> {
  const own = db.selectFrom('deletions').select('id').where('practitionerId', '=', practitionerId);
  if (await own.where('stamp', '=', stamp).limit(1).executeTakeFirst())
    await db.insertInto('undoStamps').values({ practitionerId, stamp }).execute();
}

// What was added goes first, to free the old times. A class that a seat was moved into can go only afterwards.
const STAGES: Stage[] = [
  ...(['appointments', 'classes'] as const).map(removingUnused),
  ...(['move', 'visit', 'client'] as const).map(takingBack),
  ...(['classes', 'clients', 'services', 'places'] as const).map(removingUnused),
];

/** Takes back what an import added or changed and nobody has used. The caller has the practice's turn. It can be repeated. */
export async function undoImport(context: Context, row: ImportRow): Promise<void> {
  const { practitionerId, kind, added, changed, clientsAdded, finishedAt } = row;
  const writer = { context, practitionerId, evenIfClosed: true };
  const total = Math.max(1, added + changed + (kind === 'appointments' ? clientsAdded : 0));
  let [seen, kept] = [0, 0];

  await writePractice(writer, (write) => imports.update(write, row, { state: 'undoing', percent: 0 }));
  for (const stage of STAGES) {
    let after = '';
    await context.heavyWork.repeat(practitionerId, () =>
      writePractice({ ...writer, quietly: true }, async (write) => {
        requireServing(context);
        const progress = await stage(write, row, after);
        [after, seen, kept] = [progress.next ?? '', seen + progress.seen, kept + progress.kept];
        await markAsUndoing(write);
        await imports.update(write, row, { percent: Math.min(99, Math.floor((100 * seen) / total)) });
        return progress.next !== undefined;
      }),
    );
  }
  const state = finishedAt === null ? 'failed' : 'undone';
  await writePractice(writer, (write) => imports.update(write, row, { state, percent: 100, kept }));
  await emptyJournal(context.db);
}
