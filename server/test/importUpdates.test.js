import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { undoUnfinishedImports } from '../src/import/unfinished';
import { csv, startImporting } from './support/importing';
import { filesOf, practiceToMove } from './support/largeFiles';
import { everyRow, SQLITE, toClients } from './support/testServer';

const diary = (...rows) => csv('Appointment ID,Client,Start,Minutes,Service,Status', ...rows);
const list = (...rows) => csv('Client ID,Name,Email,Alert', ...rows);
const at = (day, time = '10:00') => new Date(`2030-06-${day}T${time}+01:00`).toISOString();
const row = (id, name, day, { time = '10:00', service = 'Reiki', status = 'Confirmed' } = {}) =>
  `${id},${name},2030-06-${day} ${time},60,${service},${status}`;

async function start(options) {
  const practice = await startImporting(options);
  const { api, visits } = practice;
  /** Imports a file, after checking that its preview says the same. */
  const upload = (kind) => async (file, choices) => {
    const { rows, sharedServices, ...preview } = await api.previewImport({ kind, file, ...choices });
    const report = await api.createImport({ kind, file, ...choices });
    for (const field of ['added', 'existing', 'changed', 'notApplied', 'skipped', 'warnings'])
      expect(report[field], field).toEqual(preview[field]);
    return { ...report, rows, sharedServices };
  };
  const booked = async () =>
    (await visits())
      .filter(({ status }) => status !== 'cancelled')
      .map(({ name, startsAt }) => [name, startsAt]);
  return { ...practice, booked, importClients: upload('clients'), importVisits: upload('appointments') };
}

describe('a newer diary', () => {
  test('moves and cancels by id, tells nobody, and is undone', async () => {
    const { api, importVisits, booked, newMail } = await start();
    const older = diary(row(501, 'Ada', 12), row(502, 'Bo', 13), row(503, 'Cy', 14));
    await importVisits(older);
    const before = await booked();
    const report = await importVisits(
      diary(
        row(501, 'Ada', 19),
        row(502, 'Bo', 13, { status: 'Cancelled' }),
        row(503, 'Cy', 14),
        row(504, 'Di', 13),
      ),
    );
    expect(report).toMatchObject({ added: 1, existing: 3, changed: 2, skippedCount: 0 });
    expect(report.rows).toMatchObject([
      { fullName: 'Ada', changes: [{ field: 'startsAt', from: at(12), to: at(19), applied: true }] },
      { fullName: 'Bo', changes: [{ field: 'status', to: 'cancelled' }] },
      { fullName: 'Di', outcome: 'added' },
      { fullName: 'Cy', outcome: 'existing' },
    ]);
    expect(await booked()).toEqual([
      ['Di', at(13)],
      ['Cy', at(14)],
      ['Ada', at(19)],
    ]);
    expect(await importVisits(older)).toMatchObject({ added: 0, changed: 0 });
    await api.undoImport(report);
    expect(await booked()).toEqual(before);
    expect(toClients(await newMail())).toEqual([]);
  });

  test('swaps two visits, but moves none onto time that is taken', async () => {
    const { book, importVisits, booked } = await start();
    await importVisits(diary(row(1, 'Ada', 12), row(2, 'Bo', 13), row(3, 'Cy', 14)));
    await book(at(17));
    const report = await importVisits(
      diary(row(1, 'Ada', 13), row(2, 'Bo', 12), row(3, 'Cy', 17), row(4, 'Di', 14)),
    );
    expect(report).toMatchObject({ added: 0, changed: 2, notApplied: 1, skipped: [{ row: 5 }] });
    expect(await booked()).toEqual([
      ['Bo', at(12)],
      ['Ada', at(13)],
      ['Cy', at(14)],
      ['Zoë Álvarez', at(17)],
    ]);
  });

  test('lists a change to a visit that was edited here, each time', async () => {
    const { api, importVisits, visits, booked } = await start();
    await importVisits(diary(row(501, 'Ada', 12)));
    await api.updateAppointment({ id: (await visits())[0].id, version: 1, startsAt: at(13) });
    expect(await importVisits(diary(row(501, 'Ada', 12)))).toMatchObject({ added: 0, notApplied: 0 });
    for (const day of [19, 19])
      expect(await importVisits(diary(row(501, 'Ada', day)))).toMatchObject({
        added: 0,
        changed: 0,
        notApplied: 1,
      });
    expect(await booked()).toEqual([['Ada', at(13)]]);
  });

  test('moves a class whole, and a single seat to another class', async () => {
    const { api, importVisits, booked } = await start();
    const seats = (...days) =>
      diary(...days.map((day, id) => row(id, ['Ada', 'Bo', 'Cy', 'Di'][id], day, { service: 'Yoga' })));
    await importVisits(seats(12, 12, 12, 14));
    const before = await booked();
    const reports = [await importVisits(seats(13, 13, 13, 14)), await importVisits(seats(13, 13, 14, 14))];
    expect(reports).toMatchObject([
      { added: 0, changed: 3 },
      { added: 0, changed: 1 },
    ]);
    expect((await api.listClasses()).items.map(({ startsAt }) => startsAt)).toEqual([at(13), at(14)]);
    expect(Object.fromEntries(await booked())).toEqual({ Ada: at(13), Bo: at(13), Cy: at(14), Di: at(14) });
    for (const report of reports.toReversed()) await api.undoImport(report);
    expect(await booked()).toEqual(before);
  });

  test.each(['Booking Reference', 'Appointment #', 'Appointment Number', 'Booking No.', 'Confirmation code'])(
    'moves a visit by its “%s”',
    async (heading) => {
      const { importVisits, booked } = await start();
      for (const day of [12, 19])
        await importVisits(csv(`${heading},Client,Start`, `501,Ada,2030-06-${day} 10:00`));
      expect(await booked()).toEqual([['Ada', at(19)]]);
    },
  );

  test('lists a visit that the same product has both moved and put under another name', async () => {
    const { importVisits, booked } = await start();
    await importVisits(diary(row(1, 'Ada Byrne', 12), row(2, 'Bo', 13)));
    const report = await importVisits(diary(row(1, 'Ada Stone', 19), row(2, 'Bo', 13)));
    expect(report).toMatchObject({ added: 0, notApplied: 1 });
    expect(report.rows[0].changes).toMatchObject([{ field: 'startsAt' }, { field: 'client' }]);
    expect(await booked()).toHaveLength(2);
  });

  test('knows a service that was renamed here', async () => {
    const { api, importVisits, visits } = await start();
    await importVisits(diary(row(1, 'Ada', 12)));
    const [{ serviceId }] = await visits();
    await api.updateService({ id: serviceId, name: 'Energy healing' });
    const report = await importVisits(diary(row(1, 'Ada', 12), row(2, 'Bo', 13)));
    expect(report).toMatchObject({ added: 1, changed: 0, servicesAdded: 0 });
    expect((await visits())[1]).toMatchObject({ serviceId, serviceName: 'Energy healing' });
  });

  test('moves a class a second time, and each undo takes it back', async () => {
    const { api, importVisits, booked } = await start();
    const yogaOn = (day) =>
      diary(...['Ada', 'Bo', 'Cy'].map((name, id) => row(id + 1, name, day, { service: 'Yoga' })));
    const classStarts = async () =>
      (await api.listClasses({ from: at(10), to: at(30) })).items.map(({ startsAt }) => startsAt);
    const reports = [];
    for (const day of [12, 19, 26]) {
      reports.unshift(await importVisits(yogaOn(day)));
      expect(await classStarts()).toEqual([at(day)]);
    }
    for (const left of [[at(19)], [at(12)], []]) {
      await api.undoImport(reports.shift());
      expect(await classStarts()).toEqual(left);
    }
    expect(await booked()).toEqual([]);
  });

  test('leaves a visit alone whose id another product gave to somebody else', async () => {
    const { importVisits, booked } = await start();
    await importVisits(diary(row(1, 'Ada', 12)));
    expect(await importVisits(diary(row(1, 'Bo', 19)))).toMatchObject({ added: 1, changed: 0 });
    expect(await booked()).toEqual([
      ['Ada', at(12)],
      ['Bo', at(19)],
    ]);
  });

  test.each([
    ['with ids', diary, [row(1, 'Ada', '03'), row(2, 'Ada', 12)]],
    [
      'without ids',
      (...rows) => csv('Client,Start', ...rows),
      ['Ada,2030-06-03 10:00', 'Ada,2030-06-12 10:00'],
    ],
  ])('%s doubles nothing after a change of zone', async (_, fileOf, rows) => {
    const { api, importVisits, booked } = await start();
    await importVisits(fileOf(...rows));
    const before = await booked();
    expect((await api.updatePractitioner({ timeZone: 'America/New_York' })).code).toBeUndefined();
    for (const file of [fileOf(...rows), fileOf(...rows.toReversed())])
      expect(await importVisits(file)).toMatchObject({
        added: 0,
        changed: 0,
        warnings: expect.arrayContaining([
          expect.objectContaining({ reason: expect.stringContaining('time zone has changed') }),
        ]),
      });
    expect(await booked()).toEqual(before);
  });
});

describe('a client', () => {
  test('who was renamed here is found by a newer list and diary without ids', async () => {
    const { api, importClients, importVisits, clientNamed, names, booked } = await start();
    const history = 'Jon Smyth,2030-06-03 10:00';
    await importVisits(csv('Client,Start', history));
    await api.updateClient({ id: (await clientNamed('Jon Smyth')).id, fullName: 'John Smith' });
    await importClients(csv('Name', 'Ada', 'Jon Smyth'));
    await importVisits(csv('Client,Start', 'Jon Smyth,2030-06-12 10:00', history));
    expect(await names()).toEqual(['Ada', 'John Smith', 'Zoë Álvarez']);
    expect(await booked()).toEqual([
      ['John Smith', at('03')],
      ['John Smith', at(12)],
    ]);
  });

  test('gets what the file has changed, but keeps what was changed here, also through an undo', async () => {
    const { api, importClients, clientNamed } = await start();
    await importClients(list('1,Ada Lee,ada@example.com,Nuts', '2,Bo,bo@example.com,Nuts'));
    await api.updateClient({ id: (await clientNamed('Bo')).id, alert: 'Latex' });
    const report = await importClients(
      list('1,Ada Berg,ada@example.com,Nuts and bees', '2,Bo,b@example.com,Bees'),
    );
    expect(report).toMatchObject({ added: 0, changed: 2, notApplied: 1 });
    expect(report.rows[1].changes).toEqual([
      { field: 'email', from: 'bo@example.com', to: 'b@example.com', applied: true },
      { field: 'alert', from: 'Latex', to: 'Bees', applied: false },
    ]);
    expect(await clientNamed('Ada Berg')).toMatchObject({ alert: 'Nuts and bees' });
    await api.undoImport(report);
    expect(await clientNamed('Ada Lee')).toMatchObject({ alert: 'Nuts' });
    expect(await clientNamed('Bo')).toMatchObject({ alert: 'Latex', email: 'bo@example.com' });
  });

  test('keeps through an undo a detail that the file had filled in, and that was then corrected', async () => {
    const { api, importClients, clientNamed } = await start();
    await importClients(list('1,Ada Lee,,'));
    const report = await importClients(list('1,Ada Lee,ada@example.com,Nuts'));
    await api.updateClient({ id: (await clientNamed('Ada Lee')).id, alert: 'Nuts and latex' });
    await api.undoImport(report);
    expect(await clientNamed('Ada Lee')).toMatchObject({ alert: 'Nuts and latex', email: null });
  });

  test('gets an alert from a column that is newly mapped in the same file', async () => {
    const { importClients, clientNamed } = await start();
    const file = csv('Name,Email,Flag', 'Ada,ada@example.com,Pacemaker');
    await importClients(file, { columns: ',,ignore' });
    expect(await importClients(file, { columns: ',,alert' })).toMatchObject({ changed: 1 });
    expect((await clientNamed('Ada')).alert).toBe('Flag: Pacemaker');
  });

  test('loses an email that the same file is now read to give to somebody else, until that is undone', async () => {
    const { api, importClients, clientNamed } = await start();
    const file = csv('Name,Email,GP Email', 'Bob Brown,,surgery@example.com');
    await importClients(file, { columns: 'name,ignore,email' });
    const report = await importClients(file);
    expect(await clientNamed('Bob Brown')).toMatchObject({
      email: null,
      notes: expect.stringContaining('GP Email: surgery@example.com'),
    });
    await api.undoImport(report);
    expect((await clientNamed('Bob Brown')).email).toBe('surgery@example.com');
  });

  test('who was deleted stays out of any later file, and only hashes are left', async () => {
    const { api, db, importClients, importVisits, clientNamed, names } = await start();
    await importClients(list('K77,Ada Quill,quill@example.com,'));
    await importVisits(diary(row('V88', 'Ada Quill', '03')));
    await api.deleteClient(await clientNamed('Ada Quill'));
    expect(JSON.stringify(await everyRow(db))).not.toMatch(/quill|"[kv](77|88)"/i);
    const deleted = [{ reason: expect.stringContaining('You deleted this client') }];
    expect((await importClients(list('2,Bo,,', 'K77,Ada Quill,new@example.com,'))).skipped).toMatchObject(
      deleted,
    );
    expect((await importVisits(diary(row('V88', 'Ada Quill', '03'), row(9, 'Ada Quill', 12)))).added).toBe(0);
    expect(await names()).toEqual(['Bo', 'Zoë Álvarez']);
    expect((await importClients(list('3,Ada Quill,other@example.com,'))).added).toBe(1);
  });

  test('who was deleted and added by hand gets new visits, and no old one twice', async () => {
    const { api, importVisits, clientNamed, visits } = await start();
    const past = row(1, 'Ada Byrne', '03');
    await importVisits(diary(past));
    await api.deleteClient(await clientNamed('Ada Byrne'));
    await api.createClient({ fullName: 'Ada Byrne' });
    expect(await importVisits(diary(past, row(2, 'Ada Byrne', 19)))).toMatchObject({ added: 1, existing: 1 });
    expect((await visits()).map(({ name }) => name)).toEqual([undefined, 'Ada Byrne']);
  });

  test('keeps their last real note as the latest when a file brings one', async () => {
    const { api, clock, importClients, clientNamed } = await start();
    await importClients(csv('Name', 'Ada'));
    const note = await api.createNote({ clientId: (await clientNamed('Ada')).id, body: 'Cleared to run' });
    clock.now += 60_000;
    expect((await importClients(csv('Name,Notes', 'Ada,Do not run'))).changed).toBe(1);
    expect((await clientNamed('Ada')).notes).toContain('Do not run');
    expect((await api.sync()).changes.progressNotes.filter(({ kind }) => kind === 'written')).toMatchObject([
      { id: note.id },
    ]);
  });
});

describe('after an import that kept no sources', () => {
  async function forgetSources(db) {
    await db.deleteFrom('visitSources').execute();
    await db
      .updateTable('clientSources')
      .set({ ref: null, isImported: 0, firstCalled: null, said: '{}' })
      .execute();
    await db.updateTable('imports').set({ keptSources: 0 }).execute();
  }

  test('a renamed client is known by their visits, and a visit that has moved by its gap', async () => {
    const { api, db, importVisits, clientNamed, booked } = await start();
    await importVisits(diary(row(1, 'Jon Smyth', '03'), row(2, 'Jon Smyth', 12)));
    await api.updateClient({ id: (await clientNamed('Jon Smyth')).id, fullName: 'John Smith' });
    await forgetSources(db);
    const report = await importVisits(diary(row(1, 'Jon Smyth', '03'), row(2, 'Jon Smyth', 19)));
    expect(report).toMatchObject({ added: 0, changed: 1, warningCount: 2 });
    expect(await booked()).toEqual([
      ['John Smith', at('03')],
      ['John Smith', at(19)],
    ]);
  });

  test('a like name alone makes nobody an earlier client', async () => {
    const { db, importClients } = await start();
    await importClients(csv('Name,Email', 'Anna Smith,', 'Jon Hall,jon@example.com'));
    await forgetSources(db);
    const { rows } = await importClients(csv('Name,Email', 'Anne Smith,', 'John Hall,jon@example.com'));
    expect(rows.map(({ outcome }) => outcome)).toEqual(['added', 'existing']);
  });
});

test('a preview leads with the rows to add, and shows alerts and addresses', async () => {
  const { importClients } = await start();
  const known = Array.from({ length: 12 }, (_, index) => `Known ${index},,`);
  await importClients(csv('Name,Address,Allergies', ...known));
  const { rows } = await importClients(csv('Name,Address,Allergies', ...known, 'Ada,1 High St,Latex'));
  expect(rows[0]).toMatchObject({
    outcome: 'added',
    address: '1 High St',
    alert: expect.stringContaining('Latex'),
  });
});

test.each([
  [{}, true, { Massage: null, 'Massage (group)': 2 }],
  [{ oneToOne: 'massage' }, false, { Massage: null, 'Massage (group)': 2 }],
  [{ classes: 'Massage' }, false, { Massage: 2 }],
])(
  'a couple makes a class of a service only if that is chosen: %o',
  async (choices, isUnsure, capacities) => {
    const { api, importVisits } = await start();
    const rows = [
      ['Ada', 12],
      ['Bo', 12],
      ['Cy', 13],
    ].map((each, id) => row(id, ...each, { service: 'Massage' }));
    expect(await importVisits(diary(...rows), choices)).toMatchObject({
      added: 3,
      sharedServices: [{ name: 'Massage', mostAtOnce: 2, isUnsure }],
    });
    const services = (await api.listServices()).items.map(({ name, capacity }) => [name, capacity]);
    expect(Object.fromEntries(services)).toEqual({ 'Deep tissue': null, ...capacities });
  },
);

test('an import that meets a full disk says what is left, which goes once there is room', async () => {
  const { api, db, server, clock, names } = await start({
    profile: { timeZone: 'UTC' },
    server: { env: { ...SQLITE, LOG_LEVEL: 'silent' } },
  });
  const { clients: file } = filesOf(practiceToMove({ clients: 900, appointments: 0 }, clock.now));
  const { heavyWork } = server.context;
  const step = heavyWork.step.bind(heavyWork);
  // A limit on pages would let the undoing through, since that only frees some.
  heavyWork.step = async (...args) => {
    const { rows } = await sql`select 1 from imports where added > 0`.execute(db);
    if (rows.length > 0) throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
    return step(...args);
  };
  const id = crypto.randomUUID();
  const { status, message } = await api.createImport({ kind: 'clients', file, id });
  expect([status, message]).toEqual([503, expect.stringContaining('stopped halfway')]);
  expect(message).not.toContain('Nothing was saved');
  heavyWork.step = step;
  expect((await names()).length).toBeGreaterThan(1);
  await undoUnfinishedImports(server.context);
  expect([await names(), (await api.getImport({ id })).state]).toEqual([['Zoë Álvarez'], 'failed']);
});
