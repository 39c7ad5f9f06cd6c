import { IMPORTED_CLIENT_FIELDS } from '@wellness/core';
import type { ClientSource } from '../importHistory/sources';
import type { ClientDetails, Contact, Person } from './entries';
import { fingerprintOf } from './fingerprint';
import { identityOf, type Identity } from './namesakes';

/** A diary's person has none of the details. */
export type Described = Person & Partial<ClientDetails>;

export type ClientField = (typeof IMPORTED_CLIENT_FIELDS)[number];

export type Said = { [Field in ClientField]?: string | null } & {
  /** A fingerprint of each line of their notes. Missing where that is not known. */
  lines?: string[];
};

/** Null where nothing is said. A flag counts as said only when it is not as for a new client. */
export function detailOf(person: Partial<Record<ClientField, unknown>>, field: ClientField): string | null {
  const value = person[field];
  if (field === 'messages') return value === false || value === 0 ? 'no' : null;
  if (field === 'archived') return value ? 'yes' : null;
  return (value as string | undefined) ?? null;
}

export const noteLinesOf = ({ notes }: Person): string[] => notes.flatMap((note) => note.split('\n'));

export function saidBy(person: Described): Said {
  const said: Said = { lines: noteLinesOf(person).map(fingerprintOf) };
  for (const field of IMPORTED_CLIENT_FIELDS) said[field] = detailOf(person, field) ?? undefined;
  return said;
}

export const saidIn = ({ said }: Pick<ClientSource, 'said'>): Said => JSON.parse(said) as Said;

export const contactTextOf = ({ fullName, phone, email, birthDate }: Contact): string =>
  JSON.stringify({ fullName, phone, email, birthDate });

/** Who the first file said that a client is, and who the latest did. */
export function identitiesIn(source: ClientSource): Identity[] {
  return [JSON.parse(source.firstCalled ?? '{}') as Said, saidIn(source)].flatMap(
    ({ fullName, phone = null, email = null, birthDate = null }) =>
      fullName ? identityOf({ fullName, phone, email, birthDate }, source.ref) : [],
  );
}
