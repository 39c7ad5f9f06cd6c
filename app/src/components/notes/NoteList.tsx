import { useNavigation } from '@react-navigation/native';
import type { ProgressNote } from '@wellness/core';
import type { ReactNode } from 'react';
import { isQueued } from '../../redux/notes/selectors';
import type { AnyNote } from '../../types/notes';
import { Button } from '../ui/Button';
import { GrowingList } from '../ui/GrowingList';
import { Row } from '../ui/Layout';
import { EditNoteButton } from './EditNoteButton';
import { NoteRow } from './NoteRow';
import { QueuedNoteRow } from './QueuedNoteRow';

function SavedNoteRow({ note }: { note: ProgressNote }): ReactNode {
  const navigation = useNavigation();
  const aside = (
    <Row gap="xxs">
      {note.editedAt && (
        <Button
          label="Edited"
          fullLabel="Edited: show earlier versions"
          variant="plain"
          onPress={() => navigation.navigate('NoteHistory', { id: note.id })}
        />
      )}
      <EditNoteButton note={note} />
    </Row>
  );
  return <NoteRow note={note} aside={aside} />;
}

export function NoteList({ notes, first }: { notes: AnyNote[]; first?: number }): ReactNode {
  return (
    <GrowingList
      items={notes}
      first={first}
      renderItem={(note) =>
        isQueued(note) ? (
          <QueuedNoteRow key={note.id} note={note} />
        ) : (
          <SavedNoteRow key={note.id} note={note} />
        )
      }
    />
  );
}
