import {
  dayNumberAt,
  type Availability,
  type HoursRule,
  type Interval,
  type Parsed,
  type WorkingHours,
} from '@wellness/core';
import { updatePractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { requireVersion } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';
import { dateHours, dateHoursBetween } from './dateHours';
import { timeOffDuring } from './timeOff';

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

/** The weekly hours, with the dates' own hours and the time off that touches a span. */
export async function workingHoursOf(
  db: Database,
  practitioner: PractitionerRow,
  span: Interval,
): Promise<WorkingHours> {
  const { id: practitionerId, timeZone } = practitioner;
  const days = { first: dayNumberAt(span.start, timeZone), last: dayNumberAt(span.end, timeZone) };
  return {
    timeZone,
    rules: availabilityOf(practitioner).rules,
    dateHours: (await dateHoursBetween(db, { practitionerId, ...days })).map(dateHours.recordOf),
    timeOff: await timeOffDuring(db, { practitionerId, ...span }),
  };
}
