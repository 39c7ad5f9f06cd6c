import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { canonicalEmail, samePhoneAs, searchKeyOf, searchMatcher, type Client } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import { selectOpenAppointments } from '../appointments/selectors';
import { selectCountry } from '../practice/selectors';
import type { RootState } from '../state';

const keyOf = weakMapMemoize((client: Client) => searchKeyOf(client.fullName, client.phone));

export const selectClientsByName = createSelector([(state: RootState) => state.records.clients], (clients) =>
  sortedBy(Object.values(clients), (client) => keyOf(client).name),
);

export const searchClients = lruMemoize(
  (clients: readonly Client[], query: string, country: string | null): readonly Client[] => {
    if (query.trim() === '') return clients;
    const matches = searchMatcher(query, country);
    return clients.filter((client) => matches(keyOf(client), client.email));
  },
);

/** Latest visit first. Those without one follow, by name. */
export const selectClientsByLastVisit = createSelector([selectClientsByName], (clients) =>
  sortedBy(clients, ({ lastVisitAt }) => lastVisitAt ?? '', 'desc'),
);

/** When the latest visit began that is still only confirmed, if that is after the last completed one. */
export function selectUnmarkedVisitAt(state: RootState, client: Client, nowIso: string): string | undefined {
  const startsAt = selectOpenAppointments(state).findLast(
    (visit) => visit.clientId === client.id && visit.status === 'confirmed' && visit.startsAt <= nowIso,
  )?.startsAt;
  return startsAt && startsAt > (client.lastVisitAt ?? '') ? startsAt : undefined;
}

/** Another client with the same name, phone or email. Families share the last two, so this is only a hint. */
export function selectLikelyDuplicate(
  state: RootState,
  typed: { id?: string; fullName: string; phone: string; email: string },
): Client | undefined {
  const { name, phone } = searchKeyOf(typed.fullName, typed.phone);
  const email = canonicalEmail(typed.email);
  const isSamePhone = samePhoneAs(phone, selectCountry(state));
  return selectClientsByName(state).find(
    (client) =>
      client.id !== typed.id &&
      (keyOf(client).name === name || client.email === email || isSamePhone(keyOf(client).phone)),
  );
}
