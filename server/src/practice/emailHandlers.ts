import type { Practitioner } from '@wellness/core';
import { emailChangeMail } from '../accounts/emailChangeMail';
import { emailToConfirm, isMailedCode, queueEmailCode } from '../accounts/emailCodes';
import {
  getPractitioner,
  mayUseEmail,
  practitionersWithEmail,
  updatePractitioner,
} from '../accounts/practitioners';
import type { PractitionerChanges } from '../base/database/practitioners';
import type { Handlers } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { enqueue, releaseDeferred } from '../base/outbox/store';
import { invalid, Refusal } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { passwordMatches } from '../base/secrets';
import { profileOf } from './profile';

async function store(write: Write, changes: PractitionerChanges): Promise<Practitioner> {
  return profileOf(await updatePractitioner(write, { ...changes, stamp: write.stamp }));
}

async function isAnothersEmail({ db, practitioner }: Write, email: string): Promise<boolean> {
  return email !== practitioner.email && (await practitionersWithEmail(db, email)).length > 0;
}

/** An address that was never confirmed may be a stranger's, and is told nothing. */
async function tellOldEmail(write: Write, newEmail: string, stage: 'asked' | 'made'): Promise<void> {
  const { practitionerId, practitioner, settings } = write;
  if (mayUseEmail(settings, practitioner))
    await enqueue(write, emailChangeMail, { practitionerId, oldEmail: practitioner.email, newEmail, stage });
}

async function takeUp(write: Write, email: string, emailConfirmed: boolean): Promise<Practitioner> {
  if (email !== write.practitioner.email) {
    // These links went to the old address.
    await write.db.deleteFrom('passwordResets').where('practitionerId', '=', write.practitionerId).execute();
    await tellOldEmail(write, email, 'made');
  }
  return store(write, { email, emailConfirmed, pendingEmail: null });
}

export const emailHandlers = {
  async changeEmail(call) {
    const { email, password } = call.body;
    await countAttempt(call.context, 'passwordCheckByAccount', call.practitionerId);
    if (!(await passwordMatches((await getPractitioner(call)).passwordHash, password)))
      throw invalid({ password: 'This is not your password.' });
    return writePractice(call, async (write) => {
      const { practitioner, settings } = write;
      if (email === practitioner.email && practitioner.emailConfirmed)
        return store(write, { pendingEmail: null });
      if (await isAnothersEmail(write, email)) throw invalid({ email: 'This email already has an account.' });
      await queueEmailCode(write, email);
      // An unconfirmed address is no safer than the new one, and without SMTP no code could arrive.
      if (!practitioner.emailConfirmed || !settings.smtpUrl) return takeUp(write, email, false);
      if (email !== practitioner.pendingEmail) await tellOldEmail(write, email, 'asked');
      return store(write, { pendingEmail: email });
    });
  },

  cancelEmailChange: (call) => writePractice(call, (write) => store(write, { pendingEmail: null })),

  requestEmailCode: (call) =>
    writePractice(call, async (write) => {
      if (!write.settings.smtpUrl) throw new Refusal('invalid_transition', 'This server sends no email.');
      const email = emailToConfirm(write.practitioner);
      if (email) await queueEmailCode(write, email);
    }),

  async confirmEmail(call) {
    await countAttempt(call.context, 'codeGuessesByAccount', call.practitionerId);
    return writePractice(call, async (write) => {
      const email = emailToConfirm(write.practitioner);
      if (!email) return profileOf(write.practitioner);
      if (!(await isMailedCode(write, email, call.body.code)))
        throw invalid({ code: 'This code is wrong, or older than a day.' });
      if (await isAnothersEmail(write, email))
        throw invalid({ code: 'Another account has taken this email since you asked. Yours is unchanged.' });
      await releaseDeferred(write);
      return takeUp(write, email, true);
    });
  },
} satisfies Partial<Handlers>;
