import {
  dateAt,
  dayNumberAt,
  MINUTE_MS,
  onlineBookingWindow,
  publicPlaceOf,
  type PublicPlace,
} from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { places } from '../practice/places';
import type { ServiceRow } from '../practice/services';
import type { AppointmentRow } from '../schedule/appointments';
import { seatNeedsApproval } from '../schedule/booking';
import type { CountedClass } from '../schedule/classes';
import { findClasses } from '../schedule/findSlots';
import { offered } from './offers';
import type { OnlineService } from './onlineServices';

/** A class as anyone may see it. */
export interface ListedClass {
  start: number;
  end: number;
  placesLeft: number;
  place: PublicPlace | null;
  placeId: string | null;
  /** Whether its place is other than the one that heads the timetable. */
  isElsewhere: boolean;
  /** Whether a seat in it waits for the practitioner. */
  isRequest: boolean;
}

interface Search {
  db: Database;
  practitioner: PractitionerRow;
  now: number;
}

const placesLeftIn = ({ capacity, taken }: CountedClass): number => Math.max(0, capacity - taken);

/** Every class of a service that the practice's rules let a client choose, full ones too. */
function offeredClasses(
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

/** The value that occurs most often. `preferred` wins a tie, and stands in if there are none. */
function commonest<Value>(values: Value[], preferred: Value): Value {
  const counts = new Map([[preferred, 0]]);
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].reduce((most, each) => (each[1] > most[1] ? each : most))[0];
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
  const usualPlaceId = commonest(
    found.map(({ placeId }) => placeId),
    service.placeId,
  );
  return found.map((each) => {
    const { placeId } = each;
    const place = placeId ? byId.get(placeId) : undefined;
    return {
      start: each.startsAt,
      end: each.endsAt,
      placesLeft: placesLeftIn(each),
      place: place ? publicPlaceOf(place, false) : null,
      placeId,
      isElsewhere: placeId !== usualPlaceId,
      isRequest: seatNeedsApproval(practitioner, place),
    };
  });
}

export const hasRoom = ({ placesLeft }: Pick<ListedClass, 'placesLeft'>): boolean => placesLeft > 0;

export const minutesOf = ({ start, end }: ListedClass): number => (end - start) / MINUTE_MS;

/** A service with the length and place of most of these classes, which keep theirs when the service changes. */
export function asScheduled(service: OnlineService, classes: ListedClass[]): OnlineService {
  const placeId = commonest(
    classes.map((each) => each.placeId),
    service.placeId,
  );
  const { place } = classes.find((each) => each.placeId === placeId) ?? service;
  return { ...service, placeId, place, durationMin: commonest(classes.map(minutesOf), service.durationMin) };
}
