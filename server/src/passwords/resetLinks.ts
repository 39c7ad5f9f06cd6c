import { HOUR_MS } from '@wellness/core';
import { hashToken, newToken } from '../accounts/secrets';
import type { Context } from '../context';
import type { Database } from '../database/tables';
import type { MessageOf } from '../outbox/messages';
import { findPractitionerByEmail } from '../practitioner/store';

/** The account is looked up here and not in the request, whose answer and timing then reveal nothing. */
export async function mailResetLink(
  { db, now, mailer, publicUrl }: Context,
  { email }: MessageOf<'passwordReset'>,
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
