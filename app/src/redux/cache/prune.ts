import {
  DAY_MS,
  isoOf,
  SYNC_WINDOW_DAYS,
  type ProgressNote,
  type RecordOf,
  type Resource,
} from '@wellness/core';
import type { Tables } from '../sync/records';

export const windowStart = (now: number): number => now - SYNC_WINDOW_DAYS * DAY_MS;

function recentAndLatest(notes: ProgressNote[], from: string): ProgressNote[] {
  const latest = new Map<string, ProgressNote>();
  for (const note of notes) {
    const rival = latest.get(note.clientId);
    if (!rival || note.createdAt + note.id > rival.createdAt + rival.id) latest.set(note.clientId, note);
  }
  return notes.filter((note) => note.createdAt >= from || latest.get(note.clientId) === note);
}

const PRUNERS: { [R in Resource]?: (records: RecordOf<R>[], from: string) => RecordOf<R>[] } = {
  appointments: (appointments, from) => appointments.filter(({ startsAt }) => startsAt >= from),
  activity: (items, from) => items.filter(({ at }) => at >= from),
  progressNotes: recentAndLatest,
};

/** The records of a table that a snapshot would hold. */
export function recordsToKeep<R extends Resource>(tables: Tables, resource: R, now: number): RecordOf<R>[] {
  const records = Object.values(tables[resource]) as RecordOf<R>[];
  return PRUNERS[resource]?.(records, isoOf(windowStart(now))) ?? records;
}
