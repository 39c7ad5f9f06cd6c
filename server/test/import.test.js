import { MAX_IMPORT_ROWS } from '@wellness/core';
import iconv from 'iconv-lite';
import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { runReader } from '../src/base/runtime/readerPool';
import { newPractice } from './support/apiClient';
import { allOf, csv, importingInto, startImporting, xlsx } from './support/importing';
import { filesOf, practiceToMove } from './support/largeFiles';
import { copyAfter } from './support/syncedCopy';
import { everyRow, monday, toClients } from './support/testServer';

const diary = (...rows) => csv('Client,Start,Minutes,Service,Status,Price', ...rows);
const counts = ({ added, existing, skipped }) => [added, existing, skipped.map(({ row }) => row)];

describe('clients', () => {
  const LIST = csv(
    'Name,Email,Phone,Notes',
    'Mara Lind,lind@example.com,,No almond oil',
    'Theo Lind,lind@example.com,,',
    ',,,Nobody',
    'MARA LIND,,07700 900001,Likes quiet',
    'zoe alvarez,,202 555 0143,',
    'Ben Hall,ben@,,',
  );

  test('every row is added, already there or skipped, and a family stays separate', async () => {
    const { importClients, names, clientNamed } = await startImporting();
    const report = await importClients(LIST);
    expect(counts(report)).toEqual([3, 2, [4]]);
    expect(report.warnings).toMatchObject([{ row: 7, about: 'Ben Hall · ben@' }]);
    expect(await names()).toEqual(['Ben Hall', 'Mara Lind', 'Theo Lind', 'Zoë Álvarez']);
    expect(await clientNamed('Mara Lind')).toMatchObject({
      phone: '07700 900001',
      notes: 'No almond oil\nLikes quiet',
      noteCount: 1,
    });
    expect(await clientNamed('Ben Hall')).toMatchObject({
      email: null,
      notes: 'Kept from an imported file:\nEmail: ben@',
    });
  });

  test('a dry run and a preview say the same, and store nothing', async () => {
    const { api, db, importClients } = await startImporting();
    const before = await everyRow(db);
    const [dry, preview] = [
      await importClients(LIST, { dryRun: 'true' }),
      await api.previewImport({ kind: 'clients', file: LIST }),
    ];
    expect(await everyRow(db)).toEqual(before);
    const { added, existing, skipped, warnings } = await importClients(LIST);
    for (const reply of [dry, preview]) expect(reply).toMatchObject({ added, existing, skipped, warnings });
    expect(preview.rows.map(({ fullName, outcome }) => `${fullName} ${outcome}`)).toEqual([
      'Mara Lind added',
      'Theo Lind added',
      'Ben Hall added',
      'zoe alvarez existing',
    ]);
  });

  test('the same file adds nothing again, also when uploads race or the list is saved anew', async () => {
    const { importClients, names, db } = await startImporting();
    const racing = await Promise.all([importClients(LIST), importClients(LIST), importClients(LIST)]);
    expect(racing.map(({ added }) => added).sort()).toEqual([0, 0, 3]);
    const again = await importClients(Buffer.from(String(LIST).replaceAll(',', ';')));
    expect(again).toMatchObject({ added: 0, existing: 5, clientsFilled: 0, warnings: [] });
    expect(await names()).toHaveLength(4);
    expect((await everyRow(db)).progressNotes).toHaveLength(2);
  });

  test('a repeat with the same id gives the first result, without the names', async () => {
    const { importClients, api } = await startImporting();
    const id = crypto.randomUUID();
    await importClients(LIST, { id });
    const repeat = await importClients(LIST, { id });
    expect(counts(repeat)).toEqual([3, 2, [4]]);
    expect(repeat).toEqual(await api.getImport({ id }));
    expect(JSON.stringify(repeat)).not.toMatch(/Ben|Nobody/);
  });

  test('it brings back nobody who was renamed, merged or deleted since', async () => {
    const { importClients, api, clientNamed, names, client } = await startImporting();
    await importClients(LIST);
    await api.updateClient({ id: (await clientNamed('Mara Lind')).id, fullName: 'Mara Berg' });
    await api.mergeClient({ id: (await clientNamed('Theo Lind')).id, intoId: client.id });
    await api.deleteClient(await clientNamed('Ben Hall'));
    expect(counts(await importClients(LIST))).toEqual([0, 4, [4, 7]]);
    expect(counts(await importClients(csv('Name,Email', 'Theo Lind,lind@example.com')))).toEqual([0, 1, []]);
    expect(await names()).toEqual(['Mara Berg', 'Zoë Álvarez']);
  });

  test('namesakes are told apart by their details or their number', async () => {
    const { importClients } = await startImporting();
    const rows = [
      'Sam Reid,a@example.com,1960-01-01,',
      'Sam Reid,a@example.com,1990-01-01,',
      'Sam Reid,b@example.com,,',
      'Al Lee,,,1',
      'Al Lee,,,2',
    ];
    expect(counts(await importClients(csv('Name,Email,DOB,Client ID', ...rows)))).toEqual([5, 0, []]);
    expect(counts(await importClients(csv('Name,Email,DOB,Client ID', ...rows.toReversed())))).toEqual([
      0,
      5,
      [],
    ]);
  });

  test('a diary finds the right one of two namesakes by email or number, or warns', async () => {
    const { importClients, importVisits, visits, api } = await startImporting();
    const people = ['Al Lee,a@example.com,11', 'Al Lee,b@example.com,54'];
    await importClients(csv('Name,Email,Client ID', ...people));
    const visitOf = (person, day) =>
      importVisits(csv('Client,Email,Client ID,Start,Minutes,Service', `${person},${day} 10:00,60,Reiki`));
    await visitOf(people[1], '2030-05-01');
    expect((await visitOf('Al Lee,,54', '2030-05-02')).warnings).toEqual([]);
    for (const { clientId: id } of await visits())
      expect((await api.getClient({ id })).email).toBe('b@example.com');
    expect((await visitOf('Al Lee,,', '2030-05-03')).warnings).toMatchObject([
      { reason: expect.stringContaining('Several clients have this name') },
    ]);
  });

  test('somebody of a client’s name but with other details is added, with a warning', async () => {
    const { importClients } = await startImporting();
    const { added, warnings } = await importClients(csv('Name,Phone', 'Zoë Álvarez,07700 900001'));
    expect([added, warnings]).toMatchObject([1, [{ row: 2, reason: expect.stringContaining('Merge') }]]);
  });

  test('a list after a diary fills in its clients, but leaves alone those typed by hand', async () => {
    const { importClients, importVisits, clientNamed, api } = await startImporting();
    await importVisits(diary('Ada Byrne,2030-05-01 10:00,60,Reiki,,'));
    const report = await importClients(
      csv(
        'First name,Middle name,Last name,Email,Notes',
        'Ada,May,Byrne,ada@example.com,Left knee',
        'Zoë,,Álvarez,zoe@example.com,',
      ),
    );
    expect(report).toMatchObject({ added: 0, existing: 2, clientsFilled: 1, warnings: [{ row: 3 }] });
    expect(await clientNamed('Ada Byrne')).toMatchObject({
      email: 'ada@example.com',
      notes: 'Left knee',
      noteCount: 1,
    });
    expect((await clientNamed('Zoë Álvarez')).email).toBeNull();
    await api.undoImport(report);
    expect(await clientNamed('Ada Byrne')).toMatchObject({
      email: null,
      notes: '',
      noteCount: 0,
      visitCount: 1,
    });
  });

  test('text too long for a field or a note is kept whole', async () => {
    const { importClients, clientNamed } = await startImporting();
    const long = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    await importClients(csv('Name,Alert', `Ada,${long}`));
    const { alert, notes, noteCount } = await clientNamed('Ada');
    expect([alert, noteCount]).toEqual([long.slice(0, 200).trim(), 5]);
    expect(notes.replaceAll('\n', ' ')).toBe(`Kept from an imported file: Alert: ${long}`);
  });

  test('the order of dates is asked for, and the columns and the encoding can be chosen', async () => {
    const { importClients, clientNamed } = await startImporting();
    const file = iconv.encode('Name,DOB,Injuries\nŁucja Wróbel,03/04/1990,Neck', 'windows-1250');
    expect(await importClients(file)).toMatchObject({
      status: 422,
      fields: { dateOrder: expect.stringContaining('03/04/1990') },
    });
    await importClients(file, { dateOrder: 'mdy', encoding: 'windows-1250', columns: ',,note' });
    expect(await clientNamed('Łucja Wróbel')).toMatchObject({
      birthDate: '1990-03-04',
      notes: 'Injuries: Neck',
    });
  });
});

describe('appointments', () => {
  test('they find or add clients and services, keep their terms, and cause no mail, debt or Activity', async () => {
    const { importVisits, visits, api, client, service, clientNamed, newMail } = await startImporting({
      service: { bufferMin: 15 },
    });
    const activity = await api.listActivity();
    const report = await importVisits(
      diary(
        'ZOE ALVAREZ,2030-05-01 10:00,45,deep tissue,,50',
        'Ada Byrne,2030-05-01 10:30,90,Reiki,No show,80',
        'Ada Byrne,2030-06-11 22:00,,Deep tissue,,',
        'Bo Chan,2030-06-11 23:05,30,Deep tissue,,',
      ),
    );
    expect(report).toMatchObject({ added: 4, clientsAdded: 2, servicesAdded: 1, upcoming: 2 });
    expect(await visits()).toMatchObject([
      {
        clientId: client.id,
        serviceId: service.id,
        durationMin: 45,
        priceMinor: 5000,
        status: 'completed',
        chargeMinor: null,
      },
      { name: 'Ada Byrne', serviceName: 'Reiki', durationMin: 90, priceMinor: 8000, status: 'no_show' },
      {
        startsAt: '2030-06-11T21:00:00.000Z',
        durationMin: 60,
        bufferMin: 5,
        priceMinor: 6500,
        status: 'confirmed',
      },
      { name: 'Bo Chan', bufferMin: 15 },
    ]);
    expect(await api.getClient(client)).toMatchObject({
      lastVisitAt: '2030-05-01T09:00:00.000Z',
      visitCount: 1,
      balances: [],
    });
    expect(await clientNamed('Ada Byrne')).toMatchObject({ lastVisitAt: null, noShowCount: 1 });
    expect((await api.listServices()).items).toContainEqual(
      expect.objectContaining({ name: 'Reiki', bookableOnline: false }),
    );
    expect([await api.listActivity(), await newMail().catch(() => [])]).toEqual([activity, []]);
  });

  test('a future clash is skipped and named, and adds neither its client nor its service', async () => {
    const { importVisits, book, names, api } = await startImporting();
    await book(monday('10:00'));
    const file = diary(
      'Ada Byrne,2030-06-10 10:30,60,Reiki,,',
      'Bo Chan,2030-06-10 12:30,60,Deep tissue,,',
      'Cy Diaz,2030-06-10 12:00,60,Deep tissue,,',
      'Di Egan,2030-06-10 12:00,60,Deep tissue,,',
      'Ed Fox,2030-06-10 10:00,60,Deep tissue,Cancelled,',
    );
    const dry = await importVisits(file, { dryRun: 'true' });
    const report = await importVisits(file);
    for (const reply of [dry, report]) expect(counts(reply)).toEqual([2, 0, [2, 3, 5]]);
    expect(report.skipped[0]).toEqual({
      row: 2,
      reason: expect.stringContaining('clashes'),
      about: 'Ada Byrne · 2030-06-10 10:30',
    });
    expect(await names()).toEqual(['Cy Diaz', 'Ed Fox', 'Zoë Álvarez']);
    expect((await api.listServices()).items).toHaveLength(1);
  });

  test('several clients at one start become a class, and join one that is there while it has room', async () => {
    const { importVisits, api, visits } = await startImporting();
    const pilates = await api.createService({ name: 'Pilates', durationMin: 50, priceMinor: 0, capacity: 2 });
    const held = await api.createClass({ serviceId: pilates.id, startsAt: monday('15:00') });
    const report = await importVisits(
      diary(
        ...['Ada', 'Bo', 'Cy'].map((name) => `${name},2030-06-10 10:00,60,Yoga,,12`),
        'Di,2030-06-10 10:00,60,Yoga,Late cancel,12',
        'Ada,2030-06-03 10:00,60,Yoga,,12',
        ...['Ada', 'Bo', 'Cy'].map((name) => `${name},2030-06-10 15:00,60,Pilates,,`),
        ...['Ed', 'Flo'].map((name) => `${name},2030-06-10 10:30,60,Yoga,,12`),
      ),
    );
    expect(counts(report)).toEqual([7, 0, [9, 10, 11]]);
    const classes = (await api.listClasses()).items;
    expect(classes).toMatchObject([
      { capacity: 3 },
      { capacity: 3, startsAt: monday('10:00') },
      { id: held.id },
    ]);
    expect((await visits()).map(({ classId }) => classes.findIndex(({ id }) => id === classId))).toEqual([
      0, 1, 1, 1, 1, 2, 2,
    ]);
    expect((await visits()).at(-1).durationMin).toBe(50);
  });

  test('one couple does not make a class of a one-to-one service', async () => {
    const { importVisits, api } = await startImporting();
    const alone = Array.from({ length: 9 }, (_, day) => `Ada,2030-05-0${day + 1} 10:00,60,Reiki,,`);
    await importVisits(diary(...alone, 'Ada,2030-07-01 10:00,60,Reiki,,', 'Bo,2030-07-01 10:00,60,Reiki,,'));
    const capacities = (await api.listServices()).items.map(({ name, capacity }) => [name, capacity]);
    expect(Object.fromEntries(capacities)).toEqual({ 'Deep tissue': null, Reiki: null, 'Reiki (group)': 2 });
  });

  test('a later export adds only what is new, though visits were moved or cancelled here', async () => {
    const { importVisits, api, visits, book } = await startImporting();
    await book(monday('15:00'));
    const rows = [
      'Ada,2030-06-11 10:00,60,Reiki,,',
      'Bo,2030-06-12 10:00,60,Reiki,,',
      'Zoë Álvarez,2030-06-10 15:00,60,Reiki,,',
    ];
    expect(counts(await importVisits(diary(...rows, rows[0])))).toEqual([2, 2, []]);
    const [, ada, bo] = await visits();
    await api.updateAppointment({ id: ada.id, version: 1, startsAt: '2030-06-20T09:00:00Z' });
    await api.setAppointmentStatus({ id: bo.id, version: 1, status: 'cancelled' });
    expect(counts(await importVisits(diary('Cy,2030-06-11 10:00,60,Reiki,,', ...rows)))).toEqual([1, 3, []]);
  });

  test('it asks whose rows to take', async () => {
    const { importVisits, visits } = await startImporting();
    const file = csv(
      'Client,Start,Team member',
      'Ada,2030-07-01 10:00,Maya',
      'Bo,2030-07-01 10:00,Sam',
      'Cy,2030-07-02 10:00,MAYA',
    );
    for (const staff of [undefined, 'Nobody'])
      expect((await importVisits(file, { staff })).fields.staff).toMatch(/Maya, Sam/);
    expect(counts(await importVisits(file, { staff: 'maya' }))).toEqual([2, 0, [3]]);
    expect((await visits()).map(({ name, classId }) => [name, classId])).toEqual([
      ['Ada', null],
      ['Cy', null],
    ]);
  });

  test('only an upcoming visit brings a client back from the archive', async () => {
    const { importVisits, api, client } = await startImporting();
    await api.updateClient({ id: client.id, archived: true });
    await importVisits(diary('Zoë Álvarez,2030-05-01 10:00,60,Reiki,,'));
    expect((await api.getClient(client)).archived).toBe(true);
    await importVisits(diary('Zoë Álvarez,2030-07-01 10:00,60,Reiki,,'));
    expect((await api.getClient(client)).archived).toBe(false);
  });

  test('more services than a practice can hold share one, and the visits keep their names', async () => {
    const { importVisits, api, visits } = await startImporting();
    const rows = Array.from(
      { length: 250 },
      (_, index) =>
        `Ada,${2000 + (index % 25)}-0${1 + (index % 9)}-1${Math.floor(index / 25)} 10:00,60,Mix ${index},,`,
    );
    expect((await importVisits(diary(...rows))).added).toBe(250);
    expect(new Set((await visits()).map(({ serviceName }) => serviceName)).size).toBe(250);
    expect((await api.createService({ name: 'Own', durationMin: 30, priceMinor: 0 })).id).toBeDefined();
  });

  test('a large import reaches devices as a snapshot, without the old history', async () => {
    const { importVisits, api, clock } = await startImporting({ profile: { timeZone: 'UTC' } });
    const { cursor } = (await api.syncPages()).at(-1);
    const { appointments } = filesOf(practiceToMove({ clients: 300, appointments: 2500 }, clock.now));
    expect(await importVisits(appointments)).toMatchObject({ added: 2500, clientsAdded: 300 });
    const pages = await api.syncPages(cursor);
    expect(pages[0].reset).toBe(true);
    expect(Object.keys(copyAfter(pages).appointments).length).toBeLessThan(200);
    expect(
      (await allOf(api.listClients)).reduce((sum, { visitCount }) => sum + visitCount, 0),
    ).toBeGreaterThan(2400);
  });
});

test('reminders go out only once the practitioner agrees', async () => {
  const { importVisits, api, clock, newMail } = await startImporting({
    profile: { messageClients: true, clientReminderHours: 24 },
  });
  const days = ['11', '12', '13', '14'];
  const { id } = await importVisits(
    csv('Client,Email,Start', ...days.map((day) => `Ada ${day},${day}@example.com,2030-06-${day} 10:00`)),
  );
  const remindedOn = async (day) => {
    clock.now = Date.parse(`2030-06-${day}T09:05Z`);
    return toClients(await newMail().catch(() => [])).map(({ to }) => to.value[0].address);
  };
  const answer = async (reminders) => {
    const tokens = await api.refresh(api.tokens);
    Object.assign(api.tokens, tokens);
    expect(await api.updateImport({ id, reminders })).toMatchObject({ reminders });
  };
  expect(await remindedOn('10')).toEqual([]);
  await answer(true);
  expect(await remindedOn('10')).toEqual([]);
  expect(await remindedOn('11')).toEqual(['12@example.com']);
  await answer(false);
  expect(await remindedOn('12')).toEqual([]);
});

test('the exported clients and appointments import again to the same records', async () => {
  const from = await startImporting({ service: { bufferMin: 10 } });
  const { api, book, anonymous } = from;
  const details = {
    phone: '+44 7700 900001',
    email: 'e@example.com',
    birthDate: '1900-01-01',
    address: '1 Lane\nTown',
    emergencyContact: 'none',
  };
  const people = [
    {
      fullName: 'Ελένη Νικολάου',
      ...details,
      alert: '=1+1',
      preferences: 'A, "quoted"\n\'second line',
      messages: false,
    },
    { fullName: 'Jones, Jacky', phone: '07700900002', archived: true },
    // Namesakes are told apart by three digits of a hash of their ids, in which random ids could agree.
    { fullName: 'Total', id: 'ffffffff-0000-4000-8000-000000000001' },
    { fullName: 'Total', id: 'ffffffff-0000-4000-8000-000000000002' },
    { fullName: 'Gone' },
  ];
  const [eleni, , first, second, gone] = await Promise.all(people.map((fields) => api.createClient(fields)));
  const place = await api.createPlace({ name: 'Studio' });
  const at = (startsAt, fields) => book(startsAt, { overrideAvailability: true, ...fields });
  const mark = async (visit, status, fields) =>
    api.setAppointmentStatus({ id: (await visit).id, version: 1, status, ...fields });
  await mark(
    at('2030-05-01T09:00:00Z', { clientId: eleni.id, durationMin: 45, priceMinor: 1999, placeId: place.id }),
    'completed',
  );
  await mark(at('2030-05-02T09:00:00Z', { clientId: first.id }), 'no_show');
  await mark(at('2030-05-03T09:00:00Z', { clientId: gone.id }), 'completed');
  await api.deleteClient(gone);
  await at('2030-05-04T09:00:00Z', { clientId: second.id, practitionerNote: '@home, "late"\n-2 kg' });
  await mark(at(monday('10:00')), 'cancelled', { cancelledBy: 'client', cancelReason: 'Ill' });
  await at(monday('10:00'));
  await at('2030-10-27T01:30:00Z');
  const yoga = await api.createService({ name: 'Yoga', durationMin: 60, priceMinor: 1200, capacity: 8 });
  await api.createClass({ serviceId: yoga.id, startsAt: monday('14:00') });
  await at(monday('14:00'), { serviceId: yoga.id });

  const without = (fields) => (record) =>
    Object.fromEntries(Object.entries(record).filter(([name]) => !fields.test(name)));
  const recordsOf = async (practice) => {
    const own = without(/^(id|stamp|version|createdAt|updatedAt)$|Id$/);
    const inOrder = (records) => records.map((record) => JSON.stringify(own(record))).sort();
    const visits = (await importingInto(practice).visits()).map((visit) => ({
      ...visit,
      isSeat: !!visit.classId,
      hasPlace: !!visit.placeId,
    }));
    return [await allOf(practice.listClients), visits, await allOf(practice.listClasses)].map(inOrder);
  };
  for (const separator of ['comma', 'semicolon']) {
    const files = [await api.exportClients({ separator }), await api.exportAppointments({ separator })].map(
      ({ text }) => Buffer.from(text),
    );
    const to = await newPractice(anonymous);
    await to.api.deleteClient(to.client);
    for (const [practice, added] of [
      [to.api, [5, 8]],
      [api, [0, 0]],
    ]) {
      const { importClients, importVisits } = importingInto(practice);
      const reports = [await importClients(files[0]), await importVisits(files[1])];
      expect(reports).toMatchObject(added.map((count) => ({ added: count, skipped: [], warnings: [] })));
    }
    expect(await recordsOf(to.api)).toEqual(await recordsOf(api));
  }
});

describe('limits', () => {
  const far = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  test.each([
    [
      'too many rows',
      () => Buffer.from(`Name\n${'A\n'.repeat(MAX_IMPORT_ROWS.clients + 1)}`),
      /100,000 rows/,
    ],
    ['too many columns', () => csv('Name', 'a,'.repeat(600)), /500 columns/],
    ['one endless row', () => Buffer.alloc(13_000_000, ','), /cells/],
    ['a far cell', () => xlsx({ rows: far }), /XFD1048576/],
    ['a far row', () => xlsx({ rows: "<row r='2000000000'/>" }), /too far/],
    [
      'a part that unpacks to 300 MB',
      () => declaring(300e6, xlsx({ rows: [[randomBytes(4e5).toString('hex')]] })),
      /unpacks to more than 250 MB/,
    ],
    [
      'a small part that unpacks to 12 MB',
      () => xlsx({ rows: `<row r="1">${' '.repeat(12_000_000)}</row>` }),
      /100 times its size/,
    ],
  ])('a file with %s is refused', async (_, file, message) => {
    const { importClients } = await startImporting();
    expect(await importClients(file())).toMatchObject({
      status: 413,
      message: expect.stringMatching(message),
    });
  });

  /** Changes the unpacked size that a zip file gives for its last part. */
  function declaring(size, zip) {
    zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  }

  test('a part is cut off at the size that it declares', async () => {
    const { importClients } = await startImporting();
    const file = declaring(100, xlsx({ rows: `<row r="1">${' '.repeat(5_000_000)}</row>` }));
    expect(await importClients(file)).toMatchObject({ status: 422, fields: { file: expect.any(String) } });
  });

  test.each([
    ['time', { heapMb: 512, timeMs: 1 }],
    ['heap', { heapMb: 32, timeMs: 100_000 }],
  ])('a reader that passes its %s limit is stopped, and the next one runs', async (_, limits) => {
    const { server, importClients, clock } = await startImporting();
    const { clients } = filesOf(practiceToMove({ clients: 80_000, appointments: 1 }, clock.now));
    const request = { kind: 'clients', encoding: 'utf8', timeZone: 'UTC', currency: 'GBP', now: clock.now };
    await expect(
      runReader(
        server.context,
        'importFile',
        { ...limits, owner: 'a', tooLarge: 'Too much' },
        clients,
        request,
      ),
    ).rejects.toMatchObject({ code: 'too_large', message: 'Too much' });
    expect((await importClients(csv('Name', 'Ada'))).added).toBe(1);
  });
});
