import { LIST_START, pageOf, positionOf } from '../database/paging';
import type { Handlers } from '../http/handler';
import { writePractice } from '../sync/writePractice';
import { addClient } from './addClient';
import { deleteClient } from './deleteClient';
import { clientOf, clients, clientsPage } from './store';

export const clientHandlers = {
  createClient: (call) =>
    writePractice(call, async (write) =>
      clientOf(await clients.createOnce(write, call.body.id, () => addClient(write, call.body))),
    ),

  listClients: async ({ db, practitionerId, query }) =>
    pageOf(
      await clientsPage(db, { practitionerId, ...positionOf(query.cursor, LIST_START) }),
      (row) => row.createdAt,
      clientOf,
    ),

  getClient: async (call) => clientOf(await clients.get(call, call.params.id)),

  updateClient: (call) =>
    writePractice(call, async (write) => {
      const client = await clients.get(write, call.params.id);
      clients.checkVersion(client, call.body.version);
      return clientOf(await clients.update(write, client, { ...call.body, version: client.version + 1 }));
    }),

  deleteClient: (call) => writePractice(call, (write) => deleteClient(write, call.params.id)),
} satisfies Partial<Handlers>;
