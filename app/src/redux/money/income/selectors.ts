import { createSelector } from '@reduxjs/toolkit';
import {
  isoOf,
  lengthInDays,
  paymentPasses,
  spanOfDays,
  visitPasses,
  type Balance,
  type Client,
  type DayRange,
  type Payment,
  type PaymentFilter,
  type VisitFilter,
} from '@wellness/core';
import type { DayEntry } from '../../../utils/schedule/classEntries';
import { sortedBy } from '../../../utils/sortedBy';
import { selectClassEntries } from '../../classes/selectors';
import { selectTimeZone } from '../../practice/selectors';
import type { RootState } from '../../state';
import { rowsOf } from '../../sync/records';

export function selectTaxYearStart({ records, session }: RootState): string {
  return records.paymentSettings[session.practitionerId ?? '']?.taxYearStart ?? '01-01';
}

export interface ClientBalance extends Balance {
  client: Client;
}

const selectClients = (state: RootState): RootState['records']['clients'] => state.records.clients;

/** The largest debt first, and credit last. */
export const selectBalances = createSelector([selectClients], (clients): ClientBalance[] =>
  rowsOf(clients)
    .flatMap((client) => client.balances.map((balance) => ({ ...balance, client })))
    .sort((a, b) => b.owedMinor - a.owedMinor),
);

const selectHasPaymentsOrPacks = ({ records }: RootState): boolean =>
  rowsOf(records.payments).length > 0 || rowsOf(records.packs).length > 0;

/** A device keeps each client's latest payment, however old. */
export const selectRecordsMoney = (state: RootState): boolean =>
  selectHasPaymentsOrPacks(state) || selectBalances(state).length > 0;

export const selectHasHadVisits = createSelector([selectClients], (clients) =>
  rowsOf(clients).some(({ lastVisitAt }) => lastVisitAt),
);

/** Latest first. */
export const selectPaymentsMatching = createSelector(
  [(state: RootState) => state.records.payments, (_: RootState, filter: DayRange & PaymentFilter) => filter],
  (payments, filter): Payment[] =>
    rowsOf(payments)
      .filter(
        (payment) =>
          payment.paidOn >= filter.from && payment.paidOn <= filter.to && paymentPasses(payment, filter),
      )
      .sort((a, b) =>
        a.paidOn === b.paidOn ? b.receiptNumber - a.receiptNumber : a.paidOn < b.paidOn ? 1 : -1,
      ),
);

/** Latest first. Booked time lists a class once, and any other figure lists its seats. */
export const selectVisitsMatching = createSelector(
  [
    (state: RootState) => state.records.appointments,
    selectClassEntries,
    selectTimeZone,
    (_: RootState, filter: DayRange & VisitFilter) => filter,
  ],
  (appointments, classes, timeZone, filter): DayEntry[] => {
    const { start, end } = spanOfDays(filter.from, lengthInDays(filter), timeZone);
    const [from, to] = [isoOf(start), isoOf(end)];
    const visits = Object.values(appointments).filter((visit) => visitPasses(visit, filter));
    const candidates: DayEntry[] =
      filter.status === 'booked'
        ? [
            ...visits.filter(({ classId }) => !classId),
            ...classes.filter((entry) => visitPasses(entry, filter)),
          ]
        : visits;
    const within = candidates.filter(({ startsAt }) => startsAt >= from && startsAt < to);
    return sortedBy(within, ({ startsAt }) => startsAt, 'desc');
  },
);
