import { createSelector } from '@reduxjs/toolkit';
import { dateAt, packUseFault, type Appointment, type Payment, type PaymentMethod } from '@wellness/core';
import maxBy from 'lodash/maxBy';
import { owedFor, type Payable } from '../../../utils/money/payable';
import type { VisitAccount } from '../../../utils/money/visitAccount';
import { sortedBy } from '../../../utils/sortedBy';
import { selectTimeZone } from '../../practice/selectors';
import type { RootState } from '../../state';
import { rowsOf } from '../../sync/records';

const selectPayments = (state: RootState): readonly Payment[] => rowsOf(state.records.payments);
const idOf = (_: RootState, id: string | null): string | null => id;

/** The payments and refunds of a visit or a pack that this device holds, voided ones too. Oldest first. */
export const selectPaymentsFor = createSelector([selectPayments, idOf], (payments, id) =>
  payments
    .filter(({ appointmentId, packId }) => (appointmentId ?? packId) === id)
    .sort((a, b) => a.receiptNumber - b.receiptNumber),
);

/** A tip says little of how someone pays. */
export const standsAsPaid = ({ voidedAt, amountMinor }: Payment): boolean => !voidedAt && amountMinor > 0;

export const selectLatestMethod = createSelector(
  [selectPayments, idOf],
  (payments, clientId): PaymentMethod | undefined =>
    maxBy(
      payments.filter((each) => each.clientId === clientId && standsAsPaid(each)),
      'receiptNumber',
    )?.method,
);

/** The one that expires first comes first, and then the oldest. */
const selectPacksToUse = createSelector([(state: RootState) => state.records.packs, idOf], (packs, id) =>
  sortedBy(
    rowsOf(packs).filter(({ clientId }) => clientId === id),
    ({ expiresOn, createdAt }) => `${expiresOn ?? '9999'} ${createdAt}`,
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
  const others = selectPacksToUse(state, visit.clientId ?? '').filter(
    (pack) => pack !== inUse && pack.visitsLeft > 0 && !packUseFault({ ...pack, expiresOn: null }, use),
  );
  return {
    visit,
    otherOwedMinor: selectOwedBesides(state, visit),
    packs: [...(inUse ? [inUse] : []), ...others.filter((pack) => !packUseFault(pack, use))],
    expiredPacks: others.filter((pack) => packUseFault(pack, use)),
  };
}
