import { DAY_MS, dayNumberOf, formatPrice, PLAIN_LOCALE, type LocalDate } from '@wellness/core';
import { wordsIn } from '@wellness/core/words';

// A document must read the same wherever the practice moves, and to an insurer abroad: so one locale, with
// months in words and a dollar that says whose it is.

export const say = wordsIn(PLAIN_LOCALE);

function dateWording(month: 'long' | 'short'): (date: LocalDate) => string {
  const format = new Intl.DateTimeFormat(PLAIN_LOCALE, {
    day: 'numeric',
    month,
    year: 'numeric',
    timeZone: 'UTC',
  });
  return (date) => format.format(dayNumberOf(date) * DAY_MS);
}

export const wordDate = dateWording('long');
export const wordShortDate = dateWording('short');

export function wordMoney(minor: number, currency: string): string {
  return `${minor < 0 ? '−' : ''}${formatPrice(Math.abs(minor), currency, PLAIN_LOCALE)}`;
}

/** A fee is named as one, so that no insurer takes it for a treatment given. */
export function wordFee(status: string | null): string | undefined {
  return status === 'no_show' || status === 'cancelled' ? say(`document.fee.${status}`) : undefined;
}

/** A line of a document, before it is laid out for paper or for a mail. */
export interface AmountLine {
  text: string;
  detail?: string;
  amount: string;
  isTotal?: boolean;
}
