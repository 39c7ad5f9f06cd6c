import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { phonePartsOf } from '../text/phones';

function inFull(phone: string, country: string | null): string {
  const { number = phone, extension = '' } = phonePartsOf(phone) ?? {};
  const home = country && isSupportedCountry(country) ? country : undefined;
  return `${parsePhoneNumberFromString(number, home)?.number ?? number} ${extension}`;
}

/** Whether two numbers, as they were typed in `country`, surely ring the same phone. A search is more lenient. */
export function isSamePhone(one: string, other: string, country: string | null): boolean {
  return inFull(one, country) === inFull(other, country);
}
