import { intersects, intervalOf, type Appointment, type Interval } from '@wellness/core';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { selectOpenAppointments } from '../appointments/selectors';
import type { RootState } from '../state';

function isStillToCome(visit: Appointment, span: Interval, now: number): boolean {
  const time = intervalOf(visit);
  return time.end > now && intersects(time, span);
}

/** What calling off a stretch of time cancels. A visit that is over is left, since it may have taken place. */
export function selectCancellable(state: RootState, span: Interval, now: number): Appointment[] {
  return selectOpenAppointments(state).filter((visit) => isStillToCome(asItStands(visit), span, now));
}

/** Clients who only ask to move into it. Their confirmed visit lies outside, and must stay. */
export function selectMovingInto(state: RootState, span: Interval, now: number): Appointment[] {
  return selectOpenAppointments(state).filter(
    (visit) =>
      visit.movedFrom && isStillToCome(visit, span, now) && !isStillToCome(asItStands(visit), span, now),
  );
}
