import { addDays, addMonths, daysFrom, startOfWeek, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countedVisits } from '../../redux/appointments/selectors';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import type { TabProps } from '../../types/navigation';
import { formatDayAndMonth, formatLongDay, formatShortMonth } from '../../utils/format/dates';
import { countEntries } from '../../utils/schedule/classEntries';
import { AddButton } from '../frame/AddButton';
import { HistoryNotice } from '../frame/HistoryNotice';
import { TabScreen } from '../frame/screens';
import { DatePager } from '../timePickers/DatePager';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { WeekStrip } from '../timePickers/WeekStrip';
import { Button } from '../ui/Button';
import { View } from '../ui/elements';
import { Segments } from '../ui/Segments';
import { space } from '../ui/theme';
import { useWindowFits } from '../ui/useWindowFits';
import { monthGridOf } from './MonthGrid';
import { ScheduleBody } from './ScheduleBody';
import { GUTTER_WIDTH } from './timelineScale';
import { useOldAppointments } from './useOldAppointments';
import { useSchedulePage, type ViewName } from './useSchedulePage';

const weekOf = (date: LocalDate, weekStart: number): LocalDate[] => daysFrom(startOfWeek(date, weekStart), 7);

const VIEWS = {
  day: { label: 'Day', datesOf: (date: LocalDate) => [date], step: addDays, describe: formatLongDay },
  week: {
    label: 'Week',
    datesOf: weekOf,
    step: (date: LocalDate, weeks: number) => addDays(date, 7 * weeks),
    describe: (date: LocalDate, weekStart: number) =>
      [0, 6].map((days) => formatDayAndMonth(addDays(startOfWeek(date, weekStart), days))).join(' – '),
  },
  month: { label: 'Month', datesOf: monthGridOf, step: addMonths, describe: formatLongDay },
};

const VIEW_OPTIONS = Object.entries(VIEWS).map(([value, { label }]) => ({ value: value as ViewName, label }));

export function ScheduleScreen(props: TabProps<'Schedule'>): ReactNode {
  const { today } = usePracticeClock();
  const wide = useWindowFits('twoPanes');
  const byDay = useAppSelector(selectEntriesByDay);
  const weekStart = useAppSelector(selectWeekStart);
  const [{ view, date: chosen }, show] = useSchedulePage(props);
  const date = chosen ?? today;
  const setDate = (day: LocalDate | undefined): void => show({ date: day });
  const { datesOf, step, describe } = VIEWS[view];
  const dates = datesOf(date, weekStart);
  const page = (direction: number): void => setDate(step(date, direction));
  const history = useOldAppointments(date, dates[0] ?? date);
  return (
    <TabScreen
      title={formatShortMonth(date)}
      subtitle={describe(date, weekStart)}
      ownScroll
      fullWidth
      actions={
        <>
          {date !== today && <Button label="Today" variant="plain" onPress={() => setDate(undefined)} />}
          <AddButton
            label="New appointment"
            onPress={() => props.navigation.navigate('NewAppointment', { date })}
          />
        </>
      }
      toolbar={
        <>
          <DatePager unit={view} date={date} onChange={setDate} onStep={page}>
            <View style={styles.views}>
              <Segments
                label="View"
                options={VIEW_OPTIONS}
                value={view}
                onChange={(next) => show({ view: next })}
              />
            </View>
          </DatePager>
          {(view === 'week' || (view === 'day' && !wide)) && (
            <View style={view === 'week' && styles.overColumns}>
              <WeekStrip
                date={date}
                today={today}
                describe={(day) => countEntries(countedVisits(byDay.get(day)))}
                onChange={(day) => show({ view: 'day', date: day })}
                onStep={(weeks) => setDate(VIEWS.week.step(date, weeks))}
              />
            </View>
          )}
          <HistoryNotice status={history} noun="appointments" />
        </>
      }
    >
      <ScheduleBody
        view={view}
        date={date}
        dates={dates}
        today={today}
        wide={wide}
        onChange={setDate}
        onStep={page}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  views: { maxWidth: 320 },
  overColumns: { marginLeft: GUTTER_WIDTH - space.lg },
});
