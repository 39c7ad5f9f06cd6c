import { flagColumn, initially, integer, nullable, text } from '../base/database/columns';
import type { Scope } from '../base/database/tables';
import { SyncedTable, type SyncedRow } from '../base/synced/syncedTable';

const columns = {
  name: text(),
  address: nullable(text()),
  directions: nullable(text()),
  videoUrl: nullable(text()),
  private: flagColumn(false),
  version: initially(1, integer()),
};

declare module '../base/database/tables' {
  interface Tables {
    places: SyncedRow<typeof columns>;
  }
}

export const places = new SyncedTable({
  name: 'places',
  noun: 'place',
  columns,
  limit: { rows: 200 },
  whenClientIsErased: 'holds nothing of a client',
  recordOf: (row) => ({
    id: row.id,
    stamp: row.stamp,
    name: row.name,
    address: row.address,
    directions: row.directions,
    videoUrl: row.videoUrl,
    private: !!row.private,
    version: row.version,
  }),
});

/** Refuses a request's `placeId` unless it is empty or the practice's own. */
export async function checkPlace(scope: Scope, placeId: string | null | undefined): Promise<void> {
  if (placeId) await places.referencedBy('placeId', scope, placeId);
}

type Placed = { placeId: string | null };

/** The place of a visit or class after an edit. Null asks for the service's, which is then copied like any other. */
export function placeAfter(before: Placed, sent: string | null | undefined, service: Placed): string | null {
  return sent === undefined || sent === before.placeId ? before.placeId : (sent ?? service.placeId);
}
