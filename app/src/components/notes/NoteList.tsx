import type { ProgressNote } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { isQueued, selectNotesOfClient, selectQueuedNotes } from '../../redux/notes/selectors';
import type { QueuedNote } from '../../types/notes';
import { GrowingList } from '../ui/GrowingList';
import { EditNoteButton } from './EditNoteButton';
import { NoteRow } from './NoteRow';
import { QueuedNoteRow } from './QueuedNoteRow';

/** A client's notes, newest first. One that is waiting to be sent stands in for the server's copy of it. */
export function useNotesOf(clientId: string): (ProgressNote | QueuedNote)[] {
  const notes = useAppSelector((state) => selectNotesOfClient(state, clientId));
  const queued = useAppSelector(selectQueuedNotes).filter((note) => note.clientId === clientId);
  return [...queued, ...notes.filter(({ id }) => !queued.some((note) => note.id === id))];
}

export function NoteList({ notes }: { notes: (ProgressNote | QueuedNote)[] }): ReactNode {
  return (
    <GrowingList
      items={notes}
      renderItem={(note) =>
        isQueued(note) ? (
          <QueuedNoteRow key={note.id} note={note} />
        ) : (
          <NoteRow key={note.id} note={note} aside={<EditNoteButton note={note} />} />
        )
      }
    />
  );
}
