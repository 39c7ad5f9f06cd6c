import { combineReducers } from '@reduxjs/toolkit';
import { api } from './api';
import { sessionSlice } from './session/slice';
import { connectionSlice } from './sync/connection';
import { recordsReducer } from './sync/records';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  records: recordsReducer,
  [api.reducerPath]: api.reducer,
});
