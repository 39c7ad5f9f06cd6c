import type { Write } from './base/runtime/write';
import { revokeLinksOf, revokeMailedLinks } from './bookingLinks/links';
import { recordRefusedStart } from './bookingLinks/refusedStarts';
import { forgetIfMistyped } from './clientRecord/mistypedClient';
import { applyOptOuts } from './clients/mailChoice';
import { recordActivity } from './messages/activity';
import { activityOf, activityOfAddedDetails } from './messages/activityOfEvent';
import { logNews } from './messages/logNews';
import { queueAlert } from './messages/pushes';
import { skipRemindersOfArranged } from './messages/reminders';
import { followInLedger } from './money/charges';
import { detachNotes, redateNotes } from './notes/notes';
import type { AppointmentEvent } from './schedule/appointments';
import { moveSeriesToZone } from './schedule/followingRules';

async function followAppointment(write: Write, event: AppointmentEvent): Promise<void> {
  const { change, appointment, before, isLaterInBatch } = event;
  const { id: appointmentId, clientId, startsAt } = appointment;
  const item = activityOf(write, event);
  if (!isLaterInBatch) await recordActivity(write, item);
  await recordRefusedStart(write, event);
  if (before && before.clientId !== clientId) {
    await detachNotes(write, before);
    // A visitor who corrects whom they booked for keeps their own link.
    if (write.actor === 'practitioner') await revokeLinksOf(write, appointmentId);
    else if (before.clientId) await forgetIfMistyped(write, before.clientId);
  }
  if (before && before.startsAt !== startsAt) await redateNotes(write, appointment);
  if (change === 'completed' || change === 'no_show') return;
  await skipRemindersOfArranged(write, event);
  if (write.actor === 'client' && !isLaterInBatch) await queueAlert(write, item);
}

async function tellEveryone(write: Write): Promise<void> {
  for (const event of write.events) {
    if (event.type === 'appointment') await followAppointment(write, event);
    if (event.type === 'detailsAdded') {
      const item = activityOfAddedDetails(event.appointment);
      await recordActivity(write, item);
      await queueAlert(write, item);
    }
    if (event.type === 'clientAdded')
      await recordActivity(write, { kind: 'client_added', clientId: event.clientId });
    if (event.type === 'clientEmailChanged') {
      await revokeMailedLinks(write, event.clientId);
      await applyOptOuts(write, [event.clientId]);
    }
  }
  await logNews(write);
}

/** All that follows from a write's events, in the transaction that made them happen. */
export async function followUp(write: Write): Promise<void> {
  for (const event of write.events) {
    if (event.type === 'appointment') await followInLedger(write, event);
    if (event.type === 'zoneChanged') await moveSeriesToZone(write, event.from, event.to);
  }
  // Activity and the log of mail reach devices by sync alone, or nearly every reply would carry some.
  await tellEveryone({ ...write, written: undefined });
}
