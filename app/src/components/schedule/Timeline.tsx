import { useNavigation } from '@react-navigation/native';
import { addDays, dayNumberOf, isBusyDuring, minutesAt, workingRanges, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectCaptionOf } from '../../redux/classes/captions';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector, useOffline } from '../../redux/hooks';
import { selectTimeOffOn, selectWorkingHours } from '../../redux/practice/selectors';
import { isClassEntry } from '../../utils/schedule/classEntries';
import { layOutDay, openingMinute, visibleMinutes } from '../../utils/schedule/dayLayout';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import { useLinkTo } from '../frame/useLinkTo';
import { Swipeable } from '../timePickers/Swipeable';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { View } from '../ui/elements';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import { AwayBand } from './AwayBand';
import { CancelledVisits } from './CancelledVisits';
import { DayActions } from './DayActions';
import { EntryBlock } from './EntryBlock';
import { FreeTime } from './FreeTime';
import { TimelineGround } from './TimelineGround';
import { GUTTER_WIDTH, POINTS_PER_MINUTE } from './timelineScale';
import { TimelineScroll } from './TimelineScroll';

interface Props {
  dates: LocalDate[];
  /** A week has room for whole names, and a day's actions are in the pane beside it. */
  wide: boolean;
  onStep: (direction: 1 | -1) => void;
}

/** A column for each date, with blocks as tall as their duration. */
export function Timeline({ dates, wide, onStep }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { now, today, timeZone } = usePracticeClock();
  const offline = useOffline();
  const hours = useAppSelector(selectWorkingHours);
  const byDay = useAppSelector(selectEntriesByDay);
  const timeOffOn = useAppSelector(selectTimeOffOn);
  const captionOf = useAppSelector(selectCaptionOf);
  const linkTo = useLinkTo();
  const book = (date: LocalDate, time: string): void => navigation.navigate('NewAppointment', { date, time });

  const days = dates.map((date) =>
    layOutDay(
      date,
      hours,
      [addDays(date, -1), date].flatMap((each) => byDay.get(each) ?? []),
      timeOffOn(date),
    ),
  );
  const visible = visibleMinutes(days);
  const onlyDate = dates.length === 1 && dates[0];
  const room = onlyDate ? 'day' : wide ? 'wholeName' : 'firstName';

  const isBusy = (date: LocalDate): boolean =>
    workingRanges(hours, dayNumberOf(date), 1).some((working) => isBusyDuring(hours, working));
  const isEmpty = days.every(({ blocks }) => blocks.length === 0);
  const whyClosed =
    days.every(({ open }) => open.length === 0) &&
    (nameTimeOff(dates.flatMap((date) => timeOffOn(date))) ??
      (dates.some(isBusy) ? 'Busy in another calendar' : isEmpty && 'No working hours'));

  const nowMinute = minutesAt(now, timeZone);
  const nowInView = nowMinute >= visible.start && nowMinute <= visible.end;
  const topOf = (minute: number): number => (minute - visible.start) * POINTS_PER_MINUTE;

  return (
    <>
      {whyClosed && (
        <Text color="muted" centered style={styles.closed}>
          {whyClosed}. You can still book with the + button.
        </Text>
      )}
      <TimelineScroll
        page={dates.join()}
        opensAt={topOf(openingMinute(days, visible, today, nowMinute))}
        days={days.map(({ blocks }) =>
          blocks.map(({ start, end }) => ({ start: topOf(start), end: topOf(end) })),
        )}
      >
        <Swipeable onStep={onStep} style={styles.timeline}>
          <TimelineGround visible={visible} open={days.map(({ open }) => open)} />
          <View style={styles.days}>
            {/* Keys are positions, so that paging updates the views in place. */}
            {days.map(({ date, away, free, blocks }, column) => (
              <View key={column} style={[styles.day, column > 0 && styles.nextDay]}>
                {away.map((band, index) => (
                  <AwayBand
                    key={index}
                    date={date}
                    band={band}
                    visible={visible}
                    narrow={room === 'firstName'}
                    link={band.timeOff && linkTo('EditTimeOff', { id: band.timeOff.id })}
                  />
                ))}
                {date === today && nowInView && (
                  <View style={[styles.nowLine, { top: topOf(nowMinute) }]}>
                    <View style={styles.nowDot} />
                  </View>
                )}
                {free.map((minutes, index) => (
                  <FreeTime
                    key={index}
                    date={date}
                    free={minutes}
                    origin={visible.start}
                    disabled={offline}
                    onPress={book}
                  />
                ))}
                {blocks.map((block, index) => (
                  <EntryBlock
                    key={index}
                    block={block}
                    caption={captionOf(block.entry)}
                    origin={visible.start}
                    timeZone={timeZone}
                    room={room}
                    {...linkTo(isClassEntry(block.entry) ? 'Class' : 'Appointment', { id: block.entry.id })}
                  />
                ))}
              </View>
            ))}
          </View>
        </Swipeable>
        {!!onlyDate && !wide && <DayActions date={onlyDate} />}
        <CancelledVisits dates={dates} />
      </TimelineScroll>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  timeline: { marginTop: space.xs, marginBottom: space.md, marginRight: space.lg },
  days: { position: 'absolute', top: 0, bottom: 0, left: GUTTER_WIDTH, right: 0, flexDirection: 'row' },
  day: { flex: 1 },
  nextDay: { boxShadow: `inset 1px 0 ${colors.line}` },
  closed: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    zIndex: 1,
    pointerEvents: 'none',
    // Half clear, or it would strike out the name that it crosses.
    backgroundColor: `${colors.danger}66`,
  },
  nowDot: { width: 7, height: 7, margin: -3, borderRadius: 4, backgroundColor: colors.danger },
}));
