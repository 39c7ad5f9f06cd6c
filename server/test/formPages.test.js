import { expect, test } from 'vitest';
import { newPractice } from './support/apiClient';
import { valuesOf, withForm } from './support/forms';
import { visitorOf } from './support/pageVisitor';
import { startPractice } from './support/testServer';

const FILLED = {
  'answers.born': '27.3.1990',
  'answers.reason': 'Sciatica <b>since</b> "spring"',
  'answers.pain': '0',
  'answers.conditions': ['Diabetes', 'Epilepsy'],
  'answers.pregnant': 'no',
  'answers.pressure': '',
  'answers.consent': 'yes',
  'answers.records': 'yes',
  'signature.name': 'Inês Signer',
  'signature.guardian': 'yes',
};

async function start() {
  const practice = await withForm(await startPractice());
  const open = visitorOf(practice.server);
  const { pathname } = new URL((await practice.newLink()).url);
  return { ...practice, open, path: pathname, page: await open(pathname) };
}

test('a guardian fills in a form without script, and the link never shows the answers again', async () => {
  const { page, open, path, responses, server } = await start();
  expect(page.text).toMatch(/Maya Okafor Massage intake For Zoë Álvarez/);
  // The path holds a random token, which can spell anything.
  expect(page.html.replaceAll(path, '')).not.toMatch(/<script|flag/i);
  const sent = await page.press('Send', FILLED);
  expect(sent.title).toBe('Thank you');
  const [response] = await responses();
  expect(response.signature).toEqual({ name: 'Inês Signer', date: '2030-06-10', guardian: true });
  expect(['born', 'pain', 'conditions', 'pressure'].map((id) => valuesOf(response, id))).toEqual([
    ['1990-03-27'],
    ['0'],
    ['Diabetes', 'Epilepsy'],
    [],
  ]);

  expect((await page.press('Send', FILLED)).title).toBe('Thank you');
  expect(await responses()).toEqual([response]);
  const reopened = await open(path);
  expect(reopened.html).not.toMatch(/Sciatica|Signer|Diabetes/);
  const again = await reopened.follow('Something changed? Fill it in again');
  expect(again.text).toContain('Answer every question again.');
  expect(again.all('form')).toEqual(page.all('form'));
  expect((await server.inject(path)).headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
});

test('after a fault the page names it, and keeps all that was typed as text', async () => {
  const { page, responses } = await start();
  const { 'answers.pressure': _, ...typed } = { ...FILLED, 'answers.born': '3/4/1990' };
  const refused = await page.press('Send', typed);
  expect(refused.status).toBe(422);
  expect(refused.text).toMatch(/Not sent yet.*This could be 4 March 1990 or 3 April 1990/);
  expect(refused.links).toEqual(['Date of birth']);
  expect(refused.fields).toMatchObject(typed);
  expect(refused.html).not.toContain('<b>');
  expect(await responses()).toEqual([]);
  await refused.press('Send', { 'answers.born': '3 apr 1990' });
  expect(valuesOf((await responses())[0], 'reason')).toEqual([FILLED['answers.reason']]);
});

test('an answer far over its limit comes back to be shortened', async () => {
  const { page } = await start();
  const long = '腰'.repeat(20_000);
  const refused = await page.press('Send', { ...FILLED, 'answers.reason': long });
  expect(refused.text).toContain('Use at most 2000 characters.');
  expect(refused.fields['answers.reason']).toBe(long);
  expect((await page.press('Send', { 'answers.reason': long.repeat(6) })).text).toContain('at most 1,024 KB');
});

test('a page that is open while the form is edited keeps its wording, also through a fault', async () => {
  const { api, form, page, responses } = await start();
  const reworded = form.questions.map((question) => ({ ...question, label: `New ${question.id}` }));
  await api.updateForm({ id: form.id, questions: reworded });
  const refused = await page.press('Send', { ...FILLED, 'signature.name': '' });
  expect(refused.text).not.toContain('New ');
  await refused.press('Send', { 'signature.name': 'Zoë' });
  expect(await responses()).toMatchObject([{ answers: form.questions }]);
});

test('once its wording is no longer kept, the page shows the new one, and asks for consent again', async () => {
  const { api, form, page, responses } = await start();
  for (let edit = 0; edit <= 20; edit++) await api.updateForm({ id: form.id, intro: `Edit ${edit}` });
  const refused = await page.press('Send', FILLED);
  expect(refused.text).toMatch(/Not sent yet. This form has changed.*Edit 20/);
  expect(refused.fields['answers.reason']).toBe(FILLED['answers.reason']);
  expect(refused.fields).not.toHaveProperty(['answers.consent']);
  await refused.press('Send', FILLED);
  expect(await responses()).toMatchObject([{ intro: 'Edit 20' }]);
});

test('a link that has ended says what to do, and names nobody', async () => {
  const { api, form, page, open, path } = await start();
  await api.deleteForm(form);
  for (const ended of [await open(path), await page.press('Send', FILLED), await open('/book/f/unknown')]) {
    expect([ended.status, ended.text]).toEqual([
      404,
      expect.stringContaining('Ask the practice for a new one'),
    ]);
    expect(ended.text).not.toMatch(/Zoë|Maya/);
  }
});

test('whatever is posted gets a page, and no fault of the server', async () => {
  const { server, path } = await start();
  const odd = [null, 'text', [1], { version: 1, 'answers.reason': { a: 1 }, 'signature.name': [5] }];
  for (const body of [...odd, { version: '1', 'answers.reason': [[{}]] }, { version: '1e999' }]) {
    const headers = { 'content-type': 'application/json' };
    const reply = await server.inject({ method: 'POST', url: path, headers, body: JSON.stringify(body) });
    expect([409, 422]).toContain(reply.statusCode);
    expect(reply.body).toContain('Not sent yet');
  }
});

test('a preview shows the questions, cannot be sent, and opens only under its own practice', async () => {
  const { open, slug, form, anonymous } = await start();
  const preview = await open(`/book/${slug}/forms/${form.id}`);
  expect(preview.text).toMatch(/Massage intake For your client This is a preview.*Signature/);
  expect(preview.html).toMatch(/<button[^>]* disabled[^>]*>Send/);
  expect(preview.html).not.toMatch(/flag|Zoë/i);
  const other = await newPractice(anonymous);
  expect((await open(`/book/${other.slug}/forms/${form.id}`)).title).toBe('Nothing here');
});
