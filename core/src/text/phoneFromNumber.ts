import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A spreadsheet that took a phone for a number has dropped its first 0 or +. Puts back what `country` dials. */
export function phoneFromNumber(digits: string, country: string | null): string {
  if (!country || !isSupportedCountry(country)) return digits;
  const phone = parsePhoneNumberFromString(digits, country);
  if (!phone?.isValid()) return digits;
  if (phone.number === `+${digits}`) return phone.number;
  return phone.formatNational().replace(/\D/g, '') === `0${digits}` ? `0${digits}` : digits;
}
