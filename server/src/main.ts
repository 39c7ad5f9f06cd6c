import { join } from 'node:path';
import { createServer } from './createServer';
import { openDatabase } from './database/openDatabase';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings);
  const server = await createServer({
    db,
    settings,
    now: Date.now,
    webRoot: join(import.meta.dirname, 'web'),
  });
  const address = await server.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => db.destroy()));
  }
  console.log(`Ready at ${address}`);
} catch (error) {
  console.error(`The server could not start.\n${(error as Error).message}`);
  process.exit(1);
}
