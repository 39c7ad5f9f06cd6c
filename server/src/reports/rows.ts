import { paymentPasses, type DayRange, type PaymentFilter } from '@wellness/core';
import type { Position } from '../base/database/paging';
import type { SignedInCall } from '../base/http/handler';
import { payments, type PaymentRow } from '../money/payments';
import { batchesOf, dayNumbersOf } from './batches';

/** Rows are sifted after they are read. A query for a rare kind could run through the whole range in one step. */
export async function* sifted<Row>(
  batches: AsyncIterable<Row[]>,
  passes: (row: Row) => boolean,
): AsyncGenerator<Row[]> {
  for await (const rows of batches) yield rows.filter(passes);
}

export function paymentsMatching(
  call: SignedInCall,
  filter: Partial<DayRange> & PaymentFilter,
  after?: Position,
): AsyncGenerator<PaymentRow[]> {
  const batches = batchesOf(call, payments.select(call), 'paidDay', dayNumbersOf(filter), after);
  return sifted(batches, (payment) => paymentPasses(payment, filter));
}
