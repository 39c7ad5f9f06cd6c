import { HOUR_MS } from '@wellness/core';
import type { FastifyBaseLogger } from 'fastify';
import { sendPush } from '../alerts/pushes';
import type { Context } from '../context';
import type { OutboxRow } from '../database/tables';
import { mailErasureNotice } from '../departure/erase';
import { mailResetLink } from '../passwords/resetLinks';
import { mailBooking } from '../platform/bookingMail';
import { DeliveryFailure } from './deliveryFailure';
import type { Channel, Message, MessageOf } from './messages';
import { claimDue, postpone, removeMessage } from './store';

type Courier<Sent> = (context: Context, message: Sent) => Promise<void>;

const COURIERS: { [Kind in Message['kind']]: Courier<MessageOf<Kind>> } = {
  passwordReset: mailResetLink,
  accountErased: mailErasureNotice,
  bookingMail: mailBooking,
  push: sendPush,
};

const FIRST_RETRY_MS = 10_000;

// The jitter keeps the messages held up by one outage from all returning together.
const backOff = (attempts: number): number =>
  Math.round(Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), HOUR_MS) * (1 + Math.random() / 2));

async function deliver(context: Context, row: OutboxRow, log: FastifyBaseLogger): Promise<void> {
  const message = JSON.parse(row.message) as Message;
  try {
    if (row.expiresAt <= context.now())
      throw new DeliveryFailure('It is too late to send it.', { permanent: true });
    await (COURIERS[message.kind] as Courier<Message>)(context, message);
  } catch (error) {
    const { permanent, retryAfterMs = 0 } = error instanceof DeliveryFailure ? error.advice : {};
    log.warn(
      { err: error, kind: message.kind, attempts: row.attempts },
      permanent ? 'A message was dropped' : 'A message will be tried again',
    );
    if (!permanent)
      return postpone(context.db, row.id, context.now() + Math.max(retryAfterMs, backOff(row.attempts)));
  }
  await removeMessage(context.db, row.id);
}

export async function deliverDue(
  context: Context,
  channel: Channel,
  log: FastifyBaseLogger,
  stopping: AbortSignal,
): Promise<void> {
  while (!stopping.aborted) {
    const claimed = await claimDue(context.db, channel, context.now());
    if (claimed.length === 0) return;
    await Promise.all(claimed.map((row) => deliver(context, row, log)));
  }
}
