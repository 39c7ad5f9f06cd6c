import { scaleTopOf, type MeasurePoint, type MeasureSeries } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { formatMeasureKind, formatValue } from '../../utils/format/measures';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space, typeScale, useColors } from '../ui/theme';

const HEIGHT = 112;
/** Leaves room for a dot, and puts the top and bottom lines level with their labels. */
const INSET = typeScale.caption.lineHeight / 2;
/** More would run together. */
const MAX_DOTS = 30;

export interface SeriesProps {
  series: MeasureSeries;
  dateOf: (point: MeasurePoint) => string;
}

/** How far along a range a value is, from 0 to 1. A range of one value puts it in the middle. */
const shareOf = (value: number, from: number, to: number): number =>
  to === from ? 0.5 : (value - from) / (to - from);

/** Time runs to scale. A score is drawn on its whole scale, and anything else from its lowest to its highest. */
export function MeasureLine({ series, dateOf }: SeriesProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { unit, points, first, last } = series;
  const values = points.map(({ value }) => value);
  const top = scaleTopOf(unit);
  const [low, high] = top ? [0, top] : [Math.min(...values), Math.max(...values)];
  const levels = low === high ? [low] : [high, low];
  const yOf = (value: number): number => HEIGHT - INSET - shareOf(value, low, high) * (HEIGHT - 2 * INSET);
  const dots = points.map(({ at, value }) => ({
    x: INSET + shareOf(Date.parse(at), Date.parse(first.at), Date.parse(last.at)) * (width - 2 * INSET),
    y: yOf(value),
  }));
  const ends = [first, last].map((point) => `${formatValue(point.value, unit)} on ${dateOf(point)}`);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Chart of ${formatMeasureKind(series)}: ${points.length} values, from ${ends.join(' to ')}`}
      gap="xs"
      style={styles.frame}
    >
      <View style={[styles.levels, levels.length === 1 && styles.middle]}>
        {levels.map((level) => (
          <Text key={level} variant="caption" color="muted">
            {formatValue(level)}
          </Text>
        ))}
      </View>
      <Column grow gap="xxs">
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg width={width} height={HEIGHT}>
              {levels.map(yOf).map((y) => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.line} />
              ))}
              <Polyline
                points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
              {dots.slice(dots.length > MAX_DOTS ? -1 : 0).map(({ x, y }, index) => (
                <Circle key={index} cx={x} cy={y} r={4} fill={colors.accent} />
              ))}
            </Svg>
          )}
        </View>
        <Row style={styles.dates}>
          {[first, last].map((point) => (
            <Text key={point.noteId} variant="caption" color="muted">
              {dateOf(point)}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'flex-start', marginTop: space.sm },
  levels: { height: HEIGHT, justifyContent: 'space-between', alignItems: 'flex-end' },
  middle: { justifyContent: 'center' },
  plot: { height: HEIGHT, overflow: 'hidden' },
  dates: { justifyContent: 'space-between' },
});
