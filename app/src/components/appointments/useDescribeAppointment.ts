import type { Appointment } from '@wellness/core';
import { selectNameOfClient } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { STATUS_LOOK } from './statusLook';

/** Says in one line what an appointment is now. The `expected` status is no news, and is left out. */
export function useDescribeAppointment(
  expected?: Appointment['status'],
): (appointment: Appointment) => string {
  const nameOfClient = useAppSelector(selectNameOfClient);
  const { today, timeZone } = usePracticeClock();
  return ({ clientId, serviceName, startsAt, status }) =>
    [
      nameOfClient(clientId),
      serviceName,
      formatMoment(Date.parse(startsAt), timeZone, today),
      ...(status === expected ? [] : [STATUS_LOOK[status].label.toLowerCase()]),
    ].join(' · ');
}
