import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS, timeOfMinutes } from './calendar';

// Offsets come from moment-timezone on both sides: Intl's data differs between engines and goes stale.
const unpacked = new Map<string, moment.MomentZone>();

function zoneNamed(timeZone: string): moment.MomentZone {
  let zone = unpacked.get(timeZone);
  if (!zone) {
    zone = moment.tz.zone(timeZone) ?? undefined;
    if (!zone) throw new RangeError(`Unknown time zone: ${timeZone}`);
    unpacked.set(timeZone, zone);
  }
  return zone;
}

/** Milliseconds to add to an instant to get the zone's wall clock. */
export function offsetAt(instant: number, timeZone: string): number {
  return -Math.round(zoneNamed(timeZone).utcOffset(instant) * 60_000);
}

/** Such as UTC−03:30. */
export function offsetNameAt(instant: number, timeZone: string): string {
  const minutes = offsetAt(instant, timeZone) / MINUTE_MS;
  return `UTC${minutes < 0 ? '−' : '+'}${timeOfMinutes(Math.abs(minutes))}`;
}

/**
 * When clocks go back, a reading occurs twice. This names which of the two an instant is, as EDT or EST, or by
 * its offset where the zone has no such names. It is null at any other time.
 */
export function repeatedTimeMark(instant: number, timeZone: string): string | null {
  const before = offsetAt(instant - DAY_MS, timeZone);
  const after = offsetAt(instant + DAY_MS, timeZone);
  if (before <= after) return null;
  const own = offsetAt(instant, timeZone);
  const other = own === before ? after : before;
  const twin = instant + own - other;
  if (offsetAt(twin, timeZone) !== other) return null;
  const zone = zoneNamed(timeZone);
  const name = zone.abbr(instant);
  return /^[A-Z]/.test(name) && name !== zone.abbr(twin) ? name : offsetNameAt(instant, timeZone);
}

/** The IANA spelling of a name typed in any letter case, or null for an unknown zone. */
export function findTimeZone(name: string): string | null {
  // Looking a name up directly would also find Object.prototype's members.
  const wanted = name.toLowerCase().replace(/ /g, '_');
  return moment.tz.names().find((known) => known.toLowerCase() === wanted) ?? null;
}

/** The zones that people live in, without legacy aliases. */
export function inhabitedTimeZones(): string[] {
  const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set([...names, 'UTC'])].sort();
}
