import { parsePrice, priceText } from '@wellness/core';
import { hasDecimalComma } from './decimalMark';

export interface TypedAmount {
  /** 0 if it is blank or cannot be read. */
  minor: number;
  error?: string;
}

/** An amount as people type it. `parsePrice` words its complaints for a price. */
export function typedAmount(typed: string, currency: string): TypedAmount {
  if (typed.trim() === '') return { minor: 0 };
  const parsed = parsePrice(typed, currency);
  if ('minor' in parsed) return parsed;
  return { minor: 0, error: parsed.error.replace('A price', 'An amount').replace('price', 'amount') };
}

/** For a field, with the decimal mark that the device's keypad has. */
export function amountText(minor: number, currency: string): string {
  const text = priceText(minor, currency);
  return hasDecimalComma() ? text.replace('.', ',') : text;
}

/** What an amount's field starts with. */
export const offeredAmount = (minor: number, currency: string): string =>
  minor > 0 ? amountText(minor, currency) : '';

export const NO_AMOUNT = 'Enter an amount above zero.';
