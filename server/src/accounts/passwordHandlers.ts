import type { Database } from '../base/database/tables';
import type { Handlers } from '../base/http/handler';
import { countAttempt } from '../base/limits/rateLimits';
import { enqueue } from '../base/outbox/store';
import { invalid } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { hashPassword, passwordMatches } from '../base/secrets';
import { getPractitioner, updatePractitioner } from './practitioners';
import { ownerOfResetLink, passwordResetMail } from './resetLinks';
import { endAllSessions } from './sessions';

/** As after a lost reply. The change still stands, since a later one from elsewhere would have ended this sign-in. */
async function repeatsLastChange(db: Database, sessionId: string, change: string): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .select('passwordChangeHash')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  return !!session?.passwordChangeHash && passwordMatches(session.passwordChangeHash, change);
}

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
      // A change of email may have been asked for by whoever knew the old password.
      await updatePractitioner(write, { passwordHash, pendingEmail: null, stamp: write.stamp });
      await endAllSessions(write, 'password_changed');
    });
  },

  async changePassword(call) {
    const { context, practitionerId, sessionId, body } = call;
    await countAttempt(context, 'passwordCheckByAccount', practitionerId);
    const practitioner = await getPractitioner(call);
    const change = JSON.stringify([body.currentPassword, body.password]);
    if (!(await passwordMatches(practitioner.passwordHash, body.currentPassword))) {
      if (await repeatsLastChange(context.db, sessionId, change)) return;
      throw invalid({ currentPassword: 'This is not your current password.' });
    }
    const [passwordHash, passwordChangeHash] = await Promise.all([
      hashPassword(body.password),
      hashPassword(change),
    ]);
    await writePractice(call, async (write) => {
      await updatePractitioner(write, { passwordHash });
      await write.db
        .updateTable('sessions')
        .set({ passwordChangeHash })
        .where('id', '=', sessionId)
        .execute();
      await endAllSessions(write, 'password_changed', sessionId);
    });
  },
} satisfies Partial<Handlers>;
