import { requestFor, routes } from '@wellness/core';
import { expect, test } from 'vitest';
import { Random } from '../../scripts/sample/random';
import { withoutZoneScript } from './support/pageVisitor';
import { furnishPractice } from './support/routeExamples';
import { startServer } from './support/testServer';

const REQUESTS = 10_000;
const REQUESTS_PER_PRACTICE = 500;

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '💆🏽‍♀️',
  '\u202e',
  '<script>alert(1)</script>',
  '"><img src=x onerror=alert(1)>',
  "'; drop table clients; --",
  '%',
  '%00',
  '../..',
  '${x}{{x}}',
  '=1+1',
  'a\r\nBcc: x@example.com',
  '\r\nEND:VEVENT',
  'x'.repeat(101),
  'é'.repeat(4001),
  'x'.repeat(70_000),
  '__proto__',
  'constructor',
  'NaN',
  '1e999',
  '-1',
  '2030-02-30',
  '2030-13-01T25:61:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:00Z',
  '1970-01-01T00:00:00+23:59',
  '2199-12-31',
  '2199-12-31T23:59:00-23:59',
  '2030-06-10T10:00:00.0001Z',
  '2030-06-10 10:00',
  '24:01',
  '00000000-0000-0000-0000-000000000000',
  `${'9'.repeat(15)}_${'0'.repeat(36)}`,
];
const ODD_VALUES = [
  ...ODD_TEXT,
  '\ud83d',
  null,
  undefined,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [null],
  [[[[[]]]]],
  {},
  { toString: null },
  { length: 1e9 },
  [{ weekday: 1, startLocal: null }],
  Array(600).fill('x'),
];
const ODD_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"x"',
  '\0',
  '{"__proto__":{"x":1}}',
  '['.repeat(30_000),
  `${'['.repeat(9000)}${']'.repeat(9000)}`,
];
const ODD_TYPES = [
  'text/plain',
  'application/xml',
  'application/x-www-form-urlencoded',
  ';',
  'application/json; charset=utf-16',
];

const ACTIVE_MARKUP = /<(script|img)/;

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value)));

function spoil(random, example, asForm) {
  const fields = { ...example };
  for (let count = 1 + random.below(2); count > 0; count--) {
    const field = random.pick(Object.keys(example)) ?? 'extra';
    fields[field] = asForm(field) ? asText(random.pick(ODD_VALUES)) : random.pick(ODD_VALUES);
  }
  return fields;
}

function apiRequest(random, { examples, api }) {
  const name = random.pick(Object.keys(routes));
  const inAddress = (field) => !routes[name].body || routes[name].path.includes(`:${field}`);
  const { method, url, query, body } = requestFor(name, spoil(random, examples[name], inAddress));
  const headers = {
    authorization: `Bearer ${api.tokens.accessToken}`,
    ...(body && { 'content-type': random.chance(3) ? random.pick(ODD_TYPES) : 'application/json' }),
  };
  return {
    method,
    url: `/api${url}?${new URLSearchParams(query)}`,
    headers,
    body: body && (random.chance(5) ? random.pick(ODD_BODIES) : JSON.stringify(body)),
  };
}

function pageRequest(random, { examples, slug, service, manageToken }) {
  const form = new URLSearchParams(
    spoil(random, { ...examples.createBooking, date: '2030-06-10', requestId: random.id() }, () => true),
  );
  const page = `/book/${slug}/${service.id}`;
  const path = random.pick([
    `/book/${slug}`,
    page,
    `${page}/details`,
    `${page}/zone`,
    ...['move', 'move/confirm', 'move/zone', 'emails'].map((name) => `/book/manage/${manageToken}/${name}`),
    `/book/f/${examples.getPublicForm.formToken}`,
    `/book/${encodeURIComponent(random.pick(ODD_TEXT))}`,
  ]);
  return random.chance(50)
    ? { url: `${path}?${form}` }
    : {
        method: 'POST',
        url: path,
        body: String(form),
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      };
}

test(
  '10,000 malformed requests cause no server error, and their text stays text',
  { timeout: 300_000 },
  async () => {
    const { server, anonymous, db, newMail } = await startServer();
    const random = new Random('malformed');
    const statuses = new Set();
    const faults = [];
    let practice;
    for (let sent = 0; sent < REQUESTS; sent++) {
      if (sent % REQUESTS_PER_PRACTICE === 0) practice = await furnishPractice(anonymous, '<script>');
      const request = (random.chance(15) ? pageRequest : apiRequest)(random, practice);
      const { statusCode, body, headers } = await server.inject(request);
      statuses.add(statusCode);
      const isPage = request.url.startsWith('/book/') && headers['content-type']?.includes('html');
      if (statusCode >= 500 || (isPage && ACTIVE_MARKUP.test(withoutZoneScript(body))))
        faults.push(JSON.stringify([statusCode, request]).slice(0, 400));
    }
    expect(faults).toEqual([]);
    expect([...statuses]).toEqual(expect.arrayContaining([200, 201, 400, 401, 404, 409, 413, 422]));

    const mails = await newMail();
    expect(await db.selectFrom('outbox').select('id').execute()).toEqual([]);
    expect(mails.length).toBeGreaterThan(20);
    expect(mails.some(({ html }) => html && html.includes('&lt;script>'))).toBe(true);
    for (const mail of mails) {
      expect([mail.bcc, mail.to.value.length]).toEqual([undefined, 1]);
      expect(mail.html || '').not.toMatch(ACTIVE_MARKUP);
      for (const { content } of mail.attachments)
        expect(String(content).match(/^END:VEVENT/gm)).toHaveLength(1);
    }
  },
);
