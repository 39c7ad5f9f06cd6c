import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

test('a past visit shows its own note, and a coming one the latest', async ({ startWorking }) => {
  const { user, api, book, client } = await startWorking();
  const [past, coming] = [await book('2029-06-04T09:00:00Z'), await book(monday('14:00'))];
  await api.setAppointmentStatus({ id: past.id, version: 1, status: 'completed' });
  await api.createNote({
    clientId: client.id,
    appointmentId: past.id,
    body: 'Back then',
    createdAt: past.endsAt,
  });
  await api.createNote({ clientId: client.id, body: 'Lately' });
  for (const [{ id }, shown, hidden] of [
    [past, 'Back then', 'Lately'],
    [coming, 'Lately', 'Back then'],
  ]) {
    await user.page.goto(`/appointments/${id}`);
    await user.sees(shown);
    await user.seesNo(hidden);
  }
});

test('a late write-up is not called the latest beside an open visit’s own note', async ({ startWorking }) => {
  const { user, api, book, client } = await startWorking({ server: { now: monday('16:00') } });
  const [lastWeek, today] = [await book('2030-06-03T09:00:00Z'), await book(monday('14:00'))];
  await api.createNote({ clientId: client.id, appointmentId: lastWeek.id, body: 'Do not run' });
  await user.page.goto(`/appointments/${today.id}`);
  await user.sees('Latest progress note');
  await user.type('New note', 'Cleared to run');
  await user.tap('Add note');
  await user.sees('Previous progress note');
  await user.seesNo('Latest progress note');
});

test('a correction outlives the app’s closing, and still notices another device’s', async ({
  startWorking,
}) => {
  const { user, api, client } = await startWorking();
  const note = await api.createNote({ clientId: client.id, body: 'Left knee' });
  await user.page.goto(`/notes/${note.id}`);
  await user.type('Note', 'Right knee');
  await api.updateNote({ id: note.id, body: 'Left hip' });
  const reopened = await user.reopen();
  await reopened.tap(/^1 note not saved/);
  await reopened.tap('Finish correction');
  await reopened.tap('Save');
  await reopened.sees('Saved elsewhere: “Left hip”');
  await reopened.tap('Save');
  await reopened.sees('booked this week');
  await reopened.seesNo('not saved');
  expect((await api.getNote(note)).body).toBe('Right knee');
});

test('a pending note is corrected offline, and signing out then asks first', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  await user.page.context().setOffline(true);
  await user.tab('Settings');
  await user.sees('Offline');
  await user.tap('Sign out');
  await user.sees('Sign out while offline?');
  await user.tap('Stay signed in');

  await user.tab('Clients');
  await user.tap(/Zoë Álvarez/);
  await user.type('New note', 'Left knee');
  await user.tap('Add note');
  await user.tap('Edit pending note');
  await user.type('Note', 'Right knee');
  await user.tap('Save');
  await user.sees('Pending');
  await user.page.context().setOffline(false);
  await expect
    .poll(async () => (await api.listNotes({ clientId: client.id })).items)
    .toMatchObject([{ body: 'Right knee' }]);
});

test('a half-written note stays in view when its client is deleted elsewhere', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  await user.page.goto(`/clients/${client.id}`);
  await user.type('New note', 'Half a thou');
  await api.deleteClient(client);
  await user.sees('The client was deleted while you were writing it.');
  await user.sees('Half a thou');
});

test('the browser is asked to keep the notes, and a pending one is deleted offline', async ({
  startWorking,
}) => {
  const { user, api, client } = await startWorking();
  await user.page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToKeep = true)));
  await user.page.goto(`/clients/${client.id}`);
  await user.type('New note', 'Wrong client');
  expect(await user.page.evaluate(() => window.askedToKeep)).toBe(true);
  await user.page.context().setOffline(true);
  await user.tap('Add note');
  await user.tap('Edit pending note');
  await user.tap('Delete note');
  await user.tap('Delete');
  await user.seesNo('Wrong client');
  await user.type('New note', 'Right client');
  await user.tap('Add note');
  await user.page.context().setOffline(false);
  await expect
    .poll(async () => (await api.listNotes({ clientId: client.id })).items)
    .toMatchObject([{ body: 'Right client' }]);
});
