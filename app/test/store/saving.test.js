import { afterEach, expect, test, vi } from 'vitest';
import { Random } from '../../../scripts/sample/random';
import { monday } from '../../../server/test/support/testServer';
import { callApi } from '../../src/redux/api';
import { latestRecord } from '../../src/redux/sync/catchUp';
import { ChangedElsewhere, RecordSaver } from '../../src/utils/recordSaver';
import { pass, settle, startDevice } from './simulatedDevice';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 30) }, (_, index) => index + 1);
const FAULT_PERCENT = { dropRequest: 10, dropReply: 30, delay: 20, repeat: 15, serverFault: 10 };

afterEach(() => vi.useRealTimers());

test.each(SEEDS)(
  'seed %i: a save resolves only when it is stored, and overwrites nothing unseen',
  async (seed) => {
    const { device, api, client, service } = await startDevice();
    const [random, faults] = [new Random(`steps ${seed}`), new Random(`faults ${seed}`)];
    device.faulty = (kind) => faults.chance(FAULT_PERCENT[kind] ?? 0);
    const id = random.id();
    const call = (...request) => device.dispatch(callApi(...request));
    const stored = () => settle(api.getAppointment({ id }));

    let [saver, saves] = [new RecordSaver(undefined), 0];
    // What the second device wrote that this one has not been told of. It writes values of its own.
    let unseen;
    for (let step = 0; step < 40; step++) {
      const now = await stored();
      if (now.version && random.chance(25)) {
        const changes = random.pick([{ startsAt: monday('12:00') }, { practitionerNote: `Theirs ${step}` }]);
        if ((await settle(api.updateAppointment({ id, version: now.version, ...changes }))).version)
          unseen = changes;
      }
      const fields = {
        startsAt: monday(random.pick(['14:00', '16:00'])),
        practitionerNote: random.pick(['One', 'Two']),
      };
      const outcome = await settle(
        saver.save(fields, {
          create: () =>
            call('createAppointment', { ...fields, id, clientId: client.id, serviceId: service.id }),
          update: ({ version }, changes) => call('updateAppointment', { ...changes, id, version }),
          latest: () => device.dispatch(latestRecord('appointments', id)),
        }),
      ).catch((failure) => failure);
      // Copies of requests that the network held back arrive.
      await pass(400);

      if (unseen) expect(await stored()).toMatchObject(unseen);
      if (outcome instanceof ChangedElsewhere) {
        expect(outcome.latest, 'only another device’s change is a conflict').toMatchObject(unseen);
        unseen = undefined;
      } else if (outcome.id) {
        expect(await stored()).toMatchObject(fields);
        [saver, saves] = [new RecordSaver(outcome), saves + 1];
      } else expect(['unreachable', 'internal']).toContain(outcome.code);
    }
    expect(saves).toBeGreaterThan(0);
    expect((await settle(api.listAppointments())).items).toHaveLength(1);
  },
);
