import type { DayRange, VisitFilter, VisitTotals } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatHours } from '../../../utils/format/amounts';
import { useLinkTo } from '../../frame/useLinkTo';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { RowGroup, Section } from '../../ui/Card';
import { FigureRow } from '../payments/FigureRow';

export const VISIT_FIGURES = {
  completed: 'Completed',
  no_show: 'No-shows',
  cancelled: 'Cancelled',
  booked: 'Time booked',
} satisfies Record<NonNullable<VisitFilter['status']>, string>;

export function VisitSection({ visits, range }: { visits: VisitTotals; range: DayRange }): ReactNode {
  const linkTo = useLinkTo();
  const { today } = usePracticeClock();
  if (range.from > today) return null;
  const { completed, noShows, cancelled, bookedMinutes, openMinutes } = visits;
  const to = range.to < today ? range.to : today;
  const rowOf = (status: keyof typeof VISIT_FIGURES, figure: string, detail?: string): ReactNode => (
    <FigureRow
      title={VISIT_FIGURES[status]}
      detail={detail}
      figure={figure}
      {...linkTo('MoneyVisits', { from: range.from, to, status })}
    />
  );
  const percent = (part: number, whole: number): string => `${Math.round((100 * part) / whole)}%`;
  return (
    <Section title={range.to > today ? 'Visits up to today' : 'Visits'}>
      <RowGroup>
        {rowOf('completed', String(completed))}
        {rowOf(
          'no_show',
          String(noShows),
          noShows > 0 ? `${percent(noShows, completed + noShows)} of visits` : undefined,
        )}
        {rowOf('cancelled', String(cancelled))}
        {openMinutes > 0
          ? rowOf(
              'booked',
              percent(bookedMinutes, openMinutes),
              `${formatHours(bookedMinutes)} of ${formatHours(openMinutes)} open`,
            )
          : rowOf('booked', formatHours(bookedMinutes))}
      </RowGroup>
    </Section>
  );
}
