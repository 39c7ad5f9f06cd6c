import { expect } from 'vitest';
import { newPractice } from '../server/test/support/apiClient';
import { test } from './support/browserTest';

test('a client books a term without script, and moves one date', async ({ startProduct }) => {
  const { anonymous, open } = await startProduct();
  const { api, slug, service, book } = await newPractice(anonymous, {
    service: { name: 'Slow flow', capacity: 2, bookableOnline: true },
  });
  const repeat = { unit: 'week', every: 1, count: 6 };
  await api.createClass({ serviceId: service.id, startsAt: '2030-06-11T09:00:00Z', repeat });

  const visitor = await open({ path: `/book/${slug}`, javaScriptEnabled: false });
  await visitor.tap('Timetable', 'link');
  for (const day of [/11 Jun/, /18 Jun/, /25 Jun/, / 2 Jul/, / 9 Jul/]) await visitor.tap(day, 'checkbox');
  await visitor.tap('Continue');
  await visitor.type('Your name (required)', 'Mara Lind');
  await visitor.type('Email (required)', 'lind@example.com');
  await book('2030-06-18T09:00:00Z');
  await book('2030-06-18T09:00:00Z');
  await visitor.tap('Book 5 dates');
  await visitor.sees('18 Jun at 10:00 is full');
  await visitor.tap('Book');
  await visitor.sees('Your 4 dates are confirmed');

  await visitor.page
    .getByRole('link', { name: /\/book\/manage\// })
    .first()
    .click();
  await visitor.tap('Move', 'link');
  await visitor.tap(/16 Jul/);
  await visitor.tap('Yes, move it');
  await visitor.sees('Your booking is confirmed');
  const seats = (await api.listAppointments()).items.filter(({ source }) => source === 'platform');
  expect(seats.map(({ startsAt }) => startsAt.slice(5, 10)).sort()).toEqual([
    '06-25',
    '07-02',
    '07-09',
    '07-16',
  ]);
});
