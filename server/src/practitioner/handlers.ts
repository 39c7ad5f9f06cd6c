import { storedFlag } from '../database/flags';
import type { Handlers } from '../http/handler';
import { keepFaceValues } from '../services/store';
import { writePractice } from '../sync/writePractice';
import { newSlug } from './slug';
import { getPractitioner, practitionerOf, updatePractitioner } from './store';

export const practitionerHandlers = {
  getPractitioner: async (call) => practitionerOf(await getPractitioner(call)),

  updatePractitioner: (call) =>
    writePractice(call, async (write) => {
      const { currency, displayName, autoConfirm } = call.body;
      if (currency) await keepFaceValues(write, currency);
      // A link that has been shared must outlive a change of name.
      const bookingSlug = write.practitioner.bookingSlug ?? (displayName && newSlug(displayName));
      return practitionerOf(
        await updatePractitioner(write, {
          ...call.body,
          autoConfirm: storedFlag(autoConfirm),
          bookingSlug,
          stamp: write.stamp,
        }),
      );
    }),
} satisfies Partial<Handlers>;
