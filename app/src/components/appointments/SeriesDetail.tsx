import { useNavigation } from '@react-navigation/native';
import { dateAt, startOn, usualStartOf, weekdayOf, type Appointment } from '@wellness/core';
import lowerFirst from 'lodash/lowerFirst';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { selectCanExtend } from '../../redux/series/selectors';
import { useHistory } from '../../redux/sync/history';
import { describeRuleAndTime } from '../../utils/format/repeats';
import { OnlineButton } from '../editing/OnlineButton';
import { Detail } from '../ui/Detail';
import { Column, Row } from '../ui/Layout';

export function SeriesDetail({ id, visit }: { id: string; visit: Appointment }): ReactNode {
  const navigation = useNavigation();
  const series = useAppSelector(({ records }) => records.series[id]);
  const canExtend = useAppSelector(
    (state) => !!series && series.clientId === visit.clientId && selectCanExtend(state, series),
  );
  const timeZone = useAppSelector(selectTimeZone);
  useHistory('getSeries', !series && { id });
  if (!series) return <Detail label="Series" value={`Visit ${visit.seriesPosition}`} />;
  // The rule describes the series' last visits, which may have moved without this one.
  const usual = usualStartOf(visit);
  const date = dateAt(usual, timeZone);
  const fitsRule = series.weekdays.includes(weekdayOf(date)) && startOn(date, series, timeZone) === usual;
  const rule = describeRuleAndTime(series);
  return (
    <Row gap="sm">
      <Column grow>
        <Detail
          label={`Visit ${visit.seriesPosition} of ${series.length}`}
          value={fitsRule ? rule : `The series has moved to ${lowerFirst(rule)}`}
        />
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
