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
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import type { FreeTimes } from '../../types/freeTimes';
import { formatCount } from '../../utils/format/amounts';
import { formatMonth, formatShortDay, formatTime } from '../../utils/format/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGrid } from '../ui/Chips';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { Text } from '../ui/Text';
import { DatePager } from './DatePager';
import { AwayNotices } from './AwayNotices';
import { usePracticeClock } from './usePracticeClock';
import { WeekStrip } from './WeekStrip';

const DAYS_SEARCHED = 365;

const NO_TIMES = {
  noneToday: 'No free times on this day.',
  none: 'No free times in the next year. Check your weekly hours in Settings.',
  next: 'Next free day',
};
const NO_CLASSES = {
  noneToday: 'No class with places left on this day.',
  none: 'No class with places left is coming up.',
  next: 'Next class',
};

interface Props {
  freeTimes: FreeTimes;
  firstDate: LocalDate;
  /** The free time that was tapped in the schedule to open this editor, if any was. */
  tappedTime?: number;
  /** The time picker is open, and comes first. Classes are often held outside the working hours. */
  anyTime?: boolean;
  /** Leaves out the way to a time that is not on offer. */
  freeOnly?: boolean;
  /** For a seat, "another time" schedules a class through this. */
  onScheduleClass?: (date: LocalDate, time: string | undefined) => void;
  startsAt: string;
  onChange: (startsAt: string) => void;
}

/** The start for a tap, which is blank if the service does not fit there. */
export function startAround(tapped: number | undefined, freeTimes: FreeTimes): string {
  const start = tapped && freeTimes.fitAround(tapped);
  return start ? isoOf(start) : '';
}

/** Fits the start to the tapped time again whenever the service changes, but never for another reason. */
function useFitToTap(tapped: number | undefined, { freeTimes, startsAt, onChange }: Props): void {
  const fit = useEffectEvent(() => {
    const fitted = startAround(tapped, freeTimes);
    if (tapped && fitted !== startsAt) onChange(fitted);
  });
  // Not a layout effect: until its own has run, Formik would write over the new service with the old one.
  useEffect(() => fit(), [freeTimes.serviceId]);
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
  const words = freeTimes.classAt ? NO_CLASSES : NO_TIMES;
  const nextDate = nextFree && dateAt(nextFree, timeZone);
  return (
    <Card>
      <Text color="muted" centered>
        {nextDate ? words.noneToday : words.none}
      </Text>
      {!!nextDate && (
        <Button
          label={`${words.next}: ${formatShortDay(nextDate)}`}
          variant="soft"
          onPress={() => onDate(nextDate)}
        />
      )}
    </Card>
  );
}

export function SlotChooser(props: Props): ReactNode {
  const { freeTimes, firstDate, anyTime, freeOnly, onScheduleClass, startsAt, onChange } = props;
  const { classAt } = freeTimes;
  const { today, timeZone } = usePracticeClock();
  const weekStart = useAppSelector(selectWeekStart);
  const [otherTime, setOtherTime] = useState(!!anyTime);
  const [tapped, setTapped] = useState(props.tappedTime);
  useFitToTap(tapped, props);

  // Other days can be looked at without losing the start. When the start changes, its day comes into view.
  const start = Date.parse(startsAt);
  const startDate = startsAt && dateAt(start, timeZone);
  const [view, setView] = useState({ startsAt, date: startDate || firstDate });
  if (view.startsAt !== startsAt) setView({ startsAt, date: startDate || view.date });
  const { date } = view;

  const week = groupBy(freeTimes.findSlots(startOfWeek(date, weekStart), 7), (slot) =>
    dateAt(slot, timeZone),
  );
  const slots = week[date];
  const time = startDate === date ? timeOfMinutes(minutesAt(start, timeZone)) : '';
  const tappedHere = tapped !== undefined && dateAt(tapped, timeZone) === date ? tapped : undefined;
  const wantedTime = time || (tappedHere && timeOfMinutes(minutesAt(tappedHere, timeZone))) || undefined;
  const choose = (chosen: string): void => {
    setTapped(undefined);
    onChange(chosen);
  };
  const chooseTime = (day: LocalDate, chosen: string): void =>
    choose(chosen && isoOf(instantOf(day, minutesOfTime(chosen), timeZone)));
  const chooseDate = (day: LocalDate): void => {
    setView({ startsAt, date: day });
    // A time in the open picker belongs to whichever day is in view.
    if (otherTime && !classAt && time && day !== date) chooseTime(day, time);
  };
  const timePicker = (
    <PickerField
      mode="time"
      label="Start time"
      value={time}
      onChange={(chosen) => chooseTime(date, chosen)}
    />
  );
  const stepWeek = (weeks: number): void => chooseDate(addDays(date, 7 * weeks));
  return (
    <Column gap="sm">
      <DatePager unit="week" date={date} onChange={chooseDate} onStep={stepWeek}>
        <Text variant="strong" aria-live="polite">
          {formatMonth(date)}
        </Text>
      </DatePager>
      <WeekStrip
        date={date}
        today={today}
        describe={(day) => week[day] && formatCount(week[day].length, 'free time')}
        onChange={chooseDate}
        onStep={stepWeek}
      />
      <AwayNotices date={date} />
      <Notice
        tone="info"
        icon="info"
        message={
          startsAt
            ? startDate !== date &&
              `Still set for ${formatShortDay(startDate)}, ${formatTime(start, timeZone)}. Choose a time to change that.`
            : tappedHere !== undefined &&
              (classAt
                ? `No class with places left at ${formatTime(tappedHere, timeZone)}.`
                : `This service does not fit at ${formatTime(tappedHere, timeZone)}. Choose another time or service.`)
        }
      />
      {anyTime && timePicker}
      {slots ? (
        <ChipGrid
          label="Free times"
          options={slots.map((slot) => ({
            value: isoOf(slot),
            label: formatTime(slot, timeZone),
            detail: classAt && `${formatCount(classAt(slot)?.placesLeft ?? 0, 'place')} left`,
          }))}
          value={startsAt}
          onChange={choose}
        />
      ) : (
        !anyTime && <NoSlots freeTimes={freeTimes} date={date} onDate={chooseDate} />
      )}
      {classAt && onScheduleClass && (
        <Button
          label="Schedule a class"
          icon="plus"
          variant="plain"
          onPress={() => onScheduleClass(date, wantedTime)}
        />
      )}
      {classAt || freeOnly || anyTime ? null : otherTime ? (
        timePicker
      ) : (
        <Button label="Other time" icon="clock" variant="plain" onPress={() => setOtherTime(true)} />
      )}
    </Column>
  );
}
