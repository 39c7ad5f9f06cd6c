import type { NotificationPrefs } from '@wellness/core';
import type { DeviceTokenRow, PractitionerRow, Scope } from '../database/tables';

export function prefsOf({
  id,
  prefsStamp,
  newBooking,
  change,
  cancellation,
  reminderMinutes,
}: PractitionerRow): NotificationPrefs {
  return {
    id,
    stamp: prefsStamp,
    newBooking: !!newBooking,
    change: !!change,
    cancellation: !!cancellation,
    reminderMinutes,
  };
}

/** A sign-in has one token, and a token one account: whoever signed in on that device last. */
export async function saveDeviceToken({ db }: Scope, row: DeviceTokenRow): Promise<void> {
  await db.deleteFrom('deviceTokens').where('sessionId', '=', row.sessionId).execute();
  await db
    .insertInto('deviceTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
    .execute();
}

export async function deleteDeviceToken({ db, practitionerId }: Scope, token: string): Promise<void> {
  await db
    .deleteFrom('deviceTokens')
    .where('practitionerId', '=', practitionerId)
    .where('token', '=', token)
    .execute();
}

export function devicesOf({ db, practitionerId }: Scope): Promise<DeviceTokenRow[]> {
  return db.selectFrom('deviceTokens').selectAll().where('practitionerId', '=', practitionerId).execute();
}
