import { createSelector } from '@reduxjs/toolkit';
import {
  dateAt,
  owedForVisit,
  packUseFault,
  type Appointment,
  type Payment,
  type PaymentMethod,
} from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { isRefund } from '../../utils/format/payments';
import type { VisitAccount } from '../../utils/payments/visitAccount';
import { sortedBy } from '../../utils/sortedBy';
import { selectTimeZone } from '../practice/selectors';
import type { RootState } from '../state';

const NONE: never[] = [];

const selectPaymentsInOrder = createSelector([(state: RootState) => state.records.payments], (payments) =>
  Object.values(payments).sort((a, b) => a.receiptNumber - b.receiptNumber),
);

const selectPaymentsByItem = createSelector([selectPaymentsInOrder], (payments) =>
  groupBy(payments, ({ appointmentId, packId }) => appointmentId ?? packId),
);

/** The payments and refunds of a visit or a pack that this device holds, voided ones too. Oldest first. */
export function selectPaymentsFor(state: RootState, id: string): Payment[] {
  return selectPaymentsByItem(state)[id] ?? NONE;
}

export const standsAsPaid = (payment: Payment): boolean => !payment.voidedAt && !isRefund(payment);

export function selectLatestMethod(state: RootState, clientId: string | null): PaymentMethod | undefined {
  return selectPaymentsInOrder(state).findLast(
    (payment) => payment.clientId === clientId && standsAsPaid(payment),
  )?.method;
}

/** The one that expires first comes first, and then the oldest. */
const selectPacksByClient = createSelector([(state: RootState) => state.records.packs], (packs) =>
  groupBy(
    sortedBy(Object.values(packs), ({ expiresOn, createdAt }) => `${expiresOn ?? '9999'} ${createdAt}`),
    'clientId',
  ),
);

/** Compare results with `isEqual`. */
export function selectAccountOf(state: RootState, visit: Appointment): VisitAccount {
  const { clientId, currency } = visit;
  const balance = state.records.clients[clientId ?? '']?.balances.find((each) => each.currency === currency);
  const use = { ...visit, date: dateAt(Date.parse(visit.startsAt), selectTimeZone(state)) };
  const inUse = state.records.packs[visit.packId ?? ''];
  const others = (selectPacksByClient(state)[clientId ?? ''] ?? []).filter(
    (pack) => pack !== inUse && pack.visitsLeft > 0 && !packUseFault({ ...pack, expiresOn: null }, use),
  );
  return {
    visit,
    otherOwedMinor: clientId ? (balance?.owedMinor ?? 0) - owedForVisit(visit) : 0,
    packs: [...(inUse ? [inUse] : []), ...others.filter((pack) => !packUseFault(pack, use))],
    expiredPacks: others.filter((pack) => packUseFault(pack, use)),
  };
}
