import { waitFor } from '@testing-library/react-native';
import { dayFromNow, londonTime } from '../support/days';
import { choose, control, sees, seesNo, startWorking, tap, type } from '../support/phone';

test('a visit is noted, paid and booked again in one sheet, and partly refunded', async () => {
  const { api, book, client } = await startWorking();
  const yesterday = dayFromNow(-1);
  const { id } = await book(londonTime(yesterday, '10:00'));
  await tap(/^Complete: Zoë/);
  await type('Note', 'Shoulder easier');
  await choose('Cash');
  await type('Amount (GBP)', '70');
  await choose('A tip');
  await choose(/^2 weeks/);
  await tap('Complete visit');
  await seesNo('Finish this visit');
  expect((await api.listPayments()).items).toMatchObject([
    { appointmentId: id, amountMinor: 6500, tipMinor: 500, method: 'cash', paidOn: yesterday },
  ]);
  expect((await api.listAppointments()).items).toMatchObject([
    { status: 'completed' },
    { status: 'confirmed', startsAt: londonTime(dayFromNow(13), '10:00') },
  ]);
  await waitFor(async () => expect((await api.getClient(client)).noteCount).toBe(1));

  await tap(/^Completed: Zoë/);
  await tap('Refund');
  await type('Amount (GBP)', '15');
  await tap('Save refund');
  await sees('Paid £50.00');
});

test('a no-show uses a pack’s visit, and a register takes cash', async () => {
  const { api, book, client } = await startWorking();
  const pack = await api.createPack({ clientId: client.id, name: 'Five', visits: 3, priceMinor: 0 });
  const { id } = await book(londonTime(dayFromNow(-1), '10:00'));
  await tap(/Booked: Zoë/);
  await tap('Mark no-show');
  await choose('A pack’s visit');
  await tap('Yes, a no-show');
  await sees('Pack · 2 left');
  expect(await api.getAppointment({ id })).toMatchObject({ status: 'no_show', packId: pack.id });
  await tap('Back');

  const { id: serviceId } = await api.createService({
    name: 'Yoga',
    durationMin: 60,
    priceMinor: 1400,
    capacity: 8,
  });
  const { startsAt } = await api.createClass({ serviceId, startsAt: londonTime(dayFromNow(-1), '14:00') });
  await book(startsAt, { serviceId });
  await tap(/1 client not marked yet/);
  await tap('Take payments');
  await tap('Cash: Zoë Álvarez');
  await control('button', /^Undo “Cash”/);
  expect((await api.listPayments()).items).toMatchObject([{ amountMinor: 1400, method: 'cash' }]);
});
