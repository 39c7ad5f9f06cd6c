import type { Database } from './database/tables';
import type { Settings } from './settings';
import type { ChangeFeed } from './sync/changeFeed';

/** Everything that handlers use from outside themselves. */
export interface Context {
  db: Database;
  now: () => number;
  settings: Settings;
  changes: ChangeFeed;
}
