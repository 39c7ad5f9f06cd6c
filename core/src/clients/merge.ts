import { KEPT_DETAILS_HEADINGS } from '../notes/keptDetails';
import { MAX_ALERT_LENGTH, MAX_PREFERENCES_LENGTH, type Client } from '../schemas/client';
import { MAX_NOTE_LENGTH } from '../schemas/progressNote';
import { foldText } from '../text/search';
import { isSamePhone } from './samePhone';

const SINGLE = ['fullName', 'phone', 'email', 'birthDate', 'address', 'emergencyContact'] as const;
const JOINED = {
  alert: { separator: '; ', maxLength: MAX_ALERT_LENGTH },
  preferences: { separator: '\n', maxLength: MAX_PREFERENCES_LENGTH },
};
const CUT_SHORT = '… (in full in the notes)';

export type ClientDetail = (typeof SINGLE)[number] | keyof typeof JOINED;
export type MergedDetails = Pick<Client, ClientDetail | 'messages' | 'archived'>;
type Merging = MergedDetails & Pick<Client, 'optedOut'>;

export const CLIENT_LABELS: Record<ClientDetail, string> = {
  fullName: 'Name',
  phone: 'Phone',
  email: 'Email',
  birthDate: 'Date of birth',
  address: 'Address',
  emergencyContact: 'Emergency contact',
  alert: 'Alert',
  preferences: 'Preferences',
};

export interface Merge {
  /** What the client who remains has afterwards. */
  details: MergedDetails;
  /** What has no room there. */
  leftOver: { field: ClientDetail; value: string }[];
}

function saysTheSame(field: ClientDetail, a: string, b: string, country: string | null): boolean {
  if (field === 'phone') return isSamePhone(a, b, country);
  // A dot or a hyphen makes another mailbox.
  return field === 'email' ? a === b : foldText(a) === foldText(b);
}

/** Only whole parts count as repeats, since "Pregnant" is also found in "Not pregnant". */
function join(kept: string | null, added: string | null, separator: string): string | null {
  if (!kept || !added) return kept ?? added;
  const known = new Set(kept.toLowerCase().split(separator));
  return [kept, ...added.split(separator).filter((part) => !known.has(part.toLowerCase()))].join(separator);
}

function cutTo(maxLength: number, text: string): string {
  return text.slice(0, maxLength - CUT_SHORT.length).replace(/\p{Cs}$/u, '') + CUT_SHORT;
}

/** Anyone can book under a client's name, so what was typed online proves nothing until they have come. */
export function isUnproven({ platformClientId, visitCount }: Client): boolean {
  return !!platformClientId && visitCount === 0;
}

/**
 * Two records to merge, led by the one whose details to suggest. That is the one merged into, unless it is archived
 * and so likely out of date. An unproven email never replaces a known one by default.
 */
export function keptFirst(from: Client, into: Client): [Client, Client] {
  const wouldLoseEmail = isUnproven(from) && !!into.email && into.email !== from.email;
  return into.archived && !from.archived && !wouldLoseEmail ? [from, into] : [into, from];
}

/** Decides a merge, for its preview and on the server alike. `country` is the practice's. */
export function mergeDetails(from: Merging, into: Merging, country: string | null): Merge {
  const texts = {} as Record<ClientDetail, string | null>;
  const leftOver: Merge['leftOver'] = [];
  for (const field of SINGLE) {
    const [kept, value] = [into[field], from[field]];
    texts[field] = kept ?? value;
    if (kept && value && !saysTheSame(field, kept, value, country)) leftOver.push({ field, value });
  }
  for (const field of ['alert', 'preferences'] as const) {
    const { separator, maxLength } = JOINED[field];
    const value = join(into[field], from[field], separator);
    const isTooLong = value !== null && value.length > maxLength;
    texts[field] = isTooLong ? cutTo(maxLength, value) : value;
    if (isTooLong) leftOver.push({ field, value });
  }
  // The practitioner's switch holds for the person. An opt-out holds only for the address that gave it.
  const isSwitchedOn = [from, into].every(({ messages, optedOut }) => messages || optedOut);
  const { optedOut } = into.email ? into : from;
  const flags = { messages: isSwitchedOn && !optedOut, archived: into.archived && from.archived };
  return { details: { ...texts, fullName: into.fullName, ...flags }, leftOver };
}

// As much as a note holds: up to a space if there is one, and never half an emoji.
const ONE_NOTE = new RegExp(
  `[^]{1,${MAX_NOTE_LENGTH}}(?=\\s|$)|[^]{1,${MAX_NOTE_LENGTH}}(?![\\udc00-\\udfff])`,
  'g',
);

/** The notes that keep what is left over. Only very long preferences need more than one. */
export function mergeNotesOf({ leftOver }: Merge): string[] {
  if (leftOver.length === 0) return [];
  const lines = leftOver.map(({ field, value }) => `${CLIENT_LABELS[field]}: ${value}`);
  const text = [KEPT_DETAILS_HEADINGS.merge, ...lines].join('\n');
  return (text.match(ONE_NOTE) ?? []).map((body) => body.trim()).filter(Boolean);
}
