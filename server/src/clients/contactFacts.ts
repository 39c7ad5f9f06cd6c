import { dialledPartsOf } from '@wellness/core';
import { keepFacts } from '../base/runtime/keepFacts';
import type { Write } from '../base/runtime/write';
import { hashToken } from '../base/secrets';

export const ADDRESS_FIELDS = ['email', 'phone'] as const;
export type AddressField = (typeof ADDRESS_FIELDS)[number];

/** Salted with the account's id. It is empty for no address, and the same however a number is spaced. */
export function addressFactOf(practitionerId: string, field: AddressField, address?: string | null): string {
  if (!address) return '';
  return hashToken(`${practitionerId} ${field === 'phone' ? dialledPartsOf(address).number : address}`);
}

type Contact = Record<AddressField, string | null> & { id: string; messages: number };

/** Follows every update of a client, so that no way of changing where their messages go is missed by a restore. */
export async function keepContactFacts(write: Write, rows: Contact[], changed: object): Promise<void> {
  const factsOf = (valueOf: (row: Contact) => string) =>
    rows.map((row) => ({ subject: row.id, clientId: row.id, value: valueOf(row) }));
  for (const field of ADDRESS_FIELDS.filter((each) => each in changed))
    await keepFacts(
      write,
      field,
      factsOf((row) => addressFactOf(write.practitionerId, field, row[field])),
    );
  if ('messages' in changed)
    await keepFacts(
      write,
      'messages',
      factsOf((row) => String(row.messages)),
    );
}
