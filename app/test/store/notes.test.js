import { afterEach, expect, test, vi } from 'vitest';
import { PASSWORD } from '../../../server/test/support/apiClient';
import { monday } from '../../../server/test/support/testServer';
import {
  correctQueuedNote,
  deleteClient,
  typeCorrection,
  typeDraft,
  writeNote,
} from '../../src/redux/notes/thunks';
import { pass, settle, startDevice } from './simulatedDevice';

afterEach(() => vi.useRealTimers());

const onDisk = (device) => [...device.disk.values()].join();
const bodies = async ({ api, client }) =>
  (await api.listNotes({ clientId: client.id })).items.map(({ body }) => body).sort();

test.each([
  ['never arrived', 'dropRequest', () => {}, ['Right knee']],
  ['arrived unanswered', 'dropReply', () => {}, ['Right knee']],
  [
    'was edited elsewhere',
    'dropReply',
    (api, { id }) => api.updateNote({ id, body: 'Left hip' }),
    ['Left hip', 'Right knee'],
  ],
  ['was deleted elsewhere', 'dropReply', (api, { id }) => api.deleteNote({ id }), ['Right knee']],
])('a pending note that %s can be corrected', async (_, fault, meanwhile, expected) => {
  const practice = await startDevice();
  const { device, api, client } = practice;
  device.faulty = (kind) => kind === fault;
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Left knee' })));
  await pass(200);
  await meanwhile(api, device.state.unsent.queue[0]);
  await settle(device.dispatch(correctQueuedNote(device.state.unsent.queue[0], 'Right knee')));
  Object.assign(device, { faulty: () => false }).restart();
  await pass(15_000, 20);
  expect([await bodies(practice), device.state.unsent.queue]).toEqual([expected, []]);
});

test('a correction made while the note is on its way is not taken for sent', async () => {
  const practice = await startDevice();
  const { device, client } = practice;
  device.faulty = (kind) => kind === 'delay';
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Left knee' })));
  await pass(200);
  await settle(device.dispatch(correctQueuedNote(device.state.unsent.queue[0], 'Right knee')));
  await pass(15_000, 30);
  expect(await bodies(practice)).toEqual(['Right knee']);
});

test('a queued note whose visit has gone to another client still lands on its own', async () => {
  const { device, api, book, client } = await startDevice();
  const { id } = await book(monday('10:00'));
  device.signal = false;
  await settle(device.dispatch(writeNote({ clientId: client.id, appointmentId: id, body: 'Knee' })));
  await api.updateAppointment({
    id,
    version: 1,
    clientId: (await api.createClient({ fullName: 'Theo' })).id,
  });
  device.signal = true;
  await pass(15_000, 20);
  expect((await api.listNotes({ clientId: client.id })).items).toMatchObject([
    { body: 'Knee', appointmentId: null },
  ]);
});

async function startTyping() {
  const practice = await startDevice();
  const { device, api, client } = practice;
  await api.createNote({ clientId: client.id, body: 'First try' });
  await pass(200);
  device.dispatch(typeCorrection(Object.values(device.state.records.progressNotes)[0], 'Second try'));
  device.dispatch(typeDraft(client.id, 'Half a thou'));
  await pass(200);
  return practice;
}

test.each([true, false])(
  'what is being typed outlives its client’s deletion elsewhere (app open: %s)',
  async (open) => {
    const { device, api, client } = await startTyping();
    if (!open) device.kill();
    await api.deleteClient(client);
    for (let start = 0; start < 2; start++) {
      if (!open || start > 0) device.restart();
      await pass(1000, 10);
      expect(
        device.state.unsent.queue
          .map(({ body, clientName, refusal }) => [body, clientName, !!refusal])
          .sort(),
      ).toEqual([
        ['Half a thou', 'Zoë Álvarez', true],
        ['Second try', 'Zoë Álvarez', true],
      ]);
    }
  },
);

test('deleting a client here erases what this device had not sent about them', async () => {
  const { device, client } = await startTyping();
  await settle(device.dispatch(deleteClient(client.id)));
  await pass(1000, 10);
  expect(onDisk(device) + JSON.stringify(device.state)).not.toMatch(/Zoë|try|thou/);
});

test.each([
  ['deleteAccount', /account is deleted/, false],
  ['changePassword', /password was changed.*unsent notes are kept/, true],
])('after %s elsewhere, the device says why it is signed out', async (route, notice, keepsNotes) => {
  const { device, api, email } = await startTyping();
  await api[route]({ email, currentPassword: PASSWORD, password: 'cedar and sage' });
  await pass(2000, 10);
  expect(device.state.session).toMatchObject({ status: 'signedOut', notice: expect.stringMatching(notice) });
  expect(onDisk(device).includes('Half a thou')).toBe(keepsNotes);
});
