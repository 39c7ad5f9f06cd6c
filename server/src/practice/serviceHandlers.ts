import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { checkReferences, services, storedHours } from './services';

export const serviceHandlers = {
  listServices: async (call) => ({
    items: (await services.select(call).orderBy('stamp').execute()).map(services.recordOf),
  }),

  createService: (call) =>
    writePractice(call, (write) =>
      services.createOnce(write, call.body.id, async () => {
        await checkReferences(write, call.body);
        return services.insert(
          write,
          { ...call.body, hours: storedHours(call.body.hours), updatedAt: write.now },
          call.body.id,
        );
      }),
    ),
} satisfies Partial<Handlers>;
