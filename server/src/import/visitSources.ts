import type { VisitSource } from '../importHistory/sources';
import type { AppointmentRow } from '../schedule/appointments';
import type { Unowned } from './additions';
import type { VisitEntry } from './entries';
import { fingerprintOf } from './fingerprint';
import type { ImportRun } from './importRun';

export type Source = Unowned<VisitSource>;

/** What a row says, for the visit that it became or turned out to be. */
export function sourceOfRow(
  run: ImportRun,
  entry: VisitEntry,
  appointmentId: string,
  namedClientId: string,
): Source {
  return {
    appointmentId,
    ref: entry.ref,
    namedClientId,
    writtenStart: entry.writtenStart,
    startsAt: entry.start,
    durationMin: entry.durationMin ?? null,
    serviceName: run.hasColumn('service') ? entry.serviceName : null,
    status: entry.isPresumedCompleted ? null : entry.status,
    priceMinor: entry.priceMinor ?? null,
    note: entry.note && fingerprintOf(entry.note),
    clientNote: entry.clientNote && fingerprintOf(entry.clientNote),
    version: 1,
    fileStamp: run.fileStamp,
  };
}

/** Whether a visit is as imports left it. A charge or a series makes it the practitioner's own, as an edit does. */
export function isUntouched(visit: AppointmentRow, { version }: Pick<Source, 'version'>): boolean {
  const { chargeMinor, packId, paidMinor, seriesId } = visit;
  return visit.version === version && chargeMinor === null && !packId && !paidMinor && !seriesId;
}
