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
import { isOwnLabel } from './headings';
import { hasDate, momentIn } from './moments';
import { wordsOf } from './qualifiers';
import { labelled, type Cell, type RowReader } from './rowReader';
import { cutTo, isBlank, oneLine, refIn } from './values';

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

/** Google names each number's or address's kind in the column before it. */
function labelOf({ index }: Cell, { layout, cells }: RowReader): string {
  const isLabel = /(?:phone|mail) ?\d+\W*(?:label|type)$/i.test(layout.columns[index - 1]?.heading ?? '');
  return isLabel ? cells[index - 1]! : '';
}

/** The cells that are the client's own, mobiles first. One under another label, such as "Mum", is kept for the note. */
function ownCells(reader: RowReader, meaning: ColumnMeaning, { notes }: Findings): Cell[] {
  const [mobiles, others]: [Cell[], Cell[]] = [[], []];
  for (const cell of reader.all(meaning)) {
    const label = labelOf(cell, reader);
    if (/fax|pager/i.test(label)) continue;
    if (label && !isOwnLabel(label)) notes.push(labelled({ ...cell, heading: label.replace(/^\* /, '') }));
    else (/mobil|cell/i.test(label) ? mobiles : others).push(cell);
  }
  return [...mobiles, ...others];
}

/** Stands for a number or an address that its cell gives as somebody else's, as "07700 900123 (mum)" does. */
const OF_ANOTHER = Symbol();
type Reading = string | undefined | typeof OF_ANOTHER;

const PHONE_LABEL = /^\p{L}[\p{L} .'’]*:? ?|\(?\p{L}[\p{L} .'’]*\)?$/gu;

function phoneIn(text: string, { traits, request }: RowReader): Reading {
  // A date, or a long number that a spreadsheet has shortened to 2.03E+09.
  if (/^\d{4}-\d\d-\d\d$|\de\+\d/i.test(text)) return undefined;
  const digits = /^[1-9](?:\d+|\d{0,2}(?:,\d{3})+)(?=(?:\.00?)?$)/.exec(text)?.[0].replace(/,/g, '');
  const written =
    digits && !traits.isOwnExport ? phoneFromNumber(digits, countryOfTimeZone(request.timeZone)) : text;
  const plain = phoneField.safeParse(written).data;
  if (plain) return plain;
  const unlabelled = phoneField.safeParse(written.replace(PHONE_LABEL, '').replace(/ [-–] $/, '')).data;
  return unlabelled && !(written.match(PHONE_LABEL) ?? []).every(isOwnLabel) ? OF_ANOTHER : unlabelled;
}

function emailIn(text: string, name: string): Reading {
  const [, shown = '', address = text.replace(/^mailto:/i, '')] = /^([^<>]*)<([^<>]*)>$/.exec(text) ?? [];
  const email = emailField.safeParse(address).data;
  if (!email || !shown || !name || shown.includes('@')) return email;
  const own = new Set(wordsOf(name));
  const others = wordsOf(shown).filter((word) => word.length > 1 && !own.has(word));
  return isOwnLabel(others.join(' ')) ? email : OF_ANOTHER;
}

interface Findings {
  notes: string[];
  warnings: [reason: string, cell: string][];
}

/** The first value that can be read. The others are kept for the note. */
function firstOf(
  what: 'phone' | 'email',
  cells: Cell[],
  read: (text: string) => Reading,
  { notes, warnings }: Findings,
): string | null {
  const values = new Set<string>();
  for (const { heading, text: cell } of cells) {
    const several = what === 'phone' ? SEVERAL_PHONES : SEVERAL_EMAILS;
    for (const text of cell.length > 500 ? [cell] : cell.split(several).filter((each) => !isBlank(each))) {
      const value = text.length > 300 ? undefined : read(text);
      if (typeof value === 'string') values.add(value);
      else {
        const noun = what === 'phone' ? 'phone number' : 'email address';
        const reason = value ? `This ${noun} may be somebody else’s` : `This is no ${noun}`;
        notes.push(labelled({ heading, text }));
        warnings.push([`${reason}, so it is kept in a note.`, text]);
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
  const written = writtenNameOf(reader);
  const phones = [...ownCells(reader, 'mobile', findings), ...ownCells(reader, 'phone', findings)];
  const phone = firstOf('phone', phones, (text) => phoneIn(text, reader), findings);
  const email = firstOf(
    'email',
    ownCells(reader, 'email', findings),
    (text) => emailIn(text, written),
    findings,
  );
  for (const cell of reader.all('detail')) if (!isBlank(cell.text)) findings.notes.push(labelled(cell));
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
  const ref = refIn(reader.text('clientRef'));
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
