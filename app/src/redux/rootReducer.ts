import { combineReducers } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts/slice';
import { api } from './api';
import { correctionsSlice, unsentSlice } from './notes/slice';
import { serverSlice } from './server/slice';
import { sessionSlice } from './session/slice';
import { connectionSlice } from './sync/connection';
import { recordsReducer } from './sync/records';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  records: recordsReducer,
  unsent: unsentSlice.reducer,
  corrections: correctionsSlice.reducer,
  server: serverSlice.reducer,
  alerts: alertsSlice.reducer,
  [api.reducerPath]: api.reducer,
});
