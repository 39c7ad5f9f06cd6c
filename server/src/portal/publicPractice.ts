import type { PublicPractice } from '@wellness/core';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Database } from '../base/database/tables';
import { publicProfileOf } from '../practice/profile';
import { listOnlineServices } from './onlineServices';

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
  const online = await listOnlineServices({ db, practitionerId });
  return {
    ...publicProfileOf(practitioner),
    practiceType,
    currency,
    autoConfirm: !!autoConfirm,
    about,
    noticeHours,
    horizonDays,
    services: online.map(
      ({ id, name, category, durationMin, priceMinor, capacity, instructions, place }) => ({
        id,
        name,
        category,
        durationMin,
        priceMinor,
        capacity,
        instructions,
        place,
      }),
    ),
  };
}
