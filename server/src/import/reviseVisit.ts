import { isOpen } from '@wellness/core';
import type { Write } from '../base/runtime/write';
import { imports } from '../importHistory/imports';
import { redateNotes } from '../notes/notes';
import { appointments, type AppointmentRow } from '../schedule/appointments';
import { ImportedIds } from './importedIds';

/** At its new time, a visit's reminders still wait for the answer about the import that added it. */
async function remindersAt(
  write: Write,
  { id }: AppointmentRow,
  startsAt: number,
): Promise<Partial<AppointmentRow>> {
  const origin = await imports
    .select(write)
    .where('idPrefix', '=', ImportedIds.prefixOf(id))
    .executeTakeFirst();
  if (!origin) return {};
  if (startsAt > Math.max(write.now, origin.lastStartsAt ?? 0))
    await imports.update(write, origin, { lastStartsAt: startsAt });
  return origin.reminders ? {} : { remindedFor: startsAt, clientRemindedFor: startsAt };
}

/** Stores what an import, or its undoing, changes in a visit. The new version refuses an edit of the old one. */
export async function reviseVisit(
  write: Write,
  visit: AppointmentRow,
  values: Partial<AppointmentRow>,
): Promise<void> {
  const { startsAt = visit.startsAt, status = visit.status } = values;
  const [revised] = await appointments.updateAll(write, [visit.id], {
    ...values,
    status,
    ...(isOpen(status) && (await remindersAt(write, visit, startsAt))),
    version: visit.version + 1,
    updatedAt: write.now,
  });
  if (startsAt !== visit.startsAt) await redateNotes(write, revised!);
}
