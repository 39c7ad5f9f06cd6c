import { dateAt, type AppointmentStatus, type FieldChange } from '@wellness/core';
import { formatDuration, formatMoney } from '../../utils/format/amounts';
import { formatDate, formatTime } from '../../utils/format/dates';
import { STATUS_LOOK } from '../appointments/statusLook';

interface Setting {
  timeZone: string;
  /** The currency of the row's visit, if it has one. */
  currency?: string;
}

export function describeStart(startsAt: string, timeZone: string): string {
  const start = Date.parse(startsAt);
  return `${formatDate(dateAt(start, timeZone))}, ${formatTime(start, timeZone)}`;
}

type Format = (value: string, setting: Setting) => string;

const FIELDS: Record<FieldChange['field'], [name: string, format?: Format]> = {
  fullName: ['Name'],
  phone: ['Phone'],
  email: ['Email'],
  birthDate: ['Born', (date) => formatDate(date)],
  address: ['Address'],
  emergencyContact: ['Emergency contact'],
  alert: ['Alert'],
  preferences: ['Preferences'],
  messages: ['Gets emails'],
  archived: ['Archived'],
  note: ['Note'],
  client: ['Client'],
  startsAt: ['Time', (startsAt, { timeZone }) => describeStart(startsAt, timeZone)],
  durationMin: ['Length', (minutes) => formatDuration(Number(minutes))],
  serviceName: ['Service'],
  status: ['Status', (status) => STATUS_LOOK[status as AppointmentStatus].label],
  priceMinor: ['Price', (minor, { currency }) => formatMoney(Number(minor), currency!)],
  clientNote: ['Client’s message'],
};

export function describeChange({ field, from, to, applied }: FieldChange, setting: Setting): string {
  const [name, format = (value: string) => value] = FIELDS[field];
  const [stored, filed] = [from, to].map((value) => value && format(value, setting));
  if (applied && !filed) return `${name}: “${stored}” is removed`;
  if (applied) return `${name}: ${stored ? `${stored} → ` : ''}${filed}`;
  const inFile = filed ? `“${filed}” in the file` : 'none in the file';
  return `${name}: ${inFile}, ${stored ? `“${stored}” stays` : 'not applied'}`;
}
