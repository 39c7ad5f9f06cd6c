import type { LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeOffOn, selectTimeZone } from '../../redux/practice/selectors';
import { describeTimeOff, nameTimeOff } from '../../utils/schedule/timeOffDays';
import { Notice } from '../ui/Notice';

/** Names each time off that touches a date, and says how long it lasts. */
export function TimeOffNotices({ date }: { date: LocalDate }): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  return useAppSelector(selectTimeOffOn)(date).map((timeOff) => (
    <Notice
      key={timeOff.id}
      tone="neutral"
      icon="sun"
      message={`${nameTimeOff([timeOff])} · ${describeTimeOff(timeOff, timeZone)}`}
    />
  ));
}
