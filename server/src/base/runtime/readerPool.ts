import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '../refusal';
import { TurnsByOwner } from './turnsByOwner';

/** The functions that read users' bytes, by name. `readerProcess.ts` lists them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by module augmentation
export interface Readers {}

export interface ReaderJob {
  name: string;
  args: unknown[];
}

export type ReaderOutcome =
  { result: unknown } | { refusal: Pick<Refusal, 'code' | 'message' | 'details'> } | { fault: unknown };

export interface ReaderLimits {
  /** Whose reading it is. One owner's readings run one after the other, so nobody takes every reader. */
  owner: string;
  heapMb: number;
  timeMs: number;
  /** The message of the `too_large` refusal for input that passes either limit. */
  tooLarge: string;
}

const READERS_AT_ONCE = 2;
/** Starting a process costs more than reading a small file, and one reading is often followed by another. */
const KEPT_IDLE_MS = 10_000;
/** A longer job leaves a large heap behind, so its process is not kept. */
const SHORT_JOB_MS = 3000;

/** An operator who has limited the server's heap has a small machine, so a reader gets no more. */
function operatorsHeapMb(): number {
  const flags = [...process.execArgv, process.env.NODE_OPTIONS].join(' ');
  return Number(/--max[-_]old[-_]space[-_]size=(\d+)/.exec(flags)?.[1] ?? Infinity);
}

async function stop(reader: ChildProcess): Promise<void> {
  if (reader.kill('SIGKILL')) await once(reader, 'exit');
}

function outcomeOf(
  reader: ChildProcess,
  job: ReaderJob,
  { timeMs, tooLarge }: ReaderLimits,
): Promise<ReaderOutcome> {
  let stopListening: () => void;
  return new Promise<ReaderOutcome>((resolve, reject) => {
    const refuse = (): void => reject(new Refusal('too_large', tooLarge));
    // A process that runs out of memory ends by a signal.
    const onExit = (code: number | null): void =>
      code === null ? refuse() : reject(new Error(`The reader ended with code ${code}.`));
    const timer = setTimeout(refuse, timeMs);
    stopListening = () => {
      clearTimeout(timer);
      reader.off('message', resolve).off('exit', onExit);
    };
    reader.on('message', resolve).on('exit', onExit);
    reader.send(job, (error) => error && reader.pid === undefined && reject(error));
  }).finally(() => stopListening());
}

/**
 * Runs readers apart from the server, so a file that expands without end costs its limits and no more. They are
 * processes, since a thread that passes its heap limit in one large allocation ends the whole program.
 */
export class ReaderPool {
  private readonly turns = new TurnsByOwner(READERS_AT_ONCE);
  private readonly alive = new Set<ChildProcess>();
  /** At most one for each size of heap. */
  private readonly idle = new Map<number, { reader: ChildProcess; timer: NodeJS.Timeout }>();
  private closed = false;

  /** `script` is the built `readerProcess.ts`. */
  constructor(private readonly script: string) {}

  run(job: ReaderJob, limits: ReaderLimits): Promise<unknown> {
    return this.turns.run(limits.owner, () => this.inProcess(job, limits));
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([...this.alive].map(stop));
  }

  private requireOpen(): void {
    if (this.closed) throw new Refusal('unavailable', 'The server is restarting. Try again.');
  }

  private async inProcess(job: ReaderJob, limits: ReaderLimits): Promise<unknown> {
    this.requireOpen();
    const heapMb = Math.min(limits.heapMb, operatorsHeapMb());
    const reader = this.takeIdle(heapMb) ?? this.start(heapMb);
    const began = performance.now();
    const outcome = await outcomeOf(reader, job, limits).catch(async (error: unknown) => {
      await stop(reader);
      this.requireOpen();
      throw error;
    });
    if (performance.now() - began > SHORT_JOB_MS || this.idle.has(heapMb)) reader.kill('SIGKILL');
    else {
      const timer = setTimeout(() => this.takeIdle(heapMb)?.kill('SIGKILL'), KEPT_IDLE_MS).unref();
      this.idle.set(heapMb, { reader, timer });
    }
    if ('result' in outcome) return outcome.result;
    if ('fault' in outcome) throw outcome.fault;
    const { code, message, details } = outcome.refusal;
    throw new Refusal(code, message, details);
  }

  private takeIdle(heapMb: number): ChildProcess | undefined {
    const { reader, timer } = this.idle.get(heapMb) ?? {};
    clearTimeout(timer);
    this.idle.delete(heapMb);
    return reader?.connected ? reader : undefined;
  }

  private start(heapMb: number): ChildProcess {
    const reader = fork(this.script, {
      execArgv: [`--max-old-space-size=${heapMb}`],
      // The reader needs none of the server's settings or secrets.
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    this.alive.add(reader);
    const forget = (): void => void this.alive.delete(reader);
    return reader.on('error', forget).once('exit', forget);
  }
}

/** Arguments and result are copied between processes, so they are plain data. A reader's refusal arrives as one. */
export function runReader<Name extends keyof Readers>(
  { readers }: { readers?: ReaderPool },
  name: Name,
  limits: ReaderLimits,
  ...args: Parameters<Readers[Name]>
): Promise<Awaited<ReturnType<Readers[Name]>>> {
  if (!readers) throw new Error('Only a running server reads files.');
  return readers.run({ name, args }, limits) as never;
}
