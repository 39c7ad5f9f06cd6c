import ical, {
  ICalAttendeeStatus,
  ICalCalendarMethod,
  ICalEventStatus,
  type ICalEventData,
} from 'ical-generator';
import type { Appointment } from '../schemas/appointment';
import type { PublicPlace } from '../schemas/place';

export interface CalendarEvent extends Pick<
  Appointment,
  'id' | 'startsAt' | 'endsAt' | 'status' | 'version' | 'updatedAt'
> {
  title: string;
  notes?: string | null;
  location?: string | null;
  url?: string;
  /** Makes it an invitation, which a calendar updates and removes as later ones arrive. */
  invitation?: { organizer: { name: string; email: string }; attendee: string };
}

const STATUSES: Partial<Record<Appointment['status'], ICalEventStatus>> = {
  requested: ICalEventStatus.TENTATIVE,
  cancelled: ICalEventStatus.CANCELLED,
};

function methodOf([event, ...others]: CalendarEvent[]): ICalCalendarMethod {
  // An invitation or its cancellation can hold only one UID (RFC 5546, 3.2.2 and 3.2.5).
  if (!event?.invitation || others.length > 0) return ICalCalendarMethod.PUBLISH;
  return event.status === 'cancelled' ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
}

/** A place as a calendar's one line. */
export function locationOf(place: PublicPlace | null | undefined): string | undefined {
  return (
    place?.videoUrl ??
    (place ? [place.name, place.address].filter(Boolean).join(', ').replace(/\n/g, ', ') : undefined)
  );
}

/** A phone's calendar gives an event a UID of its own, so a copy made there is known by this line in its notes. */
export function calendarNotesOf({ id, notes }: Pick<CalendarEvent, 'id' | 'notes'>): string {
  return [notes, `Booking ref. ${id}`].filter(Boolean).join('\n\n');
}

export function idInCalendarNotes(notes: string): string | undefined {
  return /Booking ref\. ([\da-f-]{36})/.exec(notes)?.[1];
}

function entryOf(event: CalendarEvent, method: ICalCalendarMethod): ICalEventData {
  const { organizer, attendee } = event.invitation ?? {};
  return {
    id: event.id,
    sequence: event.version,
    stamp: new Date(event.updatedAt),
    start: new Date(event.startsAt),
    end: new Date(event.endsAt),
    summary: event.title,
    description: event.notes,
    location: event.location,
    url: event.url,
    status: STATUSES[event.status] ?? ICalEventStatus.CONFIRMED,
    // The name is written between quotes, where the format has no escape for one.
    organizer: organizer && { ...organizer, name: organizer.name.replace(/["\\]/g, '') || 'Practice' },
    attendees:
      attendee && method !== ICalCalendarMethod.PUBLISH
        ? [{ email: attendee, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }]
        : [],
  };
}

const PRODUCT = '//Wellness Practitioner Scheduling//EN';
const FILE_END = 'END:VCALENDAR';

/** An .ics file to subscribe to, a piece for each batch of events. */
export async function* calendarFeed(
  name: string,
  refreshS: number,
  batches: AsyncIterable<CalendarEvent[]>,
): AsyncGenerator<string> {
  const method = ICalCalendarMethod.PUBLISH;
  const withoutEnd = (events: CalendarEvent[]): string =>
    ical({
      prodId: PRODUCT,
      method,
      name,
      ttl: refreshS,
      events: events.map((event) => entryOf(event, method)),
    })
      .toString()
      .slice(0, -FILE_END.length);
  const head = withoutEnd([]);
  yield head;
  for await (const events of batches) if (events.length > 0) yield withoutEnd(events).slice(head.length);
  yield `${FILE_END}\r\n`;
}

/** An .ics file. A later version of the same appointment replaces the earlier one in a calendar. */
export function calendarFile(...events: CalendarEvent[]): string {
  const method = methodOf(events);
  return ical({
    prodId: PRODUCT,
    method,
    events: events.map((event) => entryOf(event, method)),
  }).toString();
}

/** The files for one mail: one for all the events that are on, and one for each that is cancelled. */
export function calendarFilesOf(events: CalendarEvent[]): { method: string; content: string }[] {
  const isOn = ({ status }: CalendarEvent): boolean => status !== 'cancelled';
  return [events.filter(isOn), ...events.filter((event) => !isOn(event)).map((event) => [event])]
    .filter((some) => some.length > 0)
    .map((some) => ({ method: methodOf(some), content: calendarFile(...some) }));
}
