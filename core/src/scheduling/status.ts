export const APPOINTMENT_STATUSES = ['requested', 'confirmed', 'completed', 'cancelled', 'no_show'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

/** Still to happen: nothing may overlap these. */
export const OPEN_STATUSES: readonly AppointmentStatus[] = ['requested', 'confirmed'];

/** No slot is offered over these. A visit marked completed may still be going on. */
export const SLOT_BLOCKING_STATUSES: readonly AppointmentStatus[] = [...OPEN_STATUSES, 'completed'];

export function isOpen(status: AppointmentStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

const NEXT_STATUSES: Partial<Record<AppointmentStatus, AppointmentStatus[]>> = {
  requested: ['confirmed', 'cancelled'],
  confirmed: ['cancelled', 'completed', 'no_show'],
};

/** Why an appointment cannot take a status now, or null if it can. */
export function statusChangeFault(
  current: { status: AppointmentStatus; start: number },
  next: AppointmentStatus,
  now: number,
): string | null {
  if (!NEXT_STATUSES[current.status]?.includes(next)) {
    return `A ${current.status} appointment cannot be marked ${next}.`.replace(/_/g, '-');
  }
  const needsStart = next === 'completed' || next === 'no_show';
  return needsStart && now < current.start ? 'This appointment has not started yet.' : null;
}

/** The start that the practitioner has agreed to, if any. While a client's move waits, it is still the old one. */
export function confirmedStartOf<Time>(visit: {
  status: AppointmentStatus;
  startsAt: Time;
  movedFrom: Time | null;
}): Time | null {
  return visit.status === 'confirmed' ? visit.startsAt : visit.movedFrom;
}
