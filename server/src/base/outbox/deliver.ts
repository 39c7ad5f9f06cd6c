import { HOUR_MS } from '@wellness/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../runtime/context';
import { DeliveryFailure } from '../transports/deliveryFailure';
import { Deferral } from './deferral';
import type { MessageKind } from './messageKind';
import { CLAIM_MS, defer, postpone, removeMessage, type OutboxRow } from './store';

const FIRST_RETRY_MS = 10_000;

// The jitter keeps the messages held up by one outage from all returning together.
const backOff = (attempts: number): number =>
  Math.round(Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), HOUR_MS) * (1 + Math.random() / 2));

/** Keeps other processes from taking over a message whose delivery is slow. */
async function whileClaimed({ db, now }: Context, id: string, delivery: Promise<void>): Promise<void> {
  let renewal = Promise.resolve();
  // A renewal that fails is made up for by the next.
  const renew = (): Promise<void> => postpone(db, id, now() + CLAIM_MS).catch(() => {});
  const timer = setInterval(() => (renewal = renewal.then(renew)), CLAIM_MS / 4);
  await delivery.finally(() => {
    clearInterval(timer);
    return renewal;
  });
}

/** One try at a claimed message, which is then removed, or falls due again. */
export async function deliver(
  context: Context,
  kinds: MessageKind[],
  row: OutboxRow,
  log: FastifyBaseLogger,
): Promise<void> {
  const message = JSON.parse(row.message) as { kind: string };
  const kind = kinds.find(({ name }) => name === message.kind) as MessageKind;
  try {
    if (row.expiresAt <= context.now())
      throw new DeliveryFailure('It is too late to send it.', { permanent: true });
    await whileClaimed(context, row.id, kind.send(context, message as never));
  } catch (error) {
    if (error instanceof Deferral)
      return defer(context.db, row.id, context.now() + error.waitMs, kind.lifetimeMs);
    const advice = error instanceof DeliveryFailure ? error.advice : {};
    const { permanent, retryAfterMs = 0 } = advice;
    log.warn(
      { err: error, kind: message.kind, attempts: row.attempts },
      permanent ? 'A message was dropped' : 'A message will be tried again',
    );
    await kind.onFailure?.(context, message as never, advice);
    if (!permanent)
      return postpone(context.db, row.id, context.now() + Math.max(retryAfterMs, backOff(row.attempts)));
  }
  await removeMessage(context.db, row.id);
}
