import ical, { ICalEventStatus } from 'ical-generator';
import type { Appointment } from '../schemas/appointment';

export interface CalendarEvent extends Pick<
  Appointment,
  'id' | 'startsAt' | 'endsAt' | 'status' | 'version' | 'updatedAt'
> {
  title: string;
  notes?: string | null;
}

const STATUSES: Partial<Record<Appointment['status'], ICalEventStatus>> = {
  requested: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

/** An .ics file. A later version of the same appointment replaces the earlier one in a calendar. */
export function calendarFile(event: CalendarEvent): string {
  const calendar = ical({ prodId: '//Wellness Practitioner Scheduling//EN' });
  calendar.createEvent({
    id: event.id,
    sequence: event.version,
    stamp: new Date(event.updatedAt),
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    description: event.notes,
    status: STATUSES[event.status] ?? ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
