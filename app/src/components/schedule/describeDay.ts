import type { Appointment } from '@wellness/core';
import { countedVisits } from '../../redux/appointments/selectors';
import { formatCount } from '../../utils/format/amounts';

export function describeDay(appointments: readonly Appointment[] | undefined): string | undefined {
  const { length } = countedVisits(appointments);
  return length > 0 ? formatCount(length, 'appointment') : undefined;
}
