import Sqlite from 'better-sqlite3';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PASSWORD } from './support/apiClient';
import { SQLITE, startServer, temporaryFolder } from './support/testServer';

const PREFIX = '01900000-0000-7000-8000-';
const TOUCH = {
  id: 'touch',
  kind: 'oneOf',
  required: true,
  flagged: true,
  choices: ['Yes', 'Ask me each time', 'No'],
};

/** A database of 0.3.0, with more of what that release wrote. */
async function upgraded(furnish) {
  const DATA_DIR = temporaryFolder();
  const file = join(DATA_DIR, 'practice.sqlite');
  copyFileSync(join(import.meta.dirname, 'fixtures', '0.3.0.sqlite'), file);
  const old = new Sqlite(file);
  furnish(old, (table, fields) => {
    const row = { ...old.prepare(`select * from ${table}`).get(), id: crypto.randomUUID(), ...fields };
    const values = Object.values(row);
    old.prepare(`insert into ${table} values (${values.map(() => '?')})`).run(values);
  });
  old.close();
  const { anonymous } = await startServer({ env: { DATA_DIR, ...SQLITE } });
  return anonymous
    .as(await anonymous.login({ email: 'maya@example.com', password: PASSWORD }))
    .exportAccount();
}

test('the notes that 0.3.0’s merges and imports made are told from those that were written', async () => {
  const notes = [
    [
      'details',
      'Kept from a second record, which was merged into this one:\nPreferences: Long',
      { createdAt: 5000 },
    ],
    ['details', 'and longer', { createdAt: 4999 }],
    ['written', 'A second before', { createdAt: 4000 }],
    ['details', 'Kept from an imported file:\nShoe size: 7', { id: `${PREFIX}000000002064` }],
    ['details', 'and more cells', { id: `${PREFIX}000000002063` }],
    ['imported', 'Bad back', { id: `${PREFIX}000000003064` }],
  ];
  const { progressNotes } = await upgraded((_, addLikeFirst) => {
    addLikeFirst('imports', { idPrefix: PREFIX });
    for (const [, body, fields] of notes)
      addLikeFirst('progressNotes', { body, appointmentId: null, visitAt: null, ...fields });
  });
  const kindOf = (text) => progressNotes.find(({ body }) => body === text).kind;
  expect(notes.map(([, body]) => kindOf(body))).toEqual(notes.map(([kind]) => kind));
});

test.each([
  ['May the teacher adjust your posture by hand?', ['Ask me each time', 'No']],
  ['Do you mind being touched?', TOUCH.choices],
])('a stored yoga form that asks “%s” watches for %j', async (label, watchFor) => {
  const { forms, formWordings } = await upgraded((old) => {
    for (const table of ['forms', 'formWordings'])
      old.prepare(`update ${table} set questions = ?`).run(JSON.stringify([{ ...TOUCH, label }]));
  });
  expect([forms[0].questions, formWordings[0].questions]).toMatchObject([[{ watchFor }], [{ watchFor }]]);
});
