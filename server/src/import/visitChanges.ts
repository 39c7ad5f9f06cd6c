import { isoOf, isOpen, type FieldChange } from '@wellness/core';
import type { AppointmentRow } from '../schedule/appointments';
import { lengthOf } from '../schedule/visitTimes';
import type { Catalogue } from './catalogue';
import { fingerprintOf } from './fingerprint';
import { ImportedIds } from './importedIds';
import { excerptOf } from './remarks';
import type { VisitMatch } from './visitMatches';
import type { Source } from './visitSources';

const VISIT_FIELDS = [
  'startsAt',
  'durationMin',
  'serviceName',
  'status',
  'priceMinor',
  'note',
  'clientNote',
] as const;
export type VisitField = (typeof VISIT_FIELDS)[number];
type Terms = Pick<Source, VisitField>;

function termsOf(visit: AppointmentRow): Terms {
  const { startsAt, serviceName, status, priceMinor, practitionerNote, clientNote } = visit;
  return {
    startsAt,
    durationMin: lengthOf(visit).durationMin,
    serviceName,
    status,
    priceMinor,
    note: practitionerNote && fingerprintOf(practitionerNote),
    clientNote: clientNote && fingerprintOf(clientNote),
  };
}

/**
 * What a file last said of a visit. Without a source, an imported visit that nobody has edited shows that itself.
 * Of any other it is not known, so that only a move or a cancellation counts as news.
 */
export function baseOf({ visit, source, origin, differs }: VisitMatch, said: Source): Source {
  if (source) return source;
  const isAsImported = !!origin && visit.version === 1;
  const isCalledOff = said.status === 'cancelled' && isOpen(visit.status);
  return {
    ...said,
    ...(isAsImported ? termsOf(visit) : isCalledOff && { status: visit.status }),
    startsAt: origin ? ImportedIds.startOf(visit.id) : said.startsAt,
    // No row has this, so the two times stay different.
    ...(differs === 'start' && { writtenStart: -1 }),
    version: origin ? 1 : 0,
    fileStamp: 0,
  };
}

/** After a change of the practice's zone the same reading is another instant, which is no move. */
export const hasMoved = (base: Source, said: Source): boolean =>
  base.writtenStart !== said.writtenStart && base.startsAt !== said.startsAt;

/** The fields in which a row differs both from what the file said before and from the visit. A blank removes nothing. */
export function changedFields(
  catalogue: Catalogue,
  visit: AppointmentRow,
  base: Source,
  said: Source,
): VisitField[] {
  let stored: Terms | undefined;
  return VISIT_FIELDS.filter((field) => {
    const differsFrom = (terms: Terms): boolean =>
      field === 'serviceName'
        ? catalogue.keyOf(said.serviceName!) !== catalogue.keyOf(terms.serviceName ?? '')
        : said[field] !== terms[field];
    // A seat is as long as its class.
    if (said[field] === null || (field === 'durationMin' && visit.classId)) return false;
    return (
      (field === 'startsAt' ? hasMoved(base, said) : differsFrom(base)) &&
      differsFrom((stored ??= termsOf(visit)))
    );
  });
}

export function describeChanges(
  { visit, entry }: VisitMatch,
  fields: VisitField[],
  applied: boolean,
): FieldChange[] {
  const pairs: Record<VisitField, unknown[]> = {
    startsAt: [isoOf(visit.startsAt), isoOf(entry.start)],
    durationMin: [lengthOf(visit).durationMin, entry.durationMin],
    serviceName: [visit.serviceName, entry.serviceName],
    status: [visit.status, entry.status],
    priceMinor: [visit.priceMinor, entry.priceMinor],
    note: [visit.practitionerNote, entry.note],
    clientNote: [visit.clientNote, entry.clientNote],
  };
  return fields.map((field) => {
    const [from = null, to = null] = pairs[field].map((value) =>
      value === null ? null : excerptOf(String(value)),
    );
    return { field, from, to, applied };
  });
}
