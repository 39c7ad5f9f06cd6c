import { foldText } from '@wellness/core';
import { randomBytes } from 'node:crypto';
import { nullable, text, type RowOf } from '../base/database/columns';
import type { PractitionerRow } from '../base/database/practitioners';
import { precompiled } from '../base/database/precompiled';
import { declareTable, type Database, type Scope } from '../base/database/tables';
import { ClientRefusal, invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { hashToken } from '../base/secrets';

// Hashed, since a slug is often a name, and a closed practice's stays reserved after all else of it is erased.
const columns = { slugHash: text(), ownerId: nullable(text()) };

declare module '../base/database/tables' {
  interface Tables {
    formerSlugs: RowOf<typeof columns>;
  }
}

export const formerSlugs = declareTable({
  name: 'formerSlugs',
  columns,
  whenClientIsErased: 'holds nothing of a client',
});

/** The suffix keeps the page from being found by guessing a name. */
export function newSlug(displayName: string): string {
  const words = foldText(displayName)
    .slice(0, 40)
    .match(/[a-z\d]+/g) ?? ['practice'];
  return [...words, randomBytes(5).toString('hex')].join('-');
}

/** Keeps a slug the practice's for good, and says whether it is. Of two that want one at once, one gets it. */
export async function reserveSlug(
  { db, practitionerId: ownerId }: Scope,
  slug: string | null,
): Promise<boolean> {
  if (!slug) return true;
  const slugHash = hashToken(slug);
  await db
    .insertInto('formerSlugs')
    .values({ slugHash, ownerId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return !!(await db
    .selectFrom('formerSlugs')
    .select('ownerId')
    .where('slugHash', '=', slugHash)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst());
}

const MAX_SLUGS = 50;

/** Links with the earlier slug go on leading to this practice, and never to another. */
export async function claimSlug(write: Write, slug: string): Promise<void> {
  const { db, practitionerId, practitioner } = write;
  if (slug === practitioner.bookingSlug) return;
  await reserveSlug(write, practitioner.bookingSlug);
  const inUse = await db
    .selectFrom('practitioners')
    .select('id')
    .where('bookingSlug', '=', slug)
    .executeTakeFirst();
  if (inUse || !(await reserveSlug(write, slug)))
    throw invalid({ bookingSlug: 'This name is taken. Choose another.' });
  const held = await db
    .selectFrom('formerSlugs')
    .select('ownerId')
    .where('ownerId', '=', practitionerId)
    .execute();
  if (held.length > MAX_SLUGS)
    throw invalid({
      bookingSlug: `A practice can have ${MAX_SLUGS} link names. Choose one of your earlier ones.`,
    });
}

const selectByCurrentSlug = precompiled((db, args: { slug: string }) =>
  db.selectFrom('practitioners').selectAll().where('bookingSlug', '=', args.slug),
);

export async function getPractitionerBySlug(db: Database, slug: string): Promise<PractitionerRow> {
  const row =
    (await selectByCurrentSlug(db, { slug }))[0] ??
    (await db
      .selectFrom('formerSlugs')
      .innerJoin('practitioners', 'id', 'ownerId')
      .selectAll('practitioners')
      .where('slugHash', '=', hashToken(slug))
      .executeTakeFirst());
  if (!row || row.deletionRequestedAt !== null)
    throw new ClientRefusal('not_found', (say) => say('refusal.noPractice'));
  return row;
}
