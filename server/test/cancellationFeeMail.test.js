import { expect, test } from 'vitest';
import { FRIDAY, startWithJo } from './support/clientMail';

async function start() {
  const practice = await startWithJo();
  const { api, bookJo, mailAt, mark } = practice;
  await api.updatePaymentSettings({ instructions: 'Pay to account 1234' });
  const visit = await bookJo(FRIDAY);
  await mailAt();
  const cancel = async (fields) => {
    await mark(visit, 'cancelled', { cancelledBy: 'client', ...fields });
    return (await mailAt())[0].text;
  };
  return { ...practice, visit, cancel };
}

test('the mail about a cancellation with a fee says what is left to pay, and how', async () => {
  const { api, visit, cancel } = await start();
  await api.createPayment({ appointmentId: visit.id, amountMinor: 500, method: 'cash' });
  expect(await cancel({ chargeMinor: 2500 })).toMatch(/£20.00 is owed as a cancellation fee.*account 1234/s);
});

test('a cancellation that uses a pack says so, and asks for no payment', async () => {
  const { api, jo, cancel } = await start();
  const pack = await api.createPack({ clientId: jo.id, name: 'Five', visits: 5, priceMinor: 30_000 });
  const text = await cancel({ packId: pack.id });
  expect(text).toContain('This uses one visit of your pack.');
  expect(text).not.toMatch(/owed|(?<![\w-])1234(?![\w-])/);
});

test('a cancellation without a fee says nothing of money', async () => {
  const { cancel } = await start();
  expect(await cancel()).not.toMatch(/owed|pack|(?<![\w-])1234(?![\w-])/);
});

test('a client whose visit went to another does not hear of the other’s fee', async () => {
  const { client, visit, edit, mark, mailAt } = await start();
  await edit(visit, { clientId: client.id });
  await mark(visit, 'cancelled', { chargeMinor: 2500 });
  const [{ text }] = await mailAt();
  expect(text).toContain('Your booking is cancelled');
  expect(text).not.toMatch(/owed|(?<![\w-])1234(?![\w-])/);
});
