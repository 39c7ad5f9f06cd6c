import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatMoment, formatTimeRange } from '../../utils/format/dates';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { STATUS_LOOK } from './statusLook';
import { useAppointmentNames } from './useAppointmentNames';

interface Props {
  appointment: Appointment;
  withDate?: boolean;
  withoutClient?: boolean;
}

export function AppointmentRow({ appointment, withDate, withoutClient }: Props): ReactNode {
  const navigation = useNavigation();
  const { today, timeZone } = usePracticeClock();
  const { clientName, serviceName } = useAppointmentNames(appointment);
  const { label, icon, tone } = STATUS_LOOK[appointment.status];
  const time = withDate
    ? formatMoment(Date.parse(appointment.startsAt), timeZone, today)
    : formatTimeRange(appointment, timeZone);
  const missed = appointment.status === 'cancelled' || appointment.status === 'no_show';
  const parts = withoutClient ? [time, serviceName] : [clientName, time, serviceName];
  const [title = '', ...details] = missed ? [...parts, label] : parts;

  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} label={missed ? undefined : label} />}
      title={title}

      detail={details.join(' · ')}
      onPress={() => navigation.navigate('Appointment', { id: appointment.id })}
    />
  );
}
