import {
  dateAt,
  PAYMENT_METHODS,
  type Appointment,
  type LocalDate,
  type PaymentMethod,
} from '@wellness/core';
import pickBy from 'lodash/pickBy';
import sumBy from 'lodash/sumBy';
import { formatMoney } from '../format/amounts';
import { describePayment } from '../format/payments';
import { describeCharging, hasCharge, NO_CHARGE, readCharge, type Charge } from './charges';
import { amountText, NO_AMOUNT, offeredAmount, typedAmount } from './typedAmount';
import { costOf, dueOf, type VisitAccount } from './visitAccount';

export type How = PaymentMethod | 'pack' | 'owes' | 'nothing';

export const isMethod = (how: How): how is PaymentMethod => PAYMENT_METHODS.some((method) => method === how);

/** How a visit was paid, as the user says it. An amount that is left out follows what is due. */
export interface PaymentChoice {
  how: How;
  packId?: string;
  amount?: string;
  /** The amount typed, if the choice is `owes`. */
  charge?: string;
  /** Set once a second method has been asked for. */
  secondMethod?: PaymentMethod;
  secondAmount?: string;
  /** Set once a tip has been asked for. */
  tip?: string;
  /** How a tip was paid, if it comes with no payment. */
  tipMethod?: PaymentMethod;
  /** Paying less is a discount, and paying more a higher price. Otherwise the difference is owed, or credit. */
  changesCharge?: boolean;
  /** Left out, it is today. */
  paidOn?: LocalDate;
}

/** A visit that is seen to days later was most likely paid on its own day. */
export function likelyDayPaid(
  { startsAt }: Appointment,
  today: LocalDate,
  timeZone: string,
): PaymentChoice['paidOn'] {
  const visitOn = dateAt(Date.parse(startsAt), timeZone);
  return visitOn < today ? visitOn : undefined;
}

export interface Entry {
  amountMinor: number;
  tipMinor: number;
  method: PaymentMethod;
  paidOn?: LocalDate;
}

/** What to write to the ledger. */
export interface Settlement {
  /** Left out if the visit has it, or gets it from the first payment. */
  charge?: Charge;
  payments: Entry[];
}

export type AmountName = 'amount' | 'charge' | 'secondAmount' | 'tip';

export interface ReadChoice {
  settlement: Settlement;
  /** What each field shows. */
  texts: Record<AmountName, string>;
  errors: Partial<Record<AmountName | 'how', string>>;
  /** How much less is paid than is due. Negative if it is more. */
  shortMinor: number;
  /** All that it does, in words. Empty if it does nothing. */
  summary: string;
}

interface Reading extends Pick<ReadChoice, 'errors' | 'shortMinor'> {
  charge: Charge;
  payments: Omit<Entry, 'tipMinor'>[];
}

function textsOf(choice: PaymentChoice, account: VisitAccount): ReadChoice['texts'] {
  const { currency } = account.visit;
  // Whichever of two methods is typed, the other takes the rest.
  const restAfter = (typed = ''): string =>
    offeredAmount(dueOf(account) - typedAmount(typed, currency).minor, currency);
  const amount = choice.amount ?? restAfter(choice.secondMethod && choice.secondAmount);
  return {
    amount,
    secondAmount: choice.secondAmount ?? restAfter(amount),
    charge: choice.charge ?? amountText(costOf(account.visit), currency),
    tip: choice.tip ?? '',
  };
}

function readPaid(
  method: PaymentMethod,
  { secondMethod, changesCharge }: PaymentChoice,
  texts: ReadChoice['texts'],
  account: VisitAccount,
): Reading {
  const { visit } = account;
  const first = typedAmount(texts.amount, visit.currency);
  const second = typedAmount(secondMethod ? texts.secondAmount : '', visit.currency);
  const errors = {
    amount: first.error ?? (texts.amount.trim() === '' && dueOf(account) > 0 ? NO_AMOUNT : undefined),
    secondAmount: second.error ?? (secondMethod && second.minor === 0 ? NO_AMOUNT : undefined),
  };
  const shortMinor = errors.amount || errors.secondAmount ? 0 : dueOf(account) - first.minor - second.minor;
  return {
    errors,
    shortMinor,
    charge: { chargeMinor: costOf(visit) - (changesCharge ? shortMinor : 0), packId: null },
    payments: [
      { amountMinor: first.minor, method },
      { amountMinor: second.minor, method: secondMethod ?? method },
    ].filter(({ amountMinor }) => amountMinor > 0),
  };
}

function readUnpaid({ how, packId }: PaymentChoice, amount: string, account: VisitAccount): Reading {
  const unpaid = { payments: [], shortMinor: 0 };
  if (how === 'nothing')
    return { ...unpaid, errors: {}, charge: { ...NO_CHARGE, chargeMinor: account.visit.chargeMinor } };
  const { charge, error } = readCharge({ kind: how === 'pack' ? 'pack' : 'amount', amount, packId }, account);
  return { ...unpaid, charge, errors: { [how === 'pack' ? 'how' : 'charge']: error } };
}

/** A visit that has been paid for in any way can still be tipped. */
export const takesTip = ({ how }: PaymentChoice, { visit }: VisitAccount): boolean =>
  how !== 'nothing' || visit.paidMinor > 0;

export function readChoice(choice: PaymentChoice, account: VisitAccount): ReadChoice {
  const { visit } = account;
  const { how, tipMethod = 'cash', paidOn } = choice;
  const texts = textsOf(choice, account);
  // A deleted client's visit shows no choice, so whatever is usual would be recorded unseen.
  if (!visit.clientId) return { settlement: { payments: [] }, texts, errors: {}, shortMinor: 0, summary: '' };
  const { charge, shortMinor, ...read } = isMethod(how)
    ? readPaid(how, choice, texts, account)
    : readUnpaid(choice, texts.charge, account);
  const tip = typedAmount(takesTip(choice, account) ? texts.tip : '', visit.currency);
  const onlyTip = tip.minor > 0 ? [{ amountMinor: 0, method: isMethod(how) ? how : tipMethod }] : [];
  const payments = (read.payments.length > 0 ? read.payments : onlyTip).map((payment, index) => ({
    ...payment,
    tipMinor: index === 0 ? tip.minor : 0,
    paidOn,
  }));
  const handed = sumBy(payments, 'amountMinor');
  const getsAnyway = handed > 0 ? { packId: visit.packId, chargeMinor: costOf(visit) } : visit;
  const errors = pickBy({ ...read.errors, tip: tip.error });
  const sentences = [
    ...payments.map((payment) => `${describePayment(payment, visit.currency)}.`),
    choice.changesCharge &&
      shortMinor !== 0 &&
      `The charge becomes ${formatMoney(charge.chargeMinor ?? 0, visit.currency)}.`,
    describeCharging(account, charge, handed),
  ];
  return {
    settlement: { charge: hasCharge(getsAnyway, charge) ? undefined : charge, payments },
    texts,
    errors,
    shortMinor,
    summary: Object.keys(errors).length > 0 ? '' : sentences.filter(Boolean).join(' '),
  };
}
