import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useApi } from '../../redux/hooks';
import { formatCount } from '../../utils/format/amounts';
import type { ClassEntry } from '../../utils/schedule/classEntries';
import { ActionButton } from '../editing/ActionButton';
import { Text } from '../ui/Text';

/** The one tap asks no question, so its label and the line above it say all that it does. */
export function MarkAttendance({ entry, absentIds }: { entry: ClassEntry; absentIds: string[] }): ReactNode {
  const api = useApi();
  const [absent, attended] = partition(
    entry.seats.filter(({ status }) => status === 'confirmed').map(({ id }) => id),
    (id) => absentIds.includes(id),
  );
  const marks = [
    attended.length > 0 && `${attended.length} attended`,
    absent.length > 0 && formatCount(absent.length, 'no-show'),
  ];
  const hasRequests = entry.seats.some(({ status }) => status === 'requested');
  return (
    <>
      <Text variant="small" color="muted" centered>
        Tap any no-shows first. Marks cannot be changed afterwards.
        {hasRequests && ' Requests are left unmarked.'}
      </Text>
      <ActionButton
        label={`Mark ${marks.filter(Boolean).join(', ')}`}
        icon="check-circle"
        action={() => api('markAttendance', { id: entry.id, attended, absent })}
      />
    </>
  );
}
