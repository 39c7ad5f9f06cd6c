import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { checkPlace } from './places';
import { services } from './services';

export const serviceHandlers = {
  listServices: async (call) => ({
    items: (await services.select(call).orderBy('stamp').execute()).map(services.recordOf),
  }),

  createService: (call) =>
    writePractice(call, (write) =>
      services.createOnce(write, call.body.id, async () => {
        await checkPlace(write, call.body.placeId);
        return services.insert(write, { ...call.body, updatedAt: write.now }, call.body.id);
      }),
    ),

  updateService: (call) =>
    writePractice(call, async (write) => {
      const service = await services.get(write, call.params.id, call.body.version);
      await checkPlace(write, call.body.placeId);
      return services.recordOf(await services.revise(write, service, call.body));
    }),
} satisfies Partial<Handlers>;
