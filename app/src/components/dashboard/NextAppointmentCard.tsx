import { dateAt, isoOf, timeOfNote, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { selectCaptionOf } from '../../redux/classes/captions';
import { selectNextEntry } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectLastNote } from '../../redux/notes/selectors';
import { describeBalances } from '../../utils/format/balances';
import { formatRelativeDay, formatTimeRange } from '../../utils/format/dates';
import { describeSeats, isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { ClientAlertLine } from '../clients/ClientAlert';
import { useLinkTo } from '../frame/useLinkTo';
import { NoteBody } from '../notes/NoteBody';
import { useDayOf } from '../notes/useDayOf';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useNow } from '../ui/useNow';
import { FoldedRow } from './FoldedRow';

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

function Summary({ entry }: { entry: DayEntry }): ReactNode {
  const linkTo = useLinkTo();
  const styles = useStyles();
  const { now, today, timeZone } = usePracticeClock();
  const { title, place } = useAppSelector(selectCaptionOf)(entry);
  const alert = useAlert(entry);
  const start = Date.parse(entry.startsAt);
  return (
    <Touchable
      {...linkTo(isClassEntry(entry) ? 'Class' : 'Appointment', { id: entry.id })}
      style={styles.summary}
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
            {!!place && ` · ${place}`}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onAccent" size={24} />
      </Row>
      {alert !== '' && (
        <View style={styles.alert}>
          <ClientAlertLine client={{ alert }} inFull />
        </View>
      )}
    </Touchable>
  );
}

/** What no other client should see. A device keeps each client's latest note, so it works offline. */
function NoteAndBalance({ visit }: { visit: Appointment }): ReactNode {
  const styles = useStyles();
  const dayOf = useDayOf();
  const note = useAppSelector((state) => selectLastNote(state, visit.clientId ?? '', visit.id));
  const balance = useAppSelector(({ records }) =>
    describeBalances(records.clients[visit.clientId ?? '']?.balances ?? []),
  );
  if (!note && !balance) return null;
  return (
    <FoldedRow title={note ? `Last note${balance && ' and balance'}` : 'Balance'}>
      <Column gap="xs" style={styles.note}>
        {note && (
          <>
            <Text variant="label" color="muted">
              {dayOf(timeOfNote(note))}
            </Text>
            <NoteBody note={note} />
          </>
        )}
        {!!balance && <Text variant="strong">{balance}</Text>}
      </Column>
    </FoldedRow>
  );
}

export function NextAppointmentCard(): ReactNode {
  const styles = useStyles();
  const nowIso = isoOf(useNow());
  const entry = useAppSelector((state) => selectNextEntry(state, nowIso));
  if (!entry) return null;
  return (
    <View style={styles.card}>
      <Summary entry={entry} />
      {!isClassEntry(entry) && <NoteAndBalance key={entry.clientId} visit={entry} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  summary: { gap: space.md, padding: space.lg, backgroundColor: colors.accent },
  alert: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.dangerSoft },
  note: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
