import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCoveredBookings } from '../../redux/outsideCalendars/needs';
import { selectCalendars } from '../../redux/outsideCalendars/selectors';
import { ActionButton } from '../editing/ActionButton';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Notice } from '../ui/Notice';

/** On a visit or a class: each outside calendar that is busy at its time, until the booking is moved or kept. */
export function ClashNotices({ bookingId }: { bookingId: string }): ReactNode {
  const api = useApi();
  const { now } = usePracticeClock();
  const covered = useAppSelector((state) => selectCoveredBookings(state, now));
  return useAppSelector(selectCalendars)
    .filter(({ id }) => covered.get(id)?.some((booking) => booking.id === bookingId))
    .map(({ id, name }) => (
      <Notice key={id} tone="warning" message={`Clash: you are busy then in ${name}.`}>
        <ActionButton
          label="Keep it"
          fullLabel={`Keep it, though you are busy in ${name}`}
          variant="soft"
          action={() => api('dismissCalendarWarnings', { id, bookings: [bookingId] })}
        />
      </Notice>
    ));
}
