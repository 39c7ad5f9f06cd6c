import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/writePractice';
import { places } from '../practice/places';
import { services } from '../practice/services';
import { appointments, upcomingAppointments } from './appointments';

// Services and places are deleted on this floor, since whether they can be depends on the appointments.

export async function deleteService(write: Write, serviceId: string): Promise<void> {
  const { id } = await services.get(write, serviceId);
  const booked = await write.db
    .selectFrom('appointments')
    .select('id')
    .where('serviceId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (booked) throw new Refusal('has_appointments', 'This service has appointments. Archive it instead.');
  await services.remove(write, id);
}

const VISITS_PER_STEP = 500;

/** Takes the place off some of its past visits, and deletes it once none is left. Says whether more is to do. */
export async function deletePlaceInSteps(write: Write, placeId: string): Promise<boolean> {
  await places.get(write, placeId);
  if ((await upcomingAppointments(write, 'placeId', placeId, 1)).length > 0)
    throw new Refusal(
      'has_upcoming',
      'Visits are still booked at this place. Give them another place first.',
    );
  const past = await write.db
    .selectFrom('appointments')
    .select('id')
    .where('placeId', '=', placeId)
    .limit(VISITS_PER_STEP)
    .execute();
  if (past.length > 0)
    await appointments.updateAll(
      write,
      past.map(({ id }) => id),
      { placeId: null },
    );
  if (past.length === VISITS_PER_STEP) return true;
  for (const service of await services.select(write).where('placeId', '=', placeId).execute())
    await services.revise(write, service, { placeId: null });
  await places.remove(write, placeId);
  return false;
}
