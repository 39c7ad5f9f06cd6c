import type { Import } from '@wellness/core';
import { useEffect, type ReactNode } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { fetchImport } from '../../redux/import/calls';
import { Card } from '../ui/Card';
import { Loading } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const POLL_MS = 1000;

export function SendingProgress({ sent }: { sent: number }): ReactNode {
  const isSending = sent > 0 && sent < 1;
  return (
    <Card>
      <Text variant="strong" role="status" centered={!isSending}>
        {isSending ? 'Sending the file…' : 'Reading the file…'}
      </Text>
      {isSending ? <ProgressBar label="Sent" percent={Math.round(sent * 100)} /> : <Loading />}
    </Card>
  );
}

/** Asks how far it is, since sync is told only when it ends. */
export function ImportBar({ record: { id, state, percent } }: { record: Import }): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const askSoon = (): void => {
      timer = setTimeout(() => void dispatch(fetchImport(id)).then(() => timer && askSoon()), POLL_MS);
    };
    askSoon();
    return () => {
      clearTimeout(timer);
      timer = undefined;
    };
  }, [dispatch, id]);
  return <ProgressBar label={state === 'undoing' ? 'Undone' : 'Imported'} percent={percent} />;
}

export function ImportProgress({ record }: { record: Import }): ReactNode {
  return (
    <Card>
      <Text variant="strong">{`${record.state === 'undoing' ? 'Undoing' : 'Importing'}… ${record.percent}%`}</Text>
      <ImportBar record={record} />
      <Text variant="small" color="muted">
        It goes on if you leave this screen.
      </Text>
    </Card>
  );
}
