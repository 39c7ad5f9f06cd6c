import pLimit, { type LimitFunction } from 'p-limit';

/** Runs a few pieces of work at once, and each owner's one after the other, so nobody takes every place. */
export class TurnsByOwner {
  private readonly shared: LimitFunction;
  private readonly lastOfOwner = new Map<string, Promise<unknown>>();

  constructor(atOnce: number) {
    this.shared = pLimit(atOnce);
  }

  run<Result>(owner: string, work: () => Promise<Result>): Promise<Result> {
    const start = (): Promise<Result> => this.shared(work);
    const turn = this.lastOfOwner.get(owner)?.then(start, start) ?? start();
    this.lastOfOwner.set(owner, turn);
    return turn.finally(() => {
      if (this.lastOfOwner.get(owner) === turn) this.lastOfOwner.delete(owner);
    });
  }
}
