import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { formatMoment, formatTimeRange } from '../../utils/format/dates';
import { standingOf } from '../../utils/money/standing';
import type { ScheduleEntry } from '../../utils/schedule/waitingMoves';
import { useLinkTo } from '../frame/useLinkTo';
import { useAccount } from '../money/payments/useAccount';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { STATUS_LOOK } from './statusLook';
import { useAppointmentNames } from './useAppointmentNames';

interface Props {
  appointment: ScheduleEntry;
  withDate?: boolean;
  withoutClient?: boolean;
}

export function AppointmentRow({ appointment, withDate, withoutClient }: Props): ReactNode {
  const linkTo = useLinkTo();
  const { today, timeZone } = usePracticeClock();
  const { clientName, serviceName } = useAppointmentNames(appointment);
  const seriesLength = useAppSelector(({ records }) => records.series[appointment.seriesId ?? '']?.length);
  const money = standingOf(useAccount(appointment));
  const { label, icon, tone } = STATUS_LOOK[appointment.status];
  const moment = (instant: string): string => formatMoment(Date.parse(instant), timeZone, today);
  const time = withDate ? moment(appointment.startsAt) : formatTimeRange(appointment, timeZone);
  const missed = appointment.status === 'cancelled' || appointment.status === 'no_show';
  const parts = withoutClient ? [time, serviceName] : [clientName, time, serviceName];
  const [title = '', ...details] = [
    ...parts,
    withoutClient && seriesLength && `${appointment.seriesPosition} of ${seriesLength}`,
    missed && label,
    appointment.lateCancellation && 'Late',
    money?.isOwed && money.label,
    appointment.movingTo && `Asks to move to ${moment(appointment.movingTo)}`,
    appointment.movedFrom && `Asks to move from ${moment(appointment.movedFrom)}`,
  ].filter((part): part is string => !!part);

  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} label={missed ? undefined : label} />}
      title={title}
      detail={details.join(' · ')}
      {...linkTo('Appointment', { id: appointment.id })}
    />
  );
}
