import type { Handlers } from '../http/handler';
import { writePractice } from '../sync/writePractice';
import { serviceOf, services } from './store';

export const serviceHandlers = {
  createService: (call) =>
    writePractice(call, async (write) => {
      const { id, ...fields } = call.body;
      const create = () => services.insert(write, { bufferMin: 0, ...fields, updatedAt: write.now }, id);
      return serviceOf(await services.createOnce(write, id, create));
    }),

  updateService: (call) =>
    writePractice(call, async (write) => {
      const service = await services.get(write, call.params.id);
      return serviceOf(await services.update(write, service, { ...call.body, updatedAt: write.now }));
    }),
} satisfies Partial<Handlers>;
