import type { Handlers } from '../http/handler';
import { writePractice } from '../sync/writePractice';
import { addClient } from './addClient';
import { clientOf, clients } from './store';

export const clientHandlers = {
  createClient: (call) =>
    writePractice(call, async (write) =>
      clientOf(await clients.createOnce(write, call.body.id, () => addClient(write, call.body))),
    ),
} satisfies Partial<Handlers>;
