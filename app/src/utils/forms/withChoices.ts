import type { Question } from '@wellness/core';

/** What changes in a question as its choices are typed. A reworded choice keeps its part, and a new one is watched. */
export function withChoices(
  { choices: before = [], watchFor, noneChoice }: Question,
  choices: string[],
): Partial<Question> {
  const formerly = (choice: string, line: number): string | undefined => {
    if (before.includes(choice)) return choice;
    return choices.length === before.length ? before[line] : undefined;
  };
  const isWatched = (choice: string, line: number): boolean => {
    const former = formerly(choice, line);
    return former === undefined || !!watchFor?.includes(former);
  };
  return {
    choices,
    watchFor: watchFor && choices.filter(isWatched),
    noneChoice:
      typeof noneChoice === 'string'
        ? choices.find((choice, line) => formerly(choice, line) === noneChoice)
        : noneChoice,
  };
}
