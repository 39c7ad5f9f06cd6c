import { syncWindowStart, type SyncReply } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { Context } from '../base/runtime/context';
import type { Reading } from '../base/synced/syncedRecord';
import { cursorAt, cursorWithin, progressOf } from './cursor';
import { changedSince, SOURCES } from './sources';

/** A page ends with the batch that takes it past this many characters. */
const PAGE_CHARACTERS = 400_000;

export function nothingSince(cursor: string): SyncReply {
  return { cursor, hasMore: false, reset: false, changes: {}, deleted: {} };
}

async function readPage(reading: Reading, cursor: string | undefined, now: number): Promise<SyncReply> {
  const { practitioner } = reading;
  const { changeCounter } = practitioner;
  const page = nothingSince(cursorAt(practitioner, changeCounter));
  if (cursor === page.cursor) return page;

  const continued = progressOf(cursor, practitioner);
  const progress = continued ?? {
    kind: 'snapshot',
    from: syncWindowStart(now),
    upTo: changeCounter,
    source: 0,
  };
  page.reset = !continued;
  const hasAny = progress.kind === 'delta' ? await changedSince(reading, progress.from) : () => true;
  for (let size = 0, source; (source = SOURCES[progress.kind][progress.source]);) {
    if (size >= PAGE_CHARACTERS)
      return { ...page, cursor: cursorWithin(practitioner, progress), hasMore: true };
    const read = hasAny(source) ? await source.read(reading, progress, page) : undefined;
    size += read?.size ?? 0;
    progress.after = read?.next;
    if (!progress.after) progress.source++;
  }
  // If anything was written between the pages, a delta follows. So whoever reads to the end has one moment's records.
  return { ...page, cursor: cursorAt(practitioner, progress.upTo), hasMore: progress.upTo < changeCounter };
}

/** The next page of a snapshot, or of what changed since a cursor. It is read as of one moment. */
export function readChanges(context: Context, practitionerId: string, cursor?: string): Promise<SyncReply> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (db) => {
      const practitioner = await getPractitioner({ db, practitionerId });
      return readPage({ db, practitionerId, practitioner }, cursor, context.now());
    });
}
