import { foldText, type PublicPractice } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { isOnline, services } from '../practice/services';

const sortKey = (name: string | null): string => foldText(name ?? '');

/** What anyone with the link may see of a practice. */
export async function publicPracticeOf(db: Database, practitioner: PractitionerRow): Promise<PublicPractice> {
  const { id: practitionerId, displayName, practiceType, timeZone, currency, autoConfirm } = practitioner;
  const online = (await services.select({ db, practitionerId }).execute())
    .filter(isOnline)
    .map(({ id, name, category, durationMin, priceMinor, instructions }) => ({
      id,
      name,
      category,
      durationMin,
      priceMinor,
      instructions,
    }))
    .sort(
      (a, b) =>
        sortKey(a.category).localeCompare(sortKey(b.category)) ||
        sortKey(a.name).localeCompare(sortKey(b.name)),
    );
  return { displayName, practiceType, timeZone, currency, autoConfirm: !!autoConfirm, services: online };
}
