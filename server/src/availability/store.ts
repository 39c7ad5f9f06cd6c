import type { Availability, HoursRule } from '@wellness/core';
import type { PractitionerRow } from '../database/tables';
import { updatePractitioner } from '../practitioner/store';
import type { Write } from '../sync/writePractice';

export function availabilityOf(row: PractitionerRow): Availability {
  return { id: row.id, stamp: row.hoursStamp, rules: JSON.parse(row.weeklyHours) as HoursRule[] };
}

export function replaceWeeklyHours(write: Write, rules: HoursRule[]): Promise<PractitionerRow> {
  const inOrder = rules.toSorted((a, b) => a.weekday - b.weekday || a.startLocal.localeCompare(b.startLocal));
  return updatePractitioner(write, { weeklyHours: JSON.stringify(inOrder), hoursStamp: write.stamp });
}
