import type { Appointment } from '@wellness/core';
import { selectClientName, selectServiceName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';

export function useAppointmentNames({ clientId, serviceId }: Appointment): {
  clientName: string;
  serviceName: string;
} {
  return {
    clientName: useAppSelector((state) => selectClientName(state, clientId)),
    serviceName: useAppSelector((state) => selectServiceName(state, serviceId)),
  };
}
