import { DAY_MS } from '@wellness/core';
import { randomInt } from 'node:crypto';
import type { PractitionerRow } from '../base/database/practitioners';
import { countAttempt, waitAfterAttempt } from '../base/limits/rateLimits';
import { Deferral } from '../base/outbox/deferral';
import type { MessageKind } from '../base/outbox/messageKind';
import { enqueue } from '../base/outbox/store';
import type { Write } from '../base/runtime/write';
import { hashToken } from '../base/secrets';
import { getPractitioner } from './practitioners';

const CODE_LIFETIME_MS = DAY_MS;

interface CodeFor {
  practitionerId: string;
  email: string;
}

// The address is part of the hash, so a code confirms only the one that it was sent to.
const hashOf = ({ practitionerId, email }: CodeFor, code: string): string =>
  hashToken(`${practitionerId} ${email} ${code}`);

/** The address that waits for its code, if any does. */
export function emailToConfirm({ email, emailConfirmed, pendingEmail }: PractitionerRow): string | null {
  return emailConfirmed ? pendingEmail : email;
}

export const emailCodeMail: MessageKind<CodeFor> = {
  name: 'emailCode',
  channel: 'mail',
  lifetimeMs: 3 * DAY_MS,
  async send(context, codeFor) {
    const { db, now, mailer } = context;
    const { practitionerId, email } = codeFor;
    if (email !== emailToConfirm(await getPractitioner({ db, practitionerId }))) return;
    // Past an address's daily cap the code waits, so that nobody can flood a stranger by opening accounts.
    const waitMs = await waitAfterAttempt(context, 'codesByEmail', email);
    if (waitMs > 0) throw new Deferral(waitMs);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await db
      .insertInto('emailCodes')
      .values({ codeHash: hashOf(codeFor, code), practitionerId, expiresAt: now() + CODE_LIFETIME_MS })
      .execute();
    await mailer({
      to: email,
      erasedWith: [practitionerId],
      subject: 'Confirm your email',
      text: [
        `Your code is ${code}. Type it into the app, under Settings, within a day.`,
        'If you have no account with us, somebody mistyped their email. Ignore this, and give the code to nobody.',
      ].join('\n\n'),
    });
  },
};

export async function queueEmailCode(write: Write, email: string): Promise<void> {
  if (!write.settings.smtpUrl) return;
  await countAttempt(write, 'codesByAccount', write.practitionerId);
  await enqueue(write, emailCodeMail, { practitionerId: write.practitionerId, email });
}

export async function isMailedCode(
  { db, practitionerId, now }: Write,
  email: string,
  code: string,
): Promise<boolean> {
  const codeHash = hashOf({ practitionerId, email }, code);
  return !!(await db
    .selectFrom('emailCodes')
    .select('expiresAt')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst());
}
