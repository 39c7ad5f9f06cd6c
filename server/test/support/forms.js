import { dateAt, inWording, STARTER_FORMS } from '@wellness/core';

/** 300 characters, with a word that is wider than a small phone. */
export const LONG_CONSENT =
  `I agree to the terms at https://bodywork.example.com/${'terms'.repeat(12)} and understand that ${'treatment may leave marks '.repeat(7)}`
    .slice(0, 299)
    .concat('.');

/** Enough to send the starter form for massage. */
export const MASSAGE_ANSWERS = {
  reason: 'Sciatica since spring',
  conditions: ['Diabetes', 'Epilepsy'],
  pregnant: true,
  allergies: 'Almond oil',
  consent: true,
  records: true,
};

/** Adds the starter form for massage to a practice, whose service then asks for it. */
export async function withForm(practice) {
  const { api, anonymous, service, client, clock } = practice;
  const form = await api.createForm(STARTER_FORMS.massage);
  await api.updateService({ id: service.id, formId: form.id });
  return {
    ...practice,
    form,
    newLink: (fields) => api.createFormLink({ clientId: client.id, formId: form.id, ...fields }),
    answer: ({ formToken }, answers, fields) =>
      anonymous.answerForm({
        formToken,
        version: 1,
        answers: { ...MASSAGE_ANSWERS, ...answers },
        signature: { name: 'Inês Signer', date: dateAt(clock?.now ?? Date.now(), 'Europe/London') },
        ...fields,
      }),
    async responses() {
      const worded = async (each) => inWording(each, await api.getFormWording({ id: each.wordingId }));
      return Promise.all((await api.listFormResponses()).items.map(worded));
    },
  };
}

export const valuesOf = ({ answers }, questionId) => answers.find(({ id }) => id === questionId).values;
