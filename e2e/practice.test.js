import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

test('an archived service leaves the editor and stays in history (acceptance 10)', async ({
  startWorking,
}) => {
  const { user, book, api, client } = await startWorking();
  await api.createService({ name: 'Hot stones', durationMin: 90, priceMinor: 9000 });
  await book('2030-06-03T09:00:00Z');
  await user.tab('Services');
  await user.tap(/Deep tissue/);
  await user.tap('Archive service');
  await user.control('heading', 'Archived').waitFor();
  await user.catchesUp();
  await user.page.goto(`/clients/${client.id}`);
  await user.sees('Deep tissue');
  await user.tap('Book');
  expect(await user.control('radiogroup', 'Service').innerText()).toBe('Hot stones\n90 min · £90.00');

  await user.page.goto('/services');
  await user.tap(/Deep tissue/);
  await user.tap('Restore service');
  await user.tap(/Hot stones/);
  await user.tap('Delete service');
  await user.tap('Delete');
  await user.seesNo('Hot stones');
  await expect
    .poll(async () => (await api.listServices()).items)
    .toMatchObject([{ name: 'Deep tissue', archived: false }]);
});

test('a client is found, noted, corrected and deleted', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  await api.createClient({ fullName: 'Theo Lind' });
  await user.tab('Clients');
  await user.sees('Theo Lind');
  await user.type('Search by name or phone', '555 0143');
  await user.seesNo('Theo Lind');
  await user.tap(/Zoë Álvarez/);
  await user.type('New note', 'Left sholder easier');
  await user.tap('Add note');
  await user.tap('Edit note');
  await user.type('Note', 'Left shoulder easier');
  await user.tap('Save');
  await user.sees('Progress notes');
  expect((await api.listNotes({ clientId: client.id })).items).toMatchObject([
    { body: 'Left shoulder easier' },
  ]);

  await user.tap('Edit');
  await user.tap('Delete client');
  await user.sees('their details and 1 note');
  await user.tap('Delete');
  await user.sees('Nobody matches');
});

test('a correction outlives the deletion of its note on another device', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  const note = await api.createNote({ clientId: client.id, body: 'First try' });
  await user.tap(/New client: Zoë/);
  await user.tap('Edit note');
  await user.type('Note', 'Second try');
  const heard = user.page.waitForResponse(
    async (response) => response.url().includes('/sync') && (await response.json()).deleted?.progressNotes,
  );
  await api.deleteNote(note);
  await heard;
  await user.tap('Save');
  await user.sees('Progress notes');
  await expect
    .poll(async () => (await api.listNotes({ clientId: client.id })).items)
    .toMatchObject([{ body: 'Second try', createdAt: note.createdAt }]);
});

test('a birthday stays put across the date line, and a likely duplicate is pointed out', async ({
  startWorking,
}) => {
  const { user, signedIn, email, api } = await startWorking({ device: { timezoneId: 'Pacific/Auckland' } });
  await user.tab('Clients');
  await user.tap('New client');
  await user.type('Full name', 'Mara Lind');
  await user.type('Phone', '202 555 0143');
  await user.sees('Zoë Álvarez has the same');
  await user.type('Date of birth', '1990-03-01');
  await user.tap('Save');
  await user.sees('1 Mar 1990');

  const other = await signedIn(email);
  await other.tap(/New client: Mara Lind/);
  await other.tap('Edit');
  await other.type('Preferences', 'Firm pressure');
  await other.tap('Save');
  await other.sees('1 Mar 1990');
  expect((await api.listClients()).items).toContainEqual(
    expect.objectContaining({ birthDate: '1990-03-01', preferences: 'Firm pressure' }),
  );
});

test('split hours are copied to other days, and time off lists what it covers', async ({ startWorking }) => {
  const { user, api, book } = await startWorking({
    rules: [1, 2].map((weekday) => ({ weekday, startLocal: '09:00', endLocal: '12:00' })),
  });
  await book(monday('10:00'));
  await user.tab('Settings');
  await user.tap('Weekly hours');
  await user.tap('Add hours on Monday');
  await user.tap('Copy Monday to other days');
  await user.tap('Friday', 'switch');
  await user.tap('Copy hours');
  await user.tap('Save');
  await user.tap('Time off');
  const { rules } = await api.getAvailability();
  expect(rules.map((rule) => Object.values(rule).join(' '))).toEqual(
    [1, 2, 5].flatMap((day) => [`${day} 09:00 12:00`, `${day} 13:00 15:00`]),
  );

  await user.tap('New time off');
  await user.type('Last day', '2030-06-11');
  await user.sees('1 appointment in this time will stay booked');
  await user.tap('Save');
  await user.sees('10 Jun 2030 – 11 Jun 2030');
  expect((await api.listTimeOff()).items).toMatchObject([
    { startsAt: '2030-06-09T23:00:00.000Z', endsAt: '2030-06-11T23:00:00.000Z' },
  ]);
});

test('a new zone and currency are explained first, and yen have no decimals', async ({ startWorking }) => {
  const { user, book } = await startWorking();
  await book(monday('10:00'));
  await user.tab('Settings');
  await user.tap(/Time zone and currency/);
  for (const [field, search, option] of [
    [/^Time zone:/, 'tokyo', /Asia\/Tokyo/],
    [/^Currency:/, 'yen', /Yen/],
  ]) {
    await user.tap(field);
    await user.type('Search', search);
    await user.tap(option);
  }
  await user.sees(/keep their moment.*Prices are not converted/);
  await user.tap('Save');
  await user.tab('Services');
  await user.sees(/¥65$/);
  await user.tab('Dashboard');
  await user.sees('18:00 – 19:00');
});
