import { isMailedCode, queueEmailCode } from '../accounts/emailCodes';
import { getPractitioner, practitionersWithEmail, updatePractitioner } from '../accounts/practitioners';
import type { Handlers } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { releaseDeferred } from '../base/outbox/store';
import { invalid, Refusal } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { passwordMatches } from '../base/secrets';
import { profileOf } from './profile';

export const emailHandlers = {
  async changeEmail(call) {
    const { email, password } = call.body;
    await countAttempt(call.context, 'passwordCheckByAccount', call.practitionerId);
    if (!(await passwordMatches((await getPractitioner(call)).passwordHash, password)))
      throw invalid({ password: 'This is not your password.' });
    return writePractice(call, async (write) => {
      const { db, practitionerId, practitioner, stamp } = write;
      const isSame = email === practitioner.email;
      if (isSame && practitioner.emailConfirmed) return profileOf(practitioner);
      if (!isSame && (await practitionersWithEmail(db, email)).length > 0)
        throw invalid({ email: 'This email already has an account.' });
      // They went to the old address.
      await db.deleteFrom('passwordResets').where('practitionerId', '=', practitionerId).execute();
      await queueEmailCode(write, email);
      return profileOf(await updatePractitioner(write, { email, emailConfirmed: false, stamp }));
    });
  },

  requestEmailCode: (call) =>
    writePractice(call, async (write) => {
      if (!write.settings.smtpUrl) throw new Refusal('invalid_transition', 'This server sends no email.');
      if (!write.practitioner.emailConfirmed) await queueEmailCode(write, write.practitioner.email);
    }),

  async confirmEmail(call) {
    await countAttempt(call.context, 'codeGuessesByAccount', call.practitionerId);
    return writePractice(call, async (write) => {
      if (write.practitioner.emailConfirmed) return profileOf(write.practitioner);
      if (!(await isMailedCode(write, call.body.code)))
        throw invalid({ code: 'This code is wrong, or older than a day.' });
      await releaseDeferred(write);
      return profileOf(await updatePractitioner(write, { emailConfirmed: true, stamp: write.stamp }));
    });
  },
} satisfies Partial<Handlers>;
