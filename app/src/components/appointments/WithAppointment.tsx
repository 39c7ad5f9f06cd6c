import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import { NotLoaded } from '../series/NotLoaded';

/** Fetches an appointment that the cache lacks: an old one, or one too new to have been synced. */
export function WithAppointment({
  id,
  children,
}: {
  id: string;
  children: (appointment: Appointment) => ReactNode;
}): ReactNode {
  const appointment = useAppSelector((state) => state.records.appointments[id]);
  const status = useHistory('getAppointment', !appointment && { id });
  if (appointment) return children(appointment);
  return <NotLoaded title="Appointment" noun="appointment" status={status} />;
}
