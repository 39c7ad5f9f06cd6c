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
import { appointments } from '../schedule/appointments';
import type { VisitActivity } from './activityOfEvent';
import { alertMail, type Alert } from './alertMail';
import { deleteDeviceToken, devicesOf } from './deviceTokens';

interface PushDetails {
  practitionerId: string;
  sessionId: string;
  data: PushData;
  /** Absent for a reminder. */
  alert?: Alert;
}

export const pushMessage: MessageKind<PushDetails> = {
  name: 'push',
  channel: 'push',
  lifetimeMs: DAY_MS,
  send: sendPush,
  onFailure: async (context, details, { permanent }) => {
    if (permanent) await mailInstead(context, details);
  },
};

/** One message per device, so that each is retried by itself. Gives the number of devices. */
export async function queuePush(write: Write, data: PushData, alert?: Alert): Promise<number> {
  const devices = await devicesOf(write);
  for (const { sessionId } of devices)
    await enqueue(write, pushMessage, { practitionerId: write.practitionerId, sessionId, data, alert });
  return devices.length;
}

/** Tells the practitioner what a client did: by push, or if that reaches nobody, by mail. */
export async function queueAlert(write: Write, item: VisitActivity): Promise<void> {
  const { kind: type, detail, appointmentId, startsAt, previousStartsAt } = item;
  if (type === 'completed' || type === 'client_added' || !write.practitioner[ALERT_TOGGLES[type]]) return;
  const alert = { type, detail, appointmentId, startsAt, previousStartsAt };
  const isPushed =
    (await queuePush(write, { type, appointmentId }, alert)) > 0 && write.settings.fcmCredentials;
  if (!isPushed) await enqueue(write, alertMail, { practitionerId: write.practitionerId, ...alert });
}

/** For an alert that a device will never get, unless another device has been sent it too. */
async function mailInstead(
  context: Context,
  { practitionerId, sessionId, alert }: PushDetails,
): Promise<void> {
  const devices = await devicesOf({ db: context.db, practitionerId });
  if (!alert || devices.some((device) => device.sessionId !== sessionId)) return;
  await enqueue({ ...context, practitionerId, now: context.now() }, alertMail, { practitionerId, ...alert });
}

async function sendPush(context: Context, details: PushDetails): Promise<void> {
  const { db, now, pushSender } = context;
  const { practitionerId, sessionId, data, alert } = details;
  const scope = { db, practitionerId };
  const device = (await devicesOf(scope)).find((each) => each.sessionId === sessionId);
  if (!pushSender || !device) return;
  const appointment = await appointments.get(scope, data.appointmentId);
  const isReminder = data.type === 'reminder';
  const start = isReminder ? confirmedStartOf(appointment) : (alert ?? appointment).startsAt;
  if (start === null || (isReminder && (appointment.remindedFor !== start || start <= now()))) return;

  // No client or service is named: this shows on a lock screen and passes through Google.
  const body = wordMoment(start, practiceClock((await getPractitioner(scope)).timeZone));
  const title = alertTitle(data.type, alert?.detail);
  const outcome = await pushSender(
    { token: device.token, title, body, data, expiresAt: isReminder ? start : undefined },
    now(),
  );
  if (outcome !== 'unregistered') return;
  await deleteDeviceToken(scope, device.token);
  await mailInstead(context, details);
}
