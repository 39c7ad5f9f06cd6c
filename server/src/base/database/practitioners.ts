import { SLOT_STEP_MIN, type NotificationPrefs, type PracticeType } from '@wellness/core';
import { flagColumn, initially, integer, nullable, text, type RowChanges, type RowOf } from './columns';
import type { Table } from './tables';

const columns = {
  id: text(),
  /** Once the account is closed this holds its id, so that the email is free for a new one. */
  email: text(),
  emailConfirmed: flagColumn(false),
  /** Replaces `email` once a code that was mailed to it is given. */
  pendingEmail: nullable(text()),
  passwordHash: text(),
  createdAt: integer(),
  deletionRequestedAt: nullable(integer()),
  erasureNoticeTo: nullable(text()),
  /** Advanced by every write. A record's stamp is its value when the record was last written. */
  changeCounter: initially(0, integer()),
  /** JSON: how many records of each resource there are, for their limits. */
  recordCounts: initially('{}', text()),
  /** Part of every cursor. A new epoch makes all devices fetch a snapshot. */
  epoch: text(),
  /** Added to a visit's or class's version to give the SEQUENCE of its calendar entry. */
  calendarSequence: initially(0, integer()),
  calendarRevisedAt: initially(0, integer()),

  // Four synced records live in this row, each with its own stamp: the profile, the hours, and two kinds of settings.
  stamp: initially(0, integer()),
  version: initially(1, integer()),
  displayName: initially('', text()),
  practiceType: initially('other', text<PracticeType>()),
  timeZone: initially('UTC', text()),
  currency: initially('USD', text()),
  bookingSlug: nullable(text()),
  autoConfirm: flagColumn(false),
  weekStart: nullable(integer()),
  phone: nullable(text()),
  contactEmail: nullable(text()),
  about: nullable(text()),
  noticeHours: initially(2, integer()),
  horizonDays: initially(365, integer()),
  slotStepMin: initially(SLOT_STEP_MIN, integer<number>()),
  cancelCutoffHours: initially(0, integer()),
  policy: nullable(text()),
  messageClients: flagColumn(true),
  askAboutMessages: flagColumn(false),
  clientReminderHours: initially(24, integer()),
  /** What `reminderLeadHours` makes of that and the cut-off, for the query that finds due reminders. */
  clientLeadHours: initially(24, integer()),

  hoursStamp: initially(0, integer()),
  hoursVersion: initially(1, integer()),
  /** JSON. The week is only ever read and replaced whole. */
  weeklyHours: initially('[]', text()),

  paymentsStamp: initially(0, integer()),
  /** JSON, of the settings that were ever set. */
  paymentSettings: initially('{}', text()),
  lastReceiptNumber: initially(0, integer()),

  prefsStamp: initially(0, integer()),
  newBooking: flagColumn(true),
  change: flagColumn(true),
  cancellation: flagColumn(true),
  reminderMinutes: initially(0, integer<NotificationPrefs['reminderMinutes']>()),
};

/** The row that every write locks and reads, and that all of a practice's other rows hang from. */
export type PractitionerRow = RowOf<typeof columns>;
export type PractitionerChanges = RowChanges<typeof columns>;

declare module './tables' {
  interface Tables {
    practitioners: PractitionerRow;
  }
}

export const practitioners = {
  name: 'practitioners',
  columns,
  whenClientIsErased: 'holds nothing of a client',
} satisfies Table;
