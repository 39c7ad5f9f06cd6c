import type { LocalDate } from '@wellness/core';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { formatDayOfMonth, formatLongDay, formatShortWeekday } from '../../utils/format/dates';
import { View } from '../ui/elements';
import { Text } from '../ui/Text';
import { radius, space, themedStyles, useFills, type ColorName } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const NUMBER_SIZE = 34;
const MARK_SIZE = 6;

/** A dot, which lengthens with the count. */
export interface DayMark {
  color: ColorName;
  count: number;
}

interface Props {
  date: LocalDate;
  today: LocalDate;
  selected?: boolean;
  withWeekday?: boolean;
  dimmed?: boolean;
  marks?: DayMark[];
  /** What the marks say, for a screen reader. */
  description?: string;
  /** The name of the day's time off. It gets a hollow mark. */
  timeOff?: string;
  style?: ViewStyle;
  onPress: (date: LocalDate) => void;
}

/** One day of a week strip or a month grid. Its children take the place of its marks. */
export const DayButton = memo(function DayButton(props: PropsWithChildren<Props>): ReactNode {
  const { date, today, selected, withWeekday, dimmed, marks = [], description, timeOff, children } = props;
  const styles = useStyles();
  const fills = useFills();
  const ink = date === today ? 'accent' : dimmed ? 'muted' : 'text';
  const dots = marks.map(({ color, count }, index) => (
    <View key={index} style={[styles.mark, fills[color], count > 1 && { width: 3 + 3 * count }]} />
  ));
  if (timeOff) dots.push(<View key="off" style={[styles.mark, styles.hollow]} />);
  return (
    <Touchable
      role="radio"
      aria-label={[formatLongDay(date), description, timeOff].filter(Boolean).join(', ')}
      aria-checked={!!selected}
      onPress={() => props.onPress(date)}
      style={[styles.day, props.style]}
    >
      {withWeekday && (
        <Text variant="caption" color="muted" numberOfLines={1} allowFontScaling={false}>
          {formatShortWeekday(date)}
        </Text>
      )}
      <Text
        variant={dimmed ? 'body' : 'strong'}
        color={selected ? 'onAccent' : ink}
        allowFontScaling={false}
        style={[styles.number, date === today && styles.today, selected && styles.selected]}
      >
        {formatDayOfMonth(date)}
      </Text>
      {children ?? (dots.length > 1 ? <View style={styles.marks}>{dots}</View> : dots)}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: space.xxs },
  number: {
    width: NUMBER_SIZE,
    lineHeight: NUMBER_SIZE,
    // The marks lie in this margin, so that a day is as tall without them.
    marginTop: space.xxs,
    marginBottom: MARK_SIZE + space.xxs,
    flexShrink: 0,
    textAlign: 'center',
    borderRadius: NUMBER_SIZE / 2,
  },
  today: { backgroundColor: colors.accentSoft, overflow: 'hidden' },
  selected: { backgroundColor: colors.accent, overflow: 'hidden' },
  marks: { flexDirection: 'row', gap: space.xxs, maxWidth: '80%' },
  mark: {
    flexShrink: 1,
    minWidth: MARK_SIZE,
    maxWidth: NUMBER_SIZE,
    height: MARK_SIZE,
    marginTop: -MARK_SIZE,
    borderRadius: radius.round,
  },
  hollow: { width: 14, borderWidth: 1, borderColor: colors.muted },
}));
