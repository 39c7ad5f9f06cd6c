import { HOUR_MS } from '@wellness/core';
import type { Database } from '../base/database/tables';
import type { MessageKind } from '../base/outbox/messageKind';
import { invalid } from '../base/refusal';
import type { Context } from '../base/runtime/context';
import { hashToken, newToken } from '../base/secrets';
import { mayUseEmail, practitionersWithEmail } from './practitioners';

export async function newResetLink(
  { db, now, publicUrl }: Pick<Context, 'db' | 'now' | 'publicUrl'>,
  practitionerId: string,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: hashToken(token), practitionerId, expiresAt: now() + HOUR_MS })
    .execute();
  return `${publicUrl()}/reset-password?token=${token}`;
}

export const passwordResetMail: MessageKind<{ email: string }> = {
  name: 'passwordReset',
  channel: 'mail',
  lifetimeMs: HOUR_MS,
  // The account is looked up only now, so that the request's answer and timing do not show whether it exists.
  async send(context, { email }) {
    for (const practitioner of await practitionersWithEmail(context.db, email)) {
      // An unconfirmed email may be a stranger's, mistyped at sign-up.
      if (!mayUseEmail(context.settings, practitioner)) continue;
      await context.mailer({
        to: email,
        erasedWith: [practitioner.id],
        subject: 'Reset your password',
        text: [
          'Open this link to choose a new password. It works once, for an hour.',
          await newResetLink(context, practitioner.id),
          'If you did not ask for this, ignore it. Your password stays as it is.',
        ].join('\n\n'),
      });
    }
  },
};

/** Gives the practitioner of a link that still works. */
export async function ownerOfResetLink(db: Database, token: string, now: number): Promise<string> {
  const link = await db
    .selectFrom('passwordResets')
    .select('practitionerId')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!link) throw invalid({ token: 'This link has expired or was already used.' });
  return link.practitionerId;
}
