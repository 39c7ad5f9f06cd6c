import type { Parsed } from '@wellness/core';
import { recordActivity } from '../activity/store';
import type { ClientRow } from '../database/tables';
import type { Write } from '../sync/writePractice';
import { clients } from './store';

export async function addClient(
  write: Write,
  { id, ...fields }: Parsed<'createClient', 'body'>,
): Promise<ClientRow> {
  const client = await clients.insert(
    write,
    {
      phone: null,
      email: null,
      birthDate: null,
      preferences: null,
      ...fields,
      lastVisitAt: null,
      noteCount: 0,
      platformClientId: write.actor === 'client' ? crypto.randomUUID() : null,
      version: 1,
      createdAt: write.now,
    },
    id,
  );
  await recordActivity(write, {
    kind: 'client_added',
    detail: null,
    clientId: client.id,
    appointmentId: null,
  });
  return client;
}
