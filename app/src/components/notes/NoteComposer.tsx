import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDraft } from '../../redux/notes/selectors';
import { writeDraft } from '../../redux/notes/thunks';
import { hasContent, typedNoteSchema } from '../../utils/notes/typedNote';
import { ActionButton } from '../editing/ActionButton';
import { NoteDraftFields } from './NoteDraftFields';

export function NoteComposer(about: { clientId: string; appointmentId?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, about.clientId));
  const add = hasContent(draft) && (
    <ActionButton
      label="Add note"
      grow
      worksOffline
      disabled={!typedNoteSchema.safeParse(draft).success}
      action={() => dispatch(writeDraft(about))}
    />
  );
  return <NoteDraftFields label="New note" clientId={about.clientId} action={add} />;
}
