import type { FastifyBaseLogger } from 'fastify';
import type { Context } from '../runtime/context';
import { RepeatingJob } from '../runtime/repeatingJob';
import { deliver } from './deliver';
import type { Channel, MessageKind } from './messageKind';
import { claimDue, type OutboxRow, type Room } from './store';

const ROUND_MS = 5000;
const AT_ONCE = 12;
const AT_ONCE_PER_PRACTICE = 4;
// A delivery that takes longer gives up its place, so that no number of slow ones stops other practices' messages.
const SLOW_MS = 4000;

interface Owner {
  log: FastifyBaseLogger;
  report: (error: unknown) => void;
  isPaused: () => boolean;
}

interface Delivery {
  practitionerId: OutboxRow['practitionerId'];
  startedAt: number;
}

/** Sends one channel's messages. No delivery waits for another: as each ends, the next that is due takes its place. */
export class Courier {
  private readonly underWay = new Map<Promise<unknown>, Delivery>();
  private readonly claiming: RepeatingJob;
  private ended = 0;

  constructor(
    private readonly context: Context,
    private readonly kinds: MessageKind[],
    private readonly channel: Channel,
    private readonly owner: Owner,
  ) {
    this.claiming = new RepeatingJob(ROUND_MS, (stopping) => this.startDue(stopping), owner.report);
  }

  start(): void {
    this.claiming.start();
  }

  wake(): void {
    this.claiming.wake();
  }

  /** Resolves once nothing is due or under way. */
  async run(): Promise<void> {
    let ended;
    do {
      ended = this.ended;
      await this.claiming.run();
      await Promise.all(this.underWay.keys());
      // A delivery that has ended may have let the next of its lane through.
    } while (ended !== this.ended);
  }

  async stop(): Promise<void> {
    await this.claiming.stop();
    await Promise.all(this.underWay.keys());
  }

  private room(): Room {
    const deliveries = [...this.underWay.values()];
    const recent = deliveries.filter(({ startedAt }) => performance.now() - startedAt < SLOW_MS);
    return {
      total: AT_ONCE - recent.length,
      perPractice: AT_ONCE_PER_PRACTICE,
      taken: deliveries.map(({ practitionerId }) => practitionerId),
    };
  }

  private async startDue(stopping: AbortSignal): Promise<void> {
    if (this.owner.isPaused()) return;
    const { db, now } = this.context;
    for (let room = this.room(); room.total > 0 && !stopping.aborted; room = this.room()) {
      const claimed = await claimDue(db, this.channel, now(), room);
      if (claimed.length === 0) return;
      for (const row of claimed) this.begin(row);
    }
  }

  private begin(row: OutboxRow): void {
    const delivery = deliver(this.context, this.kinds, row, this.owner.log)
      .catch(this.owner.report)
      .finally(() => {
        this.underWay.delete(delivery);
        this.ended++;
        void this.claiming.run();
      });
    this.underWay.set(delivery, { practitionerId: row.practitionerId, startedAt: performance.now() });
  }
}
