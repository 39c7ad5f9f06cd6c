import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag, currencyCode, regionCode }] = getLocales();
const [{ timeZone, uses24hourClock }] = getCalendars();

export const deviceLocale = { languageTag, currencyCode, regionCode, timeZone, uses24hourClock };
