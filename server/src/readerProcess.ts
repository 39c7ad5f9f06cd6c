import { Worker } from 'node:worker_threads';
import { Refusal } from './base/refusal';
import type { ReaderJob, ReaderOutcome } from './base/runtime/readerPool';

// The entry of dist/reader.js. Each reader is loaded only when it is asked for, with its libraries.
const READERS = {
  busyTimes: async () => (await import('./outsideCalendars/read/busyTimes')).readBusyTimes,
  importFile: async () => (await import('./import/read/readImportFile')).readImportFile,
};

type Loaded = { [Name in keyof typeof READERS]: Awaited<ReturnType<(typeof READERS)[Name]>> };

declare module './base/runtime/readerPool' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be augmented
  interface Readers extends Loaded {}
}

async function outcomeOf({ name, args }: ReaderJob): Promise<ReaderOutcome> {
  try {
    const load = (READERS as Record<string, () => Promise<(...args: never[]) => unknown>>)[name]!;
    return { result: await (await load())(...(args as never[])) };
  } catch (error) {
    if (!(error instanceof Refusal)) return { fault: error };
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}

process.on('message', (job: ReaderJob) => void outcomeOf(job).then((outcome) => process.send?.(outcome)));

// A reader that is stuck would not notice that its server was killed, so a thread watches for that.
const WATCH = `setInterval(() => process.ppid === ${process.ppid} || process.kill(process.pid, 'SIGKILL'), 1000)`;
new Worker(WATCH, { eval: true }).unref();
