import { findTimeZone, instantOfWallClock } from '@wellness/core';
import windowsZones from 'cldr-core/supplemental/windowsZones.json';
import ICAL from 'ical.js';
import type { Component } from './components';

/** Gives the instant at which a zone's clocks show a reading. */
export type Zone = (wallClock: number) => number;

export const UTC: Zone = (wallClock) => wallClock;

export function ianaZone(name: string): Zone {
  return (wallClock) => instantOfWallClock(wallClock, name);
}

export function icalTimeOf(wallClock: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(new Date(wallClock).toISOString().slice(0, 19));
}

const WINDOWS_NAMES = new Map(
  windowsZones.supplemental.windowsZones.mapTimezones
    .filter(({ mapZone }) => mapZone._territory === '001')
    .map(({ mapZone }) => [mapZone._other.toLowerCase(), mapZone._type]),
);

function knownZone(name: string): Zone | undefined {
  const known = findTimeZone(WINDOWS_NAMES.get(name.toLowerCase()) ?? name);
  return known ? ianaZone(known) : undefined;
}

const OBSERVANCE = ['DTSTART', 'TZOFFSETFROM', 'TZOFFSETTO', 'RRULE', 'RDATE'];

function definedZone({ children }: Component): Zone {
  const observances = children.map((child) => [
    child.kind.toLowerCase(),
    OBSERVANCE.flatMap((name) => child.properties(name)),
    [],
  ]);
  const zone = new ICAL.Timezone(new ICAL.Component(['vtimezone', [], observances]));
  return (wallClock) => wallClock - zone.utcOffset(icalTimeOf(wallClock)) * 1000;
}

const lettersOf = (name: string): string => name.replace(/[\\"]/g, '').toLowerCase();

/**
 * Finds a calendar's zones by name. A known name comes before the file's own definition, which is often out of
 * date. A time without a zone is in the calendar's own, and failing that in `fallback`.
 */
export function zonesOf(calendar: Component, fallback: Zone): (name?: string) => Zone {
  const own = knownZone(calendar.text('X-WR-TIMEZONE')) ?? fallback;
  const definitions = calendar.children.filter(
    ({ kind, children }) => kind === 'VTIMEZONE' && children.length > 0,
  );
  const find = (name: string): Zone => {
    const definition = definitions.find((each) => lettersOf(each.text('TZID')) === lettersOf(name));
    // Some programs put a path of their own before the name.
    const [lastParts = ''] = /[^/]+\/[^/]+$/.exec(name) ?? [];
    return knownZone(name.trim()) ?? (definition && definedZone(definition)) ?? knownZone(lastParts) ?? own;
  };
  const found = new Map<string, Zone>();
  return (name) => {
    if (!name) return own;
    const zone = found.get(name) ?? find(name);
    found.set(name, zone);
    return zone;
  };
}
