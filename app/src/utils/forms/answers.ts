import { foldText, MAX_ALERT_LENGTH, type Answer, type Client } from '@wellness/core';

const DENIAL = /^(no|none|none of these|nothing|0)\W*$/;

/** Unlike "No", "None of these" or a blank. Of a consent, it is the refusal that matters. */
export function reportsSomething({ kind, values }: Answer): boolean {
  return kind === 'consent' ? values[0] !== 'yes' : values.some((value) => !DENIAL.test(foldText(value)));
}

export interface CopiedDetail {
  field: 'alert' | 'birthDate' | 'emergencyContact';
  value: string;
}

/** The client's alert with an answer added, unless it says that already or has no room. */
export function alertWith(answer: Answer, { alert }: Client): CopiedDetail | undefined {
  const { kind, label, values } = answer;
  if (!reportsSomething(answer) || ['consent', 'scale', 'date'].includes(kind)) return undefined;
  const said = (kind === 'yesNo' ? `${label} Yes` : values.join(', ')).replace(/\s+/g, ' ');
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
