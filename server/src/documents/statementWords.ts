import { dateOfDayNumber, isRefund, MINUTE_MS, type Balance, type StatementPeriod } from '@wellness/core';
import { issuerOf, paymentSettingsOf } from '../money/paymentSettings';
import type { Letterhead } from './printable';
import type { Statement } from './statement';
import type { Entry, ListedPayment } from './statementEntries';
import {
  FEE_NAMES,
  METHOD_NAMES,
  wordDate,
  wordMoney,
  wordShortDate,
  wordVisitCount,
  type AmountLine,
} from './words';

type Description = Pick<AmountLine, 'text' | 'detail'>;

const described = (text: string, ...details: (string | false | null | undefined)[]): Description => ({
  text,
  detail: details.filter(Boolean).join(' · '),
});

const wordPaidFor = ({ item, visitOn, paidDay }: ListedPayment): string =>
  visitOn && visitOn !== dateOfDayNumber(paidDay) ? `${item}, ${wordShortDate(visitOn)}` : item;

function describePayment(payment: ListedPayment): Description {
  const { receiptNumber, amountMinor, tipMinor, currency, method } = payment;
  const name = isRefund(payment) ? 'Refund' : 'Payment';
  const how = method !== 'other' && METHOD_NAMES[method];
  const money = (minor: number): string => wordMoney(Math.abs(minor), currency);
  if (payment.voidedAt !== null)
    return described(
      `Void: receipt ${receiptNumber}`,
      `${name} of ${money(amountMinor + tipMinor)}, not counted`,
    );
  const tip = tipMinor !== 0 && `Tip of ${money(tipMinor)}, not counted`;
  return described(`${name}, receipt ${receiptNumber}`, how, wordPaidFor(payment), tip);
}

function describeVisit({ visit, visitDay, day, pack }: Entry & { kind: 'visit' }): Description {
  const what = FEE_NAMES[visit.status] ?? (visit.status === 'completed' ? 'Visit' : 'Booking');
  const when = visitDay === day ? '' : ` on ${wordShortDate(dateOfDayNumber(visitDay))}`;
  return described(
    visit.serviceName,
    `${what}${when}, ${(visit.endsAt - visit.startsAt) / MINUTE_MS} min`,
    pack && `Uses a visit of ${pack.name}`,
  );
}

export function describeEntry(entry: Entry): Description {
  switch (entry.kind) {
    case 'pack':
      return described(
        entry.pack.name ?? 'Pack',
        entry.pack.opening
          ? `${wordVisitCount(entry.visits)} left of an earlier pack`
          : `Pack of ${wordVisitCount(entry.visits)}`,
      );
    case 'visit':
      return describeVisit(entry);
    case 'payment':
      return describePayment(entry.payment);
    case 'lowering': {
      const { visitsReturned } = entry.payment;
      const returned = visitsReturned > 0 && `${wordVisitCount(visitsReturned)} returned`;
      return described('Charge lowered', wordPaidFor(entry.payment), returned);
    }
  }
}

function wordPeriod({ from, to }: StatementPeriod): string {
  return from ? `${wordDate(from)} to ${wordDate(to)}` : `Up to ${wordDate(to)}`;
}

export function wordBalance(minor: number, currency: string): string {
  return `${wordMoney(Math.abs(minor), currency)}${minor < 0 ? ' credit' : ''}`;
}

/** Such as "£50.00 is owed, and €10.00 is in credit." */
function wordStanding(balances: Balance[]): string {
  const open = balances
    .filter(({ owedMinor }) => owedMinor !== 0)
    .map(
      ({ currency, owedMinor }) =>
        `${wordMoney(Math.abs(owedMinor), currency)} is ${owedMinor > 0 ? 'owed' : 'in credit'}`,
    );
  return open.join(', and ') || 'nothing is owed';
}

export const NO_ENTRIES = 'There were no charges or payments in this period.';

export interface StatementWords extends Letterhead {
  subtitle: string;
  /** How things stand today, since a past period's debt may have been paid long ago. */
  standing: string;
  howToPay: string | null;
}

export function wordStatement({ practitioner, period, today, accounts }: Statement): StatementWords {
  const balances = accounts.map(({ currency, todayMinor }) => ({ currency, owedMinor: todayMinor }));
  return {
    title: 'Statement',
    subtitle: wordPeriod(period),
    issuer: issuerOf(practitioner),
    standing: `As of ${wordDate(today)}, ${wordStanding(balances)}.`,
    howToPay: balances.some(({ owedMinor }) => owedMinor > 0)
      ? paymentSettingsOf(practitioner).instructions
      : null,
  };
}
