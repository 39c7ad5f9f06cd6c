import { DAY_MS, MINUTE_MS, type Interval } from '@wellness/core';
import ICAL from 'ical.js';
import type { Component } from './components';
import { UTC, type Zone } from './zones';

/** A date or a time as a file gives it. */
export interface Time {
  /** The reading on the zone's clocks, as if it were UTC. */
  wall: number;
  zone: Zone;
  isDate: boolean;
}

export interface Zones {
  named: (name?: string) => Zone;
  /** A whole day is the practice's day, whatever zone its calendar is in. */
  ofDates: Zone;
}

/** Part of a length follows the clocks, as a day does when they change, and part is elapsed time. */
export interface Length {
  wall: number;
  elapsed: number;
}

export const instantOfTime = ({ wall, zone }: Time): number => zone(wall);

/** The midnight that begins a time's day, on its own clocks. */
export const dayOf = ({ wall }: Time): number => Math.floor(wall / DAY_MS) * DAY_MS;

/**
 * The day that a time stands for in a series of whole days. Outlook writes its owner's midnight in UTC, which east
 * of Greenwich falls on the day before. Other programs write the day's own first or last second.
 */
export function dayMeantBy(time: Time, ofDates: Zone): number {
  const nextDay = dayOf(time) + DAY_MS;
  const ahead = nextDay - time.wall;
  const isEasternMidnight = time.zone === UTC && ahead < DAY_MS / 2 && ahead % (15 * MINUTE_MS) === 0;
  return isEasternMidnight || ofDates(nextDay) === instantOfTime(time) ? nextDay : dayOf(time);
}

/** `value` is in jCal's form. Throws if it is no real date. */
export function timeOf(value: unknown, zone: Zone, zones: Zones): Time {
  const text = String(value);
  const isDate = text.length === 10;
  const wall = Date.parse(isDate ? text : `${text.slice(0, 19)}Z`);
  if (!/^\d{4}-\d\d-\d\d/.test(text) || Number.isNaN(wall)) throw new RangeError('This is not a time.');
  return { wall, isDate, zone: isDate ? zones.ofDates : text.endsWith('Z') ? UTC : zone };
}

export function lengthBetween(start: Time, end: Time): Length {
  return start.zone === end.zone
    ? { wall: end.wall - start.wall, elapsed: 0 }
    : { wall: 0, elapsed: instantOfTime(end) - instantOfTime(start) };
}

function lengthOfDuration(text: unknown): Length {
  const duration = ICAL.Duration.fromString(String(text));
  const wall = (duration.isNegative ? -1 : 1) * (duration.weeks * 7 + duration.days) * DAY_MS;
  return { wall, elapsed: duration.toSeconds() * 1000 - wall };
}

/** Every value of a property. Only a period has a length. One that names no zone is in that of `like`. */
export function timesOf(
  component: Component,
  name: string,
  zones: Zones,
  like?: Time,
): (Time & { length?: Length })[] {
  return component.properties(name).flatMap(([, { tzid }, , ...values]) => {
    const zone = like && !like.isDate && !tzid ? like.zone : zones.named(tzid);
    return values.map((value) => {
      if (!Array.isArray(value)) return timeOf(value, zone, zones);
      const [from, to] = value as string[];
      const start = timeOf(from, zone, zones);
      const length = to?.includes('P') ? lengthOfDuration(to) : lengthBetween(start, timeOf(to, zone, zones));
      return { ...start, length };
    });
  });
}

export function lengthOfEvent(event: Component, start: Time, zones: Zones): Length {
  const [end] = timesOf(event, 'DTEND', zones, start);
  const [duration] = event.properties('DURATION');
  const length = end ? lengthBetween(start, end) : lengthOfDuration(duration?.[3] ?? 'PT0S');
  // A date with no end, or with itself as its end, is that day.
  return start.isDate && length.wall + length.elapsed === 0 ? { wall: DAY_MS, elapsed: 0 } : length;
}

/** An event that ends before it starts is taken to mean the time between. */
export function intervalFrom({ wall, zone }: Time, length: Length): Interval {
  const edges = [zone(wall), zone(wall + length.wall) + length.elapsed];
  return { start: Math.min(...edges), end: Math.max(...edges) };
}
