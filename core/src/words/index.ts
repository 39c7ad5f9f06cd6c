// Every word that reaches a client. It is an entry of its own, so that the app does not bundle the pages' words.
import { catalogue, type Say } from './catalogue';
import { documents } from './en/documents';

export const ENGLISH = { ...documents };

export type Words = Say<typeof ENGLISH>;

export const wordsIn = catalogue(ENGLISH);
