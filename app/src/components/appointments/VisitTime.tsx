import { dateAt, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatFullDay, formatTimeRange } from '../../utils/format/dates';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

function Time({ label, visit }: { label?: string; visit: Appointment }): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  return (
    <Column gap="xxs" style={{ flexShrink: 1 }}>
      {!!label && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      <Text variant="strong">{formatTimeRange(visit, timeZone)}</Text>
      <Text color="muted">{formatFullDay(dateAt(Date.parse(visit.startsAt), timeZone))}</Text>
    </Column>
  );
}

export function VisitTime({ appointment }: { appointment: Appointment }): ReactNode {
  if (!appointment.movedFrom) return <Time visit={appointment} />;
  return (
    <Column style={{ flexShrink: 1 }}>
      <Time label="Asks to move to" visit={appointment} />
      <Time label="Old time, reserved until you answer" visit={asItStands(appointment)} />
    </Column>
  );
}
