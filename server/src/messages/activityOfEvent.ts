import type { Write } from '../base/runtime/write';
import type { AppointmentChange, AppointmentEvent, AppointmentRow } from '../schedule/appointments';
import { hasLapsed } from '../schedule/waitingMoves';
import type { ActivityRow } from './activity';

/** What Activity keeps of something that happened to an appointment, and what its alert is worded from. */
export type VisitActivity = Pick<ActivityRow, 'kind' | 'detail' | 'clientId' | 'previousStartsAt'> & {
  appointmentId: string;
  startsAt: number;
  visits?: number | null;
};

const ACTIVITY_OF = {
  booked: { kind: 'booked', detail: null },
  requested: { kind: 'booked', detail: 'requested' },
  moved: { kind: 'changed', detail: 'moved' },
  changed: { kind: 'changed', detail: null },
  oldTimeKept: { kind: 'changed', detail: 'declined' },
  accepted: { kind: 'changed', detail: 'accepted' },
  declined: { kind: 'cancelled', detail: 'declined' },
  cancelled: { kind: 'cancelled', detail: null },
  completed: { kind: 'completed', detail: null },
  no_show: { kind: 'changed', detail: 'no_show' },
} satisfies Record<AppointmentChange, Pick<ActivityRow, 'kind' | 'detail'>>;

/** On how many dates one action did the same to a client's visits. Only the first of them is told in Activity. */
function datesChangedWith(first: AppointmentEvent, events: Write['events']): number | null {
  const { seriesId, classId, clientId, startsAt } = first.appointment;
  if (first.isLaterInBatch || !(seriesId || classId)) return null;
  const starts = new Set([startsAt]);
  for (const event of events)
    if (
      event.type === 'appointment' &&
      event.isLaterInBatch &&
      event.change === first.change &&
      event.appointment.clientId === clientId
    )
      starts.add(event.appointment.startsAt);
  return starts.size > 1 ? starts.size : null;
}

export function activityOf({ actor, now, events }: Write, event: AppointmentEvent): VisitActivity {
  const { change, appointment, before } = event;
  const { id: appointmentId, clientId, startsAt, status } = appointment;
  const visits = datesChangedWith(event, events);
  const item = { ...ACTIVITY_OF[change], appointmentId, clientId, startsAt, previousStartsAt: null, visits };
  if (change === 'oldTimeKept' && before && hasLapsed(before, now)) return { ...item, detail: 'move_lapsed' };
  if (change !== 'moved' || !before) return item;
  // A time that was only asked for was never the visit's.
  const previousStartsAt = before.movedFrom ?? before.startsAt;
  if (startsAt === previousStartsAt)
    return { ...item, detail: actor === 'client' ? 'move_withdrawn' : 'declined' };
  const isAsked = actor === 'client' && status === 'requested';
  return { ...item, detail: isAsked ? 'move_requested' : 'moved', previousStartsAt };
}

export function activityOfAddedDetails({
  id: appointmentId,
  clientId,
  startsAt,
}: AppointmentRow): VisitActivity {
  return {
    kind: 'changed',
    detail: 'details_added',
    appointmentId,
    clientId,
    startsAt,
    previousStartsAt: null,
  };
}
