import { digitsOf, toAsciiDigits } from './digits';

// Letters that Unicode does not split into a base and an accent.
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
};

/** Text without case, accents, apostrophes or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[ßæœøłđðþıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s_-]+/g, ' ')
    .trim();
}

/** Whether text is made only of what people write in a phone number. */
export function looksLikePhone(text: string): boolean {
  // Numbers copied from a contacts app come wrapped in invisible direction marks.
  return /^[\d\s+()./\u2010-\u2015\u200e\u200f\u202a-\u202e-]+$/.test(toAsciiDigits(text));
}

export interface SearchKey {
  name: string;
  phone: string;
}

export function searchKeyOf(name: string, phone?: string | null): SearchKey {
  return { name: foldText(name), phone: phone ? digitsOf(phone) : '' };
}

/** A test for keys whose name holds every typed word, or whose phone holds the typed digits. */
export function searchMatcher(query: string): (key: SearchKey) => boolean {
  const words = foldText(query).split(' ');
  const digits = looksLikePhone(query) ? digitsOf(query) : '';
  // A leading 0 is dialled at home but left out of the international form, +44 7700 for 07700.
  const phone = digits.length > 4 ? digits.replace(/^0+/, '') : digits;
  return (key) =>
    words.every((word) => key.name.includes(word)) || (phone !== '' && key.phone.includes(phone));
}
