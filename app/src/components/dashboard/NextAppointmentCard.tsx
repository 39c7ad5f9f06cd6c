import { useNavigation } from '@react-navigation/native';
import { dateAt } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { describeBalances } from '../../utils/format/balances';
import { formatRelativeDay, formatTimeRange } from '../../utils/format/dates';
import { describeSeats, isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { useEntryTitle } from '../classes/useEntryTitle';
import { ClientAlertLine } from '../clients/ClientAlert';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MOST_ALERTS = 2;

/** The client's alert. In a class, each alert follows the name of whose it is. */
function useAlert(entry: DayEntry): string {
  return useAppSelector(({ records: { clients } }) => {
    if (!isClassEntry(entry)) return clients[entry.clientId ?? '']?.alert ?? '';
    const withAlert = entry.seats
      .map(({ clientId }) => clients[clientId ?? ''])
      .filter((each) => each?.alert);
    if (withAlert.length > MOST_ALERTS) return `${withAlert.length} clients have an alert`;
    return withAlert.map((each) => `${each?.fullName}: ${each?.alert}`).join('\n');
  });
}

export function NextAppointmentCard({ entry }: { entry: DayEntry }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { now, today, timeZone } = usePracticeClock();
  const title = useEntryTitle(entry);
  const alert = useAlert(entry);
  const balances = useAppSelector(({ records }) =>
    isClassEntry(entry) ? '' : describeBalances(records.clients[entry.clientId ?? '']?.balances ?? []),
  );
  const start = Date.parse(entry.startsAt);
  return (
    <Touchable
      onPress={() => navigation.navigate(isClassEntry(entry) ? 'Class' : 'Appointment', { id: entry.id })}
      style={styles.card}
    >
      <Row gap="sm">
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
          {balances !== '' && (
            <Text variant="strong" color="onAccent">
              {balances}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" color="onAccent" size={24} />
      </Row>
      {alert !== '' && (
        <Column style={styles.alert}>
          <ClientAlertLine client={{ alert }} inFull />
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.xl,
    paddingRight: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
  },
  alert: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.dangerSoft },
}));
