import {
  COLUMN_MEANINGS,
  foldText,
  PERSON_MEANINGS,
  type ColumnMeaning,
  type ImportKind,
} from '@wellness/core';
import { HEADINGS } from './headingWords';
import { FILLERS, HINTS, KINDS, namesSomeoneElse, ROLES, wordsOf } from './qualifiers';

/** A heading with one of these is about the practice, or about a detail instead of holding it. */
const NOT_ABOUT_A_PERSON = /fax|pager|staff|practitioner|therapist|teammember|location|phonetic|yomi|display/;

/** A heading with one of these holds nothing to import, whatever its cells look like. */
export const BESIDE_THE_POINT = new RegExp(
  `${NOT_ABOUT_A_PERSON.source}|employee|provider|calendar|insur|status|optin|optout|market|subscri|consent|accept|verif|remind|notif|label|type|creat|by$|id$|guid|ref(?:erence)?$|card$|code|month|year|place|day$`,
);

/** What shows that a heading names a person's detail, whoever that is, and what its cells then look like. */
const DETAILS: [RegExp, ColumnMeaning][] = [
  [/mail|correo|courriel/, 'email'],
  [/phone|mobil|cell|telefon|^tel|tel$|handy|portable/, 'phone'],
  [/birth|dob$|^dob|geburt|naissance|nacimiento/, 'birthDate'],
];
const NAME_OR_ADDRESS = /(?<!user|file)name$|^name(?!prefix|title)|ad+ress|street|city$|post(?:al)?code|zip/;
const NOTE = /notes?$|^notes?|comment/;

export interface Guess {
  meaning: ColumnMeaning;
  /** Lower is more telling. */
  rank: number;
  /** If set, the guess holds only if the column's cells fit this. */
  cellsLike?: ColumnMeaning;
}

const LISTED = new Map<string, Guess[]>();
for (const [meaning, words] of Object.entries(HEADINGS) as [ColumnMeaning, string][]) {
  const list = words.split(/\s+/);
  const doubtfulFrom = list.includes('?') ? list.indexOf('?') : Infinity;
  for (const [rank, word] of list.entries()) {
    const key = foldText(word);
    const guess = { meaning, rank, cellsLike: rank > doubtfulFrom ? meaning : undefined };
    LISTED.set(key, [...(LISTED.get(key) ?? []), guess]);
  }
}

const ASIDES = /[([（][^)\]）]*[)\]）]/g;
const DATE_PATTERN = /^(?:dd|mm|yy|tt|jj|aa)+$/;
/** "Secondary contact" is as often a second person as a second number. */
const SECOND_CONTACT = /(?:second|other|alt|additional)\w*contact/;
/** "Contact 2 email" is that of one of several people around the client. */
const NUMBERED_CONTACT = /contact[\s_#-]*\d+[\s_:-]*\p{L}/iu;
const PERSONAL: ColumnMeaning[] = [...PERSON_MEANINGS, 'address'];
const CONTACTS = ['mobile', 'email', 'phone'] as const;

export const compactHeading = (heading: string): string =>
  wordsOf(heading.slice(0, 200).replace(ASIDES, ' ')).join('');

const isFiller = (word: string): boolean => FILLERS.has(word) || ROLES.has(word);
const isHarmless = (word: string): boolean => isFiller(word) || HINTS.has(word) || KINDS.has(word);

const contactNamedBy = (word: string): ColumnMeaning | undefined =>
  LISTED.get(word)?.find(({ meaning, cellsLike }) => !cellsLike && CONTACTS.some((each) => each === meaning))
    ?.meaning;

const isUnderstood = (word: string): boolean => isHarmless(word) || !!contactNamedBy(word);

/** "homeemail" as "home" and "email". */
function partsOf(word: string): string[] {
  for (let cut = 3; !isUnderstood(word) && cut <= word.length - 3; cut++) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    if (parts.every(isUnderstood)) return parts;
  }
  return [word];
}

/** Whether a label such as "Work mobile" leaves a number or an address the client's own. "Mum" does not. */
export const isOwnLabel = (label: string): boolean =>
  isUnderstood(foldText(label)) || wordsOf(label).flatMap(partsOf).every(isUnderstood);

/** For a heading that nobody listed but whose every word is understood, such as "Best phone to reach you". */
function ownContactIn(heading: string): Guess[] {
  const words = wordsOf(heading);
  if (!isOwnLabel(heading) || SECOND_CONTACT.test(words.join(''))) return [];
  const named = words.flatMap(partsOf).map(contactNamedBy);
  const meanings = CONTACTS.filter((each) => named.includes(each));
  return meanings.map((meaning) => ({ meaning, rank: Infinity, cellsLike: meaning }));
}

function listedGuesses(heading: string, kind: ImportKind): Guess[] {
  const lookUp = (words: string[]): Guess[] =>
    (LISTED.get(words.join('')) ?? []).filter(({ meaning }) =>
      (COLUMN_MEANINGS[kind] as readonly string[]).includes(meaning),
    );
  // "Client #" is their number, not their name.
  if (/^(client|customer|patient) ?#$/i.test(heading)) return lookUp(['clientnumber']);
  if (/^(appointment|appt|booking) ?#$/i.test(heading)) return lookUp(['bookingnumber']);
  const words = wordsOf(heading.replace(ASIDES, ' '));
  const bare = words.filter((word) => !isFiller(word));
  const spellings = [wordsOf(heading), words, bare, bare.filter((word) => !DATE_PATTERN.test(word))];
  const [whole = [], ...shortened] = spellings.map(lookUp);
  if (whole.length > 0) return whole;

  const asides = wordsOf((heading.match(ASIDES) ?? []).join(' '));
  const guesses = shortened.find((each) => each.length > 0) ?? [];
  // "(minutes)" only explains a length, but after "Email" any word may name its owner.
  return guesses.filter(({ meaning }) => {
    if (meaning === 'address' && asides.some((word) => word !== 'home' && KINDS.has(word))) return false;
    if (PERSONAL.includes(meaning)) return asides.every(isHarmless);
    return meaning !== 'alert' || !namesSomeoneElse(asides);
  });
}

/** A detail of somebody else, or of the client under a word that is not understood. */
function detailGuesses(heading: string, kind: ImportKind): Guess[] {
  const words = wordsOf(heading);
  const whole = words.join('');
  if (NOT_ABOUT_A_PERSON.test(whole)) return [];
  const detail: Guess = { meaning: 'detail', rank: Infinity };
  const isPlace = /post(?:al)?code|zipcode/.test(whole);
  if (isPlace || !BESIDE_THE_POINT.test(whole)) {
    if (NOTE.test(whole)) return [{ meaning: 'note', rank: Infinity }];
    // In a diary, most names and addresses are those of rooms, services and the like.
    if (namesSomeoneElse(words) || (kind === 'clients' && NAME_OR_ADDRESS.test(whole))) return [detail];
  }
  return DETAILS.flatMap(([sign, cellsLike]) => (sign.test(whole) ? { ...detail, cellsLike } : []));
}

/** What a heading may mean in this kind of file, the likeliest first. */
export function guessesFor(cell: string, kind: ImportKind): Guess[] {
  const heading = cell.slice(0, 200);
  if (NUMBERED_CONTACT.test(heading) && !/emergency/i.test(heading)) return detailGuesses(heading, kind);
  const listed = listedGuesses(heading, kind);
  if (listed.length > 0) return listed;
  const own = ownContactIn(heading);
  return own.length > 0 ? own : detailGuesses(heading, kind);
}
