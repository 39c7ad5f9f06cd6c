import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMeasureKind, formatValue } from '../../utils/format/measures';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';
import type { SeriesProps } from './MeasureLine';

/** Newest first. A phone's screen reader knows no tables, so each row is read as one item. */
export function MeasureTable({ series, dateOf }: SeriesProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="table" aria-label={formatMeasureKind(series)}>
      <Row accessible role="row" style={styles.row}>
        {['Date', series.name].map((heading, index) => (
          <Text key={index} role="columnheader" variant="label" color="muted">
            {heading}
          </Text>
        ))}
      </Row>
      {[...series.points].reverse().map((point) => (
        <Row key={point.noteId} accessible role="row" style={styles.row}>
          <Text role="cell">{dateOf(point)}</Text>
          <Text role="cell">{formatValue(point.value, series.unit)}</Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
