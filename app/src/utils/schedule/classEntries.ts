import { isOpen, type Appointment, type GroupClass } from '@wellness/core';
import { formatCount } from '../format/amounts';
import type { ScheduleEntry } from './waitingMoves';

/** A class as the Schedule has it: one entry, with a visit's status. It is completed once its register is marked. */
export interface ClassEntry extends Omit<GroupClass, 'status'> {
  status: 'confirmed' | 'completed' | 'cancelled';
  /** The seats that count towards the class's capacity. */
  seats: Appointment[];
}

export type DayEntry = ScheduleEntry | ClassEntry;

export const isClassEntry = (entry: DayEntry): entry is ClassEntry => 'seats' in entry;

/** From the first mark on, a class can no longer be moved or cancelled. */
export const hasTakenPlace = ({ seats }: Pick<ClassEntry, 'seats'>): boolean =>
  seats.some(({ status }) => !isOpen(status));

export function classEntryOf(groupClass: GroupClass, seats: Appointment[] = []): ClassEntry {
  const isMarked = hasTakenPlace({ seats }) && !seats.some(({ status }) => status === 'confirmed');
  const status = groupClass.status === 'cancelled' ? 'cancelled' : isMarked ? 'completed' : 'confirmed';
  return { ...groupClass, seats, status };
}

/** The class whose cancellation cancels this seat. While a move waits, that is the old one. */
export const standingClassOf = (visit: Appointment): string | null => visit.movedFromClassId ?? visit.classId;

export const describeSeats = ({ seats, capacity }: ClassEntry): string => `${seats.length} of ${capacity}`;

/** Such as "2 appointments and 1 class". Empty if there are none. */
export function countEntries(entries: readonly DayEntry[]): string {
  const classes = entries.filter(isClassEntry).length;
  const visits = entries.length - classes;
  return [
    visits > 0 && formatCount(visits, 'appointment'),
    classes > 0 && `${classes} ${classes === 1 ? 'class' : 'classes'}`,
  ]
    .filter(Boolean)
    .join(' and ');
}

/** The appointments that cancelling these entries cancels. */
export function visitsIn(entries: readonly DayEntry[]): Appointment[] {
  return entries.flatMap((entry) =>
    isClassEntry(entry) ? entry.seats.filter((seat) => standingClassOf(seat) === entry.id) : entry,
  );
}
