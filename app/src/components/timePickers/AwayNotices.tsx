import { isoOf, spanOfDays, type Interval, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectBusy } from '../../redux/outsideCalendars/selectors';
import { selectTimeOffOn, selectTimeZone } from '../../redux/practice/selectors';
import { formatTimeRange } from '../../utils/format/dates';
import { busyOn } from '../../utils/schedule/dayLayout';
import { describeTimeOff, nameTimeOff } from '../../utils/schedule/timeOffDays';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  date: LocalDate;
  /** Opens a time off. Without this, time off is named but cannot be tapped. */
  onEdit?: (timeOffId: string) => void;
}

/** Names each time off that touches a date and says how long it lasts, and lists the date's busy times. */
export function AwayNotices({ date, onEdit }: Props): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  const day = spanOfDays(date, 1, timeZone);
  const busy = busyOn(day, useAppSelector(selectBusy));
  const describeBusy = ({ start, end }: Interval): string =>
    start === day.start && end === day.end
      ? 'All day'
      : formatTimeRange({ startsAt: isoOf(start), endsAt: isoOf(end) }, timeZone);
  return (
    <>
      {useAppSelector(selectTimeOffOn)(date).map((timeOff) => (
        <Notice
          key={timeOff.id}
          tone="neutral"
          icon="sun"
          message={`${nameTimeOff([timeOff])} · ${describeTimeOff(timeOff, timeZone)}`}
        >
          {onEdit && <Button label="Edit time off" variant="plain" onPress={() => onEdit(timeOff.id)} />}
        </Notice>
      ))}
      <Notice
        tone="neutral"
        icon="calendar"
        message={busy.length > 0 && `Busy · ${busy.map(describeBusy).join(', ')}`}
      />
    </>
  );
}
