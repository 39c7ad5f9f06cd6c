import { canonicalEmail } from '@wellness/core';
import { practitionersWithEmail } from '../accounts/practitioners';
import { newResetLink } from '../accounts/resetLinks';
import type { Settings } from '../base/settings';
import { openLiveDatabase } from './openLiveDatabase';

/** For a practitioner whom no reset mail can reach. The host vouches for who is asking. */
export async function printResetLink(settings: Settings, typedEmail: string, now: number): Promise<string> {
  const db = await openLiveDatabase(settings, now);
  try {
    const accounts = await practitionersWithEmail(db, canonicalEmail(typedEmail));
    if (accounts.length === 0) throw new Error(`No account has the email ${typedEmail}.`);
    const publicUrl = (): string => settings.publicUrl ?? `http://${settings.host}:${settings.port}`;
    const issued = await Promise.all(
      accounts.map(({ id }) => newResetLink({ db, now: () => now, publicUrl }, id)),
    );
    return ['This link sets a new password. It works once, for an hour.', ...issued].join('\n');
  } finally {
    await db.destroy();
  }
}
