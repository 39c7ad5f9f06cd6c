import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { dayFromNow, sees, startWorking, tab, tap } from '../support/phone';

const mockFiles = new Map();
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  },
}));

async function chooseFile(kind, ...lines) {
  mockFiles.set('cache/export.csv', Uint8Array.from(Buffer.from(lines.join('\n'))));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/export.csv', name: 'export.csv' }] });
  await tap(`Choose a file of ${kind}`);
}

test('a list and a diary are imported from the system’s picker, and one is undone', async () => {
  const { api } = await startWorking();
  await tab('Settings');
  await tap(/^Import/);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap('Choose a file of appointments');

  await chooseFile('clients', 'Name;Date of birth', 'Chloé Moreau;03/04/1990');
  await tap(/Day first/);
  await sees(/Born 3 Apr 1990/);
  expect(mockFiles.size).toBe(0);
  await tap('Import 1 client');
  await tap('Import another file');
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
