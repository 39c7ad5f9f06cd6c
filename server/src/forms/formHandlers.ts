import { isoOf } from '@wellness/core';
import { LIST_END, positionOf, rowsAfter } from '../base/database/paging';
import type { Handlers } from '../base/http/handler';
import { LIST_ROWS, listPage } from '../base/http/listPage';
import { invalid } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { clients } from '../clients/clients';
import { addForm, changeForm, deleteForm } from './formChanges';
import { formPathOf, issueFormLink } from './formLinks';
import { formResponses } from './formResponses';
import { forms, formWordings } from './forms';

export const formHandlers = {
  listForms: async (call) => ({
    items: (await forms.select(call).orderBy('stamp').execute()).map(forms.recordOf),
  }),

  createForm: (call) =>
    writePractice(call, (write) => forms.createOnce(write, call.body.id, () => addForm(write, call.body))),

  updateForm: (call) =>
    writePractice(call, async (write) => {
      const form = await forms.get(write, call.params.id, call.body.version);
      return forms.recordOf(await changeForm(write, form, call.body));
    }),

  deleteForm: (call) => writePractice(call, (write) => deleteForm(write, call.params.id)),

  getFormWording: async (call) => formWordings.recordOf(await formWordings.get(call, call.params.id)),

  async listFormResponses(call) {
    const { clientId, cursor } = call.query;
    if (clientId) await clients.referencedBy('clientId', call, clientId);
    const wanted = clientId
      ? call.db.selectFrom('formResponses').selectAll().where('clientId', '=', clientId)
      : call.db.selectFrom('formResponses').selectAll().where('practitionerId', '=', call.practitionerId);
    return listPage(call, formResponses, 'createdAt', () =>
      rowsAfter(wanted, 'createdAt', positionOf(cursor, LIST_END), LIST_ROWS, 'desc').execute(),
    );
  },

  getFormResponse: async (call) => formResponses.recordOf(await formResponses.get(call, call.params.id)),

  markFormResponseRead: (call) =>
    writePractice(call, async (write) =>
      formResponses.recordOf(await formResponses.update(write, call.params, { read: true })),
    ),

  createFormLink: (call) =>
    writePractice({ ...call, quietly: true }, async (write) => {
      const { clientId, formId, channel = 'inPerson' } = call.body;
      const client = await clients.referencedBy('clientId', write, clientId);
      const form = await forms.referencedBy('formId', write, formId);
      if (channel === 'text' && !client.phone) throw invalid({ channel: 'This client has no phone number.' });
      const { formToken, expiresAt } = await issueFormLink(write, { client, form, channel });
      return {
        url: call.context.publicUrl() + formPathOf(formToken),
        formToken,
        expiresAt: isoOf(expiresAt),
      };
    }),
} satisfies Partial<Handlers>;
