import { useNavigation } from '@react-navigation/native';
import { weekdaysFrom, weekOfMonth, type Appointment, type RepeatRule } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCanExtend } from '../../redux/regulars/selectors';
import { useHistory } from '../../redux/sync/history';
import { formatWeekday } from '../../utils/format/dates';
import { formatLocalTime } from '../../utils/format/hours';
import { OnlineButton } from '../forms/OnlineButton';
import { Detail } from '../ui/Detail';
import { Column, Row } from '../ui/Layout';

const PLACES_IN_MONTH = ['first', 'second', 'third', 'fourth', 'last'];

function describeRule({ unit, every, weekdays, weekStart, anchorDate, startLocal }: RepeatRule): string {
  const days = weekdaysFrom(weekStart)
    .filter((day) => weekdays.includes(day))
    .map(formatWeekday)
    .join(', ')
    .replace(/, ([^,]*)$/, ' and $1');
  const on = unit === 'month' ? `the ${PLACES_IN_MONTH[weekOfMonth(anchorDate) - 1]} ${days}` : days;
  return `Every ${every === 1 ? unit : `${every} ${unit}s`} on ${on} at ${formatLocalTime(startLocal)}`;
}

export function SeriesDetail({ id, visit }: { id: string; visit: Appointment }): ReactNode {
  const navigation = useNavigation();
  const series = useAppSelector(({ records }) => records.series[id]);
  const canExtend = useAppSelector(
    (state) => !!series && series.clientId === visit.clientId && selectCanExtend(state, series),
  );
  useHistory('getSeries', !series && { id });
  if (!series) return <Detail label="Series" value={`Visit ${visit.seriesPosition}`} />;
  return (
    <Row gap="sm">
      <Column grow>
        <Detail label={`Visit ${visit.seriesPosition} of ${series.length}`} value={describeRule(series)} />
      </Column>
      {canExtend && (
        <OnlineButton
          label="Extend"
          fullLabel="Extend the series"
          variant="plain"
          onPress={() => navigation.navigate('ExtendSeries', { id })}
        />
      )}
    </Row>
  );
}
