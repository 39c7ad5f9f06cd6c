import { IMPORTED_CLIENT_FIELDS } from '@wellness/core';
import type { FieldChange } from '@wellness/core';
import type { ClientRow } from '../clients/clients';
import { detailOf, type ClientField, type Described, type Said } from './clientSources';
import type { ImportRun } from './importRun';
import { identityOf } from './namesakes';

/** What files have said of a client before this one. */
export interface History {
  /** What the latest file of this kind said of the client. */
  said: Said;
  /** What files of the other kind said of the client. */
  others: Said[];
  mayChange: boolean;
  /** A newer file of this kind has been imported since this one first was. */
  isOutdated: boolean;
}

const NOBODY = { fullName: '', phone: null, email: null, birthDate: null };

/** A name's accents and a number's spaces are no difference. */
function comparable(field: ClientField, value: string): string {
  if (field === 'fullName') return identityOf({ ...NOBODY, fullName: value }).name;
  return (field === 'phone' && identityOf({ ...NOBODY, phone: value }).phoneEnding) || value;
}

/** `agree`: nothing to do, but to note what the file says. `pass`: not even that. */
type Verdict = 'agree' | 'pass' | 'apply' | 'list';

function verdictOn(
  run: ImportRun,
  field: ClientField,
  [stored, value]: [stored: string | null, value: string | null],
  { said, others, mayChange, isOutdated }: History,
): Verdict {
  const is = (one: string | null | undefined, other: string | null): boolean =>
    !!one && !!other && (one === other || comparable(field, one) === comparable(field, other));
  const base = said[field];
  const isList = run.reading.kind === 'clients';
  if (isOutdated && base) return 'pass';
  // A blank cell may be a gap in the export, so it removes nothing.
  if (value === null) {
    const hasColumn =
      field === 'phone' ? run.hasColumn('phone', 'mobile') : field !== 'fullName' && run.hasColumn(field);
    return isList && hasColumn && is(base, stored) ? 'list' : 'pass';
  }
  if (is(value, stored)) return 'agree';
  if (is(value, base ?? null)) return 'pass';
  if (base) return mayChange && is(base, stored) ? 'apply' : 'list';
  // They were recognised by the name, and what another file has said was seen and changed here.
  if (field === 'fullName' || others.some((other) => is(other[field], value))) return 'agree';
  if (stored === null) return mayChange && !others.some((other) => other[field]) ? 'apply' : 'list';
  // A diary has the details of the day on which a visit was booked, so a list knows better.
  if (!isList) return 'pass';
  return mayChange && others.some((other) => is(other[field], stored)) ? 'apply' : 'list';
}

/** Whether an email or phone that this very file once gave the client is now read as somebody else's. */
function wasMisread(
  run: ImportRun,
  field: ClientField,
  stored: string | null,
  person: Described,
  { said, mayChange }: History,
): boolean {
  const isFromFile = mayChange && run.ofSameFile.length > 0 && !!stored && said[field] === stored;
  const isContact = field === 'email' || field === 'phone';
  return isContact && isFromFile && person.notes.some((note) => note.toLowerCase().includes(stored));
}

export type DetailChange = FieldChange & { field: ClientField };

/**
 * What a file has new of a client. A change is applied only to a detail that is still as a file gave it. One that
 * is not stays out of `said`, so that the next file lists it again.
 */
export function compareDetails(
  run: ImportRun,
  client: ClientRow,
  person: Described,
  history: History,
): { changes: DetailChange[]; said: Said } {
  const changes: DetailChange[] = [];
  const said = { ...history.said };
  for (const field of IMPORTED_CLIENT_FIELDS) {
    const [from, to] = [detailOf(client, field), detailOf(person, field)];
    const verdict =
      to === null && wasMisread(run, field, from, person, history)
        ? 'apply'
        : verdictOn(run, field, [from, to], history);
    if (verdict === 'agree' || verdict === 'apply') said[field] = to;
    if (verdict === 'apply' || verdict === 'list')
      changes.push({ field, from, to, applied: verdict === 'apply' });
  }
  return { changes, said };
}

/** The columns of a client that changes set. */
export function columnsOf(changes: DetailChange[]): Partial<ClientRow> {
  const flags: Partial<Record<ClientField, number>> = { messages: 0, archived: 1 };
  return Object.fromEntries(changes.map(({ field, to }) => [field, flags[field] ?? to]));
}
