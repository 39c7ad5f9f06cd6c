import { KEPT_DETAILS_HEADINGS, type NoteKind } from '@wellness/core';
import mapValues from 'lodash/mapValues';
import type { Tables } from '../sync/records';

const PROFILE_OF_FORMAT_1 = {
  noticeHours: 2,
  horizonDays: 365,
  slotStepMin: 15,
  cancelCutoffHours: 0,
  clientReminderHours: 24,
};

const CLIENT_OF_FORMAT_1 = {
  messages: true,
  alert: null,
  address: null,
  emergencyContact: null,
  archived: false,
  balances: [],
  visitCount: 0,
  noShowCount: 0,
  lateCancellationCount: 0,
  duplicateOfId: null,
  mergedIds: [],
};
const NOTE_OF_FORMAT_1 = { measures: [], editedAt: null, visitAt: null };
const SERVICE_OF_FORMAT_1 = {
  color: null,
  capacity: null,
  hours: null,
  taxed: true,
  formId: null,
  formYearly: false,
};

function kindOfNote(body: string): NoteKind {
  const hasHeading = Object.values(KEPT_DETAILS_HEADINGS).some((heading) => body.startsWith(heading));
  return hasHeading ? 'details' : 'written';
}

// Each step gives an older format's records the fields that screens now read, until a snapshot replaces them.
const STEPS: Record<number, (tables: Tables) => Partial<Tables>> = {
  1: ({ practitioner, clients, appointments, services, progressNotes }) => ({
    practitioner: mapValues(practitioner, (each) => ({ ...PROFILE_OF_FORMAT_1, ...each })),
    clients: mapValues(clients, (each) => ({ ...CLIENT_OF_FORMAT_1, ...each })),
    progressNotes: mapValues(progressNotes, (each) => ({ ...NOTE_OF_FORMAT_1, ...each })),
    services: mapValues(services, (each) => ({ ...SERVICE_OF_FORMAT_1, ...each })),
    appointments: mapValues(appointments, (each) => ({
      ...each,
      ...{ classId: null, movedFromClassId: null, seriesId: null, seriesPosition: null, seriesDate: null },
      ...{ chargeMinor: null, paidMinor: 0, packId: null },
      serviceName: services[each.serviceId]?.name ?? '',
    })),
  }),
  2: ({ progressNotes, clientMails }) => ({
    clientMails: mapValues(clientMails, (each) => ({ ...each, formId: null })),
    progressNotes: mapValues(progressNotes, (each) => ({ ...each, kind: kindOfNote(each.body) })),
  }),
};

export const CACHE_FORMAT = 3;

export function migrateCache(tables: Tables, format: number): Tables {
  const step = STEPS[format];
  return step ? migrateCache({ ...tables, ...step(tables) }, format + 1) : tables;
}
