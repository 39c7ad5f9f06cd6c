import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  dayNumberOf,
  isBusyDuring,
  minutesAt,
  workingRanges,
  type Interval,
  type LocalDate,
} from '@wellness/core';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeOffOn, selectWorkingHours } from '../../redux/practice/selectors';
import { formatHourMark } from '../../utils/format/dates';
import { isClassEntry, type DayEntry } from '../../utils/schedule/classEntries';
import { layOutDay, visibleMinutes } from '../../utils/schedule/dayLayout';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import { AwayBand } from './AwayBand';
import { CancelledVisits } from './CancelledVisits';
import { DayActions } from './DayActions';
import { EntryBlock } from './EntryBlock';
import { FreeTime } from './FreeTime';
import { GUTTER_WIDTH, placeOnTimeline } from './timelineScale';

/** A column for each date, with blocks as tall as their duration and unavailable time greyed. */
export function Timeline({ dates }: { dates: LocalDate[] }): ReactNode {
  const styles = useStyles();
  const { now, today, timeZone } = usePracticeClock();
  const navigation = useNavigation();
  const openEntry = (entry: DayEntry): void =>
    navigation.navigate(isClassEntry(entry) ? 'Class' : 'Appointment', { id: entry.id });
  const hours = useAppSelector(selectWorkingHours);
  const byDay = useAppSelector(selectEntriesByDay);
  const timeOffOn = useAppSelector(selectTimeOffOn);
  const days = dates.map((date) =>
    layOutDay(
      date,
      hours,
      [addDays(date, -1), date].flatMap((each) => byDay.get(each) ?? []),
      timeOffOn(date),
    ),
  );
  const visible = visibleMinutes(days);
  const place = (minutes: Interval) => placeOnTimeline(minutes, visible.start);
  const topOf = (minute: number) => ({ top: place({ start: minute, end: minute }).top });
  const hourMarks = range(visible.start, visible.end, 60);
  const nowMinute = minutesAt(now, timeZone);

  const onlyDate = dates.length === 1 && dates[0];
  const isEmpty = days.every(({ blocks }) => blocks.length === 0);
  const isBusy = dates.some((date) =>
    workingRanges(hours, dayNumberOf(date), 1).some((working) => isBusyDuring(hours, working)),
  );
  const whyClosed =
    days.every(({ open }) => open.length === 0) &&
    (nameTimeOff(dates.flatMap((date) => timeOffOn(date))) ??
      (isBusy ? 'Busy in another calendar' : isEmpty && 'No working hours'));

  const nowInView = nowMinute >= visible.start && nowMinute <= visible.end;
  const scroller = useRef<ScrollView>(null);
  const [firstOffset] = useState(
    nowInView && dates.includes(today) ? Math.max(0, topOf(nowMinute - 120).top) : 0,
  );
  useEffect(() => {
    if (firstOffset > 0) scroller.current?.scrollTo({ y: firstOffset, animated: false });
  }, [firstOffset]);

  return (
    <>
      {whyClosed && (
        <Text color="muted" centered style={styles.closed}>
          {whyClosed}. You can still book with the + button.
        </Text>
      )}
      <ScrollView ref={scroller} tabIndex={0}>
        <View style={styles.timeline}>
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
          <View style={[styles.days, { height: place(visible).height }]}>
            <View style={styles.layer}>
              {days.map(({ open }, column) => (
                <View key={column} style={styles.day}>
                  {open.map((minutes, index) => (
                    <View key={index} style={[styles.open, place(minutes)]} />
                  ))}
                </View>
              ))}
              {hourMarks.map((minute) => (
                <View key={minute} style={[styles.hourLine, topOf(minute)]} />
              ))}
            </View>
            {/* Keys are positions, so that paging updates the views in place. */}
            {days.map(({ date, away, free, blocks }, column) => (
              <View key={column} style={[styles.day, column > 0 && styles.nextDay]}>
                {away.map((band, index) => (
                  <AwayBand key={index} band={band} visible={visible} narrow={days.length > 1} />
                ))}
                {date === today && nowInView && (
                  <View style={[styles.nowLine, topOf(nowMinute)]}>
                    <View style={styles.nowDot} />
                  </View>
                )}
                {free.map((minutes, index) => (
                  <FreeTime key={index} date={date} free={minutes} origin={visible.start} />
                ))}
                {blocks.map((block, index) => (
                  <EntryBlock
                    key={index}
                    block={block}
                    origin={visible.start}
                    timeZone={timeZone}
                    narrow={days.length > 1}
                    onPress={openEntry}
                  />
                ))}
              </View>
            ))}
          </View>
        </View>
        {!!onlyDate && <DayActions date={onlyDate} />}
        <CancelledVisits dates={dates} />
      </ScrollView>
    </>
  );
}

const across = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } as const;

const useStyles = themedStyles((colors) => ({
  timeline: { flexDirection: 'row', paddingVertical: space.md, paddingRight: space.lg },
  gutter: { width: GUTTER_WIDTH },
  hourMark: { position: 'absolute', right: space.sm, marginTop: -space.sm },
  days: { flex: 1, flexDirection: 'row', backgroundColor: colors.sunken },
  layer: { ...across, top: 0, bottom: 0, flexDirection: 'row' },
  day: { flex: 1 },
  nextDay: { boxShadow: `inset 1px 0 ${colors.line}` },
  open: { ...across, backgroundColor: colors.surface },
  hourLine: { ...across, height: 1, backgroundColor: colors.line },
  nowDot: {
    width: 7,
    height: 7,
    margin: -3,
    borderRadius: 4,
    backgroundColor: colors.danger,
  },
  closed: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  nowLine: { ...across, height: 1, zIndex: 1, backgroundColor: colors.danger },
}));
