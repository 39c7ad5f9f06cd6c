import type { Handlers } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { enqueue } from '../base/outbox/store';
import { invalid } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { hashPassword, passwordMatches } from '../base/secrets';
import { getPractitioner, updatePractitioner } from './practitioners';
import { ownerOfResetLink, passwordResetMail } from './resetLinks';
import { endAllSessions } from './sessions';

export const passwordHandlers = {
  async requestPasswordReset({ context, body: { email }, ip }) {
    await countAttempt(context, 'resetByAddress', ip);
    await countAttempt(context, 'resetByEmail', email);
    await enqueue({ ...context, now: context.now() }, passwordResetMail, { email });
  },

  async checkResetLink({ context, body, ip }) {
    await countAttempt(context, 'signInByAddress', ip);
    await ownerOfResetLink(context.db, body.token, context.now());
  },

  async resetPassword({ context, body: { token, password }, ip }) {
    await countAttempt(context, 'signInByAddress', ip);
    const practitionerId = await ownerOfResetLink(context.db, token, context.now());
    const passwordHash = await hashPassword(password);
    await writePractice({ context, practitionerId }, async (write) => {
      // Again under the lock, so that only one of two simultaneous uses counts.
      await ownerOfResetLink(write.db, token, write.now);
      await updatePractitioner(write, { passwordHash });
      await endAllSessions(write, 'password_changed');
    });
  },

  async changePassword(call) {
    const { context, practitionerId, body } = call;
    await countAttempt(context, 'passwordCheckByAccount', practitionerId);
    const practitioner = await getPractitioner(call);
    const isCurrent = (typed: string): Promise<boolean> => passwordMatches(practitioner.passwordHash, typed);
    // If the new one is already current, this repeats a change whose reply was lost.
    if (!(await isCurrent(body.currentPassword)) && !(await isCurrent(body.password))) {
      throw invalid({ currentPassword: 'This is not your current password.' });
    }
    const passwordHash = await hashPassword(body.password);
    await writePractice(call, async (write) => {
      await updatePractitioner(write, { passwordHash });
      await endAllSessions(write, 'password_changed', call.sessionId);
    });
  },
} satisfies Partial<Handlers>;
