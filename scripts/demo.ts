import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '../server/src/base/database/openDatabase';
import { readSettings } from '../server/src/base/settings';
import { serve } from '../server/src/serve';
import { DIST } from './buildIfStale';
import { addSamplePractice, SAMPLE_PASSWORD } from './sample/samplePractice';

const EMAIL = 'maya@example.com';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'wellness-demo-'));
process.once('exit', () => rmSync(DATA_DIR, { recursive: true, force: true }));

// No other setting is taken over, so the demo can never reach a real database or send real mail.
const settings = readSettings({ DATA_DIR, HOST: process.env.HOST, PORT: process.env.PORT ?? '4001' });
const db = await openDatabase(settings);
await addSamplePractice(db, EMAIL, 'demo', Date.now(), {
  clients: 140,
  appointments: 2100,
  daysAhead: 14,
  showcase: true,
});
await db.destroy();

console.log(`Ready at ${await serve(settings, join(DIST, 'web'))}`);
console.log(`Sign in as ${EMAIL} with the password "${SAMPLE_PASSWORD}". Stopping the demo erases it.`);
