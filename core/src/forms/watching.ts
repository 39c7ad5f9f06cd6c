import type { Question } from '../schemas/form';
import { foldText } from '../text/search';
import type { Answer } from './wordedResponse';

export const SCALE_TOP = 10;

type Asked = Pick<Question, 'kind' | 'choices' | 'watchFor' | 'noneChoice'>;

const DENIAL =
  /^(0|no|n\W?a|not applicable|(none|nothing|neither)( known| of (these|them|those|the above))?( appl(y|ies))?)\W*$/;

/** A guess, for a client's own words and for a question that does not say what to watch for. */
const isDenial = (text: string): boolean => DENIAL.test(foldText(text));

/** Empty where the client types the answer, or agrees. */
export function possibleValuesOf({ kind, choices = [] }: Asked): string[] {
  if (kind === 'yesNo') return ['yes', 'no'];
  return kind === 'scale' ? Array.from({ length: SCALE_TOP + 1 }, (_, step) => String(step)) : choices;
}

/** The choice, such as "None of these", that rules out a question's other choices. */
export function noneChoiceOf({ kind, choices = [], noneChoice }: Asked): string | undefined {
  if (kind !== 'anyOf') return undefined;
  return noneChoice === undefined ? choices.find(isDenial) : (noneChoice ?? undefined);
}

export function watchedValuesOf(question: Asked): string[] {
  const none = noneChoiceOf(question);
  return (
    question.watchFor ?? possibleValuesOf(question).filter((value) => value !== none && !isDenial(value))
  );
}

/** The parts of an answer that its question watches for. Of a consent, it is the refusal that matters. */
export function watchedIn(answer: Answer): string[] {
  const { kind, values } = answer;
  if (kind === 'consent') return values[0] === 'yes' ? [] : ['no'];
  if (possibleValuesOf(answer).length === 0) return values.filter((value) => !isDenial(value));
  return values.filter((value) => watchedValuesOf(answer).includes(value));
}

/**
 * An earlier answer, flagged and watched as its question is today. Rewording may have turned the question round, so
 * what was watched for under other words still is.
 */
export function asWatchedToday<Given extends Answer>(answer: Given, today: Question | undefined): Given {
  if (!today) return answer;
  const [then, now] = [watchedValuesOf(answer), watchedValuesOf(today)];
  const isWatched = (value: string): boolean => {
    if (!possibleValuesOf(today).includes(value)) return then.includes(value);
    if (today.label === answer.label) return now.includes(value);
    return then.includes(value) || (!answer.watchFor && now.includes(value));
  };
  return { ...answer, flagged: today.flagged, watchFor: possibleValuesOf(answer).filter(isWatched) };
}
