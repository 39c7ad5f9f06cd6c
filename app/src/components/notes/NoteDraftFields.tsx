import { fieldErrorsOf } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDraft } from '../../redux/notes/selectors';
import { typeDraft } from '../../redux/notes/thunks';
import { hasContent, typedNoteSchema } from '../../utils/notes/typedNote';
import { NoteFields } from './NoteFields';

interface Props {
  clientId: string;
  label: string;
  action?: ReactNode;
}

/** The draft lives in the store and on the device, not in a form, so leaving or restarting loses nothing. */
export function NoteDraftFields({ clientId, ...props }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, clientId));
  const error = hasContent(draft) && typedNoteSchema.safeParse(draft).error;
  const errors = error ? fieldErrorsOf(error) : {};
  return (
    <NoteFields
      {...props}
      clientId={clientId}
      typed={draft}
      errorOf={(field) => errors[field]}
      onChange={({ body, measures }) => dispatch(typeDraft(clientId, body ?? draft.body, measures))}
    />
  );
}
