import { checkAnswers, dateAt, DAY_MS, HOUR_MS, STARTER_FORMS, type AnswersInput } from '@wellness/core';
import type { ClientRow } from '../../server/src/clients/clients';
import { formResponses } from '../../server/src/forms/formResponses';
import { forms } from '../../server/src/forms/forms';
import type { Random } from './random';
import { TIME_ZONE, type Sample } from './sample';

const { name, intro, questions } = STARTER_FORMS.massage;
const ASKING_SERVICES = ['Deep tissue', 'First assessment'];

const REASONS = [
  'A stiff neck and shoulders from desk work.',
  'Lower back ache since moving house.',
  'Tight calves. I am training for a half marathon.',
  'Tension headaches, most weeks.',
];

function answersOf(random: Random, { birthDate }: ClientRow): AnswersInput['answers'] {
  const sometimes = (...answers: string[]): string => (random.chance(30) ? random.pick(answers) : '');
  return {
    born: birthDate,
    reason: random.pick(REASONS),
    pain: 2 + random.below(6),
    conditions: sometimes('High or low blood pressure', 'Diabetes') || 'None of these',
    pregnant: false,
    injuries: sometimes('Sprained my left ankle last spring.', 'Keyhole surgery on my right knee.'),
    medication: sometimes('Ibuprofen now and then.', 'Vitamin D.'),
    allergies: sometimes('Almond oil gives me a rash.', 'Strong scents.'),
    pressure: random.pick(['Light', 'Medium', 'Firm']),
    consent: true,
    records: true,
  };
}

/** Two services ask for the starter form. Most of their clients filled it in before their first such visit. */
export function addForms(sample: Sample, showcase: boolean): void {
  const { random, now } = sample;
  const form = {
    ...sample.owned(),
    ...forms.wholeRow({ name, intro, questions: JSON.stringify(questions) }),
  };
  sample.rowsOf('forms').push(form);
  const wording = { ...form, ...sample.owned(), formId: form.id };
  sample.rowsOf('formWordings').push(wording);
  const asking = sample.services.filter((service) => ASKING_SERVICES.includes(service.name));
  for (const service of asking) service.formId = form.id;

  const firstVisits = new Map<string | null, number>();
  for (const { clientId, serviceId, startsAt } of sample.appointments)
    if (asking.some(({ id }) => id === serviceId))
      firstVisits.set(clientId, Math.min(startsAt, firstVisits.get(clientId) ?? Infinity));

  let leavesOneUnread = showcase;
  for (const client of sample.clients) {
    const firstVisit = firstVisits.get(client.id);
    if (firstVisit === undefined || !random.chance(85)) continue;
    const createdAt = leavesOneUnread ? now - 2 * HOUR_MS : Math.min(firstVisit, now) - DAY_MS;
    const date = dateAt(createdAt, TIME_ZONE);
    const sent = { answers: answersOf(random, client), signature: { name: client.fullName, date } };
    const checked = checkAnswers(questions, sent, date);
    if ('errors' in checked)
      throw new Error(`A sample answer is wrong: ${Object.keys(checked.errors).join(', ')}`);
    sample.rowsOf('formResponses').push({
      ...sample.owned(),
      ...formResponses.wholeRow({
        clientId: client.id,
        formId: form.id,
        wordingId: wording.id,
        answers: JSON.stringify(checked.answers),
        signature: JSON.stringify(checked.signature),
        read: !leavesOneUnread,
        createdAt,
      }),
    });
    leavesOneUnread = false;
  }
}
