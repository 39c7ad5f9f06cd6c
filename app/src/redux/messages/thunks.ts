import type { ClientMail } from '@wellness/core';
import { callApi } from '../api';
import type { Thunk } from '../state';
import type { MailedDocument } from './selectors';

export function mailDocument(
  { clientId, paymentId, period }: MailedDocument,
  request: { id: string; despiteOptOut: boolean },
): Thunk<Promise<ClientMail>> {
  return (dispatch) =>
    dispatch(
      paymentId
        ? callApi('mailReceipt', { ...request, paymentId })
        : callApi('mailStatement', { ...request, clientId, ...period }),
    );
}
