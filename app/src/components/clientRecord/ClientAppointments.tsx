import { isoOf, isOpen, type Appointment } from '@wellness/core';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { selectAppointmentsOfClient } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { HistoryNotice } from '../frame/HistoryNotice';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';

const row = (appointment: Appointment): ReactNode => (
  <AppointmentRow key={appointment.id} appointment={appointment} withDate withoutClient />
);

export function ClientAppointments({ clientId }: { clientId: string }): ReactNode {
  const nowIso = isoOf(useNow());
  const history = useHistory('listAppointments', { clientId });
  const appointments = useAppSelector((state) => selectAppointmentsOfClient(state, clientId));
  const [upcoming, past] = partition(appointments, ({ status, endsAt }) => isOpen(status) && endsAt > nowIso);
  return (
    <>
      {upcoming.length > 0 && (
        <Section title="Upcoming">
          <GrowingList items={upcoming} renderItem={row} />
        </Section>
      )}
      <Section title="History">
        <GrowingList items={[...past].reverse()} renderItem={row} />
        {past.length === 0 && history === 'complete' && <Text color="muted">No past appointments.</Text>}
        <HistoryNotice status={history} noun="appointments" />
      </Section>
    </>
  );
}
