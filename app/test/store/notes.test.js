import { noteContentOf } from '@wellness/core';
import { afterEach, expect, test, vi } from 'vitest';
import { PASSWORD } from '../../../server/test/support/apiClient';
import { monday } from '../../../server/test/support/testServer';
import { selectDraft, selectMeasureSeries, selectNotesOf } from '../../src/redux/notes/selectors';
import {
  correctQueuedNote,
  deleteClient,
  typeCorrection,
  typeDraft,
  writeDraft,
  writeNote,
} from '../../src/redux/notes/thunks';
import { pass, settle, startDevice } from './simulatedDevice';

afterEach(() => vi.useRealTimers());

const RIGHT_KNEE = noteContentOf('Right knee');
const pain = (value) => [{ name: 'Pain', unit: '/10', value }];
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
  await settle(device.dispatch(correctQueuedNote(device.state.unsent.queue[0], RIGHT_KNEE)));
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
  await settle(device.dispatch(correctQueuedNote(device.state.unsent.queue[0], RIGHT_KNEE)));
  await pass(15_000, 30);
  expect(await bodies(practice)).toEqual(['Right knee']);
});

test('a correction of the measures alone reaches a note that is on its way', async () => {
  const { device, api, client } = await startDevice();
  device.faulty = (kind) => kind === 'delay';
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Knee', measures: pain(7) })));
  await pass(200);
  await settle(
    device.dispatch(correctQueuedNote(device.state.unsent.queue[0], noteContentOf('Knee', pain(6)))),
  );
  await pass(15_000, 30);
  expect((await api.listMeasures(client)).items).toMatchObject(pain(6));
});

test('a correction that arrived unanswered, and was then corrected elsewhere, is not sent as a second note', async () => {
  const practice = await startDevice();
  const { device, api, client } = practice;
  device.faulty = (kind) => kind === 'dropReply';
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Left knee' })));
  await pass(200);
  const [{ id }] = device.state.unsent.queue;
  await settle(device.dispatch(correctQueuedNote(device.state.unsent.queue[0], RIGHT_KNEE)));
  for (const body of ['Right knee', 'Right hip']) await api.updateNote({ id, body });
  device.faulty = () => false;
  await pass(15_000, 20);
  expect([await bodies(practice), device.state.unsent.queue]).toEqual([['Right hip'], []]);
});

test('a correction that became a note of its own is corrected there', async () => {
  const practice = await startDevice();
  const { device, api, client } = practice;
  device.signal = false;
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Left knee' })));
  await settle(device.dispatch(correctQueuedNote(device.state.unsent.queue[0], RIGHT_KNEE)));
  const [opened] = device.state.unsent.queue;
  await api.createNote({ id: opened.id, clientId: client.id, body: 'Changed elsewhere' });
  device.signal = true;
  await pass(15_000, 20);
  await settle(device.dispatch(correctQueuedNote(opened, noteContentOf('Right hip'))));
  await pass(1000, 10);
  expect(await bodies(practice)).toEqual(['Changed elsewhere', 'Right hip']);
});

test('a draft’s measures outlive a restart, and go through the queue with their decimal commas', async () => {
  const { device, api, client } = await startDevice();
  const weight = (value) => ({ name: 'Weight', unit: 'kg', value });
  const write = () => settle(device.dispatch(writeDraft({ clientId: client.id })));
  device.signal = false;
  device.dispatch(
    typeDraft({ clientId: client.id }, { body: '', measures: [...pain(''), weight('72,500')] }),
  );
  await pass(200);
  device.restart();
  await pass(200);
  await expect(write()).rejects.toThrow(/two ways/);
  expect(selectDraft(device.state, { clientId: client.id }).measures).toEqual([
    ...pain(''),
    weight('72,500'),
  ]);

  device.dispatch(typeDraft({ clientId: client.id }, { body: '', measures: [...pain(''), weight('72,5')] }));
  await write();
  expect(selectDraft(device.state, { clientId: client.id })).toMatchObject({ body: '', measures: [] });
  expect(selectMeasureSeries(device.state, client.id)).toMatchObject([{ last: { value: 72.5 } }]);
  Object.assign(device, { signal: true }).restart();
  await pass(1000, 10);
  expect((await api.listNotes({ clientId: client.id })).items).toMatchObject([
    { body: 'Weight: 72.5 kg', measures: [weight(72.5)] },
  ]);
});

test('a corrected note and a correction that 0.2.0 left on the device still open, and the note arrives', async () => {
  const practice = await startDevice();
  const { device, api, client, practitioner } = practice;
  const about = { clientId: client.id, clientName: 'Zoë' };
  const { id, createdAt } = await api.createNote({ ...about, body: 'Left knee' });
  const corrected = { earlierBodies: ['Left knee'], spareId: crypto.randomUUID() };
  const note = { ...about, id, createdAt, body: 'Right knee', corrected };
  device.kill();
  for (const [kind, entry] of Object.entries({ note, correction: { ...about, note, body: 'Right kn' } }))
    device.disk.set(`unsent.${practitioner.id}.${kind}.${id}`, JSON.stringify({ format: 1, [kind]: entry }));
  device.start();
  await pass(1000, 10);
  expect(await bodies(practice)).toEqual(['Right knee']);
  expect(device.state.corrections[id]).toMatchObject({ body: 'Right kn', measures: [], note: RIGHT_KNEE });
});

test('after a merge elsewhere, queued notes and drafts are the remaining client’s', async () => {
  const { device, api, client } = await startDevice();
  const remaining = await api.createClient({ fullName: client.fullName });
  await pass(200);
  // It hears of the merge before it can send.
  const send = device.send.bind(device);
  device.send = (name, ...rest) => (name === 'createNote' ? new Promise(() => {}) : send(name, ...rest));
  await settle(device.dispatch(writeNote({ clientId: client.id, body: 'Queued' })));
  device.dispatch(typeDraft({ clientId: client.id }, { body: 'Half a thou', measures: pain('4') }));
  device.dispatch(typeDraft({ clientId: remaining.id }, { body: 'Theirs' }));
  await api.mergeClient({ id: client.id, intoId: remaining.id });

  for (let start = 0; start < 2; start++) {
    await pass(1000, 10);
    expect(selectNotesOf(device.state, remaining.id)[0]).toMatchObject({ body: 'Queued' });
    expect(selectDraft(device.state, { clientId: remaining.id })).toMatchObject({
      body: 'Theirs\n\nHalf a thou',
      measures: pain('4'),
    });
    expect(device.state.unsent.queue).toHaveLength(1);
    device.restart();
  }
  await pass(200);
  await settle(device.dispatch(deleteClient(remaining.id)));
  await pass(1000, 10);
  expect(onDisk(device)).not.toMatch(/Queued|thou|Theirs/);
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
  const [note] = Object.values(device.state.records.progressNotes);
  device.dispatch(typeCorrection(note, { body: 'Second try', measures: [] }));
  device.dispatch(typeDraft({ clientId: client.id }, { body: 'Half a thou', measures: pain('4 or 5') }));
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
        ['Half a thou\nPain: 4 or 5/10', 'Zoë Álvarez', true],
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
