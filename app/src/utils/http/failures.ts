import type { ApiFailure } from '../../types/api';

/** Whether a write that failed like this may have been stored all the same. */
export function mayHaveHappened({ code }: ApiFailure): boolean {
  return code === 'unreachable' || code === 'unavailable' || code === 'internal';
}
