import { isoOf, isOpen } from '@wellness/core';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { selectAppointmentsOfClient } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import { HistoryNotice } from '../frame/HistoryNotice';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';
import { VisitList } from './VisitList';

export function ClientAppointments({ clientId }: { clientId: string }): ReactNode {
  const nowIso = isoOf(useNow());
  const history = useHistory('listAppointments', { clientId });
  const appointments = useAppSelector((state) => selectAppointmentsOfClient(state, clientId));
  const [upcoming, past] = partition(appointments, ({ status, endsAt }) => isOpen(status) && endsAt > nowIso);
  return (
    <>
      {upcoming.length > 0 && (
        <Section title="Upcoming">
          <VisitList visits={upcoming} folds={() => true} />
        </Section>
      )}
      <Section title="History">
        <VisitList visits={[...past].reverse()} folds={({ endsAt }) => endsAt > nowIso} />
        {past.length === 0 && history === 'complete' && <Text color="muted">No past appointments.</Text>}
        <HistoryNotice status={history} noun="appointments" />
      </Section>
    </>
  );
}
