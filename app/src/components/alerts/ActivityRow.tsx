import type { Activity, Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { registerOf } from '../../redux/activity/selectors';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatAgo, formatMoment } from '../../utils/format/dates';
import { withFallback } from '../../utils/withFallback';
import { plainLook, STATUS_LOOK, type Look } from '../appointments/statusLook';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { IconDisc, Pill } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';

const LOOKS = withFallback<Activity['kind'] | NonNullable<Activity['detail']>, Look>(
  {
    booked: { label: 'Booked', icon: 'calendar', tone: 'accent' },
    changed: { label: 'Changed', icon: 'edit-2', tone: 'info' },
    completed: STATUS_LOOK.completed,
    requested: STATUS_LOOK.requested,
    moved: { label: 'Moved', icon: 'corner-up-right', tone: 'info' },
    move_requested: { ...STATUS_LOOK.requested, label: 'Asks to move' },
    move_withdrawn: { label: 'Move withdrawn', icon: 'corner-up-left', tone: 'info' },
    move_lapsed: { label: 'Move not answered', icon: 'corner-up-left', tone: 'warning' },
    details_added: { label: 'Added details', icon: 'message-square', tone: 'info' },
    accepted: { label: 'Accepted', icon: 'check', tone: 'accent' },
    declined: { label: 'Declined', icon: 'x', tone: 'danger' },
    no_show: STATUS_LOOK.no_show,
    cancelled: { label: 'Cancelled', icon: 'x', tone: 'danger' },
    client_added: { label: 'New client', icon: 'user-plus', tone: 'info' },
  },
  plainLook,
);

const OLD_TIME_KEPT: Look = { label: 'Old time kept', icon: 'corner-up-left', tone: 'info' };

function lookOf({ kind, detail, startsAt, visits }: Activity, appointment: Appointment | undefined): Look {
  if (detail === 'moved' && visits) return { ...LOOKS.moved, label: 'Series moved' };
  if (kind === 'changed' && detail === 'declined') return OLD_TIME_KEPT;
  // Release 0.3.0 stored a move that still waits as `moved`.
  if (detail === 'moved' && appointment?.movedFrom && appointment.startsAt === startsAt)
    return LOOKS.move_requested;
  return LOOKS[detail && detail in LOOKS ? detail : kind];
}

export function ActivityRow({ item }: { item: Activity }): ReactNode {
  const linkTo = useLinkTo();
  const { now, today, timeZone } = usePracticeClock();
  const clientName = useAppSelector((state) => selectClientName(state, item.clientId));
  const { appointmentId, clientId } = item;
  const appointment = useAppSelector((state) => state.records.appointments[appointmentId ?? '']);
  const { label, ...look } = lookOf(item, appointment);
  const classId = registerOf(item, appointment);
  const times = [item.previousStartsAt, item.startsAt].flatMap((time) =>
    time ? formatMoment(Date.parse(time), timeZone, today) : [],
  );
  const visit = times.length === 1 ? `${times[0]} ${classId ? 'class' : 'visit'}` : times.join(' → ');
  const link = appointmentId
    ? linkTo(classId ? 'Class' : 'Appointment', { id: classId ?? appointmentId })
    : clientId && linkTo('Client', { id: clientId });
  return (
    <ListRow
      leading={<IconDisc {...look} />}
      title={`${label}: ${classId ? appointment?.serviceName : clientName}`}
      detail={[visit, item.visits && `and ${item.visits - 1} later`, formatAgo(Date.parse(item.at), now)]
        .filter(Boolean)
        .join(' · ')}
      trailing={item.read ? undefined : <Pill label="New" tone="accent" />}
      {...link}
    />
  );
}
