import { routes } from '@wellness/core';
import { expect, test } from 'vitest';
import { readSettings } from '../src/base/settings';
import { PASSWORD } from './support/apiClient';
import { startPractice, startServer } from './support/testServer';

test('text is tidied before it is checked', async () => {
  const { api } = await startPractice();
  expect(
    await api.createClient({ fullName: '  Mara \n Lind ', phone: ' ', email: ' Lind@Example.com' }),
  ).toMatchObject({
    fullName: 'Mara Lind',
    phone: null,
    email: 'lind@example.com',
  });
  expect(await api.updatePractitioner({ timeZone: 'europe/berlin', currency: 'eur' })).toMatchObject({
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
  });
});

test.each([
  ['phone', '202-555-0143 x12', '202-555-0143 x12'],
  ['phone', '+880 1712 345678 90 ext. 4567', '+880 1712 345678 90 ext. 4567'],
  ['phone', '০১৭১২-৩৪৫৬৭৮', '01712-345678'],
  ['phone', '๐๘๑ ๒๓๔ ๕๖๗๘', '081 234 5678'],
  ['phone', '\u2066+44\xa07700 900123\u2069\u200b', '+44 7700 900123'],
  ['phone', '\u200b', null],
  ['email', '\ufeff\u202aMara\u200b@example.com\u200d\u202c', 'mara@example.com'],
  ['email', 'ｍａｒａ＠example.com', 'mara@example.com'],
  ['fullName', '\u200eJose\u0301 \u200b Ru\xadiz\u200d', 'José Ruiz'],
  ['preferences', 'Firm\vNo oils\r\nWarm\u2028room', 'Firm\nNo oils\nWarm\nroom'],
])('the %s %j is stored as %j', async (field, typed, stored) => {
  const { api } = await startPractice();
  expect(await api.createClient({ fullName: 'A', [field]: typed })).toMatchObject({ [field]: stored });
});

test('a note pasted from Word is saved with its lines', async () => {
  const { api, client } = await startPractice();
  const note = await api.createNote({ clientId: client.id, body: 'Left\vRight\fFollow\x1eup' });
  expect(note.body).toBe('Left\nRight\nFollow\u2011up');
});

test('an email is one account, however its accents are composed', async () => {
  const { anonymous } = await startServer();
  const [composed, decomposed] = ['NFC', 'NFD'].map((form) => ({
    email: 'josé@example.com'.normalize(form),
    password: PASSWORD,
  }));
  const { practitionerId } = await anonymous.register(composed);
  expect((await anonymous.register({ ...decomposed, password: 'another password' })).fields).toHaveProperty(
    'email',
  );
  expect(await anonymous.login(decomposed)).toMatchObject({ practitionerId });
});

const range = (startLocal, endLocal) => ({ weekday: 1, startLocal, endLocal });

test.each([
  ['createClient', { fullName: '  ' }, 'fullName'],
  ['createClient', { fullName: '\u200b' }, 'fullName'],
  ['createClient', { fullName: '\u200d \u3164\ufe0f' }, 'fullName'],
  ['createClient', { fullName: 'A', phone: '12345 x6789' }, 'phone'],
  ['createClient', { fullName: 'A\0B' }, 'fullName'],
  ['createClient', { fullName: 'A', phone: 'call me' }, 'phone'],
  ['createClient', { fullName: 'A', phone: '123456' }, 'phone'],
  ['createClient', { fullName: 'A', phone: '1234567890123456' }, 'phone'],
  ['createClient', { fullName: 'A', email: 'a@b' }, 'email'],
  ['createService', { name: 'A', durationMin: 62, priceMinor: 0 }, 'durationMin'],
  ['createService', { name: 'A', durationMin: 60, priceMinor: -5 }, 'priceMinor'],
  ['updatePractitioner', { timeZone: 'Mars/Olympus' }, 'timeZone'],
  ['updatePractitioner', { currency: 'XXX' }, 'currency'],
  ['replaceAvailability', { rules: [range('22:00', '02:00')] }, 'rules.0.endLocal'],
  ['replaceAvailability', { rules: [range('09:00', '12:00'), range('11:00', '13:00')] }, 'rules.1.endLocal'],
  ['listSlots', { serviceId: crypto.randomUUID(), date: '2030-02-30' }, 'date'],
  ['register', { email: 'a@example.com', password: 'short' }, 'password'],
])('%s %j gets an error beside %s', async (route, input, field) => {
  const { api } = await startPractice();
  const { status, fields } = await api[route](input);
  expect([status, Object.keys(fields)]).toEqual([422, [field]]);
});

test.each([
  ['{"email":', 'malformed'],
  ['[]', 'malformed'],
  [JSON.stringify({ email: 'x'.repeat(70_000) }), 'too_large'],
])('an unusable body is refused (%#)', async (body, code) => {
  const { server } = await startServer();
  const response = await server.inject({
    method: 'POST',
    url: '/api/auth/login',
    headers: { 'content-type': 'application/json' },
    body,
  });
  expect(response.json().code).toBe(code);
});

test('a call that needs no body may still name a JSON one', async () => {
  const { server, api, client } = await startPractice();
  const headers = { authorization: `Bearer ${api.tokens.accessToken}`, 'content-type': 'application/json' };
  for (const [method, url] of [
    ['POST', '/api/activity/read'],
    ['DELETE', `/api/clients/${client.id}`],
  ]) {
    expect((await server.inject({ method, url, headers })).statusCode).toBe(204);
  }
});

test('a bad setting is named', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow(/^PORT: /);
});

test('the OpenAPI document lists every route', async () => {
  const { server } = await startServer();
  const { paths } = (await server.inject('/api/openapi.json')).json();
  const operations = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(operations.sort()).toEqual(Object.keys(routes).sort());
  expect(paths['/clients'].post.requestBody.content['application/json'].schema.required).toEqual([
    'fullName',
  ]);
});
