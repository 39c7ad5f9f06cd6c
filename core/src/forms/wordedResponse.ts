import type { FormResponse, FormWording, Question, Signature } from '../schemas/form';
import type { LocalDate } from '../time/calendar';
import { SCALE_TOP } from './watching';

/** A question as the client saw it, with what they gave. That is empty if they left it blank. */
export type Answer = Question & { values: string[] };

export interface WordedResponse extends Omit<FormResponse, 'answers'> {
  formName: string;
  intro: string | null;
  answers: Answer[];
}

export function inWording(response: FormResponse, { name, intro, questions }: FormWording): WordedResponse {
  const given = new Map(Object.entries(response.answers));
  const answers = questions.map((question) => ({ ...question, values: given.get(question.id) ?? [] }));
  return { ...response, formName: name, intro, answers };
}

type DateWording = (date: LocalDate) => string;

/** An answer as the app and the printed record show it, under its `label`. */
export function wordAnswer({ kind, values, low, high }: Answer, wordDay: DateWording): string {
  const [value] = values;
  if (kind === 'consent') return value === 'yes' ? 'Agreed' : 'Not agreed';
  if (value === undefined) return kind === 'anyOf' ? 'None ticked' : 'Not answered';
  if (kind === 'yesNo') return value === 'yes' ? 'Yes' : 'No';
  if (kind === 'date') return wordDay(value);
  if (kind !== 'scale') return values.join('\n');
  const ends = [low && `0: ${low}`, high && `${SCALE_TOP}: ${high}`].filter(Boolean).join(', ');
  return `${value} of ${SCALE_TOP}${ends && ` (${ends})`}`;
}

/** Words the choices that were left unticked, without which "None of these" says nothing. */
export function wordUnticked({ kind, choices = [], values }: Answer): string | null {
  const unticked = kind === 'anyOf' ? choices.filter((choice) => !values.includes(choice)) : [];
  return unticked.length > 0 ? `Not ticked: ${unticked.join(' · ')}` : null;
}

export function wordSignature({ name, date, guardian }: Signature, wordDay: DateWording): string {
  return `Signed by ${name}${guardian ? ', as parent or guardian,' : ''} on ${wordDay(date)}`;
}
