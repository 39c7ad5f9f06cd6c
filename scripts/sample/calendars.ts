import {
  DAY_MS,
  dayNumberAt,
  instantOfWallClock,
  mergeIntervals,
  MINUTE_MS,
  minutesOfTime,
  touchesAny,
  weekdayOfDayNumber,
  type Interval,
} from '@wellness/core';
import { inPeriods, keptSpan } from '../../server/src/outsideCalendars/busyTimes';
import { calendars } from '../../server/src/outsideCalendars/calendars';
import { TIME_ZONE, type Sample } from './sample';

const APPOINTMENTS_WITH_CALENDARS = 10_000;

interface Habit {
  weekdays: number[];
  from: string;
  until: string;
}

// They take little of the working day, so that free times remain.
const CALENDARS: { name: string; host: string; habits: Habit[] }[] = [
  {
    name: 'Family',
    host: 'calendar.google.com',
    habits: [
      { weekdays: [1, 2, 3, 4, 5], from: '08:15', until: '08:45' },
      { weekdays: [3], from: '16:00', until: '17:00' },
    ],
  },
  {
    name: 'Personal',
    host: 'caldav.icloud.com',
    habits: [{ weekdays: [2, 4, 7], from: '19:30', until: '21:00' }],
  },
  {
    name: 'Teaching',
    host: 'outlook.office365.com',
    habits: [{ weekdays: [5], from: '13:00', until: '14:00' }],
  },
];

function timesOf(habits: Habit[], span: Interval): Interval[] {
  const times: Interval[] = [];
  for (let day = dayNumberAt(span.start, TIME_ZONE) + 1; day < dayNumberAt(span.end, TIME_ZONE); day++) {
    const at = (time: string): number =>
      instantOfWallClock(day * DAY_MS + minutesOfTime(time) * MINUTE_MS, TIME_ZONE);
    for (const { weekdays, from, until } of habits)
      if (weekdays.includes(weekdayOfDayNumber(day))) times.push({ start: at(from), end: at(until) });
  }
  return mergeIntervals(times);
}

/** They have no address, so nothing is ever fetched. Their events keep clear of what is booked. */
export function addCalendars(sample: Sample, showcase: boolean): void {
  if (!showcase && sample.appointments.length < APPOINTMENTS_WITH_CALENDARS) return;
  const span = keptSpan(sample.now);
  const booked = mergeIntervals(
    [...sample.appointments, ...sample.classes]
      .filter(({ endsAt }) => endsAt > span.start)
      .map(({ startsAt, endsAt }) => ({ start: startsAt, end: endsAt })),
  );
  for (const [index, { habits, ...named }] of CALENDARS.slice(0, showcase ? 1 : undefined).entries()) {
    const row = calendars.wholeRow({ ...named, readAt: sample.now, createdAt: sample.now - DAY_MS + index });
    const calendar = { ...sample.owned(), ...row };
    sample.rowsOf('calendars').push(calendar);
    const times = timesOf(habits, span).filter((time) => !touchesAny(booked, time));
    for (const period of inPeriods(calendar.id, times))
      sample.rowsOf('busyTimes').push({ ...sample.owned(), ...period });
  }
}
