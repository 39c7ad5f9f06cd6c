/** Runs work on a timer and on request, never twice at once. A failure is reported and the next round goes on. */
export class RepeatingJob {
  private timer?: NodeJS.Timeout;
  private last = Promise.resolve();
  private queued?: Promise<void>;
  private readonly stopping = new AbortController();

  constructor(
    private readonly everyMs: number,
    private readonly work: (stopping: AbortSignal) => Promise<unknown>,
    private readonly report: (error: unknown) => void,
  ) {}

  start(): void {
    this.timer = setInterval(() => this.wake(), this.everyMs);
    this.wake();
  }

  wake(): void {
    if (this.timer) void this.run();
  }

  /** Resolves once a round that began after this call has ended. */
  run(): Promise<void> {
    return (this.queued ??= this.last =
      this.last.then(async () => {
        this.queued = undefined;
        const { signal } = this.stopping;
        if (!signal.aborted)
          await this.work(signal).catch((error) => error !== signal.reason && this.report(error));
      }));
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    return this.last;
  }
}
