import { AsYouType, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/min';
import { plainText } from './tidy';

const EXTENSION = /(?:[,;] ?)?(?:x|ext(?:ension|n)?|доб|poste|ramal|anexo|[#,;])[.:=]? ?(\d{1,6})#?$/i;
const NUMBER = /^[\d\s+()./\u2010-\u2015\u2212\u30fc-]+$/;

// Fewer digits than these would turn up inside too many other numbers.
const TELLING_DIGITS = 5;
export const MIN_PHONE_DIGITS = 7;

export interface PhoneParts {
  /** The digits as written, after a + if there was one. */
  number: string;
  extension?: string;
}

function numberIn(written: string): string {
  // The 0 in "+44 (0)20" is not dialled.
  const dialled = written.includes('(0)') ? written.replace(/(\d[ )]*)\(0\)/, '$1') : written;
  const digits = dialled.replace(/\D/g, '');
  return /^\D*\+/.test(written) ? `+${digits}` : digits;
}

/** Null for text that holds anything but what people write in a phone number. */
export function phonePartsOf(text: string): PhoneParts | null {
  // A search reads every client's number, and most need no tidying.
  if (NUMBER.test(text)) return { number: numberIn(text) };
  const plain = plainText(text);
  const extension = EXTENSION.exec(plain);
  const written = plain.slice(0, extension?.index);
  return NUMBER.test(written) ? { number: numberIn(written), extension: extension?.[1] } : null;
}

export function looksLikePhone(text: string): boolean {
  return phonePartsOf(text) !== null;
}

interface Reading {
  international: boolean;
  /** Such as 44. Blank while too little has been typed to tell. */
  callingCode: string;
  /** Without the country's code, or the prefix that is dialled at home. */
  national: string;
  /** The digits as they are dialled within the number's country. */
  atHome: string;
}

/** Reads a number, or the start of one, as someone in `country` would mean it. */
function read(number: string, country: string | null): Reading {
  const home = country && isSupportedCountry(country) ? country : undefined;
  const reader = new AsYouType(home);
  reader.input(number);
  // Most of the world writes 00 for +, also in countries that dial something else.
  if (!reader.isInternational() && /^00[1-9]/.test(number)) return read(`+${number.slice(2)}`, country);
  const international = reader.isInternational();
  const parsed = reader.getNumber();
  return {
    international,
    callingCode: (international ? reader.getCallingCode() : home && getCountryCallingCode(home)) ?? '',
    national: parsed?.nationalNumber ?? (international ? '' : number.replace(/^0/, '')),
    atHome: parsed?.formatNational().replace(/\D/g, '') ?? '',
  };
}

/**
 * A test for stored numbers that hold a typed one, whether either is written for home or for abroad. Both come
 * from `phonePartsOf`. Only the typed one is parsed, since 20,000 would take most of a second.
 */
export function phoneMatcher(typed: string, country: string | null): (stored: string) => boolean {
  const { international, callingCode, national, atHome } = read(typed, country);
  // A leading 0 can be the prefix of a country other than the practice's.
  const significant = national.replace(/^0+/, '');
  const telling = significant.length >= TELLING_DIGITS;
  const [withPlus, withZeros] = [`+${callingCode}${national}`, `00${callingCode}${national}`];
  const startsAbroad = (stored: string): boolean =>
    stored.startsWith(withPlus) || stored.startsWith(withZeros);
  if (!international) {
    return (stored) =>
      stored.includes(typed) || startsAbroad(stored) || (telling && stored.includes(significant));
  }
  const mayBeHome = read('', country).callingCode.startsWith(callingCode || typed.replace(/^\+|^00/, ''));
  return (stored) => {
    if (stored.startsWith('+') && !stored.startsWith(`+${callingCode}`)) return false;
    if (startsAbroad(stored)) return true;
    if (telling) return stored.includes(significant) || stored.includes(atHome);
    return mayBeHome && (stored.startsWith(national) || stored.startsWith(national, 1));
  };
}

/** A test for phones that are the typed number as a whole, in any spelling. */
export function samePhoneAs(typed: string, country: string | null): (stored: string) => boolean {
  const holds = phoneMatcher(typed, country);
  const ending = typed.replace('+', '').slice(-MIN_PHONE_DIGITS);
  return (stored) => stored.endsWith(ending) && ending.length === MIN_PHONE_DIGITS && holds(stored);
}

/** What to dial. A number without a country's code stays as written: guessing one could call a stranger. */
export function dialledPartsOf(phone: string): PhoneParts {
  const { number = '', extension } = phonePartsOf(phone) ?? {};
  const { callingCode, national } = read(number, null);
  return { number: number.startsWith('+') && national ? `+${callingCode}${national}` : number, extension };
}
