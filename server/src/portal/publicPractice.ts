import { foldText, publicPlaceOf, type PublicPlace, type PublicPractice } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { places } from '../practice/places';
import { publicProfileOf } from '../practice/profile';
import { isOnline, services } from '../practice/services';

const sortKey = (name: string | null): string => foldText(name ?? '');

/** What anyone with the link may see of a practice. */
export async function publicPracticeOf(db: Database, practitioner: PractitionerRow): Promise<PublicPractice> {
  const {
    id: practitionerId,
    practiceType,
    currency,
    autoConfirm,
    about,
    noticeHours,
    horizonDays,
  } = practitioner;
  const scope = { db, practitionerId };
  const online = (await services.select(scope).execute()).filter(isOnline);
  const placeRows = online.some(({ placeId }) => placeId) ? await places.select(scope).execute() : [];
  const shown = new Map<string | null, PublicPlace>(
    placeRows.map((row) => [row.id, publicPlaceOf(places.recordOf(row), false)]),
  );
  return {
    ...publicProfileOf(practitioner),
    practiceType,
    currency,
    autoConfirm: !!autoConfirm,
    about,
    noticeHours,
    horizonDays,
    services: online
      .map(({ id, name, category, durationMin, priceMinor, instructions, placeId }) => ({
        id,
        name,
        category,
        durationMin,
        priceMinor,
        instructions,
        place: shown.get(placeId) ?? null,
      }))
      .sort(
        (a, b) =>
          sortKey(a.category).localeCompare(sortKey(b.category)) ||
          sortKey(a.name).localeCompare(sortKey(b.name)),
      ),
  };
}
