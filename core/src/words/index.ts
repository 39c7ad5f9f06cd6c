// Every word that reaches a client. It is an entry of its own, so that the app does not bundle the pages' words.
import { catalogue, type Say } from './catalogue';
import { documents } from './en/documents';
import { forms } from './en/forms';
import { mails } from './en/mails';
import { pages } from './en/pages';
import { refusals } from './en/refusals';
import { visits } from './en/visits';

export const ENGLISH = { ...documents, ...forms, ...mails, ...pages, ...refusals, ...visits };

export type Words = Say<typeof ENGLISH>;

/** Something to say, before it is known in which language. */
export type Phrase = (say: Words) => string;

export const wordsIn = catalogue(ENGLISH);

export const inEnglish = wordsIn('en');
