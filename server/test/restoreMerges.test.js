import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { FRIDAY, linkIn, WEDNESDAY } from './support/clientMail';
import {
  backUpNow,
  ENGINES_FATES,
  filesIn,
  liveFile,
  restored,
  start,
  startOnEngine,
} from './support/restoring';
import { toClients } from './support/testServer';

const [ANNES, ANNAS, NEW] = ['anne@example.com', 'anna@example.com', 'new@example.com'];

async function startWithBoth(annasFields, starting = startOnEngine) {
  const practice = await starting();
  const anne = await practice.api.createClient({
    fullName: 'Anne Quillon',
    email: ANNES,
    phone: '020 7946 0001',
  });
  const anna = await practice.api.createClient({ fullName: 'Anna Marsh', ...annasFields });
  return { ...practice, anne, anna, merge: () => practice.api.mergeClient({ id: anne.id, intoId: anna.id }) };
}

describe.each(ENGINES_FATES)('when the database is %s', (fate) => {
  test('two who were merged come back each with their own address, and get only their own mail', async () => {
    const practice = await startWithBoth();
    const { anne, anna, book } = practice;
    await book(FRIDAY, { clientId: anna.id });
    await book(WEDNESDAY, { clientId: anne.id });
    const link = linkIn(toClients(await practice.newMail())[0]);
    const backup = await backUpNow(practice);
    await practice.merge();
    const { api, anonymous, clock, newMail } = await restored(practice, backup, fate);
    expect(await Promise.all([anne, anna].map(api.getClient))).toMatchObject([
      { email: ANNES, phone: anne.phone },
      { email: null, phone: null },
    ]);
    expect((await anonymous.getBooking(link)).status).toBe('confirmed');
    clock.now = Date.parse('2030-06-13T12:00:00Z');
    expect(await newMail()).toEqual([]);
  });

  test.each([
    // Anna's email at the backup, what happens then, and the emails of Anne and Anna if the new one can be read.
    ['Anne’s is corrected, then they are merged', null, [['anne', NEW], 'merge'], [NEW, null]],
    ['Anna is given one, then they are merged', null, [['anna', NEW], 'merge'], [ANNES, NEW]],
    ['they are merged, then Anna’s own is corrected', ANNAS, ['merge', ['anna', NEW]], [ANNES, NEW]],
    ['they are merged, then the one from Anne is corrected', null, ['merge', ['anna', NEW]], [null, null]],
    ['they are merged, then Anne’s is chosen', ANNAS, ['merge', ['anna', ANNES]], [ANNES, null]],
    ['Anna’s is removed, then they are merged', ANNAS, [['anna', null], 'merge'], [ANNES, null]],
    ['they share one, and are merged', ANNES, ['merge'], [ANNES, ANNES]],
  ])('nobody gets another’s email if %s', async (_, email, steps, expected) => {
    const practice = await startWithBoth({ email });
    const backup = await backUpNow(practice);
    for (const step of steps)
      await (step === 'merge'
        ? practice.merge()
        : practice.api.updateClient({ id: practice[step[0]].id, email: step[1] }));
    const { api } = await restored(practice, backup, fate);
    const both = await Promise.all([practice.anne, practice.anna].map(api.getClient));
    expect(both.map((client) => client.email)).toEqual(
      expected.map((each) => (each === NEW && fate !== 'readable' ? null : each)),
    );
  });
});

describe.each(['readable', 'missing'])('when the SQLite file is %s', (fate) => {
  test.each([
    ['the one who remained', 'anna', 'anne'],
    ['the one who was merged away', 'anne', 'anna'],
  ])(
    'deleting %s, while a restore has them apart, erases only them from the merged file',
    async (_, gone, stays) => {
      const practice = await startWithBoth({ email: ANNAS, alert: 'Marsh allergy' }, start);
      const { api, book, settings } = practice;
      const surnames = { anne: 'Quillon', anna: 'Marsh' };
      const visits = {};
      for (const [day, name] of ['anne', 'anna'].entries()) {
        const clientId = practice[name].id;
        visits[name] = await book(`2030-06-0${day + 3}T09:00:00Z`, {
          clientId,
          practitionerNote: surnames[name],
        });
        await api.createNote({ clientId, body: `${surnames[name]} knee` });
      }
      const backup = await backUpNow(practice);
      await practice.merge();
      await api.createNote({ clientId: practice.anna.id, body: 'Written while merged' });
      const apart = await restored(practice, backup);
      expect(await apart.api.deleteClient(practice[gone])).toEqual({ status: 204 });

      const after = await restored(apart, filesIn(settings, 'replaced')[0], fate);
      const { id, fullName, email, phone, alert } = practice[stays];
      expect(await after.api.getClient({ id })).toMatchObject({ fullName, email, phone, alert });
      const bodies = (await after.api.listNotes({ clientId: id })).items.map(({ body }) => body);
      expect(bodies).toEqual(expect.arrayContaining([`${surnames[stays]} knee`, 'Written while merged']));
      expect((await after.api.getAppointment(visits[stays])).clientId).toBe(id);
      expect((await after.api.getAppointment(visits[gone])).clientId).toBeNull();
      expect((await after.api.getClient(practice[gone])).status).toBe(404);
      await after.server.jobs.runAll();
      await after.stop();
      expect(readFileSync(liveFile(settings), 'latin1')).not.toMatch(
        new RegExp(`${surnames[gone]}|${gone}@`),
      );

      const again = await restored(after, backup, fate);
      expect((await again.api.getClient({ id })).fullName).toBe(fullName);
    },
  );
});

test('undoing a restore gives back the merged client whole', async () => {
  const practice = await startWithBoth({}, start);
  const backup = await backUpNow(practice);
  await practice.merge();
  const apart = await restored(practice, backup);
  const { api } = await restored(apart, filesIn(practice.settings, 'replaced')[0]);
  expect(await api.getClient(practice.anna)).toMatchObject({ email: ANNES, mergedIds: [practice.anne.id] });
});

test('an alert that a merge joined is kept for the client who stays, when nothing tells whose part is whose', async () => {
  const practice = await startWithBoth({ alert: 'Pacemaker' }, start);
  const { api, anne, anna, settings } = practice;
  await api.updateClient({ id: anne.id, alert: 'Latex' });
  const backup = await backUpNow(practice);
  await practice.merge();
  const apart = await restored(practice, backup);
  await apart.api.deleteClient(anna);
  const after = await restored(apart, filesIn(settings, 'replaced')[0], 'missing');
  expect((await after.api.getClient(anne)).alert).toContain('Latex');
});
