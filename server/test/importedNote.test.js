import { expect, test } from 'vitest';
import { csv, startImporting } from './support/importing';

test('an import’s notes do not displace the last real one', async () => {
  const { api, clientNamed, importClients, importVisits } = await startImporting();
  await importClients(csv('Name,Email,Notes', 'Ada Byrne,ada@example.com,Bad back'));
  const { id: clientId } = await clientNamed('Ada Byrne');
  await api.createNote({ clientId, body: 'Cleared to run', createdAt: '2029-01-01T10:00:00Z' });
  const visit = `Ada Byrne,ada@example.com,2030-05-01 10:00,60,Reiki,${'Sore knee. '.repeat(600)}`;
  await importVisits(csv('Client,Email,Start,Minutes,Service,Notes', visit));
  const { progressNotes } = (await api.sync()).changes;
  const bodiesOf = (wanted) => progressNotes.filter(({ kind }) => kind === wanted).map(({ body }) => body);
  expect(bodiesOf('written')).toEqual(['Cleared to run']);
  expect(bodiesOf('imported').join()).toContain('Bad back');
  expect(bodiesOf('imported').join()).toContain('Sore knee');
});
