import { COLUMN_MEANINGS, PERSON_MEANINGS, type ColumnMeaning, type ImportKind } from '@wellness/core';
import { mostlyFits } from './cellKinds';
import { BESIDE_THE_POINT, compactHeading, guessesFor, type Guess } from './headings';
import { hasDate, momentIn } from './moments';
import { namesSomeoneElse, ROLES, wordsOf } from './qualifiers';

export interface Column {
  heading: string;
  samples: string[];
  meaning: ColumnMeaning;
  rank: number;
}

/** Several columns can have one of these meanings at once. Of any other meaning, only the most telling one is. */
const JOINED: ColumnMeaning[] = [
  ...(['lastName', 'company', 'mobile', 'phone', 'email', 'note', 'address', 'emergencyContact'] as const),
  ...(['detail', 'alert', 'archived', 'start', 'end', 'timeZone', 'cancelled'] as const),
];
const NAMES: ColumnMeaning[] = ['name', 'firstName', 'lastName'];
const PERSONAL: ColumnMeaning[] = [...PERSON_MEANINGS, 'address'];

/** Keeps the best column of days, the best of times, and any that gives a span of time. */
function keepOneMoment(columns: Column[]): Column[] {
  const moments = (column: Column) => column.samples.map(momentIn);
  const withDate = columns.find((column) => moments(column).some(hasDate));
  const withTime =
    columns.find((column) => moments(column).some((moment) => moment?.minutes && !hasDate(moment))) ??
    columns.find((column) => moments(column).some((moment) => moment?.minutes));
  const withSpan = columns.find((column) => moments(column).some((moment) => moment?.endMinutes));
  const kept = columns.filter((column) => [withDate, withTime, withSpan].includes(column));
  return withDate && withTime ? kept : columns;
}

const meaningAs = (columns: Column[], meaning: ColumnMeaning): Column[] =>
  columns.filter((column) => column.meaning === meaning).sort((a, b) => a.rank - b.rank || 0);

/** In "Name, Phone, Next of kin, Phone" and "Name, Phone, Name, Phone", the second phone is the second person's. */
function setAsideSecondPerson(columns: Column[]): void {
  const ofClient = new Set<string>();
  let hasBegun = false;
  for (const column of columns) {
    const heading = `${column.meaning} ${compactHeading(column.heading)}`;
    const isRepeat = ofClient.has(heading);
    hasBegun ||= isRepeat
      ? column.meaning === 'name' || column.meaning === 'firstName'
      : column.meaning === 'emergencyContact' || namesSomeoneElse(wordsOf(column.heading));
    if (!PERSONAL.includes(column.meaning)) continue;
    if (isRepeat && hasBegun) column.meaning = 'detail';
    else if (!hasBegun) ofClient.add(heading);
  }
}

/** "Guest email" is the client's beside "Guest name", and a companion's beside "Client". */
function setAsideCompanions(columns: Column[]): void {
  const roleOf = ({ heading }: Column): string | undefined =>
    wordsOf(heading)
      .find((word) => ROLES.has(word) || word === 'contact')
      ?.replace(/s$/, '');
  const roles = columns.filter(({ meaning }) => NAMES.includes(meaning)).map(roleOf);
  const ownRole = roles.includes(undefined) ? undefined : roles[0];
  // "Contact number" is the client's, unless the file also names a contact beside them.
  const namesContact = meaningAs(columns, 'name').length > 1 && roles.includes('contact');
  for (const column of columns) {
    const role = PERSONAL.includes(column.meaning) && roleOf(column);
    if (role && role !== ownRole && (role !== 'contact' || namesContact)) column.meaning = 'detail';
  }
}

function settleRivals(columns: Column[], kind: ImportKind): void {
  for (const meaning of COLUMN_MEANINGS[kind]) {
    const rivals = meaningAs(columns, meaning);
    const filled = rivals.find(({ samples }) => samples.length > 0) ?? rivals[0];
    let kept = JOINED.includes(meaning) ? rivals : [filled];
    if (meaning === 'start' || meaning === 'end') kept = keepOneMoment(rivals);
    for (const column of rivals) if (!kept.includes(column)) column.meaning = 'ignore';
  }
}

/** Cells show that they hold emails or phones, but not whose. Under a heading that is not understood, they are a detail. */
function guessByCells(columns: Column[], kind: ImportKind, willAsk: boolean): void {
  const unknown = columns.filter(
    ({ heading }) =>
      guessesFor(heading, kind).length === 0 && !BESIDE_THE_POINT.test(compactHeading(heading)),
  );
  const has = (meaning: ColumnMeaning): boolean => meaningAs(columns, meaning).length > 0;
  for (const [meaning, ...alike] of [['email'], ['phone', 'mobile']] as const)
    for (const column of unknown.filter(({ samples }) => mostlyFits(samples, meaning))) {
      const isMissing = ![meaning, ...alike].some(has);
      if (isMissing && (willAsk || !column.heading)) column.meaning = meaning;
      // A diary is full of other long numbers, which are about the visit.
      else if (column.heading && (isMissing || meaning === 'email' || kind === 'clients'))
        column.meaning = 'detail';
    }
}

/** With `willAsk`, the guesses are only offered, so they can be bolder. */
export function guessMeanings(columns: Column[], kind: ImportKind, willAsk: boolean): void {
  for (const column of columns) {
    const { heading, samples } = column;
    // A column may begin far below the samples, so one whose heading names its contents is trusted while empty.
    const fits = ({ cellsLike, rank }: Guess): boolean =>
      !cellsLike || (samples.length === 0 ? rank === Infinity : mostlyFits(samples, cellsLike));
    const { meaning = 'ignore', rank = Infinity } = guessesFor(heading, kind).find(fits) ?? {};
    Object.assign(column, { meaning, rank });
  }
  setAsideSecondPerson(columns);
  setAsideCompanions(columns);
  settleRivals(columns, kind);
  guessByCells(columns, kind, willAsk);
}
