import type { ColumnMeaning, Import, ImportKind, ImportPreview } from '@wellness/core';
import { changesAnything } from '../../redux/import/selectors';
import { formatCount } from '../../utils/format/amounts';

export const NOUNS: Record<ImportKind, string> = { clients: 'client', appointments: 'appointment' };

export const MEANING_NAMES: Record<ColumnMeaning, string> = {
  ignore: 'Not imported',
  name: 'Full name',
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Name, if there is no other',
  mobile: 'Mobile phone',
  phone: 'Phone',
  email: 'Email',
  birthDate: 'Date of birth',
  clientRef: 'Client number',
  detail: 'Other detail, kept in their notes',
  note: 'Note',
  address: 'Address',
  emergencyContact: 'Emergency contact',
  alert: 'Alert',
  preferences: 'Preferences',
  messages: 'Gets emails',
  noMessages: 'Wants no emails',
  archived: 'Archived',
  active: 'Active',
  start: 'Date or start time',
  end: 'End',
  duration: 'Length',
  service: 'Service',
  status: 'Status',
  attended: 'Attended',
  price: 'Price',
  staff: 'Staff member',
  place: 'Place',
  timeZone: 'Time zone',
  currency: 'Currency',
  buffer: 'Buffer in minutes',
  capacity: 'Class capacity',
  clientNote: 'Client’s message',
  cancelled: 'Cancelled',
  noShow: 'No-show',
  cancelledBy: 'Cancelled by',
  cancelReason: 'Reason for cancelling',
  visitRef: 'Booking number',
};

export const ENCODINGS = [
  { value: 'UTF-8', label: 'Unicode (UTF-8)' },
  { value: 'UTF-16', label: 'Unicode (UTF-16)' },
  { value: 'windows-1252', label: 'Western European (Windows)' },
  { value: 'macintosh', label: 'Western European (Mac)' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'windows-874', label: 'Thai' },
  { value: 'windows-1258', label: 'Vietnamese' },
  { value: 'Shift_JIS', label: 'Japanese' },
  { value: 'EUC-KR', label: 'Korean' },
  { value: 'GB18030', label: 'Simplified Chinese' },
  { value: 'Big5', label: 'Traditional Chinese' },
];

type Counts = Import | ImportPreview;

/** What the totals of a file do not say. */
export function describeExtras(kind: ImportKind, counts: Counts): string | null {
  const { existing, notApplied, clientsAdded, clientsFilled, servicesAdded, classesAdded } = counts;
  const isDiary = kind === 'appointments';
  const parts = [
    isDiary && clientsAdded > 0 && formatCount(clientsAdded, 'new client'),
    servicesAdded > 0 && formatCount(servicesAdded, 'new service'),
    classesAdded > 0 && `${classesAdded} ${classesAdded === 1 ? 'class' : 'classes'}`,
    isDiary && clientsFilled > 0 && `new details for ${formatCount(clientsFilled, 'client')}`,
  ].filter(Boolean);
  const sentences = [
    parts.length > 0 &&
      `With ${[parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')}.`,
    notApplied > 0 && `Changes to ${formatCount(notApplied, 'record')} are listed below, and not applied.`,
  ].filter(Boolean);
  if (sentences.length > 0) return sentences.join(' ');
  if (existing === 0 || changesAnything(counts)) return null;
  return counts.skippedCount > 0
    ? 'Apart from what is skipped, this file has nothing new.'
    : 'This file has nothing new.';
}

function describeChanged(kind: ImportKind, { changed, clientsFilled }: Counts): string {
  return changed > 0 ? formatCount(changed, NOUNS[kind]) : formatCount(clientsFilled, 'client');
}

/** For the button that starts an import. */
export function labelOf(kind: ImportKind, preview: ImportPreview): string {
  const { added, changed } = preview;
  if (added === 0) return `Update ${describeChanged(kind, preview)}`;
  return `Import ${formatCount(added, NOUNS[kind])}${changed > 0 ? `, update ${changed}` : ''}`;
}

export function titleOf(record: Import): string {
  const { kind, state, added } = record;
  if (state === 'running') return `Importing ${kind}`;
  if (state === 'failed') return `Import of ${kind}`;
  return added > 0 ? formatCount(added, NOUNS[kind]) : `Update of ${describeChanged(kind, record)}`;
}

export function describeUndoing({ state, kept }: Import): string | null {
  const spared =
    kept > 0
      ? ` Kept, since you have used ${kept === 1 ? 'it' : 'them'}: ${formatCount(kept, 'record')}.`
      : '';
  if (state === 'undone') return `This import was undone.${spared}`;
  return state === 'failed' ? `This import did not finish, and was undone.${spared}` : null;
}

/** Columns that hold something, and that the import would pass over. */
export function describeLeftOut({ columns }: ImportPreview): string | false {
  const headings = columns
    .filter(({ meaning, example }) => meaning === 'ignore' && example)
    .map(({ heading }) => heading || 'one without a heading');
  return (
    headings.length > 0 &&
    `Columns not imported: ${headings.join(', ')}. To keep one, change the columns below.`
  );
}

/** Columns that may be about somebody else, and so fill none of the client's own fields. */
export function describeDetails({ columns }: ImportPreview): string | false {
  const headings = columns
    .filter(({ meaning, example }) => meaning === 'detail' && example)
    .map(({ heading }) => heading);
  return (
    headings.length > 0 &&
    `Kept in notes, since they may not be the client’s own: ${headings.join(', ')}. If one is, change the columns below.`
  );
}
