import { waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { takingsOf } from '../../../server/test/support/takings';
import { dayFromNow, londonTime } from '../support/days';
import { choose, control, pick, sees, startWorking, tab, tap } from '../support/phone';

async function shared(button) {
  shareAsync.mockClear();
  await tap(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  expect(options).toEqual({ mimeType: 'text/csv' });
  return { uri, text: Buffer.from(files.get(uri)).toString() };
}

test('Money follows a payment, and shares the rows behind a figure', async () => {
  const practice = await startWorking();
  const { visit, pay } = takingsOf(practice);
  const day = dayFromNow(-100);
  const past = await visit(londonTime(day, '10:00'));
  await pay(past, day, 4000, { tipMinor: 500 });
  await tap(/Income, balances and visits/);
  await choose('Range');
  await pick(/^First day/, `${day}T12:00`);
  await control('button', '£40.00');
  await control('img', /Chart of income by month/);
  await sees('£25.00 owed to you');

  await pay(past, day, 2500, { method: 'card' });
  await control('button', '£65.00');
  await tap('Received');
  await sees('£65.00 · 2 receipts');
  const { text } = await shared('Download as CSV');
  expect(text).toMatch(/^\uFEFFDate,Receipt/);
  expect(text).toContain('Cash,GBP,40.00,5.00');
});

test('Export shares each file with its mark, and leaves only the latest on the phone', async () => {
  const { book } = await startWorking();
  await book(londonTime(dayFromNow(1), '10:00'));
  await tab('Settings');
  await tap(/^Export/);
  const clients = await shared('Download clients');
  expect(clients).toEqual({
    uri: 'cache/clients.csv',
    text: expect.stringMatching(/^\uFEFFName,.*\r\nZoë Álvarez,/),
  });
  await shared('Download appointments');
  await tap('Download notes');
  await sees('There is nothing to list yet, so no file was saved.');
  expect([...files.keys()]).toEqual(['cache/appointments.csv']);
});
