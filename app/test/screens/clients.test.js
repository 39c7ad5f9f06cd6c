import { screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { ONLINE } from '../../../server/test/support/apiClient';
import { dayFromNow, londonTime } from '../support/days';
import { control, sees, startWorking, tab, tap, type } from '../support/phone';

test('a likely duplicate is merged from Needs you, and the joint record is printed', async () => {
  const { api, bookOnline } = await startWorking(ONLINE);
  const joanne = await api.createClient({
    fullName: 'Joanne Smith',
    email: 'jo@example.com',
    alert: 'Latex',
  });
  await bookOnline(londonTime(dayFromNow(2), '10:00'), { fullName: 'Jo Smith', email: joanne.email });
  await tap('Merge: Jo Smith');
  await sees('Kept in a note');
  await tap('Merge');
  await sees(/Name: Jo Smith/);
  await tap('Print, merge or archive');
  await tap('Print record');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.lastCall[0].html).toMatch(/Record of Joanne Smith.*Alert: Latex.*Deep tissue/s);
});

test('a client is added with an alert, archived, brought back and deleted', async () => {
  const { api } = await startWorking();
  await tab('Clients');
  await tap('New client');
  await type('Full name', 'Theo Lind');
  expect(screen.queryByLabelText('Alert')).toBeNull();
  await tap('Alert, address, emergency contact');
  await type('Alert', 'Nut allergy');
  await tap('Save');
  await tap('Print, merge or archive');
  await tap('Archive');
  await control('button', 'Bring back now');
  expect((await api.listClients()).items[1]).toMatchObject({ alert: 'Nut allergy', archived: true });
  await tap('Bring back now');
  await tap('Edit');
  await tap('Delete client');
  await control('button', 'Archive instead');
  await tap('Delete');
  await control('tab', 'Clients');
  await waitFor(async () => expect((await api.listClients()).items).toHaveLength(1));
});
