import { routes } from '@wellness/core';
import { expect, test } from 'vitest';
import { furnishPractice, NEED_MAIL } from './support/routeExamples';
import { sharedServer } from './support/sharedServer';
import { copyAfter } from './support/syncedCopy';

// These leave nobody signed in who could sync.
const END_THE_SIGN_IN = ['logout', 'deleteAccount'];

const furnished = sharedServer(({ anonymous }) => furnishPractice(anonymous, 'Mine'));

test.each(Object.entries(routes).filter(([name]) => !END_THE_SIGN_IN.includes(name)))(
  'after %s, the deltas add up to a snapshot, and its reply agrees with both',
  async (name, { stores, removes, method }) => {
    const { api, examples } = await furnished();
    const before = await api.syncPages();
    const { changes = {}, deleted = {}, ...reply } = await api[name](examples[name]);
    const delta = await api.syncPages(before.at(-1).cursor);
    const snapshot = copyAfter(await api.syncPages());
    expect(delta.some(({ reset }) => reset)).toBe(false);
    expect(copyAfter([...before, ...delta])).toEqual(snapshot);

    if (removes) expect(delta[0].deleted[removes]).toContain(examples[name].id);
    if (!stores || NEED_MAIL[name]) return;
    const records = reply.items ?? [reply];
    expect(records.length).toBeGreaterThan(0);
    for (const record of records) expect(snapshot[stores][record.id]).toEqual(record);
    if (method === 'GET') return;
    // The reply alone brings a device up to date, but for what follows from its events.
    const told = [
      { changes, deleted },
      { changes: { [stores]: records }, deleted: {} },
    ];
    const followUps = { activity: {}, clientMails: {} };
    expect({ ...copyAfter([...before, ...told]), ...followUps }).toEqual({ ...snapshot, ...followUps });
  },
);
