import {
  addDays,
  dateAt,
  instantOf,
  isoOf,
  minutesAt,
  minutesOfTime,
  startOfWeek,
  timeOfMinutes,
  type LocalDate,
} from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../utils/format/amounts';
import { formatMonth, formatShortDay, formatTime } from '../../utils/format/dates';
import { DatePager } from '../calendar/DatePager';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { WeekStrip } from '../calendar/WeekStrip';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Column } from '../ui/Layout';
import { PickerField } from '../ui/PickerField';
import { Text } from '../ui/Text';
import type { FreeTimes } from './useFreeTimes';

const DAYS_SEARCHED = 365;

interface Props {
  freeTimes: FreeTimes;
  firstDate: LocalDate;
  startsAt: string;
  onChange: (startsAt: string) => void;
}

function NoSlots({
  freeTimes,
  date,
  onDate,
}: {
  freeTimes: FreeTimes;
  date: LocalDate;
  onDate: (date: LocalDate) => void;
}): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const [nextFree] = freeTimes.findSlots(date > today ? date : today, DAYS_SEARCHED);
  const nextDate = nextFree && dateAt(nextFree, timeZone);
  return (
    <Card>
      <Text color="muted" centered>
        {nextDate
          ? 'No free times on this day.'
          : 'No free times in the next year. Check your weekly hours in Settings.'}
      </Text>
      {!!nextDate && (
        <Button
          label={`Next free day: ${formatShortDay(nextDate)}`}
          variant="soft"
          onPress={() => onDate(nextDate)}
        />
      )}
    </Card>
  );
}

export function SlotChooser({ freeTimes, firstDate, startsAt, onChange }: Props): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const [date, setDate] = useState(firstDate);
  const [otherTime, setOtherTime] = useState(false);
  const week = groupBy(freeTimes.findSlots(startOfWeek(date), 7), (start) => dateAt(start, timeZone));
  const slots = week[date];
  const time = startsAt && timeOfMinutes(minutesAt(Date.parse(startsAt), timeZone));
  const chooseTime = (day: LocalDate, chosen: string): void =>
    onChange(chosen && isoOf(instantOf(day, minutesOfTime(chosen), timeZone)));
  const chooseDate = (day: LocalDate): void => {
    setDate(day);
    if (day !== date) chooseTime(day, otherTime ? time : '');
  };
  return (
    <Column gap="sm">
      <DatePager
        unit="week"
        date={date}
        onChange={chooseDate}
        onStep={(direction) => chooseDate(addDays(date, 7 * direction))}
      >
        <Text variant="strong" aria-live="polite">
          {formatMonth(date)}
        </Text>
      </DatePager>
      <WeekStrip
        date={date}
        today={today}
        describe={(day) => week[day] && formatCount(week[day].length, 'free time')}
        onChange={chooseDate}
      />
      {slots ? (
        <Chips
          label="Free times"
          options={slots.map((start) => ({ value: isoOf(start), label: formatTime(start, timeZone) }))}
          value={startsAt}
          onChange={onChange}
        />
      ) : (
        <NoSlots freeTimes={freeTimes} date={date} onDate={chooseDate} />
      )}
      {otherTime ? (
        <PickerField
          mode="time"
          label="Start time"
          value={time}
          onChange={(chosen) => chooseTime(date, chosen)}
        />
      ) : (
        <Button label="Other time" icon="clock" variant="plain" onPress={() => setOtherTime(true)} />
      )}
    </Column>
  );
}
