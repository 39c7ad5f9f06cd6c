import type { ReactNode } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { queueNote, settleNote } from '../../redux/notes/thunks';
import type { QueuedNote } from '../../types/notes';
import { ActionButton } from '../editing/ActionButton';
import { Pill } from '../ui/Badges';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { EditNoteButton } from './EditNoteButton';
import { NoteRow } from './NoteRow';

const DISCARD = {
  title: 'Discard this note?',
  message: 'It is saved nowhere else. Copy its text first if you need it.',
  yes: 'Discard',
  destructive: true,
};

export function QueuedNoteRow({ note }: { note: QueuedNote }): ReactNode {
  const dispatch = useAppDispatch();
  const retry = () => dispatch(queueNote({ ...note, refusal: undefined }));
  if (!note.refusal) {
    const aside = (
      <Row gap="xs">
        <Pill label="Pending" icon="upload-cloud" tone="warning" />
        <EditNoteButton note={note} />
      </Row>
    );
    return <NoteRow note={note} dimmed aside={aside} />;
  }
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
          action={() => dispatch(settleNote(note))}
        />
      </Row>
    </NoteRow>
  );
}
