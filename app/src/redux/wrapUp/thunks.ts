import { isoOf, type Appointment } from '@wellness/core';
import type { ApiFailure } from '../../types/api';
import { callApi } from '../api';
import { settleVisit, type Settling } from '../money/payments/thunks';
import { writeDraft } from '../notes/thunks';
import type { Thunk } from '../state';
import { catchUp } from '../sync/catchUp';

export type Part = 'note' | 'status' | 'payment' | 'booking';
export type Failures = Partial<Record<Part, ApiFailure>>;

interface Booking {
  /** Every try sends the same one. */
  id: string;
  start: number;
  notifyClient: boolean;
  /** Terms that replace the service's for this visit. */
  terms?: Partial<Pick<Appointment, 'durationMin' | 'priceMinor' | 'placeId'>>;
}

export interface WrapUp {
  /** The visit as the user saw it, whose version the change is sent with. */
  visit: Appointment;
  settling: Settling;
  booking?: Booking;
}

function complete({ id, version, status }: Appointment): Thunk {
  return async (dispatch) => {
    if (status === 'completed') return;
    await dispatch(callApi('setAppointmentStatus', { id, version, status: 'completed' })).catch(
      async (failure: ApiFailure) => {
        // The sheet then shows what changed. Without a connection it shows that instead.
        if (failure.code === 'version_conflict') await dispatch(catchUp()).catch(() => undefined);
        throw failure;
      },
    );
  };
}

function bookAgain({ clientId, serviceId }: Appointment, booking: Booking): Thunk {
  return async (dispatch) => {
    const { id, start, notifyClient, terms } = booking;
    if (!clientId) return;
    const booked = await dispatch(
      callApi('createAppointment', {
        id,
        clientId,
        serviceId,
        startsAt: isoOf(start),
        ...terms,
        notifyClient,
      }),
    );
    if (Date.parse(booked.startsAt) !== start)
      throw new Error(
        'An earlier try got through first, at the time chosen then. Open that visit to move it.',
      );
  };
}

/** Each part stands by itself, and can be tried again without doubling. Gives the parts that failed. */
export function wrapUp({ visit, settling, booking }: WrapUp): Thunk<Promise<Failures>> {
  return async (dispatch) => {
    const failures: Failures = {};
    const attempt = (part: Part, work: Thunk): Promise<void> =>
      dispatch(work).catch((failure: ApiFailure) => void (failures[part] = failure));
    if (visit.clientId)
      await attempt('note', writeDraft({ clientId: visit.clientId, appointmentId: visit.id }));
    await attempt('status', complete(visit));
    // Another device may be taking the same money, or may have given the visit to someone else.
    if (failures.status?.code === 'version_conflict') return failures;
    await Promise.all([
      attempt('payment', settleVisit(settling)),
      booking && attempt('booking', bookAgain(visit, booking)),
    ]);
    return failures;
  };
}
