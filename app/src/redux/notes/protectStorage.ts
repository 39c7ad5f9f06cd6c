import { isAnyOf } from '@reduxjs/toolkit';
import type { StartListening } from '../listeners';
import { signedIn } from '../session/slice';
import { noteQueued } from './slice';

/** A browser that is short of space may clear a site's storage, and with it notes that are nowhere else. */
export function protectStorage(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(signedIn, noteQueued),
    // A question from the browser would be one more step after signing up.
    effect: (action, { extra }) => extra.noteStorage.protect({ mayAsk: noteQueued.match(action) }),
  });
}
