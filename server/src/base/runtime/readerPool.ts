import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../refusal';

/** The functions that read users' bytes, by name. `readerThread.ts` lists them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by module augmentation
export interface Readers {}

type ReaderName = keyof Readers;

export interface ReaderJob {
  name: string;
  args: unknown[];
}

export type ReaderOutcome = { result: unknown } | { refusal: Pick<Refusal, 'code' | 'message' | 'details'> };

export interface ReaderLimits {
  /** Whose reading it is. One owner's readings run one after the other, so nobody takes every thread. */
  owner: string;
  heapMb: number;
  timeMs: number;
  /** The message of the `too_large` refusal for input that passes either limit. */
  tooLarge: string;
}

const THREADS_AT_ONCE = 2;

/**
 * Runs each reader in a thread of its own, which ends with it. A file that expands without end then costs its
 * limits and no more, and the parsers are never loaded into the server itself.
 */
export class ReaderPool {
  private readonly shared = pLimit(THREADS_AT_ONCE);
  private readonly lastOfOwner = new Map<string, Promise<unknown>>();
  private readonly running = new Set<Worker>();
  private closed = false;

  /** `script` is the built `readerThread.ts`. */
  constructor(private readonly script: string) {}

  run(job: ReaderJob, limits: ReaderLimits): Promise<unknown> {
    const { owner } = limits;
    const start = (): Promise<unknown> => this.shared(() => this.inThread(job, limits));
    const reading = (this.lastOfOwner.get(owner) ?? Promise.resolve()).then(start, start);
    this.lastOfOwner.set(owner, reading);
    return reading.finally(() => {
      if (this.lastOfOwner.get(owner) === reading) this.lastOfOwner.delete(owner);
    });
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([...this.running].map((worker) => worker.terminate()));
  }

  private async inThread(job: ReaderJob, { heapMb, timeMs, tooLarge }: ReaderLimits): Promise<unknown> {
    const stopping = (): Refusal => new Refusal('unavailable', 'The server is restarting. Try again.');
    if (this.closed) throw stopping();
    const worker = new Worker(this.script, {
      workerData: job,
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: heapMb },
    });
    this.running.add(worker);
    let timer: NodeJS.Timeout | undefined;
    try {
      const outcome = await new Promise<ReaderOutcome>((resolve, reject) => {
        const refuse = (): void => reject(new Refusal('too_large', tooLarge));
        timer = setTimeout(refuse, timeMs);
        worker.once('message', resolve);
        worker.on('error', (error: NodeJS.ErrnoException) =>
          error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? refuse() : reject(error),
        );
        worker.once('exit', () => reject(stopping()));
      });
      if ('result' in outcome) return outcome.result;
      const { code, message, details } = outcome.refusal;
      throw new Refusal(code, message, details);
    } finally {
      clearTimeout(timer);
      await worker.terminate();
      this.running.delete(worker);
    }
  }
}

/** Arguments and result are copied between threads, so they are plain data. A reader's refusal arrives as one. */
export function runReader<Name extends ReaderName>(
  { readers }: { readers?: ReaderPool },
  name: Name,
  limits: ReaderLimits,
  ...args: Parameters<Readers[Name]>
): Promise<Awaited<ReturnType<Readers[Name]>>> {
  if (!readers) throw new Error('Only a running server reads files.');
  return readers.run({ name, args }, limits) as never;
}
