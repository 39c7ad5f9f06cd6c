import { isoOf, sameFaceValue, type HoursRule, type Service, type ServiceColor } from '@wellness/core';
import { flagColumn, initially, integer, nullable, text } from '../base/database/columns';
import type { Scope } from '../base/database/tables';
import { invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';
import { checkPlace } from './places';

const columns = {
  name: text(),
  durationMin: integer(),
  priceMinor: integer(),
  bufferMin: initially(0, integer()),
  category: nullable(text()),
  color: nullable(text<ServiceColor>()),
  instructions: nullable(text()),
  placeId: nullable(text()),
  capacity: nullable(integer()),
  /** JSON. */
  hours: nullable(text()),
  bookableOnline: flagColumn(false),
  taxed: flagColumn(true),
  formId: nullable(text()),
  formYearly: flagColumn(false),
  archived: flagColumn(false),
  version: initially(1, integer()),
  updatedAt: integer(),
};
export type ServiceRow = SyncedRow<typeof columns>;

declare module '../base/database/tables' {
  interface Tables {
    services: ServiceRow;
  }
}

export function serviceHoursOf({ hours }: Pick<ServiceRow, 'hours'>): HoursRule[] | null {
  return hours === null ? null : (JSON.parse(hours) as HoursRule[]);
}

export function storedHours(hours: HoursRule[] | null | undefined): string | null | undefined {
  return hours && JSON.stringify(hours);
}

export const services = new SyncedTable({
  name: 'services',
  noun: 'service',
  columns,
  limit: { rows: 200 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    name: row.name,
    durationMin: row.durationMin,
    priceMinor: row.priceMinor,
    bufferMin: row.bufferMin,
    category: row.category,
    color: row.color,
    instructions: row.instructions,
    placeId: row.placeId,
    capacity: row.capacity,
    hours: serviceHoursOf(row),
    bookableOnline: !!row.bookableOnline,
    taxed: !!row.taxed,
    formId: row.formId,
    formYearly: !!row.formYearly,
    archived: !!row.archived,
    version: row.version,
    updatedAt: isoOf(row.updatedAt),
  }),
});

export const isOnline = (service: ServiceRow): boolean => !!service.bookableOnline && !service.archived;

export const isClass = (service: Pick<ServiceRow, 'capacity'>): boolean => service.capacity !== null;

/** Refuses a place or a form that is not the practice's own. */
export async function checkReferences(
  scope: Scope,
  { placeId, formId }: Partial<Pick<Service, 'placeId' | 'formId'>>,
): Promise<void> {
  await checkPlace(scope, placeId);
  if (!formId) return;
  const own = scope.db.selectFrom('forms').select('id').where('practitionerId', '=', scope.practitionerId);
  if (!(await own.where('id', '=', formId).executeTakeFirst()))
    throw invalid({ formId: 'This form does not exist.' });
}

/** The service that a request wants to book. */
export async function getActiveService(scope: Scope, serviceId: string): Promise<ServiceRow> {
  const service = await services.referencedBy('serviceId', scope, serviceId);
  if (service.archived) throw invalid({ serviceId: 'This service is archived.' });
  return service;
}

/** Before a change of currency: a service of 65.00 euros becomes one of 65 yen, not 6,500. */
export async function keepFaceValues(write: Write, currency: string): Promise<void> {
  for (const service of await services.select(write).execute()) {
    const priceMinor = sameFaceValue(service.priceMinor, write.practitioner.currency, currency);
    if (priceMinor !== service.priceMinor) await services.revise(write, service, { priceMinor });
  }
}
