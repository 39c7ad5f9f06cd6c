import { fieldErrorsOf } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDraft } from '../../redux/notes/selectors';
import { typeDraft } from '../../redux/notes/thunks';
import type { NoteSubject } from '../../types/notes';
import { hasContent, isUntouched, typedNoteSchema } from '../../utils/notes/typedNote';
import { NoteFields } from './NoteFields';

interface Props {
  subject: NoteSubject;
  label: string;
  action?: ReactNode;
}

/** The draft lives in the store and on the device, not in a form, so leaving or restarting loses nothing. */
export function NoteDraftFields({ subject, ...props }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, subject));
  const error = hasContent(draft) && typedNoteSchema.safeParse(draft).error;
  const errors = error ? fieldErrorsOf(error) : {};
  return (
    <NoteFields
      {...props}
      hint={isUntouched(draft) && !hasContent(draft) ? 'This is saved only once you add to it.' : undefined}
      clientId={subject.clientId}
      typed={draft}
      errorOf={(field) => errors[field]}
      onChange={(changes) => dispatch(typeDraft(subject, changes))}
    />
  );
}
