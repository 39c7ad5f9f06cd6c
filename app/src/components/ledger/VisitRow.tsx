import { useNavigation } from '@react-navigation/native';
import { owedForVisit, type Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { describeBalance } from '../../utils/format/balances';
import { formatMoment } from '../../utils/format/dates';
import { standingOf } from '../../utils/payments/standing';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { PaymentButton } from '../payments/PaymentButton';
import { useAccount } from '../payments/useAccount';
import { ActionRow } from '../ui/ActionRow';

const NOT_HELD: Partial<Record<Appointment['status'], string>> = {
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

export function VisitRow({ visit }: { visit: Appointment }): ReactNode {
  const navigation = useNavigation();
  const { today, timeZone } = usePracticeClock();
  const { id, serviceName, startsAt, status, currency } = visit;
  const owedMinor = owedForVisit(visit);
  const isDue = standingOf(useAccount(visit))?.isOwed;
  const when = formatMoment(Date.parse(startsAt), timeZone, today);
  const details = [
    serviceName,
    NOT_HELD[status],
    owedMinor !== 0 && describeBalance({ currency, owedMinor }),
  ];
  return (
    <ActionRow
      title={when}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Appointment', { id })}
      beside={
        isDue && <PaymentButton item={visit} label="Settle" fullLabel={`Settle: ${when}`} variant="soft" />
      }
    />
  );
}
