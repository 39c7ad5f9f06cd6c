import * as z from 'zod';
import { documentMailInput, formMailInput, statementMailInput, statementQuery } from '../schemas/document';
import { idParams, recordId } from '../schemas/fields';
import { givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const documentRoutes = {
  getReceipt: {
    method: 'GET',
    path: '/payments/:id/receipt',
    summary: 'Fetch the receipt of a payment or a refund, as a printable page',
    params: idParams,
    status: 200,
    givesFile: { name: 'receipt.html', type: 'text/html' },
  },
  mailReceipt: {
    method: 'POST',
    path: '/payments/:paymentId/receipt/mail',
    summary: 'Mail a receipt to its client, unless that mail is already waiting',
    params: z.object({ paymentId: recordId() }),
    body: documentMailInput,
    status: 200,
    ...givesWritten('clientMails'),
    errors: ['invalid_transition'],
  },
  getStatement: {
    method: 'GET',
    path: '/clients/:id/statement',
    summary: 'Fetch a client’s charges and payments in a period, as a printable page',
    params: idParams,
    query: statementQuery,
    status: 200,
    givesFile: { name: 'statement.html', type: 'text/html' },
    errors: ['too_large'],
  },
  mailStatement: {
    method: 'POST',
    path: '/clients/:clientId/statement/mail',
    summary: 'Mail a client their statement, unless that mail is already waiting',
    params: z.object({ clientId: recordId() }),
    body: statementMailInput,
    status: 200,
    ...givesWritten('clientMails'),
    errors: ['invalid_transition', 'too_large'],
  },
  mailForm: {
    method: 'POST',
    path: '/forms/:formId/mail',
    summary: 'Mail a client a private link to a form, unless that mail is already waiting',
    params: z.object({ formId: recordId() }),
    body: formMailInput,
    status: 200,
    ...givesWritten('clientMails'),
    errors: ['invalid_transition'],
  },
} as const satisfies RouteTable;
