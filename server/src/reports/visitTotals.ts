import {
  dateAt,
  dayNumberOf,
  intersects,
  lengthInDays,
  mergeIntervals,
  MINUTE_MS,
  periodsOf,
  subtractIntervals,
  workingRanges,
  type AppointmentStatus,
  type DayRange,
  type VisitTotals,
} from '@wellness/core';
import { sql, type RawBuilder } from 'kysely';
import type { PractitionerRow } from '../base/database/practitioners';
import type { SignedInCall } from '../base/http/handler';
import { workingHoursOf } from '../practice/weeklyHours';
import { instantsOf, sumOf, totalInSlices } from './batches';

const countOf = (status: AppointmentStatus): RawBuilder<number> =>
  sql`count(*) filter (where status = ${status})`;

const msBooked = (condition = sql`true`): RawBuilder<number> =>
  sumOf(sql`case when status <> 'cancelled' and ${condition} then "endsAt" - "startsAt" end`);

async function openMsOf(call: SignedInCall, practitioner: PractitionerRow, range: DayRange): Promise<number> {
  let ms = 0;
  for (const year of periodsOf(range, 'year'))
    await call.heavy(async () => {
      const hours = await workingHoursOf(call.db, practitioner, instantsOf(year, practitioner.timeZone));
      const timeOff = mergeIntervals(hours.timeOff);
      for (const open of workingRanges(hours, dayNumberOf(year.from), lengthInDays(year))) {
        const holes = timeOff.filter((off) => intersects(off, open));
        for (const { start, end } of subtractIntervals(open, holes)) ms += end - start;
      }
    });
  return ms;
}

async function firstStartOf({ db, practitionerId }: SignedInCall): Promise<number> {
  let first = Infinity;
  for (const table of ['appointments', 'classes'] as const) {
    const query = db.selectFrom(table).select('startsAt').where('practitionerId', '=', practitionerId);
    first = Math.min(
      first,
      (await query.orderBy('startsAt').limit(1).executeTakeFirst())?.startsAt ?? Infinity,
    );
  }
  return first;
}

/** Days before the first visit and after today are left out, or a new or a current year would look half empty. */
export async function visitTotalsOf(
  call: SignedInCall,
  practitioner: PractitionerRow,
  range: DayRange,
): Promise<VisitTotals> {
  const { timeZone } = practitioner;
  const totals = { completed: 0, noShows: 0, cancelled: 0, bookedMinutes: 0, openMinutes: 0 };
  const firstStart = await firstStartOf(call);
  if (firstStart === Infinity) return totals;
  const [firstDay, today] = [dateAt(firstStart, timeZone), dateAt(call.context.now(), timeZone)];
  const days = {
    from: range.from > firstDay ? range.from : firstDay,
    to: range.to < today ? range.to : today,
  };
  const span = instantsOf(days, timeZone);

  let bookedMs = 0;
  await totalInSlices(call, 'appointments', 'startsAt', span, async (isInSlice) => {
    const slice = await call.db
      .selectFrom('appointments')
      .select([
        countOf('completed').as('completed'),
        countOf('no_show').as('noShows'),
        countOf('cancelled').as('cancelled'),
        // A class takes its time once, however many attend.
        msBooked(sql`"classId" is null`).as('ms'),
      ])
      .where(isInSlice)
      .executeTakeFirstOrThrow();
    for (const count of ['completed', 'noShows', 'cancelled'] as const) totals[count] += slice[count];
    bookedMs += slice.ms;
  });
  await totalInSlices(call, 'classes', 'startsAt', span, async (isInSlice) => {
    const slice = call.db.selectFrom('classes').select(msBooked().as('ms')).where(isInSlice);
    bookedMs += (await slice.executeTakeFirstOrThrow()).ms;
  });
  return {
    ...totals,
    bookedMinutes: Math.round(bookedMs / MINUTE_MS),
    openMinutes: Math.round((await openMsOf(call, practitioner, days)) / MINUTE_MS),
  };
}
