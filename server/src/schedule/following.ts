import { isoOf, isOpen, sameFaceValue, type Parsed } from '@wellness/core';
import { invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { appointments, type AppointmentRow } from './appointments';
import { changeStatus } from './changeStatus';
import { onEveryDate, release } from './claims';
import { edit, type EditRequest } from './editing';
import { hoursFor, planVisits, ruleAfter } from './followingPlan';
import { series, type Membership, type SeriesRow } from './series';

const TERMS = ['clientId', 'serviceId', 'placeId', 'durationMin', 'priceMinor'] as const;

/** What an extension is booked with. A new service brings its own terms, unless others are named. */
function termsAfter(stored: SeriesRow, request: EditRequest, edited: AppointmentRow) {
  const { clientId, serviceId = stored.serviceId, placeId, durationMin, priceMinor } = request;
  const unnamed = serviceId === stored.serviceId ? undefined : null;
  const ownPlaceId = edited.classId ? null : edited.placeId;
  return {
    clientId,
    serviceId,
    placeId: placeId === undefined && unnamed === undefined ? undefined : ownPlaceId,
    durationMin: durationMin ?? unnamed,
    priceMinor: priceMinor ?? unnamed,
    currency: priceMinor === undefined ? undefined : edited.currency,
  };
}

/** The note is the chosen visit's alone. */
export async function editFollowing(
  write: Write,
  chosen: AppointmentRow,
  request: EditRequest,
): Promise<AppointmentRow> {
  if (!chosen.seriesId || !isOpen(chosen.status)) return edit(write, chosen, request);
  const { targets, stored, move } = await planVisits(write, chosen, request);
  const namesTerms = TERMS.some((name) => request[name] !== undefined);
  const editing = targets.filter(
    ({ from, to, skipped }, index) => index === 0 || to !== from || (namesTerms && !skipped),
  );
  for (const { row, place } of targets.filter((each) => !editing.includes(each)))
    if (place.seriesStartsAt !== row.seriesStartsAt) await appointments.update(write, row, place);

  // A series that was extended after a change of currency has visits in both.
  const currencyOf = (row: AppointmentRow): string =>
    (request.serviceId ?? row.serviceId) === row.serviceId ? row.currency : write.practitioner.currency;
  const priceOf = (row: AppointmentRow): number | undefined =>
    request.priceMinor && sameFaceValue(request.priceMinor, currencyOf(chosen), currencyOf(row));
  const hours = await hoursFor(write, editing);
  const eventsBefore = write.events.length;
  await release(
    write,
    'appointments',
    editing.map(({ row }) => row),
  );
  const [edited] = (await onEveryDate(editing, ({ row, to, place }, index) => {
    const practitionerNote = index === 0 ? request.practitionerNote : undefined;
    const own = { ...request, startsAt: isoOf(to), priceMinor: priceOf(row), practitionerNote };
    return edit(write, row, own, { place, hours, isLaterInBatch: write.events.length > eventsBefore });
  })) as [AppointmentRow];
  if (stored?.clientId === chosen.clientId) {
    const starts = targets.map(({ to }) => to);
    await series.revise(write, stored, {
      ...ruleAfter(stored, move, starts),
      ...termsAfter(stored, request, edited),
    });
  }
  return edited;
}

export async function endSeries(write: Write, { seriesId }: Membership): Promise<void> {
  if (seriesId) await series.revise(write, await series.get(write, seriesId), { ended: true });
}

const ONLY_FOR_THE_FIRST = { lateCancellation: false, chargeMinor: undefined, packId: undefined };

export async function cancelFollowing(
  write: Write,
  chosen: AppointmentRow,
  request: Parsed<'setAppointmentStatus', 'body'>,
): Promise<AppointmentRow> {
  if (request.status !== 'cancelled')
    throw invalid({ scope: 'Only a cancellation can apply to the following visits.' });
  const { targets, stored } = await planVisits(write, chosen, request);
  const cancelled = await changeStatus(write, chosen, request);
  for (const { row } of targets.slice(1).filter(({ skipped }) => !skipped))
    await changeStatus(write, row, { ...request, ...ONLY_FOR_THE_FIRST, isLaterInBatch: true });
  // A series that has gone to another client goes on for them.
  if (stored?.clientId === chosen.clientId) await endSeries(write, chosen);
  return cancelled;
}
