import { isoOf, RECORDS, syncWindowStart, type Resource } from '@wellness/core';
import { rowsOf, type Tables } from '../sync/records';

type Dated = Record<string, string>;

function latestOfEachClient(
  records: Dated[],
  { datedBy, per }: { datedBy: string; per?: string },
): Set<Dated> {
  const order = (record: Dated): string => `${record[datedBy]}${record.id}`;
  const latest = new Map<string | undefined, Dated>();
  for (const record of records) {
    const group = per ? `${record.clientId} ${record[per]}` : record.clientId;
    const rival = latest.get(group);
    if (!rival || order(record) > order(rival)) latest.set(group, record);
  }
  return new Set(latest.values());
}

/** The records of a table that a snapshot would hold. */
export function recordsToKeep(tables: Tables, resource: Resource, now: number): readonly object[] {
  const records = rowsOf<object>(tables[resource]) as Dated[];
  const { kept } = RECORDS[resource];
  if (typeof kept === 'string') return kept === 'all' ? records : [];
  const from = isoOf(syncWindowStart(now));
  const latest = latestOfEachClient(kept.andLatestOfEachClient ? records : [], kept);
  return records.filter((record) => String(record[kept.datedBy]) >= from || latest.has(record));
}
