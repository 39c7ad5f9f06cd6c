const TERM_NAMES = {
  serviceId: 'service',
  priceMinor: 'price',
  durationMin: 'length',
  placeId: 'place',
  capacity: 'capacity',
} as const;

type Term = keyof typeof TERM_NAMES;
export type SeriesTerms = Partial<Record<Term, unknown>>;

/** Names the terms that a later date has of its own, and loses when the chosen one is edited "and following". */
export function replacedTerms(later: SeriesTerms, chosen: SeriesTerms, edited: SeriesTerms): string[] {
  const changes = (term: Term): boolean => term in edited && edited[term] !== chosen[term];
  // A new service sets every term anew.
  const isSet = (term: Term): boolean => changes(term) || (term in edited && changes('serviceId'));
  return (Object.keys(TERM_NAMES) as Term[])
    .filter((term) => isSet(term) && later[term] !== chosen[term] && later[term] !== edited[term])
    .map((term) => TERM_NAMES[term]);
}
