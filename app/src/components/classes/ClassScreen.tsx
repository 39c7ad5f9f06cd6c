import { useNavigation } from '@react-navigation/native';
import {
  dateAt,
  foldText,
  isoOf,
  MINUTE_MS,
  syncWindowStart,
  type Appointment,
  type Place,
} from '@wellness/core';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { selectCancelledSeats, selectClassEntry } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectTakesPaymentFor } from '../../redux/money/payments/usual';
import { selectPlaceOf } from '../../redux/places/selectors';
import { useHistory } from '../../redux/sync/history';
import type { ScreenProps } from '../../types/navigation';
import { formatFullDay, formatTimeRange } from '../../utils/format/dates';
import {
  countEntries,
  describeSeats,
  hasTakenPlace,
  type ClassEntry,
} from '../../utils/schedule/classEntries';
import { sortedBy } from '../../utils/sortedBy';
import { VisitPlace } from '../appointments/VisitPlace';
import { OnlineButton } from '../editing/OnlineButton';
import { HistoryNotice } from '../frame/HistoryNotice';
import { StackScreen } from '../frame/screens';
import { MailedClients, UntoldClients } from '../messages/WhoWasTold';
import { ClashNotices } from '../outsideCalendars/ClashNotices';
import { NotLoaded } from '../series/NotLoaded';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Pill } from '../ui/Badges';
import { Button } from '../ui/Button';
import { Card, RowGroup, Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { AddToClass } from './AddToClass';
import { CancelClassButton } from './CancelClassButton';
import { lookOfClass } from './classLook';
import { MarkAttendance } from './MarkAttendance';
import { SeatRow } from './SeatRow';
import { SeveralPlacesNotice } from './SeveralPlacesNotice';
import { useCancelledHere } from './useCancelledHere';

function ClassHeading({ entry, place }: { entry: ClassEntry; place?: Place }): ReactNode {
  const { timeZone } = usePracticeClock();
  const series = useAppSelector((state) => state.records.series[entry.seriesId ?? '']);
  return (
    <Column gap="xxs">
      <Row wrap gap="sm">
        {entry.status !== 'confirmed' && <Pill {...lookOfClass(entry)} />}
        {series && (
          <Pill label={`Class ${entry.seriesPosition} of ${series.length}`} icon="repeat" tone="neutral" />
        )}
      </Row>
      <Text variant="display">{entry.serviceName}</Text>
      <Text variant="strong">{formatTimeRange(entry, timeZone)}</Text>
      <Text color="muted">{formatFullDay(dateAt(Date.parse(entry.startsAt), timeZone))}</Text>
      {place && <Text color="muted">{place.name}</Text>}
    </Column>
  );
}

function Register({ entry }: { entry: ClassEntry }): ReactNode {
  const navigation = useNavigation();
  const { now, today, timeZone } = usePracticeClock();
  const { id, seats, status, startsAt } = entry;
  const start = Date.parse(startsAt);
  const history = useHistory(
    'listAppointments',
    start < syncWindowStart(now) && { from: startsAt, to: isoOf(start + MINUTE_MS) },
  );
  const place = useAppSelector((state) => selectPlaceOf(state, entry));
  const placeCard = place && !!(place.address || place.directions || place.videoUrl) && (
    <Card>
      <VisitPlace place={place} />
    </Card>
  );
  const clients = useAppSelector((state) => state.records.clients);
  const cancelledSeats = useAppSelector((state) => selectCancelledSeats(state, id));
  const [absentIds, setAbsentIds] = useState<string[]>([]);
  const cancelled = useCancelledHere();
  // From its own day on, a class that is usually paid for opens ready for that.
  const isUsuallyPaid = useAppSelector((state) => selectTakesPaymentFor(state, entry.serviceId));
  const [chosenTaking, setTakingPayments] = useState<boolean>();
  const takingPayments = chosenTaking ?? (isUsuallyPaid && dateAt(start, timeZone) <= today);
  const byName = (some: Appointment[]): Appointment[] =>
    sortedBy(some, (seat) => foldText(clients[seat.clientId ?? '']?.fullName ?? '') + seat.id);
  const isOn = status !== 'cancelled';
  const hasSeats = history === 'complete';
  const marking = start <= now && seats.some((seat) => seat.status === 'confirmed');
  const cancelledBefore = cancelledSeats.filter((seat) => isOn || !cancelled.visits.includes(seat));
  return (
    <StackScreen
      title="Class"
      actions={
        <OnlineButton
          label="Edit"
          variant="plain"
          disabled={!isOn}
          onPress={() => navigation.navigate('EditClass', { id })}
        />
      }
      footer={marking && <MarkAttendance entry={entry} absentIds={absentIds} />}
    >
      <ClassHeading entry={entry} place={place} />
      <ClashNotices bookingId={id} />
      {!isOn && cancelled.entries.length > 0 && (
        <Notice urgent tone="accent" icon="check" message={`${countEntries(cancelled.entries)} cancelled.`} />
      )}
      <UntoldClients about={(visit) => visit.classId === id || cancelled.visits.includes(visit)} />
      {/* A call is joined before the register is taken. An address can wait until after it. */}
      {!!place?.videoUrl && placeCard}
      <HistoryNotice status={history} noun="registers" />
      {isOn && hasSeats && (
        <Section
          title={`${describeSeats(entry)} booked`}
          action={
            seats.length > 0 && (
              <Button
                label={takingPayments ? 'Hide payments' : 'Take payments'}
                variant="plain"
                onPress={() => setTakingPayments(!takingPayments)}
              />
            )
          }
        >
          <SeveralPlacesNotice seats={seats} />
          {seats.length > 0 ? (
            <RowGroup>
              {byName(seats).map((seat) => (
                <SeatRow
                  key={seat.id}
                  seat={seat}
                  classId={id}
                  takingPayments={takingPayments}
                  absence={
                    marking
                      ? {
                          absent: absentIds.includes(seat.id),
                          toggle: () => setAbsentIds((ids) => xor(ids, [seat.id])),
                        }
                      : undefined
                  }
                />
              ))}
            </RowGroup>
          ) : (
            <Text color="muted">Nobody is in this class yet.</Text>
          )}
          <AddToClass entry={entry} />
        </Section>
      )}
      {!isOn && <MailedClients cancelled={cancelled.visits} />}
      {cancelledBefore.length > 0 && (
        <Section title="Cancelled places">
          <GrowingList
            items={byName(cancelledBefore)}
            first={isOn ? 2 : 20}
            renderItem={(seat) => <SeatRow key={seat.id} seat={seat} classId={id} />}
          />
        </Section>
      )}
      {!place?.videoUrl && placeCard}
      {isOn && hasSeats && !hasTakenPlace(entry) && (
        <CancelClassButton entry={entry} onTry={cancelled.willCancel} />
      )}
    </StackScreen>
  );
}

export function ClassScreen({ route }: ScreenProps<'Class'>): ReactNode {
  const { id } = route.params;
  const entry = useAppSelector((state) => selectClassEntry(state, id));
  const status = useHistory('getClass', !entry && { id });
  if (entry) return <Register key={id} entry={entry} />;
  return <NotLoaded title="Class" noun="class" status={status} />;
}
