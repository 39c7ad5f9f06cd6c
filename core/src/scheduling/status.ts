export const APPOINTMENT_STATUSES = ['requested', 'confirmed', 'completed', 'cancelled', 'no_show'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

/** Still to happen: nothing may overlap these. */
export const OPEN_STATUSES: readonly AppointmentStatus[] = ['requested', 'confirmed'];

/** No slot is offered over these. A visit marked completed may still be going on. */
export const SLOT_BLOCKING_STATUSES: readonly AppointmentStatus[] = [...OPEN_STATUSES, 'completed'];

export function isOpen(status: AppointmentStatus): boolean {
  return OPEN_STATUSES.includes(status);
}
