import * as z from 'zod';
import type { Activity } from './activity';
import { flag, requiredLine, stamped } from './fields';

export const REMINDER_CHOICES = [0, 15, 60, 1440] as const;

const prefs = z.object({
  newBooking: flag,
  change: flag,
  cancellation: flag,
  reminderMinutes: z.literal(REMINDER_CHOICES, 'Choose 0 (off), 15, 60 or 1440 minutes.'),
});

export const notificationPrefsInput = prefs.partial();

/** One per practitioner, under the practitioner's id. */
export const notificationPrefsRecord = stamped.extend(prefs.shape);
export type NotificationPrefs = z.infer<typeof notificationPrefsRecord>;

export const deviceTokenKey = z.object({ token: requiredLine(1024, 'Send the device’s push token.') });
export const deviceTokenInput = deviceTokenKey.extend({
  platform: z.enum(['ios', 'android'], 'Give ios or android.'),
});

/** The `data` of a push. */
export const pushData = z.object({
  type: z.enum(['booked', 'changed', 'cancelled', 'reminder']),
  appointmentId: z.guid(),
});
export type PushData = z.infer<typeof pushData>;

/** The preference that each alert is under. */
export const ALERT_TOGGLES = { booked: 'newBooking', changed: 'change', cancelled: 'cancellation' } as const;

const TITLE_OF_TYPE: Record<PushData['type'], string> = {
  booked: 'New booking',
  changed: 'A booking was moved',
  cancelled: 'A booking was cancelled',
  reminder: 'Appointment coming up',
};

const TITLE_OF_DETAIL: Partial<Record<NonNullable<Activity['detail']>, string>> = {
  requested: 'New request',
  move_requested: 'A client asks for another time',
  move_withdrawn: 'A client keeps their old time',
  details_added: 'A client added to their booking',
};

/** `detail` is that of the Activity item, so the title says what happened then. */
export function alertTitle(type: PushData['type'], detail?: Activity['detail']): string {
  return (detail && TITLE_OF_DETAIL[detail]) ?? TITLE_OF_TYPE[type];
}
