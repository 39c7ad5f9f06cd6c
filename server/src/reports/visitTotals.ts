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
  type DayRange,
  type Interval,
  type VisitTotals,
} from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { SignedInCall } from '../base/http/handler';
import { workingHoursOf } from '../practice/weeklyHours';
import { batchesOf, instantsOf } from './batches';

const size = 2500;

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

async function classMsOf(call: SignedInCall, span: Interval): Promise<number> {
  const query = call.db
    .selectFrom('classes')
    .select(['id', 'startsAt', 'endsAt', 'status'])
    .where('practitionerId', '=', call.practitionerId);
  let ms = 0;
  for await (const rows of batchesOf(call, query, 'startsAt', span, { size }))
    for (const { status, startsAt, endsAt } of rows) if (status !== 'cancelled') ms += endsAt - startsAt;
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

  const query = call.db
    .selectFrom('appointments')
    .select(['id', 'startsAt', 'endsAt', 'status', 'classId'])
    .where('practitionerId', '=', call.practitionerId);
  let bookedMs = await classMsOf(call, span);
  for await (const rows of batchesOf(call, query, 'startsAt', span, { size }))
    for (const { status, classId, startsAt, endsAt } of rows) {
      if (status === 'completed') totals.completed++;
      if (status === 'no_show') totals.noShows++;
      if (status === 'cancelled') totals.cancelled++;
      else if (!classId) bookedMs += endsAt - startsAt;
    }
  return {
    ...totals,
    bookedMinutes: Math.round(bookedMs / MINUTE_MS),
    openMinutes: Math.round((await openMsOf(call, practitioner, days)) / MINUTE_MS),
  };
}
