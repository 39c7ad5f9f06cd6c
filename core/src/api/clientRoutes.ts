import { clientInput, clientRecord } from '../schemas/client';
import type { RouteTable } from './routeSpec';

export const clientRoutes = {
  createClient: {
    method: 'POST',
    path: '/clients',
    summary: 'Add a client',
    body: clientInput,
    status: 201,
    reply: clientRecord,
    stores: 'clients',
  },
} as const satisfies RouteTable;
