import { PLAIN_LOCALE, wordDate } from '../messages/clock';
import type { FieldErrors } from '../schemas/errors';
import { line, paragraphs } from '../schemas/fields';
import type { AnswersInput, FormResponse, Question, QuestionKind, Signature } from '../schemas/form';
import { plainText, tidyText } from '../text/tidy';
import { readingsOfDate } from '../text/typedDate';
import { dayNumberOf, type LocalDate } from '../time/calendar';
import { noneChoiceOf, SCALE_TOP } from './watching';

const MAX_ANSWER_LENGTH = 2000;
const MAX_RESPONSE_LENGTH = 15_000;

const textAnswer = paragraphs(MAX_ANSWER_LENGTH);
const signedName = line(100).regex(/\p{L}/u, 'Type your full name.');

type Reading = { values: string[] } | { error: string };
type Reader = (typed: string[], question: Question, today: LocalDate) => Reading;

const YES_OR_NO = new Map([
  ['yes', 'yes'],
  ['true', 'yes'],
  ['no', 'no'],
  ['false', 'no'],
]);

const readYesOrNo: Reader = ([typed = '']) => {
  const value = YES_OR_NO.get(typed.toLowerCase());
  return value ? { values: [value] } : { error: 'Answer yes or no.' };
};

const readChoices: Reader = (typed, question) => {
  const { choices = [] } = question;
  const chosen = typed.map((text) => choices.find((choice) => choice.toLowerCase() === text.toLowerCase()));
  if (chosen.includes(undefined)) return { error: 'Choose from the list.' };
  const values = choices.filter((choice) => chosen.includes(choice));
  const none = noneChoiceOf(question);
  if (none && values.length > 1 && values.includes(none))
    return { error: `“${none}” cannot go with another answer. Untick one or the other.` };
  return { values };
};

const READERS: Record<QuestionKind, Reader> = {
  text([typed]) {
    const { data = '', error } = textAnswer.safeParse(typed);
    return error ? { error: error.issues[0]?.message ?? '' } : { values: [data] };
  },
  yesNo: readYesOrNo,
  consent: readYesOrNo,
  oneOf: readChoices,
  anyOf: readChoices,
  scale([typed = '']) {
    const digits = plainText(typed);
    if (/^\d+$/.test(digits) && Number(digits) <= SCALE_TOP) return { values: [String(Number(digits))] };
    return { error: `Choose a whole number from 0 to ${SCALE_TOP}.` };
  },
  date([typed = ''], _, today) {
    const values = readingsOfDate(typed, today);
    if (values.length === 1) return { values };
    if (values.length === 0) return { error: 'Enter a day, month and year, such as 27 March 1990.' };
    const readings = values.map((date) => wordDate(date, PLAIN_LOCALE)).join(' or ');
    return { error: `This could be ${readings}. Write out the one that you mean.` };
  },
};

const WHEN_MISSING: Record<QuestionKind, string> = {
  text: 'Answer this question.',
  yesNo: 'Answer yes or no.',
  oneOf: 'Choose one.',
  anyOf: 'Choose at least one.',
  scale: 'Choose a number.',
  date: 'Enter a date.',
  consent: 'Tick the box to agree. If you do not agree, speak to the practice.',
};

function readAnswer(question: Question, sent: unknown, today: LocalDate): Reading {
  const { kind, required } = question;
  const given: unknown[] = [sent ?? []].flat();
  if (given.some((each) => typeof each === 'object')) return { error: 'Give text, a number, true or false.' };
  const typed = given.map((each) => tidyText(String(each))).filter(Boolean);
  if (typed.length > (kind === 'anyOf' ? (question.choices?.length ?? 0) : 1))
    return { error: 'These are too many answers for this question.' };
  const reading = typed.length > 0 ? READERS[kind](typed, question, today) : { values: [] };
  if ('error' in reading || !required) return reading;
  const isGiven = kind === 'consent' ? reading.values[0] === 'yes' : reading.values.length > 0;
  return isGiven ? reading : { error: WHEN_MISSING[kind] };
}

function readSignature(
  { name = '', date = '', guardian = false }: NonNullable<AnswersInput['signature']>,
  today: LocalDate,
  errors: FieldErrors,
): Signature {
  const { data = '', error } = signedName.safeParse(name);
  if (error) errors['signature.name'] = error.issues[0]?.message ?? '';
  // The client's today may be the practice's yesterday or tomorrow.
  const signedOn = readingsOfDate(date, today).find(
    (each) => Math.abs(dayNumberOf(each) - dayNumberOf(today)) <= 1,
  );
  if (!signedOn) errors['signature.date'] = `Enter today’s date, ${wordDate(today, PLAIN_LOCALE)}.`;
  return { name: data, date: signedOn ?? today, guardian };
}

/** What was sent, as a response stores it, or every fault in it. */
export function checkAnswers(
  questions: Question[],
  sent: Pick<AnswersInput, 'answers' | 'signature'>,
  today: LocalDate,
): Pick<FormResponse, 'answers' | 'signature'> | { errors: FieldErrors } {
  const errors: FieldErrors = {};
  const answers = new Map<string, string[]>();
  const unclaimed = new Map(Object.entries(sent.answers));
  for (const question of questions) {
    const reading = readAnswer(question, unclaimed.get(question.id), today);
    unclaimed.delete(question.id);
    if ('error' in reading) errors[`answers.${question.id}`] = reading.error;
    else if (reading.values.length > 0) answers.set(question.id, reading.values);
  }
  if (unclaimed.size > 0) errors.answers = 'One answer is to a question that this form does not have.';
  if ([...answers.values()].flat().join('').length > MAX_RESPONSE_LENGTH)
    errors.answers = 'The answers come to more than 15,000 characters. Shorten the longest.';
  const mustSign = questions.some(
    ({ id, kind, required }) => kind === 'consent' && (required || answers.get(id)?.[0] === 'yes'),
  );
  const isSigned = mustSign || !!tidyText(sent.signature?.name ?? '');
  const signature = isSigned ? readSignature(sent.signature ?? {}, today, errors) : null;
  return Object.keys(errors).length > 0 ? { errors } : { answers: Object.fromEntries(answers), signature };
}
