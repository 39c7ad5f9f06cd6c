import { foldText, MAX_ALERT_LENGTH, watchedIn, wordAnswer, type Answer, type Client } from '@wellness/core';
import { formatDate } from '../format/dates';

export const isWatched = (answer: Answer): boolean => watchedIn(answer).length > 0;

/** What is watched for in an answer, on one line. A ticked condition needs no question to be understood. */
export function wordWatched(answer: Answer): string {
  const said =
    answer.kind === 'anyOf'
      ? watchedIn(answer).join(', ')
      : `${answer.label} ${wordAnswer(answer, formatDate)}`;
  return said.replace(/\s+/g, ' ');
}

export interface CopiedDetail {
  field: 'alert' | 'birthDate' | 'emergencyContact';
  value: string;
}

/** The client's alert with an answer added, unless it says that already or has no room. */
export function alertWith(answer: Answer, { alert }: Client): CopiedDetail | undefined {
  const { kind, values } = answer;
  if (!isWatched(answer) || ['consent', 'scale', 'date'].includes(kind)) return undefined;
  const said = kind === 'text' ? values.join().replace(/\s+/g, ' ') : wordWatched(answer);
  const value = alert ? `${alert}; ${said}` : said;
  const isKnown = foldText(alert ?? '').includes(foldText(said));
  return isKnown || value.length > MAX_ALERT_LENGTH ? undefined : { field: 'alert', value };
}

/** The starter forms' questions that a client's record also has a field for. */
const FIELD_OF: Partial<Record<string, CopiedDetail['field']>> = {
  born: 'birthDate',
  emergency: 'emergencyContact',
};

/** What an answer can fill in that the record has left blank. */
export function blankFilledBy({ id, values: [value] }: Answer, client: Client): CopiedDetail | undefined {
  const field = FIELD_OF[id];
  return field && value && !client[field] ? { field, value: value.replace(/\s+/g, ' ') } : undefined;
}
