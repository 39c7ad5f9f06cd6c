import {
  CALENDAR_REFRESH_MIN,
  calendarFeed,
  commonIntervals,
  DAY_MS,
  isoOf,
  requestFor,
} from '@wellness/core';
import pLimit, { type LimitFunction } from 'p-limit';
import { getPractitioner } from '../accounts/practitioners';
import type { Handlers, SignedInCall } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { notFound, Refusal } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { busyAround } from '../calendars/busyTimes';
import { calendars } from '../calendars/calendars';
import { addCalendar, dismissWarnings, removeCalendar } from '../calendars/changes';
import {
  describeFeed,
  feedOf,
  feedWithToken,
  replaceFeed,
  revokeFeed,
  setNamesClients,
} from '../calendars/feeds';
import { refreshCalendar } from '../calendars/refresh';
import { feedEvents } from './feedEvents';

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

  getCalendarFeed: async (call) => describeFeed(await feedOf(call)),

  async createCalendarFeed(call) {
    const { feed, token } = await writePractice({ ...call, quietly: true }, (write) =>
      replaceFeed(write, call.body.namesClients ?? false),
    );
    const { url } = requestFor('readCalendarFeed', { feedToken: token });
    return { ...describeFeed(feed), url: `${call.context.publicUrl()}/api${url}` };
  },

  async updateCalendarFeed(call) {
    const { namesClients } = call.body;
    if (namesClients !== undefined) await setNamesClients(call, namesClients);
    const feed = await feedOf(call);
    if (!feed) throw notFound('calendar address');
    return describeFeed(feed);
  },

  deleteCalendarFeed: revokeFeed,

  async readCalendarFeed({ context, params }) {
    const feed = await feedWithToken(context.db, params.feedToken);
    await countAttempt(context, 'feedReadsByFeed', feed.tokenHash);
    const name = [feed.displayName, 'Bookings'].filter(Boolean).join(' · ');
    return calendarFeed(name, CALENDAR_REFRESH_MIN * 60, feedEvents(context, feed));
  },
} satisfies Partial<Handlers>;
