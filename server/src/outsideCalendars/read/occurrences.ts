import { DAY_MS, type Interval } from '@wellness/core';
import type { Component } from './components';
import { startsByRule, type Rule } from './rules';
import {
  dayMeantBy,
  dayOf,
  instantOfTime,
  intervalFrom,
  lengthBetween,
  lengthOfEvent,
  timesOf,
  type Length,
  type Time,
  type Zones,
} from './times';

function isFree(event: Component): boolean {
  const word = (name: string): string => event.text(name).toUpperCase();
  return (
    word('TRANSP') === 'TRANSPARENT' ||
    word('STATUS') === 'CANCELLED' ||
    word('X-MICROSOFT-CDO-BUSYSTATUS') === 'FREE'
  );
}

const sequenceOf = (event: Component): number => Number(event.text('SEQUENCE')) || 0;

/** Of several versions of one event, the latest. Where they cannot be told apart, all count. */
function latestOf(versions: Component[]): Component[] {
  const highest = versions.reduce((most, event) => Math.max(most, sequenceOf(event)), -Infinity);
  return versions.filter((event) => sequenceOf(event) === highest);
}

interface Timing {
  start: Time;
  length: Length;
}

function timingOf(event: Component, zones: Zones): Timing {
  const [start = timesOf(event, 'RECURRENCE-ID', zones)[0]] = timesOf(event, 'DTSTART', zones);
  if (!start) throw new RangeError('This event has no start.');
  return { start, length: lengthOfEvent(event, start, zones) };
}

/** Tells whether one of `named` is an occurrence of the series that begins at `first`. A date names its whole day. */
function matcherOf(named: Time[], first: Time): (occurrence: Time) => boolean {
  const isDay = ({ isDate }: Time): boolean => isDate || first.isDate;
  const days = new Set(
    named.filter(isDay).map((time) => (time.isDate ? time.wall : dayMeantBy(time, first.zone))),
  );
  const instants = new Set(named.filter((time) => !isDay(time)).map(instantOfTime));
  return (occurrence) => days.has(dayOf(occurrence)) || instants.has(instantOfTime(occurrence));
}

/** An event that replaces one occurrence of its series, and with `andLater` changes those after it alike. */
interface Override {
  event: Component;
  replaces: Time;
  andLater: boolean;
}

function overridesAmong(events: Component[], zones: Zones, first?: Time): Override[] {
  const byOccurrence = new Map<number, { replaces: Time; versions: Component[] }>();
  for (const event of events)
    for (const replaces of timesOf(event, 'RECURRENCE-ID', zones, first)) {
      const same = byOccurrence.get(instantOfTime(replaces)) ?? { replaces, versions: [] };
      byOccurrence.set(instantOfTime(replaces), same);
      same.versions.push(event);
    }
  return [...byOccurrence]
    .sort(([a], [b]) => a - b)
    .flatMap(([, { replaces, versions }]) =>
      latestOf(versions).map((event) => ({
        event,
        replaces,
        andLater: /THISANDFUTURE/i.test(event.linesOf('RECURRENCE-ID').join()),
      })),
    );
}

/** DTSTART, every RDATE, and what every RRULE gives within `walls`. */
function* startsOf(
  event: Component,
  first: Time,
  walls: Interval,
  zones: Zones,
): Generator<Time & { length?: Length }> {
  yield first;
  for (const added of timesOf(event, 'RDATE', zones, first))
    yield added.isDate && !first.isDate ? { ...first, wall: added.wall + first.wall - dayOf(first) } : added;
  for (const [, , , rule] of event.properties('RRULE'))
    yield* startsByRule(rule as Rule, first, walls, zones);
}

const sizeOf = ({ wall, elapsed }: Length): number => Math.abs(wall + elapsed);

function* timesOfSeries(
  event: Component,
  overrides: Override[],
  span: Interval,
  zones: Zones,
): Generator<Interval> {
  const changes = overrides
    .filter(({ andLater }) => andLater)
    .map(({ event: changed, replaces }) => {
      const { start, length } = timingOf(changed, zones);
      const { wall, elapsed } = lengthBetween(replaces, start);
      return { from: instantOfTime(replaces), shift: wall + elapsed, length, free: isFree(changed) };
    });
  if (isFree(event) && changes.length === 0) return;
  const { start: first, length } = timingOf(event, zones);
  const unchanged = { from: -Infinity, shift: 0, length, free: isFree(event) };
  // A day covers any zone's offset.
  const reach =
    DAY_MS + Math.max(...[unchanged, ...changes].map((each) => Math.abs(each.shift) + sizeOf(each.length)));
  const isLeftOut = matcherOf(
    [...timesOf(event, 'EXDATE', zones, first), ...overrides.map(({ replaces }) => replaces)],
    first,
  );
  for (const start of startsOf(event, first, { start: span.start - reach, end: span.end + reach }, zones)) {
    const terms = changes.findLast(({ from }) => from <= instantOfTime(start)) ?? unchanged;
    if (!terms.free && !isLeftOut(start))
      yield intervalFrom({ ...start, wall: start.wall + terms.shift }, start.length ?? terms.length);
  }
}

/** An override stands alone, unless a later version of its series has dropped the occurrence that it replaces. */
function isOutdated({ event, replaces }: Override, series: Component, zones: Zones): boolean {
  if (sequenceOf(event) >= sequenceOf(series)) return false;
  const { start: first } = timingOf(series, zones);
  const isReplaced = matcherOf([replaces], first);
  if (timesOf(series, 'EXDATE', zones, first).some(isReplaced)) return true;
  // With a rule of its own, it is what remains of "this and following".
  const around = { start: replaces.wall - 2 * DAY_MS, end: replaces.wall + 2 * DAY_MS };
  return event.linesOf('RRULE').length > 0 && ![...startsOf(series, first, around, zones)].some(isReplaced);
}

/** The busy times of the events that share a UID: all that touch `span`, and maybe more. Throws at a broken one. */
export function* occurrencesOf(events: Component[], span: Interval, zones: Zones): Generator<Interval> {
  if (events.every(isFree)) return;
  const series = latestOf(events.filter((event) => !event.text('RECURRENCE-ID')));
  const [main] = series;
  const overrides = overridesAmong(events, zones, main && timesOf(main, 'DTSTART', zones)[0]).filter(
    (override) => !main || !isOutdated(override, main, zones),
  );
  for (const event of series) yield* timesOfSeries(event, overrides, span, zones);
  for (const { event } of overrides) {
    if (isFree(event)) continue;
    const { start, length } = timingOf(event, zones);
    yield intervalFrom(start, length);
  }
}
