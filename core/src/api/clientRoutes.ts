import { clientInput, clientPatch, mergeInput } from '../schemas/client';
import { idParams, pageQuery } from '../schemas/fields';
import { givesList, givesRecord, givesWritten } from './recordReplies';
import type { RouteTable } from './routeSpec';

export const clientRoutes = {
  createClient: {
    method: 'POST',
    path: '/clients',
    summary: 'Add a client',
    body: clientInput,
    status: 201,
    ...givesWritten('clients'),
  },
  listClients: {
    method: 'GET',
    path: '/clients',
    summary: 'List clients',
    query: pageQuery,
    status: 200,
    ...givesList('clients'),
  },
  getClient: {
    method: 'GET',
    path: '/clients/:id',
    summary: 'Fetch a client',
    params: idParams,
    status: 200,
    ...givesRecord('clients'),
  },
  updateClient: {
    method: 'PATCH',
    path: '/clients/:id',
    summary: 'Change a client',
    params: idParams,
    body: clientPatch,
    status: 200,
    ...givesWritten('clients'),
    errors: ['version_conflict'],
  },
  deleteClient: {
    method: 'DELETE',
    path: '/clients/:id',
    summary: 'Delete a client and their notes',
    params: idParams,
    status: 204,
    errors: ['has_upcoming', 'invalid_transition'],
    removes: 'clients',
  },
  getClientRecord: {
    method: 'GET',
    path: '/clients/:id/record',
    summary: 'Fetch a client’s whole record, as a page to print',
    params: idParams,
    status: 200,
    givesFile: { name: 'record.html', type: 'text/html' },
  },
  mergeClient: {
    method: 'POST',
    path: '/clients/:id/merge',
    summary: 'Merge a client into another, and give the one who remains',
    params: idParams,
    body: mergeInput,
    status: 200,
    ...givesWritten('clients'),
    errors: ['version_conflict', 'invalid_transition'],
  },
} as const satisfies RouteTable;
