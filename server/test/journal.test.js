import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ONLINE } from './support/apiClient';
import { addFormerClient } from './support/routeExamples';
import { SQLITE, startPractice, startServer, temporaryFolder } from './support/testServer';

const start = () => startPractice({ ...ONLINE, server: { env: SQLITE } });

/** Another process reads them, since closing a file here would drop SQLite's locks on it. */
const filesHold = ({ dataDir }, text) =>
  execFileSync('sh', ['-c', 'cat practice.sqlite*'], { cwd: dataDir, maxBuffer: 2 ** 28 }).includes(text);

/** Reads as a backup does. Returns the function that ends it. */
function startReading({ dataDir }) {
  const reader = new Sqlite(join(dataDir, 'practice.sqlite'), { readonly: true });
  onTestFinished(() => reader.close());
  reader.exec('begin; select * from clients');
  return () => reader.close();
}

test('a deleted note’s or client’s text is in no database file by the time of the reply', async () => {
  const practice = await start();
  const { api, client, settings } = practice;
  const note = await api.createNote({ clientId: client.id, body: 'Sciatica '.repeat(400) });
  const { clientId } = await addFormerClient(practice, 'Quillon');
  expect([filesHold(settings, 'Sciatica'), filesHold(settings, 'Quillon')]).toEqual([true, true]);
  await api.deleteNote(note);
  expect(filesHold(settings, 'Sciatica')).toBe(false);
  await api.deleteClient({ id: clientId });
  expect([filesHold(settings, 'Quillon'), filesHold(settings, 'quillon@')]).toEqual([false, false]);
});

test('a deletion does not wait for a reader, and the text goes once the reader has', async () => {
  const { server, api, db, client, settings } = await start();
  const note = await api.createNote({ clientId: client.id, body: 'Sciatica' });
  await server.listen({ host: '127.0.0.1', port: 0 });
  await server.jobs.runAll();
  const stopReading = startReading(settings);

  const statement = Object.getPrototypeOf(new Sqlite().prepare('select 1'));
  const { all } = statement;
  const waitsAllowed = new Set();
  const spy = vi.spyOn(statement, 'all').mockImplementation(function (...values) {
    if (this.source.includes('wal_checkpoint'))
      waitsAllowed.add(this.database.pragma('busy_timeout', { simple: true }));
    return all.apply(this, values);
  });
  onTestFinished(() => spy.mockRestore());
  expect(await api.deleteNote(note)).toEqual({ status: 204 });
  expect([...waitsAllowed]).toEqual([0]);
  expect((await sql`pragma busy_timeout`.execute(db)).rows).toEqual([{ timeout: 5000 }]);

  expect(filesHold(settings, 'Sciatica')).toBe(true);
  stopReading();
  await expect.poll(() => filesHold(settings, 'Sciatica')).toBe(false);
});

test('text that a crash left in the journal goes at the next start', async () => {
  const { api, client, settings } = await start();
  const note = await api.createNote({ clientId: client.id, body: 'Sciatica' });
  startReading(settings);
  await api.deleteNote(note);
  const DATA_DIR = temporaryFolder();
  cpSync(settings.dataDir, DATA_DIR, { recursive: true });

  const restarted = await startServer({ env: { ...SQLITE, DATA_DIR } });
  expect(filesHold(restarted.settings, 'Sciatica')).toBe(true);
  await restarted.server.listen({ host: '127.0.0.1', port: 0 });
  await expect.poll(() => filesHold(restarted.settings, 'Sciatica')).toBe(false);
});
