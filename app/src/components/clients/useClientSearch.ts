import type { Client } from '@wellness/core';
import { useDeferredValue, useState } from 'react';
import { searchClients, selectArchivedClients } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectCountry } from '../../redux/practice/selectors';

interface ClientSearch {
  found: readonly Client[];
  /** The props that bind a `SearchBox`. */
  box: { label: string; value: string; onChangeText: (text: string) => void };
}

/** Deferring, unlike a debounce, adds no wait: the list follows as soon as the typed letter has been drawn. */
export function useClientSearch(clients: readonly Client[]): ClientSearch {
  const [query, setQuery] = useState('');
  const country = useAppSelector(selectCountry);
  const archived = useAppSelector(selectArchivedClients);
  return {
    found: searchClients(clients, archived, useDeferredValue(query), country),
    box: { label: 'Search by name or phone', value: query, onChangeText: setQuery },
  };
}
