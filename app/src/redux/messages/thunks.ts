import type { ClientMail } from '@wellness/core';
import { callApi } from '../api';
import type { Thunk } from '../state';
import type { MailedDocument } from './selectors';

export function mailDocument(
  { clientId, paymentId, formId, period }: MailedDocument,
  request: { id: string; despiteOptOut: boolean },
): Thunk<Promise<ClientMail>> {
  return (dispatch) => {
    if (paymentId) return dispatch(callApi('mailReceipt', { ...request, paymentId }));
    if (formId) return dispatch(callApi('mailForm', { ...request, clientId, formId }));
    return dispatch(callApi('mailStatement', { ...request, clientId, ...period }));
  };
}
