import { useNavigation } from '@react-navigation/native';
import { dateAt } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatRelativeDay, formatTimeRange } from '../../utils/format/dates';
import { describeSeats, isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { useEntryTitle } from '../classes/useEntryTitle';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function NextAppointmentCard({ entry }: { entry: DayEntry }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { now, today, timeZone } = usePracticeClock();
  const title = useEntryTitle(entry);
  const start = Date.parse(entry.startsAt);
  return (
    <Touchable
      onPress={() => navigation.navigate(isClassEntry(entry) ? 'Class' : 'Appointment', { id: entry.id })}
      style={styles.card}
    >
      <Column grow gap="xs">
        <Text variant="label" color="onAccent">
          {start <= now ? 'Now' : `Next · ${formatRelativeDay(dateAt(start, timeZone), today)}`}
        </Text>
        <Text variant="display" color="onAccent" numberOfLines={2}>
          {title}
        </Text>
        <Text color="onAccent">
          {formatTimeRange(entry, timeZone)} ·{' '}
          {isClassEntry(entry) ? describeSeats(entry) : entry.serviceName}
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
