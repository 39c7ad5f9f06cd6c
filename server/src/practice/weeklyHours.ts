import {
  dayNumberAt,
  type Availability,
  type HoursRule,
  type Interval,
  type Parsed,
  type WorkingHours,
} from '@wellness/core';
import { sql } from 'kysely';
import { updatePractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import { precompiled } from '../base/database/precompiled';
import type { Database } from '../base/database/tables';
import { requireVersion } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { timesIn } from '../outsideCalendars/busyTimes';
import { dateHours, dateHoursBetween } from './dateHours';

export function availabilityOf(row: PractitionerRow): Availability {
  return {
    id: row.id,
    stamp: row.hoursStamp,
    rules: JSON.parse(row.weeklyHours) as HoursRule[],
    version: row.hoursVersion,
  };
}

export function replaceWeeklyHours(
  write: Write,
  { rules, version }: Parsed<'replaceAvailability', 'body'>,
): Promise<PractitionerRow> {
  const { hoursVersion } = write.practitioner;
  requireVersion(version, hoursVersion, 'Your weekly hours');
  return updatePractitioner(write, {
    weeklyHours: JSON.stringify(rules),
    hoursStamp: write.stamp,
    hoursVersion: hoursVersion + 1,
  });
}

/** Rows of time off, and rows of busy times, which have `edges`. One query, so that calendars cost a booking none. */
const selectAway = precompiled((db, args: Interval & { practitionerId: string }) => {
  const touching = (table: 'timeOff' | 'busyTimes', edges: string) =>
    db
      .selectFrom(table)
      .select(['startsAt as start', 'endsAt as end', sql.raw<string | null>(edges).as('edges')])
      .where('practitionerId', '=', args.practitionerId)
      .where('endsAt', '>', args.start)
      .where('startsAt', '<', args.end);
  return touching('timeOff', 'null').unionAll(touching('busyTimes', 'edges'));
});

/** The weekly hours, with the dates' own hours, and the time off and busy time around a span. */
export async function workingHoursOf(
  db: Database,
  practitioner: PractitionerRow,
  span: Interval,
): Promise<WorkingHours> {
  const { id: practitionerId, timeZone } = practitioner;
  const days = { first: dayNumberAt(span.start, timeZone), last: dayNumberAt(span.end, timeZone) };
  const away = await selectAway(db, { practitionerId, ...span });
  return {
    timeZone,
    rules: availabilityOf(practitioner).rules,
    dateHours: (await dateHoursBetween(db, { practitionerId, ...days })).map(dateHours.recordOf),
    timeOff: away.filter(({ edges }) => edges === null),
    busy: away.flatMap(({ edges }) => (edges === null ? [] : timesIn({ edges }))),
  };
}
