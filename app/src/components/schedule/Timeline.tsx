import { addDays, minutesAt, type Interval, type LocalDate } from '@wellness/core';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { selectAppointmentsByDay } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkingHours } from '../../redux/practice/selectors';
import { formatHourMark } from '../../utils/format/dates';
import { layOutDay, visibleMinutes } from '../../utils/schedule/dayLayout';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import { AppointmentBlock } from './AppointmentBlock';
import { placeOnTimeline } from './timelineScale';
import { usePracticeClock } from './usePracticeClock';

export function Timeline({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const { now, today, timeZone } = usePracticeClock();
  const hours = useAppSelector(selectWorkingHours);
  const byDay = useAppSelector(selectAppointmentsByDay);
  const day = layOutDay(
    date,
    hours,
    [addDays(date, -1), date].flatMap((each) => byDay.get(each) ?? []),
  );
  const visible = visibleMinutes([day]);
  const place = (minutes: Interval) => placeOnTimeline(minutes, visible.start);
  const topOf = (minute: number) => ({ top: place({ start: minute, end: minute }).top });
  const hourMarks = range(visible.start, visible.end, 60);
  const nowMinute = minutesAt(now, timeZone);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.timeline}>
      <View aria-hidden style={styles.gutter}>
        {hourMarks.map((minute) => (
          <Text
            key={minute}
            variant="caption"
            color="muted"
            allowFontScaling={false}
            style={[styles.hourMark, topOf(minute)]}
          >
            {formatHourMark(minute)}
          </Text>
        ))}
      </View>
      <View style={[styles.day, { height: place(visible).height }]}>
        {day.open.map((open) => (
          <View key={open.start} style={[styles.open, place(open)]} />
        ))}
        {hourMarks.map((minute) => (
          <View key={minute} style={[styles.hourLine, topOf(minute)]} />
        ))}
        {day.blocks.map((block) => (
          <AppointmentBlock
            key={block.appointment.id}
            block={block}
            origin={visible.start}
            timeZone={timeZone}
          />
        ))}
        {date === today && nowMinute >= visible.start && nowMinute <= visible.end && (
          <View style={[styles.nowLine, topOf(nowMinute)]} />
        )}
      </View>
    </ScrollView>
  );
}

const across = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } as const;

const useStyles = themedStyles((colors) => ({
  timeline: { flexDirection: 'row', paddingVertical: space.md, paddingRight: space.lg },
  gutter: { width: 56 },
  hourMark: { position: 'absolute', right: space.sm, marginTop: -space.sm },
  day: { flex: 1, backgroundColor: colors.sunken },
  open: { ...across, backgroundColor: colors.surface },
  hourLine: { ...across, height: 1, backgroundColor: colors.line },
  nowLine: { ...across, height: 2, backgroundColor: colors.danger },
}));
