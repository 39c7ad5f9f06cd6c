import { reminderLeadHours, type Parsed } from '@wellness/core';
import { getPractitioner, updatePractitioner } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Handlers } from '../base/http/handler';
import { invalid, requireVersion } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { moveCalendarsToZone } from '../outsideCalendars/zoneChange';
import { reviseCalendars } from './calendarSequence';
import { profileOf } from './profile';
import { keepFaceValues } from './services';
import { claimSlug, newSlug } from './slug';
import { keepWholeDays } from './timeOff';

declare module '../base/runtime/write' {
  interface PracticeEvents {
    zoneChanged: { from: string; to: string };
  }
}

async function updateProfile(
  write: Write,
  changes: Parsed<'updatePractitioner', 'body'>,
): Promise<PractitionerRow> {
  const { stamp, practitioner } = write;
  const { currency, timeZone, displayName, bookingSlug, messageClients } = changes;
  requireVersion(changes.version, practitioner.version, 'Your profile');
  const { noticeHours = practitioner.noticeHours, horizonDays = practitioner.horizonDays } = changes;
  if (noticeHours >= horizonDays * 24)
    throw invalid({
      noticeHours: 'This notice leaves no time to book. Shorten it, or let clients book further ahead.',
    });
  if (timeZone && timeZone !== practitioner.timeZone) {
    await keepWholeDays(write, timeZone);
    await moveCalendarsToZone(write, timeZone);
    write.events.push({ type: 'zoneChanged', from: practitioner.timeZone, to: timeZone });
  }
  if (currency) await keepFaceValues(write, currency);
  if (bookingSlug) await claimSlug(write, bookingSlug);
  await reviseCalendars(write, practitioner, changes, ['displayName', 'contactEmail']);
  return updatePractitioner(write, {
    ...changes,
    // The first link is made once, so that a change of name does not break it.
    bookingSlug: bookingSlug ?? practitioner.bookingSlug ?? (displayName && newSlug(displayName)),
    clientLeadHours: reminderLeadHours({
      clientReminderHours: changes.clientReminderHours ?? practitioner.clientReminderHours,
      cancelCutoffHours: changes.cancelCutoffHours ?? practitioner.cancelCutoffHours,
    }),
    askAboutMessages: messageClients === undefined ? undefined : false,
    stamp,
    version: practitioner.version + 1,
  });
}

export const profileHandlers = {
  getPractitioner: async (call) => profileOf(await getPractitioner(call)),

  updatePractitioner: (call) =>
    writePractice(call, async (write) => profileOf(await updateProfile(write, call.body))),
} satisfies Partial<Handlers>;
