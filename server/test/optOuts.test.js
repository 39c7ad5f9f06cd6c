import Sqlite from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PASSWORD } from './support/apiClient';
import { FRIDAY, headlines, linkIn, startWithJo, TUESDAY, WEDNESDAY } from './support/clientMail';
import { csv, importingInto } from './support/importing';
import { everyRow, SQLITE, startServer, temporaryFolder } from './support/testServer';

/** Whoever reads jo@example.com has stopped the mail. */
async function startStopped() {
  const practice = await startWithJo();
  const { api, server, bookJo, mailAt } = practice;
  const visit = await bookJo(WEDNESDAY);
  const url = `/book/manage/${linkIn((await mailAt())[0]).manageToken}/emails`;
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const choose = (messages) => server.inject({ method: 'POST', url, headers, body: `messages=${messages}` });
  await choose('off');
  const areOn = (...some) => Promise.all(some.map(async ({ id }) => (await api.getClient({ id })).messages));
  return { ...practice, visit, choose, areOn };
}

test.each([{}, { messages: false }])(
  'a stranger’s opt-out stays with their address when the record is corrected with %j',
  async (echoed) => {
    const { api, jo, bookJo, mailAt } = await startStopped();
    expect(await api.getClient(jo)).toMatchObject({ messages: false, optedOut: true });
    expect(await api.updateClient({ id: jo.id, email: 'joanna@example.com', ...echoed })).toMatchObject({
      messages: true,
      optedOut: false,
    });
    await bookJo(FRIDAY);
    expect((await mailAt()).map(({ to }) => to.text)).toEqual(['joanna@example.com']);

    expect(await api.updateClient({ id: jo.id, email: 'Jo@Example.com', messages: true })).toMatchObject({
      messages: false,
    });
    await bookJo('2030-06-13T09:00:00Z');
    expect([await mailAt(), await mailAt(TUESDAY)]).toEqual([[], []]);
  },
);

test('it holds for a whole family and for a new online booking, until the address or the practitioner takes it back', async () => {
  const { api, jo, book, bookOnline, mailAt, choose, areOn } = await startStopped();
  const child = await api.createClient({ fullName: 'Kit Smith', email: 'jo@example.com' });
  await book(TUESDAY, { clientId: child.id });
  await bookOnline(FRIDAY, { fullName: 'Someone Else', email: 'jo@example.com' });
  expect([await mailAt(), await areOn(jo, child)]).toEqual([[], [false, false]]);
  await choose('on');
  expect(await areOn(jo, child)).toEqual([true, true]);
  await choose('off');
  await api.updateClient({ id: child.id, messages: true });
  expect(await areOn(jo, child)).toEqual([true, true]);
});

test('the practitioner’s switch is for one client, at any address', async () => {
  const { api, jo } = await startWithJo();
  const child = await api.createClient({ fullName: 'Kit Smith', email: 'jo@example.com' });
  await api.updateClient({ id: child.id, messages: false });
  expect(await api.updateClient({ id: child.id, email: 'kit@example.com' })).toMatchObject({
    messages: false,
    optedOut: false,
  });
  expect((await api.getClient(jo)).messages).toBe(true);
});

test.each([
  ['joanna@example.com', ['Your booking has moved']],
  [null, []],
])('after a merge into a client whose email is %s, the address that remains decides', async (email, sent) => {
  const { api, jo, visit, edit, mailAt } = await startStopped();
  const { id: intoId } = await api.createClient({ fullName: 'Joanna Smith', email });
  expect(await api.mergeClient({ id: jo.id, intoId })).toMatchObject({ messages: !!email, optedOut: !email });
  await edit(visit, { startsAt: FRIDAY });
  expect(headlines(await mailAt())).toEqual(sent);
});

test('it outlives the client without their address, and holds for an import', async () => {
  const { api, db, jo, visit, mark } = await startStopped();
  await mark(visit, 'cancelled');
  await api.deleteClient(jo);
  expect(JSON.stringify(await everyRow(db))).not.toContain('jo@example.com');
  await importingInto(api).importClients(
    csv('Name,Email', 'Jo Smith,jo@example.com', 'Theo Lind,theo@example.com'),
  );
  const { items } = await api.listClients();
  expect(Object.fromEntries(items.map(({ fullName, messages }) => [fullName, messages]))).toEqual({
    'Jo Smith': false,
    'Theo Lind': true,
    'Zoë Álvarez': true,
  });
});

test('an opt-out of 0.3.0 goes to its address, and the upgrade starts and stops nobody’s mail', async () => {
  const DATA_DIR = temporaryFolder();
  const file = join(DATA_DIR, 'practice.sqlite');
  copyFileSync(join(import.meta.dirname, 'fixtures', '0.3.0.sqlite'), file);
  // The first was mailed a link, the second shares an address with "Zoë mover", and the third was never mailed.
  new Sqlite(file)
    .exec(
      `update clients set messages = 0 where "fullName" in ('Former name', 'Zoë visitor') or email = 'payer@example.com'`,
    )
    .close();
  const { anonymous } = await startServer({ env: { DATA_DIR, ...SQLITE } });
  const api = anonymous.as(await anonymous.login({ email: 'maya@example.com', password: PASSWORD }));
  const clients = (await api.listClients()).items.filter(({ email }) => email);
  const byName = Object.fromEntries(clients.map((client) => [client.fullName, client]));
  expect(byName).toMatchObject({
    'Former name': { messages: false, optedOut: true },
    'Zoë visitor': { messages: false, optedOut: false },
    'Zoë mover': { messages: true },
    'Zoë payer': { messages: false, optedOut: false },
  });
  const { id } = byName['Former name'];
  expect((await api.updateClient({ id, email: 'right@example.com' })).messages).toBe(true);
  expect((await api.updateClient({ id, email: 'former@example.com' })).messages).toBe(false);
});
