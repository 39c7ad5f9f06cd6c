import { HOUR_MS, isoOf, SYNCED_RESOURCES } from '@wellness/core';
import keyBy from 'lodash/keyBy';
import { afterEach, expect, test, vi } from 'vitest';
import { Random } from '../../../scripts/sample/random';
import { PASSWORD } from '../../../server/test/support/apiClient';
import { startPractice } from '../../../server/test/support/testServer';
import { callApi } from '../../src/redux/api';
import { restoreSession, signIn } from '../../src/redux/signIn/thunks';
import { syncRequested } from '../../src/redux/sync/connection';
import { pass, settle, SimulatedDevice, startFakeClock } from './simulatedDevice';
import { SimulatedNotes } from './simulatedNotes';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 30) }, (_, index) => index + 1);
const STEPS = 80;
const FAULT_PERCENT = { dropRequest: 8, dropReply: 12, delay: 12, repeat: 10, disk: 5, slowDisk: 25 };

afterEach(() => vi.useRealTimers().restoreAllMocks());

test.each(SEEDS)(
  'seed %i: both devices end equal to the server, with no note lost or doubled',
  async (seed) => {
    // Ids decide the order of records that were written together, and so what each step picks.
    const ids = new Random(`ids ${seed}`);
    vi.spyOn(crypto, 'randomUUID').mockImplementation(() => ids.id());
    const { server, clock, email, anonymous, service, api: owner } = await startPractice();
    const yoga = await owner.createService({ name: 'Yoga', durationMin: 60, priceMinor: 0, capacity: 2 });
    startFakeClock(clock.now);
    const random = new Random(`steps ${seed}`);
    const devices = [new SimulatedDevice(server).start(), new SimulatedDevice(server).start()];
    await pass(100);
    for (const device of devices)
      await settle(device.dispatch(signIn('login', { email, password: PASSWORD })));
    await pass(100);
    const faults = new Random(`faults ${seed}`);
    for (const device of devices) device.faulty = (kind) => faults.chance(FAULT_PERCENT[kind]);

    const notes = new SimulatedNotes(random);

    const any = (device, resource) =>
      random.pick(Object.values(device.state.records[resource]).sort((a, b) => a.stamp - b.stamp));
    const call = (device, ...request) => device.dispatch(callApi(...request)).catch(() => {});
    const aTime = () =>
      isoOf(Date.parse('2030-06-20T08:00Z') + (random.below(8) + random.below(3) * 168) * HOUR_MS);
    const aScope = () => random.pick(['this', 'following']);
    const repeat = { unit: 'week', every: 1, count: 3 };
    const withAny = (resource, act) => (device, step) => {
      const record = any(device, resource);
      if (record) act(device, record, step);
    };
    const note = withAny('clients', (...args) => notes.write(...args));
    const addClient = (device, step) =>
      call(device, 'createClient', { id: random.id(), fullName: `Client ${step}` });
    const actions = [
      note,
      note,
      note,
      note,
      note,
      withAny('progressNotes', (...args) => notes.correct(...args)),
      withAny('progressNotes', (...args) => notes.correct(...args)),
      (_, step) => {
        const device = devices.find(({ state }) => state.unsent.queue.length > 0);
        if (device) notes.correctQueued(device, random.pick(device.state.unsent.queue), step);
      },
      withAny('progressNotes', (...args) => notes.delete(...args)),
      addClient,
      addClient,
      withAny('clients', (device, { id }) =>
        call(device, 'mergeClient', { id, intoId: any(device, 'clients').id }),
      ),
      withAny('clients', (device, { id }) =>
        call(device, 'createAppointment', {
          id: random.id(),
          clientId: id,
          serviceId: service.id,
          startsAt: aTime(),
        }),
      ),
      withAny('clients', (device, { id, version }, step) =>
        call(device, 'updateClient', { id, version, preferences: `At ${step}` }),
      ),
      withAny('clients', (device, { id }) => random.chance(30) && call(device, 'deleteClient', { id })),
      withAny('appointments', (device, { id, version }) =>
        call(device, 'updateAppointment', { id, version, startsAt: aTime(), scope: aScope() }),
      ),
      withAny('appointments', (device, { id, version }) =>
        call(device, 'setAppointmentStatus', { id, version, status: 'cancelled', scope: aScope() }),
      ),
      withAny('clients', (device, { id: clientId }) =>
        call(device, 'createSeries', {
          id: random.id(),
          clientId,
          serviceId: service.id,
          startsAt: aTime(),
          repeat,
        }),
      ),
      withAny('series', (device, { id, version }) => call(device, 'extendSeries', { id, version, count: 1 })),
      (device) =>
        call(device, 'createClass', { id: random.id(), serviceId: yoga.id, startsAt: aTime(), repeat }),
      withAny('classes', (device, { startsAt }) => {
        const seat = { clientId: any(device, 'clients')?.id, serviceId: yoga.id, startsAt };
        for (let tries = 0; tries < 3; tries++)
          call(device, 'createAppointment', { id: random.id(), ...seat });
      }),
      withAny('classes', (device, { id, version }) =>
        random.chance(70)
          ? call(device, 'updateClass', { id, version, startsAt: aTime(), scope: aScope() })
          : call(device, 'cancelClass', { id, version, scope: aScope() }),
      ),
      (device) => device.restart(),
      (device) => {
        device.signal = !device.signal;
        device.dispatch(syncRequested());
      },
      // Every access token expires. Copies of requests land first: a refresh replayed hours later rightly ends its sign-in.
      async () => {
        while (devices.some((device) => device.copiesOnTheWay > 0)) await pass(100, 1);
        vi.setSystemTime(Date.now() + 2 * HOUR_MS);
      },
    ];

    // The server's clock is the devices' clock.
    Object.defineProperty(clock, 'now', { get: () => Date.now() });
    const unlock = (device) =>
      device.state.session.status === 'unreadable' && device.dispatch(restoreSession());
    for (let step = 0; step < STEPS; step++) {
      const device = random.pick(devices);
      unlock(device);
      const action = random.pick(actions);
      const started = action(device, step);
      if (action === actions.at(-1)) await started;
      await pass(random.pick([0, 20, 200, 1500]), 2);
    }

    for (const device of devices) Object.assign(device, { signal: true, faulty: () => false });
    await pass(100);
    devices.forEach(unlock);
    await pass(45_000, 30);

    const api = anonymous.as(await anonymous.login({ email, password: PASSWORD }));
    const truth = await api.exportAccount();
    const expectEqualToServer = (device) => {
      expect(device.state.session.status).toBe('signedIn');
      for (const resource of SYNCED_RESOURCES)
        expect(device.state.records[resource]).toEqual(keyBy(truth[resource], 'id'));
    };
    devices.forEach(expectEqualToServer);

    const standing = truth.appointments.filter(({ status }) => status !== 'cancelled');
    const scheduled = truth.classes.filter(({ status }) => status === 'scheduled');
    const starts = [...scheduled, ...standing.filter(({ classId }) => !classId)].map(
      ({ startsAt }) => startsAt,
    );
    expect(new Set(starts).size).toBe(starts.length);
    for (const { id, status, startsAt } of truth.classes) {
      const seats = standing.filter(({ classId }) => classId === id);
      expect(seats.length).toBeLessThanOrEqual(status === 'scheduled' ? yoga.capacity : 0);
      expect(seats.filter((seat) => seat.startsAt !== startsAt)).toEqual([]);
    }
    for (const { id, length } of truth.series)
      expect(
        [...truth.appointments, ...truth.classes].filter(({ seriesId }) => seriesId === id),
      ).toHaveLength(length);

    const queued = devices.flatMap((device) => device.state.unsent.queue);
    expect(queued.filter(({ refusal }) => !refusal)).toEqual([]);
    notes.expectNoneLostOrDoubled(truth, queued);

    // One more change lets a save that failed catch up. Then the disk alone must give the same records.
    await api.updatePractitioner({ displayName: 'Last' });
    await pass(200);
    Object.assign(truth, await api.exportAccount());
    for (const device of devices) Object.assign(device, { signal: false }).restart();
    await pass(200);
    devices.forEach(expectEqualToServer);
  },
);
