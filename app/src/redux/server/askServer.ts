import noop from 'lodash/noop';
import { callApi } from '../api';
import type { StartListening } from '../listeners';
import type { Thunk } from '../state';
import { synced } from '../sync/records';
import { serverDescribed } from './slice';

export function askServer(): Thunk {
  return (dispatch) =>
    dispatch(callApi('describeServer', {})).then((answer) => void dispatch(serverDescribed(answer)));
}

/** Asks once it can be reached, and again after an outage, in which it may have been set up differently. */
export function keepServerKnown(startListening: StartListening): void {
  startListening({
    predicate: (action, now, before) =>
      synced.match(action) && (now.server.sendsMail === undefined || before.connection.offline),
    effect: (_, { dispatch }) => dispatch(askServer()).catch(noop),
  });
}
