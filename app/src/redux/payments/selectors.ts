import { createSelector } from '@reduxjs/toolkit';
import { dateAt, packUseFault, type Appointment, type Payment, type PaymentMethod } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { owedFor, type Payable } from '../../utils/payments/payable';
import type { VisitAccount } from '../../utils/payments/visitAccount';
import { sortedBy } from '../../utils/sortedBy';
import { selectTimeZone } from '../practice/selectors';
import type { RootState } from '../state';

const selectPayments = createSelector([(state: RootState) => state.records.payments], Object.values<Payment>);

const selectPaymentsByItem = createSelector([selectPayments], (payments) =>
  groupBy(payments, ({ appointmentId, packId }) => appointmentId ?? packId),
);

/** The payments and refunds of a visit or a pack that this device holds, voided ones too. Oldest first. */
export const selectPaymentsFor = createSelector(
  [(state: RootState, id: string) => selectPaymentsByItem(state)[id]],
  (payments = []) => [...payments].sort((a, b) => a.receiptNumber - b.receiptNumber),
);

/** A tip says little of how someone pays. */
export const standsAsPaid = ({ voidedAt, amountMinor }: Payment): boolean => !voidedAt && amountMinor > 0;

const selectLatestByClient = createSelector([selectPayments], (payments) => {
  const latest = new Map<string | null, Payment>();
  for (const payment of payments.filter(standsAsPaid))
    if (payment.receiptNumber > (latest.get(payment.clientId)?.receiptNumber ?? 0))
      latest.set(payment.clientId, payment);
  return latest;
});

export function selectLatestMethod(state: RootState, clientId: string | null): PaymentMethod | undefined {
  return selectLatestByClient(state).get(clientId)?.method;
}

/** The one that expires first comes first, and then the oldest. */
const selectPacksByClient = createSelector([(state: RootState) => state.records.packs], (packs) =>
  groupBy(
    sortedBy(Object.values(packs), ({ expiresOn, createdAt }) => `${expiresOn ?? '9999'} ${createdAt}`),
    'clientId',
  ),
);

/** What the client owes apart from this visit or pack, in its currency. Negative is credit. */
export function selectOwedBesides({ records }: RootState, item: Payable): number {
  const client = records.clients[item.clientId ?? ''];
  if (!client) return 0;
  return (client.balances.find(({ currency }) => currency === item.currency)?.owedMinor ?? 0) - owedFor(item);
}

/** Compare results with `isEqual`. */
export function selectAccountOf(state: RootState, visit: Appointment): VisitAccount {
  const use = { ...visit, date: dateAt(Date.parse(visit.startsAt), selectTimeZone(state)) };
  const inUse = state.records.packs[visit.packId ?? ''];
  const others = (selectPacksByClient(state)[visit.clientId ?? ''] ?? []).filter(
    (pack) => pack !== inUse && pack.visitsLeft > 0 && !packUseFault({ ...pack, expiresOn: null }, use),
  );
  return {
    visit,
    otherOwedMinor: selectOwedBesides(state, visit),
    packs: [...(inUse ? [inUse] : []), ...others.filter((pack) => !packUseFault(pack, use))],
    expiredPacks: others.filter((pack) => packUseFault(pack, use)),
  };
}
