import type { Parsed } from '@wellness/core';
import { sql } from 'kysely';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { reviseCalendars } from '../practice/calendarSequence';
import { checkReferences, isClass, services, storedHours, type ServiceRow } from '../practice/services';
import { upcomingAppointments } from './appointments';
import { requireRoom } from './classChanges';
import { classes, upcomingClasses } from './classes';

const MAX_CLASSES_AT_ONCE = 5000;

async function requireNothingUpcoming(write: Write, service: ServiceRow): Promise<void> {
  if (
    (await (isClass(service) ? upcomingClasses : upcomingAppointments)(write, 'serviceId', service.id, 1))
      .length > 0
  )
    throw new Refusal(
      'has_upcoming',
      isClass(service)
        ? 'This service has upcoming classes, so it cannot become one to one. Add a new service instead.'
        : 'This service has upcoming appointments, so it cannot become a class. Add a new service instead.',
    );
}

/** A class that was given a capacity of its own keeps it. */
async function passOnCapacity(write: Write, service: ServiceRow, capacity: number): Promise<void> {
  const upcoming = await upcomingClasses(write, 'serviceId', service.id, MAX_CLASSES_AT_ONCE + 1);
  if (upcoming.length > MAX_CLASSES_AT_ONCE)
    throw new Refusal('too_large', 'This service has too many upcoming classes to change at once.');
  const following = upcoming.filter((each) => each.capacity === service.capacity);
  const overfull = following.find(({ taken }) => taken > capacity);
  if (overfull) await requireRoom(write, overfull, capacity);
  if (following.length > 0)
    await classes.updateAll(
      write,
      following.map(({ id }) => id),
      { capacity, version: sql`version + 1` },
    );
}

/** It is on this floor, since what a capacity can become depends on what is booked. */
export async function changeService(
  write: Write,
  service: ServiceRow,
  request: Parsed<'updateService', 'body'>,
): Promise<ServiceRow> {
  const { capacity = service.capacity } = request;
  await checkReferences(write, request);
  if (isClass({ capacity }) !== isClass(service)) await requireNothingUpcoming(write, service);
  else if (capacity && capacity !== service.capacity) await passOnCapacity(write, service, capacity);
  await reviseCalendars(write, service, request, ['instructions', 'placeId']);
  return services.revise(write, service, { ...request, hours: storedHours(request.hours) });
}
