import type { Resource } from '@wellness/core';
import type { Columns } from '../base/database/columns';
import { singleRecord, type SyncedRecord } from '../base/synced/syncedRecord';
import { SyncedTable } from '../base/synced/syncedTable';
import { clients } from '../clients/clients';
import { formResponses } from '../forms/formResponses';
import { forms, formWordings } from '../forms/forms';
import { imports } from '../importHistory/imports';
import { activity } from '../messages/activity';
import { clientMails } from '../messages/clientMails';
import { prefsOf } from '../messages/notificationPrefs';
import { packs } from '../money/packs';
import { payments } from '../money/payments';
import { paymentSettingsOf } from '../money/paymentSettings';
import { deletedNotes } from '../notes/deletedNotes';
import { noteRevisions } from '../notes/noteRevisions';
import { notes } from '../notes/notes';
import { noteTemplates } from '../notes/noteTemplates';
import { busyTimes } from '../outsideCalendars/busyTimes';
import { calendars } from '../outsideCalendars/calendars';
import { dateHours } from '../practice/dateHours';
import { places } from '../practice/places';
import { profileOf } from '../practice/profile';
import { services } from '../practice/services';
import { timeOff } from '../practice/timeOff';
import { availabilityOf } from '../practice/weeklyHours';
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
