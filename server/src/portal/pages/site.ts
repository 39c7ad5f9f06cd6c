import { slugParams, wordPrice, type VisitLength } from '@wellness/core';
import { wordsIn, type Words } from '@wellness/core/words';
import type { FastifyRequest } from 'fastify';
import type { PractitionerRow } from '../../base/database/practitioners';
import type { Scope } from '../../base/database/tables';
import type { Context } from '../../base/runtime/context';
import { getPractitionerBySlug } from '../../practice/slug';
import { paramsOf } from './pageRequests';
import { visitorClockOf, type VisitorClock } from './visitorClock';

/** A practice's public pages, as one request sees them. */
export interface Site extends Scope {
  practitioner: PractitionerRow;
  /** The path of the practice's first page. */
  path: string;
  clock: VisitorClock;
  say: Words;
  now: number;
}

export async function openSite({ db, now }: Context, request: FastifyRequest): Promise<Site> {
  const practitioner = await getPractitionerBySlug(db, paramsOf(slugParams, request).slug);
  const clock = visitorClockOf(request, practitioner.timeZone);
  return {
    db,
    practitionerId: practitioner.id,
    practitioner,
    path: `/book/${practitioner.bookingSlug}`,
    clock,
    say: wordsIn(clock.locale),
    now: now(),
  };
}

export function wordTerms(
  { durationMin, priceMinor }: VisitLength & { priceMinor: number },
  { practitioner, clock, say }: Site,
): string {
  return say('page.terms', {
    minutes: durationMin,
    price: wordPrice(priceMinor, practitioner.currency, clock.locale),
  });
}
