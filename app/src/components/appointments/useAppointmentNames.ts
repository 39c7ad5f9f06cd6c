import type { Appointment } from '@wellness/core';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';

export function useAppointmentNames({ clientId, serviceName }: Appointment): {
  clientName: string;
  serviceName: string;
} {
  return {
    clientName: useAppSelector((state) => selectClientName(state, clientId)),
    serviceName,
  };
}
