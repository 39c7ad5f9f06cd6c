import type { Database } from '../../base/database/tables';
import { ChangeFeed } from '../../base/runtime/changeFeed';
import type { Context } from '../../base/runtime/context';
import { HeavyWork } from '../../base/runtime/heavyWork';
import type { Settings } from '../../base/settings';
import { followUp } from '../../followUp';

/** Lets a backup's data be changed by the server's own operations, with nobody listening and nothing sent. */
export function offlineContext(db: Database, settings: Settings, now: number): Context {
  return {
    db,
    settings,
    now: () => now,
    changes: new ChangeFeed(),
    heavyWork: new HeavyWork(),
    followUp,
    mailer: () => Promise.reject(new Error('A restore sends no mail.')),
    publicUrl: () => settings.publicUrl ?? '',
    wakeOutbox: () => {},
  };
}
