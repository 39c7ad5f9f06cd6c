import mapValues from 'lodash/mapValues';
import type { Tables } from '../sync/records';

const PROFILE_OF_FORMAT_1 = {
  noticeHours: 2,
  horizonDays: 365,
  slotStepMin: 15,
  cancelCutoffHours: 0,
  clientReminderHours: 24,
};

// Each step gives an older format's records the fields that screens now read, until a snapshot replaces them.
const STEPS: Record<number, (tables: Tables) => Partial<Tables>> = {
  1: ({ practitioner, clients, appointments, services }) => ({
    practitioner: mapValues(practitioner, (each) => ({ ...PROFILE_OF_FORMAT_1, ...each })),
    clients: mapValues(clients, (each) => ({ ...each, messages: true })),
    services: mapValues(services, (each) => ({ ...each, capacity: null, hours: null })),
    appointments: mapValues(appointments, (each) => ({
      ...each,
      ...{ classId: null, movedFromClassId: null, seriesId: null, seriesPosition: null, seriesDate: null },
      serviceName: services[each.serviceId]?.name ?? '',
    })),
  }),
};

export const CACHE_FORMAT = 2;

export function migrateCache(tables: Tables, format: number): Tables {
  const step = STEPS[format];
  return step ? migrateCache({ ...tables, ...step(tables) }, format + 1) : tables;
}
