import { noteFields } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { typeDraft, writeNote } from '../../redux/notes/thunks';
import { ActionButton } from '../forms/ActionButton';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';

/** The text lives in the store and on the device, not in a form, so leaving or restarting loses nothing. */
export function NoteComposer({
  clientId,
  appointmentId,
}: {
  clientId: string;
  appointmentId?: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.unsent.drafts[clientId] ?? '');
  const { data, error } = draft.trim() === '' ? {} : noteFields.safeParse({ body: draft });
  return (
    <Column gap="sm">
      <TextField
        label="New note"
        multiline
        value={draft}
        error={error?.issues[0]?.message}
        onChangeText={(text) => dispatch(typeDraft(clientId, text))}
      />
      {data && (
        <ActionButton
          label="Add note"
          worksOffline
          action={() => dispatch(writeNote({ clientId, appointmentId, ...data }))}
        />
      )}
    </Column>
  );
}
