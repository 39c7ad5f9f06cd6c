import type { Import } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppDispatch } from '../../redux/hooks';
import { fetchImport } from '../../redux/import/calls';
import { changesAnything } from '../../redux/import/selectors';
import { ActionButton } from '../editing/ActionButton';
import { titleOf } from './importWords';

export function UndoButton({ record, short }: { record: Import; short?: boolean }): ReactNode {
  const call = useApi();
  const dispatch = useAppDispatch();
  const { id, state, kept } = record;
  if (state === 'done' ? !changesAnything(record) : kept === 0) return null;
  return (
    <ActionButton
      // The server finishes it alone, so leaving need not wait.
      onlyReads
      label={short ? 'Undo' : state === 'done' ? 'Undo this import' : 'Undo what is no longer in use'}
      fullLabel={short ? `Undo: ${titleOf(record)}` : undefined}
      variant={short ? 'plain' : 'danger'}
      question={{
        title: 'Undo this import?',
        message:
          'What it added is deleted, and what it changed is put back. Whatever you have since edited, booked, charged, merged or written a note on is kept. No client is told.',
        yes: 'Undo import',
        destructive: true,
      }}
      action={() => call('undoImport', { id }).then(() => dispatch(fetchImport(id)))}
    />
  );
}
