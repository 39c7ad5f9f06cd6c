import { DAY_MS } from '@wellness/core';
import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SYNCED_TABLES } from '../src/sync/syncedRecords';
import { newPractice } from './support/apiClient';
import { withForm } from './support/forms';
import {
  backUpNow,
  damagePageWith,
  filesIn,
  liveFile,
  lossReport,
  restored,
  start,
} from './support/restoring';
import { addFormerClient, furnishPractice } from './support/routeExamples';
import { monday } from './support/testServer';

const ZOE = 'Zoë Álvarez, +1 (202) 555-0143';
const reportOf = ({ settings }) => lossReport(settings).replace(/Monday,? 10 June 2030 at /g, '');

test('an alert, a charge, a pack, time off and a setting are each reported, without the alert’s text', async () => {
  const practice = await start();
  const { api, client, book } = practice;
  const visit = await book(monday('10:00'));
  const removed = await api.createTimeOff({ startsAt: monday('12:00'), endsAt: monday('13:00') });
  const backup = await backUpNow(practice);
  await api.updateClient({ id: client.id, alert: 'Latex' });
  await api.setCharge({ id: visit.id, version: 1, chargeMinor: 4000 });
  await api.createPack({ clientId: client.id, name: 'Five', visits: 5, priceMinor: 100 });
  await api.createTimeOff({ startsAt: monday('14:00'), endsAt: monday('15:00') });
  await api.deleteTimeOff(removed);
  await api.updatePractitioner({ noticeHours: 48 });
  expect((await restored(practice, backup)).printed).toContain('Practitioners to tell: 1.');
  expect(reportOf(practice).trim().split('\n').slice(1)).toEqual([
    'Lost in appointments: 1',
    `- Changed back (charge): 10:00, confirmed, Deep tissue, charged £40.00, ${ZOE}`,
    `  Now: 10:00, confirmed, Deep tissue, ${ZOE}`,
    'Lost in packs: 1',
    `- Missing: Five, ${ZOE}`,
    'Lost in clients: 1',
    `- Changed back (alert): ${ZOE}`,
    'Lost in time off: 2',
    '- Was removed, and is back: 12:00, until 13:00',
    '- Missing: 14:00, until 15:00',
    'Lost in settings: 1',
    '- Changed back: practitioner (notice hours)',
  ]);
});

test('every declared record that is not derived from another is reported', async () => {
  const practice = await start();
  const backup = await backUpNow(practice);
  await furnishPractice(practice.anonymous, 'Mine');
  await restored(practice, backup);
  const report = reportOf(practice).replaceAll(' ', '').toLowerCase();
  const unreported = SYNCED_TABLES.filter(({ name }) => !report.includes(`lostin${name.toLowerCase()}:`));
  expect(unreported.map(({ name }) => name).sort()).toEqual([
    ...['activity', 'busyTimes', 'deletedNotes', 'formWordings', 'noteRevisions'],
  ]);
});

test('nothing is called lost when a practice with one of everything is restored as it was', async () => {
  const practice = await start();
  const { api, former } = await furnishPractice(practice.anonymous, 'Mine');
  await practice.newMail();
  const backup = await backUpNow(practice);
  await api.deleteClient({ id: former.clientId });
  await practice.newMail();
  expect((await restored(practice, backup)).printed).toContain('Nor was any other record or setting.');
});

test('what the reading of a calendar notes for itself is no loss', async () => {
  const practice = await start();
  await furnishPractice(practice.anonymous, 'Mine');
  await practice.newMail();
  const backup = await backUpNow(practice);
  const reading = practice.db.updateTable('calendars').set({ clockLeaptAt: 1, copiedTimes: '[[1,2]]' });
  expect(await reading.returning('id').execute()).not.toEqual([]);
  expect((await restored(practice, backup)).printed).toContain('Nor was any other record or setting.');
});

test('a damaged table is named, and the rest is still listed', async () => {
  const practice = await start();
  const backup = await backUpNow(practice);
  await practice.api.createNote({ clientId: practice.client.id, body: 'Sciatica' });
  await practice.book(monday('10:00'));
  await practice.stop();
  damagePageWith(liveFile(practice.settings), 'Sciatica');
  expect((await restored(practice, backup)).printed).toContain(
    'What was lost in progress notes cannot be listed.',
  );
  expect(reportOf(practice)).toContain('Lost in appointments: 1');
});

test('lost payments, voids and answers are listed', async () => {
  const practice = await withForm(await start());
  const { api, book, newLink, answer } = practice;
  const payment = { appointmentId: (await book(monday('10:00'))).id, amountMinor: 1000, method: 'cash' };
  await api.createPayment(payment);
  const voided = await api.createPayment(payment);
  const backup = await backUpNow(practice);
  await api.voidPayment(voided);
  await api.createPayment({ ...payment, amountMinor: 4500, tipMinor: 500, method: 'card' });
  await answer(await newLink());
  await restored(practice, backup);
  expect(reportOf(practice)).toContain('Lost in form responses: 1');
  expect(reportOf(practice)).toContain(`Lost in payments: 2
- Changed back (voided at): Receipt 2, 2030-06-10, void, Deep tissue, cash, £10.00, ${ZOE}
  Now: Receipt 2, 2030-06-10, Deep tissue, cash, £10.00, ${ZOE}
- Missing: Receipt 3, 2030-06-10, Deep tissue, card, £45.00, tip £5.00, ${ZOE}`);
});

test('what was lost is listed by practitioner in a private file, which expires', async () => {
  const practice = await start();
  const { api, anonymous, client, settings, email, book, bookOnline } = practice;
  await newPractice(anonymous);
  await book(monday('09:00'));
  const [moved, cancelled] = [await book(monday('10:00')), await book(monday('11:00'))];
  const backup = await backUpNow(practice);
  await api.updateAppointment({ id: moved.id, version: 1, startsAt: monday('14:00') });
  await api.setAppointmentStatus({ id: cancelled.id, version: 1, status: 'cancelled' });
  await bookOnline(monday('16:00'));
  await api.createNote({ clientId: client.id, body: 'Sciatica' });
  await api.deleteClient({ id: (await addFormerClient(practice, 'Quillon')).clientId });
  const newcomer = await newPractice(anonymous);

  const { printed, server, clock } = await restored(practice, backup);
  const [file] = filesIn(settings, 'lost-bookings');
  expect(printed).toMatch(
    new RegExp(`changed back: \\d+. Practitioners to tell: 2. What each lost is in ${file}`),
  );
  expect(printed).not.toMatch(/Zoë|Lind|@/);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const [own, newcomers] = reportOf(practice)
    .replace(/ \([a-z ,]+\):/g, ':')
    .trim()
    .split('\n\n');
  expect(own).toContain(`Maya Okafor <${email}> (Europe/London)`);
  expect(own).toContain(`Lost in appointments: 4
- Changed back: 11:00, cancelled, Deep tissue, ${ZOE}
  Now: 11:00, confirmed, Deep tissue, ${ZOE}
- Missing: 12:00, cancelled, Deep tissue, charged £65.00
- Changed back: 14:00, confirmed, Deep tissue, ${ZOE}
  Now: 10:00, confirmed, Deep tissue, ${ZOE}
- Missing: 16:00, requested, Deep tissue, Mara Lind, lind@example.com`);
  for (const count of ['clients: 1', 'progress notes: 1', 'payments: 1'])
    expect(own).toContain(`Lost in ${count}`);
  expect(own).not.toMatch(/Quillon|Sciatica/i);
  expect(newcomers).toContain(`<${newcomer.email}> (Europe/London)\nThis account is newer than the backup`);

  clock.now += 14 * DAY_MS;
  await server.jobs.runAll();
  expect([...filesIn(settings, 'lost'), ...filesIn(settings, 'replaced')]).toEqual([]);
});
