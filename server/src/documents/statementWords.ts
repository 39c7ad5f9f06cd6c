import { dateOfDayNumber, isRefund, MINUTE_MS, type Balance, type StatementPeriod } from '@wellness/core';
import { issuerOf, paymentSettingsOf } from '../money/paymentSettings';
import type { Letterhead } from './printable';
import type { Statement } from './statement';
import type { Entry, ListedPayment } from './statementEntries';
import { say, wordDate, wordFee, wordMoney, wordShortDate, type AmountLine } from './words';

type Description = Pick<AmountLine, 'text' | 'detail'>;

const described = (text: string, ...details: (string | false | null | undefined)[]): Description => ({
  text,
  detail: details.filter(Boolean).join(' · '),
});

const wordPaidFor = ({ item, visitOn, paidDay }: ListedPayment): string =>
  visitOn && visitOn !== dateOfDayNumber(paidDay) ? `${item}, ${wordShortDate(visitOn)}` : item;

function describePayment(payment: ListedPayment): Description {
  const { receiptNumber: number, amountMinor, tipMinor, currency, method } = payment;
  const kind = isRefund(payment) ? 'refund' : 'payment';
  const how = method !== 'other' && say(`document.method.${method}`);
  const money = (minor: number): string => wordMoney(Math.abs(minor), currency);
  if (payment.voidedAt !== null)
    return described(
      say('statement.void', { number }),
      say(`statement.${kind}.void`, { amount: money(amountMinor + tipMinor) }),
    );
  const tip = tipMinor !== 0 && say('statement.tip', { amount: money(tipMinor) });
  return described(say(`statement.${kind}`, { number }), how, wordPaidFor(payment), tip);
}

function describeVisit({ visit, visitDay, day, pack }: Entry & { kind: 'visit' }): Description {
  const what =
    wordFee(visit.status) ?? say(visit.status === 'completed' ? 'document.visit' : 'statement.booking');
  const minutes = (visit.endsAt - visit.startsAt) / MINUTE_MS;
  return described(
    visit.serviceName,
    visitDay === day
      ? say('statement.visitThatDay', { what, minutes })
      : say('document.visitOn', { what, date: wordShortDate(dateOfDayNumber(visitDay)), minutes }),
    pack && say('statement.usesPack', { pack: pack.name ?? say('statement.pack') }),
  );
}

export function describeEntry(entry: Entry): Description {
  switch (entry.kind) {
    case 'pack':
      return described(
        entry.pack.name ?? say('statement.pack'),
        say(entry.pack.opening ? 'statement.earlierPack' : 'document.packOf', { count: entry.visits }),
      );
    case 'visit':
      return describeVisit(entry);
    case 'payment':
      return describePayment(entry.payment);
    case 'lowering': {
      const { visitsReturned } = entry.payment;
      const returned = visitsReturned > 0 && say('statement.returned', { count: visitsReturned });
      return described(say('statement.lowered'), wordPaidFor(entry.payment), returned);
    }
  }
}

function wordPeriod({ from, to }: StatementPeriod): string {
  return from
    ? say('statement.fromTo', { from: wordDate(from), to: wordDate(to) })
    : say('statement.upTo', { to: wordDate(to) });
}

export function wordBalance(minor: number, currency: string): string {
  const amount = wordMoney(Math.abs(minor), currency);
  return minor < 0 ? say('statement.credit', { amount }) : amount;
}

/** Such as "As of 3 June 2030, £50.00 is owed, and €10.00 is in credit." */
function wordStanding(balances: Balance[], date: string): string {
  const open = balances
    .filter(({ owedMinor }) => owedMinor !== 0)
    .map(({ currency, owedMinor }) =>
      say(owedMinor > 0 ? 'statement.owed' : 'statement.inCredit', {
        amount: wordMoney(Math.abs(owedMinor), currency),
      }),
    );
  if (open.length === 0) return say('statement.settled', { date });
  const standing = open.reduce((one, other) => say('statement.both', { one, other }));
  return say('statement.standing', { date, standing });
}

export interface StatementWords extends Letterhead {
  subtitle: string;
  /** How things stand today, since a past period's debt may have been paid long ago. */
  standing: string;
  howToPay: string | null;
}

export function wordStatement({ practitioner, period, today, accounts }: Statement): StatementWords {
  const balances = accounts.map(({ currency, todayMinor }) => ({ currency, owedMinor: todayMinor }));
  return {
    title: say('statement.title'),
    subtitle: wordPeriod(period),
    issuer: issuerOf(practitioner),
    standing: wordStanding(balances, wordDate(today)),
    howToPay: balances.some(({ owedMinor }) => owedMinor > 0)
      ? paymentSettingsOf(practitioner).instructions
      : null,
  };
}
