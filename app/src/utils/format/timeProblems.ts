import type { FreeTimes, TimeProblem } from '../../types/freeTimes';

const OUTSIDE = 'Outside your working hours, or in time off.';

/** `mark` is for a list of dates. */
export const TIME_PROBLEMS: Record<TimeProblem, { mark: string; warning: string }> = {
  taken: { mark: 'Taken', warning: 'This time is taken.' },
  full: { mark: 'Full', warning: 'This class is full.' },
  noClass: { mark: 'No class', warning: 'There is no such class at this time.' },
  completed: { mark: 'Completed visit', warning: 'This time overlaps a completed visit.' },
  busy: { mark: 'Busy', warning: 'You are busy at this time in another calendar.' },
  timeOff: { mark: 'Time off', warning: OUTSIDE },
  outsideServiceHours: { mark: 'Outside hours', warning: 'Outside this service’s hours.' },
  outsideHours: { mark: 'Outside hours', warning: OUTSIDE },
  past: { mark: 'In the past', warning: 'This time is in the past.' },
};

export function warningFor({ problemAt }: FreeTimes, start: number): string | undefined {
  const problem = problemAt(start);
  return problem && TIME_PROBLEMS[problem].warning;
}
