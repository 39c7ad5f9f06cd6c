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
