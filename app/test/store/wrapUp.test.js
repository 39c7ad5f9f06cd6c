import { afterEach, describe, expect, test, vi } from 'vitest';
import { Random } from '../../../scripts/sample/random';
import { monday } from '../../../server/test/support/testServer';
import { selectAccountOf } from '../../src/redux/money/payments/selectors';
import { selectRecorded } from '../../src/redux/money/payments/thunks';
import { selectUsualHow } from '../../src/redux/money/payments/usual';
import { typeDraft } from '../../src/redux/notes/thunks';
import { selectUsualWeeks } from '../../src/redux/series/bookAgain';
import { catchUp } from '../../src/redux/sync/catchUp';
import { wrapUp } from '../../src/redux/wrapUp/thunks';
import { readChoice } from '../../src/utils/money/settlement';
import { pass, settle, startDevice } from './simulatedDevice';

vi.mock('../../src/utils/device/locale', () => ({ deviceLocale: { languageTag: 'en-GB' } }));

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 20) }, (_, index) => index + 1);
const FAULT_PERCENT = { dropRequest: 15, dropReply: 30, delay: 20, repeat: 20, serverFault: 15 };
const NOON = { server: { now: monday('12:00') } };

const CHOICES = [
  [{ how: 'cash' }, { chargeMinor: 6500, paidMinor: 6500 }, 1],
  [{ how: 'card', amount: '15' }, { chargeMinor: 6500, paidMinor: 1500 }, 1],
  [{ how: 'card', amount: '50', changesCharge: true, tip: '5' }, { chargeMinor: 5000, paidMinor: 5000 }, 1],
  [{ how: 'cash', amount: '40', secondMethod: 'card' }, { chargeMinor: 6500, paidMinor: 6500 }, 2],
  [
    { how: 'cash', amount: '40', secondMethod: 'card', secondAmount: '10', changesCharge: true },
    { chargeMinor: 5000, paidMinor: 5000 },
    2,
  ],
  [{ how: 'owes', charge: '60' }, { chargeMinor: 6000, paidMinor: 0 }, 0],
  [{ how: 'pack', tip: '5' }, { chargeMinor: null, paidMinor: 0, packId: expect.any(String) }, 1],
];

afterEach(() => vi.useRealTimers());

test.each(SEEDS)('seed %i: however often a wrap-up is tried, each part is written once', async (seed) => {
  const { device, api, book, client } = await startDevice(NOON);
  const [choice, charged, paymentCount] = CHOICES[seed % CHOICES.length];
  const { id } = await settle(book(monday('10:00')));
  await settle(api.createPack({ clientId: client.id, name: 'Five', visits: 5, priceMinor: 0 }));
  await settle(device.dispatch(catchUp()));
  const random = new Random(`wrap-up ${seed}`);
  const ids = [random.id(), random.id()];
  const booking = { id: random.id(), start: Date.parse('2030-06-17T09:00:00Z'), notifyClient: true };
  device.dispatch(typeDraft({ clientId: client.id, appointmentId: id }, { body: 'Shoulder easier' }));
  device.faulty = (kind) => random.chance(FAULT_PERCENT[kind] ?? 0);

  let [settling, failures] = [undefined, { untried: true }];
  for (let tries = 0; tries < 50 && Object.keys(failures).length > 0; tries++) {
    const visit = device.state.records.appointments[id];
    if (selectRecorded(device.state, { ids }).length === 0)
      settling = { ...readChoice(choice, selectAccountOf(device.state, visit)).settlement, visit, ids };
    failures = await settle(device.dispatch(wrapUp({ visit, settling, booking })));
    await pass(random.pick([10, 2000]));
  }
  expect(failures).toEqual({});
  device.faulty = () => false;
  await pass(120_000, 30);

  expect((await settle(api.listAppointments())).items).toMatchObject([
    { status: 'completed', ...charged },
    { status: 'confirmed' },
  ]);
  expect((await settle(api.listPayments())).items).toHaveLength(paymentCount);
  expect((await settle(api.listPacks())).items[0].visitsLeft).toBe(choice.how === 'pack' ? 4 : 5);
  expect((await settle(api.listNotes({ clientId: client.id }))).items).toHaveLength(1);
});

describe('a client’s usual choices', () => {
  const pay =
    (method, paidOn) =>
    (api, { id }) =>
      api.createPayment({ appointmentId: id, amountMinor: 6500, method, paidOn });

  /** Today's visit, after one that was completed and then settled by `settleLast`. */
  async function usualAfter(lastStartsAt, settleLast, bookMore) {
    const { device, api, book, clock } = await startDevice(NOON);
    const { id, version } = await settle(book(lastStartsAt));
    const last = await settle(api.setAppointmentStatus({ id, version, status: 'completed' }));
    await settle(Promise.resolve(settleLast?.(api, last)));
    const visit = await settle(book(monday('10:00')));
    await settle(Promise.resolve(bookMore?.(book)));
    await settle(device.dispatch(catchUp()));
    const { state } = device;
    return {
      how: selectUsualHow(state, selectAccountOf(state, visit)),
      weeks: selectUsualWeeks(state, visit, clock.now),
    };
  }

  test.each([
    ['paid by card', 'card', pay('card', '2030-06-03')],
    ['paid days later', 'owes', pay('transfer', '2030-06-05')],
    ['still owed', 'owes', (api, { id, version }) => api.setCharge({ id, version, chargeMinor: 6500 })],
    ['not recorded', 'nothing', undefined],
    [
      'followed by a pack',
      'pack',
      (api, { clientId }) => api.createPack({ clientId, name: 'Five', visits: 5, priceMinor: 100 }),
    ],
  ])('after a visit that was %s, it is “%s”', async (_, how, settleLast) => {
    expect(await usualAfter('2030-06-03T09:00:00Z', settleLast)).toMatchObject({ how });
  });

  test.each([
    ['two weeks ago at the same time', 2, '2030-05-27T09:00:00Z'],
    ['three weeks ago', undefined, '2030-05-20T09:00:00Z'],
    ['a week ago at another time', undefined, '2030-06-03T13:00:00Z'],
    [
      'a week ago, with another to come',
      undefined,
      '2030-06-03T09:00:00Z',
      (book) => book('2030-06-20T09:00:00Z'),
    ],
  ])('after a visit %s, the weeks offered are %s', async (_, weeks, lastStartsAt, bookMore) => {
    expect((await usualAfter(lastStartsAt, undefined, bookMore)).weeks).toBe(weeks);
  });
});
