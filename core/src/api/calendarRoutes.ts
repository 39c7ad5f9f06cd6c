import * as z from 'zod';
import { busyQuery, calendarDismissal, calendarInput, feedChoices, feedReply } from '../schemas/calendar';
import { idParams, listOf } from '../schemas/fields';
import { givesList, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const calendarRoutes = {
  listCalendars: {
    method: 'GET',
    path: '/calendars',
    summary: 'List the outside calendars',
    status: 200,
    ...givesList('calendars'),
  },
  createCalendar: {
    method: 'POST',
    path: '/calendars',
    summary: 'Read an outside calendar, and keep its busy time. One that cannot be read is not added',
    body: calendarInput,
    errors: ['too_large'],
    status: 201,
    ...givesWritten('calendars'),
  },
  refreshCalendar: {
    method: 'POST',
    path: '/calendars/:id/refresh',
    summary: 'Read a calendar now. If that fails it keeps its busy time, and `problem` says why',
    params: idParams,
    status: 200,
    ...givesWritten('calendars'),
  },
  dismissCalendarWarnings: {
    method: 'POST',
    path: '/calendars/:id/dismiss',
    summary: 'Stop warning of bookings that a calendar covers, or of its broken events',
    params: idParams,
    body: calendarDismissal,
    status: 200,
    ...givesWritten('calendars'),
  },
  deleteCalendar: {
    method: 'DELETE',
    path: '/calendars/:id',
    summary: 'Forget a calendar and its busy time',
    params: idParams,
    status: 204,
    removes: 'calendars',
  },
  listBusy: {
    method: 'GET',
    path: '/busy',
    summary: 'List the outside calendars’ busy time, merged, up to the booking horizon',
    query: busyQuery,
    status: 200,
    reply: listOf(z.object({ startsAt: z.iso.datetime(), endsAt: z.iso.datetime() })),
  },
  getCalendarFeed: {
    method: 'GET',
    path: '/calendar-feed',
    summary: 'Tell whether the schedule has an address to subscribe to',
    status: 200,
    reply: feedReply,
  },
  createCalendarFeed: {
    method: 'POST',
    path: '/calendar-feed',
    summary: 'Make a secret address to subscribe to. It is given only now, and replaces any earlier one',
    body: feedChoices,
    status: 201,
    reply: feedReply.extend({ url: z.string() }),
  },
  updateCalendarFeed: {
    method: 'PATCH',
    path: '/calendar-feed',
    summary: 'Choose whether the feed names clients',
    body: feedChoices,
    errors: ['not_found'],
    status: 200,
    reply: feedReply,
  },
  deleteCalendarFeed: {
    method: 'DELETE',
    path: '/calendar-feed',
    summary: 'Revoke the address',
    status: 204,
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendar-feed/:feedToken/schedule.ics',
    summary: 'Fetch the visits and classes from 90 days back, as iCalendar',
    public: true,
    params: z.object({ feedToken: z.string().regex(/^[\w-]{43}$/) }),
    givesFile: { name: 'schedule.ics', type: 'text/calendar' },
    status: 200,
  },
} as const satisfies RouteTable;
