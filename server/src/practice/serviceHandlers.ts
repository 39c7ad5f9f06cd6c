import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { checkPlace } from './places';
import { services, storedHours } from './services';

export const serviceHandlers = {
  listServices: async (call) => ({
    items: (await services.select(call).orderBy('stamp').execute()).map(services.recordOf),
  }),

  createService: (call) =>
    writePractice(call, (write) =>
      services.createOnce(write, call.body.id, async () => {
        await checkPlace(write, call.body.placeId);
        return services.insert(
          write,
          { ...call.body, hours: storedHours(call.body.hours), updatedAt: write.now },
          call.body.id,
        );
      }),
    ),
} satisfies Partial<Handlers>;
