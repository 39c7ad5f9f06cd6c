import { useNavigation } from '@react-navigation/native';
import { dateAt, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatRelativeDay, formatTimeRange } from '../../utils/format/dates';
import { useAppointmentNames } from '../appointments/useAppointmentNames';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function NextAppointmentCard({ appointment }: { appointment: Appointment }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { now, today, timeZone } = usePracticeClock();
  const { clientName, serviceName } = useAppointmentNames(appointment);
  const start = Date.parse(appointment.startsAt);
  return (
    <Touchable onPress={() => navigation.navigate('Appointment', { id: appointment.id })} style={styles.card}>
      <Column grow gap="xs">
        <Text variant="label" color="onAccent">
          {start <= now ? 'Now' : `Next · ${formatRelativeDay(dateAt(start, timeZone), today)}`}
        </Text>
        <Text variant="display" color="onAccent" numberOfLines={2}>
          {clientName}
        </Text>
        <Text color="onAccent">
          {formatTimeRange(appointment, timeZone)} · {serviceName}
        </Text>
      </Column>
      <Icon name="chevron-right" color="onAccent" size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    paddingRight: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
  },
}));
