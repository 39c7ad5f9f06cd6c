import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { canonicalEmail, samePhoneAs, searchKeyOf, searchMatcher, type Client } from '@wellness/core';
import { sortedBy } from '../../utils/sortedBy';
import { selectOpenAppointments } from '../appointments/selectors';
import { selectCountry } from '../practice/selectors';
import type { RootState } from '../state';
import { rowsOf } from '../sync/records';
import { selectRemainingClientId } from './remainingClient';

const keyOf = weakMapMemoize((client: Client) => searchKeyOf(client.fullName, client.phone));

export const selectAllClients = (state: RootState): readonly Client[] => rowsOf(state.records.clients);

const byName = (isArchived: boolean) =>
  createSelector([selectAllClients], (clients) =>
    sortedBy(
      clients.filter(({ archived }) => !!archived === isArchived),
      (client) => keyOf(client).name,
    ),
  );

/** Clients in order of name, without the archived ones. */
export const selectClientsByName = byName(false);
export const selectArchivedClients = byName(true);

/** The archived are searched only when nobody else matches, so that one who comes back is not added twice. */
export const searchClients = lruMemoize(
  (
    clients: readonly Client[],
    archived: readonly Client[],
    query: string,
    country: string | null,
  ): readonly Client[] => {
    if (query.trim() === '') return clients;
    const matches = searchMatcher(query, country);
    const isMatch = (client: Client): boolean => matches(keyOf(client), client.email);
    const found = clients.filter(isMatch);
    return found.length > 0 ? found : archived.filter(isMatch);
  },
);

export function selectRemainingClient(state: RootState, id: string): Client | undefined {
  return state.records.clients[selectRemainingClientId(state, id)];
}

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
  const isAlike = (client: Client): boolean =>
    client.id !== typed.id &&
    (keyOf(client).name === name || client.email === email || isSamePhone(keyOf(client).phone));
  return selectClientsByName(state).find(isAlike) ?? selectArchivedClients(state).find(isAlike);
}
