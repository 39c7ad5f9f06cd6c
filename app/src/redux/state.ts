import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Push } from '../types/device';
import type { ApiSession } from '../utils/http/apiSession';
import type { RecordCache } from './cache/recordCache';
import type { UnsentNoteStorage } from './notes/unsentNoteStorage';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** What thunks and listeners are given besides the store. */
export interface Services {
  session: ApiSession;
  cache: RecordCache;
  /** Resolves once the store holds all that the cache does. */
  cacheRead: () => Promise<void>;
  noteStorage: UnsentNoteStorage;
  newId: () => string;
  push?: Push;
}

export type Thunk<Result = Promise<void>> = ThunkAction<Result, RootState, Services, UnknownAction>;
