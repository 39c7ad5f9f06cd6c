import { screen, waitFor } from '@testing-library/react-native';
import { newEmail } from '../../../server/test/support/apiClient';
import { mailTo } from '../support/mailing';
import { dayFromNow, londonTime } from '../support/days';
import { choose, sees, seesNo, startWorking, tab, tap, type } from '../support/phone';

async function startMailing(address) {
  const practice = await startWorking();
  await practice.api.updateClient({ id: practice.client.id, email: address });
  const [, code] = await mailTo(practice.email, /Your code is (\d+)/);
  await tap('Confirm email');
  await type(/^Code/, code);
  await tap('Confirm');
  await waitFor(() => expect(screen.queryByLabelText(/^Code/)).not.toBeOnTheScreen());
  await tap('Back');
  return practice;
}

test('a booking is mailed to its client, and its cancellation is kept quiet', async () => {
  const address = newEmail();
  const { api, book } = await startMailing(address);
  await book(londonTime(dayFromNow(3), '10:00'));
  await tap(/Booked: Zoë/);
  await sees('Confirmation sent');
  await mailTo(address, /Subject: Your booking is confirmed/);

  await tap('Cancel appointment');
  await tap('Email Zoë Álvarez', 'switch');
  await sees('No email is sent this time.');
  await tap(/^Yes, cancel it/);
  await sees('Cancelled by you');
  expect((await api.sync()).changes.clientMails).toMatchObject([{ about: 'confirmation' }]);
});

test('a refused mail reaches Needs you, and is sent again to the corrected address', async () => {
  const { api, book, client } = await startMailing('zoe@nowhere.example.com');
  await book(londonTime(dayFromNow(3), '10:00'));
  await sees('Confirmation not sent: Zoë Álvarez');
  const { email } = await api.updateClient({ id: client.id, email: newEmail() });
  await tap('Send again');
  await mailTo(email, /Subject: Your booking is confirmed/);
  await seesNo(/^Confirmation not sent/);
});

test('a receipt and a statement are mailed', async () => {
  const address = newEmail();
  const { api, book } = await startMailing(address);
  const { id } = await book(londonTime(dayFromNow(-1), '10:00'));
  await api.createPayment({ appointmentId: id, amountMinor: 1500, method: 'cash' });
  await tab('Clients');
  await tap(/^Zoë Álvarez/);
  await tap(/Payments and packs/);
  await tap(/Today · Cash/);
  await tap('Send by email');
  await sees('Receipt sent');
  await mailTo(address, /Subject: Receipt 1/);

  await tap('Back');
  await tap('Statement');
  await choose('All time');
  await tap('Send by email');
  await sees('Statement sent');
  await mailTo(address, /Subject: Your statement/);
});
