import type { VNode } from 'preact';
import type { PaymentRow } from '../money/payments';
import { Described, Facts, printable } from './printable';
import { wordReceipt, type ReceiptWords } from './receiptWords';
import { say } from './words';

function Receipt({ warning, facts, lines }: ReceiptWords): VNode {
  return (
    <>
      {warning && <p className="warning">{warning}</p>}
      {/* As an element, a blanked name keeps its line. */}
      <Facts facts={facts.map(([label, text]) => [label, <span key={label}>{text}</span>])} />
      <table>
        <thead>
          <tr>
            <th>{say('document.description')}</th>
            <th className="amount">{say('receipt.amount')}</th>
          </tr>
        </thead>
        <tbody>
          {lines.map((line, index) => (
            <tr key={index} className={line.isTotal ? 'total' : undefined}>
              <Described {...line} />
              <td className="amount">{line.amount}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}

export function receiptPage(payment: PaymentRow): AsyncIterable<string> {
  const words = wordReceipt(payment);
  return printable(words, [<Receipt key="receipt" {...words} />]);
}
