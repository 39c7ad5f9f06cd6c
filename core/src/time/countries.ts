import cldr from 'cldr-core/supplemental/weekData.json';
import { getCountryForTimezone } from 'countries-and-timezones';

const FIRST_DAYS: Partial<Record<string, string>> = cldr.supplemental.weekData.firstDay;
const DAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** The ISO 3166 code of a zone's country, or null for one such as UTC. moment's list puts Tokyo in Australia. */
export function countryOfTimeZone(timeZone: string): string | null {
  return getCountryForTimezone(timeZone)?.id ?? null;
}

/** The weekday on which calendars start in a zone's country. 1 is Monday and 7 is Sunday. */
export function weekStartOf(timeZone: string): number {
  return DAY_NAMES.indexOf(FIRST_DAYS[countryOfTimeZone(timeZone) ?? ''] ?? 'mon') + 1;
}
