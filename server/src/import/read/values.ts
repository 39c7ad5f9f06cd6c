import { foldText, plainText, tidyText } from '@wellness/core';

/** Text as it can be stored. */
export function storable(cell: string): string {
  if (/^[ -~]*$/.test(cell)) return cell;
  return tidyText(cell).replace(/[\0-\x08\x0e-\x1f\x7f\p{Cs}]/gu, '');
}

export const oneLine = (cell: string): string => storable(cell).replace(/\s+/g, ' ');

/** Never between the halves of an emoji. */
export function cutTo(length: number, text: string): string {
  return text.length <= length
    ? text
    : text
        .slice(0, length)
        .replace(/\p{Cs}$/u, '')
        .trim();
}

const LONGEST_NOTE_TEXT = 100_000;

/** For text that is stored as notes, however many that takes. */
export function cutNote(text: string, warn: (reason: string) => void): string {
  if (text.length > LONGEST_NOTE_TEXT)
    warn(`Only the first ${LONGEST_NOTE_TEXT.toLocaleString('en')} characters of its notes are kept.`);
  return cutTo(LONGEST_NOTE_TEXT, text);
}

/** A file's own id. A spreadsheet that saves it again may write 00501 as 501 or 501.0. */
export const refIn = (cell: string): string | null =>
  oneLine(cell.slice(0, 100))
    .toLowerCase()
    .replace(/^0*(\d+)(?:\.0+)?$/, '$1') || null;

/** What people and exports write for "nothing". */
export const isBlank = (cell: string): boolean =>
  /^(?:|[-–—?.]+|n\/?a|none|null|unknown|#n\/a|0+([-/.])0+\1(?:0+))$/i.test(cell);

// A spreadsheet that saves a file again writes FALSE in its own language, under the same headings.
const FALSE = /^(?:f|fals(?:e|ch|o|k|kt|z)?|faux|onwaar|usann|epatosi|nepravda|hamis|yanlis|ложь|ψευδεσ)$/;
const NO = /^(?:no?|not .*|0+|nein|non|nao|ne[eij]?|nie|нет|off|inactive|[✗✘❌☐])$/u;

/** A date, a tick or any other mark means yes. Undefined for a blank. */
export function isYes(cell: string): boolean | undefined {
  if (isBlank(cell)) return undefined;
  const word = foldText(cell);
  return !FALSE.test(word) && !NO.test(word);
}

const ALLERGIES =
  '(?:(?:drug|food|medical|other) )?(?:allerg\\p{L}+|alergias?|alerts?|contraindications?|conditions?|issues)';
const KNOWN =
  '(?:known|reported|noted|stated|declared|recorded|listed|disclosed|given|identified|applicable|aware(?: of(?: any)?)?|that i know of|to my knowledge|to report|at present|currently|so far|yet|bekannte?n?|connues?|conocidas?|conhecidas?|not[ae]|bekende?)';
const NONE =
  '(?:(?:i have |has )?no|not|non|none|nill?|nada|nothing|nope|denies|denied|keine?|aucune?|ningun[ao]?|sin|nessuna?|nenhuma?|geen|ingen|inga|brak|нет|なし|無)';
const NOTHING_TO_WATCH = new RegExp(
  `^(?:(?:nk[df]?a|n ?[ka]|ras|${NONE}(?: ${KNOWN})?(?: ${ALLERGIES})?(?: ${KNOWN})?)(?: |$))+$`,
  'u',
);

/** Whether a cell under "Allergies" says only that there are none. "No nuts" and "NKDA, latex" say more. */
export function saysNone(cell: string): boolean {
  const words = foldText(cell.slice(0, 200))
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
  return (
    cell.length < 100 &&
    (NOTHING_TO_WATCH.test(words) || FALSE.test(words) || /^(?:n|0|nein|nee|nao)$/.test(words))
  );
}

/** Many rows hold the same few cells. */
export function remembered<Result>(read: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return (cell) => {
    if (!results.has(cell)) {
      if (results.size > 10_000) results.clear();
      results.set(cell, read(cell));
    }
    return results.get(cell) as Result;
  };
}

const HOURS_AND_MINUTES =
  /^(?:pt)?(?:(\d+(?:\.\d+)?) ?(?:h|hrs?|hours?|std|stunden?|heures?|horas?|or[ae]|uur|u)\.?[ ,]*(?:and )?)?(?:(\d+(?:\.\d+)?) ?(?:m\p{L}*\.?|'|分)?)?$/u;

/** In minutes. A bare number is hours if `inHours`. */
export function durationIn(cell: string, inHours = false): number | null {
  const text = plainText(cell.slice(0, 40))
    .toLowerCase()
    .replace(/(\d),(\d)/, '$1.$2');
  if (/^\d+(\.\d+)?$/.test(text)) return Math.round(Number(text) * (inHours ? 60 : 1));
  const [, hours, minutes] =
    /^(\d\d?):(\d\d)(?::\d\d)?(?: ?h)?$/.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? [];
  return hours || minutes ? Math.round(Number(hours ?? 0) * 60 + Number(minutes ?? 0)) : null;
}
