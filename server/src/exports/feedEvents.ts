import { isoOf, syncWindowStart, type CalendarEvent } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Scope } from '../base/database/tables';
import type { Context } from '../base/runtime/context';
import type { FeedRow } from '../practice/calendarFeeds';
import { calendarRevisionOf } from '../practice/calendarSequence';
import { places } from '../practice/places';
import { ALL_TIME, type SteppedScope } from '../reports/batches';
import { bookingBatchesOf } from '../reports/bookingBatches';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { classes } from '../schedule/classes';

async function namesOf({ db }: Scope, ids: (string | null)[]): Promise<Map<string | null, string>> {
  const known = ids.filter((id) => id !== null);
  if (known.length === 0) return new Map();
  const rows = await db.selectFrom('clients').select(['id', 'fullName']).where('id', 'in', known).execute();
  return new Map(rows.map(({ id, fullName }) => [id, fullName]));
}

/** While a client's move waits for an answer, both its times are shown. */
function eventsOfVisit(
  practitioner: PractitionerRow,
  visit: AppointmentRow,
  clientName?: string,
  location?: string,
): CalendarEvent[] {
  const { id, status, startsAt, endsAt, movedFrom } = visit;
  const title = [clientName, visit.serviceName].filter(Boolean).join(' · ');
  const at = (start: number) => ({
    startsAt: isoOf(start),
    endsAt: isoOf(start + endsAt - startsAt),
    location,
    ...calendarRevisionOf(practitioner, visit),
  });
  const own = { ...at(startsAt), id, status, title: status === 'requested' ? `Request: ${title}` : title };
  return movedFrom === null
    ? [own]
    : [own, { ...at(movedFrom), id: `${id}-kept`, status: 'confirmed', title }];
}

/** A batch at a time, each read only when the one before has been sent. A class stands for its seats. */
export async function* feedEvents(
  { db, now, heavyWork }: Context,
  { practitionerId, namesClients }: FeedRow,
): AsyncGenerator<CalendarEvent[]> {
  const scope: SteppedScope = { db, practitionerId, heavy: (work) => heavyWork.step(practitionerId, work) };
  const practitioner = await getPractitioner(scope);
  const span = { ...ALL_TIME, start: syncWindowStart(now()) };
  // A place is only named: its link and address are private.
  const placeNames = new Map<string | null, string>(
    (await places.select(scope).execute()).map(({ id, name }) => [id, name]),
  );

  for await (const rows of bookingBatchesOf(scope, appointments.select(scope), span)) {
    const shown = rows.filter(({ status, classId }) => status !== 'cancelled' && !classId);
    const names = await namesOf(scope, namesClients ? shown.map(({ clientId }) => clientId) : []);
    yield shown.flatMap((visit) =>
      eventsOfVisit(practitioner, visit, names.get(visit.clientId), placeNames.get(visit.placeId)),
    );
  }
  for await (const rows of bookingBatchesOf(scope, classes.select(scope), span))
    yield rows
      .filter(({ status }) => status !== 'cancelled')
      .map(({ id, serviceName, startsAt, endsAt, placeId, version }) => ({
        id,
        title: serviceName,
        startsAt: isoOf(startsAt),
        endsAt: isoOf(endsAt),
        status: 'confirmed',
        location: placeNames.get(placeId),
        ...calendarRevisionOf(practitioner, { version, updatedAt: now() }),
      }));
}
