import { dateOfDayNumber, isRefund, type Issuer } from '@wellness/core';
import type { PaymentRow } from '../money/payments';
import type { Letterhead } from './printable';
import { FEE_NAMES, METHOD_NAMES, wordDate, wordMoney, wordVisitCount, type AmountLine } from './words';

export interface ReceiptWords extends Letterhead {
  warning: string | null;
  facts: [label: string, text: string][];
  lines: AmountLine[];
}

function whatItIsFor({ visitOn, durationMin, feeFor, packVisits, paidDay }: PaymentRow): string {
  if (!visitOn) return packVisits ? `Pack of ${wordVisitCount(packVisits)}` : 'Pack of visits';
  const what =
    FEE_NAMES[feeFor ?? ''] ?? (dateOfDayNumber(paidDay) < visitOn ? 'In advance of a visit' : 'Visit');
  return `${what} on ${wordDate(visitOn)}, ${durationMin} min`;
}

/** Reads nothing but the payment, whose facts were copied when it was made. That is why a receipt never changes. */
export function wordReceipt(payment: PaymentRow): ReceiptWords {
  const { receiptNumber, amountMinor, tipMinor, taxMinor, taxName, taxThousandths, currency } = payment;
  const [name, done] = isRefund(payment) ? ['Refund receipt', 'refunded'] : ['Receipt', 'paid'];
  const isVoid = payment.voidedAt !== null;
  const line = (text: string, minor: number, more?: Partial<AmountLine>): AmountLine => ({
    text,
    amount: wordMoney(Math.abs(minor), currency),
    ...more,
  });
  const taxLines = (thousandths: number): AmountLine[] => [
    line(`${taxName} at ${thousandths / 1000}%, included`, taxMinor),
    line(`Amount without ${taxName}${tipMinor ? ' or tip' : ''}`, amountMinor - taxMinor),
  ];
  return {
    title: `${name} ${receiptNumber}${isVoid ? ' (void)' : ''}`,
    issuer: JSON.parse(payment.issuer) as Issuer,
    warning: isVoid ? `Void. This was recorded by mistake, and is no proof that anything was ${done}.` : null,
    facts: [
      ['Client', payment.clientName ?? ''],
      [`Date ${done}`, wordDate(dateOfDayNumber(payment.paidDay))],
      ['Method', METHOD_NAMES[payment.method]],
    ],
    lines: [
      line(payment.item, amountMinor, { detail: whatItIsFor(payment) }),
      ...(tipMinor ? [line('Tip', tipMinor)] : []),
      line(`Total ${done} (${currency})`, amountMinor + tipMinor, { isTotal: true }),
      ...(taxThousandths && amountMinor ? taxLines(taxThousandths) : []),
    ],
  };
}
