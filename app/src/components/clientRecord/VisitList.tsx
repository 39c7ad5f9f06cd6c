import { dateAt, type Appointment } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone } from '../../redux/practice/selectors';
import { formatDate } from '../../utils/format/dates';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { IconDisc } from '../ui/Badges';
import { GrowingList } from '../ui/GrowingList';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const MOST_UNFOLDED = 3;

interface Props {
  visits: Appointment[];
  /** Which visits of a series may be folded behind the first of them. */
  folds: (visit: Appointment) => boolean;
}

/** A client's visits, in which a long series does not bury the others. */
export function VisitList({ visits, folds }: Props): ReactNode {
  const timeZone = useAppSelector(selectTimeZone);
  const [unfolded, setUnfolded] = useState<(string | null)[]>([]);
  const foldable = (visit: Appointment): boolean =>
    !!visit.seriesId && !unfolded.includes(visit.seriesId) && folds(visit);
  const bySeries = groupBy(visits.filter(foldable), 'seriesId');
  const rows = visits.flatMap((visit): (Appointment | Appointment[])[] => {
    const ofSeries = (foldable(visit) && bySeries[visit.seriesId ?? '']) || [];
    if (ofSeries.length <= MOST_UNFOLDED) return [visit];
    return ofSeries[0] === visit ? [visit, ofSeries.slice(1)] : [];
  });
  const foldedRow = (rest: Appointment[]): ReactNode => {
    const [{ id, seriesId, status }] = rest as [Appointment];
    const starts = rest.map(({ startsAt }) => Date.parse(startsAt));
    const day = (start: number): string => formatDate(dateAt(start, timeZone));
    return (
      <ListRow
        key={id}
        leading={<IconDisc icon="repeat" tone="neutral" />}
        title={`${rest.length} more ${status === 'cancelled' ? 'cancelled ' : ''}in this series`}
        detail={`${day(Math.min(...starts))} – ${day(Math.max(...starts))}`}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setUnfolded([...unfolded, seriesId])}
      />
    );
  };
  return (
    <GrowingList
      items={rows}
      renderItem={(row) =>
        Array.isArray(row) ? (
          foldedRow(row)
        ) : (
          <AppointmentRow key={row.id} appointment={row} withDate withoutClient />
        )
      }
    />
  );
}
