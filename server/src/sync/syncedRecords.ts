import type { Resource } from '@wellness/core';
import type { Columns } from '../base/database/columns';
import { singleRecord, type SyncedRecord } from '../base/synced/syncedRecord';
import { SyncedTable } from '../base/synced/syncedTable';
import { clients } from '../clients/clients';
import { activity } from '../messages/activity';
import { clientMails } from '../messages/clientMails';
import { prefsOf } from '../messages/notificationPrefs';
import { dateHours } from '../practice/dateHours';
import { places } from '../practice/places';
import { profileOf } from '../practice/profile';
import { services } from '../practice/services';
import { timeOff } from '../practice/timeOff';
import { availabilityOf } from '../practice/weeklyHours';
import { notes } from '../records/notes';
import { appointments } from '../schedule/appointments';
import { classes } from '../schedule/classes';
import { series } from '../schedule/series';

/** How each of core's records is stored. A table comes after those that it refers to. */
export const SYNCED: { [R in Resource]: SyncedRecord<R> } = {
  practitioner: singleRecord(profileOf),
  availability: singleRecord(availabilityOf),
  notificationPrefs: singleRecord(prefsOf),
  timeOff,
  dateHours,
  places,
  services,
  clients,
  series,
  classes,
  progressNotes: notes,
  appointments,
  activity,
  clientMails,
};

export type AnySyncedTable = SyncedTable<Resource, Columns>;

export const SYNCED_TABLES = Object.values<unknown>(SYNCED).filter(
  (record): record is AnySyncedTable => record instanceof SyncedTable,
);
