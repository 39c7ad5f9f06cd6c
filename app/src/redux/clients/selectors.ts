import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { searchKeyOf, searchMatcher, type Client } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import type { RootState } from '../state';

const keyOf = weakMapMemoize((client: Client) => searchKeyOf(client.fullName, client.phone));

export const selectClientsByName = createSelector([(state: RootState) => state.records.clients], (clients) =>
  sortedBy(Object.values(clients), (client) => keyOf(client).name),
);

export const searchClients = lruMemoize((clients: readonly Client[], query: string): readonly Client[] => {
  if (query.trim() === '') return clients;
  const matches = searchMatcher(query);
  return clients.filter((client) => matches(keyOf(client)));
});

/** Latest visit first. Those without one follow, by name. */
export const selectClientsByLastVisit = createSelector([selectClientsByName], (clients) =>
  sortedBy(clients, ({ lastVisitAt }) => lastVisitAt ?? '', 'desc'),
);

const PHONE_TAIL = 9;

/** Another client with the same name, phone or email. Families share the last two, so this is only a hint. */
export function selectLikelyDuplicate(
  state: RootState,
  typed: { id?: string; fullName: string; phone: string; email: string },
): Client | undefined {
  const { name, phone } = searchKeyOf(typed.fullName, typed.phone);
  const email = typed.email.trim().toLowerCase();
  // The last digits match with or without a country code.
  const tail = phone.length >= 7 ? phone.slice(-PHONE_TAIL) : null;
  return selectClientsByName(state).find(
    (client) =>
      client.id !== typed.id &&
      (keyOf(client).name === name || client.email === email || (tail && keyOf(client).phone.endsWith(tail))),
  );
}
