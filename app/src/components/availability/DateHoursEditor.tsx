import {
  dayNumberOf,
  intervalOf,
  isOpen,
  isWithinHours,
  weekdayOfDayNumber,
  type HoursRange,
  type LocalDate,
} from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { backToWeeklyHours } from '../../redux/practice/dateHours';
import { selectOwnHoursOn, selectTimeZone, selectWeeklyHours } from '../../redux/practice/selectors';
import { formatCount } from '../../utils/format/amounts';
import { formatFullDay, formatWeekday } from '../../utils/format/dates';
import { formatRanges } from '../../utils/format/hours';
import { EntryRow } from '../classes/EntryRow';
import { ActionButton } from '../editing/ActionButton';
import { FormScreen } from '../editing/FormScreen';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { AwayNotices } from '../timePickers/AwayNotices';
import { DayFields } from '../timePickers/HoursFields';
import { RowGroup } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { rangesOf, useDateHoursForm } from './useDateHoursForm';

const staysBooked = (count: number): string =>
  `${formatCount(count, 'booking')} ${count === 1 ? 'falls' : 'fall'} outside these hours. Nothing is cancelled.`;

export function DateHoursEditor({ date }: { date: LocalDate }): ReactNode {
  const dispatch = useAppDispatch();
  const { leave } = useLeaveGuard();
  const timeZone = useAppSelector(selectTimeZone);
  const weekday = weekdayOfDayNumber(dayNumberOf(date));
  const weekly = useAppSelector(selectWeeklyHours).filter((rule) => rule.weekday === weekday);
  const own = useAppSelector((state) => selectOwnHoursOn(state, date));
  // The button outlives the record, so that a removal whose reply was lost can be finished.
  const [hadOwn] = useState(!!own);
  const booked = (useAppSelector(selectEntriesByDay).get(date) ?? []).filter(({ status }) => isOpen(status));
  const form = useDateHoursForm(date, own?.ranges.map((range) => ({ ...range, weekday })) ?? weekly);

  const outsideOf = (ranges: HoursRange[]): typeof booked =>
    booked.filter(
      (each) =>
        !isWithinHours(intervalOf(each), { timeZone, rules: [], dateHours: [{ date, ranges }], timeOff: [] }),
    );
  const typed = rangesOf(form.values.rules);
  const outside = typed ? outsideOf(typed) : [];
  const outsideWeekly = outsideOf(weekly).length;
  const usually = `${formatWeekday(weekday)} is usually ${formatRanges(weekly) || 'off'}.`;
  return (
    <FormScreen title="Hours for one date" form={form} submitLabel="Save">
      <Column>
        <Column gap="xxs">
          <Text variant="title">{formatFullDay(date)}</Text>
          <Text color="muted">{usually}</Text>
        </Column>
        <AwayNotices date={date} />
        <RowGroup>
          <DayFields alone form={form} weekday={weekday} />
        </RowGroup>
        <Notice tone="warning" message={outside.length > 0 && staysBooked(outside.length)} />
        <GrowingList
          items={outside}
          renderItem={(each) => <EntryRow key={each.id + each.startsAt} entry={each} />}
        />
      </Column>
      {(hadOwn || !!own) && (
        <ActionButton
          label="Back to weekly hours"
          icon="rotate-ccw"
          variant="soft"
          question={
            outsideWeekly > 0
              ? {
                  title: 'Back to weekly hours?',
                  message: `${usually} ${staysBooked(outsideWeekly)}`,
                  yes: 'Yes, weekly hours',
                  no: 'Keep these hours',
                }
              : undefined
          }
          action={() => dispatch(backToWeeklyHours(date)).then(() => leave())}
        />
      )}
    </FormScreen>
  );
}
