import { DAY_MS, SYNC_WINDOW_DAYS, type RouteReply, type SyncReply } from '@wellness/core';
import { activity, activityOf, activitySince } from '../activity/store';
import { prefsOf } from '../alerts/store';
import { appointmentOf, appointments, appointmentsFrom } from '../appointments/store';
import { availabilityOf } from '../availability/store';
import { clientOf, clients } from '../clients/store';
import type { Context } from '../context';
import type { PractitionerRow, Scope } from '../database/tables';
import { noteOf, notes, recentAndLatestNotes } from '../notes/store';
import { getPractitioner, practitionerOf } from '../practitioner/store';
import { serviceOf, services } from '../services/store';
import { timeOff, timeOffOf } from '../timeOff/store';
import { cursorOf, stampOf } from './cursor';
import { deletedSince } from './deletions';

type Records = RouteReply<'exportAccount'>;

const BEFORE_ANY_STAMP = -1;

/** The records stamped after `since`. With `from`, history reaches back only that far. */
async function readRecords(
  scope: Scope,
  practitioner: PractitionerRow,
  since: number,
  from?: number,
): Promise<Records> {
  const { db, practitionerId } = scope;
  const window = from === undefined ? undefined : { practitionerId, from };
  return {
    practitioner: practitioner.stamp > since ? [practitionerOf(practitioner)] : [],
    availability: practitioner.hoursStamp > since ? [availabilityOf(practitioner)] : [],
    notificationPrefs: practitioner.prefsStamp > since ? [prefsOf(practitioner)] : [],
    timeOff: (await timeOff.changedSince(scope, since)).map(timeOffOf),
    services: (await services.changedSince(scope, since)).map(serviceOf),
    clients: (await clients.changedSince(scope, since)).map(clientOf),
    progressNotes: (await (window ? recentAndLatestNotes(db, window) : notes.changedSince(scope, since))).map(
      noteOf,
    ),
    appointments: (
      await (window ? appointmentsFrom(db, window) : appointments.changedSince(scope, since))
    ).map(appointmentOf),
    activity: (await (window ? activitySince(db, window) : activity.changedSince(scope, since))).map(
      activityOf,
    ),
  };
}

/** Reads as of one moment, which keeps the records in step with each other and with the cursor. */
function readPractice<Result>(
  context: Context,
  practitionerId: string,
  read: (scope: Scope, practitioner: PractitionerRow) => Promise<Result>,
): Promise<Result> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (db) => read({ db, practitionerId }, await getPractitioner({ db, practitionerId })));
}

/** A snapshot, or all that changed since a cursor. */
export function readChanges(context: Context, practitionerId: string, cursor?: string): Promise<SyncReply> {
  return readPractice(context, practitionerId, async (scope, practitioner) => {
    const seen = stampOf(cursor, practitioner);
    const reply = {
      cursor: cursorOf(practitioner),
      hasMore: false,
      reset: seen === null,
      changes: {},
      deleted: {},
    };
    if (seen === practitioner.changeCounter) return reply;
    if (seen !== null)
      return {
        ...reply,
        changes: await readRecords(scope, practitioner, seen),
        deleted: await deletedSince(scope, seen),
      };
    return {
      ...reply,
      changes: await readRecords(
        scope,
        practitioner,
        BEFORE_ANY_STAMP,
        context.now() - SYNC_WINDOW_DAYS * DAY_MS,
      ),
    };
  });
}

export function readEverything(context: Context, practitionerId: string): Promise<Records> {
  return readPractice(context, practitionerId, (scope, practitioner) =>
    readRecords(scope, practitioner, BEFORE_ANY_STAMP),
  );
}
