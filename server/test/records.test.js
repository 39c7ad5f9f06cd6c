import { expect, test } from 'vitest';
import { monday, startPractice } from './support/testServer';

test('two clients may share an email, and a birth date is a plain date', async () => {
  const { api } = await startPractice();
  const mara = await api.createClient({
    fullName: 'Mara Lind',
    email: 'lind@example.com',
    birthDate: '1990-03-01',
  });
  await api.createClient({ fullName: 'Theo Lind', email: 'lind@example.com' });
  expect((await api.listClients()).items).toHaveLength(3);
  expect(await api.getClient(mara)).toMatchObject({ fullName: 'Mara Lind', birthDate: '1990-03-01' });
});

test('a client or note is not overwritten from an old version', async () => {
  const { api, client } = await startPractice();
  const note = await api.createNote({ clientId: client.id, body: 'First' });
  expect((await api.updateClient({ id: client.id, version: 1, preferences: 'Firm' })).phone).toBe(
    client.phone,
  );
  await api.updateNote({ id: note.id, version: 1, body: 'Second' });
  expect((await api.updateClient({ id: client.id, version: 1, preferences: 'Soft' })).code).toBe(
    'version_conflict',
  );
  expect((await api.updateNote({ id: note.id, version: 1, body: 'Third' })).code).toBe('version_conflict');
});

test('deleting a client waits for their upcoming visits, erases their notes and blanks their history', async () => {
  const { api, book, client } = await startPractice();
  const { id } = await book(monday('10:00'), { practitionerNote: 'Private' });
  const note = await api.createNote({ clientId: client.id, body: 'Private' });
  expect((await api.deleteClient(client)).code).toBe('has_upcoming');
  await api.setAppointmentStatus({ id, version: 1, status: 'cancelled', cancelReason: 'Private' });
  const { cursor } = await api.sync();
  await api.deleteClient(client);

  const { changes, deleted } = await api.sync({ cursor });
  expect(deleted).toEqual({
    clients: [client.id],
    progressNotes: [note.id],
    clientMails: [expect.any(String)],
  });
  expect(changes.appointments).toMatchObject([{ id, clientId: null }]);
  expect(JSON.stringify(await api.exportAccount())).not.toMatch(new RegExp(`Private|${client.id}`));
  expect((await api.createClient({ id: client.id, fullName: 'Again' })).fields).toHaveProperty('id');
});

test('a snapshot holds each client’s latest note however old, and the one before follows its deletion', async () => {
  const { api, client, clock } = await startPractice();
  const write = (body, createdAt) => api.createNote({ clientId: client.id, body, createdAt });
  await write('Older', '2020-01-01T10:00:00Z');
  const latest = await write('Latest', '2021-01-01T10:00:00Z');
  const { cursor, changes } = await api.sync();
  expect([changes.progressNotes, changes.clients[0].noteCount]).toMatchObject([[{ id: latest.id }], 2]);
  await api.deleteNote(latest);
  expect((await api.sync({ cursor })).changes).toMatchObject({
    progressNotes: [{ body: 'Older' }],
    clients: [{ noteCount: 1 }],
  });
  expect(Date.parse((await write('From a fast clock', '2031-01-01T10:00:00Z')).createdAt)).toBe(clock.now);
  expect((await api.listNotes({ clientId: client.id })).items.map(({ body }) => body)).toEqual([
    'From a fast clock',
    'Older',
  ]);
});

test('only a service that was never booked can be deleted', async () => {
  const { api, book, service } = await startPractice();
  await book(monday('10:00'));
  expect((await api.deleteService(service)).code).toBe('has_appointments');
  await api.deleteService(await api.createService({ name: 'Unused', durationMin: 30, priceMinor: 0 }));
  expect((await api.listServices()).items).toEqual([{ ...service, bookableOnline: false }]);
});

test('a new currency keeps services’ face value and leaves appointments alone', async () => {
  const { api, book } = await startPractice();
  const appointment = await book(monday('10:00'));
  for (const [currency, priceMinor] of [
    ['JPY', 65],
    ['KWD', 65000],
  ]) {
    await api.updatePractitioner({ currency });
    expect((await api.listServices()).items).toMatchObject([{ priceMinor }]);
  }
  expect(await api.getAppointment(appointment)).toMatchObject({ priceMinor: 6500, currency: 'GBP' });
});

test('time off removes slots, cancels nothing, and must end after it starts', async () => {
  const { api, book, service } = await startPractice();
  const appointment = await book(monday('10:00'));
  const { id } = await api.createTimeOff({
    startsAt: monday('09:00'),
    endsAt: monday('16:00'),
    reason: 'Course',
  });
  expect((await api.listSlots({ serviceId: service.id, date: '2030-06-10' })).items).toMatchObject([
    { startsAt: monday('16:00') },
  ]);
  expect((await api.getAppointment(appointment)).status).toBe('confirmed');
  expect((await api.updateTimeOff({ id, endsAt: monday('08:00') })).fields).toHaveProperty('endsAt');
  await api.updateTimeOff({ id, endsAt: monday('12:00') });
  expect((await api.listTimeOff()).items).toMatchObject([{ endsAt: monday('12:00'), reason: 'Course' }]);
});
