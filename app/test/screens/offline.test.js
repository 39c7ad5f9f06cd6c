import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { dayFromNow, londonTime } from '../support/days';
import { control, launch, pick, sees, startWorking, tab, tap, type } from '../support/phone';
import { setSignal } from '../support/signal';

const stored = (text) =>
  waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(text),
  );

function restart() {
  screen.unmount();
  launch();
}

test('after a cold start without signal the schedule shows, and "+" is disabled (acceptance 8)', async () => {
  const { book } = await startWorking();
  await stored((await book(londonTime(dayFromNow(2), '10:00'))).id);
  setSignal(false);
  restart();
  await tab('Schedule');
  await pick('Go to date', `${dayFromNow(2)}T12:00`);
  await control('button', /10:00 – 11:00/);
  await sees('Offline — showing saved data');
  expect(await control('button', 'New appointment')).toBeDisabled();
  setSignal(true);
  await waitFor(async () => expect(await control('button', 'New appointment')).toBeEnabled());
});

test('a start shows the Dashboard before the dormant clients are read, and all else once they are', async () => {
  const { api, book } = await startWorking();
  await api.createImport({ kind: 'clients', file: Buffer.from('Name\nTheo Dormant\n') });
  await stored((await book(londonTime(dayFromNow(-1), '10:00'))).id);
  screen.unmount();
  const read = AsyncStorage.multiGet.getMockImplementation();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  AsyncStorage.multiGet.mockImplementation(async (keys) => {
    const entries = await read(keys);
    if (JSON.stringify(entries).includes('Theo Dormant')) await released;
    return entries;
  });
  launch();

  await tap(/^Complete: Zoë/);
  await tab('Clients');
  await screen.findByLabelText('Loading');
  expect(screen.queryByText('Finish this visit', { includeHiddenElements: true })).toBeNull();
  release();
  await screen.findByText('Theo Dormant', { includeHiddenElements: true });
  await screen.findByText('Finish this visit', { includeHiddenElements: true });
});

test('a draft and a pending note both survive a restart, and the note arrives once', async () => {
  const { api, client } = await startWorking();
  await stored(client.id);
  setSignal(false);
  await tap(/New client: Zoë/);
  await type('New note', 'Written on the stairs');
  await tap('Add note');
  await sees('Pending');
  await type('New note', 'Half a thou');
  await stored('Half a thou');

  restart();
  await tap(/New client: Zoë/);
  await sees('Written on the stairs');
  await screen.findByDisplayValue('Half a thou');
  setSignal(true);
  await control('button', 'Edit note');
  expect((await api.listNotes({ clientId: client.id })).items).toMatchObject([
    { body: 'Written on the stairs' },
  ]);
});
