import { expect } from 'vitest';
import { ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';

async function chooseTime(visitor, time) {
  await visitor.tap(/Deep tissue/, 'link');
  await visitor.sees('Times are in Europe/London time');
  await visitor.tap(time);
  await visitor.type('Your name (required)', 'Mara Lind');
  await visitor.type('Email (required)', 'lind@example.com');
}

test('a client books, moves and cancels on the page, and the open app follows', async ({ startWorking }) => {
  const { user, open } = await startWorking();
  await user.tab('Settings');
  await user.tap(/Online booking/);
  await user.tap('Deep tissue', 'switch');
  await user.seesNo('Clients cannot book');
  const link = await user.page.getByText(/^http.*\/book\//).innerText();
  await user.page.goto('/');

  const visitor = await open({ path: link, javaScriptEnabled: false });
  await chooseTime(visitor, '10:00');
  await visitor.type('Note', '<b>Stiff</b> neck');
  await visitor.tap('Request booking');
  await visitor.sees('Your request has been sent');
  await user.sees('Requested: Mara Lind');
  await user.tap(/^New request/);
  await user.sees('<b>Stiff</b> neck');
  await user.tap('Accept');
  await user.sees('Confirmed');

  await visitor.page.reload();
  await visitor.sees('Your booking is confirmed');
  await visitor.tap('Move', 'link');
  await visitor.tap(/12 June/, 'link');
  await visitor.tap('14:00');
  await visitor.tap('Yes, move it');
  await user.sees('14:00 – 15:00');
  await visitor.tap('Cancel', 'link');
  await visitor.tap('Yes, cancel it');
  await visitor.sees('Your booking is cancelled');
  await user.sees('Cancelled by the client');
});

test('a time lost to someone else says so, and keeps what was typed', async ({ startWorking }) => {
  const { open, slug, book, api, user } = await startWorking(ONLINE);
  const visitor = await open({ path: `/book/${slug}` });
  await chooseTime(visitor, '10:00');
  await visitor.type('Phone', 'call me');
  await visitor.tap('Request booking');
  await visitor.sees('7 to 15 digits');
  await visitor.type('Phone', '07700 900123');
  await book(monday('10:00'));
  await visitor.tap('Request booking');
  await visitor.sees('Someone else has just taken this time');
  await visitor.field('Another time').selectOption(monday('11:00'));
  await visitor.tap('Request booking');
  await visitor.sees('at 11:00');
  expect((await api.listClients()).items).toContainEqual(
    expect.objectContaining({ fullName: 'Mara Lind', phone: '07700 900123' }),
  );

  await user.tap('Dismiss');
  await user.tab('Settings');
  await user.tap(/Notifications.*1 unread/);
  await user.tap('Mark all read');
  await user.seesNo('Mark all read');
  await user.tap('Cancellations', 'switch');
  await user.choose('1 hour');
  await expect
    .poll(() => api.getNotificationPrefs())
    .toMatchObject({ cancellation: false, newBooking: true, reminderMinutes: 60 });
});
