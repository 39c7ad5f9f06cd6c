import { CURRENCIES, findTimeZone, inhabitedTimeZones, isCurrency, offsetNameAt } from '@wellness/core';
import countryToCurrency from 'country-to-currency';
import { deviceLocale } from '../device/locale';

interface Choice {
  value: string;
  label: string;
  detail: string;
}

export const describeTimeZone = (timeZone: string): string => timeZone.replace(/_/g, ' ');

export function timeZoneChoices(): Choice[] {
  return inhabitedTimeZones().map((timeZone) => ({
    value: timeZone,
    label: describeTimeZone(timeZone),
    detail: offsetNameAt(Date.now(), timeZone),
  }));
}

/** The names of cities and countries are large, so they load only when the list of zones opens. */
export async function loadTimeZoneSearch(): Promise<(query: string) => Choice[]> {
  const { zoneSearchOver } = await import('./zoneSearch');
  return zoneSearchOver(timeZoneChoices());
}

export function describeCurrency(currency: string): string {
  return `${CURRENCIES.find(({ code }) => code === currency)?.name} (${currency})`;
}

export function currencyChoices(): Choice[] {
  return CURRENCIES.map(({ code, name }) => ({ value: code, label: name, detail: code }));
}

/** What the device suggests. A value that it does not know is blank. */
export function devicePlace(): { timeZone: string; currency: string } {
  // Browsers give a region but no currency.
  const currency =
    deviceLocale.currencyCode ?? countryToCurrency[deviceLocale.regionCode as keyof typeof countryToCurrency];
  return {
    timeZone: findTimeZone(deviceLocale.timeZone ?? '') ?? '',
    currency: isCurrency(currency) ? currency : '',
  };
}
