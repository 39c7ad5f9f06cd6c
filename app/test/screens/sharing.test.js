import { waitFor } from '@testing-library/react-native';
import { File, files } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { control, launch, sees, startWorking, tab, tap } from '../support/phone';

beforeEach(() => {
  files.clear();
  shareAsync.mockClear();
  printToFileAsync.mockImplementation(async ({ html }) => {
    files.set('cache/Print/made.pdf', html);
    return { uri: 'cache/Print/made.pdf' };
  });
});

async function openRecordOfRavi(timeZone) {
  const { api } = await startWorking({ profile: { timeZone } });
  await api.createClient({ fullName: 'Ravi s/o Kumar' });
  await tab('Clients');
  await tap(/^Ravi/);
  await tap('Print, merge or archive');
}

test.each([
  ['Asia/Singapore', { width: 595, height: 842 }],
  ['America/Toronto', { width: 612, height: 792 }],
])('in %s a record is shared on the local paper, under a name that a file can have', async (zone, paper) => {
  await openRecordOfRavi(zone);
  await tap('Share record as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(shareAsync.mock.lastCall[0]).toBe('cache/Record of Ravi s-o Kumar.pdf');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject(paper);
  await tap('Close');
  await waitFor(() => expect([...files.keys()]).toEqual([]));
});

test('a record that could not be shared does not stay in the cache', async () => {
  await openRecordOfRavi('Europe/London');
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left'));
  await tap('Share record as PDF');
  await sees('No space left');
  expect([...files.keys()]).toEqual([]);
});

test('a start deletes what a killed app left in the cache', async () => {
  const left = ['Print/1.pdf', 'DocumentPicker/2.xlsx', 'Record of Jo.pdf', 'notes.csv', '3.upload'];
  for (const name of [...left, 'font.ttf']) files.set(`cache/${name}`, 'content');
  launch();
  await control('button', 'Sign in');
  expect([...files.keys()]).toEqual(['cache/font.ttf']);
});
