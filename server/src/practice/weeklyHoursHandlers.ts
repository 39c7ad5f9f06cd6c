import { getPractitioner } from '../accounts/practitioners';
import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { availabilityOf, replaceWeeklyHours } from './weeklyHours';

export const weeklyHoursHandlers = {
  getAvailability: async (call) => availabilityOf(await getPractitioner(call)),

  replaceAvailability: (call) =>
    writePractice(call, async (write) => availabilityOf(await replaceWeeklyHours(write, call.body))),
} satisfies Partial<Handlers>;
