import type { Payment, RouteArguments } from '@wellness/core';
import { describePayment } from '../../utils/format/payments';
import { holds } from '../../utils/recordSaver';
import { callApi } from '../api';
import type { Thunk } from '../state';

export type NewPayment = RouteArguments<'createPayment'> & { id: string };

/** Safe to repeat with the same id. Rejects if an earlier try got through with other figures. */
export function recordPayment(request: NewPayment): Thunk<Promise<Payment>> {
  return async (dispatch) => {
    const stored = await dispatch(callApi('createPayment', request));
    const { amountMinor, tipMinor = 0, method, paidOn } = request;
    if (holds(stored, { amountMinor, tipMinor, method, paidOn })) return stored;
    throw new Error(
      `An earlier try got through first: ${describePayment(stored, stored.currency)}. If that is wrong, open it and void it.`,
    );
  };
}
