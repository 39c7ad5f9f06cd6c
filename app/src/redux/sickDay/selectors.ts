import { intersects, intervalOf, type Appointment, type Interval } from '@wellness/core';
import { hasTakenPlace, standingClassOf, type DayEntry } from '../../utils/schedule/classEntries';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { selectOpenAppointments } from '../appointments/selectors';
import { selectClassEntries } from '../classes/selectors';
import type { RootState } from '../state';

function isStillToCome(entry: DayEntry, span: Interval, now: number): boolean {
  const time = intervalOf(entry);
  return time.end > now && intersects(time, span);
}

/**
 * What calling off a stretch of time cancels: visits, then classes, which stand for their seats. What is over is
 * left, since it may have taken place.
 */
export function selectCancellable(state: RootState, span: Interval, now: number): DayEntry[] {
  const classes = selectClassEntries(state).filter(
    (entry) => entry.status === 'confirmed' && isStillToCome(entry, span, now) && !hasTakenPlace(entry),
  );
  const visits = selectOpenAppointments(state).filter(
    (visit) =>
      isStillToCome(asItStands(visit), span, now) && !classes.some(({ id }) => id === standingClassOf(visit)),
  );
  return [...visits, ...classes];
}

/** Clients who only ask to move into it. Their confirmed visit lies outside, and must stay. */
export function selectMovingInto(state: RootState, span: Interval, now: number): Appointment[] {
  return selectOpenAppointments(state).filter(
    (visit) =>
      visit.movedFrom && isStillToCome(visit, span, now) && !isStillToCome(asItStands(visit), span, now),
  );
}
