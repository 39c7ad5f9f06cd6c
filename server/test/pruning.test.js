import { DAY_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { ONLINE } from './support/apiClient';
import { monday, startPractice } from './support/testServer';

test('of old online bookings, only a client’s last accepted one stays, if it was made from abroad', async () => {
  const { api, server, db, clock, bookOnline } = await startPractice(ONLINE);
  const book = async (time, fullName, timeZone, status = 'confirmed') => {
    const { id } = await bookOnline(monday(time), { fullName, email: `${fullName}@example.com`, timeZone });
    return api.setAppointmentStatus({ id, version: 1, status });
  };
  await book('09:00', 'Ada', 'Asia/Tokyo');
  const last = await book('10:00', 'Ada', 'America/New_York');
  await book('11:00', 'Ada', 'Asia/Tokyo', 'cancelled');
  await book('12:00', 'Bo', 'Asia/Tokyo');
  await book('13:00', 'Bo', 'Europe/London');
  await book('14:00', 'Cy');
  clock.now += 91 * DAY_MS;
  await server.jobs.runAll();
  expect(await db.selectFrom('onlineBookings').selectAll().execute()).toMatchObject([
    { appointmentId: last.id },
  ]);
});
