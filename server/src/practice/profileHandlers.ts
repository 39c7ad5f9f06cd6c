import { getPractitioner, updatePractitioner } from '../accounts/practitioners';
import type { Handlers } from '../base/http/handler';
import { writePractice } from '../base/runtime/writePractice';
import { profileOf } from './profile';
import { keepFaceValues } from './services';
import { newSlug } from './slug';

export const profileHandlers = {
  getPractitioner: async (call) => profileOf(await getPractitioner(call)),

  updatePractitioner: (call) =>
    writePractice(call, async (write) => {
      const { currency, displayName } = call.body;
      if (currency) await keepFaceValues(write, currency);
      // The link is made once, so that a change of name does not break it.
      const bookingSlug = write.practitioner.bookingSlug ?? (displayName && newSlug(displayName));
      return profileOf(await updatePractitioner(write, { ...call.body, bookingSlug, stamp: write.stamp }));
    }),
} satisfies Partial<Handlers>;
