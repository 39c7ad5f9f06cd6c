import { HOUR_MS } from '@wellness/core';
import type { Database } from '../base/database/tables';
import type { MessageKind } from '../base/outbox/messageKind';
import type { Context } from '../base/runtime/context';
import { hashToken, newToken } from '../base/secrets';
import { findPractitionerByEmail } from './practitioners';

export const passwordResetMail: MessageKind<{ email: string }> = {
  name: 'passwordReset',
  channel: 'mail',
  lifetimeMs: HOUR_MS,
  send: mailResetLink,
};

/** The account is looked up only now, so that the request's answer and timing do not show whether it exists. */
async function mailResetLink(
  { db, now, mailer, publicUrl }: Context,
  { email }: { email: string },
): Promise<void> {
  const practitioner = await findPractitionerByEmail(db, email);
  if (!practitioner) return;
  const token = newToken();
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: hashToken(token), practitionerId: practitioner.id, expiresAt: now() + HOUR_MS })
    .execute();
  await mailer({
    to: email,
    subject: 'Reset your password',
    text: [
      'Open this link to choose a new password. It works once, for an hour.',
      `${publicUrl()}/reset-password?token=${token}`,
      'If you did not ask for this, ignore it. Your password stays as it is.',
    ].join('\n\n'),
  });
}

/** Gives the link's practitioner, the first time only. */
export async function redeemResetLink(db: Database, token: string, now: number): Promise<string | undefined> {
  const link = await db
    .deleteFrom('passwordResets')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .returning('practitionerId')
    .executeTakeFirst();
  return link?.practitionerId;
}
