import {
  isoOf,
  lastNoteOf,
  RECORDS,
  responsesWithLatestAnswers,
  syncWindowStart,
  type KeptOfClient,
  type ProgressNote,
  type Resource,
} from '@wellness/core';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import { rowsOf, type Tables } from '../sync/records';

type Dated = Record<string, string>;

const KEPT_OF_CLIENT: Record<KeptOfClient, (theirs: never[]) => (object | undefined)[]> = {
  newest: (theirs: Dated[]) => [maxBy(theirs, ({ createdAt, id }) => `${createdAt}${id}`)],
  lastNote: (theirs: ProgressNote[]) => [lastNoteOf(theirs)],
  latestAnswers: responsesWithLatestAnswers,
};

/** The records of a table that a snapshot would hold. */
export function recordsToKeep(tables: Tables, resource: Resource, now: number): readonly object[] {
  const records = rowsOf<object>(tables[resource]) as Dated[];
  const { kept } = RECORDS[resource];
  if (typeof kept === 'string') return kept === 'all' ? records : [];
  const from = isoOf(syncWindowStart(now));
  const choose = kept.andOfEachClient && KEPT_OF_CLIENT[kept.andOfEachClient];
  const latest = new Set(
    choose && Object.values(groupBy(records, 'clientId')).flatMap((theirs) => choose(theirs as never[])),
  );
  return records.filter((record) => String(record[kept.datedBy]) >= from || latest.has(record));
}
