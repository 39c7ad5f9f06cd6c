import { expect } from 'vitest';
import { ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { holdCall, loseReply } from './support/network';

const namesIn = async (api) => (await api.listClients()).items.map(({ fullName }) => fullName).sort();

/** Joanne Smith is on file, and has just booked online as Jo. */
async function bookTwice({ api, bookOnline }) {
  const joanne = await api.createClient({
    fullName: 'Joanne Smith',
    email: 'jo@example.com',
    alert: 'Latex',
  });
  const booking = await bookOnline(monday('11:00'), { fullName: 'Jo Smith', email: joanne.email });
  const jo = await api.getClient({ id: (await api.getAppointment(booking)).clientId });
  return { joanne, jo, preview: `/clients/${jo.id}/merge?intoId=${joanne.id}` };
}

test('an alert and a debt show on the next visit, and the client’s screen leads with it', async ({
  startWorking,
}) => {
  const { user, api, book } = await startWorking();
  const [old, missed] = [await book('2028-06-03T09:00:00Z'), await book('2028-06-04T09:00:00Z')];
  await api.setAppointmentStatus({ id: old.id, version: 1, status: 'completed', chargeMinor: 6500 });
  await api.setAppointmentStatus({ id: missed.id, version: 1, status: 'no_show' });
  await book(monday('09:00'));
  await user.tab('Clients');
  await user.tap(/Zoë Álvarez/);
  await user.sees('1 visit · 1 no-show · 0 late cancellations');
  await user.sees('Next: Today, 09:00');
  await user.tap('Edit');
  await user.type('Alert', 'Nut allergy');
  await user.type('Emergency contact', 'Sam, 07700 900456');
  await user.tap('Save');
  await user.sees('Sam, 07700 900456');
  await user.tap('Back');
  await user.control('button', /Zoë Álvarez.*Nut allergy/).waitFor();
  await user.tab('Dashboard');
  await user.control('button', /Next · Today.*Nut allergy/).waitFor();
});

test('a client is archived instead of deleted, is found by name, and returns when booked', async ({
  startWorking,
}) => {
  const { user, api, client } = await startWorking();
  await api.createClient({ fullName: 'Theo Lind' });
  await api.createPack({ clientId: client.id, name: 'Five', visits: 5, priceMinor: 30_000 });
  await user.tab('Clients');
  await user.tap(/Zoë Álvarez/);
  await user.tap('Edit');
  await user.tap('Delete client');
  await user.sees('They lose their packs');
  await user.sees('Owes £300.00. This is forgotten');
  await user.tap('Archive instead');
  await user.sees('Archived. They return');
  await user.tap('Back');
  await user.sees('Theo Lind');
  await user.seesNo('Zoë Álvarez');
  await user.choose('Archived');
  await user.sees('Zoë Álvarez');

  await user.page.goto('/appointments/new');
  await user.sees('Theo Lind');
  await user.seesNo('Zoë Álvarez');
  await user.type('Search by name or phone', 'zoe');
  await user.tap(/Zoë Álvarez.*Archived/);
  await user.choose(/Deep tissue/);
  await user.choose('10:00');
  await user.tap('Save');
  await expect.poll(async () => (await api.getClient(client)).archived).toBe(false);
});

test('an empty list offers the import', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  await api.deleteClient(client);
  await user.tab('Clients');
  await user.tap('Import from a file');
  await user.page.waitForURL('**/settings/import');
});

test('"Not the same" is remembered on every device', async ({ startWorking }) => {
  const practice = await startWorking(ONLINE);
  const { user, api, email, signedIn } = practice;
  const other = await signedIn(email);
  await bookTwice(practice);
  await other.sees('Same person? Jo Smith');
  await user.tap('Not the same: Jo Smith');
  await other.seesNo('Same person?');
  expect(await namesIn(api)).toHaveLength(3);
});

test('a merge is previewed either way round, and another device follows it', async ({ startWorking }) => {
  const practice = await startWorking(ONLINE);
  const { user, api, email, signedIn } = practice;
  const { joanne, jo } = await bookTwice(practice);
  const other = await signedIn(email);
  await other.page.goto(`/clients/${joanne.id}`);
  await other.sees('No visit is booked.');

  await user.tap('Merge: Jo Smith');
  await user.sees('Kept in a note');
  await user.choose(/^Jo Smith/);
  await user.tap('Merge');
  for (const device of [user, other]) {
    await device.sees('Next: Today, 11:00');
    await device.sees('Latex');
    await device.sees('Name: Joanne Smith');
  }
  expect(await api.getClient(jo)).toMatchObject({ alert: 'Latex', noteCount: 1 });
  await user.tap('Back');
  await user.sees('Needs you');
  await user.seesNo('Same person?');
});

test('a merge finds an archived record among others, and keeps the current one’s details', async ({
  startWorking,
}) => {
  const { user, api } = await startWorking();
  const john = await api.createClient({ fullName: 'John Reed', phone: '07700 900111' });
  const johnny = await api.createClient({ fullName: 'Johnny Reed', phone: '07700 900222' });
  await api.updateClient({ id: johnny.id, version: johnny.version, archived: true });
  await api.createClient({ fullName: 'John Other' });
  await user.catchesUp();
  await user.page.goto(`/clients/${john.id}/merge`);
  await user.type('Search by name or phone', 'John');
  await user.seesNo('Zoë Álvarez');
  await user.tap(/^Johnny Reed/);
  await user.tap('Merge');
  await user.sees('Progress notes');
  expect(await api.getClient(john)).toMatchObject({
    fullName: 'John Reed',
    phone: john.phone,
    archived: false,
  });
});

test('a merge whose answer is lost shows that it was made', async ({ startWorking }) => {
  const practice = await startWorking(ONLINE);
  const { user, api } = practice;
  const { jo, joanne, preview } = await bookTwice(practice);
  await user.page.goto(preview);
  await loseReply(user, `/clients/${jo.id}/merge`);
  await user.tap('Merge');
  await user.tap('Open client');
  await user.sees('Name: Jo Smith');
  expect((await api.getClient(joanne)).noteCount).toBe(1);
});

test('a merge waits for a new look if a record changed while it was on its way', async ({ startWorking }) => {
  const practice = await startWorking(ONLINE);
  const { user, api } = practice;
  const { jo, preview } = await bookTwice(practice);
  await user.page.goto(preview);
  const release = await holdCall(user, `/clients/${jo.id}/merge`);
  await user.tap('Merge');
  await api.updateClient({ id: jo.id, alert: 'Pregnant' });
  await release();
  await user.sees('changed elsewhere');
  await user.sees('Latex; Pregnant');
  await user.tap('Merge');
  await user.sees('Next: Today, 11:00');
  expect(await namesIn(api)).toEqual(['Joanne Smith', 'Zoë Álvarez']);
});

test('the preview warns of an email that only an online booking vouches for', async ({ startWorking }) => {
  const { user, client, bookOnline } = await startWorking(ONLINE);
  await bookOnline(monday('11:00'), { fullName: client.fullName, email: 'someone@example.com' });
  await user.tap(`Merge: ${client.fullName}`);
  await user.sees('someone@example.com was typed online');
});
