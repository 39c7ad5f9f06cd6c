import { PLAIN_LOCALE, wordDate } from '../messages/clock';
import { line, paragraphs } from '../schemas/fields';
import type { AnswersInput, FormResponse, Question, QuestionKind, Signature } from '../schemas/form';
import { plainText, tidyText } from '../text/tidy';
import { readingsOfDate } from '../text/typedDate';
import { dayNumberOf, type LocalDate } from '../time/calendar';
import type { Phrase } from '../words';
import { faultOfText } from '../words/faultOfText';
import { noneChoiceOf, SCALE_TOP } from './watching';

const MAX_ANSWER_LENGTH = 2000;
const MAX_RESPONSE_LENGTH = 15_000;

const textAnswer = paragraphs(MAX_ANSWER_LENGTH);
const signedName = line(100).regex(/\p{L}/u);

type Faults = Record<string, Phrase>;
type Reading = { values: string[] } | { error: Phrase };
type Reader = (typed: string[], question: Question, today: LocalDate) => Reading;

const YES_OR_NO = new Map([
  ['yes', 'yes'],
  ['true', 'yes'],
  ['no', 'no'],
  ['false', 'no'],
]);

const readYesOrNo: Reader = ([typed = '']) => {
  const value = YES_OR_NO.get(typed.toLowerCase());
  return value ? { values: [value] } : { error: (say) => say('answer.missing.yesNo') };
};

const readChoices: Reader = (typed, question) => {
  const { choices = [] } = question;
  const chosen = typed.map((text) => choices.find((choice) => choice.toLowerCase() === text.toLowerCase()));
  if (chosen.includes(undefined)) return { error: (say) => say('answer.notListed') };
  const values = choices.filter((choice) => chosen.includes(choice));
  const none = noneChoiceOf(question);
  if (none && values.length > 1 && values.includes(none))
    return { error: (say) => say('answer.noneWithOthers', { none }) };
  return { values };
};

const READERS: Record<QuestionKind, Reader> = {
  text([typed]) {
    const { data = '', error } = textAnswer.safeParse(typed);
    return error
      ? { error: faultOfText(error.issues[0], (say) => say('answer.missing.text')) }
      : { values: [data] };
  },
  yesNo: readYesOrNo,
  consent: readYesOrNo,
  oneOf: readChoices,
  anyOf: readChoices,
  scale([typed = '']) {
    const digits = plainText(typed);
    if (/^\d+$/.test(digits) && Number(digits) <= SCALE_TOP) return { values: [String(Number(digits))] };
    return { error: (say) => say('answer.offScale', { top: SCALE_TOP }) };
  },
  date([typed = ''], _, today) {
    const values = readingsOfDate(typed, today);
    if (values.length === 1) return { values };
    if (values.length === 0) return { error: (say) => say('answer.noDate') };
    const readings = values.map((date) => wordDate(date, PLAIN_LOCALE));
    return {
      error: (say) =>
        say('answer.ambiguousDate', {
          readings: readings.reduce((one, other) => say('answer.either', { one, other })),
        }),
    };
  },
};

function readAnswer(question: Question, sent: unknown, today: LocalDate): Reading {
  const { kind, required } = question;
  const given: unknown[] = [sent ?? []].flat();
  if (given.some((each) => typeof each === 'object')) return { error: (say) => say('answer.unreadable') };
  const typed = given.map((each) => tidyText(String(each))).filter(Boolean);
  if (typed.length > (kind === 'anyOf' ? (question.choices?.length ?? 0) : 1))
    return { error: (say) => say('answer.tooMany') };
  const reading = typed.length > 0 ? READERS[kind](typed, question, today) : { values: [] };
  if ('error' in reading || !required) return reading;
  const isGiven = kind === 'consent' ? reading.values[0] === 'yes' : reading.values.length > 0;
  return isGiven ? reading : { error: (say) => say(`answer.missing.${kind}`) };
}

function readSignature(
  { name = '', date = '', guardian = false }: NonNullable<AnswersInput['signature']>,
  today: LocalDate,
  errors: Faults,
): Signature {
  const { data = '', error } = signedName.safeParse(name);
  if (error) errors['signature.name'] = faultOfText(error.issues[0], (say) => say('answer.noName'));
  // The client's today may be the practice's yesterday or tomorrow.
  const signedOn = readingsOfDate(date, today).find(
    (each) => Math.abs(dayNumberOf(each) - dayNumberOf(today)) <= 1,
  );
  if (!signedOn)
    errors['signature.date'] = (say) => say('answer.notToday', { today: wordDate(today, PLAIN_LOCALE) });
  return { name: data, date: signedOn ?? today, guardian };
}

/** What was sent, as a response stores it, or every fault in it. */
export function checkAnswers(
  questions: Question[],
  sent: Pick<AnswersInput, 'answers' | 'signature'>,
  today: LocalDate,
): Pick<FormResponse, 'answers' | 'signature'> | { errors: Faults } {
  const errors: Faults = {};
  const answers = new Map<string, string[]>();
  const unclaimed = new Map(Object.entries(sent.answers));
  for (const question of questions) {
    const reading = readAnswer(question, unclaimed.get(question.id), today);
    unclaimed.delete(question.id);
    if ('error' in reading) errors[`answers.${question.id}`] = reading.error;
    else if (reading.values.length > 0) answers.set(question.id, reading.values);
  }
  if (unclaimed.size > 0) errors.answers = (say) => say('answer.unknownQuestion');
  if ([...answers.values()].flat().join('').length > MAX_RESPONSE_LENGTH)
    errors.answers = (say) => say('answer.tooLongInAll', { most: MAX_RESPONSE_LENGTH });
  const mustSign = questions.some(
    ({ id, kind, required }) => kind === 'consent' && (required || answers.get(id)?.[0] === 'yes'),
  );
  const isSigned = mustSign || !!tidyText(sent.signature?.name ?? '');
  const signature = isSigned ? readSignature(sent.signature ?? {}, today, errors) : null;
  return Object.keys(errors).length > 0 ? { errors } : { answers: Object.fromEntries(answers), signature };
}
