import { untyped } from '../base/database/tables';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { raiseCalendarSequence } from '../practice/calendarSequence';
import { places } from '../practice/places';
import { services } from '../practice/services';
import { appointments, upcomingAppointments } from './appointments';
import { classes, upcomingClasses } from './classes';
import { series } from './series';

// Services and places are deleted on this floor, since whether they can be depends on what is booked.

const BOOKED = [appointments, classes, series];
const ROWS_PER_STEP = 500;

async function idsNaming(
  { db }: Write,
  table: string,
  column: 'serviceId' | 'placeId',
  id: string,
): Promise<string[]> {
  const rows = await untyped(db)
    .selectFrom(table)
    .select('id')
    .where(column, '=', id)
    .limit(ROWS_PER_STEP)
    .execute();
  return rows.map((row) => String(row.id));
}

export async function deleteService(write: Write, serviceId: string): Promise<void> {
  const { id } = await services.get(write, serviceId);
  for (const { name } of BOOKED)
    if ((await idsNaming(write, name, 'serviceId', id)).length > 0)
      throw new Refusal('has_appointments', 'This service has been booked. Archive it instead.');
  await services.remove(write, id);
}

/** Takes the place off some of its past visits, and deletes it once none is left. Says whether more is to do. */
export async function deletePlaceInSteps(write: Write, placeId: string): Promise<boolean> {
  await places.get(write, placeId);
  for (const upcoming of [upcomingAppointments, upcomingClasses])
    if ((await upcoming(write, 'placeId', placeId, 1)).length > 0)
      throw new Refusal(
        'has_upcoming',
        'Visits are still booked at this place. Give them another place first.',
      );
  for (const table of BOOKED) {
    const past = await idsNaming(write, table.name, 'placeId', placeId);
    if (past.length > 0) await table.updateAll(write, past, { placeId: null });
    if (past.length === ROWS_PER_STEP) return true;
  }
  for (const service of await services.select(write).where('placeId', '=', placeId).execute())
    await services.revise(write, service, { placeId: null });
  await raiseCalendarSequence(write);
  await places.remove(write, placeId);
  return false;
}
