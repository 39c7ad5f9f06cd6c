import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PASSWORD } from './support/apiClient';
import { monday, SQLITE, startServer, temporaryFolder } from './support/testServer';

const fixture = (name) => join(import.meta.dirname, 'fixtures', name);

// Each fixture is a database written by that release, with the snapshot that the release gave for it.
test.each(['0.1.0', '0.2.0'])('a database written by %s opens whole', async (release) => {
  const DATA_DIR = temporaryFolder();
  copyFileSync(fixture(`${release}.sqlite`), join(DATA_DIR, 'practice.sqlite'));
  const { anonymous } = await startServer({ env: { DATA_DIR, ...SQLITE } });
  const api = anonymous.as(await anonymous.login({ email: 'maya@example.com', password: PASSWORD }));

  const then = JSON.parse(readFileSync(fixture(`${release}.snapshot.json`), 'utf8'));
  const now = await api.sync();
  const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));
  for (const [resource, records] of Object.entries(then.changes)) {
    expect(byId(now.changes[resource])).toMatchObject(byId(records));
  }
  expect(now.changes.practitioner[0].bookingSlug).toMatch(/^maya-okafor-/);
  // Its records have gained fields, which only a snapshot brings.
  expect(await api.sync({ cursor: then.cursor })).toEqual(now);

  const book = (time) =>
    api.createAppointment({
      clientId: now.changes.clients[0].id,
      serviceId: now.changes.services[0].id,
      startsAt: monday(time),
    });
  expect((await book('11:00')).code).toBe('overlap');
  expect((await book('11:15')).status).toBe('confirmed');
});
