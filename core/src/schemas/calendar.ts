import * as z from 'zod';
import type { Interval } from '../scheduling/intervals';
import { clearable, flag, instant, line, recordId, requiredLine, stamped } from './fields';

export const MAX_CALENDARS = 5;
export const MAX_CALENDAR_MB = 20;
export const CALENDAR_REFRESH_MIN = 15;
export const MAX_COVERED_BOOKINGS = 500;

/** Why a calendar could not be read, in words for its owner. */
export const CALENDAR_PROBLEMS = {
  not_https: 'Its address, or one that it leads to, does not start with https:// or webcal://.',
  not_public: 'Its address, or one that it leads to, is on a private network.',
  unreachable: 'Its server could not be reached.',
  bad_certificate: 'Its server’s security certificate is not valid.',
  too_slow: 'Its server took too long to answer.',
  too_many_redirects: 'Its address keeps leading to other addresses.',
  refused: 'Its server asks for a sign-in. Use the secret or published address, which needs none.',
  gone: 'Nothing is at its address. It may have been reset, or be no longer shared.',
  server_error: 'Its server answered with an error.',
  too_large: `It is larger than ${MAX_CALENDAR_MB} MB.`,
  not_a_calendar: 'Its address gives a web page or another file, not a calendar. Use the iCal (ICS) address.',
  cut_short: 'Its file is incomplete.',
  too_many_events: 'It has too many events, or one that repeats too often.',
  broken_events: 'Some of its events have times or time zones that cannot be understood.',
} as const;
export type CalendarProblem = keyof typeof CALENDAR_PROBLEMS;

const ADDRESS = 'Paste the calendar’s address. It starts with https:// or webcal://.';

const calendarAddress = requiredLine(2000, ADDRESS)
  .overwrite((text) => (/^[\w-]+(\.[\w-]+)+(:\d+)?\//.test(text) ? `https://${text}` : text))
  .regex(/^(https?|webcals?):\/\/[^\s/]+(\/.*)?$/i, ADDRESS);

export const calendarFields = z.object({ url: calendarAddress, name: clearable(line(60)) });
export const calendarInput = calendarFields.extend({ id: recordId().optional() });

export const calendarDismissal = z.object({
  bookings: z
    .array(recordId(), 'Give a list of ids.')
    .max(MAX_COVERED_BOOKINGS, `Give at most ${MAX_COVERED_BOOKINGS} ids.`)
    .optional()
    .describe('Ids to take out of `covered`.'),
  brokenEvents: flag.optional().describe('Go on without the events that cannot be understood.'),
});

/** The address is a secret, so no reply holds more of it than the host. */
export const calendarRecord = stamped.extend({
  name: z.string(),
  host: z.string(),
  problem: z.enum(Object.keys(CALENDAR_PROBLEMS) as CalendarProblem[]).nullable(),
  problemSince: z.iso.datetime().nullable(),
  brokenEvents: z.int(),
  covered: z
    .array(z.object({ id: z.guid(), startsAt: z.iso.datetime() }))
    .describe('Appointments and classes that busy time came to cover, or that were imported onto it.'),
  createdAt: z.iso.datetime(),
});
export type OutsideCalendar = z.infer<typeof calendarRecord>;

/** The busy times of one calendar that start within the same four weeks. */
export const busyTimesRecord = stamped.extend({
  calendarId: z.guid(),
  edges: z.array(z.int()).describe('Each start and its end in turn, in milliseconds since 1970.'),
});

export function intervalsOfEdges(edges: readonly number[]): Interval[] {
  const intervals: Interval[] = [];
  for (let index = 0; index < edges.length; index += 2)
    intervals.push({ start: edges[index] as number, end: edges[index + 1] as number });
  return intervals;
}

export const busyQuery = z
  .object({ from: instant().optional(), to: instant().optional() })
  .refine(({ from = '', to = '' }) => !(Date.parse(to) < Date.parse(from)), {
    path: ['to'],
    error: 'Give a time after `from`.',
  });

export const feedChoices = z.object({ namesClients: flag.optional() });

export const feedReply = z.object({
  createdAt: z.iso.datetime().nullable().describe('Null while there is no address.'),
  namesClients: z.boolean(),
});
export type CalendarFeed = z.infer<typeof feedReply>;
