import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../refusal';

/** The functions that read users' bytes, by name. `readerThread.ts` lists them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by module augmentation
export interface Readers {}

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
/** Starting a thread costs more than reading a small file, and one reading is often followed by another. */
const KEPT_IDLE_MS = 10_000;
/** A longer job leaves a large heap behind, so its thread is not kept. */
const SHORT_JOB_MS = 3000;

const restarting = (): Refusal => new Refusal('unavailable', 'The server is restarting. Try again.');

function outcomeOf(
  worker: Worker,
  job: ReaderJob,
  { timeMs, tooLarge }: ReaderLimits,
): Promise<ReaderOutcome> {
  let stopListening: () => void;
  return new Promise<ReaderOutcome>((resolve, reject) => {
    const refuse = (): void => reject(new Refusal('too_large', tooLarge));
    const onError = (error: NodeJS.ErrnoException): void =>
      error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? refuse() : reject(error);
    const onExit = (): void => reject(restarting());
    const timer = setTimeout(refuse, timeMs);
    stopListening = () => {
      clearTimeout(timer);
      worker.off('message', resolve).off('error', onError).off('exit', onExit);
    };
    worker.on('message', resolve).on('error', onError).on('exit', onExit).postMessage(job);
  }).finally(() => stopListening());
}

/**
 * Runs readers in threads. A file that expands without end then costs its limits and no more, and the parsers are
 * never loaded into the server itself.
 */
export class ReaderPool {
  private readonly shared = pLimit(THREADS_AT_ONCE);
  private readonly lastOfOwner = new Map<string, Promise<unknown>>();
  private readonly threads = new Set<Worker>();
  /** At most one for each size of heap. */
  private readonly idle = new Map<number, { worker: Worker; timer: NodeJS.Timeout }>();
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
    await Promise.all([...this.threads].map((worker) => worker.terminate()));
  }

  private async inThread(job: ReaderJob, limits: ReaderLimits): Promise<unknown> {
    if (this.closed) throw restarting();
    const { heapMb } = limits;
    const worker = this.takeIdle(heapMb) ?? this.startThread(heapMb);
    const began = performance.now();
    const outcome = await outcomeOf(worker, job, limits).catch(async (error: unknown) => {
      await worker.terminate();
      throw error;
    });
    if (performance.now() - began > SHORT_JOB_MS || this.idle.has(heapMb)) void worker.terminate();
    else {
      const timer = setTimeout(() => void this.takeIdle(heapMb)?.terminate(), KEPT_IDLE_MS).unref();
      this.idle.set(heapMb, { worker, timer });
    }
    if ('result' in outcome) return outcome.result;
    const { code, message, details } = outcome.refusal;
    throw new Refusal(code, message, details);
  }

  private takeIdle(heapMb: number): Worker | undefined {
    const { worker, timer } = this.idle.get(heapMb) ?? {};
    clearTimeout(timer);
    this.idle.delete(heapMb);
    return worker && this.threads.has(worker) ? worker : undefined;
  }

  private startThread(heapMb: number): Worker {
    const worker = new Worker(this.script, {
      execArgv: [],
      resourceLimits: { maxOldGenerationSizeMb: heapMb },
    });
    this.threads.add(worker);
    // Unheard, an error between two jobs would end the process.
    return worker.on('error', () => {}).once('exit', () => this.threads.delete(worker));
  }
}

/** Arguments and result are copied between threads, so they are plain data. A reader's refusal arrives as one. */
export function runReader<Name extends keyof Readers>(
  { readers }: { readers?: ReaderPool },
  name: Name,
  limits: ReaderLimits,
  ...args: Parameters<Readers[Name]>
): Promise<Awaited<ReturnType<Readers[Name]>>> {
  if (!readers) throw new Error('Only a running server reads files.');
  return readers.run({ name, args }, limits) as never;
}
