import { useAppSelector } from '../../redux/hooks';
import { selectSavedNotesOf } from '../../redux/notes/selectors';
import { useHistory, type HistoryStatus } from '../../redux/sync/history';

/** Loads the notes of a client that the cache lacks. */
export function useOlderNotes(clientId: string, wanted = true): HistoryStatus {
  const lacksSome = useAppSelector(
    (state) => selectSavedNotesOf(state, clientId).length < (state.records.clients[clientId]?.noteCount ?? 0),
  );
  return useHistory('listNotes', wanted && lacksSome && { clientId });
}
