import { expect } from 'vitest';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

/** Changes rows as a newer release might, and has devices fetch them. */
async function rewrite(db, changesByTable) {
  for (const [table, changes] of Object.entries(changesByTable))
    await db.updateTable(table).set(changes).execute();
  await db.updateTable('practitioners').set({ epoch: crypto.randomUUID() }).execute();
}

test('values that this app does not know are shown plainly', async ({ startWorking }) => {
  const { user, db, book } = await startWorking();
  await book(monday('10:00'));
  await rewrite(db, {
    activity: { kind: 'form_signed', detail: 'late' },
    appointments: { status: 'checked_in', currency: 'ZZZ' },
  });
  await user.page.reload();
  await user.tap(/Form signed: Zoë Álvarez.*10:00/);
  await user.sees('Checked in');
  await user.sees(/ZZZ.65\.00/);
  await user.page.goto('/schedule');
  await user.choose('Month');
  await user.sees('Zoë Álvarez');
});

test('a screen that cannot be drawn offers a way on, and an unsent note still arrives', async ({
  startWorking,
}) => {
  const { user, db, api, client } = await startWorking();
  await user.page.route('**/api/progress-notes', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: 'Later' } }),
  );
  await user.page.goto(`/clients/${client.id}`);
  await user.type('New note', 'Precious');
  await user.tap('Add note');
  await user.sees('Pending');

  await rewrite(db, { practitioners: { timeZone: 'Mars/Olympus' } });
  await user.page.reload();
  await user.sees('Your 1 unsent note stays on this device');
  await db.updateTable('practitioners').set({ timeZone: 'Europe/London' }).execute();
  await user.page.unrouteAll();
  await user.tap('Try again');
  await user.sees('Precious');
  await expect
    .poll(async () => (await api.listNotes({ clientId: client.id })).items)
    .toMatchObject([{ body: 'Precious' }]);
});
