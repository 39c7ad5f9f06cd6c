import type { ReactNode } from 'react';
import type { HistoryStatus } from '../../redux/sync/history';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function HistoryNotice({ status, noun }: { status: HistoryStatus; noun: string }): ReactNode {
  if (status === 'loading')
    return (
      <Text variant="small" color="muted">
        Loading older {noun}…
      </Text>
    );
  return (
    <Notice
      tone="neutral"
      icon="cloud-off"
      message={
        status === 'unavailable' &&
        `Older ${noun} are not saved on this device. They load once you are online.`
      }
    />
  );
}
