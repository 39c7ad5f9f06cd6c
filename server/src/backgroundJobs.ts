import { MINUTE_MS } from '@wellness/core';
import type { FastifyBaseLogger } from 'fastify';
import { emailChangeMail } from './accounts/emailChangeMail';
import { emailCodeMail } from './accounts/emailCodes';
import { passwordResetMail } from './accounts/resetLinks';
import { finishEmptyingJournal } from './base/database/journal';
import { Courier } from './base/outbox/courier';
import { CHANNELS, type MessageKind } from './base/outbox/messageKind';
import type { Context } from './base/runtime/context';
import { RepeatingJob } from './base/runtime/repeatingJob';
import { finishMerges } from './clientRecord/merge/mergeClients';
import { backUpWhenDue } from './hosting/backups/backUp';
import { watched } from './hosting/backups/backupHealth';
import { settleAllErasures } from './hosting/backups/erasedRecords';
import { pruneBackups } from './hosting/backups/pruneBackups';
import { clockWarning, hasJustLeapt } from './hosting/clock/steadyClock';
import { correctTimesAhead } from './hosting/clock/timesAhead';
import { accountErasedMail, eraseClosedAccounts } from './hosting/eraseAccounts';
import { listAllFacts } from './hosting/lasting/factFiles';
import { pruneMailFiles, pruneUnreadRows } from './hosting/prune';
import { undoUnfinishedImports } from './import/unfinished';
import { alertMail } from './messages/alertMail';
import { pushMessage } from './messages/pushes';
import { queueDueReminders } from './messages/reminders';
import { clientMail } from './messages/sendClientMail';
import { refreshDueCalendars } from './outsideCalendars/refresh';
import { settleLapsedMoves } from './schedule/waitingMoves';

const JOURNAL_ROUND_MS = 2000;
const REMINDER_ROUND_MS = 20_000;
const UPKEEP_ROUND_MS = 10 * MINUTE_MS;

const MESSAGE_KINDS: MessageKind[] = [
  passwordResetMail,
  emailCodeMail,
  emailChangeMail,
  accountErasedMail,
  clientMail,
  alertMail,
  pushMessage,
];

const UPKEEP: ((context: Context, stopping: AbortSignal) => Promise<void>)[] = [
  correctTimesAhead,
  finishMerges,
  eraseClosedAccounts,
  pruneUnreadRows,
  pruneMailFiles,
  watched(settleAllErasures),
  watched(listAllFacts),
  watched(backUpWhenDue),
  watched(pruneBackups),
];

/** All that the server does unasked. */
export class BackgroundJobs {
  private readonly outbox: Courier[];
  private readonly all: (RepeatingJob | Courier)[];

  constructor(context: Context, log: FastifyBaseLogger) {
    const report = (error: unknown): void => log.error({ err: error }, 'A background job failed');
    const checkClock = async (): Promise<void> => {
      const warning = clockWarning(context);
      if (warning) log.warn(warning);
    };
    const unlessClockLeapt =
      (work: (stopping: AbortSignal) => Promise<unknown>) => async (stopping: AbortSignal) =>
        hasJustLeapt(context) || work(stopping);
    const isPaused = (): boolean => hasJustLeapt(context);
    // Each channel has its own loop, so that an outage of one does not hold up another.
    this.outbox = CHANNELS.map(
      (channel) => new Courier(context, MESSAGE_KINDS, channel, { log, report, isPaused }),
    );
    this.all = [
      new RepeatingJob(UPKEEP_ROUND_MS, checkClock, report),
      ...UPKEEP.map(
        (task) => new RepeatingJob(UPKEEP_ROUND_MS, (stopping) => task(context, stopping), report),
      ),
      new RepeatingJob(MINUTE_MS, () => undoUnfinishedImports(context), report),
      new RepeatingJob(
        REMINDER_ROUND_MS,
        unlessClockLeapt(() => settleLapsedMoves(context)),
        report,
      ),
      new RepeatingJob(JOURNAL_ROUND_MS, () => finishEmptyingJournal(context.db), report),
      new RepeatingJob(
        REMINDER_ROUND_MS,
        unlessClockLeapt(() => queueDueReminders(context)),
        report,
      ),
      new RepeatingJob(MINUTE_MS, (stopping) => refreshDueCalendars(context, stopping), report),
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
