import { expect } from 'vitest';
import { newPractice, ONLINE } from '../server/test/support/apiClient';
import { test } from './support/browserTest';

const OWN_ZONE = /^Show times in my time zone/;

async function visit(startProduct, device) {
  const product = await startProduct();
  const practice = await newPractice(product.anonymous, ONLINE);
  return { ...practice, visitor: await product.open({ path: `/book/${practice.slug}`, ...device }) };
}

async function sendDetails(visitor) {
  await visitor.type('Your name (required)', 'Mara Lind');
  await visitor.type('Email (required)', 'lind@example.com');
  await visitor.tap('Request booking');
  await visitor.sees('Your request has been sent');
}

test('a visitor far away is offered their own zone, and books in it, in one request a page', async ({
  startProduct,
}) => {
  const { visitor, api } = await visit(startProduct, { timezoneId: 'America/New_York', locale: 'en-US' });
  const requests = [];
  visitor.page.on('request', (request) => requests.push(request.url()));
  await visitor.tap(OWN_ZONE, 'link');
  await visitor.sees('Times are in America/New York time');
  await visitor.tap('All times', 'link');
  await visitor.sees('Morning');
  expect(await visitor.control('link', OWN_ZONE).count()).toBe(0);
  await visitor.tap('5:00 AM');
  await visitor.sees('Your details');
  expect(requests).toHaveLength(3);
  await sendDetails(visitor);
  await visitor.sees(/June 10, 2030 at 5:00\sAM/);
  expect((await api.listAppointments()).items).toMatchObject([{ startsAt: '2030-06-10T09:00:00.000Z' }]);
});

test('another zone is offered only where the times listed would read differently', async ({
  startProduct,
}) => {
  // Lagos has London's time in summer, and is an hour ahead in winter.
  const { visitor, slug, service } = await visit(startProduct, { timezoneId: 'Africa/Lagos' });
  expect(await visitor.control('link', OWN_ZONE).count()).toBe(0);
  await visitor.page.goto(`/book/${slug}/${service.id}?date=2030-12-02`);
  await visitor.tap(OWN_ZONE, 'link');
  await visitor.sees('Times are in Africa/Lagos time');
  await visitor.sees('Monday, 2 December 2030');
});

test('without script a zone is chosen from a list', async ({ startProduct }) => {
  const { visitor } = await visit(startProduct, { javaScriptEnabled: false });
  await visitor.tap('Change time zone', 'link');
  await visitor.field('Time zone').selectOption({ label: 'Tokyo (Asia)' });
  await visitor.tap('Show times');
  await visitor.tap('Mon 10 Jun 17:00');
  await visitor.sees('Mon 10 Jun at 09:00 at the practice');
});

test('Book, Back and send again corrects the booking that was made', async ({ startProduct }) => {
  const { visitor, api } = await visit(startProduct, { javaScriptEnabled: false });
  await visitor.tap('Tue 11 Jun 09:00');
  await sendDetails(visitor);
  await visitor.page.goBack();
  expect(await visitor.field('Your name (required)').inputValue()).toBe('Mara Lind');
  await visitor.type('Note', 'I am 20 weeks pregnant');
  await visitor.type('Email (required)', 'mara@example.com');
  await visitor.tap('Request booking');
  await visitor.sees('Your request has been sent');
  await visitor.sees('mara@example.com');
  await visitor.page.goBack();
  await visitor.page.reload();
  await sendDetails(visitor);
  expect((await api.listAppointments()).items).toMatchObject([{ clientNote: 'I am 20 weeks pregnant' }]);
});
