import { getPractitioner, updatePractitioner } from '../accounts/practitioners';
import type { Handlers } from '../base/http/handler';
import { requireVersion } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { profileOf } from './profile';
import { keepFaceValues } from './services';
import { newSlug } from './slug';
import { keepWholeDays } from './timeOff';

export const profileHandlers = {
  getPractitioner: async (call) => profileOf(await getPractitioner(call)),

  updatePractitioner: (call) =>
    writePractice(call, async (write) => {
      const { currency, timeZone, displayName } = call.body;
      const { stamp, practitioner } = write;
      requireVersion(call.body.version, practitioner.version, 'Your profile');
      if (timeZone && timeZone !== practitioner.timeZone) await keepWholeDays(write, timeZone);
      if (currency) await keepFaceValues(write, currency);
      // The link is made once, so that a change of name does not break it.
      const bookingSlug = practitioner.bookingSlug ?? (displayName && newSlug(displayName));
      return profileOf(
        await updatePractitioner(write, {
          ...call.body,
          bookingSlug,
          stamp,
          version: practitioner.version + 1,
        }),
      );
    }),
} satisfies Partial<Handlers>;
