const questionsWith = (mark) => [
  { id: 'reason', kind: 'text', label: `${mark} question`, required: true, flagged: true },
  { id: 'pressure', kind: 'oneOf', label: 'Pressure', choices: ['Light', 'Firm'] },
  { id: 'pain', kind: 'scale', label: 'Pain', low: 'None', high: 'Worst' },
  { id: 'born', kind: 'date', label: 'Born' },
  { id: 'consent', kind: 'consent', label: 'I agree' },
];

const answersWith = (mark) => ({
  version: 1,
  answers: { reason: `${mark} answer`, pressure: 'Firm', pain: 7, born: '1990-03-27', consent: true },
  signature: { name: `${mark} signer`, date: '2030-06-10', guardian: true },
});

async function answeredForm({ api, anonymous, mark, clientId }, formMark) {
  const form = await api.createForm({ name: `${formMark} form`, questions: questionsWith(formMark) });
  const { formToken } = await api.createFormLink({ clientId, formId: form.id });
  await anonymous.answerForm({ formToken, ...answersWith(mark) });
  return { form, formToken };
}

export async function furnish({ api, anonymous, mark, client }) {
  const clientId = client.id;
  const { form, formToken } = await answeredForm({ api, anonymous, mark, clientId }, mark);
  const { version } = await api.updateForm({ id: form.id, intro: `${mark} welcome` });
  await api.createService({ name: 'First visit', durationMin: 60, priceMinor: 0, formId: form.id });
  const [response] = (await api.listFormResponses({ clientId })).items;
  const fields = { name: 'Intake', intro: 'Welcome', questions: questionsWith('Any') };
  return {
    examples: {
      listForms: {},
      createForm: fields,
      updateForm: { id: form.id, version, ...fields },
      deleteForm: { id: form.id },
      listFormResponses: { clientId, cursor: '' },
      getFormWording: { id: response.wordingId },
      getFormResponse: { id: response.id },
      markFormResponseRead: { id: response.id },
      createFormLink: { clientId, formId: form.id, channel: 'inPerson' },
      getPublicForm: { formToken },
      answerForm: { formToken, ...answersWith('Another') },
    },
    takenIds: { createForm: form.id },
  };
}

export async function addToFormerClient(former) {
  await answeredForm(former, 'Plain');
}
