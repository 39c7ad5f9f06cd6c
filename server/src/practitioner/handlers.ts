import type { Handlers } from '../http/handler';
import { keepFaceValues } from '../services/store';
import { writePractice } from '../sync/writePractice';
import { getPractitioner, practitionerOf, updatePractitioner } from './store';

export const practitionerHandlers = {
  getPractitioner: async (call) => practitionerOf(await getPractitioner(call)),

  updatePractitioner: (call) =>
    writePractice(call, async (write) => {
      if (call.body.currency) await keepFaceValues(write, call.body.currency);
      return practitionerOf(await updatePractitioner(write, { ...call.body, stamp: write.stamp }));
    }),
} satisfies Partial<Handlers>;
