import { useNavigation } from '@react-navigation/native';
import type { OutsideCalendar } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { CoveredBooking } from '../../redux/outsideCalendars/needs';
import { formatMoment } from '../../utils/format/dates';
import { ActionButton } from '../editing/ActionButton';
import { OnlineButton } from '../editing/OnlineButton';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';

/** A booking that an event in an outside calendar has come to cover. */
export function CoveredRow({
  calendar,
  booking,
}: {
  calendar: OutsideCalendar;
  booking: CoveredBooking;
}): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { today, timeZone } = usePracticeClock();
  const isVisit = 'clientId' in booking;
  const name = useAppSelector((state) =>
    isVisit ? selectClientName(state, booking.clientId) : booking.serviceName,
  );
  const { id } = booking;
  return (
    <ActionRow
      leading={<IconDisc icon="alert-circle" tone="warning" />}
      title={`Clash: ${name}`}
      detail={`${formatMoment(Date.parse(booking.startsAt), timeZone, today)} · You are busy then in ${calendar.name}`}
      {...linkTo(isVisit ? 'Appointment' : 'Class', { id })}
    >
      <ActionButton
        label="Keep it"
        fullLabel={`Keep it: ${name}`}
        variant="plain"
        action={() => api('dismissCalendarWarnings', { id: calendar.id, bookings: [id] })}
      />
      <OnlineButton
        label="Move"
        fullLabel={`Move: ${name}`}
        variant="soft"
        onPress={() => navigation.navigate(isVisit ? 'EditAppointment' : 'EditClass', { id })}
      />
    </ActionRow>
  );
}
