import type { ReactNode } from 'react';
import type { CalendarNeed } from '../../redux/outsideCalendars/needs';

export function CalendarNeedRow(_props: { need: CalendarNeed }): ReactNode {
  return null;
}
