import type {
  Activity,
  Appointment,
  AppointmentStatus,
  NotificationPrefs,
  Party,
  PracticeType,
  Resource,
} from '@wellness/core';
import type { Kysely } from 'kysely';

// Instants are integer milliseconds, and flags are 0 or 1.

/** A row that belongs to one practitioner and is synced to their devices. */
export interface OwnedRow {
  id: string;
  practitionerId: string;
  /** The practitioner's change counter when the row was last written. */
  stamp: number;
}

export interface PractitionerRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  practiceType: PracticeType;
  timeZone: string;
  currency: string;
  /** JSON. The week is only ever read and replaced whole. */
  weeklyHours: string;
  hoursStamp: number;
  stamp: number;
  changeCounter: number;
  /** Part of every cursor. A new epoch makes all devices fetch a snapshot. */
  epoch: string;
  deletionRequestedAt: number | null;
  bookingSlug: string | null;
  autoConfirm: number;
  newBooking: number;
  change: number;
  cancellation: number;
  reminderMinutes: NotificationPrefs['reminderMinutes'];
  prefsStamp: number;
  createdAt: number;
}

export interface SessionRow {
  id: string;
  practitionerId: string;
  /** The newest generation of refresh token that has been used. */
  generation: number;
}

export interface TokenRow {
  accessHash: string;
  refreshHash: string;
  sessionId: string;
  generation: number;
  createdAt: number;
}

export interface PasswordResetRow {
  tokenHash: string;
  practitionerId: string;
  expiresAt: number;
}

export interface OutboxRow {
  id: string;
  practitionerId: string | null;
  channel: string;
  /** JSON. */
  message: string;
  attempts: number;
  dueAt: number;
  expiresAt: number;
}

/** Tells devices that a record is gone, and keeps its id from being used again. */
export interface DeletionRow extends OwnedRow {
  resource: Resource;
}

export interface TimeOffRow extends OwnedRow {
  startsAt: number;
  endsAt: number;
  reason: string | null;
}

export interface NoteRow extends OwnedRow {
  clientId: string;
  appointmentId: string | null;
  body: string;
  version: number;
  createdAt: number;
}

export interface RateLimitRow {
  key: string;
  count: number;
  resetsAt: number;
}

export interface ServiceRow extends OwnedRow {
  name: string;
  durationMin: number;
  priceMinor: number;
  bufferMin: number;
  category: string | null;
  instructions: string | null;
  bookableOnline: number;
  archived: number;
  updatedAt: number;
}

export interface ClientRow extends OwnedRow {
  fullName: string;
  phone: string | null;
  email: string | null;
  birthDate: string | null;
  preferences: string | null;
  /** Kept here, with `noteCount`, because devices hold only recent history. */
  lastVisitAt: number | null;
  noteCount: number;
  platformClientId: string | null;
  version: number;
  createdAt: number;
}

export interface AppointmentRow extends OwnedRow {
  clientId: string | null;
  serviceId: string;
  startsAt: number;
  endsAt: number;
  /** The end of the buffer. */
  heldUntil: number;
  status: AppointmentStatus;
  priceMinor: number;
  currency: string;
  source: Appointment['source'];
  clientNote: string | null;
  practitionerNote: string | null;
  cancelledBy: Party | null;
  cancelReason: string | null;
  /** The start for which no further reminder is due. A move makes it differ from `startsAt`. */
  remindedFor: number | null;
  version: number;
  updatedAt: number;
}

export interface ActivityRow extends OwnedRow {
  kind: Activity['kind'];
  detail: Activity['detail'];
  actor: Party;
  read: number;
  appointmentId: string | null;
  clientId: string | null;
  at: number;
}

/** What a client typed with a booking. Their pages and mails use only this, never the client's record. */
export interface OnlineBookingRow {
  appointmentId: string;
  practitionerId: string;
  fullName: string;
  email: string;
  visitorHash: string;
  requestHash: string | null;
}

export interface DeviceTokenRow {
  token: string;
  practitionerId: string;
  sessionId: string;
  platform: string;
  updatedAt: number;
}

export interface OwnedTables {
  services: ServiceRow;
  timeOff: TimeOffRow;
  clients: ClientRow;
  progressNotes: NoteRow;
  appointments: AppointmentRow;
  activity: ActivityRow;
}

export interface Tables extends OwnedTables {
  practitioners: PractitionerRow;
  sessions: SessionRow;
  tokens: TokenRow;
  rateLimits: RateLimitRow;
  passwordResets: PasswordResetRow;
  outbox: OutboxRow;
  deletions: DeletionRow;
  onlineBookings: OnlineBookingRow;
  manageTokens: { tokenHash: string; appointmentId: string };
  deviceTokens: DeviceTokenRow;
}

export type Database = Kysely<Tables>;

/** Whose rows a query may see. */
export interface Scope {
  /** Inside a write this is its transaction. On SQLite, using the outer connection meanwhile would hang. */
  db: Database;
  practitionerId: string;
}
