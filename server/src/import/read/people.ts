import {
  countryOfTimeZone,
  email as emailField,
  foldText,
  phone as phoneField,
  phoneFromNumber,
  type ColumnMeaning,
} from '@wellness/core';
import type { Person } from '../entries';
import { identityOf, inSpokenOrder, likenessOf, Namesakes, type Identity } from '../namesakes';
import { hasDate, momentIn } from './moments';
import { labelled, type Cell, type RowReader } from './rowReader';
import { cutTo, isBlank, oneLine } from './values';

export const MOST_WARNINGS_EACH = 10;
const LONGEST_NAME = 100;
const SEVERAL_PHONES =
  /\s*(?::::|[;|\n]|(?<=\d{4}\D*),(?=\D*(?:\d\D*){7})|, (?=\D*(?:\d\D*){7})|\s(?:or|oder|ou|o|\/)\s|(?<=\d{4})\/(?=\D*(?:\d\D*){9}))\s*/;
const SEVERAL_EMAILS = /\s*(?::::|[;,|\n])\s*|\s(?:or|\/)\s/;
const SUM_OF_A_REPORT =
  /^(?:(?:grand|sub) ?)?(?:totals?|summe|gesamt)\b[\d\W]*(?:clients|customers)?[\d\W]*$/i;
// The year that Apple, Google and databases write for "none".
const NO_YEAR = /^(?:1604|000[014])\D?(?=\d\d\D?\d\d)/;

function writtenNameOf(reader: RowReader): string {
  const part = (meaning: ColumnMeaning): string => {
    const text = oneLine(reader.joined(meaning, ' '));
    return /[\p{L}\p{N}\p{So}]/u.test(text) ? text : '';
  };
  const [whole, first, middle, last] = [
    part('name'),
    part('firstName'),
    part('middleName'),
    part('lastName'),
  ];
  const holds = (name: string): boolean => ` ${foldText(whole)} `.includes(` ${foldText(name)} `);
  // Beside a first name, "Name" is the last one, and the other way round.
  if (whole && !(first && last) && holds(first || last || whole))
    return reader.traits.isOwnExport ? whole : inSpokenOrder(whole);
  return [first || whole, middle, last || (first && whole)].filter(Boolean).join(' ');
}

/** Google names each number's kind in the column before it. */
function phoneCellsOf(reader: RowReader): Cell[] {
  const kindOf = ({ index }: Cell): string =>
    /phone.*(label|type)$/i.test(reader.layout.columns[index - 1]?.heading ?? '')
      ? reader.cells[index - 1]!
      : '';
  const others = reader.all('phone').filter((cell) => !/fax|pager/i.test(kindOf(cell)));
  const isMobile = (cell: Cell): boolean => /mobil|cell/i.test(kindOf(cell));
  return [...reader.all('mobile'), ...others.filter(isMobile), ...others.filter((cell) => !isMobile(cell))];
}

function phoneIn(text: string, reader: RowReader): string | undefined {
  const { traits, request } = reader;
  const isNumber = traits.isWorkbook && /^[1-9]\d+$/.test(text);
  const written = isNumber ? phoneFromNumber(text, countryOfTimeZone(request.timeZone)) : text;
  // A date, or a long number that a spreadsheet has shortened to 2.03E+09.
  if (/^\d{4}-\d\d-\d\d$|\de\+\d/i.test(written)) return undefined;
  const unlabelled = written
    .replace(/^\d{1,3}(,\d{3})+$/, (grouped) => grouped.replace(/,/g, ''))
    .replace(/^\p{L}[\p{L} .]*:? ?|\(?\p{L}+\)?$|(?<=^\d+)\.0$/gu, '');
  return phoneField.safeParse(written).data ?? phoneField.safeParse(unlabelled).data;
}

function emailIn(text: string): string | undefined {
  const address = /<([^<>]*)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '');
  return emailField.safeParse(address).data;
}

interface Findings {
  notes: string[];
  warnings: [reason: string, cell: string][];
}

/** The first value that can be read. The others are kept for the note. */
function firstOf(
  what: 'phone' | 'email',
  cells: Cell[],
  read: (text: string) => string | undefined,
  { notes, warnings }: Findings,
): string | null {
  const values = new Set<string>();
  for (const { heading, text: cell } of cells) {
    const several = what === 'phone' ? SEVERAL_PHONES : SEVERAL_EMAILS;
    for (const text of cell.length > 500 ? [cell] : cell.split(several).filter((each) => !isBlank(each))) {
      const value = text.length > 300 ? undefined : read(text);
      if (value) values.add(value);
      else {
        notes.push(labelled({ heading, text }));
        warnings.push([
          `This is no ${what === 'phone' ? 'phone number' : 'email address'}, so it is kept in a note.`,
          text,
        ]);
      }
    }
  }
  const [first = null, ...others] = values;
  notes.push(...others.map((other) => `Other ${what}: ${other}`));
  return first;
}

function birthDateOf(reader: RowReader, { notes, warnings }: Findings): string | null {
  const [cell] = reader.all('birthDate');
  if (!cell || isBlank(cell.text)) return null;
  const moment = momentIn(cell.text.replace(NO_YEAR, '--'));
  const date = hasDate(moment) ? reader.dateOf(moment, reader.today, cell.text) : null;
  // Databases write the first day of 1900 for "not known".
  const isKnown = date && (date > '1900-01-01' || reader.traits.isOwnExport);
  if (isKnown && date <= reader.today) return date;
  const lacksYear = hasDate(moment) && moment.year === undefined;
  const day = lacksYear && !moment.isUnordered && new Date(Date.UTC(2000, moment.month! - 1, moment.day));
  const text = day
    ? day.toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' })
    : cell.text;
  notes.push(labelled({ ...cell, text }));
  warnings.push([
    lacksYear
      ? 'This birthday has no year, so it is kept in a note.'
      : 'This is no date of birth, so it is kept in a note.',
    text,
  ]);
  return null;
}

/** Whom the current row is about. Undefined if it names nobody. */
export function readPerson(reader: RowReader): Person | undefined {
  const findings: Findings = { notes: [], warnings: [] };
  const phone = firstOf('phone', phoneCellsOf(reader), (text) => phoneIn(text, reader), findings);
  const email = firstOf('email', reader.all('email'), emailIn, findings);
  const written = writtenNameOf(reader);
  const name = written || oneLine(reader.text('company')) || email || phone;
  if (!name || (!email && !reader.traits.isOwnExport && SUM_OF_A_REPORT.test(name))) return undefined;
  const birthDate = birthDateOf(reader, findings);
  const fullName = cutTo(LONGEST_NAME, name);
  if (!written) reader.warn('This row has no name, so another of its cells stands in.', fullName);
  if (fullName !== name) {
    findings.notes.push(`Name: ${name}`);
    reader.warn('This name is too long, so all of it is kept in a note.', fullName);
  }
  for (const [reason, cell] of findings.warnings) reader.warn(reason, fullName, cell);
  const ref = reader.text('clientRef').slice(0, 100).toLowerCase() || null;
  const [{ notes }, warnings = []] = [findings, reader.takeWarnings()];
  return { row: reader.row, fullName, phone, email, birthDate, ref, hasNamesake: false, notes, warnings };
}

/** The file's people. Several rows about one of them become one person. */
export class People<Each extends Person> {
  private readonly namesakes = new Namesakes<{ identity: Identity; person: Each }>();

  /** Gives the person as they are first known, with what this row adds. */
  add(person: Each): Each {
    const identity = identityOf(person, person.ref);
    const namesakes = this.namesakes.of(identity);
    const like = (likeness: string) =>
      namesakes.find((each) => likenessOf(each.identity, identity) === likeness);
    const known = like('same') ?? like('possible');
    if (!known) {
      for (const each of namesakes) each.person.hasNamesake = person.hasNamesake = true;
      this.namesakes.add({ identity, person });
      return person;
    }
    const { person: first, identity: before } = known;
    const { notes, warnings } = first;
    notes.push(...person.notes);
    warnings.push(...person.warnings);
    if (before.email && person.email && before.email !== person.email)
      notes.push(`Other email: ${person.email}`);
    if (before.phoneEnding && person.phone && before.phoneEnding !== identity.phoneEnding)
      notes.push(`Other phone: ${person.phone}`);
    for (const field of ['phone', 'email', 'birthDate', 'ref'] as const) first[field] ??= person[field];
    known.identity = identityOf(first, first.ref);
    return first;
  }
}
