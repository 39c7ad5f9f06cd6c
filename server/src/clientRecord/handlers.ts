import type { Handlers } from '../base/http/handler';
import { clients } from '../clients/clients';
import { mergeClients } from './merge/mergeClients';
import { recordPage } from './printed/recordPage';

export const clientRecordHandlers = {
  getClientRecord: (call) => recordPage(call, call.params.id),

  mergeClient: async (call) => clients.recordOf(await mergeClients(call, { ...call.body, ...call.params })),
} satisfies Partial<Handlers>;
