import { noteFields, type ProgressNote } from '@wellness/core';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { ApiFailure } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { newId } from '../../utils/device/newId';
import { FormScreen } from '../forms/FormScreen';
import { RemoveButton } from '../forms/RemoveButton';
import { useRecordForm } from '../forms/useRecordForm';
import { MissingScreen } from '../frame/screens';
import { TextField } from '../ui/TextField';

function NoteEditor({ note, onSaved }: { note: ProgressNote; onSaved: () => void }): ReactNode {
  const api = useApi();
  const [replacementId] = useState(() => newId());
  const form = useRecordForm({
    record: note,
    valuesOf: (stored) => ({ body: stored?.body ?? '' }),
    schema: noteFields,
    create: (fields) => api('createNote', { ...note, ...fields }),
    update: ({ id, version, body }, changes) =>
      api('updateNote', { id, version, body, ...changes }).catch((failure: ApiFailure) => {
        if (failure.code !== 'not_found') throw failure;
        // Another device deleted it meanwhile. What was typed here is kept, as a new note.
        return api('createNote', { ...note, ...changes, id: replacementId });
      }),
    reload: (id) => api('getNote', { id }),
    onSaved,
  });
  return (
    <FormScreen title="Edit note" form={form} submitLabel="Save">
      <TextField label="Note" required multiline numberOfLines={12} {...form.text('body')} />
      <RemoveButton
        label="Delete note"
        question={{ title: 'Delete this note?', message: 'This cannot be undone.' }}
        remove={() => api('deleteNote', { id: note.id })}
      />
    </FormScreen>
  );
}

export function EditNoteScreen({ navigation, route }: ScreenProps<'EditNote'>): ReactNode {
  // As it was when opened, so that its deletion elsewhere does not take the form away.
  const [note] = useState(useAppSelector((state) => state.records.progressNotes[route.params.id]));
  return note ? (
    <NoteEditor note={note} onSaved={() => navigation.goBack()} />
  ) : (
    <MissingScreen noun="note" />
  );
}
