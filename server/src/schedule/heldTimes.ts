import {
  LONGEST_HOLD_MS,
  OPEN_STATUSES,
  SLOT_BLOCKING_STATUSES,
  type AppointmentStatus,
  type HeldTime,
  type Interval,
} from '@wellness/core';
import { sql } from 'kysely';
import { precompiled } from '../base/database/precompiled';
import type { Scope } from '../base/database/tables';
import type { AppointmentRow } from './appointments';

/** The held intervals that touch a span. A class stands for its seats. An appointment that is being moved never blocks itself. */
type HeldTimes = (scope: Scope, span: Interval, moving?: AppointmentRow) => Promise<Interval[]>;

function heldBy(statuses: readonly AppointmentStatus[]): HeldTimes {
  const select = precompiled(
    (db, args: Interval & { practitionerId: string; earliest: number; movingId: string }) => {
      const ofPractice = db
        .selectFrom('appointments')
        .where('practitionerId', '=', args.practitionerId)
        .where('classId', 'is', null);
      const classes = db
        .selectFrom('classes')
        .select(['startsAt as start', 'heldUntil as end'])
        .where('practitionerId', '=', args.practitionerId)
        .where('startsAt', '>', args.earliest)
        .where('startsAt', '<', args.end)
        .where('heldUntil', '>', args.start)
        .where('status', '=', 'scheduled');
      const oldEnd = sql<number>`"movedFrom" + "heldUntil" - "startsAt"`;
      const oldTimes = ofPractice
        .select([sql<number>`"movedFrom"`.as('start'), oldEnd.as('end')])
        .where('movedFrom', '>', args.earliest)
        .where('movedFrom', '<', args.end)
        .where(oldEnd, '>', args.start)
        .where('id', '<>', args.movingId);
      return ofPractice
        .select(['startsAt as start', 'heldUntil as end'])
        .where('startsAt', '>', args.earliest)
        .where('startsAt', '<', args.end)
        .where('heldUntil', '>', args.start)
        .where('status', 'in', statuses)
        .unionAll(oldTimes)
        .unionAll(classes);
    },
  );
  return async ({ db, practitionerId }, span, moving) => {
    const held = await select(db, {
      ...span,
      practitionerId,
      earliest: span.start - LONGEST_HOLD_MS,
      movingId: moving?.id ?? '',
    });
    // Matching by time and not by id lets the query be answered from the index alone.
    const own =
      moving && !moving.classId && statuses.includes(moving.status)
        ? held.findIndex(({ start, end }) => start === moving.startsAt && end === moving.heldUntil)
        : -1;
    return own === -1 ? held : held.toSpliced(own, 1);
  };
}

export const clashesWith = heldBy(OPEN_STATUSES);
export const takenTimes = heldBy(SLOT_BLOCKING_STATUSES);

/** What stands in a booking's way. Telling completed visits apart takes a second query, which a free time is spared. */
export async function heldDuring(scope: Scope, span: Interval, moving?: AppointmentRow): Promise<HeldTime[]> {
  const taken = await takenTimes(scope, span, moving);
  if (taken.length === 0) return taken;
  const clashes = await clashesWith(scope, span, moving);
  return clashes.length > 0 ? clashes : taken.map((each) => ({ ...each, completed: true }));
}
