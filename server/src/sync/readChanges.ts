import { DAY_MS, SYNC_WINDOW_DAYS, type SyncReply } from '@wellness/core';
import { activity, activityOf, activitySince } from '../activity/store';
import { appointmentOf, appointments, appointmentsFrom } from '../appointments/store';
import { availabilityOf } from '../availability/store';
import { clientOf, clients } from '../clients/store';
import type { Context } from '../context';
import { getPractitioner, practitionerOf } from '../practitioner/store';
import { serviceOf, services } from '../services/store';
import { cursorOf, stampOf } from './cursor';

/** A snapshot, or all that changed since a cursor. One transaction keeps the records in step with the cursor. */
export function readChanges(context: Context, practitionerId: string, cursor?: string): Promise<SyncReply> {
  return context.db.transaction().execute(async (db) => {
    const scope = { db, practitionerId };
    const practitioner = await getPractitioner(scope);
    const seen = stampOf(cursor, practitioner);
    const reset = seen === null;
    const since = seen ?? -1;
    const from = context.now() - SYNC_WINDOW_DAYS * DAY_MS;
    const changes = {
      practitioner: practitioner.stamp > since ? [practitionerOf(practitioner)] : [],
      availability: practitioner.hoursStamp > since ? [availabilityOf(practitioner)] : [],
      services: (await services.changedSince(scope, since)).map(serviceOf),
      clients: (await clients.changedSince(scope, since)).map(clientOf),
      appointments: (
        await (reset
          ? appointmentsFrom(db, { practitionerId, from })
          : appointments.changedSince(scope, since))
      ).map(appointmentOf),
      activity: (
        await (reset ? activitySince(db, { practitionerId, from }) : activity.changedSince(scope, since))
      ).map(activityOf),
    };
    return { cursor: cursorOf(practitioner), hasMore: false, reset, changes, deleted: {} };
  });
}
