import { hashPassword, passwordMatches } from '../accounts/secrets';
import { endAllSessions } from '../accounts/sessions';
import type { Handlers } from '../http/handler';
import { invalid } from '../http/refusal';
import { countAttempt } from '../limits/rateLimits';
import { enqueue } from '../outbox/store';
import { getPractitioner, updatePractitioner } from '../practitioner/store';
import { writePractice } from '../sync/writePractice';
import { redeemResetLink } from './resetLinks';

export const passwordHandlers = {
  async requestPasswordReset({ context, body: { email }, ip }) {
    await countAttempt(context, 'resetByAddress', ip);
    await countAttempt(context, 'resetByEmail', email);
    await enqueue({ db: context.db, now: context.now() }, { kind: 'passwordReset', email });
    context.wakeOutbox();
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
