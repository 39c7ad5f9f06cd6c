import noop from 'lodash/noop';
import type { Exclusively } from '../types/device';

/** Makes a function that runs tasks one after another, in the order asked, whether or not they fail. */
export function createTurns(): Exclusively {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(noop);
    return result;
  };
}
