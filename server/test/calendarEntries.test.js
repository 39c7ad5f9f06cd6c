import { MINUTE_MS } from '@wellness/core';
import { expect, test } from 'vitest';
import { writePractice } from '../src/base/runtime/writePractice';
import { raiseCalendarSequence } from '../src/practice/calendarSequence';
import { calendarIn, entriesIn, FRIDAY, startWithJo, WEDNESDAY } from './support/clientMail';

async function startAtStudio() {
  const practice = await startWithJo();
  const { api, server, service, bookJo, mailAt } = practice;
  const place = await api.createPlace({ name: 'Studio', address: '1 Old Road' });
  await api.updateService({ id: service.id, placeId: place.id });
  const visit = await bookJo(WEDNESDAY);
  const { url } = await api.createCalendarFeed({ namesClients: true });
  const mailed = async () => {
    await api.mailAppointment(visit);
    return calendarIn((await mailAt(MINUTE_MS))[0]);
  };
  const fed = async () => {
    await mailAt(MINUTE_MS);
    return entriesIn((await server.inject(new URL(url).pathname)).body)[0];
  };
  return { ...practice, place, visit, mailed, fed };
}

test.each([
  ['mailed', 'location', ({ api, place }) => api.updatePlace({ id: place.id, address: '2 New Road' })],
  ['mailed', 'summary', ({ api }) => api.updatePractitioner({ displayName: 'Oak Therapies' })],
  [
    'mailed',
    'description',
    ({ api, service }) => api.updateService({ id: service.id, instructions: 'Towel' }),
  ],
  ['fed', 'location', ({ api, place }) => api.updatePlace({ id: place.id, name: 'Barn' })],
  ['fed', 'summary', ({ api, jo }) => api.updateClient({ id: jo.id, fullName: 'Jo Jones' })],
  ['fed', 'summary', ({ api }) => api.updateCalendarFeed({ namesClients: false })],
])('a %s entry whose %s changes has a later SEQUENCE and DTSTAMP', async (way, field, change) => {
  const practice = await startAtStudio();
  const before = await practice[way]();
  await change(practice);
  const after = await practice[way]();
  expect(String(after[field]).slice(0, 40)).not.toBe(String(before[field]).slice(0, 40));
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect(after.dtstamp.compare(before.dtstamp)).toBe(1);
});

test('SEQUENCE can be raised above one that was given before, and never falls', async () => {
  const { server, practitioner, mailed } = await startAtStudio();
  for (const given of [40, 7]) {
    await writePractice({ context: server.context, practitionerId: practitioner.id }, (write) =>
      raiseCalendarSequence(write, given),
    );
    expect((await mailed()).sequence).toBeGreaterThan(40);
  }
});

test('a mail about several cancellations has a CANCEL for each, and one about a booking warns against declining', async () => {
  const { api, bookJo, mailAt } = await startWithJo();
  const visits = [await bookJo(WEDNESDAY), await bookJo(FRIDAY)];
  expect((await mailAt())[0].text).toContain('in your calendar does not cancel it');
  await api.cancelAppointments({ items: visits.map(({ id, version }) => ({ id, version })) });
  const [{ attachments }] = await mailAt();
  expect(attachments.map(({ content }) => entriesIn(content))).toMatchObject(
    visits.map(({ id }) => [{ uid: id, method: 'CANCEL' }]),
  );
});
