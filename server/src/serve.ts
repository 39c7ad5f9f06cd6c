import { openDatabase } from './base/database/openDatabase';
import type { Settings } from './base/settings';
import { createPushSender } from './base/transports/fcm';
import { createMailer } from './base/transports/mailer';
import { createServer } from './createServer';

/** Gives the address, and runs the server until the process is told to stop. */
export async function serve(settings: Settings, webRoot: string): Promise<string> {
  const pushSender = createPushSender(settings);
  const db = await openDatabase(settings);
  const server = await createServer({
    db,
    settings,
    now: Date.now,
    mailer: createMailer(settings),
    pushSender,
    webRoot,
  });
  const address = await server.listen({ host: settings.host, port: settings.port });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'Stopping');
      void server.close().then(() => db.destroy());
    });
  }
  return address;
}
