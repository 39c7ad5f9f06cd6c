import {
  dateOfDayNumber,
  DAY_MS,
  heldInterval,
  instantOf,
  repeatDates,
  repeatRuleOf,
  startOn,
  weekdayOfDayNumber,
  type RepeatRule,
} from '@wellness/core';
import { storedHours, type ServiceRow } from '../../server/src/practice/services';
import type { SeriesRow } from '../../server/src/schedule/series';
import { timesAt } from '../../server/src/schedule/visitTimes';
import { LAST_STAMP, TIME_ZONE, type Sample } from './sample';
import { CLASS_SERVICE } from './words';

const CALENDAR = { timeZone: TIME_ZONE, weekStart: null };
const CLASS = { weekday: 2, minutes: 17 * 60 + 30, capacity: 8, pupils: 14 };

// Their times miss each other and the class. The last ends within a week.
const REGULARS = [
  { unit: 'week', every: 1, weekday: 1, hour: 9, weeksAgo: 3, count: 12 },
  { unit: 'week', every: 2, weekday: 3, hour: 11, weeksAgo: 4, count: 8 },
  { unit: 'month', every: 1, weekday: 5, hour: 10, weeksAgo: 5, count: 6 },
  { unit: 'week', every: 1, weekday: 4, hour: 16, weeksAgo: 5, count: 6 },
] as const;

/** The first such weekday after a day. */
const nextWeekday = (day: number, weekday: number): number =>
  day + 1 + ((weekday - weekdayOfDayNumber(day + 1) + 7) % 7);

function addSeries(
  sample: Sample,
  terms: Pick<SeriesRow, 'of' | 'clientId' | 'serviceId'>,
  rule: RepeatRule,
  dates: string[],
): string {
  const lastDate = dates.at(-1) ?? rule.anchorDate;
  const series: SeriesRow = {
    ...sample.owned(),
    ...terms,
    placeId: null,
    durationMin: null,
    priceMinor: null,
    currency: 'GBP',
    capacity: null,
    rule: JSON.stringify(rule),
    lastDate,
    lastStartsAt: startOn(lastDate, rule, TIME_ZONE),
    length: dates.length,
    ended: 0,
    version: 1,
  };
  sample.series.push(series);
  return series.id;
}

export function addRegulars(sample: Sample, today: number): void {
  for (const [index, { weekday, hour, weeksAgo, count, ...repeat }] of REGULARS.entries()) {
    const [client, service] = [sample.clients[index], sample.services[index % 2]];
    if (!client || !service) return;
    const first = instantOf(
      dateOfDayNumber(nextWeekday(today, weekday) - 7 * weeksAgo),
      hour * 60,
      TIME_ZONE,
    );
    const rule = repeatRuleOf(first, repeat, CALENDAR);
    const dates = repeatDates(rule, { count });
    const terms = { of: 'appointments', clientId: client.id, serviceId: service.id } as const;
    const seriesId = addSeries(sample, terms, rule, dates);
    for (const [before, seriesDate] of dates.entries()) {
      const start = startOn(seriesDate, rule, TIME_ZONE);
      const fields = { seriesId, seriesDate, seriesStartsAt: start, seriesPosition: before + 1 };
      sample.reserve(heldInterval(start, service));
      sample.book(start, service, { client, bookedAt: first - 3 * DAY_MS, fields });
    }
  }
}

/** Opens the coming Saturday, and keeps the longest service to two afternoons. */
export function addSpecialHours(sample: Sample, today: number): void {
  const day = nextWeekday(today, 6);
  const ranges = [{ startLocal: '10:00', endLocal: '15:00' }];
  sample.dateHours.push({ ...sample.owned(), day, ranges: JSON.stringify(ranges), version: 1 });
  sample.hours.dateHours = [{ date: dateOfDayNumber(day), ranges }];
  const longest = sample.services.reduce((a, b) => (b.durationMin > a.durationMin ? b : a));
  longest.hours =
    storedHours([3, 5].map((weekday) => ({ weekday, startLocal: '14:00', endLocal: '19:00' }))) ?? null;
}

/** A class whose meetings may be added in any order, and become one series at the end. */
export class WeeklyClass {
  private readonly service: ServiceRow;

  constructor(private readonly sample: Sample) {
    const service = sample.service(CLASS_SERVICE);
    // Last by stamp and by id, so that a list's first service is one that can be booked at any free time.
    this.service = {
      ...service,
      id: `ffff${service.id.slice(4)}`,
      stamp: LAST_STAMP,
      capacity: CLASS.capacity,
    };
    sample.services.push(this.service);
  }

  /** Does nothing on another weekday. The next class is full, and later ones are still filling. */
  meetOn(day: number): void {
    if (weekdayOfDayNumber(day) !== CLASS.weekday) return;
    const { sample, service } = this;
    const seriesDate = dateOfDayNumber(day);
    const start = instantOf(seriesDate, CLASS.minutes, TIME_ZONE);
    const owned = sample.owned();
    sample.classes.push({
      ...owned,
      ...timesAt(start, service),
      serviceId: service.id,
      serviceName: service.name,
      capacity: CLASS.capacity,
      placeId: service.placeId,
      status: 'scheduled',
      seriesId: null,
      seriesPosition: null,
      seriesDate,
      seriesStartsAt: start,
      version: 1,
    });
    sample.reserve(heldInterval(start, service));

    const weeksAway = Math.floor((start - sample.now) / (7 * DAY_MS));
    const seats = weeksAway < 0 ? 4 + sample.random.below(4) : Math.max(1, CLASS.capacity - 2 * weeksAway);
    const pupils = sample.clients.slice(-CLASS.pupils);
    for (let seat = 0; seat < seats; seat++) {
      const [client] = pupils.splice(sample.random.below(pupils.length), 1);
      if (client) sample.book(start, service, { client, fields: { classId: owned.id } });
    }
  }

  finish(): void {
    const { sample, service } = this;
    const classes = sample.classes.sort((a, b) => a.startsAt - b.startsAt);
    if (!classes[0]) return;
    const rule = repeatRuleOf(classes[0].startsAt, { unit: 'week', every: 1 }, CALENDAR);
    const dates = classes.flatMap(({ seriesDate }) => seriesDate ?? []);
    const seriesId = addSeries(sample, { of: 'classes', clientId: null, serviceId: service.id }, rule, dates);
    for (const [before, each] of classes.entries())
      Object.assign(each, { seriesId, seriesPosition: before + 1 });
  }
}
