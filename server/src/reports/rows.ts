import {
  paymentPasses,
  visitPasses,
  type DayRange,
  type PaymentFilter,
  type VisitFilter,
} from '@wellness/core';
import type { Position } from '../base/database/paging';
import type { SignedInCall } from '../base/http/handler';
import { payments, type PaymentRow } from '../money/payments';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { batchesOf, dayNumbersOf, instantsOf } from './batches';

// Rows are sifted after they are read. A query for a rare kind could run through the whole range in one step.

export async function* paymentsMatching(
  call: SignedInCall,
  filter: Partial<DayRange> & PaymentFilter,
  after?: Position,
): AsyncGenerator<PaymentRow[]> {
  for await (const rows of batchesOf(call, payments.select(call), 'paidDay', dayNumbersOf(filter), after))
    yield rows.filter((payment) => paymentPasses(payment, filter));
}

export async function* visitsMatching(
  call: SignedInCall,
  filter: Partial<DayRange> & VisitFilter,
  timeZone: string,
  after?: Position,
): AsyncGenerator<AppointmentRow[]> {
  const span = instantsOf(filter, timeZone);
  for await (const rows of batchesOf(call, appointments.select(call), 'startsAt', span, after))
    yield rows.filter((visit) => visitPasses(visit, filter));
}
