import { owedForPack, owedForVisit, type Balance } from '@wellness/core';
import { sql } from 'kysely';
import { precompiled } from '../base/database/precompiled';
import type { Write } from '../base/runtime/write';
import { clients } from '../clients/clients';
import { packs } from './packs';

/** Word for word the condition of the index of such visits, or neither engine would use it. */
export const IS_UNSETTLED = sql<boolean>`coalesce("chargeMinor", 0) <> "paidMinor"`;

const unsettledVisits = precompiled((db, args: { clientId: string }) =>
  db
    .selectFrom('appointments')
    .select(['currency', 'chargeMinor', 'paidMinor'])
    .where('clientId', '=', args.clientId)
    .where(IS_UNSETTLED),
);

const unsettledPacks = precompiled((db, args: { clientId: string }) =>
  db
    .selectFrom('packs')
    .selectAll()
    .where('clientId', '=', args.clientId)
    .whereRef('priceMinor', '<>', 'paidMinor'),
);

/** Works out anew what a client owes, from their visits and packs. Call it after any of those has changed. */
export async function refreshBalance(write: Write, clientId: string | null): Promise<void> {
  if (!clientId) return;
  const owed = new Map<string, number>();
  const add = (currency: string, minor: number): void =>
    void owed.set(currency, (owed.get(currency) ?? 0) + minor);
  for (const visit of await unsettledVisits(write.db, { clientId })) add(visit.currency, owedForVisit(visit));
  for (const pack of await unsettledPacks(write.db, { clientId }))
    add(pack.currency, owedForPack(packs.recordOf(pack)));

  const open: Balance[] = [...owed]
    .filter(([, owedMinor]) => owedMinor !== 0)
    .sort()
    .map(([currency, owedMinor]) => ({ currency, owedMinor }));
  const balances = open.length > 0 ? JSON.stringify(open) : null;
  const client = await clients.get(write, clientId);
  if (client.balances !== balances) await clients.update(write, client, { balances });
}
