import type { ImportPreview, ImportReport, RouteArguments } from '@wellness/core';
import type { ApiResult } from '../../types/api';
import type { SendOptions } from '../../utils/http/transport';
import type { Thunk } from '../state';
import { syncRequested } from '../sync/connection';
import { recordsChanged } from '../sync/records';

// These go straight to the session, so that a file never enters an action and its sending can be followed.

export type Upload = RouteArguments<'previewImport'>;
type Sending = Pick<SendOptions, 'signal' | 'onSent'>;

export const previewImport =
  (upload: Upload, options: Sending): Thunk<Promise<ApiResult<ImportPreview>>> =>
  (_dispatch, _getState, { session }) =>
    session.send('previewImport', upload, options);

const storing =
  (result: ApiResult<ImportReport>): Thunk<ApiResult<ImportReport>> =>
  (dispatch) => {
    if (result.data) {
      const { skipped: _skipped, warnings: _warnings, ...record } = result.data;
      dispatch(recordsChanged({ changes: { imports: [record] } }));
    }
    return result;
  };

export const startImport =
  (upload: Upload & { id: string }, options: Sending): Thunk<Promise<ApiResult<ImportReport>>> =>
  async (dispatch, _getState, { session }) => {
    const result = await session.send('createImport', upload, options);
    // It may have got through, and then sync brings its record.
    if (result.error) dispatch(syncRequested());
    return dispatch(storing(result));
  };

export const fetchImport =
  (id: string): Thunk<Promise<ApiResult<ImportReport>>> =>
  async (dispatch, _getState, { session }) =>
    dispatch(storing(await session.send('getImport', { id })));
