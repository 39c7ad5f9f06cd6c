import { MINUTE_MS } from '@wellness/core';
import type { FastifyBaseLogger } from 'fastify';
import { removeExpiredTokens } from '../accounts/sessions';
import { queueDueReminders } from '../alerts/reminders';
import { backUpDaily, removeOldBackups } from '../backups/backUp';
import type { Context } from '../context';
import { eraseDepartedAccounts } from '../departure/erase';
import { removeExpiredLimits } from '../limits/rateLimits';
import { removeOldMailFiles } from '../mail/mailer';
import { deliverDue } from '../outbox/deliverDue';
import { CHANNELS } from '../outbox/messages';
import { RepeatingJob } from './repeatingJob';

const OUTBOX_ROUND_MS = 5000;
const REMINDER_ROUND_MS = 20_000;
const UPKEEP_ROUND_MS = 10 * MINUTE_MS;

const UPKEEP: ((context: Context) => Promise<void>)[] = [
  eraseDepartedAccounts,
  removeExpiredTokens,
  removeOldMailFiles,
  removeExpiredLimits,
  backUpDaily,
  removeOldBackups,
];

/** All that the server does unasked. */
export class BackgroundJobs {
  private readonly outbox: RepeatingJob[];
  private readonly all: RepeatingJob[];

  constructor(context: Context, log: FastifyBaseLogger) {
    const report = (error: unknown): void => log.error({ err: error }, 'A background job failed');
    // Each channel has its own loop, so that an outage of one does not hold up another.
    this.outbox = CHANNELS.map(
      (channel) =>
        new RepeatingJob(OUTBOX_ROUND_MS, (stopping) => deliverDue(context, channel, log, stopping), report),
    );
    this.all = [
      ...UPKEEP.map((task) => new RepeatingJob(UPKEEP_ROUND_MS, () => task(context), report)),
      new RepeatingJob(REMINDER_ROUND_MS, () => queueDueReminders(context), report),
      ...this.outbox,
    ];
  }

  start(): void {
    for (const job of this.all) job.start();
  }

  wakeOutbox(): void {
    for (const job of this.outbox) job.wake();
  }

  /** One round of every job, in order. */
  async runAll(): Promise<void> {
    for (const job of this.all) await job.run();
  }

  async stop(): Promise<void> {
    await Promise.all(this.all.map((job) => job.stop()));
  }
}
