import type { Handlers } from '../base/http/handler';
import { countAttempt, forgetAttempts } from '../base/limits/rateLimits';
import { invalid, Refusal } from '../base/refusal';
import { writePractice } from '../base/runtime/writePractice';
import { hashPassword, passwordMatches } from '../base/secrets';
import { queueEmailCode } from './emailCodes';
import { insertPractitioner, practitionersWithEmail } from './practitioners';
import { endSession, rotateTokens, startSession } from './sessions';

export const signInHandlers = {
  describeServer: async ({ context }) => ({ sendsMail: !!context.settings.smtpUrl }),

  async register({ context, body: { email, password }, ip }) {
    if (!context.settings.registrationOpen)
      throw invalid({ email: 'This server is not taking new accounts.' });
    await countAttempt(context, 'registerByAddress', ip);
    const passwordHash = await hashPassword(password);
    const practitioner = await insertPractitioner(context.db, {
      email,
      passwordHash,
      createdAt: context.now(),
    });
    if (!practitioner) throw invalid({ email: 'This email already has an account. Sign in instead.' });
    await writePractice({ context, practitionerId: practitioner.id }, (write) =>
      queueEmailCode(write, email),
    );
    return startSession(context, practitioner);
  },

  async login({ context, body: { email, password }, ip }) {
    await countAttempt(context, 'signInByAddress', ip);
    const accounts = await practitionersWithEmail(context.db, email);
    // Guesses count against one password, so those made before a reset do not lock the new one out.
    const target = [email, ...accounts.map(({ passwordHash }) => passwordHash)].join(' ');
    await countAttempt(context, 'signInByAddressAndEmail', `${ip} ${target}`);
    await countAttempt(context, 'signInByEmail', target);
    for (const account of accounts.length > 0 ? accounts : [undefined]) {
      if (!(await passwordMatches(account?.passwordHash, password)) || !account) continue;
      await forgetAttempts(context, 'signInByAddressAndEmail', `${ip} ${target}`);
      return startSession(context, account);
    }
    throw new Refusal('unauthorized', 'Wrong email or password');
  },

  refresh: ({ context, body }) => rotateTokens(context, body.refreshToken),

  logout: ({ context, body }) => endSession(context, body.refreshToken),
} satisfies Partial<Handlers>;
