import type { CountName, FactKind, LastingFact } from '../../base/database/lastingFacts';
import type { Scope } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import type { Write } from '../../base/runtime/write';
import { writePractice } from '../../base/runtime/writePractice';
import { applyOptOuts } from '../../clients/mailChoice';
import { storeOptOut } from '../../clients/optOuts';
import { raiseCalendarSequence } from '../../practice/calendarSequence';
import type { Hindsight } from '../backups/hindsight';
import type { Loss } from '../losses/lossReport';
import { reapplyAddresses } from './addresses';
import { keyOfFact, laterFacts } from './factFiles';
import { impliedFacts, latestClientsOf, type LatestClients } from './impliedFacts';
import { News } from './news';

/** More than a calendar entry is likely to have had since a backup, for when nothing tells. */
const UNKNOWN_REVISIONS = 1000;

/** The column of `practitioners` from which each count goes on. */
const COUNTED_IN = {
  receipts: 'lastReceiptNumber',
  calendarSequence: 'calendarSequence',
  entryVersion: null,
} as const satisfies Record<CountName, string | null>;

async function raise(
  { db, practitionerId }: Scope,
  column: NonNullable<(typeof COUNTED_IN)[CountName]> | 'changeCounter',
  least: number,
): Promise<void> {
  const account = db.updateTable('practitioners').where('id', '=', practitionerId);
  await account.set(column, least).where(column, '<', least).execute();
}

/** Gives a line for whatever the practitioner must now ask a client for. */
type Reapply = (write: Write, news: News, latest: LatestClients) => Promise<string[] | void>;

/** What a restore does about each kind of fact, in order. Null is for those that need only be stored. */
const REAPPLY: Record<FactKind, Reapply | null> = {
  async count(write, news) {
    for (const { subject, value } of news.of('count')) {
      const column = COUNTED_IN[subject as CountName];
      if (column) await raise(write, column, Number(value));
    }
  },
  async revokedLink({ db }, news) {
    for (const { subject } of news.of('revokedLink'))
      await db.deleteFrom('manageTokens').where('tokenHash', '=', subject).execute();
  },
  email: (write, news, latest) => reapplyAddresses(write, 'email', news, latest),
  phone: (write, news, latest) => reapplyAddresses(write, 'phone', news, latest),
  async messages({ db }, news) {
    const set = (id: string, messages: 0 | 1) =>
      db.updateTable('clients').set({ messages }).where('id', '=', id).execute();
    for (const { subject, value } of news.of('messages')) await set(subject, value === '1' ? 1 : 0);
    // Messages that were turned off for two as one stay off for each.
    for (const { subject } of news.of('merged'))
      if (news.mergesOf(subject).some(({ value }) => news.about('messages', value)?.value === '0'))
        await set(subject, 0);
  },
  // After the addresses, since it goes by them.
  async optOut(write, news) {
    const { db, practitionerId, now: changedAt } = write;
    for (const { subject: addressHash, value } of news.of('optOut'))
      await storeOptOut(db, { practitionerId, addressHash, stopped: value === '1' ? 1 : 0, changedAt });
    await applyOptOuts(write);
  },
  merged: null,
  erasedRow: null,
  heldDetails: null,
  deletedImport: null,
};

function storedFacts({ db, practitionerId }: Scope): Promise<LastingFact[]> {
  return db.selectFrom('lastingFacts').selectAll().where('practitionerId', '=', practitionerId).execute();
}

/** Visits go back to older versions, and a calendar would ignore their next change or cancellation. */
async function passCalendarEntries(write: Write, hindsight: Hindsight): Promise<void> {
  const stored = new News(await storedFacts(write));
  const countOf = (name: CountName): number => Number(stored.about('count', name)?.value ?? 1);
  const margin = hindsight.hasListedFacts ? 0 : UNKNOWN_REVISIONS;
  await raiseCalendarSequence(write, countOf('calendarSequence') + countOf('entryVersion') + margin);
}

async function store({ db }: Write, fact: LastingFact): Promise<void> {
  const { value, clientId, stamp } = fact;
  await db
    .insertInto('lastingFacts')
    .values(fact)
    .onConflict((conflict) =>
      conflict.columns(['practitionerId', 'kind', 'subject']).doUpdateSet({ value, clientId, stamp }),
    )
    .execute();
}

async function reapplyTo(
  context: Context,
  practitionerId: string,
  hindsight: Hindsight,
  erasedIds: Set<string | null>,
): Promise<string[]> {
  const scope = { db: context.db, practitionerId };
  const kept = await hindsight.facts(practitionerId);
  const keys = new Set(kept.map(keyOfFact));
  const latest = await latestClientsOf(hindsight, practitionerId);
  const implied = (await impliedFacts(scope, hindsight, latest)).filter((fact) => !keys.has(keyOfFact(fact)));
  const facts = [...kept, ...implied];
  // The counter is raised, so that the next change is stamped as newer than those that the restore has lost.
  await raise(
    scope,
    'changeCounter',
    facts.reduce((highest, { stamp }) => Math.max(highest, stamp), 0),
  );
  const unerased = facts.filter(({ clientId }) => !erasedIds.has(clientId));
  const news = new News(laterFacts(unerased, await storedFacts(scope)));
  return writePractice({ context, practitionerId }, async (write) => {
    for (const fact of news.facts) await store(write, fact);
    const lines = [];
    for (const reapply of Object.values(REAPPLY)) lines.push((await reapply?.(write, news, latest)) ?? []);
    await passCalendarEntries(write, hindsight);
    return lines.flat();
  });
}

/** Brings restored data into line with what has happened since and must not be undone. */
export async function reapplyFacts(restored: Context, hindsight: Hindsight): Promise<Loss[]> {
  const erasedIds = new Set((await hindsight.erasures()).map(({ id }) => id));
  const losses: Loss[] = [];
  for (const { id } of await restored.db.selectFrom('practitioners').select('id').execute())
    for (const line of await reapplyTo(restored, id, hindsight, erasedIds))
      losses.push({ practitionerId: id, of: 'addresses', line });
  return losses;
}
