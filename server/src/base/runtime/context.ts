import type { LastingFact } from '../database/lastingFacts';
import type { Database } from '../database/tables';
import type { Settings } from '../settings';
import type { PushSender } from '../transports/fcm';
import type { Mailer } from '../transports/mailer';
import type { ChangeFeed } from './changeFeed';
import type { HeavyWork } from './heavyWork';
import type { ReaderPool } from './readerPool';
import type { Write } from './write';

/** Everything that handlers use from outside themselves. */
export interface Context {
  db: Database;
  now: () => number;
  settings: Settings;
  changes: ChangeFeed;
  heavyWork: HeavyWork;
  /** Absent in a restore, which reads nobody's files. Use it through `runReader`. */
  readers?: ReaderPool;
  mailer: Mailer;
  pushSender?: PushSender;
  /** The base of every link. Never taken from a request, whose Host header anyone can set. */
  publicUrl: () => string;
  /** Has the outbox looked at now, without waiting for its next round. */
  wakeOutbox: () => void;
  /** Copies a committed write's facts to their file. Absent in a restore, which may yet be given up. */
  listFacts?: (practitionerId: string, facts: LastingFact[]) => Promise<void>;
  /** Turns a write's events into Activity and messages, inside its transaction. */
  followUp: (write: Write) => Promise<void>;
}
