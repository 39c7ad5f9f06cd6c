import keyBy from 'lodash/keyBy';
import { readFileSync } from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { MONDAY_MORNING } from '../../../server/test/support/testServer';
import { pass, SimulatedDevice, startFakeClock } from './simulatedDevice';

const read = (path) => JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'));

afterEach(() => vi.useRealTimers());

// Each fixture is what that release left on a device that had synced the server's fixture and then lost signal.
test.each(['0.2.0', '0.3.0'])('a device last used with %s opens whole, without signal', async (release) => {
  const { keychain, disk } = read(`fixtures/${release}.json`);
  startFakeClock(Date.parse(MONDAY_MORNING));
  const device = Object.assign(new SimulatedDevice(), {
    keychain: new Map(keychain),
    disk: new Map(disk),
    signal: false,
  });
  device.start();
  await pass(200);

  const { changes } = read(`../../../server/test/fixtures/${release}.snapshot.json`);
  for (const [resource, records] of Object.entries(changes))
    expect(device.state.records[resource]).toMatchObject(keyBy(records, 'id'));
  for (const { serviceId, serviceName } of Object.values(device.state.records.appointments))
    expect(serviceName).toBe(device.state.records.services[serviceId].name);
  expect(device.state.unsent.queue).toMatchObject([{ body: 'Written offline' }]);
  expect(Object.values(device.state.unsent.drafts)).toMatchObject([{ body: 'Half a thou' }]);
});
