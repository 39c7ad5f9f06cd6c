import iconv from 'iconv-lite';
import { expect } from 'vitest';
import { csv, importingInto } from '../server/test/support/importing';
import { filesOf, practiceToMove } from '../server/test/support/largeFiles';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { chooseFile } from './support/importScreens';
import { interceptNext, loseReply } from './support/network';

const LIST = csv(
  'Name,Mobile,Email,Shoe size',
  'Mara Lind,07700 900001,lind@example.com,5',
  'Theo Lind,,lind@,',
  ',,,9',
);

async function openImport(startWorking, options) {
  const product = await startWorking(options);
  await product.user.page.goto('/settings/import');
  return { ...product, ...importingInto(product.api) };
}

test('a first list takes five taps from the empty Clients screen, and accounts for every row', async ({
  startWorking,
}) => {
  const { user, api, client } = await startWorking();
  await api.deleteClient(client);
  await user.tab('Clients');
  user.taps = 0;
  await user.tap(/^Import/);
  await chooseFile(user, 'clients', LIST);
  for (const words of [
    'lind@example.com',
    'Row 3: Theo Lind · lind@',
    'This row names nobody.',
    'not imported: Shoe size',
  ])
    await user.sees(words);
  expect((await api.listClients()).items).toEqual([]);
  await user.tap('Import 2 clients');
  await user.tap('Done');
  await user.control('button', /Theo Lind/).waitFor();
  expect(user.taps).toBe(5);

  await user.page.goto('/settings/import');
  await chooseFile(user, 'clients', LIST);
  await user.sees('this file has nothing new.');
  await user.tap('Choose another file');
  await user.tap('Undo: 2 clients');
  await user.tap('Undo import');
  await user.sees(/Undone/);
  expect((await api.listClients()).items).toEqual([]);
});

test('a diary asks whose and which dates, names a clash, and leaves reminders to Needs you', async ({
  startWorking,
}) => {
  const { user, api, book, visits } = await openImport(startWorking);
  await book(monday('10:00'));
  const rows = ['Ada,10/06/2030,10:30,Maya', 'Bo,11/06/2030,10:30,Maya', 'Cy,11/06/2030,10:30,Sam'];
  await chooseFile(user, 'appointments', csv('Client,Date,Time,Staff', ...rows));
  await user.tap(/^Maya/);
  await user.tap(/^10 June/);
  await user.sees('Row 2: Ada · 2030-06-10 10:30');
  await user.tap('Import 1 appointment');
  await user.sees('Send reminders for imported visits?');
  expect((await visits()).at(-1)).toMatchObject({ name: 'Bo', startsAt: '2030-06-11T09:30:00.000Z' });

  await user.page.goto('/');
  await user.tap('Send reminders');
  await user.seesNo('Send reminders for imported visits?');
  expect((await api.sync()).changes.imports).toMatchObject([{ reminders: true }]);
});

test('a newer diary shows its changes above its status words, and asks about a couple’s visit', async ({
  startWorking,
}) => {
  const { user, api, importVisits } = await openImport(startWorking);
  const diary = (...rows) => csv('Booking ID,Client,Start,Service,Status', ...rows);
  await importVisits(diary('1,Ada,2030-06-12 10:00,Reiki,Confirmed'));
  const couple = ['2,Bo', '3,Cy'].map((who) => `${who},2030-06-20 10:00,Duo,Confirmed`);
  await chooseFile(user, 'appointments', diary('1,Ada,2030-06-19 10:00,Reiki,Confirmed', ...couple));
  await user.sees('Class or one to one?');
  const topOf = async (words) => (await user.page.getByText(words).boundingBox()).y;
  expect(await topOf('Time: 12 Jun 2030, 10:00 → 19 Jun 2030, 10:00')).toBeLessThan(
    await topOf('What each status becomes'),
  );
  await user.tap('Import 2 appointments, update 1');
  await user.tap('Done');
  expect((await api.listServices()).items.map(({ name }) => name)).toContain('Duo (group)');
});

test('columns and the encoding can be changed, and a file that cannot be read says why', async ({
  startWorking,
}) => {
  const { user, clientNamed } = await openImport(startWorking);
  await chooseFile(user, 'clients', csv('%PDF-1.7'));
  await user.sees('This is a PDF.');
  await user.tap('Choose another file');

  await chooseFile(user, 'clients', iconv.encode('Kdo;Bolest\nJiří Dvořák;záda', 'windows-1250'));
  await user.sees('No row of headings was recognised.');
  await user.tap(/^Encoding/);
  await user.tap('Central European');
  await user.sees('Such as “Jiří Dvořák”');
  await user.tap('Bolest: Not imported');
  await user.tap('Note');
  await user.tap('Use these columns');
  await user.tap('Import 1 client');
  await user.control('button', 'Done').waitFor();
  expect((await clientNamed('Jiří Dvořák')).notes).toBe('Bolest: záda');
});

test('a lost reply still ends in the result, and a lost upload can be tried again', async ({
  startWorking,
}) => {
  const { user, names } = await openImport(startWorking);
  await chooseFile(user, 'clients', LIST);
  await interceptNext(user, '**/api/imports?*', (route) => route.abort());
  await user.tap('Import 2 clients');
  await user.sees('may or may not have begun');
  await loseReply(user, '/imports?*');
  await user.tap('Import 2 clients');
  await user.sees('This row names nobody.');
  await user.control('button', 'Done').waitFor();
  expect(await names()).toEqual(['Mara Lind', 'Theo Lind', 'Zoë Álvarez']);
});

test('a long import shows its progress, and goes on when the screen is left', async ({ startWorking }) => {
  const { user, server, clock } = await openImport(startWorking, { profile: { timeZone: 'UTC' } });
  const { appointments } = filesOf(practiceToMove({ clients: 100, appointments: 2500 }, clock.now));
  await chooseFile(user, 'appointments', appointments);
  await user.control('button', 'Import 2500 appointments').waitFor();

  // The import is held after its first batches, which are the only steps that give no result.
  const { heavyWork } = server.context;
  const step = heavyWork.step.bind(heavyWork);
  let [steps, goOn] = [0];
  const held = new Promise((resolve) => (goOn = resolve));
  heavyWork.step = async (...args) => {
    const result = await step(...args);
    if (result === undefined && ++steps === 20) await held;
    return result;
  };
  await user.tap('Import 2500 appointments');
  await user.sees(/Importing… [34]\d%/);
  await user.tap('Back');
  await user.control('progressbar', 'Imported').waitFor();
  goOn();
  await user.control('button', 'Undo: 2500 appointments').waitFor();
});
