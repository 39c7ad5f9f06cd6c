import { periodUnitOf, type DayRange, type Income, type LocalDate } from '@wellness/core';
import maxBy from 'lodash/maxBy';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMoney } from '../../../utils/format/amounts';
import { formatDayAndMonth, formatShortMonth, formatShortWeekday } from '../../../utils/format/dates';
import { formatDayRange } from '../../../utils/format/ranges';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';

type Bar = Income['byPeriod'][number];

const HEIGHT = 120;
const MARK_OF = {
  day: formatDayAndMonth,
  month: formatShortMonth,
  year: (date: LocalDate) => date.slice(0, 4),
};

function Axis({ bars, range }: { bars: Bar[]; range: DayRange }): ReactNode {
  const styles = useStyles();
  const unit = periodUnitOf(range);
  const isWeek = unit === 'day' && bars.length <= 7;
  const marks = isWeek
    ? bars.map(({ from }) => formatShortWeekday(from))
    : [range.from, range.to].map((date) => MARK_OF[unit](date));
  return (
    <Row gap="xxs" style={styles.axis}>
      {marks.map((mark) => (
        <Text
          key={mark}
          variant="caption"
          color="muted"
          centered
          maxFontSizeMultiplier={1.2}
          style={isWeek && styles.slot}
        >
          {mark}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  income: Income;
  range: DayRange;
  /** Shows the bar that was tapped, or else the highest. */
  children: (chosen: Bar) => ReactNode;
}

/**
 * To a screen reader it is one picture, since a bar is too narrow to be a control. Its figures are listed apart.
 * At least one bar must be other than zero.
 */
export function IncomeChart({ income: { byPeriod: bars, currency }, range, children }: Props): ReactNode {
  const styles = useStyles();
  const [tapped, setTapped] = useState<LocalDate>();
  const highest = maxBy(bars, 'receivedMinor');
  if (!highest) return null;
  const chosen = bars.find(({ from }) => from === tapped) ?? highest;
  const top = Math.max(0, highest.receivedMinor);
  const bottom = Math.min(0, ...bars.map(({ receivedMinor }) => receivedMinor));
  const scale = HEIGHT / (top - bottom);
  const baseline = top * scale;
  const summary = `Chart of income by ${periodUnitOf(range)}. Highest: ${formatDayRange(highest)}, ${formatMoney(highest.receivedMinor, currency)}.`;
  return (
    <View>
      <Column gap="xs" accessible role="img" aria-label={summary} style={styles.chart}>
        <View aria-hidden style={styles.plot}>
          <View style={[styles.baseline, { top: baseline }]} />
          {bars.map((bar) => {
            const height = bar.receivedMinor && Math.max(2, Math.abs(bar.receivedMinor) * scale);
            return (
              <Pressable
                key={bar.from}
                tabIndex={-1}
                onPress={() => setTapped(bar.from)}
                style={[styles.slot, bar !== chosen && styles.faded]}
              >
                <View
                  style={
                    bar.receivedMinor < 0
                      ? [styles.bar, styles.loss, { height, top: baseline }]
                      : [styles.bar, styles.gain, { height, top: baseline - height }]
                  }
                />
              </Pressable>
            );
          })}
        </View>
        <Axis bars={bars} range={range} />
      </Column>
      {children(chosen)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { paddingHorizontal: space.lg, paddingTop: space.md },
  plot: { flexDirection: 'row', height: HEIGHT },
  baseline: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outline },
  slot: { flex: 1, alignItems: 'center' },
  faded: { opacity: 0.6 },
  bar: { width: '64%', maxWidth: 32 },
  gain: { backgroundColor: colors.accent, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  loss: { backgroundColor: colors.danger, borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  axis: { justifyContent: 'space-between' },
}));
