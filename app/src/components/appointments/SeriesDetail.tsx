import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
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
  useHistory('getSeries', !series && { id });
  if (!series) return <Detail label="Series" value={`Visit ${visit.seriesPosition}`} />;
  return (
    <Row gap="sm">
      <Column grow>
        <Detail
          label={`Visit ${visit.seriesPosition} of ${series.length}`}
          value={describeRuleAndTime(series)}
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
