import { useNavigation } from '@react-navigation/native';
import type { Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector, useOffline } from '../../redux/hooks';
import { selectNotesOfClient, selectQueuedNotes } from '../../redux/notes/selectors';
import { useHistory } from '../../redux/sync/history';
import { HistoryNotice } from '../frame/HistoryNotice';
import { IconButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { NoteComposer } from './NoteComposer';
import { NoteRow } from './NoteRow';
import { QueuedNoteRow } from './QueuedNoteRow';

interface Props {
  client: Client;
  /** On an appointment, only the latest note is shown, and a new one is linked to it. */
  appointmentId?: string;
}

export function NotesTimeline({ client, appointmentId }: Props): ReactNode {
  const navigation = useNavigation();
  const notes = useAppSelector((state) => selectNotesOfClient(state, client.id));
  const queued = useAppSelector(selectQueuedNotes).filter(({ clientId }) => clientId === client.id);
  const offline = useOffline();
  const history = useHistory(
    'listNotes',
    !appointmentId && notes.length < client.noteCount && { clientId: client.id },
  );
  return (
    <Section title={appointmentId ? 'Latest progress note' : 'Progress notes'}>
      {!appointmentId && <NoteComposer clientId={client.id} />}
      <GrowingList
        items={[...queued, ...(appointmentId ? notes.slice(0, 1) : notes)]}
        renderItem={(note) =>
          'clientName' in note ? (
            <QueuedNoteRow key={note.id} note={note} />
          ) : (
            <NoteRow
              key={note.id}
              note={note}
              aside={
                <IconButton
                  label="Edit note"
                  icon="edit-2"
                  disabled={offline}
                  onPress={() => navigation.navigate('EditNote', { id: note.id })}
                />
              }
            />
          )
        }
      />
      {appointmentId && <NoteComposer clientId={client.id} appointmentId={appointmentId} />}
      <HistoryNotice status={history} noun="notes" />
    </Section>
  );
}
