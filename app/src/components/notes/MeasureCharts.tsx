import { dateAt, type MeasurePoint, type MeasureSeries } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectMeasureSeries } from '../../redux/notes/selectors';
import { selectTimeZone } from '../../redux/practice/selectors';
import type { HistoryStatus } from '../../redux/sync/history';
import { formatDate } from '../../utils/format/dates';
import { formatChange, formatMeasureKind, formatValue } from '../../utils/format/measures';
import { HistoryNotice } from '../frame/HistoryNotice';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { MeasureLine } from './MeasureLine';
import { MeasureTable } from './MeasureTable';

function MeasureChart({ series, complete }: { series: MeasureSeries; complete: boolean }): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  const [asTable, setAsTable] = useState(false);
  const { name, unit, points, first, last } = series;
  const dateOf = ({ at }: MeasurePoint): string => formatDate(dateAt(Date.parse(at), timeZone));
  const hasLine = points.length > 1;
  // With older notes missing, the first that is here may not be the first.
  const since = complete ? `the first (${formatValue(first.value, unit)})` : dateOf(first);
  return (
    <Column gap="xs" style={[styles.chart, hasLine && styles.aboveButton]}>
      <Row style={styles.heading}>
        <Text variant="strong" role="heading" aria-level={3}>
          {name}
        </Text>
        <Text variant="title" style={styles.latest}>
          {formatValue(last.value, unit)}
        </Text>
      </Row>
      <Text variant="small" color="muted">
        {hasLine ? `${formatChange(series)} since ${since}` : dateOf(last)}
      </Text>
      {hasLine && (
        <>
          <MeasureLine series={series} dateOf={dateOf} />
          <Button
            label={asTable ? 'Hide table' : 'Show table'}
            fullLabel={`${asTable ? 'Hide table' : 'Show table'} of ${formatMeasureKind(series)}`}
            variant="plain"
            onPress={() => setAsTable(!asTable)}
          />
          {asTable && <MeasureTable series={series} dateOf={dateOf} />}
        </>
      )}
    </Column>
  );
}

/** Absent for a client who has never been measured. */
export function MeasureCharts({
  clientId,
  history,
}: {
  clientId: string;
  history: HistoryStatus;
}): ReactNode {
  const series = useAppSelector((state) => selectMeasureSeries(state, clientId));
  if (series.length === 0) return null;
  return (
    <Section title="Measures">
      <GrowingList
        items={series}
        first={4}
        renderItem={(each) => <MeasureChart key={each.key} series={each} complete={history === 'complete'} />}
      />
      <HistoryNotice status={history} noun="measures" />
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { padding: space.lg },
  aboveButton: { paddingBottom: space.xs },
  heading: { justifyContent: 'space-between' },
  latest: { flexShrink: 0, maxWidth: '60%', textAlign: 'right' },
});
