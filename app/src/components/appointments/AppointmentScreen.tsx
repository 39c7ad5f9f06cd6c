import { useNavigation } from '@react-navigation/native';
import { isOpen, locationOf, publicPlaceOf, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPlaceOf } from '../../redux/places/selectors';
import { selectTimeZone } from '../../redux/practice/selectors';
import type { ScreenProps } from '../../types/navigation';
import { addToCalendar } from '../../utils/device/calendar';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { ClientAlert } from '../clients/ClientAlert';
import { ContactButtons } from '../clients/ContactButtons';
import { ActionButton } from '../editing/ActionButton';
import { OnlineButton } from '../editing/OnlineButton';
import { VisitForms } from '../forms/VisitForms';
import { StackScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { VisitMessages } from '../messages/VisitMessages';
import { ClientBalance, StandingPill, VisitMoney } from '../money/payments/VisitMoney';
import { UnfinishedNotes } from '../notes/UnfinishedNotes';
import { VisitNotes } from '../notes/VisitNotes';
import { ClashNotices } from '../outsideCalendars/ClashNotices';
import { describeService } from '../services/describeService';
import { Pill } from '../ui/Badges';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { BookAgainButton } from './BookAgainButton';
import { BookedPhone } from './BookedPhone';
import { CancelButton } from './CancelButton';
import { AcquaintancePills, Neighbours } from './RequestContext';
import { SeatLink } from './SeatLink';
import { SeriesDetail } from './SeriesDetail';
import { StatusActions } from './StatusActions';
import { StatusPill } from './statusLook';
import { useAppointmentNames } from './useAppointmentNames';
import { useReadAlertsOf } from './useReadAlertsOf';
import { VisitPlace } from './VisitPlace';
import { VisitTime } from './VisitTime';
import { WithAppointment } from './WithAppointment';
import { WrapUpProvider } from './WrapUpProvider';

function AppointmentDetail({ appointment }: { appointment: Appointment }): ReactNode {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { id, status, cancelledBy } = appointment;
  const timeZone = useAppSelector(selectTimeZone);
  const client = useAppSelector((state) => state.records.clients[appointment.clientId ?? '']);
  const instructions = useAppSelector((state) => state.records.services[appointment.serviceId]?.instructions);
  const { clientName, serviceName } = useAppointmentNames(appointment);
  const place = useAppSelector((state) => selectPlaceOf(state, appointment));
  const standing = asItStands(appointment);
  const event = {
    ...standing,
    title: `${clientName}: ${serviceName}`,
    location: locationOf(place && publicPlaceOf(place, true)),
  };
  useReadAlertsOf(id);
  const edit = (): void => navigation.navigate('EditAppointment', { id });
  const name = <Text variant="display">{clientName}</Text>;
  return (
    <StackScreen
      title="Appointment"
      actions={
        <OnlineButton
          label="Edit"
          variant="plain"
          disabled={status === 'cancelled' || !client}
          onPress={edit}
        />
      }
    >
      <Column>
        <Column gap="xxs">
          <Row wrap gap="sm">
            <StatusPill status={status} />
            {appointment.lateCancellation && <Pill label="Late cancellation" icon="clock" tone="warning" />}
            {appointment.source === 'platform' && <Pill label="Booked online" icon="globe" tone="neutral" />}
            {status === 'requested' && client && <AcquaintancePills client={client} />}
            <StandingPill visit={appointment} />
          </Row>
          {client ? (
            <Touchable {...linkTo('Client', { id: client.id })}>
              <Row gap="xs" style={{ minHeight: MIN_TARGET }}>
                {name}
                <Icon name="chevron-right" />
              </Row>
            </Touchable>
          ) : (
            name
          )}
          <Row wrap style={{ justifyContent: 'space-between' }}>
            <VisitTime appointment={appointment} />
            {isOpen(status) && client && (
              <OnlineButton label="Move" icon="corner-up-right" variant="soft" onPress={edit} />
            )}
          </Row>
        </Column>
        <ClientAlert client={client} />
        {isOpen(status) && <ClashNotices bookingId={appointment.classId ?? id} />}
        {status === 'requested' && !appointment.classId && <Neighbours request={appointment} />}
        <StatusActions appointment={appointment} />
        {client && <ClientBalance visit={appointment} client={client} />}
        {!!appointment.classId && <SeatLink classId={appointment.classId} serviceName={serviceName} />}
        {client && <ContactButtons client={client} />}
        {client && !!appointment.bookedPhone && (
          <BookedPhone phone={appointment.bookedPhone} client={client} />
        )}
        <Card>
          <Detail label={serviceName} value={describeService(appointment, appointment.currency)} />
          {!!appointment.seriesId && <SeriesDetail id={appointment.seriesId} visit={appointment} />}
          {place && <VisitPlace place={place} />}
          {cancelledBy && (
            <Detail
              label={cancelledBy === 'client' ? 'Cancelled by the client' : 'Cancelled by you'}
              value={appointment.cancelReason ?? 'No reason given'}
            />
          )}
          <Detail label="Client’s note" value={appointment.clientNote} />
          <Detail label="Your note" value={appointment.practitionerNote} />
          <Detail label="Preferences" value={client?.preferences} />
          <Detail label="Special instructions" value={instructions} />
        </Card>
      </Column>
      <VisitMoney visit={appointment} />
      <VisitForms appointment={appointment} />
      <VisitMessages appointment={appointment} />
      {client ? <VisitNotes client={client} appointment={appointment} /> : <UnfinishedNotes />}
      <Column gap="sm">
        {client && <BookAgainButton visit={standing} clientId={client.id} />}
        {isOpen(status) && (
          <ActionButton
            label="Add to device calendar"
            worksOffline
            icon="calendar"
            variant="soft"
            action={() => addToCalendar(event, timeZone)}
          />
        )}
        {standing.status === 'confirmed' && <CancelButton appointment={appointment} />}
      </Column>
    </StackScreen>
  );
}

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>): ReactNode {
  return (
    <WithAppointment id={route.params.id}>
      {(appointment) => (
        <WrapUpProvider key={appointment.id}>
          <AppointmentDetail appointment={appointment} />
        </WrapUpProvider>
      )}
    </WithAppointment>
  );
}
