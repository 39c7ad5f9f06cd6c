import { afterEach, expect, test, vi } from 'vitest';
import { monday } from '../../../server/test/support/testServer';
import { selectAccountOf } from '../../src/redux/money/payments/selectors';
import { selectUsualHow } from '../../src/redux/money/payments/usual';
import {
  countUnsentNotes,
  selectDrafts,
  selectLastNote,
  selectNotesOf,
} from '../../src/redux/notes/selectors';
import {
  correctQueuedNote,
  typeDraft,
  withdrawNote,
  writeDraft,
  writeNote,
} from '../../src/redux/notes/thunks';
import { wrapUp } from '../../src/redux/wrapUp/thunks';
import { readChoice } from '../../src/utils/money/settlement';
import { pass, settle, startDevice } from './simulatedDevice';

vi.mock('../../src/utils/device/locale', () => ({ deviceLocale: { languageTag: 'en-GB' } }));

afterEach(() => vi.useRealTimers());

async function start() {
  const practice = await startDevice({ server: { now: monday('12:00') } });
  const { device, api, book, client } = practice;
  const [lastWeek, today] = [await settle(book('2030-06-03T09:00:00Z')), await settle(book(monday('10:00')))];
  await pass(200);
  return {
    ...practice,
    lastWeek,
    today,
    about: ({ id }) => ({ clientId: client.id, appointmentId: id }),
    /** With the choices that the sheet opens on. */
    complete({ id }) {
      const visit = device.state.records.appointments[id];
      const account = selectAccountOf(device.state, visit);
      const { settlement } = readChoice({ how: selectUsualHow(device.state, account) }, account);
      const settling = { ...settlement, visit, ids: [crypto.randomUUID()] };
      return settle(device.dispatch(wrapUp({ visit, settling })));
    },
    async stored() {
      await pass(15_000, 20);
      return (await settle(api.listNotes({ clientId: client.id }))).items;
    },
  };
}

test('last week’s note comes before today’s, though written after it, pending or sent', async () => {
  const { device, client, lastWeek, today, about } = await start();
  await settle(device.dispatch(writeNote({ ...about(today), body: 'Cleared to run' })));
  await pass(1000, 10);
  device.signal = false;
  await settle(device.dispatch(writeNote({ ...about(lastWeek), body: 'Do not run' })));
  for (let look = 0; look < 2; look++) {
    expect(selectNotesOf(device.state, client.id).map(({ body }) => body)).toEqual([
      'Cleared to run',
      'Do not run',
    ]);
    expect(selectLastNote(device.state, client.id).body).toBe('Cleared to run');
    device.signal = true;
    await pass(15_000, 20);
  }
  expect(device.state.unsent.queue).toEqual([]);
});

test('the cache keeps an old real note beside a merge’s, however long that is', async () => {
  const { device, api, client } = await start();
  await settle(api.createNote({ clientId: client.id, body: 'Left knee', createdAt: '2029-01-01T10:00:00Z' }));
  await settle(api.updateClient({ id: client.id, preferences: 'Firm' }));
  const twin = await settle(
    api.createClient({ fullName: client.fullName, preferences: 'Soft '.repeat(800) }),
  );
  await settle(api.mergeClient({ id: twin.id, intoId: client.id }));
  await pass(1000, 10);
  Object.assign(device, { signal: false }).restart();
  await pass(200);
  expect(selectNotesOf(device.state, client.id)).toHaveLength(3);
  expect(selectLastNote(device.state, client.id).body).toBe('Left knee');
});

test('a draft stays with its visit, through another’s completion, a restart and a merge', async () => {
  const { device, api, client, lastWeek, today, about, complete, stored } = await start();
  device.dispatch(typeDraft(about(today), { body: 'Today' }));
  device.dispatch(typeDraft({ clientId: client.id }, { body: 'She rang' }));
  expect(await complete(lastWeek)).toEqual({});
  expect(await stored()).toEqual([]);

  const remaining = await settle(api.createClient({ fullName: client.fullName }));
  await settle(api.mergeClient({ id: client.id, intoId: remaining.id }));
  device.restart();
  await pass(1000, 10);
  await complete(today);
  await pass(1000, 10);
  expect((await settle(api.listNotes({ clientId: remaining.id }))).items).toMatchObject([
    { body: 'Today', appointmentId: today.id },
  ]);
  expect(selectDrafts(device.state)).toMatchObject([{ body: 'She rang', clientId: remaining.id }]);
});

const SOAP = 'Seen: \nPlan: ';
const PAIN = [{ name: 'Pain', unit: '/10', value: '4' }];

test.each([
  ['template', { body: SOAP }, []],
  ['template', { body: `${SOAP}\n ` }, []],
  ['lastNote', { body: SOAP }, []],
  ['template', { body: `${SOAP}rest` }, [`${SOAP}rest`]],
  ['template', { measures: PAIN }, ['Pain: 4/10']],
  ['lastNote', { measures: PAIN }, [SOAP.trim()]],
])('a %s and then %j is saved as %j', async (from, typed, expected) => {
  const { device, today, about, complete, stored } = await start();
  device.dispatch(typeDraft(about(today), { body: SOAP, start: { body: SOAP, from } }));
  device.dispatch(typeDraft(about(today), typed));
  await pass(200);
  device.restart();
  await pass(200);
  await complete(today);
  const withoutSpaces = (body) => body.replace(/ +$/gm, '');
  expect((await stored()).map(({ body }) => withoutSpaces(body))).toEqual(expected.map(withoutSpaces));
  expect([...device.disk.keys()].filter((key) => key.includes('draft'))).toEqual([]);
});

test('a draft whose visit has gone to another client is added to its own', async () => {
  const { device, api, today, about, stored } = await start();
  device.dispatch(typeDraft(about(today), { body: 'Knee' }));
  const theo = await settle(api.createClient({ fullName: 'Theo' }));
  await settle(api.updateAppointment({ id: today.id, version: 1, clientId: theo.id }));
  await pass(200);
  await settle(device.dispatch(writeDraft(selectDrafts(device.state)[0])));
  expect(await stored()).toMatchObject([{ body: 'Knee', appointmentId: null }]);
});

test.each([
  ['never arrived', 'dropRequest', 0],
  ['arrived unanswered', 'dropReply', 1],
  ['is on its way', 'delay', undefined],
])('a pending note that %s can be deleted', async (_, fault, marks) => {
  const { device, api, client, stored } = await start();
  device.faulty = (kind) => kind === fault;
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Wrong client' })));
  await pass(200);
  await settle(
    device.dispatch(correctQueuedNote(device.state.unsent.queue[0], { body: 'Wrong too', measures: [] })),
  );
  await settle(device.dispatch(withdrawNote(device.state.unsent.queue[0])));
  expect([selectNotesOf(device.state, client.id), countUnsentNotes(device.state)]).toEqual([[], 0]);
  Object.assign(device, { faulty: () => false }).restart();
  await pass(60_000, 30);
  expect([await stored(), device.state.unsent.queue]).toEqual([[], []]);
  expect([...device.disk.values()].join()).not.toContain('Wrong');
  if (marks !== undefined) expect((await settle(api.exportAccount())).deletedNotes).toHaveLength(marks);
});

test('completing a deleted client’s visit records no payment', async () => {
  const { api, book, client, lastWeek, complete } = await start();
  const theo = await settle(api.createClient({ fullName: 'Theo' }));
  const paid = await settle(book('2030-06-04T09:00:00Z', { clientId: theo.id }));
  await settle(api.createPayment({ appointmentId: paid.id, amountMinor: 6500, method: 'card' }));
  await settle(api.deleteClient(client));
  await pass(1000, 10);
  expect(await complete(lastWeek)).toEqual({});
  expect(await settle(api.getAppointment(lastWeek))).toMatchObject({
    status: 'completed',
    chargeMinor: null,
  });
  expect((await settle(api.listPayments())).items).toHaveLength(1);
});
