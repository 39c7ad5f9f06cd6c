import {
  DAY_MS,
  dayNumberOf,
  formatPrice,
  PLAIN_LOCALE,
  type LocalDate,
  type PaymentMethod,
} from '@wellness/core';

// A document must read the same wherever the practice moves, and to an insurer abroad: so one locale, with
// months in words and a dollar that says whose it is.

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

export const wordVisitCount = (count: number): string => `${count} ${count === 1 ? 'visit' : 'visits'}`;

export const METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
};

/** So that no insurer takes a fee for a treatment given. */
export const FEE_NAMES: Partial<Record<string, string>> = {
  no_show: 'Fee for a missed visit',
  cancelled: 'Fee for a cancelled visit',
};

/** A line of a document, before it is laid out for paper or for a mail. */
export interface AmountLine {
  text: string;
  detail?: string;
  amount: string;
  isTotal?: boolean;
}
