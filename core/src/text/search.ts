import { phoneMatcher, phonePartsOf } from './phones';
import { canonicalEmail, plainText } from './tidy';

// Letters that Unicode does not split into a base and an accent, and two that Arabic and Persian keyboards swap.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  ي: 'ی',
  ك: 'ک',
};

// Sorting folds every client's name, and most have nothing to take out.
const SIMPLE = /^[a-z]+(?: [a-z]+)*$/i;
const LATIN = /^[ -~\xc0-\u024f]*$/;

/** Text without case, accents, apostrophes, invisible marks or extra spaces. */
export function foldText(text: string): string {
  if (SIMPLE.test(text)) return text.toLowerCase();
  return (LATIN.test(text) ? text : plainText(text.replace(/´/g, '')))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼʻ′`.]/g, '')
    .replace(/[ßæœøłđðþıςيك]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s,،、_\u2010-\u2015-]+/g, ' ')
    .trim();
}

const lettersOf = (word: string): string[] =>
  [...word].map((letter) => letter.replace(/[$()*+?[\\\]^{|}]/, '\\$&'));

/** A test for folded text that holds every typed word, in any order. */
export function wordsMatcher(query: string): (folded: string) => boolean {
  const patterns = foldText(query)
    .split(' ')
    .map((word) => {
      const letters = lettersOf(word);
      // A word may run across spaces, as "maryjane" does, but only from the start of a name.
      return new RegExp(`${letters.join('')}|(?:^| )${letters.join(' ?')}`);
    });
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}

export interface SearchKey {
  name: string;
  /** The `number` from `phonePartsOf`, or blank. */
  phone: string;
}

export function searchKeyOf(name: string, phone?: string | null): SearchKey {
  return { name: foldText(name), phone: (phone && phonePartsOf(phone)?.number) ?? '' };
}

function emailMatcher(query: string): (email: string) => boolean {
  const typed = canonicalEmail(query);
  if (/[@.]/.test(typed)) return (email) => email.includes(typed);
  // A letter or two would be found in most addresses.
  if (typed.length < 3) return (email) => email.startsWith(typed);
  // Few remember where the dots go. A domain counts only by its whole name, or "mail" would find all of Gmail.
  const letters = lettersOf(typed);
  const pattern = new RegExp(`^[^@]*${letters.join('[._+-]?')}|@${letters.join('')}\\.`);
  return (email) => pattern.test(email);
}

/** A test for people whose name, phone or stored email holds what was typed by someone in `country`. */
export function searchMatcher(
  query: string,
  country: string | null,
): (key: SearchKey, email?: string | null) => boolean {
  const hasWords = wordsMatcher(query);
  const number = phonePartsOf(query)?.number;
  const hasNumber = number === undefined ? () => false : phoneMatcher(number, country);
  const hasEmail = emailMatcher(query);
  return ({ name, phone }, email) =>
    hasWords(name) || (phone !== '' && hasNumber(phone)) || (!!email && hasEmail(email));
}
