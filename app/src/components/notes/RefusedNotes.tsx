import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectQueuedNotes } from '../../redux/notes/selectors';
import { RowGroup, Section } from '../ui/Card';
import { QueuedNoteRow } from './QueuedNoteRow';

/** On the Dashboard, since the usual reason for a refusal is that the client's own screen is gone. */
export function RefusedNotes(): ReactNode {
  const refused = useAppSelector(selectQueuedNotes).filter(({ refusal }) => refusal);
  if (refused.length === 0) return null;
  return (
    <Section title="Notes that were not saved">
      <RowGroup>
        {refused.map((note) => (
          <QueuedNoteRow key={note.id} note={note} />
        ))}
      </RowGroup>
    </Section>
  );
}
