import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCorrections, selectQueuedNotes } from '../../redux/notes/selectors';
import { salvage } from '../../utils/notes/typedNote';
import { RowGroup, Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { EditNoteButton } from './EditNoteButton';
import { NoteRow } from './NoteRow';
import { QueuedNoteRow } from './QueuedNoteRow';

/** Notes that were refused, and corrections left half typed. Their client's own screen may be gone. */
export function UnfinishedNotes(): ReactNode {
  const refused = useAppSelector(selectQueuedNotes).filter(({ refusal }) => refusal);
  const corrections = useAppSelector(selectCorrections);
  if (refused.length + corrections.length === 0) return null;
  return (
    <Section title="Notes that were not saved">
      <RowGroup>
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
      </RowGroup>
    </Section>
  );
}
