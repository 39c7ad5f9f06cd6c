import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect } from 'vitest';
import { ONLINE } from '../server/test/support/apiClient';
import { test } from './support/browserTest';

test('a first place is added to the services, and the profile says how to get in touch', async ({
  startWorking,
}) => {
  const { user, anonymous, slug } = await startWorking(ONLINE);
  await user.tab('Settings');
  await user.tap(/^Places/);
  await user.tap('Add place');
  await user.type('Name', 'Garden studio');
  await user.type('Address', '14 Alder Lane');
  await user.tap('Save');
  await user.tap(/Garden studio.*14 Alder Lane/);
  expect(await user.control('switch', 'Deep tissue').isChecked()).toBe(true);
  await user.page.goto('/settings/profile');
  await user.type('Phone', '07700 900100');
  await user.type('About your practice', 'Calm hands.');
  await user.choose('Sunday');
  await user.tap('Save');
  await user.tab('Schedule');
  expect(
    await user.control('radiogroup', 'Day').getByRole('radio').first().getAttribute('aria-label'),
  ).toMatch(/^Sunday/);
  expect(await anonymous.getPublicPractice({ slug })).toMatchObject({
    phone: '07700 900100',
    about: 'Calm hands.',
    services: [{ place: { name: 'Garden studio', address: '14 Alder Lane' } }],
  });
});

test('the link gets a name, its QR code scans, and the rules take what people type', async ({
  startWorking,
}) => {
  const { user, api, address } = await startWorking(ONLINE);
  await user.tab('Services');
  await user.tap(/Your booking page/);
  await user.tap(/^Link name/);
  await user.type('Link name', 'Maya Massage');
  await user.tap('Save');
  await user.tap('QR code');
  const { data, width, height } = PNG.sync.read(await user.control('img', /QR code/).screenshot());
  expect(jsQR(data, width, height).data).toBe(`${address}/book/maya-massage`);
  await user.tap('Close');

  await user.tap(/^Booking rules/);
  await user.type('Cancellation cut-off (hours)', '24 h');
  await user.type('Book ahead (days)', '2 months');
  await user.tap('Save');
  await user.sees('Enter a whole number of days');
  await user.type('Book ahead (days)', '60 days');
  await user.choose('30 min');
  await user.tap('Save');
  await user.sees('cancel until 24 hours before');
  expect(await api.getPractitioner()).toMatchObject({
    cancelCutoffHours: 24,
    horizonDays: 60,
    slotStepMin: 30,
  });
});

test('emails to clients are set for the practice and for one client', async ({ startWorking }) => {
  const { user, api, client } = await startWorking();
  await user.page.goto('/settings/client-emails');
  await user.sees('not set up to send email');
  await user.choose('2 days');
  await expect.poll(async () => (await api.getPractitioner()).clientReminderHours).toBe(48);
  await user.page.goto(`/clients/${client.id}/edit`);
  await user.type('Email', 'zoe@example.com');
  await user.tap('Email about appointments', 'switch');
  await user.tap('Save');
  await expect.poll(() => api.getClient(client)).toMatchObject({ email: 'zoe@example.com', messages: false });
});
