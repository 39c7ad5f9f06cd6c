import { screen, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { dayFromNow, londonTime } from '../support/days';
import { choose, control, pick, sees, seesNo, startWorking, tab, tap, type } from '../support/phone';

const PRINT = 'Print or save as PDF';

async function printed() {
  printAsync.mockClear();
  await tap(PRINT);
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  await waitFor(async () => expect(await control('button', PRINT)).toBeEnabled());
  return printAsync.mock.lastCall[0].html;
}

test('a tax is set, and a receipt and a statement are printed and shared', async () => {
  const { api, book } = await startWorking();
  await tab('Settings');
  await tap(/^Receipts and tax/);
  await type('Tax name', 'VAT');
  await type('Tax rate (%)', '7,7');
  await type('Payment instructions', 'By transfer');
  await tap('Save');
  await waitFor(async () => expect((await api.getPaymentSettings()).taxRate).toBe(7.7));
  await seesNo('On receipts');

  const appointmentId = (await book(londonTime(dayFromNow(-1), '10:00'))).id;
  await api.createPayment({ appointmentId, amountMinor: 1500, method: 'cash' });
  await tab('Dashboard');
  await tap(/New client: Zoë/);
  await tap(/Payments and packs/);
  await tap(/Today · Cash/);
  // As iOS answers when the dialog is closed.
  printAsync.mockRejectedValue(Object.assign(new Error('Not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  expect(await printed()).toMatch(/Receipt 1.*VAT at 7.7%/s);
  expect(screen.queryByText('Not complete')).toBeNull();
  printAsync.mockRejectedValue(new Error('No printer'));
  await printed();
  await sees('No printer');

  printToFileAsync.mockImplementation(async ({ html }) => files.set('made.pdf', html) && { uri: 'made.pdf' });
  await tap('Share as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('cache/Receipt 1.pdf', expect.anything()));
  expect([...files]).toEqual([['cache/Receipt 1.pdf', expect.stringContaining('Zoë Álvarez')]]);
  await tap('Back');
  await waitFor(() => expect(files.size).toBe(0));

  printAsync.mockResolvedValue();
  await tap('Statement');
  await sees('Zoë Álvarez cannot be emailed: this server sends no email.');
  await choose('Other dates');
  await pick(/^First day/, `${dayFromNow(0)}T12:00`);
  expect(await printed()).toMatch(/By transfer.*Opening balance.*£65.00.*£15.00.*£50.00/s);
});
