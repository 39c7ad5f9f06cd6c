import { catalogue, type Say } from './catalogue';
import { visits } from './en/visits';

export type VisitSay = Say<typeof visits>;

/** The part of the catalogue that the app bundles, for texts that are sent by hand. */
export const visitWordsIn = catalogue(visits);
