import { ALERT_TOGGLES, PUSH_TITLES, type PushData } from '@wellness/core';
import { appointments } from '../appointments/store';
import type { Context } from '../context';
import type { Scope } from '../database/tables';
import type { MessageOf } from '../outbox/messages';
import { enqueue } from '../outbox/store';
import { describeMoment } from '../platform/wording';
import { getPractitioner } from '../practitioner/store';
import type { Write } from '../sync/writePractice';
import { deleteDeviceToken, devicesOf } from './store';

/** One message per device, so that each is retried by itself. */
export async function queuePush(from: Scope & { now: number }, data: PushData): Promise<void> {
  for (const { sessionId } of await devicesOf(from))
    await enqueue(from, { kind: 'push', practitionerId: from.practitionerId, sessionId, data });
}

export async function queueAlert(
  write: Write,
  type: keyof typeof ALERT_TOGGLES,
  appointmentId: string,
): Promise<void> {
  if (write.practitioner[ALERT_TOGGLES[type]]) await queuePush(write, { type, appointmentId });
}

export async function sendPush(
  { db, now, pushSender }: Context,
  { practitionerId, sessionId, data }: MessageOf<'push'>,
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
