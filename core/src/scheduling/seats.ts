import type { Appointment } from '../schemas/appointment';

/** The classes in which an appointment takes up a place. While a client's move waits, that is both. */
export function classesHeldBy({
  status,
  classId,
  movedFromClassId,
}: Pick<Appointment, 'status' | 'classId' | 'movedFromClassId'>): string[] {
  return status === 'cancelled' ? [] : [classId, movedFromClassId].filter((id) => id !== null);
}
