import { intersects, whyNotBookable, type Interval } from '@wellness/core';
import { sql } from 'kysely';
import type { Scope } from '../base/database/tables';
import type { ClassRow } from '../schedule/classes';
import { clashesWith } from '../schedule/heldTimes';
import { lengthOf, type Times } from '../schedule/visitTimes';

export type StoredClass = ClassRow & { taken: number };

const scheduledClasses = ({ db, practitionerId }: Scope) =>
  db
    .selectFrom('classes')
    .selectAll()
    .select(
      sql<number>`(select count(*) from appointments where "classId" = classes.id and status <> 'cancelled')
        + (select count(*) from appointments where "movedFromClassId" = classes.id)`.as('taken'),
    )
    .where('practitionerId', '=', practitionerId)
    .where('status', '=', 'scheduled');

export const heldBy = ({ startsAt, heldUntil }: Times): Interval => ({ start: startsAt, end: heldUntil });

/** Whether a seat at `start` can be booked in a class. */
export function hasRoom(found: Times & Pick<StoredClass, 'capacity' | 'taken'>, start: number): boolean {
  const classes = [{ start: found.startsAt, placesLeft: found.capacity - found.taken }];
  return !whyNotBookable(start, lengthOf(found), { classes });
}

/** The time and the seats that a practice holds. A dry run stores nothing, so its cancellations and moves are kept here. */
export class HeldTime {
  /** No two holders overlap, so a start names one. */
  private readonly freed = new Set<number>();
  private readonly taken: Interval[] = [];
  private readonly freedSeats = new Map<string, number>();
  private readonly movedClasses = new Map<string, Times>();

  constructor(private readonly isDry = false) {}

  free({ startsAt, classId }: { startsAt: number; classId?: string | null }): void {
    if (!this.isDry) return;
    if (classId) this.freedSeats.set(classId, (this.freedSeats.get(classId) ?? 0) + 1);
    else this.freed.add(startsAt);
  }

  move(from: Times, to: Times, classId?: string): void {
    if (!this.isDry) return;
    this.freed.add(from.startsAt);
    this.taken.push(heldBy(to));
    if (classId) this.movedClasses.set(classId, to);
  }

  /** In order of start. */
  async during(scope: Scope, span: Interval): Promise<Interval[]> {
    const stored = (await clashesWith(scope, span)).filter(({ start }) => !this.freed.has(start));
    return [...stored, ...this.taken.filter((each) => intersects(each, span))].sort(
      (a, b) => a.start - b.start,
    );
  }

  async classesFrom(scope: Scope, first: number, last: number): Promise<StoredClass[]> {
    const isWithin = ({ startsAt }: Times): boolean => startsAt >= first && startsAt <= last;
    const stored = await scheduledClasses(scope)
      .where('startsAt', '>=', first)
      .where('startsAt', '<=', last)
      .execute();
    const arrived = [...this.movedClasses].filter(([, times]) => isWithin(times)).map(([id]) => id);
    const unmoved = stored.filter(({ id }) => !this.movedClasses.has(id));
    return [...unmoved.map((row) => this.asPlanned(row)), ...(await this.classes(scope, arrived))];
  }

  async classes(scope: Scope, ids: string[]): Promise<StoredClass[]> {
    if (ids.length === 0) return [];
    return (await scheduledClasses(scope).where('id', 'in', ids).execute()).map((row) => this.asPlanned(row));
  }

  private asPlanned(row: StoredClass): StoredClass {
    return {
      ...row,
      ...this.movedClasses.get(row.id),
      taken: row.taken - (this.freedSeats.get(row.id) ?? 0),
    };
  }
}
