import { DAY_MS, isoOf, STARTER_FORMS } from '@wellness/core';
import { expect } from 'vitest';
import { newPractice } from '../server/test/support/apiClient';
import { LONG_CONSENT, withForm } from '../server/test/support/forms';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { addressOpenedBy, startMailed } from './support/mailedProduct';

const FRIDAY = '2030-06-14T09:00:00Z';
const SMALL_WITHOUT_SCRIPT = { javaScriptEnabled: false, viewport: { width: 320, height: 568 } };

const pathIn = (text) => /\/book\/f\/[\w-]+/.exec(text)[0];
const tick = ({ page }, question, answer) =>
  page.getByRole('group', { name: question }).getByLabel(answer, { exact: true }).check();

test('a starter form goes out with a booking, is filled in without script, and is read', async ({
  startWorking,
}) => {
  const { user, api, book, newMail, open } = await startMailed(startWorking);
  await user.tab('Settings');
  await user.tap(/^Forms/);
  await user.tap('Start from “Massage intake”');
  await user.tap('Deep tissue', 'switch');
  await user.tap('Save');
  await user.sees('13 questions · Deep tissue');
  const visit = await book(FRIDAY);
  await user.page.goto(`/appointments/${visit.id}`);
  await user.sees('Form missing');

  const client = await open({ path: pathIn((await newMail())[0].text), ...SMALL_WITHOUT_SCRIPT });
  await client.type('Date of birth', '3/4/1990');
  await client.type('What would you like help with? (required)', 'Sciatica');
  await tick(client, /^How much does it hurt/, '7');
  await tick(client, /^Do any of these/, 'Diabetes');
  await tick(client, /^Are you pregnant/, 'Yes');
  await tick(client, /^What pressure/, 'Firm');
  await tick(client, /^What pressure/, 'Leave blank');
  await tick(client, /^I agree to massage/, 'I agree');
  await client.type('Your full name', 'Zoë Álvarez');
  await client.tap('Send');
  await client.sees('This could be 4 March 1990 or 3 April 1990');
  await client.type('Date of birth', '3 april 90');
  await tick(client, /^My answers are true/, 'I agree');
  await client.tap('Send');
  await client.sees('Thank you');
  const [response] = (await api.listFormResponses()).items;
  expect(['born', 'pain', 'pregnant', 'pressure'].map((id) => response.answers[id])).toEqual([
    ['1990-04-03'],
    ['7'],
    ['yes'],
    undefined,
  ]);

  await user.seesNo('Form missing');
  await user.sees('Diabetes');
  await user.page.goto('/');
  await user.tap(/^New form: Zoë Álvarez/);
  await user.sees('Signed by Zoë Álvarez on 10 Jun 2030');
  const top = async (words) => (await user.page.getByText(words).last().boundingBox()).y;
  expect(await top('Diabetes')).toBeLessThan(await top('Sciatica'));
  await user.tap('Back');
  await user.seesNo('Needs you');
});

test('Back after sending shows the next person no answers, and a long consent fits 320 px', async ({
  startWorking,
}) => {
  const { api, client, open } = await startWorking();
  const questions = [
    { id: 'reason', kind: 'text', label: 'Why?' },
    { id: 'consent', kind: 'consent', label: LONG_CONSENT },
  ];
  const { id: formId } = await api.createForm({ name: 'Consent', questions });
  const { url } = await api.createFormLink({ clientId: client.id, formId });
  const visitor = await open({ path: pathIn(url), viewport: SMALL_WITHOUT_SCRIPT.viewport });
  const { page } = visitor;
  expect(LONG_CONSENT).toHaveLength(300);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await visitor.type('Why?', 'Sciatica');
  await visitor.control('button', 'Send').dblclick();
  await visitor.sees('Thank you');
  await page.goBack();
  expect(await page.locator('textarea').count()).toBe(0);
  expect((await api.listFormResponses()).items).toHaveLength(1);
});

test('a client without a visit is texted a form, or scans it, and the code gives way to the answers', async ({
  startWorking,
}) => {
  const { user, client, answer } = await withForm(await startWorking());
  await user.page.goto(`/clients/${client.id}`);
  await user.tap('Send a form');
  await user.tap('Text link');
  expect(await addressOpenedBy(user, 'Open the text')).toMatch(
    /^sms:\+12025550143\?&body=Maya Okafor asks you to fill in “Massage intake”: http.*\/book\/f\/[\w-]{43}$/,
  );
  await user.tap('QR code');
  await user.control('img', 'QR code for Massage intake').waitFor();
  const formToken = (await user.page.getByText(/\/book\/f\//).innerText()).split('/').at(-1);
  await answer({ formToken });
  await user.tap('Read them');
  await user.sees('Almond oil');
  await answer({ formToken }, { allergies: 'Walnut oil' });
  await user.tap('Show the newest');
  await user.sees('Walnut oil');
});

test('a form is built from nothing, and another device’s edit is kept beside it', async ({
  startWorking,
}) => {
  const { user, api } = await startWorking();
  await user.page.goto('/settings/forms');
  await user.tap('Start a blank form');
  await user.type('Name', 'Check-in');
  const add = async (kind, label, field = 'Question') => {
    await user.tap('Add a question');
    await user.tap(kind);
    await user.type(field, label);
  };
  await add(/^One choice/, 'Which side?');
  await user.type('Choices', 'Left');
  await add(/^Consent/, 'I agree to cupping.', 'What they agree to');
  await user.tap('Move up');
  await user.tap('Done');
  await user.tap('Save');
  await user.sees('Give at least two choices.');
  await user.type('Choices', 'Left\n\nRight\n');
  await user.tap('Flagged', 'switch');
  await user.tap('Save');
  await user.tap(/^Check-in/);
  const [form] = (await api.listForms()).items;
  expect(form.questions).toMatchObject([
    { kind: 'consent', required: true },
    { label: 'Which side?', choices: ['Left', 'Right'], flagged: true },
  ]);

  await user.tap(/^Which side/);
  await user.type('Question', 'Which side hurts?');
  const added = { id: 'since', kind: 'date', label: 'Since when?' };
  await api.updateForm({ id: form.id, questions: [form.questions[1], added] });
  await user.tap('Save');
  await user.sees('This form changed elsewhere');
  await user.tap('Save');
  await user.sees('2 questions');
  expect((await api.listForms()).items[0].questions.map(({ label }) => label)).toEqual([
    'Which side hurts?',
    'Since when?',
  ]);
});

test('answers from over a year ago are read offline, and a yearly form is missing again', async ({
  startProduct,
}) => {
  const product = await startProduct();
  const practice = await withForm({ ...product, ...(await newPractice(product.anonymous)) });
  const { api, service, form, book, email, clock, newLink, answer } = practice;
  await answer(await newLink(), { allergies: 'Walnut oil' });
  await answer(await newLink());
  await api.updateForm({ id: form.id, questions: form.questions.filter(({ id }) => id !== 'pregnant') });
  await api.updateService({ id: service.id, formYearly: true });
  await book(isoOf(Date.parse(FRIDAY) + 400 * DAY_MS));
  clock.now += 400 * DAY_MS;

  const user = await product.signedIn(email);
  await user.sees('New form: Zoë Álvarez');
  await user.page.context().setOffline(true);
  await user.tap(/Next.*Zoë/);
  await user.sees('is due again after a year');
  await user.tap(/^All 13 answers/);
  await user.sees('Are you pregnant, or could you be?');
  await user.sees('Almond oil');
  await user.tap(/Zoë Álvarez/);
  await user.sees('Older answers are not saved on this device');
  await user.page.context().setOffline(false);
  await user.tap(/Earlier answers/);
  await user.sees('Walnut oil');
});

test('a practice sees nothing of forms or tax until it has them', async ({ startWorking }) => {
  const { user, api, book, client, service } = await startWorking();
  const visit = await book(FRIDAY);
  for (const [path, words] of [
    [`/appointments/${visit.id}`, 'Cancel appointment'],
    [`/clients/${client.id}`, 'Progress notes'],
    [`/services/${service.id}`, 'Bookable online'],
  ]) {
    await user.page.goto(path);
    await user.sees(words);
    expect(await user.page.getByText(/\bforms?\b|Price includes/i).count()).toBe(0);
  }
  const form = await api.createForm({ name: 'Check-in', questions: [{ id: 'a', kind: 'text', label: '?' }] });
  await api.updatePaymentSettings({ taxName: 'VAT', taxRate: 20 });
  await user.tap('Price includes VAT', 'switch');
  await user.choose('Check-in');
  await user.tap('Ask every year', 'switch');
  await user.tap('Save');
  await expect
    .poll(async () => (await api.listServices()).items)
    .toMatchObject([{ formId: form.id, formYearly: true, taxed: false }]);
});

test('the register shows a refusal to be touched and a missing form, and nothing of a consent to it', async ({
  startWorking,
}) => {
  const { user, api, anonymous, client } = await startWorking();
  const questions = STARTER_FORMS.yoga.questions.filter(({ id }) => ['touch', 'injuries'].includes(id));
  const form = await api.createForm({ name: 'Yoga health form', questions });
  const yoga = { name: 'Yoga', durationMin: 60, priceMinor: 1400, capacity: 12, formId: form.id };
  const when = { serviceId: (await api.createService(yoga)).id, startsAt: monday('14:00') };
  const { id } = await api.createClass(when);
  for (const [{ id: clientId }, ...responses] of [
    [client, { touch: 'Yes', injuries: 'Torn meniscus' }, { touch: 'No' }],
    [await api.createClient({ fullName: 'Theo Lund' }), { touch: 'Yes' }],
    [await api.createClient({ fullName: 'Ida Berg' })],
  ]) {
    await api.createAppointment({ ...when, clientId });
    const { formToken } = await api.createFormLink({ clientId, formId: form.id });
    for (const answers of responses) await anonymous.answerForm({ formToken, version: 1, answers });
  }
  await user.catchesUp();
  await user.page.goto(`/classes/${id}`);
  await user.sees('May the teacher adjust your posture by hand? No');
  await user.sees(/Torn meniscus \(.*2030\)/);
  await user.sees('Form missing: Yoga health form');
  await user.seesNo('by hand? Yes');
  await user.tap(/^Zoë/);
  await user.sees(/^Answered on .*2030/);

  await user.page.goto(`/settings/forms/${form.id}`);
  await user.tap(/^May the teacher/);
  await user.tap('Ask me each time', 'checkbox');
  await user.tap('Save');
  await expect.poll(async () => (await api.listForms()).items[0].questions[1].watchFor).toEqual(['No']);
});

test('a missing form is emailed from its appointment, which shows that it went', async ({ startWorking }) => {
  const { user, book, newMail } = await withForm(await startMailed(startWorking));
  const visit = await book(FRIDAY, { notifyClient: false });
  await user.catchesUp();
  await user.page.goto(`/appointments/${visit.id}`);
  await user.sees('An email goes to zoe@example.com');
  await user.tap('Email link');
  await user.sees('Form waiting');
  expect(await newMail()).toMatchObject([{ text: expect.stringContaining('/book/f/') }]);
  await user.sees('Form sent');
  await user.control('button', 'Email again').waitFor();
});

test('a form whose mail is refused waits in Needs you, and is sent again from there', async ({
  startWorking,
}) => {
  const { user, api, client, form, smtp, newMail } = await withForm(await startMailed(startWorking));
  smtp.refuseWith = 550;
  await api.mailForm({ formId: form.id, clientId: client.id });
  await user.sees('Form not sent: Zoë Álvarez');
  await user.sees(`${form.name} · zoe@example.com · The address was refused`);
  smtp.refuseWith = undefined;
  await user.tap('Send again');
  await user.seesNo('Form not sent');
  expect(await newMail()).toMatchObject([{ text: expect.stringContaining('/book/f/') }]);
});
