import type { FormResponse } from '../schemas/form';
import type { Answer, WordedResponse } from './wordedResponse';

/** A consent that was not given is an answer too. */
export const isAnswered = ({ kind, values }: Answer): boolean => values.length > 0 || kind === 'consent';

export interface DatedAnswer extends Answer {
  /** When it was given, if that was before the response that it is shown with. */
  earlierAt?: string;
}

/**
 * Each question's latest answer, from one client's responses to one form, newest first. A blank withdraws nothing,
 * and nor does taking the question out of the form. An answer keeps the wording that it was given to.
 */
export function latestAnswersOf(responses: WordedResponse[]): DatedAnswer[] {
  const latest = new Map<string, DatedAnswer>(responses[0]?.answers.map((answer) => [answer.id, answer]));
  for (const { answers, createdAt } of responses.slice(1))
    for (const answer of answers.filter(isAnswered)) {
      const newer = latest.get(answer.id);
      if (!newer || !isAnswered(newer)) latest.set(answer.id, { ...answer, earlierAt: createdAt });
    }
  return [...latest.values()];
}

/**
 * Those of one client's responses that `latestAnswersOf` needs. A refused consent is stored as a blank, so the
 * latest response to each wording is among them.
 */
export function responsesWithLatestAnswers(responses: readonly FormResponse[]): FormResponse[] {
  const order = ({ createdAt, id }: FormResponse): string => createdAt + id;
  const holders = new Map<string, FormResponse>();
  for (const response of [...responses].sort((a, b) => (order(a) < order(b) ? -1 : 1))) {
    const { formId, wordingId, answers } = response;
    for (const id of [wordingId, ...Object.keys(answers)]) holders.set(`${formId} ${id}`, response);
  }
  return [...new Set(holders.values())];
}
