import { createSelector } from '@reduxjs/toolkit';
import { owedForVisit, type Pack } from '@wellness/core';
import takeRightWhile from 'lodash/takeRightWhile';
import uniqBy from 'lodash/uniqBy';
import { sortedBy } from '../../../utils/sortedBy';
import { selectAppointmentsOfClient } from '../../appointments/selectors';
import { selectCurrency } from '../../practice/selectors';
import type { RootState } from '../../state';
import { rowsOf } from '../../sync/records';

const PACKS_OFFERED_AGAIN = 4;

const idOf = (_: RootState, id: string): string => id;

const selectPacks = (state: RootState): readonly Pack[] => rowsOf(state.records.packs);

const newestFirst = (packs: readonly Pack[]): Pack[] =>
  sortedBy(packs, ({ createdAt }) => createdAt).reverse();

export const selectPacksOfClient = createSelector([selectPacks, idOf], (packs, id) =>
  newestFirst(packs.filter(({ clientId }) => clientId === id)),
);

/** The kinds of pack that were sold last, to sell again. One that was edited or refunded is no model. */
export const selectUsualPacks = createSelector([selectPacks, selectCurrency], (packs, currency): Pack[] =>
  uniqBy(
    newestFirst(packs).filter(
      (pack) => pack.name && pack.version === 1 && !pack.opening && pack.currency === currency,
    ),
    'name',
  ).slice(0, PACKS_OFFERED_AGAIN),
);

/** Newest first. */
export const selectPaymentsOfClient = createSelector(
  [(state: RootState) => state.records.payments, idOf],
  (payments, id) =>
    rowsOf(payments)
      .filter(({ clientId }) => clientId === id)
      .sort((a, b) => b.paidOn.localeCompare(a.paidOn) || b.receiptNumber - a.receiptNumber),
);

/** The latest visits that account for a client's balance. Older debts and credit have evened each other out. */
export const selectUnsettledVisits = createSelector(
  [selectAppointmentsOfClient, (state: RootState, id: string) => state.records.clients[id]?.balances],
  (visits, balances = []) =>
    balances.flatMap(({ currency, owedMinor }) => {
      const sign = Math.sign(owedMinor);
      let left = Math.abs(owedMinor);
      return takeRightWhile(
        visits.filter((visit) => visit.currency === currency && sign * owedForVisit(visit) > 0),
        (visit) => {
          const isNeeded = left > 0;
          left -= sign * owedForVisit(visit);
          return isNeeded;
        },
      );
    }),
);
