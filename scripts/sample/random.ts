import { createHash } from 'node:crypto';

/** The same seed always gives the same sequence. */
export class Random {
  private state: number;
  private ids = 0;

  constructor(private readonly seed: string) {
    this.state = createHash('sha256').update(seed).digest().readUInt32BE() || 1;
  }

  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return Math.floor(((this.state >>> 0) / 2 ** 32) * limit);
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)] as Item;
  }

  id(): string {
    const hex = createHash('sha256').update(`${this.seed} ${this.ids++}`).digest('hex');
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
  }
}
