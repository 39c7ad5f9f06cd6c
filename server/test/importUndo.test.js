import { expect, test } from 'vitest';
import { erasuresIn } from '../src/hosting/backups/erasedRecords';
import { linkIn } from './support/clientMail';
import { csv, startImporting } from './support/importing';
import { filesOf, practiceToMove } from './support/largeFiles';
import { setRecordCount } from './support/recordCounts';
import { copyAfter } from './support/syncedCopy';
import { everyRow, monday, toClients } from './support/testServer';

const withoutStamps = ({ clients, appointments, classes, services, progressNotes }) =>
  [clients, appointments, classes, services, progressNotes].map((records = {}) =>
    Object.values(records).map(({ stamp: _stamp, ...record }) => record),
  );
const recordsOf = async (api) => withoutStamps(copyAfter(await api.syncPages()));

test('undoing leaves the practice as it was, on devices too, and the file can be imported again', async () => {
  const { api, importVisits } = await startImporting();
  const [before, pages] = [await recordsOf(api), await api.syncPages()];
  const file = csv(
    'Client,Email,Start,Service,Notes',
    'Zoë Álvarez,,2030-06-03 10:00,Deep tissue,',
    `Ada,ada@,2030-06-11 10:00,Yoga,${'long '.repeat(500)}`,
    'Bo,,2030-06-11 10:00,Yoga,',
  );
  const report = await importVisits(file);
  pages.push(...(await api.syncPages(pages.at(-1).cursor)));
  expect(await api.undoImport(report)).toEqual({ status: 204 });
  expect(await api.getImport(report)).toMatchObject({ state: 'undone', kept: 0 });
  expect(await recordsOf(api)).toEqual(before);
  expect(withoutStamps(copyAfter([...pages, ...(await api.syncPages(pages.at(-1).cursor))]))).toEqual(before);
  expect(await api.undoImport(report)).toEqual({ status: 204 });
  expect((await importVisits(file)).added).toBe(3);
});

test('a client who has been used since is spared, with their imported note', async () => {
  const { api, book, client, importClients, clientNamed, names } = await startImporting();
  const uses = {
    Edited: ({ id }) => api.updateClient({ id, alert: 'Latex' }),
    Booked: ({ id }) => book(monday('10:00'), { clientId: id }),
    Noted: ({ id }) => api.createNote({ clientId: id, body: 'Better' }),
    Corrected: async ({ id }) =>
      api.updateNote({ id: (await api.listNotes({ clientId: id })).items[0].id, body: 'Hip' }),
    Packed: ({ id }) => api.createPack({ clientId: id, name: 'Five', visits: 5, priceMinor: 0 }),
    Merged: ({ id }) => api.mergeClient({ id: client.id, intoId: id }),
  };
  const report = await importClients(
    csv('Name,Notes', ...['Unused', ...Object.keys(uses)].map((name) => `${name},Knee`)),
  );
  for (const [name, use] of Object.entries(uses).toReversed())
    expect((await use(await clientNamed(name))).code, name).toBeUndefined();
  await api.undoImport(report);
  expect(await names()).toEqual(Object.keys(uses).sort());
  expect(await api.getImport(report)).toMatchObject({ kept: 6 });
  expect((await clientNamed('Booked')).notes).toBe('Knee');
});

test('a visit that has been used since is spared, with its client, service and class', async () => {
  const { api, book, importVisits, visits, names } = await startImporting();
  const uses = {
    Moved: ({ id }) => api.updateAppointment({ id, version: 1, startsAt: monday('16:00') }),
    Noted: ({ id, clientId }) => api.createNote({ clientId, appointmentId: id, body: 'Better' }),
    Paid: ({ id }) => api.createPayment({ appointmentId: id, amountMinor: 100, method: 'cash' }),
    Unused: async () => ({}),
  };
  const alone = Object.keys(uses).map((name, index) => `${name},2030-06-1${index + 1} 10:00,${name} service`);
  const report = await importVisits(
    csv(
      'Client,Start,Service',
      ...alone,
      'Ada,2030-06-20 10:00,Yoga',
      'Bo,2030-06-20 10:00,Yoga',
      'Cy,2030-06-21 10:00,Yoga',
    ),
    { classes: 'yoga' },
  );
  const imported = await visits();
  for (const visit of imported.slice(0, 4)) expect((await uses[visit.name](visit)).code).toBeUndefined();
  await book(imported[6].startsAt, { serviceId: imported[6].serviceId });

  await api.undoImport(report);
  expect((await visits()).map(({ name }) => name)).toEqual(['Moved', 'Noted', 'Paid', 'Zoë Álvarez']);
  expect(await names()).toEqual(['Moved', 'Noted', 'Paid', 'Zoë Álvarez']);
  expect((await api.listClasses()).items).toMatchObject([{ id: imported[6].classId }]);
  const services = (await api.listServices()).items.map(({ name }) => name).sort();
  expect(services).toEqual(['Deep tissue', 'Moved service', 'Noted service', 'Paid service', 'Yoga']);
});

test('clients whom a later diary uses go once that is undone too', async () => {
  const { api, importClients, importVisits, names } = await startImporting();
  const list = await importClients(csv('Name', 'Ada', 'Bo'));
  const diary = await importVisits(csv('Client,Start', 'Ada,2030-05-01 10:00'));
  await api.undoImport(list);
  expect(await names()).toEqual(['Ada', 'Zoë Álvarez']);
  for (const each of [diary, list]) await api.undoImport(each);
  expect(await names()).toEqual(['Zoë Álvarez']);
});

test('an email that an undo takes back ends the links that were mailed to it', async () => {
  const { api, anonymous, book, newMail, importClients, clientNamed } = await startImporting();
  await importClients(csv('Name', 'Ada'));
  const wrongList = await importClients(csv('Name,Email', 'Ada,stranger@example.com'));
  await book(monday('15:00'), { clientId: (await clientNamed('Ada')).id });
  const link = linkIn(toClients(await newMail())[0]);
  expect((await anonymous.getBooking(link)).status).toBe('confirmed');
  await api.undoImport(wrongList);
  expect([(await clientNamed('Ada')).email, (await anonymous.getBooking(link)).status]).toEqual([null, 404]);
});

test('what an undo deletes is no erasure for a restore to repeat, but a deleted client is', async () => {
  const { api, db, importClients, clientNamed } = await startImporting();
  const report = await importClients(csv('Name,Notes', 'Ada,Knee', 'Bo,'));
  const { id } = await clientNamed('Bo');
  await api.deleteClient({ id });
  await api.undoImport(report);
  const erased = [];
  for await (const batch of erasuresIn(db)) erased.push(...batch);
  expect(erased).toMatchObject([{ resource: 'clients', id }]);
});

test('an import that fails in a later batch is undone, and its id can be tried again', async () => {
  const { api, db, clock, importVisits } = await startImporting({ profile: { timeZone: 'UTC' } });
  const before = await recordsOf(api);
  const { appointments: file } = filesOf(practiceToMove({ clients: 400, appointments: 600 }, clock.now));
  const id = crypto.randomUUID();
  await setRecordCount(db, 'clients', 100_000 - 300);
  expect(await importVisits(file, { id })).toMatchObject({
    status: 413,
    message: expect.stringContaining('100,000 clients'),
  });
  expect(await api.getImport({ id })).toMatchObject({ state: 'failed', kept: 0 });
  expect(await recordsOf(api)).toEqual(before);
  expect((await everyRow(db)).appointments).toEqual([]);
  await setRecordCount(db, 'clients', 1);
  expect(await importVisits(file, { id })).toMatchObject({ state: 'done', added: 600 });
});

test('a client who is merged or deleted between two batches does not fail the import', async () => {
  const { api, server, clock, importClients, importVisits, clientNamed, visits } = await startImporting({
    profile: { timeZone: 'UTC' },
  });
  const practice = practiceToMove({ clients: 3, appointments: 300 }, clock.now - 100 * 86_400_000);
  const files = filesOf(practice);
  await importClients(files.clients);
  const [first, second, third] = await Promise.all(
    practice.clients.map(({ fullName }) => clientNamed(fullName)),
  );
  const { heavyWork } = server.context;
  const step = heavyWork.step.bind(heavyWork);
  let steps = 0;
  heavyWork.step = async (...args) => {
    if (++steps === 5) {
      await api.mergeClient({ id: first.id, intoId: second.id });
      await api.deleteClient(third);
    }
    return step(...args);
  };
  const { added, skippedCount } = await importVisits(files.appointments);
  expect([added + skippedCount, skippedCount > 0]).toEqual([300, true]);
  expect((await visits()).filter(({ clientId }) => clientId === second.id)).toHaveLength(200);
  expect((await api.getClient(second)).visitCount).toBe(200);
});

test.each([
  ['merged away', (imported, own) => ({ id: imported.id, intoId: own.id })],
  ['merged into', (imported, own) => ({ id: own.id, intoId: imported.id })],
])('the visits of a client who has since been %s are spared', async (_, mergeOf) => {
  const { api, client, importVisits, clientNamed, visits } = await startImporting();
  const rows = ['Zoe A,2030-06-03 10:00', 'Zoe A,2030-06-12 10:00', 'Bo,2030-06-13 10:00'];
  const report = await importVisits(csv('Client,Start', ...rows));
  const merge = mergeOf(await clientNamed('Zoe A'), client);
  await api.mergeClient(merge);
  await api.undoImport(report);
  expect((await visits()).map(({ clientId }) => clientId)).toEqual([merge.intoId, merge.intoId]);
});

test('a record of any kind that was only edited is spared', async () => {
  const { api, importClients, importVisits, clientNamed, visits, names } = await startImporting();
  const list = await importClients(csv('Name,Notes', 'Ada,', 'Bo,Knee'));
  const diary = await importVisits(
    csv('Client,Start,Service', 'Zoë Álvarez,2030-06-12 10:00,Deep tissue', 'Cy,2030-06-13 10:00,Reiki'),
  );
  const [edited, { serviceId }] = await visits();
  const [note] = (await api.listNotes({ clientId: (await clientNamed('Bo')).id })).items;
  await api.updateAppointment({ id: edited.id, version: 1, practitionerNote: 'Side door' });
  await api.updateService({ id: serviceId, priceMinor: 100 });
  await api.updateClient({ id: (await clientNamed('Ada')).id, alert: 'Latex' });
  await api.updateNote({ id: note.id, body: 'Hip' });
  for (const each of [diary, list]) await api.undoImport(each);
  expect(await visits()).toMatchObject([{ id: edited.id }]);
  expect(await names()).toEqual(['Ada', 'Bo', 'Zoë Álvarez']);
  expect((await api.listServices()).items.map(({ id }) => id)).toContain(serviceId);
});
