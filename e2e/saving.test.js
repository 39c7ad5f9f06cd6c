import { expect } from 'vitest';
import { everyDay } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { holdCall, loseReply } from './support/network';

const DISK_FULL = { code: 'unavailable', message: 'The disk is full.' };

async function saveNewAppointment(user) {
  await user.tap('New appointment');
  await user.tap(/Zoë Álvarez/);
  await user.choose('10:00');
  await user.tap('Save');
}

async function startEditing(startWorking) {
  const practice = await startWorking();
  const { id } = await practice.book(monday('14:00'));
  await practice.user.tap(/Next · Today/);
  await practice.user.tap('Edit');
  return { ...practice, id, stored: () => practice.api.getAppointment({ id }) };
}

test.for(['the button', 'the browser'])(
  'Back by %s in mid-save waits: it shows a failure, and leaves after a success',
  async (way, { startWorking }) => {
    const { user, api } = await startWorking();
    const back = () => (way === 'the button' ? user.tap('Back') : user.page.evaluate(() => history.back()));
    let answer = await holdCall(user, '/appointments');
    await saveNewAppointment(user);
    await back();
    await answer(DISK_FULL);
    await user.sees('The disk is full.');

    answer = await holdCall(user, '/appointments');
    await user.tap('Save');
    await user.tap('Back');
    await answer();
    await user.sees('1 appointment today');
    await user.tab('Clients');
    expect((await api.listAppointments()).items).toHaveLength(1);
  },
);

test('choosing the old time again after a lost reply stores the old time', async ({ startWorking }) => {
  const { user, stored } = await startEditing(startWorking);
  await loseReply(user, '/appointments/*');
  await user.choose('16:00');
  await user.tap('Save');
  await user.sees('No connection');
  await user.choose('14:00');
  await user.tap('Save');
  await user.sees('Confirmed');
  expect(await stored()).toMatchObject({ startsAt: monday('14:00'), version: 3 });
});

test('another device’s move is shown, the strip follows it, and what is typed meanwhile stays', async ({
  startWorking,
}) => {
  const { user, api, id, stored } = await startEditing(startWorking);
  await api.updateAppointment({ id, version: 1, startsAt: '2030-06-12T15:00:00Z' });
  const answer = await holdCall(user, '/appointments/*');
  await user.type('Note', 'Bring');
  await user.tap('Save');
  await user.type('Note', 'Bring oil');
  await answer();
  await user.sees(/changed elsewhere.*12 Jun.*16:00/);
  expect(await user.control('radio', /Wednesday,? 12 June/).isChecked()).toBe(true);
  await user.tap('Save');
  await user.sees('Your note');
  expect(await stored()).toMatchObject({
    startsAt: '2030-06-12T15:00:00.000Z',
    practitionerNote: 'Bring oil',
  });
});

test('a time chosen again is not dropped in silence after another device moved the visit', async ({
  startWorking,
}) => {
  const { user, api, id, stored } = await startEditing(startWorking);
  await api.updateAppointment({ id, version: 1, startsAt: monday('16:00') });
  await user.choose('14:00');
  await user.tap('Save');
  await user.sees(/changed elsewhere.*16:00/);
  await user.tap('Save');
  await user.sees('Confirmed');
  expect((await stored()).startsAt).toBe(monday('14:00'));
});

test('a booking whose reply was lost is never called unsaved', async ({ startWorking }) => {
  const { user } = await startWorking();
  await loseReply(user, '/appointments');
  await saveNewAppointment(user);
  await user.sees('but it was saved');
  await user.choose('11:00');
  await user.tap('Back');
  await user.sees('may have gone through');
  await user.tap('Keep editing');
  await user.choose('10:00');
  await user.tap('Back');
  await user.sees('1 appointment today');
});

test.for(['completed', 'cancelled'])(
  'a note typed while the visit is %s elsewhere is saved',
  async (status, { startWorking }) => {
    const { user, api, book, client } = await startWorking();
    const { id } = await book(monday('06:30'), { overrideAvailability: true });
    await user.page.goto(`/appointments/${id}/edit`);
    await user.choose('16:00');
    await user.type('Note', 'Tender knee');
    await api.setAppointmentStatus({ id, version: 1, status });
    await user.sees(/is over|has been cancelled/);
    await user.tap('Save');
    if (status === 'completed') {
      await user.sees('changed elsewhere');
      await user.tap('Save');
    }
    await user.control('tab', 'Dashboard').waitFor();
    const kept = async () =>
      (await api.getAppointment({ id })).practitionerNote ??
      (await api.listNotes({ clientId: client.id })).items[0]?.body;
    await expect.poll(kept).toBe('Tender knee');
  },
);

test('hours changed on two devices keep both changes, and the second is told', async ({ startWorking }) => {
  const { user, api } = await startWorking();
  await user.page.goto('/settings/hours');
  await user.type('Monday from', '10:00');
  await api.replaceAvailability({ rules: everyDay('09:00', '17:00').filter(({ weekday }) => weekday !== 5) });
  await user.tap('Save');
  await user.sees('changed elsewhere: Friday is off');
  await user.tap('Save');
  await user.control('tab', 'Dashboard').waitFor();
  expect(
    (await api.getAvailability()).rules.map(({ weekday, startLocal }) => `${weekday} ${startLocal}`),
  ).toEqual(['1 10:00', '2 09:00', '3 09:00', '4 09:00', '6 09:00', '7 09:00']);
});

test('an open Cancel sheet does not act on a visit that has changed hands', async ({ startWorking }) => {
  const { user, api, book } = await startWorking();
  const { id } = await book(monday('14:00'));
  await user.tap(/Next · Today/);
  await user.tap('Cancel appointment');
  await api.updateAppointment({
    id,
    version: 1,
    clientId: (await api.createClient({ fullName: 'Theo Lind' })).id,
  });
  await user.page.getByText('Theo Lind').first().waitFor({ state: 'attached' });
  await user.tap('Yes, cancel it');
  await user.sees('changed elsewhere');
  await user.sees('Theo Lind · Deep tissue');
  expect((await api.getAppointment({ id })).status).toBe('confirmed');
  await user.tap('Yes, cancel it');
  await user.sees('Cancelled by you');
});

test('a delete can be repeated, and neither it nor archiving asks about the edits afterwards', async ({
  startWorking,
}) => {
  const { user, api, book, client, service } = await startWorking();
  await book(monday('14:00'));
  const note = await api.createNote({ clientId: client.id, body: 'First try' });
  await user.page.goto(`/notes/${note.id}`);
  await user.type('Note', 'Second try');
  await loseReply(user, '/progress-notes/*');
  for (const after of ['may or may not', 'booked this week']) {
    await user.tap('Delete note');
    await user.tap('Delete');
    await user.sees(after);
  }
  await user.seesNo('Second try');

  await user.page.goto(`/services/${service.id}`);
  await user.type('Name', 'Old massage');
  await user.tap('Archive service');
  await user.sees('booked this week');
  expect((await api.listServices()).items).toMatchObject([{ name: 'Old massage', archived: true }]);
});

test('on a small phone a refusal comes into view', async ({ startWorking }) => {
  const { user, book, client } = await startWorking({ device: { viewport: { width: 375, height: 667 } } });
  await book(monday('14:00'));
  const isUncovered = (words) => () =>
    user.page.getByText(words).evaluate((element) => {
      const { left, top, bottom } = element.getBoundingClientRect();
      return [top + 1, bottom - 1].every((y) => document.elementFromPoint(left + 1, y) === element);
    });
  await user.page.goto(`/clients/${client.id}/edit`);
  await user.tap('Delete client');
  await user.sees('without your notes on them');
  await user.tap('Delete');
  await expect.poll(isUncovered('upcoming appointments')).toBe(true);

  await user.page.goto('/services/new');
  await user.control('switch', 'Bookable online').scrollIntoViewIfNeeded();
  await user.tap('Save');
  await expect.poll(isUncovered('Enter a name')).toBe(true);
});
