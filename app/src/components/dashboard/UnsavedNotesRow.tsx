import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsavedNotes } from '../../redux/notes/selectors';
import { formatCount } from '../../utils/format/amounts';
import { unsavedNoteRows } from '../notes/UnfinishedNotes';
import { IconDisc } from '../ui/Badges';
import { FoldedRow } from './FoldedRow';

/** Unsaved notes are listed here too, since their client, and that client's screen, may be gone. */
export function UnsavedNotesRow(): ReactNode {
  const unsaved = useAppSelector(selectUnsavedNotes);
  return (
    <FoldedRow
      leading={<IconDisc icon="alert-circle" tone="danger" />}
      title={`${formatCount(unsaved.count, 'note')} not saved`}
      detail="Kept on this device only"
    >
      {unsavedNoteRows(unsaved)}
    </FoldedRow>
  );
}
