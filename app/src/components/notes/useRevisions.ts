import type { NoteRevision } from '@wellness/core';
import { useEffect, useState } from 'react';
import { callApi } from '../../redux/api';
import { useAppDispatch, useOffline } from '../../redux/hooks';

type Revisions = { items?: NoteRevision[]; failure?: string };

/** A device keeps no revisions. They are fetched again after a correction, and when the signal returns. */
export function useRevisions(id: string, version: number): Revisions & { retry: () => void } {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const [tries, setTries] = useState(0);
  const [answer, setAnswer] = useState<Revisions & { version?: number }>({});
  useEffect(() => {
    if (offline) return undefined;
    let current = true;
    dispatch(callApi('listNoteRevisions', { id })).then(
      ({ items }) => current && setAnswer({ items, version }),
      ({ message }: Error) => current && setAnswer({ failure: message, version }),
    );
    return () => void (current = false);
  }, [dispatch, id, version, offline, tries]);
  return { ...(answer.version === version && answer), retry: () => setTries(tries + 1) };
}
