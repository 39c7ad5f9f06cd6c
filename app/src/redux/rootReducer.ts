import { combineReducers } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts/slice';
import { api } from './api';
import { unsentSlice } from './notes/slice';
import { sessionSlice } from './session/slice';
import { connectionSlice } from './sync/connection';
import { recordsReducer } from './sync/records';

export const rootReducer = combineReducers({
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  records: recordsReducer,
  unsent: unsentSlice.reducer,
  alerts: alertsSlice.reducer,
  [api.reducerPath]: api.reducer,
});
