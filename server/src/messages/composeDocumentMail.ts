import { dateOfDayNumber, type Issuer } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Mail } from '../base/transports/mailer';
import { clients, type ClientRow } from '../clients/clients';
import { issuerLines } from '../documents/printable';
import { wordReceipt } from '../documents/receiptWords';
import type { Account, Statement } from '../documents/statement';
import { describeEntry, wordBalance, wordStatement } from '../documents/statementWords';
import { say, wordMoney, wordShortDate, type AmountLine } from '../documents/words';
import type { PaymentRow } from '../money/payments';
import { paymentSettingsOf } from '../money/paymentSettings';
import { renderMail, senderOf, type MailContent } from './MailLayout';

/** A mail before it is addressed. It is the document itself, since many mail servers refuse a page as an attachment. */
export type DocumentMail = Omit<Mail, 'to'>;

function documentMail(
  practitioner: PractitionerRow,
  issuer: Issuer,
  content: Omit<MailContent, 'say' | 'sender' | 'footer'>,
): DocumentMail {
  const footer = [
    { text: [issuer.name, ...issuerLines(issuer)].join('\n') },
    { text: say('mail.sentBy', { practice: practitioner.displayName }) },
  ];
  return { ...renderMail({ ...content, say, sender: issuer.name, footer }), ...senderOf(practitioner) };
}

/** What is still owed is no part of the receipt, which never changes, so only the mail says it. */
export function composeReceiptMail(
  practitioner: PractitionerRow,
  client: ClientRow,
  payment: PaymentRow,
): DocumentMail {
  const { title, issuer, warning, facts, lines } = wordReceipt(payment);
  const debts = clients.recordOf(client).balances.filter(({ owedMinor }) => owedMinor > 0);
  return documentMail(practitioner, issuer, {
    words: {
      headline: title,
      subject: say('document.from', { title, issuer: issuer.name }),
      paragraphs: warning ? [warning] : [],
      details: facts.map(([label, text]) => ({ label, text })),
    },
    tables: [{ lines }],
    ...(debts.length > 0 && {
      stillOwed: debts
        .map(({ owedMinor, currency }) => wordMoney(owedMinor, currency))
        .reduce((one, other) => say('document.both', { one, other })),
      howToPay: paymentSettingsOf(practitioner).instructions,
    }),
  });
}

/** A phone's width has room for one column of amounts: what each entry adds to the balance. */
function linesOf({ currency, entries, ...sums }: Account): AmountLine[] {
  return [
    { text: say('statement.opening'), amount: wordBalance(sums.openingMinor, currency) },
    ...entries.map((entry) => {
      const { text, detail } = describeEntry(entry);
      const owedMinor = entry.chargedMinor - entry.paidMinor;
      return {
        text,
        detail: `${wordShortDate(dateOfDayNumber(entry.day))} · ${detail}`,
        amount: owedMinor === 0 ? '' : wordMoney(owedMinor, currency),
      };
    }),
    {
      text: say('statement.closing'),
      detail: say('statement.sums', {
        charged: wordMoney(sums.chargedMinor, currency),
        paid: wordMoney(sums.paidMinor, currency),
      }),
      amount: wordBalance(sums.closingMinor, currency),
      isTotal: true,
    },
  ];
}

export function composeStatementMail(statement: Statement): DocumentMail {
  const { practitioner, client, accounts } = statement;
  const { subtitle, issuer, standing, howToPay } = wordStatement(statement);
  return documentMail(practitioner, issuer, {
    words: {
      headline: say('statement.yours'),
      subject: say('statement.subject', { issuer: issuer.name }),
      paragraphs: [standing, ...(accounts.length === 0 ? [say('statement.empty')] : [])],
      details: [
        { label: say('document.client'), text: client.fullName },
        { label: say('statement.period'), text: subtitle },
      ],
    },
    tables: accounts.map((account) => ({
      heading: accounts.length > 1 ? say('statement.inCurrency', { currency: account.currency }) : undefined,
      lines: linesOf(account),
    })),
    howToPay,
  });
}
