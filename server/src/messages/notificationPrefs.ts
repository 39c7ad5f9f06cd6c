import type { NotificationPrefs } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';

export function prefsOf(row: PractitionerRow): NotificationPrefs {
  return {
    id: row.id,
    stamp: row.prefsStamp,
    newBooking: !!row.newBooking,
    change: !!row.change,
    cancellation: !!row.cancellation,
    reminderMinutes: row.reminderMinutes,
  };
}
