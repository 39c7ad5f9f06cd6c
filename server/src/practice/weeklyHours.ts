import type { Availability, HoursRule, Interval, WorkingHours } from '@wellness/core';
import { updatePractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import type { Write } from '../base/runtime/writePractice';
import { timeOffDuring } from './timeOff';

export function availabilityOf(row: PractitionerRow): Availability {
  return { id: row.id, stamp: row.hoursStamp, rules: JSON.parse(row.weeklyHours) as HoursRule[] };
}

export function replaceWeeklyHours(write: Write, rules: HoursRule[]): Promise<PractitionerRow> {
  const inOrder = rules.toSorted((a, b) => a.weekday - b.weekday || a.startLocal.localeCompare(b.startLocal));
  return updatePractitioner(write, { weeklyHours: JSON.stringify(inOrder), hoursStamp: write.stamp });
}

/** The weekly hours, with the time off that touches a span. */
export async function workingHoursOf(
  db: Database,
  practitioner: PractitionerRow,
  span: Interval,
): Promise<WorkingHours> {
  const timeOff = await timeOffDuring(db, { practitionerId: practitioner.id, ...span });
  return { timeZone: practitioner.timeZone, rules: availabilityOf(practitioner).rules, timeOff };
}
