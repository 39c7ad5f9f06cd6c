import { once } from 'node:events';
import { open, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

const SYNC_EVERY_MS = 50;

// The driver blocks its thread, and copying a large file must not stall requests.
const COPY_AND_CHECK = `
  const { driver, source, target } = require('node:worker_threads').workerData;
  const Sqlite = require(driver);
  try {
    new Sqlite(source, { readonly: true, fileMustExist: true }).prepare('vacuum into ?').run(target);
    const copy = new Sqlite(target, { readonly: true });
    const verdict = copy.pragma('integrity_check', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    copy.prepare('select id from practitioners').get();
  } catch (error) {
    throw new Error(source + ' could not be copied: ' + error.message);
  }`;

/** For a folder, this makes the names in it outlast a power cut. Windows cannot sync what is opened for reading. */
export async function syncToDisk(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const file = await open(path);
  await file.sync().finally(() => file.close());
}

/** `target` appears only once it is whole, checked and on the disk. */
export async function verifiedCopy(source: string, target: string): Promise<void> {
  const unfinished = `${target}.part`;
  const file = await open(unfinished, 'w', 0o600);
  try {
    const driver = createRequire(import.meta.url).resolve('better-sqlite3');
    const copied = once(
      new Worker(COPY_AND_CHECK, {
        eval: true,
        execArgv: [],
        workerData: { driver, source, target: unfinished },
      }),
      'exit',
    );
    // One sync of the whole file at the end would hold up the database's own syncs, and with them every request.
    while (await Promise.race([sleep(SYNC_EVERY_MS, true), copied.then(() => false)])) await file.sync();
    await file.sync();
    await rename(unfinished, target);
    await syncToDisk(dirname(target));
  } finally {
    await file.close();
    await rm(unfinished, { force: true });
  }
}
