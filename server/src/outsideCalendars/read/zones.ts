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

const WINDOWS_ZONES = windowsZones.supplemental.windowsZones.mapTimezones
  .map(({ mapZone }) => mapZone)
  .filter(({ _territory }) => _territory === '001');

/** An IANA or Windows zone in any letter case, with the way in which its name is properly written. */
function knownZone(name: string): { zone: Zone; spelling: string } | undefined {
  const windows = WINDOWS_ZONES.find(({ _other }) => _other.toLowerCase() === name.toLowerCase());
  const known = findTimeZone(windows?._type ?? name);
  return known ? { zone: ianaZone(known), spelling: windows?._other ?? known } : undefined;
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

const unescaped = (name: string): string => name.replace(/[\\"]/g, '').trim();

const isUsable = ({ kind, children }: Component): boolean =>
  kind === 'VTIMEZONE' && children.some((child) => child.text('TZOFFSETTO'));

/** Some programs put a path of their own before the name, which has up to three parts. */
const endingsOf = (path: string): string[] => [3, 2].map((parts) => path.split('/').slice(-parts).join('/'));

/**
 * Finds a calendar's zones by name. Exactly a known name comes before the file's own definition, which is often out
 * of date, and a name that only resembles one comes after it. A time without a zone is in the calendar's own, and
 * failing that in `floating`.
 */
export function zonesOf(
  calendar: Component,
  { floating, unknown }: Record<'floating' | 'unknown', Zone>,
): (name?: string) => Zone {
  const definitions = calendar.children.filter(isUsable);
  const definitionOf = (name: string, spell: (name: string) => string): Component | undefined =>
    definitions.find((each) => spell(unescaped(each.text('TZID'))) === spell(name));
  const find = (name: string): Zone => {
    const known = knownZone(name);
    if (known?.spelling === name) return known.zone;
    const definition = definitionOf(name, String) ?? definitionOf(name, (each) => each.toLowerCase());
    if (definition) return definedZone(definition);
    return (known ?? endingsOf(name).map(knownZone).find(Boolean))?.zone ?? unknown;
  };
  const ownName = calendar.text('X-WR-TIMEZONE');
  const found = new Map<string, Zone>([['', floating]]);
  return (written) => {
    const name = unescaped(written || ownName);
    const zone = found.get(name) ?? find(name);
    found.set(name, zone);
    return zone;
  };
}
