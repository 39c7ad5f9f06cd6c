import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { EndingSeries } from '../../redux/series/selectors';
import { formatMoment } from '../../utils/format/dates';
import { ActionButton } from '../editing/ActionButton';
import { OnlineButton } from '../editing/OnlineButton';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { FoldedRow } from './FoldedRow';

const DISC = <IconDisc icon="repeat" tone="info" />;

function SeriesRow({ series: { id, version, clientId }, last }: EndingSeries): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { now, today, timeZone } = usePracticeClock();
  const start = Date.parse(last.startsAt);
  const name = useAppSelector((state) => (clientId ? selectClientName(state, clientId) : last.serviceName));
  return (
    <ActionRow
      leading={DISC}
      title={`${start <= now ? 'Series ended' : 'Series ending'}: ${name}`}
      detail={`${clientId ? `${last.serviceName} · Last visit` : 'Last class'}: ${formatMoment(start, timeZone, today)}`}
      {...linkTo(clientId ? 'Appointment' : 'Class', { id: last.id })}
    >
      <ActionButton
        label="Let go"
        fullLabel={`Let go: ${name}`}
        variant="plain"
        action={() => api('updateSeries', { id, version, ended: true })}
      />
      <OnlineButton
        label="Extend"
        fullLabel={`Extend: ${name}`}
        variant="soft"
        onPress={() => navigation.navigate('ExtendSeries', { id })}
      />
    </ActionRow>
  );
}

/** Several fold into one row. They wait for weeks, and would crowd out the day's own work. */
export function EndingSeriesRow({ endings }: { endings: EndingSeries[] }): ReactNode {
  const rows = endings.map((ending) => <SeriesRow key={ending.series.id} {...ending} />);
  if (rows.length === 1) return rows;
  return (
    <FoldedRow
      staysOpen
      leading={DISC}
      title={`${rows.length} series ending`}
      detail="Extend each, or let it go"
    >
      {rows}
    </FoldedRow>
  );
}
