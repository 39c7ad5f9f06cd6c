import { useNavigation } from '@react-navigation/native';
import type { Activity } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../schedule/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import type { Tone } from '../ui/theme';

const KINDS: Record<Activity['kind'], { label: string; icon: IconName; tone: Tone }> = {
  booked: { label: 'Booked', icon: 'calendar', tone: 'accent' },
  cancelled: { label: 'Cancelled', icon: 'x', tone: 'danger' },
  client_added: { label: 'New client', icon: 'user-plus', tone: 'info' },
};

export function ActivityRow({ item }: { item: Activity }): ReactNode {
  const navigation = useNavigation();
  const { today, timeZone } = usePracticeClock();
  const clientName = useAppSelector((state) => selectClientName(state, item.clientId ?? ''));
  const { label, ...look } = KINDS[item.kind];
  const { appointmentId } = item;
  return (
    <ListRow
      leading={<IconDisc {...look} />}
      title={`${label}: ${clientName}`}
      detail={formatMoment(Date.parse(item.at), timeZone, today)}
      onPress={appointmentId ? () => navigation.navigate('Appointment', { id: appointmentId }) : undefined}
    />
  );
}
