import { isoOf, type Practitioner, type PublicProfile } from '@wellness/core';
import { isNew } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';

export function publicProfileOf(row: PractitionerRow): PublicProfile {
  const { displayName, timeZone, phone, contactEmail, cancelCutoffHours, policy } = row;
  return { displayName, timeZone, phone, contactEmail, cancelCutoffHours, policy };
}

export function profileOf(row: PractitionerRow): Practitioner {
  return {
    id: row.id,
    stamp: row.stamp,
    email: row.email,
    emailConfirmed: !!row.emailConfirmed,
    pendingEmail: row.pendingEmail,
    ...publicProfileOf(row),
    practiceType: row.practiceType,
    currency: row.currency,
    weekStart: row.weekStart,
    about: row.about,
    noticeHours: row.noticeHours,
    horizonDays: row.horizonDays,
    slotStepMin: row.slotStepMin,
    messageClients: !!row.messageClients,
    askAboutMessages: !!row.askAboutMessages,
    clientReminderHours: row.clientReminderHours,
    autoConfirm: !!row.autoConfirm,
    bookingSlug: row.bookingSlug,
    isNew: isNew(row),
    version: row.version,
    createdAt: isoOf(row.createdAt),
  };
}
