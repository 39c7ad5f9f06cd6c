import noop from 'lodash/noop';
import type { Thunk } from '../state';
import { permissionChecked } from './slice';

/** Never rejects: without push, Activity still tells everything. */
export function checkPushPermission({ ask } = { ask: false }): Thunk {
  return async (dispatch, _, { push }) => {
    if (ask) await push?.ask().catch(noop);
    await push?.permission().then((permission) => dispatch(permissionChecked(permission)), noop);
  };
}
