import type { Appointment, Payment, RouteArguments } from '@wellness/core';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import type { ApiFailure } from '../../../types/api';
import { describePayment } from '../../../utils/format/payments';
import { hasCharge, type Charge } from '../../../utils/money/charges';
import type { Settlement } from '../../../utils/money/settlement';
import { holds } from '../../../utils/recordSaver';
import { callApi } from '../../api';
import type { RootState, Thunk } from '../../state';
import { catchUp } from '../../sync/catchUp';

const CHANGED_MEANWHILE =
  'What is paid or owed has just changed, perhaps on another device. Check it before you record more.';

type NewPayment = RouteArguments<'createPayment'> & { id: string };

/** Safe to repeat with the same id. Rejects if an earlier try got through with other figures. */
export function recordPayment(request: NewPayment): Thunk<Promise<Payment>> {
  return async (dispatch) => {
    const stored = await dispatch(callApi('createPayment', request)).catch(async (failure: ApiFailure) => {
      if (failure.code !== 'version_conflict') throw failure;
      // The screen then shows what is paid by now.
      await dispatch(catchUp()).catch(noop);
      throw new Error(CHANGED_MEANWHILE);
    });
    const { amountMinor, tipMinor = 0, method, paidOn } = request;
    if (holds(stored, { amountMinor, tipMinor, method, paidOn })) return stored;
    throw new Error(
      `An earlier try got through first: ${describePayment(stored, stored.currency)}. If that is wrong, open it and void it.`,
    );
  };
}

/** From the version that the store has now, since the caller's own earlier steps move it on. */
function setCharge(visit: Appointment, { chargeMinor, packId }: Charge): Thunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const { id, version } = getState().records.appointments[visit.id] ?? visit;
    return dispatch(callApi('setCharge', { id, version, chargeMinor, packId }));
  };
}

/** A settlement, with the visit as the user saw it and an id for each payment that every try sends. */
export interface Settling extends Settlement {
  visit: Appointment;
  ids: string[];
}

export const selectRecorded = ({ records }: RootState, { ids }: Pick<Settling, 'ids'>): Payment[] =>
  ids.flatMap((id) => records.payments[id] ?? []);

export function selectIsSettled(state: RootState, settling: Settling): boolean {
  const { visit, charge, payments } = settling;
  if (payments.length > 0) return selectRecorded(state, settling).length >= payments.length;
  return !!charge && hasCharge(state.records.appointments[visit.id] ?? visit, charge);
}

/** Writes what is not yet written, so it can be tried again after any failure. */
export function settleVisit(settling: Settling): Thunk {
  return async (dispatch, getState) => {
    const { visit, charge, payments, ids } = settling;
    if (selectIsSettled(getState(), settling) || (!charge && payments.length === 0)) return;
    if (selectRecorded(getState(), settling).length === 0) {
      const now = getState().records.appointments[visit.id] ?? visit;
      if (now.paidMinor !== visit.paidMinor || !hasCharge(now, visit)) throw new Error(CHANGED_MEANWHILE);
      if (charge) await dispatch(setCharge(visit, charge));
    }
    for (const [index, id] of ids.entries()) {
      const payment = payments[index];
      // Of two devices that take the same money, the one whose first payment arrives first records it all.
      const paidBefore = index === 0 ? visit.paidMinor : undefined;
      if (payment && !getState().records.payments[id])
        await dispatch(recordPayment({ ...payment, id, appointmentId: visit.id, paidBefore }));
    }
  };
}

/** Not once anyone else has paid for the visit, since that payment needs the charge that it was made for. */
export function selectCanUndo(state: RootState, settling: Settling): boolean {
  const { id, paidMinor } = settling.visit;
  const own = sumBy(selectRecorded(state, settling), (each) => (each.voidedAt ? 0 : each.amountMinor));
  return selectIsSettled(state, settling) && state.records.appointments[id]?.paidMinor === paidMinor + own;
}

/** Voids its payments, and gives the visit the charge that it had before. */
export function undoSettling(settling: Settling): Thunk {
  return async (dispatch, getState) => {
    const { visit } = settling;
    for (const { id } of selectRecorded(getState(), settling)) await dispatch(callApi('voidPayment', { id }));
    if (selectCanUndo(getState(), settling)) await dispatch(setCharge(visit, visit));
  };
}
