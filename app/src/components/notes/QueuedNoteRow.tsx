import type { ReactNode } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { queueNote, dequeueNote } from '../../redux/notes/thunks';
import type { QueuedNote } from '../../types/notes';
import { ActionButton } from '../forms/ActionButton';
import { Pill } from '../ui/Badges';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { NoteRow } from './NoteRow';

const DISCARD = {
  title: 'Discard this note?',
  message: 'It is saved nowhere else. Copy its text first if you need it.',
  yes: 'Discard',
  destructive: true,
};

export function QueuedNoteRow({ note }: { note: QueuedNote }): ReactNode {
  const dispatch = useAppDispatch();
  // The appointment may be what was refused, so another try goes without it.
  const retry = () => dispatch(queueNote({ ...note, appointmentId: undefined, refusal: undefined }));
  if (!note.refusal)
    return <NoteRow note={note} dimmed aside={<Pill label="Pending" icon="upload-cloud" tone="warning" />} />;
  return (
    <NoteRow note={note} aside={<Pill label="Not saved" icon="alert-circle" tone="danger" />}>
      <Notice message={`The note on ${note.clientName} was refused. ${note.refusal}`} />
      <Row wrap gap="sm">
        <ActionButton label="Try again" variant="plain" action={retry} />
        <ActionButton
          label="Discard note"
          variant="plain"
          worksOffline
          question={DISCARD}
          action={() => dispatch(dequeueNote(note.id))}
        />
      </Row>
    </NoteRow>
  );
}
