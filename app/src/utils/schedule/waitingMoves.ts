import { confirmedStartOf, isoOf, visitInterval, type Appointment } from '@wellness/core';

/** An appointment at one of its times. While a client's move waits, it has two. */
export interface ScheduleEntry extends Appointment {
  /** Set on the entry for the old time: the start that the client has asked for instead. */
  movingTo?: string;
}

export function timesFrom(
  startsAt: string,
  length: { durationMin: number },
): { startsAt: string; endsAt: string } {
  return { startsAt, endsAt: isoOf(visitInterval(Date.parse(startsAt), length).end) };
}

/** The visit as it stands. Until a client's move is answered, that is confirmed at its old time. */
export function asItStands(appointment: Appointment): ScheduleEntry {
  const startsAt = confirmedStartOf(appointment);
  if (!startsAt || startsAt === appointment.startsAt) return appointment;
  return {
    ...appointment,
    ...timesFrom(startsAt, appointment),
    status: 'confirmed',
    movedFrom: null,
    movingTo: appointment.startsAt,
  };
}

/** What cancelling makes of it: the visit that the client held is off, not a time that they had only asked for. */
export function asCancelled(appointment: Appointment): Appointment {
  return { ...asItStands(appointment), status: 'cancelled', cancelledBy: 'practitioner' };
}
