import type { Parsed, WorkingHours } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Write } from '../base/runtime/write';
import { clients, clientToBook } from '../clients/clients';
import { checkPlace, places } from '../practice/places';
import { getActiveService, isClass, type ServiceRow } from '../practice/services';
import { appointments, type AppointmentEvent, type AppointmentRow } from './appointments';
import { claimVisit, requireTermsOfClass } from './claims';
import type { Membership } from './series';

export function termsOf(
  write: Write,
  service: ServiceRow,
): Pick<AppointmentRow, 'serviceId' | 'serviceName' | 'priceMinor' | 'currency'> {
  return {
    serviceId: service.id,
    serviceName: service.name,
    priceMinor: service.priceMinor,
    currency: write.practitioner.currency,
  };
}

/** A client's seat waits for the practitioner only if it would give away a private place. */
export function seatNeedsApproval(
  { autoConfirm }: PractitionerRow,
  place?: { private: boolean | number },
): boolean {
  return !autoConfirm && !!place?.private;
}

/** Whether a booking or move waits for the practitioner. */
export async function needsApproval(
  write: Write,
  service: ServiceRow,
  placeId: string | null,
): Promise<boolean> {
  if (write.actor === 'practitioner' || write.practitioner.autoConfirm) return false;
  return (
    !isClass(service) ||
    seatNeedsApproval(write.practitioner, placeId ? await places.get(write, placeId) : undefined)
  );
}

export type BookingRequest = Omit<Parsed<'createAppointment', 'body'>, 'id' | 'startsAt'> & {
  clientNote?: string | null;
  bookedPhone?: string | null;
};

type Visit = Pick<AppointmentEvent, 'isLaterInBatch'> & { id?: string; membership?: Membership };

/** Checks a request once, to book it at any number of times, for the practitioner and for clients alike. */
export async function bookerOf(
  write: Write,
  request: BookingRequest,
  hours?: WorkingHours,
): Promise<(start: number, visit: Visit) => Promise<AppointmentRow>> {
  const { clientNote, bookedPhone, practitionerNote, overrideAvailability, notifyClient } = request;
  // A name that a visitor typed changes nothing on that client's record.
  const client = await (write.actor === 'client'
    ? clients.get(write, request.clientId)
    : clientToBook(write, request.clientId));
  const service = await getActiveService(write, request.serviceId);
  await checkPlace(write, request.placeId);
  const length = { durationMin: request.durationMin ?? service.durationMin, bufferMin: service.bufferMin };
  return async (start, { id, membership, isLaterInBatch }) => {
    const claimed = {
      placeId: request.placeId ?? service.placeId,
      ...(await claimVisit(write, { start, service, length, overrideAvailability, hours })),
    };
    if (claimed.classId) requireTermsOfClass(claimed, request);
    const isRequest = await needsApproval(write, service, claimed.placeId);
    const appointment = await appointments.insert(
      write,
      {
        ...claimed,
        ...membership,
        ...termsOf(write, service),
        priceMinor: request.priceMinor ?? service.priceMinor,
        clientId: client.id,
        status: isRequest ? 'requested' : 'confirmed',
        source: write.actor === 'client' ? 'platform' : 'practitioner',
        clientNote,
        bookedPhone,
        practitionerNote,
        updatedAt: write.now,
      },
      id,
    );
    const change = isRequest ? 'requested' : 'booked';
    write.events.push({ type: 'appointment', change, appointment, notifyClient, isLaterInBatch });
    return appointment;
  };
}

export async function book(
  write: Write,
  request: BookingRequest & Visit & { startsAt: string },
): Promise<AppointmentRow> {
  return (await bookerOf(write, request))(Date.parse(request.startsAt), request);
}
