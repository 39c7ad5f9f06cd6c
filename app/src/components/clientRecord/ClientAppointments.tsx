import { isoOf, isOpen, type Appointment } from '@wellness/core';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { selectAppointmentsOfClient } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { useHistory } from '../../redux/sync/history';
import { formatMoment } from '../../utils/format/dates';
import { STATUS_LOOK } from '../appointments/statusLook';
import { HistoryNotice } from '../frame/HistoryNotice';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import { RowGroup, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';
import { VisitList } from './VisitList';

function useVisits(clientId: string): { upcoming: Appointment[]; past: Appointment[]; nowIso: string } {
  const nowIso = isoOf(useNow());
  const appointments = useAppSelector((state) => selectAppointmentsOfClient(state, clientId));
  const [upcoming, past] = partition(appointments, ({ status, endsAt }) => isOpen(status) && endsAt > nowIso);
  return { upcoming, past, nowIso };
}

export function NextVisit({ clientId }: { clientId: string }): ReactNode {
  const linkTo = useLinkTo();
  const { now, today, timeZone } = usePracticeClock();
  const [next] = useVisits(clientId).upcoming;
  if (!next) return <Text color="muted">No visit is booked.</Text>;
  const start = Date.parse(next.startsAt);
  const { label, icon, tone } = STATUS_LOOK[next.status];
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon={icon} tone={tone} />}
        title={`${start <= now ? 'Now' : 'Next'}: ${formatMoment(start, timeZone, today)}`}
        detail={`${next.serviceName} · ${label}`}
        {...linkTo('Appointment', { id: next.id })}
      />
    </RowGroup>
  );
}

export function ClientAppointments({ clientId }: { clientId: string }): ReactNode {
  const history = useHistory('listAppointments', { clientId });
  const { upcoming, past, nowIso } = useVisits(clientId);
  return (
    <>
      {/* A single one is already at the top of the screen. */}
      {upcoming.length > 1 && (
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
