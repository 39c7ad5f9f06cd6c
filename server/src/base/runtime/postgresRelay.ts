import { sql } from 'kysely';
import pg from 'pg';
import { connectionTo } from '../database/postgres';
import type { Database } from '../database/tables';
import type { ChangeFeed } from './changeFeed';

const CHANNEL = 'practice_changed';
const RECONNECT_MS = 1000;

/** Joins the change feeds of all processes on one database. Returns the function that leaves. */
export async function relayChanges(
  changes: ChangeFeed,
  db: Database,
  url: string,
): Promise<() => Promise<void>> {
  const self = crypto.randomUUID();
  // Sent after the commit: inside it, NOTIFY would queue every practice behind one lock. If it is lost, the
  // poll's own timeout still brings the change.
  changes.relay = (practitionerId) =>
    void sql`select pg_notify(${CHANNEL}, ${`${self} ${practitionerId}`})`.execute(db).catch(() => {});

  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  async function listen(): Promise<void> {
    client = new pg.Client(connectionTo(url));
    const reconnect = (): void => {
      clearTimeout(retry);
      if (!changes.closed) retry = setTimeout(listen, RECONNECT_MS);
    };
    client.on('error', () => {}).on('end', reconnect);
    client.on('notification', ({ payload = '' }) => {
      const [sender, practitionerId = ''] = payload.split(' ');
      if (sender !== self) changes.wake(practitionerId);
    });
    // Anything may have changed while nobody was listening.
    await client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .then(() => changes.wakeAll(), reconnect);
  }
  await listen();
  return () => {
    clearTimeout(retry);
    return client.end();
  };
}
