import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, files } from 'expo-file-system';
import { dayFromNow } from '../support/days';
import { control, sees, startWorking, tab, tap } from '../support/phone';

async function chooseFile(kind, ...lines) {
  files.set('cache/export.csv', Uint8Array.from(Buffer.from(lines.join('\n'))));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/export.csv', name: 'export.csv' }] });
  await tap(`Choose a file of ${kind}`);
}

test('a list and a diary are imported from the system’s picker, and one is undone', async () => {
  const { api } = await startWorking();
  await tab('Settings');
  await tap(/^Import/);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Choose a file of appointments');

  const upload = jest.spyOn(File.prototype, 'upload');
  await chooseFile('clients', 'Name;Date of birth;Insurer', 'Chloé Moreau;03/04/1990;AXA');
  await tap(/Day first/);
  await sees(/Born 3 Apr 1990/);
  await sees(/^Columns not imported: Insurer/);
  expect(files.size).toBe(0);
  await tap('Import 1 client');
  await tap('Import another file');
  // The system sent the file, for the preview and for the import.
  expect(new Set(upload.mock.calls.map(([url]) => new URL(url).pathname))).toEqual(
    new Set(['/api/imports/preview', '/api/imports']),
  );
  expect((await api.listClients()).items.at(-1)).toMatchObject({
    fullName: 'Chloé Moreau',
    birthDate: '1990-04-03',
  });

  await chooseFile('appointments', 'Client,Date,Time,Minutes', `Chloé Moreau,${dayFromNow(5)},10:00,45`);
  await tap('Import 1 appointment');
  await tap('Send reminders');
  await sees('Reminders are on for these visits');
  expect((await api.listAppointments()).items).toMatchObject([{ durationMin: 45 }]);
  await tap('Undo this import');
  await tap('Undo import');
  await sees('This import was undone.');
  await waitFor(async () => expect((await api.listAppointments()).items).toEqual([]));
});

test('a diary’s preview shows what each status becomes, and takes another choice', async () => {
  const { api } = await startWorking();
  await tab('Settings');
  await tap(/^Import/);
  const row = `Ada,${dayFromNow(-5)},10:00,"Not done, ill",gp@example.com`;
  await chooseFile('appointments', 'Client,Date,Time,Status,GP email', row);
  await sees(/may not be the client’s own: GP email/);
  await tap('“Not done, ill”: No-show');
  await tap(/^Cancelled/);
  await control('button', '“Not done, ill”: Cancelled');
  await tap('Import 1 appointment');
  await sees('Undo this import');
  expect((await api.listAppointments()).items).toMatchObject([{ status: 'cancelled' }]);
});
