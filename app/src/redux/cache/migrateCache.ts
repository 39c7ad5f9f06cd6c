import mapValues from 'lodash/mapValues';
import type { Tables } from '../sync/records';

// Each step gives an older format's records the fields that screens now read, until a snapshot replaces them.
const STEPS: Record<number, (tables: Tables) => Partial<Tables>> = {
  1: ({ appointments, services }) => ({
    appointments: mapValues(appointments, (each) => ({
      ...each,
      serviceName: services[each.serviceId]?.name ?? '',
    })),
  }),
};

export const CACHE_FORMAT = 2;

export function migrateCache(tables: Tables, format: number): Tables {
  const step = STEPS[format];
  return step ? migrateCache({ ...tables, ...step(tables) }, format + 1) : tables;
}
