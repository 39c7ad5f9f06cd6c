import { noteFields } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { SubmitButton } from '../forms/SubmitButton';
import { useRecordForm } from '../forms/useRecordForm';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';

interface Props {
  clientId: string;
  appointmentId?: string;
}

function NewNote({ onSaved, ...about }: Props & { onSaved: () => void }): ReactNode {
  const api = useApi();
  const form = useRecordForm({
    record: undefined,
    valuesOf: () => ({ body: '' }),
    schema: noteFields,
    create: (fields) => api('createNote', { ...fields, ...about }),
    update: ({ id, body }, changes) => api('updateNote', { id, body, ...changes }),
    onSaved,
  });
  return (
    <Column gap="sm">
      <TextField label="New note" multiline {...form.text('body')} />
      {form.dirty && <SubmitButton form={form} label="Add note" />}
    </Column>
  );
}

export function NoteComposer(props: Props): ReactNode {
  const [written, setWritten] = useState(0);
  return <NewNote key={written} {...props} onSaved={() => setWritten(written + 1)} />;
}
