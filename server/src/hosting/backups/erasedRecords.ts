import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { appendFile, open } from 'node:fs/promises';
import { join } from 'node:path';
import { emptyJournal } from '../../base/database/journal';
import type { Database } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import type { Settings } from '../../base/settings';
import { removeMailFilesOf } from '../../base/transports/mailer';
import { backupFolder } from './backupFiles';
import { hasTable } from './hasTable';

/** The records whose deletion outlasts a restore. A record that is removed for any other reason must not be listed. */
const ERASABLE = ['clients', 'progressNotes'] as const;

export interface Erasure {
  resource: (typeof ERASABLE)[number];
  id: string;
  practitionerId: string;
  /** For a note, since the printed record says when it was deleted. */
  at?: number;
}

const ROWS_PER_STEP = 1000;

// A line of ids per erasure. It lives beside the backups, since a restore needs it even when the database is gone.
const listIn = (backups: string): string => join(backups, 'erased-records.txt');
const keyOf = ({ resource, id, practitionerId }: Erasure): string => `${resource} ${id} ${practitionerId}`;
const lineOf = (erasure: Erasure): string => [keyOf(erasure), erasure.at].filter(Boolean).join(' ');
const WHOLE_LINE = new RegExp(`^(${ERASABLE.join('|')}) (\\S+) (\\S{36})(?: (\\d{13})| \\d*)?$`);

export async function listedErasures(backups: string): Promise<Erasure[]> {
  const erasures = new Map<string, Erasure>();
  if (!existsSync(listIn(backups))) return [];
  for await (const line of (await open(listIn(backups))).readLines()) {
    const [whole, resource, id, practitionerId, at] = WHOLE_LINE.exec(line) ?? [];
    const erasure = { resource, id, practitionerId, ...(at && { at: Number(at) }) } as Erasure;
    if (whole) erasures.set(keyOf(erasure), erasure);
  }
  return [...erasures.values()];
}

export const clientIdsOf = (erasures: Erasure[]): string[] =>
  erasures.filter(({ resource }) => resource === 'clients').map(({ id }) => id);

async function addToList(settings: Settings, erasures: Erasure[]): Promise<void> {
  if (erasures.length === 0) return;
  // The break comes first, so that a line which a crash cut short cannot spoil the next.
  const lines = erasures.map((erasure) => `\n${lineOf(erasure)}`).join('');
  await appendFile(listIn(await backupFolder(settings)), lines, { mode: 0o600, flush: true });
}

/** Call this once an erasure is committed. It never fails: `settleAllErasures` makes up for it. */
export async function settleErasure({ db, settings }: Context, ...erasures: Erasure[]): Promise<void> {
  await Promise.allSettled([
    addToList(settings, erasures),
    emptyJournal(db),
    removeMailFilesOf(settings, clientIdsOf(erasures)),
  ]);
}

/** Deletions that are no erasures, by the table that tells. A merge is forgotten once the remaining client is erased. */
const NOT_ERASURES = {
  clientMerges: sql`"formerId" = deletions.id and deletions.resource = 'clients'`,
  undoStamps: sql`"practitionerId" = deletions."practitionerId" and stamp = deletions.stamp`,
};

/** What a database has erased, in batches. */
export async function* erasuresIn(db: Database): AsyncGenerator<Erasure[]> {
  let erased = db.selectFrom('deletions').select(['id', 'practitionerId']);
  for (const [table, condition] of Object.entries(NOT_ERASURES))
    if (await hasTable(db, table))
      erased = erased.where(sql<boolean>`not exists (select 1 from ${sql.table(table)} where ${condition})`);
  const deletedAt = (await hasTable(db, 'deletedNotes'))
    ? sql<number | null>`(select "deletedAt" from "deletedNotes" where id = deletions.id)`
    : sql<null>`null`;
  for (const resource of ERASABLE) {
    for (let after: string | undefined = ''; after !== undefined;) {
      const rows: { id: string; practitionerId: string; at: number | null }[] = await erased
        .select(deletedAt.as('at'))
        .where('resource', '=', resource)
        .where('id', '>', after)
        .orderBy('id')
        .limit(ROWS_PER_STEP)
        .execute();
      yield rows.map((row) => ({ ...row, resource, at: row.at ?? undefined }));
      after = rows[ROWS_PER_STEP - 1]?.id;
    }
  }
}

/** Catches up with erasures that a crash cut short, or that another process made. */
export async function settleAllErasures(
  { db, settings, heavyWork }: Context,
  stopping: AbortSignal,
): Promise<void> {
  await emptyJournal(db);
  const listed = new Set((await listedErasures(await backupFolder(settings))).map(keyOf));
  for await (const batch of erasuresIn(db)) {
    const missing = batch.filter((erasure) => !listed.has(keyOf(erasure)));
    await heavyWork.step('erasures', () => addToList(settings, missing));
    stopping.throwIfAborted();
  }
  await removeMailFilesOf(settings, clientIdsOf(await listedErasures(await backupFolder(settings))));
}
