import { foldText, MIN_PHONE_DIGITS, phonePartsOf } from '@wellness/core';
import type { Contact } from './entries';

const SUFFIX = /^(?:jr|sr|ii|iii|iv|phd|md|dds|dc|do|rn|lmt|rmt|esq|inc|ltd|llc|gmbh|the)$/;

/** "Jones, Jacky" as "Jacky Jones". "Sam Reid, Jr." stays. */
export function inSpokenOrder(name: string): string {
  const [last = '', first, ...more] = name.split(',').map((part) => part.trim());
  if (!first || !last || SUFFIX.test(foldText(first))) return name;
  return more.every((part) => SUFFIX.test(foldText(part))) ? [first, last, ...more].join(' ').trim() : name;
}

/** What people are told apart by. */
export interface Identity {
  name: string;
  email: string | null;
  phoneEnding: string | null;
  birthDate: string | null;
  ref?: string | null;
}

export function identityOf({ fullName, phone, email, birthDate }: Contact, ref?: string | null): Identity {
  return {
    name: foldText(fullName.includes(',') ? inSpokenOrder(fullName) : fullName),
    email,
    phoneEnding: (phone && phonePartsOf(phone)?.number.slice(-MIN_PHONE_DIGITS)) || null,
    birthDate,
    ref,
  };
}

export const isBare = ({ email, phoneEnding, birthDate }: Identity): boolean =>
  !email && !phoneEnding && !birthDate;

/** Compares two people with one name. It gives `possible` if they have no kind of detail in common to compare. */
export function likenessOf(one: Identity, other: Identity): 'same' | 'possible' | 'different' {
  const agree = (field: keyof Identity): boolean | undefined =>
    one[field] && other[field] ? one[field] === other[field] : undefined;
  const sameRef = agree('ref');
  if (sameRef !== undefined) return sameRef ? 'same' : 'different';
  const signs = [agree('birthDate'), agree('email'), agree('phoneEnding')];
  // A father and son can share a name, an email and a phone.
  if (signs[0] === false) return 'different';
  if (signs.includes(true)) return 'same';
  return signs.includes(false) ? 'different' : 'possible';
}

// Comparing every pair of a file that is all one name would never end.
const MOST_COMPARED = 50;

const keysOf = ({ name, ref, email, phoneEnding, birthDate }: Identity): string[] =>
  [ref, email, phoneEnding, birthDate].filter(Boolean).map((detail) => `${name}\n${detail}`);

/** Finds people by name. Families share an email or a phone, so nothing else makes two people one. */
export class Namesakes<Item extends { identity: Identity }> {
  private readonly byName = new Map<string, Item[]>();
  /** An index by email, phone and birth date, for people beyond the first few with one name. */
  private readonly byDetail = new Map<string, Item[]>();

  add(item: Item, name = item.identity.name): void {
    const namesakes = this.byName.get(name);
    if (!namesakes) this.byName.set(name, [item]);
    else if (namesakes.length < MOST_COMPARED) namesakes.push(item);
    else
      for (const key of keysOf(item.identity)) {
        const sharing = this.byDetail.get(key) ?? [];
        if (sharing.length < MOST_COMPARED) this.byDetail.set(key, [...sharing, item]);
      }
  }

  /** In the order in which they were added. */
  of(identity: Identity, name = identity.name): Item[] {
    const namesakes = this.byName.get(name) ?? [];
    if (namesakes.length < MOST_COMPARED) return namesakes;
    return [...namesakes, ...keysOf(identity).flatMap((key) => this.byDetail.get(key) ?? [])];
  }
}

/** Many diaries leave out the middle names that the list of clients has. */
export const withoutMiddle = (name: string): string => name.replace(/ .* /, ' ');

/** Whether two names differ by no more than a slip or two of the fingers. */
export function isSpelledAlike(one: string, other: string, slips = one.length < 8 ? 1 : 2): boolean {
  if (one === other) return true;
  if (slips === 0 || Math.abs(one.length - other.length) > slips) return false;
  let same = 0;
  while (one[same] === other[same]) same++;
  const without = (ofOne: number, ofOther: number): boolean =>
    isSpelledAlike(one.slice(same + ofOne), other.slice(same + ofOther), slips - 1);
  return without(1, 1) || without(1, 0) || without(0, 1);
}

export function shareAWord(one: string, other: string): boolean {
  const words = one.split(' ');
  return other.split(' ').some((word) => word.length > 1 && words.includes(word));
}
