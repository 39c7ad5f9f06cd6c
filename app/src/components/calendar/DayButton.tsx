import type { LocalDate } from '@wellness/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { formatDayOfMonth, formatLongDay, formatShortWeekday } from '../../utils/format/dates';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  date: LocalDate;
  today: LocalDate;
  selected?: boolean;
  withWeekday?: boolean;
  dimmed?: boolean;
  /** What the marks beneath the number say, for a screen reader. */
  description?: string;
  /** The name of the day's time off. It gets a hollow mark. */
  timeOff?: string;
  onPress: (date: LocalDate) => void;
}

/** One day of a week strip or a month grid. Its children are the marks beneath the number. */
export function DayButton({
  date,
  today,
  selected,
  withWeekday,
  dimmed,
  description,
  timeOff,
  onPress,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
  const label = [formatLongDay(date), description, timeOff].filter(Boolean).join(', ');
  const ink = date === today ? 'accent' : dimmed ? 'muted' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={!!selected}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      {withWeekday && (
        <Text variant="caption" color="muted" numberOfLines={1} allowFontScaling={false}>
          {formatShortWeekday(date)}
        </Text>
      )}
      <View style={[styles.number, date === today && styles.today, selected && styles.selected]}>
        <Text
          variant={dimmed ? 'body' : 'strong'}
          color={selected ? 'onAccent' : ink}
          allowFontScaling={false}
        >
          {formatDayOfMonth(date)}
        </Text>
      </View>
      <View style={styles.marks}>
        {children}
        {!!timeOff && <View style={[styles.mark, styles.hollow]} />}
      </View>
    </Touchable>
  );
}

/** A dot, which lengthens with the count. */
export function DayMark({ color, count = 1 }: { color: string; count?: number }): ReactNode {
  return <View style={[useStyles().mark, { backgroundColor: color, width: 3 + 3 * count }]} />;
}

const useStyles = themedStyles((colors) => ({
  day: { flex: 1, minHeight: MIN_TARGET, alignItems: 'center', gap: space.xxs, paddingVertical: space.xxs },
  number: {
    width: 34,
    height: 34,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.accentSoft },
  selected: { backgroundColor: colors.accent },
  marks: { flexDirection: 'row', gap: space.xxs, height: 6, maxWidth: '80%' },
  mark: { flexShrink: 1, minWidth: 6, height: 6, borderRadius: radius.round },
  hollow: { width: 14, borderWidth: 1, borderColor: colors.muted },
}));
