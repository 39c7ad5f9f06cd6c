import type { Activity, AppointmentStatus, Party, PracticeType } from '@wellness/core';
import type { Kysely } from 'kysely';

// Instants are integer milliseconds.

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
  updatedAt: number;
}

export interface ClientRow extends OwnedRow {
  fullName: string;
  phone: string | null;
  email: string | null;
  version: number;
  createdAt: number;
}

export interface AppointmentRow extends OwnedRow {
  clientId: string;
  serviceId: string;
  startsAt: number;
  endsAt: number;
  /** The end of the buffer. */
  heldUntil: number;
  status: AppointmentStatus;
  priceMinor: number;
  currency: string;
  practitionerNote: string | null;
  cancelledBy: Party | null;
  cancelReason: string | null;
  version: number;
  updatedAt: number;
}

export interface ActivityRow extends OwnedRow {
  kind: Activity['kind'];
  appointmentId: string | null;
  clientId: string | null;
  at: number;
}

export interface OwnedTables {
  services: ServiceRow;
  clients: ClientRow;
  appointments: AppointmentRow;
  activity: ActivityRow;
}

export interface Tables extends OwnedTables {
  practitioners: PractitionerRow;
  sessions: SessionRow;
  tokens: TokenRow;
  rateLimits: RateLimitRow;
}

export type Database = Kysely<Tables>;
