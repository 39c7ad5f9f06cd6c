import type { ReactNode } from 'react';
import { selectUnsavedNotes } from '../../redux/attention/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatCount } from '../../utils/format/amounts';
import { salvage } from '../../utils/notes/typedNote';
import { EditNoteButton } from '../notes/EditNoteButton';
import { NoteRow } from '../notes/NoteRow';
import { QueuedNoteRow } from '../notes/QueuedNoteRow';
import { IconDisc } from '../ui/Badges';
import { Text } from '../ui/Text';
import { FoldedRow } from './FoldedRow';

/** Notes that were refused, and corrections left half typed. Their client's own screen may be gone. */
export function UnsavedNotesRow(): ReactNode {
  const { refused, corrections, count } = useAppSelector(selectUnsavedNotes);
  return (
    <FoldedRow
      leading={<IconDisc icon="alert-circle" tone="danger" />}
      title={`${formatCount(count, 'note')} not saved`}
      detail="Kept on this device only"
    >
      {refused.map((note) => (
        <QueuedNoteRow key={note.id} note={note} />
      ))}
      {corrections.map(({ note, clientName, ...typed }) => (
        <NoteRow key={note.id} note={{ ...note, ...salvage(typed) }} aside={<EditNoteButton note={note} />}>
          <Text variant="small" color="muted">
            Your correction to a note on {clientName}
          </Text>
        </NoteRow>
      ))}
    </FoldedRow>
  );
}
