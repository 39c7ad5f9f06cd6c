import { HOUR_MS, wallClockAt } from '@wellness/core';
import type { Scope } from '../base/database/tables';
import type { ImportRow } from '../importHistory/imports';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import type { VisitEntry } from './entries';
import { groupBy, pushTo } from './groupBy';
import { ImportedIds } from './importedIds';
import type { ImportRun } from './importRun';
import type { Source } from './visitSources';

/** The most by which the clocks of two zones differ. */
const WIDEST_SHIFT_MS = 26 * HOUR_MS;

export interface StoredVisit {
  visit: AppointmentRow;
  /** Missing if no file has named it, or only one whose import kept no sources. */
  source?: Source;
  /** The import that added it. */
  origin?: ImportRow;
}

/** One that an import added without keeping what its file said. */
export const isUntraced = ({ source, origin }: StoredVisit): boolean =>
  !source && !!origin && !origin.keptSources;

async function withSources(
  scope: Scope,
  run: ImportRun,
  visits: AppointmentRow[],
  known: Source[] = [],
): Promise<StoredVisit[]> {
  const { db } = scope;
  const byId = new Map(visits.map((visit) => [visit.id, visit]));
  const sources = new Map(known.map((source) => [source.appointmentId, source]));
  const unread = [...sources.keys()].filter((id) => !byId.has(id));
  const unsourced = [...byId.keys()].filter((id) => !sources.has(id));
  for (const ids of inChunks(unread))
    for (const visit of await db.selectFrom('appointments').selectAll().where('id', 'in', ids).execute())
      byId.set(visit.id, visit);
  for (const ids of inChunks(unsourced))
    for (const source of await db
      .selectFrom('visitSources')
      .selectAll()
      .where('appointmentId', 'in', ids)
      .execute())
      sources.set(source.appointmentId, source);
  return [...byId.values()]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((visit) => ({ visit, source: sources.get(visit.id), origin: run.importOf(visit.id) }));
}

const IDS_PER_QUERY = 1000;

function* inChunks(ids: string[]): Generator<string[]> {
  for (let done = 0; done < ids.length; done += IDS_PER_QUERY) yield ids.slice(done, done + IDS_PER_QUERY);
}

const sourcesOf = ({ db, practitionerId }: Scope) =>
  db.selectFrom('visitSources').selectAll().where('practitionerId', '=', practitionerId);

/** The visits that a row may stand for by its time: those that a file had at that time, and those that are there now. */
export interface VisitsByTime {
  imported: (entry: VisitEntry) => StoredVisit[];
  present: (entry: VisitEntry) => StoredVisit[];
}

export async function visitsByTime(
  scope: Scope,
  run: ImportRun,
  entries: VisitEntry[],
): Promise<VisitsByTime> {
  const distinct = (field: 'start' | 'writtenStart'): number[] => [
    ...new Set(entries.map((entry) => entry[field])),
  ];
  const [first, last] = [entries[0]!.start - WIDEST_SHIFT_MS, entries.at(-1)!.start + WIDEST_SHIFT_MS];
  const visits = await appointments.select(scope).where('startsAt', 'in', distinct('start')).execute();
  // Where no source was kept, a visit's id tells at what time it was imported.
  for (const { idPrefix, kind, keptSources } of run.earlier) {
    if (keptSources || kind !== 'appointments') continue;
    const ids = new ImportedIds(idPrefix);
    const own = appointments.select(scope).where('id', '>=', ids.ofVisit(first, 0));
    visits.push(...(await own.where('id', '<=', ids.ofVisit(last, 0xfffff)).execute()));
  }
  const sources = await sourcesOf(scope).where('writtenStart', 'in', distinct('writtenStart')).execute();
  const stored = await withSources(scope, run, visits, sources);

  const imported = new Map<string, StoredVisit[]>();
  for (const each of stored) {
    const { visit, source, origin } = each;
    if (!source && !origin) continue;
    const start = source?.startsAt ?? ImportedIds.startOf(visit.id);
    pushTo(imported, `written ${source?.writtenStart ?? wallClockAt(start, origin!.timeZone)}`, each);
    pushTo(imported, `at ${start}`, each);
    if (origin?.fileHash === run.reading.fileHash)
      pushTo(imported, `row ${ImportedIds.rowOfVisit(visit.id)}`, each);
  }
  const present = groupBy(stored, ({ visit }) => visit.startsAt);
  return {
    imported: ({ row, start, writtenStart }) =>
      [`row ${row}`, `written ${writtenStart}`, `at ${start}`].flatMap((key) => imported.get(key) ?? []),
    present: ({ start }) => present.get(start) ?? [],
  };
}

/** Stored visits, by their id in the product that wrote the file. */
export async function visitsByRef(
  scope: Scope,
  run: ImportRun,
  entries: VisitEntry[],
): Promise<Map<string | null, StoredVisit[]>> {
  const refs = [...new Set(entries.flatMap(({ ref }) => ref ?? []))];
  const sources = refs.length > 0 ? await sourcesOf(scope).where('ref', 'in', refs).execute() : [];
  return groupBy(await withSources(scope, run, [], sources), ({ source }) => source!.ref);
}

/** Some clients' imported visits that are still to come, by client. */
export async function comingVisitsOf(
  scope: Scope,
  run: ImportRun,
  clientIds: string[],
): Promise<Map<string | null, StoredVisit[]>> {
  if (clientIds.length === 0) return new Map();
  const theirs = scope.db.selectFrom('appointments').selectAll().where('clientId', 'in', clientIds);
  const visits = await theirs.where('startsAt', '>', run.now).where('status', '<>', 'cancelled').execute();
  const imported = visits.filter(({ id }) => run.importOf(id));
  return groupBy(await withSources(scope, run, imported), ({ visit }) => visit.clientId);
}
