import type { Parsed } from '@wellness/core';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { clients } from '../clients/clients';
import { services, type ServiceRow } from '../practice/services';
import { refreshBalance } from './balances';
import { forgetLowerings } from './charges';
import { packs, type PackRow } from './packs';

/** A service that has been deleted since the pack named it can stay in the list. */
async function servicesNamed(
  write: Write,
  ids: string[] | null | undefined,
  namedBefore: string[] = [],
): Promise<ServiceRow[]> {
  const named = (await services.select(write).execute()).filter(({ id }) => ids?.includes(id));
  if (ids?.some((id) => !namedBefore.includes(id) && !named.some((service) => service.id === id)))
    throw invalid({ serviceIds: 'One of these services does not exist.' });
  return named;
}

function storedIds(ids: string[] | null | undefined): string | null | undefined {
  if (ids === undefined) return undefined;
  return ids?.length ? JSON.stringify([...new Set(ids)]) : null;
}

export async function sellPack(write: Write, request: Parsed<'createPack', 'body'>): Promise<PackRow> {
  await clients.referencedBy('clientId', write, request.clientId);
  const named = await servicesNamed(write, request.serviceIds);
  const eligible = named.length > 0 ? named : await services.select(write).execute();
  const pack = await packs.insert(
    write,
    {
      ...request,
      serviceIds: storedIds(request.serviceIds),
      taxed: request.taxed ?? (eligible.length === 0 || eligible.some(({ taxed }) => taxed)),
      currency: write.practitioner.currency,
      createdAt: write.now,
    },
    request.id,
  );
  await refreshBalance(write, pack.clientId);
  return pack;
}

export async function changePack(
  write: Write,
  pack: PackRow,
  changes: Parsed<'updatePack', 'body'>,
): Promise<PackRow> {
  if (!pack.clientId) throw invalid({ id: 'This pack’s client has been deleted.' });
  const { visits = pack.visits, priceMinor = pack.priceMinor, serviceIds } = changes;
  if (visits < pack.used) throw invalid({ visits: `${pack.used} of its visits have been used already.` });
  await servicesNamed(write, serviceIds, packs.recordOf(pack).serviceIds ?? []);
  if (priceMinor !== pack.priceMinor) await forgetLowerings(write, 'packId', pack.id);
  if (visits !== pack.visits) await forgetLowerings(write, 'packId', pack.id, 'visitsReturned');
  const changed = await packs.revise(write, pack, { ...changes, serviceIds: storedIds(serviceIds) });
  await refreshBalance(write, pack.clientId);
  return changed;
}

export async function deletePack(write: Write, pack: PackRow): Promise<void> {
  const entry = write.db.selectFrom('payments').select('id').where('packId', '=', pack.id).limit(1);
  if (pack.used > 0 || (await entry.executeTakeFirst()))
    throw new Refusal(
      'invalid_transition',
      'This pack has been used or has receipts, so it stays. Change its visits and price instead.',
    );
  await packs.removeAll(write, [pack.id]);
  await refreshBalance(write, pack.clientId);
}
