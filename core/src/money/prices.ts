import { splitNumber } from '../text/splitNumber';
import { plainText } from '../text/tidy';
import { minorDigits } from './currencies';

export const MAX_PRICE_MINOR = 100_000_000_000;

export type ParsedPrice = { minor: number } | { error: string };

const NOT_A_PRICE = { error: 'Enter the price as a number, such as 65.' };

function splitAmount(text: string, digits: number): { whole: string; fraction: string } | { error: string } {
  const parts = splitNumber(text);
  if (!parts?.ambiguous || digits === 3) return parts ?? NOT_A_PRICE;
  const whole = parts.whole + parts.fraction;
  if (digits === 0) return { whole, fraction: '' };
  return { error: `“${text}” can be read in two ways. Type ${whole}, or use ${digits} decimals.` };
}

/** Reads a price as people type it, with a decimal comma or point, grouping and a currency sign. */
export function parsePrice(typed: string, currency: string): ParsedPrice {
  const digits = minorDigits(currency);
  const text = plainText(typed)
    .toUpperCase()
    .replace(currency, '')
    .replace(/\p{Sc}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { error: 'Enter a price, or 0 if it is free.' };
  if (/^[-−]/.test(text)) return { error: 'A price cannot be negative.' };

  const amount = splitAmount(text, digits);
  if ('error' in amount) return amount;
  if (/[1-9]/.test(amount.fraction.slice(digits))) {
    return { error: `${currency} prices have ${digits === 0 ? 'no' : `at most ${digits}`} decimals.` };
  }
  const minor = Number(amount.whole + amount.fraction.slice(0, digits).padEnd(digits, '0'));
  return minor > MAX_PRICE_MINOR ? { error: 'This price is too large.' } : { minor };
}

/** A price as plain text that `parsePrice` reads back. */
export function priceText(minor: number, currency: string): string {
  const digits = minorDigits(currency);
  return (minor / 10 ** digits).toFixed(digits);
}

/** The same face value in another currency's minor units: 65.00 stays 65, with no exchange rate. */
export function sameFaceValue(minor: number, from: string, to: string): number {
  const shift = minorDigits(to) - minorDigits(from);
  return Math.min(MAX_PRICE_MINOR, shift < 0 ? Math.round(minor / 10 ** -shift) : minor * 10 ** shift);
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatPrice(minor: number, currency: string, locale: string): string {
  const digits = minorDigits(currency);
  const key = `${locale} ${currency}`;
  let format = formats.get(key);
  if (!format) {
    const precision = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formats.set(key, (format = new Intl.NumberFormat(locale, { style: 'currency', currency, ...precision })));
  }
  return format.format(minor / 10 ** digits);
}
