import type { ReactNode } from 'react';
import type { HistoryStatus } from '../../redux/sync/history';
import { HistoryNotice } from '../frame/HistoryNotice';
import { MissingScreen, StackScreen } from '../frame/screens';

/** A screen about a note that the device does not have: an old one that is being fetched, or one that is gone. */
export function AbsentNote({ title, history }: { title: string; history: HistoryStatus }): ReactNode {
  if (history === 'complete') return <MissingScreen noun="note" />;
  return (
    <StackScreen title={title}>
      {history === 'unavailable' && <HistoryNotice status={history} noun="notes" />}
    </StackScreen>
  );
}
