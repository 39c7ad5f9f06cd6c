import { MAX_SYNC_WAIT_S } from '@wellness/core';
import { MAX_POLLS, MAX_POLLS_PER_PRACTICE } from '../limits/sizes';
import { rateLimited } from '../refusal';

/** Wakes the long polls of a practitioner whose data or sign-ins have changed. */
export class ChangeFeed {
  private readonly listeners = new Map<string, Set<() => void>>();
  private count = 0;
  closed = false;
  /** Passes an announcement on to the other processes, if there are any. */
  relay?: (practitionerId: string) => void;

  /** Returns the function that stops listening. */
  subscribe(practitionerId: string, listener: () => void): () => void {
    const listeners = this.listeners.get(practitionerId) ?? new Set();
    if (listeners.size >= MAX_POLLS_PER_PRACTICE || this.count >= MAX_POLLS) {
      throw rateLimited(MAX_SYNC_WAIT_S * 1000, 'Too many devices are waiting for changes.');
    }
    this.listeners.set(practitionerId, listeners.add(listener));
    this.count++;
    return () => {
      this.count--;
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(practitionerId);
    };
  }

  announce(practitionerId: string): void {
    this.wake(practitionerId);
    this.relay?.(practitionerId);
  }

  wake(practitionerId: string): void {
    this.listeners.get(practitionerId)?.forEach((listener) => listener());
  }

  wakeAll(): void {
    for (const practitionerId of this.listeners.keys()) this.wake(practitionerId);
  }

  close(): void {
    this.closed = true;
    this.wakeAll();
  }
}
