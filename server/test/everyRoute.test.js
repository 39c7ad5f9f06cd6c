import { routes } from '@wellness/core';
import { expect, test } from 'vitest';
import { PASSWORD } from './support/apiClient';
import { furnishPractice, NEED_MAIL } from './support/routeExamples';
import { sharedServer } from './support/sharedServer';
import { everyRow } from './support/testServer';

const namesARecord = (field) => /^(id|ids|items|classes|attended|token)$|Id$/.test(field);
// These answer "done" when there is nothing of the caller's to act on.
const IGNORE_UNKNOWN_IDS = ['markActivityRead', 'deleteDeviceToken'];

const rowsAsText = async (db) =>
  Object.values(await everyRow(db))
    .flat()
    .map((row) => JSON.stringify(row));

const twoPractices = sharedServer(async ({ anonymous, db }) => {
  const victim = await furnishPractice(anonymous, 'Victim');
  const owned = await rowsAsText(db);
  const caller = await furnishPractice(anonymous, 'Caller');
  const revoked = anonymous.as(await anonymous.login({ email: caller.email, password: PASSWORD }));
  await anonymous.logout(revoked.tokens);
  return { victim, owned, caller, revoked };
});

test.each(Object.entries(routes))('%s gives and changes nothing without the right to', async (name, spec) => {
  const { anonymous, db, victim, owned, caller, revoked } = await twoPractices();
  const [own, theirs] = [caller.examples[name], victim.examples[name]];
  expect(own, 'every route needs an example').toBeDefined();

  const refused = async (api, request, statuses) => {
    const before = await everyRow(db);
    const reply = await api[name](request);
    expect(statuses).toContain(reply.status);
    expect(JSON.stringify(reply)).not.toContain('Victim');
    if (reply.status >= 400) expect(await everyRow(db)).toEqual(before);
  };
  if (!spec.public) for (const api of [anonymous, revoked]) await refused(api, own, [401]);
  if (name === 'refresh') await refused(anonymous, revoked.tokens, [401]);
  for (const link of ['manageToken', 'formToken'])
    if (own[link]) await refused(anonymous, { ...own, [link]: victim.practitioner.id }, [404]);
  if (victim.takenIds[name]) await refused(caller.api, { ...own, id: victim.takenIds[name] }, [422]);
  for (const field of Object.keys(own).filter((each) => namesARecord(each) && own[each] !== theirs[each])) {
    await refused(
      caller.api,
      { ...own, [field]: theirs[field] },
      IGNORE_UNKNOWN_IDS.includes(name) ? [204] : [404, 422],
    );
  }

  // The example itself works, so the refusals above were about rights.
  const reply = await caller.api[name](own);
  expect(reply.code).toBe(NEED_MAIL[name]);
  expect(JSON.stringify(reply)).not.toMatch(new RegExp(`Victim|${victim.practitioner.id}`));
  const after = new Set(await rowsAsText(db));
  expect(owned.filter((row) => !after.has(row))).toEqual([]);
});
