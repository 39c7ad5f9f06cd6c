import {
  ALERT_TOGGLES,
  alertTitle,
  confirmedStartOf,
  DAY_MS,
  practiceClock,
  wordMoment,
  type PushData,
} from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { MessageKind } from '../base/outbox/messageKind';
import { enqueue } from '../base/outbox/store';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/write';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { alertMail } from './alertMail';
import { deleteDeviceToken, devicesOf } from './deviceTokens';

interface PushDetails {
  practitionerId: string;
  sessionId: string;
  data: PushData;
}

export const pushMessage: MessageKind<PushDetails> = {
  name: 'push',
  channel: 'push',
  lifetimeMs: DAY_MS,
  send: sendPush,
};

/** One message per device, so that each is retried by itself. Gives the number of devices. */
export async function queuePush(write: Write, data: PushData): Promise<number> {
  const devices = await devicesOf(write);
  for (const { sessionId } of devices)
    await enqueue(write, pushMessage, { practitionerId: write.practitionerId, sessionId, data });
  return devices.length;
}

/** Tells the practitioner what a client did: by push, or if that reaches nobody and they need to know, by mail. */
export async function queueAlert(
  write: Write,
  type: keyof typeof ALERT_TOGGLES,
  { id: appointmentId, status }: AppointmentRow,
): Promise<void> {
  if (!write.practitioner[ALERT_TOGGLES[type]]) return;
  const isPushed = (await queuePush(write, { type, appointmentId })) > 0 && write.settings.fcmCredentials;
  if (!isPushed && status !== 'confirmed')
    await enqueue(write, alertMail, { practitionerId: write.practitionerId, appointmentId, type });
}

async function sendPush(
  { db, now, pushSender }: Context,
  { practitionerId, sessionId, data }: PushDetails,
): Promise<void> {
  const scope = { db, practitionerId };
  const device = (await devicesOf(scope)).find((each) => each.sessionId === sessionId);
  if (!pushSender || !device) return;
  const appointment = await appointments.get(scope, data.appointmentId);
  const isReminder = data.type === 'reminder';
  const start = isReminder ? confirmedStartOf(appointment) : appointment.startsAt;
  if (start === null || (isReminder && (appointment.remindedFor !== start || start <= now()))) return;

  // No client or service is named: this shows on a lock screen and passes through Google.
  const body = wordMoment(start, practiceClock((await getPractitioner(scope)).timeZone));
  const title = alertTitle(data.type, appointment.status);
  const outcome = await pushSender(
    { token: device.token, title, body, data, expiresAt: isReminder ? start : undefined },
    now(),
  );
  if (outcome === 'unregistered') await deleteDeviceToken(scope, device.token);
}
