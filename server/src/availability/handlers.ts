import type { Handlers } from '../http/handler';
import { getPractitioner } from '../practitioner/store';
import { writePractice } from '../sync/writePractice';
import { availabilityOf, replaceWeeklyHours } from './store';

export const availabilityHandlers = {
  getAvailability: async (call) => availabilityOf(await getPractitioner(call)),

  replaceAvailability: (call) =>
    writePractice(call, async (write) => availabilityOf(await replaceWeeklyHours(write, call.body.rules))),
} satisfies Partial<Handlers>;
