import { commonIntervals, DAY_MS, isoOf } from '@wellness/core';
import pLimit, { type LimitFunction } from 'p-limit';
import { getPractitioner } from '../accounts/practitioners';
import type { Handlers, SignedInCall } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { Refusal } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { busyAround } from './busyTimes';
import { calendars } from './calendars';
import { addCalendar, dismissWarnings, removeCalendar } from './changes';
import { refreshCalendar } from './refresh';

const readingsOfPractice = new Map<string, LimitFunction>();

/** A download takes memory, so a practice has only two at a time. It ends when its caller has gone. */
async function onDemand<Result>(
  call: SignedInCall,
  read: (gone: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { context, practitionerId } = call;
  await countAttempt(context, 'calendarReadsByAccount', practitionerId);
  const gone = new AbortController();
  call.onClose(() => gone.abort(new Refusal('unavailable', 'The caller has hung up.')));
  const inTurn = readingsOfPractice.get(practitionerId) ?? pLimit(2);
  readingsOfPractice.set(practitionerId, inTurn);
  return inTurn(async () => {
    try {
      return await read(gone.signal);
    } finally {
      if (inTurn.activeCount + inTurn.pendingCount === 1) readingsOfPractice.delete(practitionerId);
    }
  });
}

export const calendarHandlers = {
  async listCalendars(call) {
    const rows = await calendars.select(call).orderBy('createdAt').orderBy('id').execute();
    return { items: rows.map(calendars.recordOf) };
  },

  createCalendar: (call) => onDemand(call, (gone) => addCalendar(call, call.body, gone)),

  async refreshCalendar(call) {
    const calendar = await calendars.get(call, call.params.id);
    return calendars.recordOf(await onDemand(call, (gone) => refreshCalendar(call, calendar, gone)));
  },

  dismissCalendarWarnings: (call) =>
    writePractice(call, async (write) =>
      calendars.recordOf(await dismissWarnings(write, call.params.id, call.body)),
    ),

  deleteCalendar: (call) => writePractice(call, (write) => removeCalendar(write, call.params.id)),

  async listBusy(call) {
    // The last visit that can be booked ends after the horizon.
    const horizon = call.context.now() + ((await getPractitioner(call)).horizonDays + 1) * DAY_MS;
    const { from, to } = call.query;
    const span = {
      start: from ? Date.parse(from) : 0,
      end: to ? Math.min(Date.parse(to), horizon) : horizon,
    };
    const busy = commonIntervals(await call.heavy(() => busyAround(call, span)), [span]);
    return { items: busy.map(({ start, end }) => ({ startsAt: isoOf(start), endsAt: isoOf(end) })) };
  },
} satisfies Partial<Handlers>;
