import type { Handlers } from '../base/http/handler';
import { Refusal } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { receiptPage } from '../documents/receiptPage';
import { readStatement } from '../documents/statement';
import { statementPage } from '../documents/statementPage';
import { forms } from '../forms/forms';
import { payments } from '../money/payments';
import { clientMails } from './clientMails';
import { mailDocument } from './queueClientMail';

// Mail programs cut a longer message short.
const MAX_MAILED_ENTRIES = 250;

export const documentHandlers = {
  getReceipt: async (call) => receiptPage(await payments.get(call, call.params.id)),

  async getStatement(call) {
    const request = { ...call.query, clientId: call.params.id, now: call.context.now() };
    return statementPage(call, await readStatement(call, request));
  },

  mailReceipt: (call) =>
    writePractice(call, async (write) => {
      const { id: paymentId, clientId } = await payments.get(write, call.params.paymentId);
      if (!clientId) throw new Refusal('invalid_transition', 'This receipt’s client has been deleted.');
      return clientMails.createOnce(write, call.body.id, () =>
        mailDocument(write, { about: 'receipt', clientId, paymentId }, call.body),
      );
    }),

  async mailStatement(call) {
    const { clientId } = call.params;
    // Read here only to refuse a long one at once. The mail is written when its turn comes.
    const request = { ...call.body, clientId, now: call.context.now(), maxEntries: MAX_MAILED_ENTRIES };
    const { from: periodFrom, to: periodTo } = (await readStatement(call, request)).period;
    return writePractice(call, (write) =>
      clientMails.createOnce(write, call.body.id, () =>
        mailDocument(write, { about: 'statement', clientId, periodFrom, periodTo }, call.body),
      ),
    );
  },

  mailForm: (call) =>
    writePractice(call, async (write) => {
      const { id: formId } = await forms.get(write, call.params.formId);
      const { id: clientId } = await clients.referencedBy('clientId', write, call.body.clientId);
      return clientMails.createOnce(write, call.body.id, () =>
        mailDocument(write, { about: 'form', clientId, formId }, call.body),
      );
    }),
} satisfies Partial<Handlers>;
