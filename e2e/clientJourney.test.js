import { DAY_MS } from '@wellness/core';
import { expect } from 'vitest';
import { ONLINE } from '../server/test/support/apiClient';
import { monday } from '../server/test/support/testServer';
import { test } from './support/browserTest';
import { startMailed } from './support/mailedProduct';
import { printedBy } from './support/printing';

// The fourth is mistyped, and corrected later.
const PAIN_SCORES = ['8', '7', '5,5', '9', '3', '2'];

async function askForIntake(user) {
  await user.tab('Settings');
  await user.tap(/^Forms/);
  await user.tap('Start from “Massage intake”');
  await user.tap('Deep tissue', 'switch');
  await user.tap('Save');
  await user.sees('13 questions · Deep tissue');
}

async function bookFirstVisit(user) {
  await user.page.goto('/');
  await user.tap('New appointment');
  await user.tap('New client');
  await user.type('Full name', 'Joanne Smith');
  await user.type('Email', 'jo@example.com');
  await user.tap('Add client');
  await user.choose('10:00');
  await user.tap('Save');
  await user.sees('Form missing');
}

async function fillInForm(client) {
  const tick = (question, answer) =>
    client.page.getByRole('group', { name: question }).getByLabel(answer, { exact: true }).check();
  await client.type('What would you like help with? (required)', 'Sciatica');
  await tick(/^Do any of these/, 'None of these');
  await tick(/^Are you pregnant/, 'No');
  await client.type('Do you have any allergies, such as to nuts, oils or scents?', 'Almond oil');
  await tick(/^I agree to massage/, 'I agree');
  await tick(/^My answers are true/, 'I agree');
  await client.type('Your full name', 'Joanne Smith');
  await client.tap('Send');
  await client.sees('Thank you');
}

async function openJoanne(user) {
  await user.page.goto('/clients');
  await user.tap(/^Joanne Smith/);
}

async function finishVisit({ user, clock }, week) {
  clock.now = Date.parse(monday('12:00')) + week * 7 * DAY_MS;
  await user.page.context().clock.setSystemTime(clock.now);
  await user.page.goto('/');
  await user.tap('Complete: Joanne Smith, Today, 10:00');
  await user.type('Note', `Lower back, week ${week + 1}.`);
  await user.tap('Add a measure');
  await user.tap(/^Pain/);
  await user.page.keyboard.type(PAIN_SCORES[week]);
  await user.choose(week < PAIN_SCORES.length - 1 ? /^1 week/ : 'Not now');
  await user.tap('Complete visit');
  await user.seesNo('Finish this visit');
}

test(
  'a client goes through intake, six visits, a correction and a merge, to a printed record',
  { timeout: 400_000 },
  async ({ startWorking }) => {
    const product = await startMailed(startWorking, ONLINE);
    const { user, newMail, open, bookOnline } = product;
    await askForIntake(user);
    await bookFirstVisit(user);
    const [confirmation] = await newMail();
    await fillInForm(await open({ path: /\/book\/f\/[\w-]+/.exec(confirmation.text)[0] }));

    await user.sees('Almond oil');
    await openJoanne(user);
    await user.tap('Edit');
    await user.type('Alert', 'No almond oil');
    await user.tap('Save');
    await user.sees('Next: Today, 10:00');

    for (const week of PAIN_SCORES.keys()) await finishVisit(product, week);

    await openJoanne(user);
    await user.sees('6 visits');
    await user.control('button', 'Edit note').waitFor();
    await user.page.getByRole('button', { name: 'Edit note' }).nth(2).click();
    await user.type(/^Pain/, '4');
    await user.tap('Save');
    await user.sees('Edited');
    await user.sees('Down 6 since the first');

    await bookOnline('2030-07-29T09:00:00Z', {
      fullName: 'Jo Smith',
      email: 'jo@example.com',
      phone: '07700 900123',
    });
    await user.page.goto('/');
    await user.tap('Merge: Jo Smith');
    await user.sees('6 visits and 6 notes');
    await user.tap('Merge');
    await user.sees('Next: Mon 29 Jul, 10:00');

    await user.tap('Print, merge or archive');
    const { text } = await printedBy(user, 'Print record');
    expect(text).toMatch(/^Record of Joanne Smith/);
    expect(text).toMatch(
      /Alert: No almond oil.*07700 900123.*Name: Jo Smith.*Sciatica.*Signed by Joanne Smith/s,
    );
    expect(text.match(/Completed|Requested/g)).toEqual([...Array(6).fill('Completed'), 'Requested']);
    expect(text.match(/(?<=Pain: )[\d.]+|Earlier text/g)).toEqual([
      '8',
      '7',
      '5.5',
      '4',
      'Earlier text',
      '9',
      '3',
      '2',
    ]);
  },
);
