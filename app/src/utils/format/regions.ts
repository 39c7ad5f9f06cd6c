import {
  CURRENCIES,
  MINUTE_MS,
  findTimeZone,
  inhabitedTimeZones,
  isCurrency,
  offsetAt,
  timeOfMinutes,
} from '@wellness/core';
import countryToCurrency from 'country-to-currency';
import { deviceLocale } from '../device/locale';

interface Choice {
  value: string;
  label: string;
  detail: string;
}

export const describeTimeZone = (timeZone: string): string => timeZone.replace(/_/g, ' ');

export function timeZoneChoices(): Choice[] {
  return inhabitedTimeZones().map((timeZone) => {
    const minutes = offsetAt(Date.now(), timeZone) / MINUTE_MS;
    return {
      value: timeZone,
      label: describeTimeZone(timeZone),
      detail: `UTC${minutes < 0 ? '−' : '+'}${timeOfMinutes(Math.abs(minutes))}`,
    };
  });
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
