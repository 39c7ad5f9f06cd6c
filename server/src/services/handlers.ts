import { wasEverBooked } from '../appointments/store';
import { storedFlag } from '../database/flags';
import type { Handlers } from '../http/handler';
import { Refusal } from '../http/refusal';
import { writePractice } from '../sync/writePractice';
import { serviceOf, services } from './store';

export const serviceHandlers = {
  listServices: async (call) => ({ items: (await services.all(call)).map(serviceOf) }),

  createService: (call) =>
    writePractice(call, async (write) => {
      const {
        id,
        bufferMin = 0,
        category = null,
        instructions = null,
        bookableOnline = false,
        archived = false,
        ...required
      } = call.body;
      const flags = { bookableOnline: Number(bookableOnline), archived: Number(archived) };
      const fields = { ...required, bufferMin, category, instructions, ...flags, updatedAt: write.now };
      return serviceOf(await services.createOnce(write, id, () => services.insert(write, fields, id)));
    }),

  updateService: (call) =>
    writePractice(call, async (write) => {
      const service = await services.get(write, call.params.id);
      const flags = {
        bookableOnline: storedFlag(call.body.bookableOnline),
        archived: storedFlag(call.body.archived),
      };
      return serviceOf(
        await services.update(write, service, { ...call.body, ...flags, updatedAt: write.now }),
      );
    }),

  deleteService: (call) =>
    writePractice(call, async (write) => {
      if (await wasEverBooked(write, call.params.id)) {
        throw new Refusal('has_appointments', 'This service has appointments. Archive it instead.');
      }
      await services.remove(write, call.params.id);
    }),
} satisfies Partial<Handlers>;
