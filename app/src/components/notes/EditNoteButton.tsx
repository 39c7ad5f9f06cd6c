import { useNavigation } from '@react-navigation/native';
import type { ProgressNote } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector, useOffline } from '../../redux/hooks';
import { isQueued } from '../../redux/notes/selectors';
import type { QueuedNote } from '../../types/notes';
import { Button, IconButton } from '../ui/Button';

export function EditNoteButton({ note }: { note: ProgressNote | QueuedNote }): ReactNode {
  const navigation = useNavigation();
  const offline = useOffline();
  const unfinished = useAppSelector((state) => !!state.corrections[note.id]);
  const edit = (): void => navigation.navigate('EditNote', { id: note.id });
  return unfinished ? (
    <Button label="Finish correction" icon="edit-2" variant="plain" onPress={edit} />
  ) : (
    <IconButton
      label={isQueued(note) ? 'Edit pending note' : 'Edit note'}
      icon="edit-2"
      disabled={offline && !isQueued(note)}
      onPress={edit}
    />
  );
}
