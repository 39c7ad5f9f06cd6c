import type { Handlers } from '../base/http/handler';
import { countAttempt, forgetAttempts } from '../base/limits/rateLimits';
import { invalid, Refusal } from '../base/refusal';
import { hashPassword, passwordMatches } from '../base/secrets';
import { findPractitionerByEmail, insertPractitioner } from './practitioners';
import { endSession, rotateTokens, startSession } from './sessions';

export const signInHandlers = {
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
    return startSession(context, practitioner);
  },

  async login({ context, body: { email, password }, ip }) {
    await countAttempt(context, 'signInByAddress', ip);
    await countAttempt(context, 'signInByAddressAndEmail', `${ip} ${email}`);
    await countAttempt(context, 'signInByEmail', email);
    const practitioner = await findPractitionerByEmail(context.db, email);
    if (!(await passwordMatches(practitioner?.passwordHash, password)) || !practitioner) {
      throw new Refusal('unauthorized', 'Wrong email or password');
    }
    await forgetAttempts(context, 'signInByAddressAndEmail', `${ip} ${email}`);
    return startSession(context, practitioner);
  },

  refresh: ({ context, body }) => rotateTokens(context, body.refreshToken),

  logout: ({ context, body }) => endSession(context, body.refreshToken),
} satisfies Partial<Handlers>;
