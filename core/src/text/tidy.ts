import { toAsciiDigits } from './digits';

// Word writes U+000B for a line break and U+000C for a page break.
const LINE_BREAKS = /\r\n|[\r\v\f\x85\u2028\u2029]/g;

// What copying adds: optional hyphens (Word's is U+001F), zero-width spaces, direction marks and byte order marks.
const PASTED_MARKS = /[\x1f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;

// Joiners and selectors shape emoji, Persian and the Indic scripts, so they go only where they shape nothing.
const INVISIBLE_BEFORE_WORD = /(^|\s)[\p{Default_Ignorable_Code_Point}\u2800]+/gu;
const JOINERS_AFTER_LATIN = /([\0-\u024f])[\u200c\u200d]+/g;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** The one spelling of text, whether it was typed or pasted: composed, trimmed, and with plain line breaks. */
export function tidyText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(/\x1e/g, '\u2011') // Word's non-breaking hyphen
    .replace(PASTED_MARKS, '')
    .normalize('NFC')
    .replace(INVISIBLE_BEFORE_WORD, '$1')
    .replace(JOINERS_AFTER_LATIN, '$1')
    .normalize('NFC')
    .trim();
}

/** For numbers and addresses, in which nothing invisible has a meaning and a wide sign means the plain one. */
export function plainText(text: string): string {
  return toAsciiDigits(tidyText(text).replace(INVISIBLE, '')).trim();
}

/** The form in which an email address is stored and compared. */
export function canonicalEmail(address: string): string {
  return plainText(address).toLowerCase().normalize('NFC');
}
