import { expect, test, vi } from 'vitest';
import { csv, startImporting, xlsx } from './support/importing';
import { addLongHistory } from './support/longHistory';
import { fillMay, rowsOfCsv, takingsOf } from './support/takings';
import { startPractice } from './support/testServer';

const rowsOf = async (reply, delimiter) => rowsOfCsv((await reply).text, delimiter);
const sumOf = (rows, column) => rows.reduce((sum, row) => sum + Math.round(Number(row[column]) * 100), 0);

test('a file is marked as UTF-8, ends its rows with CRLF, and keeps a note of several lines in one row', async () => {
  const { api, server } = await startPractice();
  const client = await api.createClient({ fullName: 'Ελένη Νικολάου' });
  const body = 'Stiff, and "sore"\nBetter after heat';
  await api.createNote({ clientId: client.id, body, measures: [{ name: 'Pain', value: 6, unit: '/10' }] });
  const { headers, rawPayload } = await server.inject({
    url: '/api/exports/notes.csv',
    headers: { authorization: `Bearer ${api.tokens.accessToken}` },
  });
  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="notes.csv"',
  });
  expect([...rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(String(rawPayload).match(/\r\n/g)).toHaveLength(2);
  expect(rowsOfCsv(String(rawPayload))).toMatchObject([
    { Date: '2030-06-10', Time: '07:00', Client: 'Ελένη Νικολάου', Note: body, Measures: 'Pain: 6/10' },
  ]);
});

test('no text that a user typed can run as a formula, and a phone keeps its plus and its zero', async () => {
  const practice = await startPractice({ service: { name: '=SERVICE()' } });
  const { api } = practice;
  const { visit, pay } = takingsOf(practice);
  const typed = {
    fullName: '=1+1',
    phone: '07700900123',
    alert: '@SUM(1)',
    address: '-2',
    emergencyContact: '+3',
    preferences: 'a;=4',
  };
  const { id: clientId } = await api.createClient(typed);
  await pay(
    await visit('2030-05-06T09:00:00Z', 'completed', { clientId, practitionerNote: '=5' }),
    '2030-05-06',
    100,
  );
  await api.createNote({ clientId, body: '- stiff' });
  for (const route of [
    'exportClients',
    'exportAppointments',
    'exportNotes',
    'exportPayments',
    'exportBalances',
  ]) {
    const cells = (await rowsOf(api[route]())).flatMap(Object.values);
    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  }
  expect((await rowsOf(api.exportClients())).map(({ Phone }) => Phone).sort()).toEqual([
    "'+1 (202) 555-0143",
    "'07700900123",
  ]);
});

test('appointments are in local time, with the offset that tells a repeated hour apart', async () => {
  const practice = await startPractice({
    profile: { timeZone: 'America/New_York', currency: 'KWD' },
    service: { priceMinor: 12_750, durationMin: 30 },
    server: { now: '2030-12-01T00:00:00Z' },
  });
  const { api, client } = practice;
  const { visit } = takingsOf(practice);
  await visit('2030-11-03T05:30:00Z');
  await visit('2030-11-03T06:30:00Z', 'no_show');
  await visit('2030-11-04T04:30:00Z', 'cancelled');
  await visit('2030-11-04T05:00:00Z');
  const serviceId = (await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 0, capacity: 5 }))
    .id;
  await api.createClass({ serviceId, startsAt: '2030-11-03T15:00:00Z' });
  await visit('2030-11-03T15:00:00Z', 'completed', { serviceId });

  const day = { from: '2030-11-03', to: '2030-11-03' };
  const shared = {
    Date: '2030-11-03',
    'Time zone': 'America/New_York',
    Client: 'Zoë Álvarez',
    'Client ID': client.id,
  };
  expect(await rowsOf(api.exportAppointments(day))).toMatchObject([
    {
      ...shared,
      Start: '01:30',
      'UTC offset': 'UTC-04:00',
      Status: 'Completed',
      Price: '12.750',
      'Class capacity': '',
    },
    { ...shared, Start: '01:30', 'UTC offset': 'UTC-05:00', Status: 'No-show', 'Duration (min)': '30' },
    { ...shared, Start: '10:00', Service: 'Yoga', 'Class capacity': '5' },
    { ...shared, Start: '23:30', Status: 'Cancelled' },
  ]);
  await api.deleteClient({ id: client.id });
  expect(await rowsOf(api.exportAppointments({ status: 'no_show' }))).toMatchObject([
    { Client: 'Deleted client', Phone: '', 'Client ID': '' },
  ]);
});

test('the payments’ columns add up to the report, though a void keeps its receipt’s row', async () => {
  const practice = await startPractice();
  const { api } = practice;
  await fillMay(practice);
  const rows = await rowsOf(api.exportPayments());
  expect(rows.map(({ Receipt }) => Number(Receipt)).sort()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(['Amount', 'Tip', 'Tax included'].map((column) => sumOf(rows, column))).toEqual([40_000, 500, 8000]);
  expect(rows.find(({ Receipt }) => Receipt === '7')).toMatchObject({
    Type: 'Void',
    Amount: '0.00',
    'Voided amount': '65.00',
    'Voided on': '2030-06-10',
  });
  expect(await rowsOf(api.exportPayments({ part: 'refunds' }))).toMatchObject([
    {
      Date: '2030-05-09',
      Type: 'Refund',
      Method: 'Card',
      Amount: '-20.00',
      'Tax included': '-4.00',
      'Tax rate (%)': '25',
    },
  ]);
  expect(await rowsOf(api.exportPayments({ from: '2030-05-31', separator: 'semicolon' }), ';')).toMatchObject(
    [{ Pack: 'Five visits', Service: '', Amount: '235,00' }],
  );
  expect(await rowsOf(api.exportBalances())).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ Client: 'Zoë Álvarez', Owes: '65.00', 'In credit': '0.00' }),
      expect.objectContaining({ Client: 'Theo Lind', Owes: '0.00', 'In credit': '10.00' }),
    ]),
  );
});

test('a file without rows has its headings, and one of several batches has each row once', async () => {
  const { api, db } = await startPractice();
  expect((await api.exportClients({ to: '2030-06-09' })).text).toMatch(/^\uFEFFName,Phone,[^\n]*\r\n$/);
  const row = await db.selectFrom('clients').selectAll().executeTakeFirst();
  await db
    .insertInto('clients')
    .values(Array.from({ length: 399 }, () => ({ ...row, id: crypto.randomUUID() })))
    .execute();
  const ids = (await rowsOf(api.exportClients())).map((client) => client['Client ID']);
  expect([ids.length, new Set(ids).size]).toEqual([400, 400]);
});

test('a year’s clients are those who were added or booked in it', async () => {
  const { api } = await startPractice();
  const file = csv('Client,Start', 'Ada,2029-03-01 10:00', 'Ada,2029-04-01 10:00', 'Bo,2028-12-31 23:00');
  await api.createImport({ kind: 'appointments', file });
  const namesIn = async (year) =>
    (await rowsOf(api.exportClients({ from: `${year}-01-01`, to: `${year}-12-31` })))
      .map(({ Name }) => Name)
      .sort();
  expect(await namesIn(2029)).toEqual(['Ada']);
  expect(await namesIn(2030)).toEqual(['Ada', 'Bo', 'Zoë Álvarez']);
});

test('a late cancellation is late in the file, and in a practice that imports it', async () => {
  const { api } = await startPractice();
  const rows = ['Ada,2030-05-01 10:00,Late cancel', 'Ada,2030-05-02 10:00,Cancelled'];
  await api.createImport({ kind: 'appointments', file: csv('Client,Start,Status', ...rows) });
  const { text } = await api.exportAppointments();
  expect(rowsOfCsv(text).map(({ Status }) => Status)).toEqual(['Cancelled late', 'Cancelled']);
  const { importVisits, visits } = await startImporting();
  await importVisits(Buffer.from(text));
  expect(await visits()).toMatchObject(
    [true, false].map((lateCancellation) => ({ status: 'cancelled', lateCancellation })),
  );
});

test('each file is imported only as what it holds', async () => {
  const practice = await startPractice();
  const { api, client } = practice;
  await fillMay(practice);
  await api.createNote({ clientId: client.id, body: 'Stiff' });
  for (const holds of ['Clients', 'Appointments', 'Notes', 'Payments', 'Balances']) {
    const file = Buffer.from((await api[`export${holds}`]()).text);
    for (const kind of ['clients', 'appointments']) {
      const { fields, question } = await api.previewImport({ kind, file });
      if (kind === holds.toLowerCase()) expect(question).toBeNull();
      else expect(fields.file).toContain(`export of ${holds.toLowerCase()}`);
    }
  }
});

test('the clients’ file keeps its guarded cells after a spreadsheet has saved it as a workbook', async () => {
  const { api } = await startPractice();
  const ada = { fullName: 'Ada', phone: '07700900123', alert: '- latex' };
  await api.createClient(ada);
  const lines = await rowsOf(api.exportClients());
  const { importClients, clientNamed } = await startImporting();
  await importClients(xlsx({ rows: [Object.keys(lines[0]), ...lines.map(Object.values)] }));
  expect(await clientNamed('Ada')).toMatchObject({ ...ada, notes: '' });
});

test('an appointment that is moved or paid while the file is written is in it once', async () => {
  const practice = await startPractice();
  const { api, server, client, book } = practice;
  await addLongHistory(practice, client, 250);
  const anyTime = { overrideAvailability: true };
  const [early, paid, late] = [
    await book('2028-01-01T10:00:00Z', { ...anyTime, practitionerNote: 'Early' }),
    await book('2028-01-02T10:00:00Z', { ...anyTime, practitionerNote: 'Paid' }),
    await book('2030-07-01T10:00:00Z', { practitionerNote: 'Late' }),
  ];
  const { heavyWork } = server.context;
  const step = heavyWork.step.bind(heavyWork);
  vi.spyOn(heavyWork, 'step').mockImplementationOnce(async (...task) => {
    const firstBatch = await step(...task);
    await api.updateAppointment({ id: early.id, version: 1, startsAt: '2030-08-01T10:00:00Z' });
    await api.updateAppointment({ id: late.id, version: 1, startsAt: '2027-01-01T10:00:00Z', ...anyTime });
    await api.createPayment({ appointmentId: paid.id, amountMinor: 100, method: 'cash' });
    return firstBatch;
  });
  const rows = await rowsOf(api.exportAppointments());
  expect(rows.map(({ Notes }) => Notes).filter(Boolean)).toEqual(['Early', 'Paid', 'Late']);
  expect(rows).toHaveLength(253);
});

test('the 61st file within an hour is refused', async () => {
  const { api } = await startPractice({ server: { env: { RATE_LIMITS: 'on' } } });
  for (let file = 0; file < 60; file++) expect((await api.exportClients()).status).toBe(200);
  expect((await api.exportPayments()).code).toBe('rate_limited');
});
