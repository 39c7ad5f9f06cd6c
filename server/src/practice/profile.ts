import { isoOf, type Practitioner } from '@wellness/core';
import { isNew } from '../accounts/practitioners';
import type { PractitionerRow } from '../base/database/practitioners';
import { precompiled } from '../base/database/precompiled';
import type { Database } from '../base/database/tables';
import { notFound } from '../base/refusal';

export function profileOf(row: PractitionerRow): Practitioner {
  const { id, stamp, email, displayName, practiceType, timeZone, currency } = row;
  return {
    id,
    stamp,
    email,
    emailConfirmed: !!row.emailConfirmed,
    displayName,
    practiceType,
    timeZone,
    currency,
    autoConfirm: !!row.autoConfirm,
    bookingSlug: row.bookingSlug,
    isNew: isNew(row),
    version: row.version,
    createdAt: isoOf(row.createdAt),
  };
}

const selectBySlug = precompiled((db, args: { slug: string }) =>
  db
    .selectFrom('practitioners')
    .selectAll()
    .where('bookingSlug', '=', args.slug)
    .where('deletionRequestedAt', 'is', null),
);

export async function getPractitionerBySlug(db: Database, slug: string): Promise<PractitionerRow> {
  const [row] = await selectBySlug(db, { slug });
  if (!row) throw notFound('booking page');
  return row;
}
