import { confirmedStartOf, isOpen, type Parsed, type WorkingHours } from '@wellness/core';
import { Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { clientToBook } from '../clients/clients';
import { checkPlace, placeAfter } from '../practice/places';
import { getActiveService, services, type ServiceRow } from '../practice/services';
import { appointments, type AppointmentRow } from './appointments';
import { needsApproval, termsOf } from './booking';
import { claimVisit, requireTermsOfClass, seatIn } from './claims';
import { classes } from './classes';
import { lengthOf } from './visitTimes';

export type EditRequest = Omit<Parsed<'updateAppointment', 'body'>, 'version' | 'scope'>;

/** For one of several visits of a series that are edited together. Their times have been released. */
export interface InSeries {
  place: Pick<AppointmentRow, 'seriesDate' | 'seriesStartsAt'>;
  hours: WorkingHours;
  isLaterInBatch: boolean;
}

const SETTLED = { status: 'confirmed', movedFrom: null, movedFromClassId: null } as const;

/** A client's move is a request, and their confirmed time stays theirs until it is answered. The practitioner's own change answers it. */
async function standingAfterMove(
  write: Write,
  before: AppointmentRow,
  service: ServiceRow,
  { startsAt, placeId }: Pick<AppointmentRow, 'startsAt' | 'placeId'>,
): Promise<Partial<Pick<AppointmentRow, keyof typeof SETTLED | 'placeId'>>> {
  if (write.actor === 'practitioner') return before.movedFrom === null ? {} : SETTLED;
  const movedFrom = confirmedStartOf(before);
  if (startsAt === movedFrom || !(await needsApproval(write, service, placeId))) return SETTLED;
  if (movedFrom === null) return {};
  // The place stays the confirmed one, or asking for a move would reveal another class's private address.
  const movedFromClassId = before.movedFromClassId ?? before.classId;
  return { status: 'requested', movedFrom, movedFromClassId, placeId: before.placeId };
}

// What the previous client typed goes, since deleting that client would no longer find it here.
const WITHOUT_PREVIOUS_CLIENT = {
  clientNote: null,
  bookedPhone: null,
  source: 'practitioner',
  clientRemindedFor: null,
} as const;

const OUT_OF_SERIES = { seriesId: null, seriesPosition: null, seriesDate: null, seriesStartsAt: null };

/** An edit keeps the price, length and place copied at booking, unless it changes them or the service. */
export async function edit(
  write: Write,
  before: AppointmentRow,
  request: EditRequest,
  inSeries?: InSeries,
): Promise<AppointmentRow> {
  const { clientId, serviceId, durationMin, priceMinor, practitionerNote, notifyClient } = request;
  const start = request.startsAt ? Date.parse(request.startsAt) : before.startsAt;
  const differs = <Value>(sent: Value | undefined, stored: Value): boolean =>
    sent !== undefined && sent !== stored;
  const moved = start !== before.startsAt;
  const newClient = differs(clientId, before.clientId);
  const newService = differs(serviceId, before.serviceId);
  const newTime = moved || newService || differs(durationMin, lengthOf(before).durationMin);
  const isNews =
    newTime ||
    newClient ||
    differs(request.placeId, before.placeId) ||
    differs(priceMinor, before.priceMinor);

  if (before.status === 'cancelled')
    throw new Refusal('invalid_transition', 'A cancelled appointment cannot be edited.');
  if (!isNews && !inSeries) return appointments.revise(write, before, { practitionerNote });
  if (!isOpen(before.status))
    throw new Refusal('invalid_transition', 'This appointment is over. Only its note can change.');

  if (clientId && newClient) await clientToBook(write, clientId);
  await checkPlace(write, request.placeId);
  const service = await (serviceId && newService
    ? getActiveService(write, serviceId)
    : services.get(write, before.serviceId));
  const usual = newService ? service : lengthOf(before);
  const claim = {
    start,
    service,
    length: { durationMin: durationMin ?? usual.durationMin, bufferMin: usual.bufferMin },
    overrideAvailability: request.overrideAvailability || !newTime,
    moving: inSeries ? undefined : before,
    hours: inSeries?.hours,
  };
  const staysInClass = !moved && !newService && before.classId;
  const placed = {
    startsAt: start,
    placeId: newService ? (request.placeId ?? service.placeId) : placeAfter(before, request.placeId, service),
    ...(staysInClass
      ? seatIn(await classes.get(write, staysInClass))
      : (newTime || inSeries) && (await claimVisit(write, claim))),
  };
  const after = { ...before, ...placed };
  if (after.classId) requireTermsOfClass(after, request);
  const { status, movedFrom, movedFromClassId } = before;
  const appointment = await appointments.revise(write, before, {
    ...(inSeries && { status, movedFrom, movedFromClassId, ...inSeries.place }),
    ...placed,
    ...(staysInClass && { placeId: newClient ? placed.placeId : before.placeId }),
    ...(newService && termsOf(write, service)),
    ...(priceMinor !== undefined && { priceMinor }),
    ...(newClient && { clientId, ...WITHOUT_PREVIOUS_CLIENT, ...(!inSeries && OUT_OF_SERIES) }),
    ...((newTime || newClient) && (await standingAfterMove(write, before, service, placed))),
    practitionerNote,
  });
  const change = moved ? 'moved' : 'changed';
  const { isLaterInBatch } = inSeries ?? {};
  if (isNews)
    write.events.push({ type: 'appointment', change, appointment, before, notifyClient, isLaterInBatch });
  return appointment;
}
