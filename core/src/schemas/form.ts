import * as z from 'zod';
import { possibleValuesOf } from '../forms/watching';
import {
  clearable,
  flag,
  line,
  pageQuery,
  paragraphs,
  recordId,
  requiredLine,
  stamped,
  version,
} from './fields';

export const QUESTION_KINDS = ['text', 'yesNo', 'oneOf', 'anyOf', 'scale', 'date', 'consent'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export const MAX_QUESTIONS = 50;
const MAX_CHOICES = 20;
const MAX_QUESTION_LENGTH = 300;
const MAX_CONSENT_LENGTH = 3000;
// In any script, a form of this length fits in one request.
const MAX_FORM_LENGTH = 12_000;

export const hasChoices = (kind: QuestionKind): boolean => kind === 'oneOf' || kind === 'anyOf';

const isDistinct = (texts: string[]): boolean => new Set(texts).size === texts.length;

const questionRecord = z.object({
  id: z.string(),
  kind: z.enum(QUESTION_KINDS),
  label: z.string().describe('The question, or the words that are agreed to.'),
  required: z.boolean(),
  flagged: z.boolean().describe('Its answer is shown first. The client is not told.'),
  choices: z.array(z.string()).optional().describe('Of `oneOf` and `anyOf`.'),
  watchFor: z
    .array(z.string())
    .optional()
    .describe(
      'The answers that get a warning if it is flagged. Left out, all but the likes of “No” and “None” do.',
    ),
  noneChoice: z
    .string()
    .nullish()
    .describe(
      'Of `anyOf`: the choice that rules out the others. Left out, it is one such as “None of these”.',
    ),
  low: z.string().optional().describe('What 0 means on a scale.'),
  high: z.string().optional().describe('What 10 means on a scale.'),
});
export type Question = z.infer<typeof questionRecord>;

const ID_RULE = 'Give an id of up to 40 letters, digits and hyphens.';

const questionInput = z
  .object(
    {
      id: z
        .string(ID_RULE)
        .regex(/^[a-zA-Z\d-]{1,40}$/, ID_RULE)
        .describe('Any that is its own within the form. Keep it when the question is reworded.'),
      kind: z.enum(QUESTION_KINDS, 'Choose a kind of question.'),
      label: paragraphs(MAX_CONSENT_LENGTH, 'Enter the wording.').min(1, 'Enter the wording.'),
      required: flag.optional(),
      flagged: flag.optional(),
      choices: z
        .array(line(100), 'List the choices.')
        .optional()
        .describe(`From 2 to ${MAX_CHOICES}. Blank ones are left out.`),
      watchFor: z
        .array(line(100), 'List the answers to watch for.')
        .optional()
        .describe('Among the choices, `yes` and `no`, or `0` to `10`.'),
      noneChoice: line(100).nullish(),
      low: line(40).optional(),
      high: line(40).optional(),
    },
    'Give a question.',
  )
  .transform((given, context) => {
    const { id, kind, label, required = false, flagged = false, low, high, watchFor, noneChoice } = given;
    const complain = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const question: Question = { id, kind, label, required, flagged };
    if (kind !== 'consent' && label.length > MAX_QUESTION_LENGTH)
      complain('label', `Use at most ${MAX_QUESTION_LENGTH} characters.`);
    if (kind === 'scale') Object.assign(question, low && { low }, high && { high });
    if (hasChoices(kind)) {
      question.choices = given.choices?.filter(Boolean) ?? [];
      if (question.choices.length < 2) complain('choices', 'Give at least two choices.');
      if (question.choices.length > MAX_CHOICES) complain('choices', `Give at most ${MAX_CHOICES} choices.`);
      if (!isDistinct(question.choices.map((choice) => choice.toLowerCase())))
        complain('choices', 'Two choices are the same.');
    }
    const possible = possibleValuesOf(question);
    if (watchFor && possible.length > 0) {
      question.watchFor = possible.filter((value) => watchFor.includes(value));
      if (watchFor.some((value) => value && !possible.includes(value)))
        complain('watchFor', 'Watch only for answers that this question can have.');
    }
    if (kind === 'anyOf' && noneChoice !== undefined && noneChoice !== '') {
      question.noneChoice = noneChoice;
      if (noneChoice && !possible.includes(noneChoice)) complain('noneChoice', 'Name one of the choices.');
    }
    return question;
  });

const lengthOf = ({ label, choices = [], low = '', high = '' }: Question): number =>
  [label, ...choices, low, high].join('').length;

export const formFields = z.object({
  name: requiredLine(80, 'Enter a name for the form.').describe('Clients see it, also in mail.'),
  intro: clearable(paragraphs(1000)),
  questions: z
    .array(questionInput, 'List the questions.')
    .min(1, 'Add a question.')
    .max(MAX_QUESTIONS, `A form holds at most ${MAX_QUESTIONS} questions.`)
    .superRefine(
      (questions, context) => {
        if (!isDistinct(questions.map(({ id }) => id))) context.addIssue('Two questions have the same id.');
        if (questions.reduce((sum, question) => sum + lengthOf(question), 0) > MAX_FORM_LENGTH)
          context.addIssue('The questions come to more than 12,000 characters. Make it two forms.');
      },
      { when: ({ issues }) => issues.length === 0 },
    ),
});

export const formInput = formFields.extend({ id: recordId().optional() });
export const formPatch = formFields.partial().extend({ version: version.optional() });

export const formRecord = stamped.extend({
  name: z.string(),
  intro: z.string().nullable(),
  questions: z.array(questionRecord),
  version: z.int(),
});
export type IntakeForm = z.infer<typeof formRecord>;
/** All that a client reads of a form, and what is flagged in it. */
export type FormContent = Pick<IntakeForm, 'name' | 'intro' | 'questions'>;

/** One version of a form. It never changes, and stays for as long as a response names it. */
export const formWordingRecord = formRecord.extend({ formId: z.guid() });
export type FormWording = z.infer<typeof formWordingRecord>;

const signatureRecord = z.object({
  name: z.string(),
  date: z.iso.date(),
  guardian: z.boolean().describe('Signed by the client’s parent or guardian.'),
});
export type Signature = z.infer<typeof signatureRecord>;

/** It never changes, but for being read. */
export const formResponseRecord = stamped.extend({
  clientId: z.guid(),
  formId: z.guid().describe('The form may have been deleted since.'),
  wordingId: z.guid().describe('The form as the client saw it.'),
  answers: z
    .record(z.string(), z.array(z.string()))
    .describe(
      'By question id, unless left blank: the text, the choices, `yes` or `no`, a number, or a date.',
    ),
  signature: signatureRecord.nullable(),
  read: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type FormResponse = z.infer<typeof formResponseRecord>;

export const formResponsesQuery = pageQuery.extend({ clientId: recordId().optional() });

export const formLinkInput = z.object({
  clientId: recordId('Choose a client.'),
  formId: recordId('Choose a form.'),
  channel: z
    .enum(['text', 'inPerson'], 'Choose text or inPerson.')
    .optional()
    .describe('A link for a text ends when the client’s phone changes. The default is `inPerson`.'),
});

export const formLinkReply = z.object({
  url: z.string(),
  formToken: z.string(),
  expiresAt: z.iso.datetime(),
});

export const formLinkParams = z.object({ formToken: line(100) });

/** A form as its client may see it: never with an answer. */
export const publicForm = formRecord.pick({ name: true, intro: true, version: true }).extend({
  questions: z.array(questionRecord.omit({ flagged: true, watchFor: true, noneChoice: true })),
  displayName: z.string(),
  fullName: z.string().describe('Whom it is about.'),
  answeredAt: z.iso.datetime().nullable().describe('Set if it has been sent since this link was made.'),
});
export type PublicForm = z.infer<typeof publicForm>;

/** Loose, since what is right depends on the form. `checkAnswers` finds every fault at once. */
export const answersInput = z.object({
  version: version.describe('Of the form that was shown.'),
  answers: z
    .record(z.string(), z.unknown(), 'Give the answers by their questions’ ids.')
    .describe('By question id: text, a number, true or false, or a list of choices.'),
  signature: z
    .object(
      {
        name: z.string('Type your full name.').optional(),
        date: z.string('Enter today’s date.').optional(),
        guardian: flag.optional(),
      },
      'Give a name and a date.',
    )
    .nullish()
    .describe('Needed once a consent is agreed to.'),
});
export type AnswersInput = z.infer<typeof answersInput>;
