import type { ReactNode } from 'react';
import { selectCaptionOf } from '../../redux/classes/captions';
import { useAppSelector } from '../../redux/hooks';
import { formatMoment, formatTimeRange } from '../../utils/format/dates';
import {
  describeSeats,
  isClassEntry,
  type ClassEntry,
  type DayEntry,
} from '../../utils/schedule/classEntries';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { IconDisc } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { lookOfClass } from './classLook';

function ClassRow({ entry, withDate }: { entry: ClassEntry; withDate?: boolean }): ReactNode {
  const linkTo = useLinkTo();
  const { today, timeZone } = usePracticeClock();
  const { label, icon, tone } = lookOfClass(entry);
  const { place } = useAppSelector(selectCaptionOf)(entry);
  const cancelled = entry.status === 'cancelled';
  const time = withDate
    ? formatMoment(Date.parse(entry.startsAt), timeZone, today)
    : formatTimeRange(entry, timeZone);
  return (
    <ListRow
      leading={<IconDisc icon={icon} tone={tone} label={cancelled ? undefined : label} />}
      title={entry.serviceName}
      detail={[time, cancelled ? 'Class cancelled' : describeSeats(entry), place].filter(Boolean).join(' · ')}
      {...linkTo('Class', { id: entry.id })}
    />
  );
}

/** A row for a visit or a class. */
export function EntryRow({ entry, withDate }: { entry: DayEntry; withDate?: boolean }): ReactNode {
  return isClassEntry(entry) ? (
    <ClassRow entry={entry} withDate={withDate} />
  ) : (
    <AppointmentRow appointment={entry} withDate={withDate} />
  );
}
