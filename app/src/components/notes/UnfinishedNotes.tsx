import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsavedNotes, type UnsavedNotes } from '../../redux/notes/selectors';
import { salvage } from '../../utils/notes/typedNote';
import { RowGroup, Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { EditNoteButton } from './EditNoteButton';
import { NoteRow } from './NoteRow';
import { QueuedNoteRow } from './QueuedNoteRow';

/** A list and not a component, so that a RowGroup can draw its lines between them. */
export function unsavedNoteRows({ refused, corrections }: UnsavedNotes): ReactNode[] {
  return [
    ...refused.map((note) => <QueuedNoteRow key={note.id} note={note} />),
    ...corrections.map(({ note, clientName, ...typed }) => (
      <NoteRow
        key={`correction ${note.id}`}
        note={{ ...note, ...salvage(typed) }}
        aside={<EditNoteButton note={note} />}
      >
        <Text variant="small" color="muted">
          Your correction to a note on {clientName}
        </Text>
      </NoteRow>
    )),
  ];
}

/** Shows unfinished notes on a screen whose client is gone. */
export function UnfinishedNotes(): ReactNode {
  const unsaved = useAppSelector(selectUnsavedNotes);
  if (unsaved.count === 0) return null;
  return (
    <Section title="Notes that were not saved">
      <RowGroup>{unsavedNoteRows(unsaved)}</RowGroup>
    </Section>
  );
}
