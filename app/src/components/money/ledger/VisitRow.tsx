import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatMoment } from '../../../utils/format/dates';
import { standingOf } from '../../../utils/money/standing';
import { useLinkTo } from '../../frame/useLinkTo';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { ActionRow } from '../../ui/ActionRow';
import { PaymentButton } from '../payments/PaymentButton';
import { useAccount } from '../payments/useAccount';

const NOT_HELD: Partial<Record<Appointment['status'], string>> = {
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

export function VisitRow({ visit }: { visit: Appointment }): ReactNode {
  const linkTo = useLinkTo();
  const { today, timeZone } = usePracticeClock();
  const { id, serviceName, startsAt, status, packId } = visit;
  const standing = standingOf(useAccount(visit));
  const when = formatMoment(Date.parse(startsAt), timeZone, today);
  return (
    <ActionRow
      title={when}
      detail={[serviceName, NOT_HELD[status], !packId && standing?.label].filter(Boolean).join(' · ')}
      {...linkTo('Appointment', { id })}
      beside={
        standing?.isOwed && (
          <PaymentButton item={visit} label="Settle" fullLabel={`Settle: ${when}`} variant="soft" />
        )
      }
    />
  );
}
