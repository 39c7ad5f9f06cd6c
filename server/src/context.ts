import type { PushSender } from './alerts/fcm';
import type { Database } from './database/tables';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { ChangeFeed } from './sync/changeFeed';

/** Everything that handlers use from outside themselves. */
export interface Context {
  db: Database;
  now: () => number;
  settings: Settings;
  changes: ChangeFeed;
  mailer: Mailer;
  pushSender?: PushSender;
  /** The base of every link. Never taken from a request, whose Host header anyone can set. */
  publicUrl: () => string;
  /** Has the outbox looked at now, without waiting for its next round. */
  wakeOutbox: () => void;
}
