import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import { MissingScreen, StackScreen } from '../frame/screens';
import { EmptyState, Loading } from '../ui/EmptyState';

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
  if (status === 'complete') return <MissingScreen noun="appointment" />;
  return (
    <StackScreen title="Appointment">
      {status === 'loading' ? (
        <Loading />
      ) : (
        <EmptyState
          icon="cloud-off"
          title="Not saved on this device"
          message="This appointment opens once you are online."
        />
      )}
    </StackScreen>
  );
}
