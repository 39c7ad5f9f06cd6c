import { dateAt, isOpen, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatDuration, formatMoney } from '../../utils/format/amounts';
import { formatFullDay, formatTimeRange } from '../../utils/format/dates';
import { MissingScreen, StackScreen } from '../navigation/screens';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CancelButton } from './CancelButton';
import { StatusPill } from './statusLook';
import { useAppointmentNames } from './useAppointmentNames';

function AppointmentDetail({ appointment }: { appointment: Appointment }): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  const { clientName, serviceName } = useAppointmentNames(appointment);
  const { status, cancelledBy } = appointment;
  return (
    <StackScreen title="Appointment">
      <Column gap="xs">
        <Row>
          <StatusPill status={status} />
        </Row>
        <Text variant="display">{clientName}</Text>
        <Text variant="strong">{formatTimeRange(appointment, timeZone)}</Text>
        <Text color="muted">{formatFullDay(dateAt(Date.parse(appointment.startsAt), timeZone))}</Text>
      </Column>
      <Card>
        <Detail label="Service" value={`${serviceName} · ${formatDuration(appointment.durationMin)}`} />
        <Detail label="Price" value={formatMoney(appointment.priceMinor, appointment.currency)} />
        <Detail label="Your note" value={appointment.practitionerNote} />
        {cancelledBy && (
          <Detail
            label={cancelledBy === 'client' ? 'Cancelled by the client' : 'Cancelled by you'}
            value={appointment.cancelReason ?? 'No reason given'}
          />
        )}
      </Card>
      {isOpen(status) && <CancelButton appointment={appointment} />}
    </StackScreen>
  );
}

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>): ReactNode {
  const appointment = useAppSelector((state) => state.records.appointments[route.params.id]);
  return appointment ? <AppointmentDetail appointment={appointment} /> : <MissingScreen noun="appointment" />;
}
