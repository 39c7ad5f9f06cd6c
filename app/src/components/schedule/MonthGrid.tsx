import { addMonths, dayNumberOf, daysFrom, startOfMonth, startOfWeek, type LocalDate } from '@wellness/core';
import chunk from 'lodash/chunk';
import countBy from 'lodash/countBy';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { countedVisits } from '../../redux/appointments/selectors';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeOffOn, selectWeekStart } from '../../redux/practice/selectors';
import { formatShortWeekday } from '../../utils/format/dates';
import { countEntries, type DayEntry } from '../../utils/schedule/classEntries';
import { nameTimeOff } from '../../utils/schedule/timeOffDays';
import { DayButton } from '../timePickers/DayButton';
import { Swipeable } from '../timePickers/Swipeable';
import { View } from '../ui/elements';
import { Text } from '../ui/Text';
import { space, themedStyles, tones, type ColorName } from '../ui/theme';
import { DayLines } from './DayLines';
import { lookOfEntry } from './entryLook';

/** The whole weeks that a date's month touches. */
export function monthGridOf(date: LocalDate, weekStart: number): LocalDate[] {
  const first = startOfWeek(startOfMonth(date), weekStart);
  const days = dayNumberOf(addMonths(startOfMonth(date), 1)) - dayNumberOf(first);
  return daysFrom(first, Math.ceil(days / 7) * 7);
}

interface DayProps extends ComponentProps<typeof DayButton> {
  entries: DayEntry[] | undefined;
  listed?: boolean;
}

/** Choosing a day draws only the two that change. */
const MonthDay = memo(function MonthDay({ entries, listed, ...day }: DayProps): ReactNode {
  const counted = countedVisits(entries);
  const counts = countBy(counted, (entry) => tones[lookOfEntry(entry).tone].ink);
  return (
    <DayButton
      {...day}
      description={countEntries(counted)}
      marks={Object.entries(counts).map(([color, count]) => ({ color: color as ColorName, count }))}
    >
      {listed ? <DayLines entries={counted} timeOff={day.timeOff} /> : undefined}
    </DayButton>
  );
});

interface Props {
  date: LocalDate;
  today: LocalDate;
  /** Each day is a box that names its first visits. */
  listed?: boolean;
  onChange: (date: LocalDate) => void;
}

export function MonthGrid({ date, today, listed, onChange }: Props): ReactNode {
  const styles = useStyles();
  const byDay = useAppSelector(selectEntriesByDay);
  const timeOffOn = useAppSelector(selectTimeOffOn);
  const weeks = chunk(monthGridOf(date, useAppSelector(selectWeekStart)), 7);
  const month = startOfMonth(date);
  return (
    <Swipeable onStep={(months) => onChange(addMonths(date, months))}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day, column) => (
          <Text key={column} variant="caption" color="muted" allowFontScaling={false} style={styles.weekday}>
            {formatShortWeekday(day)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={listed ? styles.boxes : styles.weeks}>
        {/* Keys are positions, so that paging updates the views in place. */}
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) => (
              <MonthDay
                key={column}
                date={day}
                today={today}
                entries={byDay.get(day)}
                listed={listed}
                selected={day === date}
                dimmed={startOfMonth(day) !== month}
                timeOff={nameTimeOff(timeOffOn(day))}
                style={listed ? styles.box : undefined}
                onPress={onChange}
              />
            ))}
          </View>
        ))}
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  weeks: { gap: space.xs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingVertical: space.xxs },
  boxes: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  box: { minHeight: 124, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
}));
