import { createSelector } from '@reduxjs/toolkit';
import type { Appointment, Pack } from '@wellness/core';
import { hasMoney } from '../../../utils/money/charges';
import type { How } from '../../../utils/money/settlement';
import { costOf, dueOf, type VisitAccount } from '../../../utils/money/visitAccount';
import { selectVisitBefore } from '../../appointments/selectors';
import type { RootState } from '../../state';
import { selectLatestMethod, selectPaymentsFor, standsAsPaid } from './selectors';

function selectHowItWasPaid(state: RootState, visit: Appointment): How | undefined {
  if (!hasMoney(visit)) return 'nothing';
  const first = selectPaymentsFor(state, visit.id).find(standsAsPaid);
  if (first) return first.visitOn && first.paidOn > first.visitOn ? 'owes' : first.method;
  // Once a pack has run out, how it was paid for is no sign that money is handed over today.
  if (visit.packId) return 'owes';
  // Credit or a free visit says nothing of how they pay otherwise.
  return undefined;
}

/** What is already settled comes first, then a pack, and then whatever the client did last time. */
export function selectUsualHow(state: RootState, account: VisitAccount): How {
  const { visit, packs } = account;
  if (visit.packId || (packs.length > 0 && !hasMoney(visit) && visit.priceMinor > 0)) return 'pack';
  if (visit.paidMinor >= costOf(visit)) return 'nothing';
  if (dueOf(account) === 0) return 'owes';
  const before = selectVisitBefore(state, visit);
  const leftOwing = before && account.otherOwedMinor > 0 && before.paidMinor === 0 && !!before.chargeMinor;
  const usual = leftOwing
    ? 'owes'
    : ((before && selectHowItWasPaid(state, before)) ??
      selectLatestMethod(state, visit.clientId) ??
      'nothing');
  return usual === 'nothing' && hasMoney(visit) ? 'owes' : usual;
}

/** The pack that paid for the client's last visit, if that used it up and they have no other. */
export function selectUsedUpPack(state: RootState, { visit, packs }: VisitAccount): Pack | undefined {
  const pack = state.records.packs[selectVisitBefore(state, visit)?.packId ?? ''];
  return pack?.visitsLeft === 0 && packs.length === 0 ? pack : undefined;
}

const selectPaidServiceIds = createSelector(
  [(state: RootState) => state.records.appointments],
  (visits) => new Set(Object.values(visits).flatMap((visit) => (hasMoney(visit) ? visit.serviceId : []))),
);

export const selectTakesPaymentFor = (state: RootState, serviceId: string): boolean =>
  selectPaidServiceIds(state).has(serviceId);
