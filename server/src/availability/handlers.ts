import type { Handlers } from '../http/handler';
import { writePractice } from '../sync/writePractice';
import { availabilityOf, replaceWeeklyHours } from './store';

export const availabilityHandlers = {
  replaceAvailability: (call) =>
    writePractice(call, async (write) => availabilityOf(await replaceWeeklyHours(write, call.body.rules))),
} satisfies Partial<Handlers>;
