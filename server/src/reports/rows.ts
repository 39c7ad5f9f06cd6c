import { AMOUNT_IN, type DayRange, type PaymentFilter, type VisitFilter } from '@wellness/core';
import type { Position } from '../base/database/paging';
import type { SignedInCall } from '../base/http/handler';
import { payments, type PaymentRow } from '../money/payments';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { batchesOf, dayNumbersOf, instantsOf } from './batches';

// Rows are sifted after they are read. A query for a rare kind could run through the whole range in one step.

function passes(payment: PaymentRow, { part, currency, method, service, pack }: PaymentFilter): boolean {
  return (
    (!part || (payment.voidedAt === null && AMOUNT_IN[part](payment) !== 0)) &&
    (!currency || payment.currency === currency) &&
    (!method || payment.method === method) &&
    (!service || (!payment.packId && payment.item === service)) &&
    (!pack || (!!payment.packId && payment.item === pack))
  );
}

export async function* paymentsMatching(
  call: SignedInCall,
  filter: Partial<DayRange> & PaymentFilter,
  after?: Position,
): AsyncGenerator<PaymentRow[]> {
  for await (const rows of batchesOf(call, payments.select(call), 'paidDay', dayNumbersOf(filter), after))
    yield rows.filter((payment) => passes(payment, filter));
}

export async function* visitsMatching(
  call: SignedInCall,
  { status: sought, ...range }: Partial<DayRange> & VisitFilter,
  timeZone: string,
  after?: Position,
): AsyncGenerator<AppointmentRow[]> {
  const span = instantsOf(range, timeZone);
  for await (const rows of batchesOf(call, appointments.select(call), 'startsAt', span, after))
    yield rows.filter(
      ({ status }) => !sought || (sought === 'booked' ? status !== 'cancelled' : status === sought),
    );
}
