import type { Handlers } from '../http/handler';
import { writePractice } from '../sync/writePractice';
import { practitionerOf, updatePractitioner } from './store';

export const practitionerHandlers = {
  updatePractitioner: (call) =>
    writePractice(call, async (write) =>
      practitionerOf(await updatePractitioner(write, { ...call.body, stamp: write.stamp })),
    ),
} satisfies Partial<Handlers>;
