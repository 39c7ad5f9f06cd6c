import moment from 'moment-timezone';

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
