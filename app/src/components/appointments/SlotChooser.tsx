import { addDays, dateAt, isoOf, startOfWeek, type LocalDate, type VisitLength } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/format/amounts';
import { formatMonth, formatShortDay, formatTime } from '../../utils/format/dates';
import { DatePager } from '../schedule/DatePager';
import { usePracticeClock } from '../schedule/usePracticeClock';
import { WeekStrip } from '../schedule/WeekStrip';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useFreeSlots } from './useFreeSlots';

const DAYS_SEARCHED = 365;

interface Props {
  length: VisitLength;
  date: LocalDate;
  startsAt: string;
  onDate: (date: LocalDate) => void;
  onTime: (startsAt: string) => void;
}

export function SlotChooser({ length, date, startsAt, onDate, onTime }: Props): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const findSlots = useFreeSlots(length);
  const week = groupBy(findSlots(startOfWeek(date), 7), (start) => dateAt(start, timeZone));
  const slots = week[date];
  const [nextFree] = slots ? [] : findSlots(date > today ? date : today, DAYS_SEARCHED);
  const nextFreeDate = nextFree === undefined ? undefined : dateAt(nextFree, timeZone);
  return (
    <Column gap="sm">
      <DatePager
        title={formatMonth(date)}
        unit="week"
        date={date}
        onChange={onDate}
        onStep={(direction) => onDate(addDays(date, 7 * direction))}
      />
      <WeekStrip
        date={date}
        today={today}
        describe={(day) => week[day] && formatCount(week[day].length, 'free time')}
        onChange={onDate}
      />
      {slots ? (
        <Chips
          label="Free times"
          options={slots.map((start) => ({ value: isoOf(start), label: formatTime(start, timeZone) }))}
          value={startsAt}
          onChange={onTime}
        />
      ) : (
        <Card>
          <Text color="muted" centered>
            {nextFreeDate
              ? 'No free times on this day.'
              : 'No free times in the next year. Check your weekly hours in Settings.'}
          </Text>
          {nextFreeDate && (
            <Button
              label={`Next free day: ${formatShortDay(nextFreeDate)}`}
              variant="soft"
              onPress={() => onDate(nextFreeDate)}
            />
          )}
        </Card>
      )}
    </Column>
  );
}
