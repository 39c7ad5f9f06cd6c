import type { RouteArguments } from '@wellness/core';
import noop from 'lodash/noop';
import type { ApiFailure } from '../../types/api';
import { checkPushPermission } from '../alerts/thunks';
import { callApi } from '../api';
import { countUnsentNotes } from '../notes/selectors';
import { signedIn, signedOut, vaultUnreadable } from '../session/slice';
import type { Thunk } from '../state';

/** Follows the saved sign-in: at start, and whenever another tab changes it. */
export function restoreSession(): Thunk {
  return async (dispatch, getState, { session }) => {
    // A keychain that cannot be read just now is not a sign-out.
    const practitionerId = await session.restore().catch(() => undefined);
    if (practitionerId === undefined) return void dispatch(vaultUnreadable());
    const previous = getState().session.practitionerId;
    if (practitionerId === null || (previous && previous !== practitionerId)) dispatch(signedOut());
    if (practitionerId && practitionerId !== previous) dispatch(signedIn(practitionerId));
    session.revokeEnded().catch(noop);
  };
}

export function signIn(route: 'login' | 'register', credentials: RouteArguments<'login'>): Thunk {
  return async (dispatch, _, { session }) => {
    const tokens = await dispatch(callApi(route, credentials));
    await session.begin(tokens);
    dispatch(signedIn(tokens.practitionerId));
    // A new account is asked at the end of onboarding.
    if (!tokens.isNew) void dispatch(checkPushPermission({ ask: true }));
    session.revokeEnded().catch(noop);
  };
}

/** Unsent notes stay on the device, and wait for the same account to sign in again. */
export function endSession(notice?: string): Thunk {
  return async (dispatch, _, { session }) => {
    const forgotten = session.end();
    dispatch(signedOut(notice));
    // If the vault keeps the tokens, revoking them still makes them useless.
    await forgotten.catch(noop);
    await session.revokeEnded().catch(noop);
  };
}

/** At the user's wish: nothing of the account stays on the device. */
export function signOut(notice?: string): Thunk {
  return async (dispatch, getState, { noteStorage }) => {
    const { practitionerId } = getState().session;
    await Promise.all([
      dispatch(endSession(notice)),
      practitionerId && noteStorage.clear(practitionerId).catch(noop),
    ]);
  };
}

export const ACCOUNT_DELETED =
  'Your account is deleted. Its data is erased within a day, and its email is free for a new account.';

/** After the server has ended the sign-in. */
export function followSignOut({ reason, message }: ApiFailure): Thunk {
  return (dispatch, getState) => {
    if (reason === 'account_deleted') return dispatch(signOut(ACCOUNT_DELETED));
    const waiting =
      countUnsentNotes(getState()) > 0 ? ' Your unsent notes are kept until you sign in again.' : '';
    return dispatch(endSession(message + waiting));
  };
}
