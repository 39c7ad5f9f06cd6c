import { slugParams, wordPrice, type VisitLength } from '@wellness/core';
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
  /** Of the first page. */
  path: string;
  clock: VisitorClock;
  now: number;
}

export async function openSite({ db, now }: Context, request: FastifyRequest): Promise<Site> {
  const practitioner = await getPractitionerBySlug(db, paramsOf(slugParams, request).slug);
  return {
    db,
    practitionerId: practitioner.id,
    practitioner,
    path: `/book/${practitioner.bookingSlug}`,
    clock: visitorClockOf(request, practitioner.timeZone),
    now: now(),
  };
}

export function wordTerms(
  { durationMin, priceMinor }: VisitLength & { priceMinor: number },
  { practitioner, clock }: Site,
): string {
  return `${durationMin} min · ${wordPrice(priceMinor, practitioner.currency, clock.locale)}`;
}
