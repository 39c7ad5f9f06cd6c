import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_HEAVY_CALLS, MAX_HEAVY_CALLS_PER_PRACTICE } from '../limits/sizes';
import { rateLimited } from '../refusal';
import { TurnsByOwner } from './turnsByOwner';

// Fewer than PostgreSQL's ten connections, so that light calls always find one.
const STEPS_AT_ONCE = 4;
const RETRY_MS = 5000;

/**
 * The owner of backups and of deleting in bulk, which must not overlap: SQLite's log cannot be reused while a backup
 * reads, and emptying a log that has grown meanwhile would stall every call.
 */
export const UPKEEP = 'upkeep';

/**
 * Work that grows with a practice runs here, in short steps. A practice runs one step at a time, practices take
 * turns, and the event loop turns after each step, so a large practice slows only itself.
 */
export class HeavyWork {
  private readonly turns = new TurnsByOwner(STEPS_AT_ONCE);
  private readonly calls = new Map<string, number>();
  private allCalls = 0;

  /** Counts a call whose reply takes up memory until it has been sent. Returns the function that ends it. */
  admit(practitionerId: string): () => void {
    const calls = this.calls.get(practitionerId) ?? 0;
    if (calls >= MAX_HEAVY_CALLS_PER_PRACTICE || this.allCalls >= MAX_HEAVY_CALLS)
      throw rateLimited(RETRY_MS, 'Too many large requests are under way.');
    this.calls.set(practitionerId, calls + 1);
    this.allCalls++;
    return () => {
      const left = (this.calls.get(practitionerId) ?? 1) - 1;
      if (left > 0) this.calls.set(practitionerId, left);
      else this.calls.delete(practitionerId);
      this.allCalls--;
    };
  }

  step<Result>(owner: string, work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      // The caller gets its result before the pause, so a lone call waits for nothing.
      const step = (): Promise<void> =>
        work()
          .then(resolve, reject)
          .then(() => nextTurn());
      this.turns.run(owner, step).catch(reject);
    });
  }

  /** Repeats a step for as long as it says that there is more to do. */
  async repeat(owner: string, work: () => Promise<boolean>, stopping?: AbortSignal): Promise<void> {
    while (await this.step(owner, work)) stopping?.throwIfAborted();
  }
}
