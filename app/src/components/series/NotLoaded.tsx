import type { ReactNode } from 'react';
import type { HistoryStatus } from '../../redux/sync/history';
import { MissingScreen, StackScreen } from '../frame/screens';
import { EmptyState, Loading } from '../ui/EmptyState';

/** Stands in for a screen whose record the cache lacks. */
export function NotLoaded({
  title,
  noun,
  status,
}: {
  title: string;
  noun: string;
  status: HistoryStatus;
}): ReactNode {
  if (status === 'complete') return <MissingScreen noun={noun} />;
  return (
    <StackScreen title={title}>
      {status === 'loading' ? (
        <Loading />
      ) : (
        <EmptyState
          icon="cloud-off"
          title="Not saved on this device"
          message={`This ${noun} opens once you are online.`}
        />
      )}
    </StackScreen>
  );
}
