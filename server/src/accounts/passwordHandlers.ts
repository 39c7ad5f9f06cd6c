import type { Handlers } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { enqueue } from '../base/outbox/store';
import { invalid } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { hashPassword, passwordMatches } from '../base/secrets';
import { getPractitioner, updatePractitioner } from './practitioners';
import { passwordResetMail, redeemResetLink } from './resetLinks';
import { endAllSessions } from './sessions';

export const passwordHandlers = {
  async requestPasswordReset({ context, body: { email }, ip }) {
    await countAttempt(context, 'resetByAddress', ip);
    await countAttempt(context, 'resetByEmail', email);
    await enqueue({ ...context, now: context.now() }, passwordResetMail, { email });
  },

  async resetPassword({ context, body: { token, password }, ip }) {
    await countAttempt(context, 'signInByAddress', ip);
    const passwordHash = await hashPassword(password);
    const practitionerId = await redeemResetLink(context.db, token, context.now());
    if (!practitionerId) throw invalid({ token: 'This link has expired or was already used.' });
    await writePractice({ context, practitionerId }, async (write) => {
      await updatePractitioner(write, { passwordHash });
      await endAllSessions(write);
    });
  },

  async changePassword(call) {
    const { context, practitionerId, body } = call;
    await countAttempt(context, 'passwordChangeByAccount', practitionerId);
    const practitioner = await getPractitioner(call);
    if (!(await passwordMatches(practitioner.passwordHash, body.currentPassword))) {
      throw invalid({ currentPassword: 'This is not your current password.' });
    }
    const passwordHash = await hashPassword(body.password);
    await writePractice(call, async (write) => {
      await updatePractitioner(write, { passwordHash });
      await endAllSessions(write, { except: call.sessionId });
    });
  },
} satisfies Partial<Handlers>;
