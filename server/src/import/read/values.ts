import { foldText, parsePrice, plainText, tidyText, type AppointmentStatus } from '@wellness/core';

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

/** What people and exports write for "nothing". */
export const isBlank = (cell: string): boolean =>
  /^(?:|[-–—?.]+|n\/?a|none|null|unknown|#n\/a|0+([-/.])0+\1(?:0+))$/i.test(cell);

// A spreadsheet that saves a file again writes FALSE in its own language, under the same headings.
const FALSE = /^(?:f|fals(?:e|ch|o|k|kt|z)?|faux|onwaar|usann|epatosi|nepravda|hamis|yanlis|ложь|ψευδεσ)$/;
const NO = /^(?:no?|not .*|0+|nein|non|nao|ne[eij]?|nie|нет|off|inactive)$/;

/** A date, a tick or any other mark means yes. Undefined for a blank. */
export function isYes(cell: string): boolean | undefined {
  if (isBlank(cell)) return undefined;
  const word = foldText(cell);
  return !FALSE.test(word) && !NO.test(word);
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

export type WrittenStatus = AppointmentStatus | 'waitlisted';

/** The first that matches counts. */
const STATUS_WORDS: [WrittenStatus, RegExp][] = [
  [
    'no_show',
    /no ?show|missed|did ?nt|did not|not attend|^(dna|ns)$|absent|ausente|assente|nicht erschienen|no asisti|no se present|non presenta|nao compareceu|niet (gekomen|verschenen)|faltou/,
  ],
  [
    'cancelled',
    /(?<!not )cancel|^cxl|declin|denied|reject|delet|void|archived|resched|abgesagt|storn|an+ul|disdett|afgezegd|avbok|odwolan|отмен/,
  ],
  ['waitlisted', /wait(ing)? ?list|warteliste|liste dattente|lista de espera/],
  [
    'confirmed',
    /confirm|bestatigt|conferma|bevestigd|^(new|open|active|normal|ok|upcoming|tentative|accepted|approved|unpaid|not paid|incomplete|ready to start)$|booked|schedul|reserv|gebucht|geplant|agendad|programad|prenotat|prevu/,
  ],
  ['requested', /request|pending|need(s)? accept|awaiting|angefragt|pendiente|pendente|en attente/],
  [
    'completed',
    /complet|done|finish|attend|arrived|check(ed)? ?(in|out)|signed in|started|in progress|^(show|showed|seen|paid|closed|final)|erledigt|abgeschlossen|erschienen|termin|effectu|honor|realizad|conclu|finalizad|voltooid/,
  ],
];

export const statusIn = remembered((cell): WrittenStatus | null => {
  const text = foldText(cell.slice(0, 100));
  return STATUS_WORDS.find(([, words]) => words.test(text))?.[0] ?? null;
});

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

/** In minor units. Null for a negative amount, or one that can be read in two ways. */
export function priceIn(cell: string, currency: string): number | null {
  if (/^(free|gratis|gratuit|kostenlos)$/i.test(cell)) return 0;
  const amount = cell
    .slice(0, 40)
    .replace(/^\p{L}{1,3}\.? ?|(?:[.,][-–]+)? ?(?:\p{L}{1,5}\.?|\p{Sc})?$/gu, '');
  const price = parsePrice(amount, currency);
  return 'minor' in price ? price.minor : null;
}
