import { isoOf, type CalendarEvent } from '@wellness/core';
import { sql } from 'kysely';
import type { PractitionerRow } from '../base/database/practitioners';
import { keepCount } from '../base/runtime/keepFacts';
import type { Write } from '../base/runtime/write';
import { feedOf } from './calendarFeeds';

/**
 * The SEQUENCE and DTSTAMP of a visit's or class's calendar entry. A calendar takes a change only if they advance, and an
 * entry also shows what its own version does not count, such as its place's address. So the practice adds to them.
 */
export function calendarRevisionOf(
  { calendarSequence, calendarRevisedAt }: PractitionerRow,
  { version, updatedAt }: { version: number; updatedAt: number },
): Pick<CalendarEvent, 'version' | 'updatedAt'> {
  return { version: calendarSequence + version, updatedAt: isoOf(Math.max(updatedAt, calendarRevisedAt)) };
}

/** Gives all of a practice's entries a SEQUENCE above `given`. After a restore, that is the highest that may be out. */
export async function raiseCalendarSequence(write: Write, given = 0): Promise<void> {
  const { db, practitionerId, now } = write;
  const { calendarSequence } = await db
    .updateTable('practitioners')
    .set({
      calendarSequence: sql`case when "calendarSequence" < ${given} then ${given} else "calendarSequence" + 1 end`,
      calendarRevisedAt: now,
    })
    .where('id', '=', practitionerId)
    .returning('calendarSequence')
    .executeTakeFirstOrThrow();
  await keepCount(write, 'calendarSequence', calendarSequence);
}

/** Follows every update of visits or classes, so that a restore knows how high a SEQUENCE may have been. */
export async function keepHighestVersion(
  write: Write,
  rows: { version: number }[],
  changed: object,
): Promise<void> {
  if (!('version' in changed)) return;
  const highest = rows.reduce((most, { version }) => Math.max(most, version), 1);
  await keepCount(write, 'entryVersion', highest);
}

/** For an edit of a record whose `shown` fields appear in calendar entries. */
export async function reviseCalendars<Row>(
  write: Write,
  before: Row,
  changes: Partial<NoInfer<Record<keyof Row, unknown>>>,
  shown: (keyof Row)[],
): Promise<void> {
  const hasEntries = write.recordCounts.appointments || write.recordCounts.classes;
  if (hasEntries && shown.some((field) => changes[field] !== undefined && changes[field] !== before[field]))
    await raiseCalendarSequence(write);
}

/** For a change of the name under which a client's visits appear, which only the practitioner's feed can show. */
export async function reviseNamingFeed(write: Write): Promise<void> {
  if ((await feedOf(write))?.namesClients) await raiseCalendarSequence(write);
}
