import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDraft } from '../../redux/notes/selectors';
import { writeDraft } from '../../redux/notes/thunks';
import type { NoteSubject } from '../../types/notes';
import { faultIn, hasContent } from '../../utils/notes/typedNote';
import { ActionButton } from '../editing/ActionButton';
import { NoteDraftFields } from './NoteDraftFields';

export function NoteComposer({
  label = 'New note',
  ...subject
}: NoteSubject & { label?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, subject));
  const add = hasContent(draft) && (
    <ActionButton
      label="Add note"
      grow
      worksOffline
      disabled={!!faultIn(draft)}
      action={() => dispatch(writeDraft(subject))}
    />
  );
  return <NoteDraftFields label={label} subject={subject} action={add} />;
}
