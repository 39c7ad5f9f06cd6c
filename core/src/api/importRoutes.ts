import { idParams } from '../schemas/fields';
import {
  importChoices,
  importPatch,
  importPreview,
  importQuery,
  importReport,
  MAX_IMPORT_MB,
} from '../schemas/imports';
import { givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

const takesFile = { maxMb: MAX_IMPORT_MB };

export const importRoutes = {
  previewImport: {
    method: 'POST',
    path: '/imports/preview',
    summary: 'See how a file would be imported, and what must be chosen first',
    query: importChoices,
    takesFile,
    status: 200,
    reply: importPreview,
    errors: ['rate_limited'],
  },
  createImport: {
    method: 'POST',
    path: '/imports',
    summary: 'Import a CSV, xlsx or vCard file. Answers when it is done, and goes on if the caller hangs up',
    query: importQuery,
    takesFile,
    status: 201,
    reply: importReport,
    errors: ['rate_limited'],
  },
  getImport: {
    method: 'GET',
    path: '/imports/:id',
    summary: 'Get an import’s progress or result',
    params: idParams,
    status: 200,
    reply: importReport,
  },
  updateImport: {
    method: 'PATCH',
    path: '/imports/:id',
    summary: 'Say whether an import’s visits get reminders',
    params: idParams,
    body: importPatch,
    status: 200,
    ...givesWritten('imports'),
    errors: ['invalid_transition'],
  },
  undoImport: {
    method: 'DELETE',
    path: '/imports/:id',
    summary: 'Undo an import, sparing what has been used since. Its record then counts those as `kept`',
    params: idParams,
    status: 204,
    errors: ['rate_limited'],
  },
} as const satisfies RouteTable;
