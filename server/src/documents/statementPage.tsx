import { dateOfDayNumber } from '@wellness/core';
import type { VNode } from 'preact';
import type { SteppedScope } from '../reports/batches';
import { linkedText } from './linkedText';
import { Described, Facts, printable } from './printable';
import type { Account, Statement } from './statement';
import { describeEntry, wordBalance, wordStatement, type StatementWords } from './statementWords';
import { say, wordMoney, wordShortDate } from './words';

const ROWS_PER_STEP = 400;

/** Some of an account's entries. The first part has its opening balance, and the last its totals. */
function AccountPart({ account, start }: { account: Account; start: number }): VNode {
  const { currency, entries } = account;
  const amount = (minor: number): VNode => <td className="amount">{wordMoney(minor, currency)}</td>;
  const unlessZero = (minor: number): VNode => (minor === 0 ? <td /> : amount(minor));
  const balance = (minor: number): VNode => <td className="amount">{wordBalance(minor, currency)}</td>;
  return (
    <table>
      <thead>
        <tr>
          <th>{say('statement.date')}</th>
          <th className="wide">{say('document.description')}</th>
          <th className="amount">{say('statement.charged')}</th>
          <th className="amount">{say('statement.paid')}</th>
          <th className="amount">{say('statement.balance')}</th>
        </tr>
      </thead>
      <tbody>
        {start === 0 && (
          <tr>
            <td colSpan={4}>{say('statement.opening')}</td>
            {balance(account.openingMinor)}
          </tr>
        )}
        {entries.slice(start, start + ROWS_PER_STEP).map((entry, index) => (
          <tr key={index}>
            <td className="date">{wordShortDate(dateOfDayNumber(entry.day))}</td>
            <Described {...describeEntry(entry)} />
            {unlessZero(entry.chargedMinor)}
            {unlessZero(entry.paidMinor)}
            {balance(entry.balanceMinor)}
          </tr>
        ))}
        {start + ROWS_PER_STEP >= entries.length && (
          <tr className="total">
            <td colSpan={2}>{say('statement.totals')}</td>
            {amount(account.chargedMinor)}
            {amount(account.paidMinor)}
            {balance(account.closingMinor)}
          </tr>
        )}
      </tbody>
    </table>
  );
}

function Summary({ statement, words }: { statement: Statement; words: StatementWords }): VNode {
  return (
    <>
      <Facts
        facts={[
          [say('document.client'), statement.client.fullName],
          [say('statement.balance'), <strong key="standing">{words.standing}</strong>],
          [say('document.howToPay'), words.howToPay && linkedText(words.howToPay)],
        ]}
      />
      {statement.accounts.length === 0 && <p>{say('statement.empty')}</p>}
    </>
  );
}

async function* partsOf(
  { heavy }: SteppedScope,
  statement: Statement,
  words: StatementWords,
): AsyncIterable<VNode> {
  yield <Summary statement={statement} words={words} />;
  for (const account of statement.accounts) {
    if (statement.accounts.length > 1)
      yield <h2>{say('statement.inCurrency', { currency: account.currency })}</h2>;
    for (let start = 0; start === 0 || start < account.entries.length; start += ROWS_PER_STEP)
      yield await heavy(async () => <AccountPart account={account} start={start} />);
  }
}

export function statementPage(scope: SteppedScope, statement: Statement): AsyncIterable<string> {
  const words = wordStatement(statement);
  return printable(words, partsOf(scope, statement, words));
}
