import { appendFileSync, close, existsSync, fsync, mkdirSync, openSync } from 'node:fs';
import { open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { LastingFact } from '../../base/database/lastingFacts';
import type { Context } from '../../base/runtime/context';
import type { Settings } from '../../base/settings';
import { backupFolder } from '../backups/backupFiles';
import { markedAccounts } from '../backups/erasedAccounts';

// A file per account, named by its id, so that it can go with the account. Lines are only ever added.
const folderIn = (backups: string): string => join(backups, 'lasting-facts');

// The break comes first and the full stop last, so that a line which a crash cut short is known and spoils no other.
const lineOf = ({ stamp, kind, subject, value, clientId }: LastingFact): string =>
  `\n${stamp} ${kind} ${subject} ${value} ${clientId ?? ''} .`;
const WHOLE_LINE = /^(\d+) (\w+) (\S+) (\S*) (\S*) \.$/;

export const keyOfFact = ({ kind, subject }: Pick<LastingFact, 'kind' | 'subject'>): string =>
  `${kind} ${subject}`;

const orderOf = ({ kind, value, stamp }: LastingFact): number => (kind === 'count' ? Number(value) : stamp);

/** The facts that are later than those known about their subjects. */
export function laterFacts(facts: LastingFact[], known: LastingFact[]): LastingFact[] {
  const latest = new Map(latestFacts(known).map((fact) => [keyOfFact(fact), orderOf(fact)]));
  return facts.filter((fact) => orderOf(fact) > (latest.get(keyOfFact(fact)) ?? -1));
}

/** The latest fact about each subject. */
export function latestFacts(facts: LastingFact[]): LastingFact[] {
  const inOrder = facts.toSorted((a, b) => orderOf(a) - orderOf(b));
  return [...new Map(inOrder.map((fact) => [keyOfFact(fact), fact])).values()];
}

/** Whether a server has kept facts in this folder of backups. */
export const holdsFacts = (backups: string): boolean => existsSync(folderIn(backups));

export async function listedFacts(backups: string, practitionerId: string): Promise<LastingFact[]> {
  const file = join(folderIn(backups), practitionerId);
  if (!existsSync(file)) return [];
  const facts = [];
  for await (const line of (await open(file)).readLines()) {
    const [whole, stamp, kind, subject, value, clientId] = WHOLE_LINE.exec(line) ?? [];
    if (whole)
      facts.push({ practitionerId, kind, subject, value, clientId: clientId || null, stamp: Number(stamp) });
  }
  return facts as LastingFact[];
}

function factFolder({ dataDir }: Settings): string {
  const folder = folderIn(join(dataDir, 'backups'));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/**
 * The lines outlast the process once this resolves. A reply does not wait for them to reach the disk too, which would
 * double a payment's time: after a power cut the database still has them.
 */
export async function listFacts(
  settings: Settings,
  practitionerId: string,
  facts: LastingFact[],
): Promise<void> {
  const file = openSync(join(factFolder(settings), practitionerId), 'a', 0o600);
  try {
    appendFileSync(file, facts.map(lineOf).join(''));
  } finally {
    fsync(file, () => close(file));
  }
}

async function listMissingFacts({ db, settings }: Context, practitionerId: string): Promise<void> {
  const listed = await listedFacts(await backupFolder(settings), practitionerId);
  const stored = db.selectFrom('lastingFacts').selectAll().where('practitionerId', '=', practitionerId);
  const missing = laterFacts(await stored.execute(), listed);
  if (missing.length > 0) await listFacts(settings, practitionerId, missing);
}

/** A restore deletes a closed account again, so it needs none of its facts. */
export async function removeFactsOfClosed(settings: Settings): Promise<void> {
  const folder = factFolder(settings);
  const closed = new Set(await markedAccounts(await backupFolder(settings)));
  for (const id of await readdir(folder)) if (closed.has(id)) await rm(join(folder, id), { force: true });
}

/** For each server and account, the state in which the table and the file were last found to agree. */
const lastCompared = new WeakMap<Context, Map<string, string>>();

/** Catches up with facts that a crash or a full disk kept from their file, or that another process stored. */
export async function listAllFacts(context: Context, stopping: AbortSignal): Promise<void> {
  const { db, settings, heavyWork } = context;
  const compared = lastCompared.get(context) ?? new Map<string, string>();
  lastCompared.set(context, compared);
  const folder = factFolder(settings);
  const accounts = await db
    .selectFrom('lastingFacts')
    .innerJoin('practitioners', 'practitioners.id', 'practitionerId')
    .select(({ fn }) => ['practitionerId', fn.max('lastingFacts.stamp').as('latest')])
    .where('deletionRequestedAt', 'is', null)
    .groupBy('practitionerId')
    .execute();
  for (const { practitionerId, latest } of accounts) {
    const file = await stat(join(folder, practitionerId)).catch(() => undefined);
    const state = `${latest} ${file?.size}`;
    if (compared.get(practitionerId) === state) continue;
    await heavyWork.step(practitionerId, () => listMissingFacts(context, practitionerId));
    compared.set(practitionerId, state);
    stopping.throwIfAborted();
  }
  await removeFactsOfClosed(settings);
}
