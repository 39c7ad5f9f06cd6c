import type { Appointment } from '@wellness/core';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppStore } from '../../redux/hooks';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { STATUS_LOOK } from './statusLook';

/** Says in one line what an appointment is now, for a message about a change on another device. */
export function useDescribeAppointment(): (appointment: Appointment) => string {
  const store = useAppStore();
  const { today, timeZone } = usePracticeClock();
  return ({ clientId, serviceName, startsAt, status }) =>
    [
      selectClientName(store.getState(), clientId),
      serviceName,
      formatMoment(Date.parse(startsAt), timeZone, today),
      STATUS_LOOK[status].label.toLowerCase(),
    ].join(' · ');
}
