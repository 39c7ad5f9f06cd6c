import { dateAt, dayNumberAt, onlineBookingWindow, publicPlaceOf, type PublicPlace } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { places } from '../practice/places';
import type { ServiceRow } from '../practice/services';
import type { AppointmentRow } from '../schedule/appointments';
import { seatNeedsApproval } from '../schedule/booking';
import type { CountedClass } from '../schedule/classes';
import { findClasses } from '../schedule/findSlots';
import { offered } from './offers';

/** A class as anyone may see it. */
export interface ListedClass {
  start: number;
  end: number;
  placesLeft: number;
  place: PublicPlace | null;
  /** Whether its place is other than the service's. */
  isElsewhere: boolean;
  /** Whether a seat in it waits for the practitioner. */
  isRequest: boolean;
}

interface Search {
  db: Database;
  practitioner: PractitionerRow;
  now: number;
}

export const placesLeftIn = ({ capacity, taken }: CountedClass): number => Math.max(0, capacity - taken);

/** Every class of a service that the practice's rules let a client choose, full ones too. */
export function offeredClasses(
  { db, practitioner, now }: Search,
  service: ServiceRow,
  moving?: AppointmentRow,
): Promise<CountedClass[]> {
  const { timeZone } = practitioner;
  const { notAfter } = onlineBookingWindow(now, practitioner);
  const days = dayNumberAt(notAfter, timeZone) - dayNumberAt(now, timeZone) + 1;
  const search = { service, moving, date: dateAt(now, timeZone), days };
  return findClasses(db, practitioner, offered(search, practitioner, now));
}

/** `moving` is a seat that does not count as taken. */
export async function loadTimetable(
  search: Search,
  service: ServiceRow,
  moving?: AppointmentRow,
): Promise<ListedClass[]> {
  const { db, practitioner } = search;
  const found = await offeredClasses(search, service, moving);
  const rows = await places.select({ db, practitionerId: practitioner.id }).execute();
  const byId = new Map(rows.map((row) => [row.id, places.recordOf(row)]));
  return found.map((each) => {
    const placeId = each.placeId ?? service.placeId;
    const place = placeId ? byId.get(placeId) : undefined;
    return {
      start: each.startsAt,
      end: each.endsAt,
      placesLeft: placesLeftIn(each),
      place: place ? publicPlaceOf(place, false) : null,
      isElsewhere: placeId !== service.placeId,
      isRequest: seatNeedsApproval(practitioner, place),
    };
  });
}

export const hasRoom = ({ placesLeft }: Pick<ListedClass, 'placesLeft'>): boolean => placesLeft > 0;
