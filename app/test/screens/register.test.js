import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dayFromNow, londonTime } from '../support/days';
import { control, pick, startWorking, tab, tap } from '../support/phone';

async function openClassOn(date) {
  const { api, book } = await startWorking();
  const service = await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 1400, capacity: 12 });
  const startsAt = londonTime(date, '12:00');
  await api.createClass({ serviceId: service.id, startsAt, overrideAvailability: true });
  await book(startsAt, { serviceId: service.id });
  await tab('Schedule');
  await pick('Go to date', `${date}T12:00`);
  await tap(/Yoga/);
  return api;
}

test('a double tap takes a payment, and does not undo it', async () => {
  const api = await openClassOn(dayFromNow(-1));
  await tap('Take payments');
  let now = performance.now() + 1000;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => now);
  const tapAtOnePlace = (button) => fireEvent.press(button, { nativeEvent: { pageX: 300, pageY: 400 } });
  tapAtOnePlace(await control('button', /^Cash: Zoë/));
  const undo = await control('button', /^Undo/);
  now += 200;
  tapAtOnePlace(undo);
  expect(undo).not.toBeBusy();
  expect((await api.listPayments()).items).toMatchObject([{ amountMinor: 1400, voidedAt: null }]);

  now += 300;
  tapAtOnePlace(undo);
  expect(undo).toBeBusy();
  clock.mockRestore();
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Undo/ })).not.toBeOnTheScreen());
});

test('a search in a sheet uses the input that lifts the sheet above the keyboard', async () => {
  await openClassOn(dayFromNow(2));
  await tap('Add client');
  expect(await screen.findByLabelText('Search by name or phone')).toHaveProp('testID', 'sheet-input');
});
