import { dateOfDayNumber, isRefund, type Issuer } from '@wellness/core';
import type { PaymentRow } from '../money/payments';
import type { Letterhead } from './printable';
import { say, wordDate, wordFee, wordMoney, type AmountLine } from './words';

export interface ReceiptWords extends Letterhead {
  warning: string | null;
  facts: [label: string, text: string][];
  lines: AmountLine[];
}

function whatItIsFor({ visitOn, durationMin, feeFor, packVisits, paidDay }: PaymentRow): string {
  if (!visitOn) return packVisits ? say('document.packOf', { count: packVisits }) : say('receipt.pack');
  const what =
    wordFee(feeFor) ?? say(dateOfDayNumber(paidDay) < visitOn ? 'receipt.inAdvance' : 'document.visit');
  return say('document.visitOn', { what, date: wordDate(visitOn), minutes: durationMin ?? 0 });
}

/** Reads nothing but the payment, whose facts were copied when it was made. That is why a receipt never changes. */
export function wordReceipt(payment: PaymentRow): ReceiptWords {
  const { receiptNumber, amountMinor, tipMinor, taxMinor, taxName, taxThousandths, currency } = payment;
  const kind = isRefund(payment) ? 'refund' : 'payment';
  const tax = taxName ?? '';
  const isVoid = payment.voidedAt !== null;
  const line = (text: string, minor: number, more?: Partial<AmountLine>): AmountLine => ({
    text,
    amount: wordMoney(Math.abs(minor), currency),
    ...more,
  });
  const taxLines = (thousandths: number): AmountLine[] => [
    line(say('receipt.tax', { tax, rate: thousandths / 1000 }), taxMinor),
    line(say(tipMinor ? 'receipt.withoutTaxOrTip' : 'receipt.withoutTax', { tax }), amountMinor - taxMinor),
  ];
  return {
    title: say(`receipt.${kind}.${isVoid ? 'voidTitle' : 'title'}`, { number: receiptNumber }),
    issuer: JSON.parse(payment.issuer) as Issuer,
    warning: isVoid ? say(`receipt.${kind}.void`) : null,
    facts: [
      [say('document.client'), payment.clientName ?? ''],
      [say(`receipt.${kind}.date`), wordDate(dateOfDayNumber(payment.paidDay))],
      [say('receipt.method'), say(`document.method.${payment.method}`)],
    ],
    lines: [
      line(payment.item, amountMinor, { detail: whatItIsFor(payment) }),
      ...(tipMinor ? [line(say('receipt.tip'), tipMinor)] : []),
      line(say(`receipt.${kind}.total`, { currency }), amountMinor + tipMinor, { isTotal: true }),
      ...(taxThousandths && amountMinor ? taxLines(taxThousandths) : []),
    ],
  };
}
