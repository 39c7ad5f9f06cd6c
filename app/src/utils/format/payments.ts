import type { Pack, Payment, PaymentMethod } from '@wellness/core';
import upperFirst from 'lodash/upperFirst';
import { withFallback } from '../withFallback';
import { formatMoney } from './amounts';

export const METHOD_NAMES = withFallback<PaymentMethod, string>(
  { cash: 'Cash', card: 'Card', transfer: 'Transfer', other: 'Other' },
  upperFirst,
);

const METHOD_PHRASES = withFallback<PaymentMethod, string>(
  { cash: 'in cash', card: 'by card', transfer: 'by transfer', other: 'by other means' },
  (method) => `by ${method}`,
);

/** As in “£65.00 in cash, with a £5.00 tip”. A refund reads the same, without its sign. */
export function describePayment(
  { amountMinor, tipMinor = 0, method }: Pick<Payment, 'amountMinor' | 'method'> & { tipMinor?: number },
  currency: string,
): string {
  const [amount, tip] = [amountMinor, tipMinor].map((minor) => formatMoney(Math.abs(minor), currency));
  if (amountMinor === 0) return `A tip of ${tip} ${METHOD_PHRASES[method]}`;
  return `${amount} ${METHOD_PHRASES[method]}${tipMinor === 0 ? '' : `, with a tip of ${tip}`}`;
}

export const nameOfPack = ({ name }: Pick<Pack, 'name'>): string => name ?? 'Pack';
