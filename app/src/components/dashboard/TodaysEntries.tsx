import { daysFrom, startOfWeek } from '@wellness/core';
import sumBy from 'lodash/sumBy';
import { memo, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { countedVisits } from '../../redux/appointments/selectors';
import { selectCaptionOf } from '../../redux/classes/captions';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import { formatHours } from '../../utils/format/amounts';
import { formatTime } from '../../utils/format/dates';
import { countEntries, describeSeats, isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { STATUS_LOOK } from '../appointments/statusLook';
import { useLinkTo } from '../frame/useLinkTo';
import { ServiceMark } from '../services/ServiceMark';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Card, RowGroup, Section } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { tones } from '../ui/theme';

/** Room for the widest time of its kind, "00:00" or "10:00 AM", so that the names line up. */
const widthOf = (time: string): number => (time.length > 5 ? 76 : 48) * PixelRatio.getFontScale();

interface RowProps {
  entry: DayEntry;
  timeZone: string;
  isOver: boolean;
}

const TodayRow = memo(function TodayRow({ entry, timeZone, isOver }: RowProps) {
  const linkTo = useLinkTo();
  const { title, color, place } = useAppSelector(selectCaptionOf)(entry);
  const start = formatTime(Date.parse(entry.startsAt), timeZone);
  const status = entry.status === 'confirmed' ? undefined : STATUS_LOOK[entry.status];
  const details = [
    isClassEntry(entry) ? describeSeats(entry) : entry.serviceName,
    place,
    !isClassEntry(entry) && entry.movingTo ? 'Asks to move' : status?.label,
  ];
  return (
    <ListRow
      leading={
        <View style={{ minWidth: widthOf(start) }}>
          <Text variant="strong" color={isOver ? 'muted' : 'accent'}>
            {start}
          </Text>
          <Text variant="small" color="muted">
            {formatTime(Date.parse(entry.endsAt), timeZone)}
          </Text>
        </View>
      }
      title={title}
      detail={details.filter(Boolean).join(' · ')}
      trailing={
        status ? (
          <Icon name={status.icon} color={tones[status.tone].ink} />
        ) : (
          <ServiceMark color={color ?? null} />
        )
      }
      {...linkTo(isClassEntry(entry) ? 'Class' : 'Appointment', { id: entry.id })}
    />
  );
});

export function TodaysEntries(): ReactNode {
  const { now, today, timeZone } = usePracticeClock();
  const byDay = useAppSelector(selectEntriesByDay);
  const weekStart = useAppSelector(selectWeekStart);
  const todays = countedVisits(byDay.get(today));
  const week = daysFrom(startOfWeek(today, weekStart), 7).flatMap((day) => countedVisits(byDay.get(day)));
  const weekHours = `${formatHours(sumBy(week, 'durationMin'))} booked this week`;
  if (todays.length === 0)
    return (
      <Card>
        <EmptyState icon="sun" title="No appointments today" message={weekHours} />
      </Card>
    );
  return (
    <Section title={`${countEntries(todays)} today`}>
      <RowGroup>
        {todays.map((entry) => (
          <TodayRow
            key={entry.id}
            entry={entry}
            timeZone={timeZone}
            isOver={Date.parse(entry.endsAt) <= now}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="muted">
        {weekHours}
      </Text>
    </Section>
  );
}
