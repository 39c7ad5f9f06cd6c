import {
  isoOf,
  lengthInDays,
  reportVisitsQuery,
  spanOfDays,
  syncWindowStart,
  type DayRange,
  type VisitFilter,
} from '@wellness/core';
import sumBy from 'lodash/sumBy';
import { useMemo, type ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectVisitsMatching } from '../../../redux/money/income/selectors';
import { useHistory } from '../../../redux/sync/history';
import type { ScreenProps } from '../../../types/navigation';
import { formatCount, formatHours } from '../../../utils/format/amounts';
import { countEntries } from '../../../utils/schedule/classEntries';
import { EntryRow } from '../../classes/EntryRow';
import { MissingScreen } from '../../frame/screens';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { CsvButton } from './CsvButton';
import { RowsScreen } from './RowsScreen';
import { VISIT_FIGURES } from './VisitSection';

function VisitRows({ filter }: { filter: DayRange & VisitFilter }): ReactNode {
  const { now, timeZone } = usePracticeClock();
  const { start, end } = spanOfDays(filter.from, lengthInDays(filter), timeZone);
  const [isOld, isTime] = [start < syncWindowStart(now), filter.status === 'booked'];
  const visitHistory = useHistory('listReportVisits', isOld && filter);
  const classHistory = useHistory(
    'listClasses',
    isOld && isTime && { from: isoOf(Math.max(0, start)), to: isoOf(end) },
  );
  const entries = useAppSelector((state) => selectVisitsMatching(state, filter));
  return (
    <RowsScreen
      title={filter.status ? VISIT_FIGURES[filter.status] : 'Visits'}
      range={filter}
      noun="visits"
      rows={entries}
      renderRow={(entry) => <EntryRow entry={entry} withDate />}
      total={
        isTime
          ? `${formatHours(sumBy(entries, 'durationMin'))} · ${countEntries(entries)}`
          : formatCount(entries.length, 'visit')
      }
      history={visitHistory === 'complete' ? classHistory : visitHistory}
      download={<CsvButton route="exportAppointments" query={filter} />}
    />
  );
}

export function VisitRowsScreen({ route: { params } }: ScreenProps<'MoneyVisits'>): ReactNode {
  const filter = useMemo(() => reportVisitsQuery.safeParse(params).data, [params]);
  return filter ? <VisitRows filter={filter} /> : <MissingScreen noun="list" />;
}
