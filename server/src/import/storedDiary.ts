import { intersects, LONGEST_HOLD_MS, type Interval } from '@wellness/core';
import { sql } from 'kysely';
import type { Scope } from '../base/database/tables';
import type { AppointmentRow } from '../schedule/appointments';
import type { ClassRow } from '../schedule/classes';
import { clashesWith } from '../schedule/heldTimes';
import type { VisitEntry } from './entries';
import { groupBy } from './groupBy';
import { ImportedIds } from './importedIds';
import type { ImportRun } from './importRun';

const COLUMNS = ['id', 'clientId', 'serviceName', 'startsAt', 'status'] as const;
export type StoredVisit = Pick<AppointmentRow, (typeof COLUMNS)[number]>;
export type StoredClass = ClassRow & { taken: number };

/** What the practice already has in the time that one batch covers. */
export interface StoredDiary {
  /** By their start, and also by the start at which they were imported, if they have moved since. */
  visits: Map<number, StoredVisit[]>;
  classes: Map<number, StoredClass[]>;
  held: Interval[];
}

export async function readDiary(scope: Scope, run: ImportRun, entries: VisitEntry[]): Promise<StoredDiary> {
  const { db, practitionerId } = scope;
  const starts = new Set(entries.map(({ start }) => start));
  const [first, last] = [entries[0]!.start, entries.at(-1)!.start];
  const own = db.selectFrom('appointments').select(COLUMNS).where('practitionerId', '=', practitionerId);
  const visits = groupBy(
    await own.where('startsAt', 'in', [...starts]).execute(),
    ({ startsAt }) => startsAt,
  );

  for (const { idPrefix } of run.earlier.filter(({ kind, added }) => kind === 'appointments' && added > 0)) {
    const ids = new ImportedIds(idPrefix);
    const edited = await own
      .where('id', '>=', ids.ofVisit(first, 0))
      .where('id', '<=', ids.ofVisit(last, 0xfffff))
      .where('version', '>', 1)
      .execute();
    for (const visit of edited) {
      const start = ImportedIds.startOf(visit.id);
      if (start !== visit.startsAt) visits.set(start, [...(visits.get(start) ?? []), visit]);
    }
  }

  const classes = await db
    .selectFrom('classes')
    .selectAll()
    .select(
      sql<number>`(select count(*) from appointments where "classId" = classes.id and status <> 'cancelled')
        + (select count(*) from appointments where "movedFromClassId" = classes.id)`.as('taken'),
    )
    .where('practitionerId', '=', practitionerId)
    .where('startsAt', '>=', first)
    .where('startsAt', '<=', last)
    .where('status', '=', 'scheduled')
    .execute();
  const held = await clashesWith(scope, { start: first, end: last + LONGEST_HOLD_MS });
  return {
    visits,
    classes: groupBy(classes, ({ startsAt }) => startsAt),
    held: held.sort((a, b) => a.start - b.start),
  };
}

/** The earliest held time that touches a span. */
export function firstHeldIn({ held }: StoredDiary, span: Interval): Interval | undefined {
  for (const interval of held) {
    if (interval.start >= span.end) break;
    if (intersects(interval, span)) return interval;
  }
  return undefined;
}
