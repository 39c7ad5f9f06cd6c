import {
  dateAt,
  dayNumberOf,
  formatPrice,
  includedTax,
  isRefund,
  shareOf,
  type Parsed,
} from '@wellness/core';
import { precompiled } from '../base/database/precompiled';
import { invalid, Refusal, requireVersion } from '../base/refusal';
import { keepCount } from '../base/runtime/keepFacts';
import type { Write } from '../base/runtime/write';
import { clients } from '../clients/clients';
import { refreshBalance } from './balances';
import { payableOf, type Effect, type Payable } from './payables';
import { payments, type PaymentRow } from './payments';
import { issuerOf, paymentSettingsOf } from './paymentSettings';

type Request = Parsed<'createPayment', 'body'>;
type Terms = Partial<Pick<PaymentRow, 'taxMinor' | 'taxName' | 'taxThousandths'>> &
  Omit<Effect, 'amountMinor'>;

/** An item's payments and refunds that are not void, oldest first. */
async function entriesOf(write: Write, { column, id }: Payable): Promise<PaymentRow[]> {
  const entries = await write.db.selectFrom('payments').selectAll().where(column, '=', id).execute();
  return entries
    .filter(({ voidedAt }) => voidedAt === null)
    .sort((a, b) => a.receiptNumber - b.receiptNumber);
}

const totalOf = (entries: PaymentRow[], field: 'amountMinor' | 'tipMinor' | 'taxMinor'): number =>
  entries.reduce((total, entry) => total + entry[field], 0);

function paymentTerms(write: Write, payable: Payable, { amountMinor }: Request): Terms {
  if (amountMinor > 0 && payable.closedBecause) throw invalid({ amountMinor: payable.closedBecause });
  const { taxName, taxRate } = paymentSettingsOf(write.practitioner);
  return {
    loweredMinor: 0,
    visitsReturned: 0,
    ...(payable.taxed &&
      taxRate && {
        taxName,
        taxThousandths: Math.round(taxRate * 1000),
        taxMinor: includedTax(amountMinor, taxRate),
      }),
  };
}

/** A refund returns credit first, and lowers the charge by the rest, so that it makes no debt. */
async function refundTerms(write: Write, payable: Payable, request: Request): Promise<Terms> {
  const entries = await entriesOf(write, payable);
  for (const field of ['amountMinor', 'tipMinor'] as const) {
    const most = totalOf(entries, field);
    if (-(request[field] ?? 0) > most)
      throw invalid({
        [field]: `At most ${formatPrice(most, payable.facts.currency, 'en')} can be given back.`,
      });
  }
  const refunded = Math.abs(request.amountMinor);
  const loweredMinor = Math.max(0, refunded - payable.creditMinor);
  // It gives back its share of the tax that was paid, whatever the rate is today.
  const taxPaid = Math.max(0, totalOf(entries, 'taxMinor'));
  const taxed = refunded > 0 && taxPaid > 0 && entries.findLast(({ taxMinor }) => taxMinor > 0);
  return {
    loweredMinor,
    visitsReturned: payable.visitsToReturn(loweredMinor, request.visitsReturned),
    ...(taxed && {
      taxName: taxed.taxName,
      taxThousandths: taxed.taxThousandths,
      taxMinor: 0 - shareOf(taxPaid, refunded, totalOf(entries, 'amountMinor')),
    }),
  };
}

// Counted under the practice's lock and in the payment's transaction, so a number is neither skipped nor repeated.
const takeReceiptNumber = precompiled((db, args: { practitionerId: string }) =>
  db
    .updateTable('practitioners')
    .set((column) => ({ lastReceiptNumber: column('lastReceiptNumber', '+', 1) }))
    .where('id', '=', args.practitionerId)
    .returning('lastReceiptNumber'),
);

export async function recordPayment(write: Write, request: Request): Promise<PaymentRow> {
  const today = dateAt(write.now, write.practitioner.timeZone);
  const { amountMinor, tipMinor = 0, method, paidOn = today } = request;
  if (paidOn > today)
    throw invalid({ paidOn: 'This day is still to come. Record a payment once it is made.' });
  const payable = await payableOf(write, request);
  requireVersion(request.paidBefore, payable.paidMinor, 'What has been paid');
  const terms = await (isRefund({ amountMinor, tipMinor }) ? refundTerms : paymentTerms)(
    write,
    payable,
    request,
  );
  const { clientId } = payable.facts;
  const [taken] = await takeReceiptNumber(write.db, write);
  const payment = await payments.insert(
    write,
    {
      ...payable.facts,
      ...terms,
      [payable.column]: payable.id,
      receiptNumber: Number(taken?.lastReceiptNumber),
      issuer: JSON.stringify(issuerOf(write.practitioner)),
      clientName: clientId && (await clients.get(write, clientId)).fullName,
      amountMinor,
      tipMinor,
      method,
      paidDay: dayNumberOf(paidOn),
      createdAt: write.now,
    },
    request.id,
  );
  await keepCount(write, 'receipts', payment.receiptNumber);
  await payable.apply(payment, amountMinor > 0);
  await refreshBalance(write, clientId);
  return payment;
}

/** Takes back what an entry did. The entry and its receipt's number stay. */
export async function voidPayment(write: Write, payment: PaymentRow): Promise<PaymentRow> {
  if (payment.voidedAt !== null) return payment;
  const payable = await payableOf(write, payment);
  const others = (await entriesOf(write, payable)).filter(({ id }) => id !== payment.id);
  if (totalOf(others, 'amountMinor') < 0 || totalOf(others, 'tipMinor') < 0)
    throw new Refusal('invalid_transition', 'Some of this payment was refunded. Void the refund first.');
  const { amountMinor, loweredMinor, visitsReturned } = payment;
  await payable.apply({
    amountMinor: -amountMinor,
    loweredMinor: -loweredMinor,
    visitsReturned: -visitsReturned,
  });
  await refreshBalance(write, payable.facts.clientId);
  return payments.update(write, payment, { voidedAt: write.now });
}
