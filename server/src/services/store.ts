import { isoOf, sameFaceValue, type Service } from '@wellness/core';
import { OwnedTable } from '../database/ownedTable';
import type { ServiceRow } from '../database/tables';
import { MAX_SERVICES } from '../limits/sizes';
import type { Write } from '../sync/writePractice';

export const services = new OwnedTable('services', 'service', MAX_SERVICES);

export function serviceOf(row: ServiceRow): Service {
  const { id, stamp, name, durationMin, priceMinor, bufferMin, category, instructions } = row;
  return {
    id,
    stamp,
    name,
    durationMin,
    priceMinor,
    bufferMin,
    category,
    instructions,
    bookableOnline: !!row.bookableOnline,
    archived: !!row.archived,
    updatedAt: isoOf(row.updatedAt),
  };
}

/** Before a change of currency: a service of 65.00 euros becomes one of 65 yen, not 6,500. */
export async function keepFaceValues(write: Write, currency: string): Promise<void> {
  for (const service of await services.all(write)) {
    const priceMinor = sameFaceValue(service.priceMinor, write.practitioner.currency, currency);
    if (priceMinor !== service.priceMinor)
      await services.update(write, service, { priceMinor, updatedAt: write.now });
  }
}
