import { PAYMENT_SETTINGS } from '../../server/test/support/documents';
import { LONG_NAME } from './everyScreen';

export async function furnishReceiptScreens({ api, book, client, db }) {
  const email = 'maximiliana.featherstonehaugh.the.second@example.com';
  await api.updateClient({ id: client.id, fullName: LONG_NAME, email });
  await api.updatePaymentSettings(PAYMENT_SETTINGS);
  const appointmentId = (await book('2030-06-04T09:00:00Z')).id;
  const payment = await api.createPayment({ appointmentId, amountMinor: 1500, method: 'cash' });
  await api.mailReceipt({ paymentId: payment.id });
  await api.mailStatement({ clientId: client.id, from: '2030-01-01' });
  // No request makes a mail fail on a server without SMTP.
  await db.updateTable('clientMails').set({ status: 'failed', reason: 'address_refused' }).execute();
  const statement = `/clients/${client.id}/statement`;
  return [
    ['receipts and tax', '/settings/payments'],
    ['first day of the tax year', '/settings/payments', [/^Tax year starts on/]],
    ['statement', statement],
    ['statement of other dates', statement, ['Other dates', 'radio']],
    ['mailed receipt', `/payments/${payment.id}`],
    ['documents not sent', '/'],
  ];
}
