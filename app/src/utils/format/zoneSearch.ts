import { rawTimeZones } from '@vvo/tzdb';
import { foldText, wordsMatcher } from '@wellness/core';
import uniq from 'lodash/uniq';
import guessZones from 'timezone-soft';

// A place is a country's zones that keep the same time, such as Detroit and New York. It is named after the largest.
const places = new Map(rawTimeZones.flatMap((place) => place.group.map((name) => [name, place] as const)));

/** Finds zones by a city, a country, or a name such as Eastern or PST, with the likeliest first. */
export function zoneSearchOver<Choice extends Record<'value' | 'label' | 'detail', string>>(
  zones: readonly Choice[],
): (query: string) => Choice[] {
  const entries = zones.map((zone) => {
    const place = places.get(zone.value);
    const detail = [place?.alternativeName, place?.countryName, zone.detail].filter(Boolean).join(' · ');
    const cities = place?.name === zone.value ? place.mainCities : [];
    return {
      choice: { ...zone, detail },
      city: foldText(zone.value.replace(/.*\//, '')),
      words: foldText([zone.label, detail, ...cities].join(' ')),
    };
  });
  const byName = new Map(entries.map((entry) => [entry.choice.value, entry]));
  return (query) => {
    const folded = foldText(query);
    const matches = wordsMatcher(query);
    const guessed = guessZones(query.trim()).flatMap(
      ({ iana }) => byName.get(places.get(iana)?.name ?? '') ?? [],
    );
    return uniq([
      ...entries.filter(({ city }) => city === folded),
      ...guessed,
      ...entries.filter(({ words }) => matches(words)),
    ]).map(({ choice }) => choice);
  };
}
