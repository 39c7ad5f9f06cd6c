import type { Resource } from '@wellness/core';
import type { Columns } from '../base/database/columns';
import { singleRecord, type SyncedRecord } from '../base/synced/syncedRecord';
import { SyncedTable } from '../base/synced/syncedTable';
import { busyTimes } from '../calendars/busyTimes';
import { calendars } from '../calendars/calendars';
import { clients } from '../clients/clients';
import { imports } from '../imported/imports';
import { formResponses } from '../intake/formResponses';
import { forms, formWordings } from '../intake/forms';
import { activity } from '../messages/activity';
import { clientMails } from '../messages/clientMails';
import { prefsOf } from '../messages/notificationPrefs';
import { packs } from '../money/packs';
import { payments } from '../money/payments';
import { paymentSettingsOf } from '../money/paymentSettings';
import { dateHours } from '../practice/dateHours';
import { places } from '../practice/places';
import { profileOf } from '../practice/profile';
import { services } from '../practice/services';
import { timeOff } from '../practice/timeOff';
import { availabilityOf } from '../practice/weeklyHours';
import { deletedNotes } from '../records/deletedNotes';
import { noteRevisions } from '../records/noteRevisions';
import { notes } from '../records/notes';
import { noteTemplates } from '../records/noteTemplates';
import { appointments } from '../schedule/appointments';
import { classes } from '../schedule/classes';
import { series } from '../schedule/series';

/** How each of core's records is stored. A table comes after those that it refers to. */
export const SYNCED: { [R in Resource]: SyncedRecord<R> } = {
  practitioner: singleRecord('stamp', profileOf),
  availability: singleRecord('hoursStamp', availabilityOf),
  notificationPrefs: singleRecord('prefsStamp', prefsOf),
  paymentSettings: singleRecord('paymentsStamp', paymentSettingsOf),
  imports,
  calendars,
  busyTimes,
  noteTemplates,
  forms,
  formWordings,
  timeOff,
  dateHours,
  places,
  services,
  clients,
  series,
  classes,
  progressNotes: notes,
  noteRevisions,
  deletedNotes,
  packs,
  appointments,
  payments,
  formResponses,
  activity,
  clientMails,
};

export type AnySyncedTable = SyncedTable<Resource, Columns>;

export const SYNCED_TABLES = Object.values<unknown>(SYNCED).filter(
  (record): record is AnySyncedTable => record instanceof SyncedTable,
);
