/** Wakes the long polls of a practitioner whose data or sign-ins have changed. */
export class ChangeFeed {
  private readonly listeners = new Map<string, Set<() => void>>();
  closed = false;

  /** Returns the function that stops listening. */
  subscribe(practitionerId: string, listener: () => void): () => void {
    const listeners = this.listeners.get(practitionerId) ?? new Set();
    this.listeners.set(practitionerId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(practitionerId);
    };
  }

  announce(practitionerId: string): void {
    this.listeners.get(practitionerId)?.forEach((listener) => listener());
  }

  close(): void {
    this.closed = true;
    for (const practitionerId of this.listeners.keys()) this.announce(practitionerId);
  }
}
