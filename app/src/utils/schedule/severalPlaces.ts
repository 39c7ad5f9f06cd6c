import { isOpen, type Appointment, type Client } from '@wellness/core';
import groupBy from 'lodash/groupBy';

/** A sentence for each client with several open seats, and for each email that has booked online under several names. */
export function describeSeveralPlaces(
  seats: readonly Appointment[],
  clients: Record<string, Client | undefined>,
): string[] {
  const held = seats.flatMap(({ clientId, status, source }) => {
    const client = clients[clientId ?? ''];
    return client && isOpen(status) ? { client, isOnline: source === 'platform' } : [];
  });
  const byClient = Object.values(groupBy(held, ({ client }) => client.id)).flatMap(([first, ...more]) =>
    first && more.length > 0 ? `${first.client.fullName} has ${more.length + 1} places.` : [],
  );
  const online = held.flatMap(({ client, isOnline }) => (isOnline && client.email ? client : []));
  const byEmail = Object.entries(groupBy(online, 'email'))
    .filter(([, holders]) => new Set(holders).size > 1)
    .map(([email, holders]) => `${holders.length} places were booked online by ${email}.`);
  return [...byClient, ...byEmail];
}
