import { STARTER_FORMS } from '@wellness/core';
import { LONG_CONSENT, MASSAGE_ANSWERS } from '../../server/test/support/forms';

/** Adds two forms, of which the client has answered one twice, and lists their screens as `furnishEveryScreen` does. */
export async function furnishIntakeScreens({ api, anonymous, client, service, book }) {
  const answered = await api.createForm(STARTER_FORMS.massage);
  const missing = await api.createForm({
    name: 'Consent to cupping, dry needling and photographs of my posture',
    questions: [{ id: 'consent', kind: 'consent', label: LONG_CONSENT, required: true }],
  });
  await api.updateService({ id: service.id, formId: missing.id, formYearly: true });
  await api.updatePaymentSettings({ taxName: 'VAT', taxRate: 20 });
  const { formToken } = await api.createFormLink({ clientId: client.id, formId: answered.id });
  for (const pain of [7, 5])
    await anonymous.answerForm({
      formToken,
      version: 1,
      answers: { ...MASSAGE_ANSWERS, pain },
      signature: { name: 'Inês Álvarez', date: '2030-06-10', guardian: true },
    });
  const [, earlier] = (await api.listFormResponses()).items;
  const visit = await book('2030-06-20T09:00:00Z');
  const editor = `/settings/forms/${answered.id}`;
  return [
    ['a new form in Needs you', '/'],
    ['forms', '/settings/forms'],
    ['starter forms', '/settings/forms', ['New form']],
    ['blank form with faults', '/settings/forms/new', ['Save']],
    ['form builder', editor],
    ['a question with choices', editor, [/^Do any of these apply/]],
    ['a scale', editor, [/^How much does it hurt/]],
    ['kinds of question', editor, ['Add a question']],
    ['a service with a form and a tax', `/services/${service.id}`],
    ['appointment with forms', `/appointments/${visit.id}`],
    ['send a form', `/clients/${client.id}`, ['Send a form']],
    ['a form’s code', `/clients/${client.id}/forms/${missing.id}/code`],
    ['earlier answers', `/form-responses/${earlier.id}`],
  ];
}
