import { DAY_MS, HOUR_MS } from '@wellness/core';
import { mayUseEmail } from '../accounts/practitioners';
import { waitAfterAttempt } from '../base/limits/rateLimits';
import type { Write } from '../base/runtime/write';
import { knownBefore, mailsAbout, type ClientMailRow } from './clientMails';

// A cap lifts within a day, which must leave the client another day's notice.
const URGENT_WITHIN_MS = 2 * DAY_MS;

/** Calling a visit off is never held back from someone who was told that it is on. Each is called off only once. */
async function mustArrive(write: Write, mail: ClientMailRow): Promise<boolean> {
  if (mail.about !== 'cancellation' || mail.actor !== 'practitioner') return false;
  if ((await mailsAbout(write, mail)).some(({ about, counted }) => about === 'cancellation' && counted))
    return false;
  const mailed = write.db
    .selectFrom('manageTokens')
    .select('channel')
    .where('appointmentId', '=', mail.appointmentId)
    .where('channel', '<>', 'screen');
  return !!(await mailed.limit(1).executeTakeFirst());
}

/** The practitioner has changed a visit whose old or new time is near. */
function isUrgent(mail: ClientMailRow, now: number): boolean {
  if (!mail.mustBeTold || mail.actor !== 'practitioner') return false;
  const known = knownBefore(mail);
  const oldStart = known ? Date.parse(known.movedFrom ?? known.startsAt) : Infinity;
  return Math.min(oldStart, mail.startsAt) < now + URGENT_WITHIN_MS;
}

async function waitUnder(cap: 'visitor' | 'practice' | 'urgent', write: Write, to: string): Promise<number> {
  return (
    (await waitAfterAttempt(write, `${cap}MailByRecipient`, `${write.practitionerId} ${to}`)) ||
    (await waitAfterAttempt(write, `${cap}MailByPractice`, write.practitionerId))
  );
}

/** Why the entries of one mail cannot go yet, and for how long. */
export async function holdUpOf(
  write: Write,
  mails: ClientMailRow[],
  to: string,
): Promise<{ reason: ClientMailRow['reason']; waitMs: number } | undefined> {
  // Confirming the email releases it sooner.
  if (!mayUseEmail(write.settings, write.practitioner))
    return { reason: 'email_unconfirmed', waitMs: HOUR_MS };
  for (const mail of mails) if (mail.counted || (await mustArrive(write, mail))) return undefined;
  const waitMs = await waitUnder(
    mails.some(({ actor }) => actor === 'client') ? 'visitor' : 'practice',
    write,
    to,
  );
  if (waitMs === 0) return undefined;
  const goesAhead =
    mails.some((mail) => isUrgent(mail, write.now)) && !(await waitUnder('urgent', write, to));
  return goesAhead ? undefined : { reason: 'daily_limit', waitMs };
}
