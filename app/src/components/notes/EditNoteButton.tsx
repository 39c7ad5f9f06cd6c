import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector, useOffline } from '../../redux/hooks';
import { isQueued } from '../../redux/notes/selectors';
import type { AnyNote } from '../../types/notes';
import { Button, IconButton } from '../ui/Button';

export function EditNoteButton({ note }: { note: AnyNote }): ReactNode {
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
