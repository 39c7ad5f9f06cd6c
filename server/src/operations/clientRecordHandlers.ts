import type { Handlers } from '../base/http/handler';
import { clients } from '../clients/clients';
import { mergeClients } from './merge/mergeClients';

export const clientRecordHandlers = {
  mergeClient: async (call) => clients.recordOf(await mergeClients(call, { ...call.body, ...call.params })),
} satisfies Partial<Handlers>;
