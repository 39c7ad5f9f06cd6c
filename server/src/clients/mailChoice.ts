import { keepFacts } from '../base/runtime/keepFacts';
import type { Write } from '../base/runtime/write';
import { clients, wantsMail, type ClientRow } from './clients';
import { hasOptedOut, optOutHashOf, storeOptOut } from './optOuts';

const CLIENTS_PER_UPDATE = 500;

/** Sets `optedOut` anew from the opt-outs, for some clients or for all. Call it after writing emails in bulk. */
export async function applyOptOuts(write: Write, clientIds?: string[]): Promise<void> {
  const { db, practitionerId } = write;
  if (clientIds?.length === 0) return;
  const wishes = await db
    .selectFrom('optOuts')
    .selectAll()
    .where('practitionerId', '=', practitionerId)
    .execute();
  if (wishes.length === 0) return;
  const stopped = new Set(wishes.filter((wish) => wish.stopped).map(({ addressHash }) => addressHash));
  const all = db.selectFrom('clients').select(['id', 'email', 'optedOut']);
  const rows = await (
    clientIds ? all.where('id', 'in', clientIds) : all.where('practitionerId', '=', practitionerId)
  ).execute();
  const isStopped = (email: string | null): boolean =>
    !!email && stopped.has(optOutHashOf(practitionerId, email));
  const outdated = rows.filter(({ email, optedOut }) => isStopped(email) !== !!optedOut);
  for (const optedOut of [0, 1]) {
    const ids = outdated.filter((row) => row.optedOut !== optedOut).map(({ id }) => id);
    while (ids.length > 0) await clients.updateAll(write, ids.splice(0, CLIENTS_PER_UPDATE), { optedOut });
  }
}

/** Stops or resumes mail to an address, for every client who has it. */
export async function setOptOut(write: Write, email: string, stopped: boolean): Promise<void> {
  const { db, practitionerId, now: changedAt } = write;
  if ((await hasOptedOut(write, email)) === stopped) return;
  const addressHash = optOutHashOf(practitionerId, email);
  await storeOptOut(db, { practitionerId, addressHash, stopped: stopped ? 1 : 0, changedAt });
  await keepFacts(write, 'optOut', [{ subject: addressHash, value: stopped ? '1' : '0' }]);
  for (const holder of await clients.select(write).where('email', '=', email).execute())
    await clients.update(write, holder, { optedOut: stopped });
}

/**
 * The columns that the practitioner's edit of a client leads to. A `messages` that only repeats what the record shows
 * is no choice. Turning it on takes an opt-out back, but only that of the address which the record was showing.
 */
export async function chooseMail(
  write: Write,
  client: ClientRow,
  { email = client.email, messages }: { email?: string | null; messages?: boolean },
): Promise<{ messages: boolean | undefined; optedOut: boolean }> {
  const choice = messages === wantsMail(client) ? undefined : messages;
  if (choice && client.messages && email && email === client.email) await setOptOut(write, email, false);
  return { messages: choice, optedOut: await hasOptedOut(write, email) };
}
