import * as z from 'zod';
import { activityRecord } from './schemas/activity';
import { notificationPrefsRecord } from './schemas/alerts';
import { appointmentRecord } from './schemas/appointment';
import { availabilityRecord, dateHoursRecord } from './schemas/availability';
import { busyTimesRecord, calendarRecord } from './schemas/calendar';
import { clientRecord } from './schemas/client';
import { clientMailRecord } from './schemas/clientMail';
import { formRecord, formResponseRecord, formWordingRecord } from './schemas/form';
import { classRecord } from './schemas/groupClass';
import { importRecord } from './schemas/imports';
import { deletedNoteRecord, noteRevisionRecord } from './schemas/noteHistory';
import { noteTemplateRecord } from './schemas/noteTemplate';
import { packRecord } from './schemas/pack';
import { paymentRecord } from './schemas/payment';
import { paymentSettingsRecord } from './schemas/paymentSettings';
import { placeRecord } from './schemas/place';
import { practitionerRecord } from './schemas/practitioner';
import { noteRecord } from './schemas/progressNote';
import { seriesRecord } from './schemas/series';
import { serviceRecord } from './schemas/service';
import { timeOffRecord } from './schemas/timeOff';
import { DAY_MS } from './time/calendar';

/** Which of a client's old records a device keeps: the newest, or what `lastNoteOf` or `responsesWithLatestAnswers` chooses. */
export type KeptOfClient = 'newest' | 'lastNote' | 'latestAnswers';

interface RecordDeclaration<Schema extends z.ZodObject> {
  schema: Schema;
  /**
   * What a snapshot holds and a device keeps: everything, or what `datedBy` puts inside the sync window. A record
   * of which it keeps nothing is read through its own routes, and is in the export.
   */
  kept:
    | 'all'
    | 'nothing'
    | {
        datedBy: keyof z.output<Schema> & string;
        /** What is kept of each client's records, however old. */
        andOfEachClient?: KeptOfClient;
      };
}

const declared = <Schema extends z.ZodObject>(record: RecordDeclaration<Schema>) => record;

/** Every synced record. The sync reply, the snapshot, the export and the device's cache all follow from this. */
export const RECORDS = {
  practitioner: declared({ schema: practitionerRecord, kept: 'all' }),
  availability: declared({ schema: availabilityRecord, kept: 'all' }),
  notificationPrefs: declared({ schema: notificationPrefsRecord, kept: 'all' }),
  paymentSettings: declared({ schema: paymentSettingsRecord, kept: 'all' }),
  timeOff: declared({ schema: timeOffRecord, kept: 'all' }),
  dateHours: declared({ schema: dateHoursRecord, kept: 'all' }),
  places: declared({ schema: placeRecord, kept: 'all' }),
  services: declared({ schema: serviceRecord, kept: 'all' }),
  clients: declared({ schema: clientRecord, kept: 'all' }),
  progressNotes: declared({
    schema: noteRecord,
    kept: { datedBy: 'createdAt', andOfEachClient: 'lastNote' },
  }),
  noteRevisions: declared({ schema: noteRevisionRecord, kept: 'nothing' }),
  deletedNotes: declared({ schema: deletedNoteRecord, kept: 'nothing' }),
  noteTemplates: declared({ schema: noteTemplateRecord, kept: 'all' }),
  forms: declared({ schema: formRecord, kept: 'all' }),
  formWordings: declared({ schema: formWordingRecord, kept: 'all' }),
  formResponses: declared({
    schema: formResponseRecord,
    kept: { datedBy: 'createdAt', andOfEachClient: 'latestAnswers' },
  }),
  packs: declared({ schema: packRecord, kept: 'all' }),
  payments: declared({ schema: paymentRecord, kept: { datedBy: 'createdAt', andOfEachClient: 'newest' } }),
  imports: declared({ schema: importRecord, kept: 'all' }),
  calendars: declared({ schema: calendarRecord, kept: 'all' }),
  busyTimes: declared({ schema: busyTimesRecord, kept: 'all' }),
  series: declared({ schema: seriesRecord, kept: { datedBy: 'lastStartsAt' } }),
  classes: declared({ schema: classRecord, kept: { datedBy: 'startsAt' } }),
  appointments: declared({ schema: appointmentRecord, kept: { datedBy: 'startsAt' } }),
  activity: declared({ schema: activityRecord, kept: { datedBy: 'at' } }),
  clientMails: declared({ schema: clientMailRecord, kept: { datedBy: 'startsAt' } }),
};

export type Resource = keyof typeof RECORDS;
export type SchemaOf<R extends Resource> = (typeof RECORDS)[R]['schema'];
export type RecordOf<R extends Resource> = z.output<SchemaOf<R>>;

export const RESOURCES = Object.keys(RECORDS) as Resource[];
export const SYNCED_RESOURCES = RESOURCES.filter((resource) => RECORDS[resource].kept !== 'nothing');

const SYNC_WINDOW_DAYS = 90;

/** Dated records from this instant on are in a snapshot, and are kept on a device. */
export function syncWindowStart(now: number): number {
  return now - SYNC_WINDOW_DAYS * DAY_MS;
}

function outlineOf(schema: z.core.$ZodType): unknown {
  if (schema instanceof z.ZodObject)
    return Object.entries(schema.shape).map(([name, field]) => [name, outlineOf(field)]);
  const wraps =
    schema instanceof z.ZodArray || schema instanceof z.ZodNullable || schema instanceof z.ZodOptional;
  return wraps ? outlineOf(schema.unwrap()) : 0;
}

/**
 * Differs between two releases whose records or fields differ. Records that were synced under another model may
 * lack something that no delta would bring, so server and app each then start again from a snapshot.
 */
export const DATA_MODEL = JSON.stringify(
  RESOURCES.map((resource) => [resource, RECORDS[resource].kept, outlineOf(RECORDS[resource].schema)]),
);
