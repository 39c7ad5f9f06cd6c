import {
  addMonths,
  dayNumberOf,
  daysFrom,
  startOfMonth,
  startOfWeek,
  type AppointmentStatus,
  type LocalDate,
} from '@wellness/core';
import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { countedVisits } from '../../redux/appointments/selectors';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeOffOn, selectWeekStart } from '../../redux/practice/selectors';
import { formatLongDay } from '../../utils/format/dates';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import { STATUS_LOOK } from '../appointments/statusLook';
import { DayButton, DayMark } from '../calendar/DayButton';
import { AwayNotices } from '../calendar/AwayNotices';
import { EntryRow } from '../classes/EntryRow';
import { RowGroup, Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { space, tones, useColors } from '../ui/theme';
import { DayActions } from './DayActions';
import { describeDay } from './describeDay';

/** The whole weeks that a date's month touches. */
export function monthGridOf(date: LocalDate, weekStart: number): LocalDate[] {
  const first = startOfWeek(startOfMonth(date), weekStart);
  const days = dayNumberOf(addMonths(startOfMonth(date), 1)) - dayNumberOf(first);
  return daysFrom(first, Math.ceil(days / 7) * 7);
}

export function MonthView({
  date,
  today,
  onChange,
}: {
  date: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}): ReactNode {
  const colors = useColors();
  const byDay = useAppSelector(selectEntriesByDay);
  const weekStart = useAppSelector(selectWeekStart);
  const timeOffOn = useAppSelector(selectTimeOffOn);
  const chosenDay = byDay.get(date);
  return (
    <ScrollView contentContainerStyle={styles.month}>
      <View role="radiogroup" aria-label="Day">
        {/* Keys are positions, so that paging updates the views in place. */}
        {chunk(monthGridOf(date, weekStart), 7).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) => (
              <DayButton
                key={column}
                date={day}
                today={today}
                withWeekday={row === 0}
                selected={day === date}
                dimmed={startOfMonth(day) !== startOfMonth(date)}
                description={describeDay(byDay.get(day))}
                timeOff={nameTimeOff(timeOffOn(day))}
                onPress={onChange}
              >
                {Object.entries(countBy(countedVisits(byDay.get(day)), 'status')).map(
                  ([status, count], index) => (
                    <DayMark
                      key={index}
                      count={count}
                      color={colors[tones[STATUS_LOOK[status as AppointmentStatus].tone].ink]}
                    />
                  ),
                )}
              </DayButton>
            ))}
          </View>
        ))}
      </View>
      <Section title={formatLongDay(date)}>
        <AwayNotices date={date} />
        {chosenDay ? (
          <RowGroup>
            {chosenDay.map((entry, index) => (
              <EntryRow key={index} entry={entry} />
            ))}
          </RowGroup>
        ) : (
          <Text color="muted">Nothing is booked. Add an appointment with the + button.</Text>
        )}
        <DayActions date={date} />
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xl },
  week: { flexDirection: 'row', marginBottom: space.sm },
});
