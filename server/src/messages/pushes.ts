import { ALERT_TOGGLES, DAY_MS, PUSH_TITLES, type PushData } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { MessageKind } from '../base/outbox/messageKind';
import { enqueue } from '../base/outbox/store';
import type { Context } from '../base/runtime/context';
import type { Write } from '../base/runtime/writePractice';
import { appointments } from '../schedule/appointments';
import { deleteDeviceToken, devicesOf } from './deviceTokens';
import { describeMoment } from './wording';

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

/** One message per device, so that each is retried by itself. */
export async function queuePush(from: Write, data: PushData): Promise<void> {
  for (const { sessionId } of await devicesOf(from))
    await enqueue(from, pushMessage, { practitionerId: from.practitionerId, sessionId, data });
}

export async function queueAlert(
  write: Write,
  type: keyof typeof ALERT_TOGGLES,
  appointmentId: string,
): Promise<void> {
  if (write.practitioner[ALERT_TOGGLES[type]]) await queuePush(write, { type, appointmentId });
}

async function sendPush(
  { db, now, pushSender }: Context,
  { practitionerId, sessionId, data }: PushDetails,
): Promise<void> {
  const scope = { db, practitionerId };
  const device = (await devicesOf(scope)).find((each) => each.sessionId === sessionId);
  if (!pushSender || !device) return;
  const { startsAt, status, remindedFor } = await appointments.get(scope, data.appointmentId);
  const isReminder = data.type === 'reminder';
  if (isReminder && (status !== 'confirmed' || remindedFor !== startsAt || startsAt <= now())) return;

  // No client or service is named: this shows on a lock screen and passes through Google.
  const body = describeMoment(startsAt, (await getPractitioner(scope)).timeZone);
  const expiresAt = isReminder ? startsAt : undefined;
  const outcome = await pushSender(
    { token: device.token, title: PUSH_TITLES[data.type], body, data, expiresAt },
    now(),
  );
  if (outcome === 'unregistered') await deleteDeviceToken(scope, device.token);
}
