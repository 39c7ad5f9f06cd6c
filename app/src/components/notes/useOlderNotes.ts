import type { Client } from '@wellness/core';
import { useAppSelector } from '../../redux/hooks';
import { selectNotesOfClient } from '../../redux/notes/selectors';
import { useHistory, type HistoryStatus } from '../../redux/sync/history';

/** Loads the notes of a client that the cache lacks. */
export function useOlderNotes({ id: clientId, noteCount }: Client, wanted = true): HistoryStatus {
  const cached = useAppSelector((state) => selectNotesOfClient(state, clientId).length);
  return useHistory('listNotes', wanted && cached < noteCount && { clientId });
}
