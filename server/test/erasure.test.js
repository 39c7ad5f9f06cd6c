import { DAY_MS } from '@wellness/core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { writePractice } from '../src/base/runtime/writePractice';
import { notes } from '../src/notes/notes';
import { newPractice, PASSWORD } from './support/apiClient';
import { textUnder } from './support/restoring';
import { furnishPractice } from './support/routeExamples';
import { everyRow, monday, startPractice, startServer } from './support/testServer';

test('the export holds history that a snapshot leaves out', async () => {
  const { api, book, client } = await startPractice();
  const old = await book('2020-06-10T09:00:00Z');
  for (const year of [2020, 2021])
    await api.createNote({ clientId: client.id, body: `In ${year}`, createdAt: `${year}-06-10T10:00:00Z` });
  expect(await api.exportAccount()).toMatchObject({
    appointments: [old],
    progressNotes: [{ body: 'In 2020' }, { body: 'In 2021' }],
  });
});

test('an account that uses every feature closes its feed and forms at once, and leaves no record', async () => {
  const { server, anonymous, db, clock } = await startServer();
  const { api, email, examples } = await furnishPractice(anonymous, 'Mine');
  await api.undoImport(examples.undoImport);
  const statuses = async () => [
    (await anonymous.readCalendarFeed(examples.readCalendarFeed)).status,
    (await anonymous.getPublicForm(examples.getPublicForm)).status ?? 200,
  ];
  expect(await statuses()).toEqual([200, 200]);
  await api.deleteAccount({ email });
  expect(await statuses()).toEqual([404, 404]);
  clock.now += DAY_MS;
  await server.jobs.runAll();
  const filled = Object.entries(await everyRow(db)).filter(([, rows]) => rows.length > 0);
  expect(filled.map(([table]) => table).sort()).toEqual(['endedSignIns', 'formerSlugs']);
});

test('deleting an account closes it at once, and erases every trace within a day', async () => {
  const { api, anonymous, db, book, client, email, clock, newMail, practitioner, settings } =
    await startPractice();
  const neighbour = await newPractice(anonymous);
  const appointment = await book(monday('10:00'));
  await api.createNote({ clientId: client.id, body: 'Sciatica since spring' });
  await api.deleteTimeOff(await api.createTimeOff({ startsAt: monday('12:00'), endsAt: monday('13:00') }));

  expect((await api.deleteAccount({ email: neighbour.email })).fields).toHaveProperty('email');
  expect(await api.deleteAccount({ email })).toEqual({ status: 202 });
  expect((await api.sync()).status).toBe(401);
  expect((await anonymous.login({ email, password: PASSWORD })).status).toBe(401);
  expect(await db.selectFrom('appointments').select(['id', 'status']).execute()).toEqual([
    { id: appointment.id, status: 'cancelled' },
  ]);
  expect(await newMail()).toEqual([]);

  clock.now += DAY_MS;
  expect((await newMail()).map((mail) => [mail.to.text, mail.subject])).toEqual([
    [email, 'Your account has been erased'],
  ]);
  const left = JSON.stringify(await everyRow(db));
  for (const trace of [practitioner.id, email, client.id]) expect(left).not.toContain(trace);
  expect(left).toContain(neighbour.client.id);
  for (const name of readdirSync(settings.dataDir).filter((file) => file.includes('sqlite'))) {
    expect(readFileSync(join(settings.dataDir, name)).includes('Sciatica')).toBe(false);
  }
});

test('mail that was only written to files goes with its client, also from before a merge, and with the account', async () => {
  const { api, book, server, settings, email, clock } = await startPractice();
  const add = async (fullName, time) => {
    const client = await api.createClient({ fullName, email: `${fullName}@example.com` });
    const visit = await book(monday(time), { clientId: client.id });
    await server.jobs.runAll();
    return { id: client.id, visit };
  };
  const [jo, joanne] = [
    await add('josephine', '10:00'),
    await add('joanne', '11:00'),
    await add('theo', '12:00'),
  ];
  await api.mergeClient({ id: jo.id, intoId: joanne.id });
  await api.cancelAppointments({
    items: [jo.visit, joanne.visit].map(({ id, version }) => ({ id, version })),
  });
  await server.jobs.runAll();
  const recipients = () => new Set(textUnder(join(settings.dataDir, 'mail')).match(/\w+(?=@example\.com)/g));
  expect([...recipients()]).toEqual(expect.arrayContaining(['josephine', 'joanne', 'theo']));
  await api.deleteClient(joanne);
  expect(['josephine', 'joanne', 'theo'].filter((name) => recipients().has(name))).toEqual(['theo']);

  await api.deleteAccount({ email });
  await server.jobs.runAll();
  clock.now += DAY_MS;
  await server.jobs.runAll();
  expect(recipients()).not.toContain('theo');
});

test.each([499, 500])('a client with %i notes, which just fill a step, is erased whole', async (count) => {
  const { api, server, db, client, practitioner } = await startPractice();
  await writePractice({ context: server.context, practitionerId: practitioner.id }, async (write) => {
    for (let index = 0; index < count; index++)
      await notes.insert(write, {
        clientId: client.id,
        kind: 'details',
        body: 'Sciatica',
        createdAt: write.now,
      });
  });
  expect(await api.deleteClient(client)).toEqual({ status: 204 });
  expect(await everyRow(db)).toMatchObject({ clients: [], progressNotes: [] });
});
