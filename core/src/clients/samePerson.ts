import type { Client } from '../schemas/client';
import { foldText } from '../text/search';
import { isSamePhone } from './samePhone';

type Person = Pick<Client, 'fullName' | 'email' | 'phone'>;

const TITLES = ['mr', 'mrs', 'ms', 'miss', 'mx', 'dr'];

function wordsOf(name: string): string[] {
  return foldText(name)
    .split(' ')
    .filter((word) => !TITLES.includes(word));
}

/** As "J", "Mike" and "Liz" can for "Joanne", "Michael" and "Elizabeth". */
function canStandFor(short: string, long: string): boolean {
  return long.startsWith(short.slice(0, 2)) || (short.length > 2 && long.includes(short));
}

/** Relatives share a surname, so it is the other words that tell. */
function namesAreAlike(one: string, other: string): boolean {
  const [a, b] = [wordsOf(one), wordsOf(other)];
  const [onlyA, onlyB] = [a.find((word) => !b.includes(word)), b.find((word) => !a.includes(word))];
  return !onlyA || !onlyB || a[0] === b[0] || canStandFor(onlyA, onlyB) || canStandFor(onlyB, onlyA);
}

/** A like name with the same email or phone, or the same name with neither to tell them apart. */
export function mayBeSamePerson(a: Person, b: Person, country: string | null): boolean {
  if (!namesAreAlike(a.fullName, b.fullName)) return false;
  const matches = [
    ...(a.email && b.email ? [a.email === b.email] : []),
    ...(a.phone && b.phone ? [isSamePhone(a.phone, b.phone, country)] : []),
  ];
  return matches.length === 0 ? foldText(a.fullName) === foldText(b.fullName) : matches.includes(true);
}
