import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { csv, xlsx } from './support/importing';
import { clientsIn, quoted, read, visitOf } from './support/importReading';

describe('one list, however it was saved', () => {
  const ROWS = [
    ['Name', 'Mobile', 'Email', 'Date of birth'],
    ['Chloé O’Neil', '07700 900123', 'chloe@example.com', '1971-03-25'],
    ['Jörg Weiß', '', '', '1990-05-04'],
  ];
  const text = (separator, rows = ROWS) => rows.map((cells) => cells.join(separator)).join('\n');
  const dated = (first, second) => text(';').replace('1971-03-25', first).replace('1990-05-04', second);

  test.each(
    Object.entries({
      semicolons: text(';'),
      tabs: text('\t'),
      bars: text('|'),
      'a separator line': `sep=;\n${text(';')}`,
      quotes: ROWS.map(quoted).join('\r\n'),
      'mixed line ends': text(',').replace('\n', '\r').replace('\n', '\r\n'),
      'titles and empty rows': `Clients\nPrinted 4/1/2030, by Maya\n;;;\n${text(';').replace(/\n/g, '\n\n;;;\n')}`,
      capitals: text(',')
        .replace(/^.*/, (headings) => headings.toUpperCase())
        .replace('chloe@', 'CHLOE@'),
      'a sum and a repeated heading': `${text(',', [...ROWS, ROWS[0]])}\nTotal: 2,,,`,
      'last names first': text(';').replace('Chloé O’Neil', 'O’Neil, Chloé'),
      'days first': dated('25.3.71', '04.05.90'),
      'months first': dated('3/25/1971', '5/4/1990'),
      'named months': dated('25. März 1971', 'May 4th, 1990'),
      'counted days': dated('26017', '32997'),
      'French headings': text(';').replace(/^.*/, 'Nom;Portable;Courriel;Date de naissance'),
      'Windows’ encoding': iconv.encode(text(';'), 'windows-1252'),
      'UTF-16': iconv.encode(text('\t'), 'utf-16'),
      'a workbook': xlsx(
        { hidden: true, rows: [[...ROWS[0], 'Notes'], ['Hidden']] },
        { name: 'About', rows: [['Read me']] },
        {
          name: 'List',
          rows: [
            ['Clients'],
            [],
            ROWS[0],
            [...ROWS[1].slice(0, 3), { days: 26017 }],
            [ROWS[2][0], null, null, { days: 32997 }],
          ],
        },
      ),
    }),
  )('%s', async (_, file) => {
    expect(await clientsIn(Buffer.from(file))).toMatchObject([
      {
        fullName: 'Chloé O’Neil',
        phone: '07700 900123',
        email: 'chloe@example.com',
        birthDate: '1971-03-25',
        notes: [],
      },
      { fullName: 'Jörg Weiß', phone: null, email: null, birthDate: '1990-05-04', notes: [] },
    ]);
  });
});

test.each([
  ['First Name,Middle Name,Last Name', 'Ada,May,Byrne', 'Ada May Byrne'],
  ['Name,Vorname', 'Byrne,Ada', 'Ada Byrne'],
  ['Nombre,Apellidos', 'Ada,Byrne Ruiz', 'Ada Byrne Ruiz'],
  ['Name,Given Name,Family Name', 'Ada Byrne,Ada,', 'Ada Byrne'],
  ['patient_first_name,patient_preferred_name,patient_last_name', 'Ada,Addy,Byrne', 'Ada Byrne'],
  ['Client #,Client', '12,"Byrne, Jr."', 'Byrne, Jr.'],
  ['First Name,Company', ',Acme', 'Acme'],
])('the name under %s', async (headings, row, fullName) => {
  expect(await clientsIn(csv(headings, row))).toMatchObject([{ fullName }]);
});

test('the phone is the client’s own mobile, and other people’s numbers go to the note', async () => {
  const [ada] = await clientsIn(
    csv(
      'Name,Assistant’s Phone,Business Fax,Family Doctor Email,Email Status,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
      'Ada,020 7946 0001,020 7946 0002,dr@example.com,active,Home,020 7946 0003,Mobile,07700 900001 ::: 07700 900002',
    ),
  );
  expect(ada).toMatchObject({ phone: '07700 900001', email: null });
  expect(ada.notes[0].split('\n')).toEqual([
    'Other phone: 07700 900002',
    'Other phone: 020 7946 0003',
    'Assistant’s Phone: 020 7946 0001',
    'Family Doctor Email: dr@example.com',
  ]);
});

test.each([
  [7400123456, '07400123456'],
  [447400123457, '+447400123457'],
  ['7400123456.0', '07400123456'],
  ['7,400,123,456', '07400123456'],
  ["'07700900123", '07700900123'],
  ["'+44 7700 900123", '+44 7700 900123'],
])('the phone %j is %s, from a workbook and from CSV', async (cell, phone) => {
  const rows = [
    ['Name', 'Phone'],
    ['Ada', cell],
  ];
  for (const file of [xlsx({ rows }), csv(...rows.map(quoted))])
    expect(await clientsIn(file)).toMatchObject([{ phone, notes: [] }]);
});

test.each([
  ['00000000000', 1512345678, '01512345678'],
  ['00000\\ 000000', 7700900123, '07700 900123'],
  ['0#" "##" "##" "##" "##', 612345678, '06 12 34 56 78'],
  ['\\+0', 353871234567, '+353871234567'],
  ['"+33 "0', 612345678, '+33 612345678'],
  ['[<=9999999]###\\-####;\\(###\\)\\ ###\\-####', 2025550143, '2025550143'],
])('a phone in the cell format %s is read as it is shown', async (format, number, phone) => {
  const file = xlsx({
    rows: [
      ['Name', 'Phone'],
      ['Ada', { number, format }],
    ],
  });
  expect(await clientsIn(file, { timeZone: 'America/New_York' })).toMatchObject([{ phone }]);
});

test.each([
  ['#,##0.00\\ [$€-407]', 'EUR'],
  ['[$USD]\\ #,##0.00', 'USD'],
  ['_-"£"* #,##0.00_-;\\-"£"* #,##0.00_-', 'GBP'],
  ['0.00', 'GBP'],
])('a price in the cell format %s is in %s', async (format, currency) => {
  const rows = [
    ['Client', 'Start', 'Price'],
    ['Ada', '2030-07-01 10:00', { number: 45.5, format }],
  ];
  expect((await read('appointments', xlsx({ rows }))).entries).toMatchObject([
    { priceMinor: 4550, currency },
  ]);
});

test.each([
  ['true', '1975-03-26'],
  ['1', '1975-03-26'],
  ['false', '1971-03-25'],
])('with date1904="%s", day 26017 is %s', async (date1904, birthDate) => {
  const file = xlsx({
    date1904,
    rows: [
      ['Name', 'DOB'],
      ['Ada', { days: 26017 }],
    ],
  });
  expect(await clientsIn(file)).toMatchObject([{ birthDate }]);
});

test.each([
  ['Email', 'ada@', 'Email: ada@'],
  ['Phone', '2.02555E+09', 'Phone: 2.02555E+09'],
  ['Birthday', '--03-09', 'Birthday: 9 March'],
  ['Birthday', '0000-03-09', 'Birthday: 9 March'],
  ['Birthday', 'March 9', 'Birthday: 9 March'],
  ['Birthday', '31/02/1990', 'Birthday: 31/02/1990'],
  ['Birthday', '2031-01-01', 'Birthday: 2031-01-01'],
  ['Birthday', '1900-01-01', 'Birthday: 1900-01-01'],
])('%s “%s” is kept in a note, with a warning', async (heading, cell, note) => {
  expect(await clientsIn(csv(`Name,${heading}`, `Ada,${cell}`))).toMatchObject([
    { fullName: 'Ada', email: null, phone: null, birthDate: null, notes: [note], warnings: [{ row: 2 }] },
  ]);
});

test('vCards are read card by card, with folded, quoted and broken lines', async () => {
  const file = csv(
    ...[
      'BEGIN:VCARD',
      'VERSION:2.1',
      'N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Wei=DF;J=',
      '=F6rg;;Dr.;',
    ],
    ...[
      'TEL;HOME:020 7946 0003',
      'TEL;FAX:020 7946 0004',
      'TEL;CELL:07700 900001',
      'PHOTO;ENCODING=BASE64:AA==',
      'END:VCARD',
    ],
    ...[
      'begin:vcard',
      'no colon here',
      'FN:Ada',
      '  Byrne',
      'NOTE:one\\, two;\\nthree',
      'BDAY;X-APPLE-OMIT-YEAR=1604:1604-03-09',
    ],
    ...[
      'BEGIN:VCARD',
      'VERSION:4.0',
      'FN:Bo',
      'TEL;VALUE=uri:tel:+44-7700-900002',
      'BDAY:19800322',
      'END:VCARD',
    ],
  );
  expect(await clientsIn(file)).toMatchObject([
    { row: 1, fullName: 'Jörg Weiß', phone: '07700 900001', notes: ['Other phone: 020 7946 0003'] },
    { row: 2, fullName: 'Ada Byrne', birthDate: null, notes: ['one, two;\nthree\nBirthday: 9 March'] },
    { row: 3, fullName: 'Bo', phone: '+44-7700-900002', birthDate: '1980-03-22' },
  ]);
});

test.each([
  [{ Start: 'July 15, 2030 2:30 pm', End: 'July 15, 2030 4:00 pm' }],
  [{ Start: '15 Jul 2030, 2:30pm', Duration: '1h 30min' }],
  [{ Start: 'Monday, July 15th 2030 at 2:30 p.m.', Length: '1.5' }],
  [{ Start: '2030-07-15 09:30:00 -0400', End: '2030-07-15 11:00:00 -0400' }],
  [{ Start: '2030-07-15T06:30:00-07:00', End: '2030-07-15T15:00:00.000Z' }],
  [{ Start: '07/15/2030 9:30 AM EDT', Duration: '90' }],
  [{ Start: '2030-07-15 15:30', Timezone: 'Europe/Berlin', Duration: 'PT1H30M' }],
  [
    {
      Start: '2030-07-15 09:30',
      'Time zone': '(GMT-05:00) Eastern Time (US & Canada)',
      Duration: '01:30:00',
    },
  ],
  [{ Date: '7/15/2030 12:00:00 AM', 'Start time': '12/30/1899 2:30:00 PM', 'End time': '4:00' }],
  [{ Date: 'Mo, 15.07.30', Uhrzeit: '14.30 Uhr', Dauer: '1,5 Std' }],
  [{ Date: '15 juillet 2030', Heure: '14h30-16h' }],
  [{ Date: '15-Jul-30', Time: '2:30–4 pm' }],
  [{ Date: '2030年7月15日', Time: '午後2時30分', Duration: '90分' }],
  [{ Date: '47679', Time: '0,604166667', 'Duration (hours)': '1,5' }],
  [{ 'Booking date': '2030-01-02 09:05', 'Appointment date': '2030-07-15', Start: '1430', Minutes: '90' }],
])('%j is 14:30 in London, for 90 minutes', async (columns) => {
  expect(await visitOf(columns)).toMatchObject({
    start: Date.parse('2030-07-15T13:30Z'),
    durationMin: 90,
    warnings: undefined,
  });
});

test('a bare 2:30 is the afternoon, with a warning, unless the file has a 24-hour clock', async () => {
  const starts = async (...times) =>
    (await read('appointments', csv('Client,Date,Time', ...times.map((time) => `Ada,2030-01-15,${time}`))))
      .entries;
  expect(await starts('2:30')).toMatchObject([
    { start: Date.parse('2030-01-15T14:30Z'), warnings: [{ row: 2 }] },
  ]);
  expect((await starts('5:30', '18:00'))[0].start).toBe(Date.parse('2030-01-15T05:30Z'));
});

test.each([
  [{ Start: '2030-02-30 10:00' }, /does not exist/],
  [{ Start: '2030-07-15' }, /no time/],
  [{ Start: 'soon' }, /cannot be read/],
  [{ Start: '1969-07-15 10:00' }, /year/],
  [{ Duration: '9 hours' }, /8 hours/],
  [{ Status: 'Wait list' }, /waiting list/],
])('%j is skipped', async (columns, reason) => {
  expect(await visitOf(columns)).toMatch(reason);
});

test.each([
  [{ Price: '£1,240.00' }, 124_000, 'GBP'],
  [{ Price: '65,-' }, 6500, 'GBP'],
  [{ Price: '45 each' }, 4500, 'GBP'],
  [{ 'Price (all)': '45' }, 4500, 'GBP'],
  [{ Price: 'Free' }, 0, 'GBP'],
  [{ Price: '1.240,50 €' }, 124_050, 'EUR'],
  [{ Price: '45 euros' }, 4500, 'EUR'],
  [{ Price: 'US$85' }, 8500, 'USD'],
  [{ Price: '45 USD' }, 4500, 'USD'],
  [{ Price: '45 usd.' }, 4500, 'USD'],
  [{ Price: '$45 CAD' }, 4500, 'CAD'],
  [{ Price: 'JPY 4,500' }, 4500, 'JPY'],
  [{ Price: 'Fr. 120.–' }, 12_000, 'CHF'],
  [{ 'Price (USD)': '45' }, 4500, 'USD'],
  [{ Price: '$45', Currency: 'aud' }, 4500, 'AUD'],
  [{ Price: '45', Currency: '€' }, 4500, 'EUR'],
])('in a British practice, %j is %i in %s', async (columns, priceMinor, currency) => {
  const warnings =
    currency === 'GBP' ? undefined : [{ reason: expect.stringContaining('not in your currency') }];
  expect(await visitOf(columns)).toMatchObject({ priceMinor, currency, note: null, warnings });
});

test.each([
  ['($20.00)', 'USD'],
  ['1,240', 'GBP'],
  ['$45', 'EUR'],
  ['450 kr', 'GBP'],
  ['45p', 'GBP'],
  ['45 pesos', 'EUR'],
  ['45 XYZ', 'EUR'],
  ['€45 USD', 'EUR'],
])('the price %s is not guessed where the currency is %s', async (Price, currency) => {
  expect(await visitOf({ Price }, { currency })).toMatchObject({
    priceMinor: undefined,
    currency,
    note: `Price: ${Price}`,
  });
});

test.each([
  ['$45', 'NZD'],
  ['45 kr', 'SEK'],
  ['R45', 'ZAR'],
])('%s is the practice’s own %s', async (Price, currency) => {
  expect(await visitOf({ Price }, { currency })).toMatchObject({ priceMinor: 4500, currency });
});

test.each([
  ...[
    'None known',
    'NKA',
    'N.K.D.A.',
    'nil',
    'No known drug allergies',
    'None reported.',
    'NKA / NKDA',
    'Keine bekannt',
    'FALSE',
    'Not known',
    'N/K',
    'Not aware of any',
    'I have no allergies',
  ].map((cell) => [cell, null]),
  ...['No nuts', 'NKDA, latex', 'None known but asthma', 'Nickel', 'Yes'].map((cell) => [
    cell,
    `Allergies: ${cell}`,
  ]),
])('the allergies “%s” give the alert %j', async (cell, alert) => {
  expect(await clientsIn(csv('Name,Allergies', quoted(['Ada', cell])))).toMatchObject([{ alert }]);
});

test.each(['501', '00501', '501.0'])('the id %s is 501', async (id) => {
  expect(await visitOf({ 'Appointment ID': id, 'Client ID': id })).toMatchObject({
    ref: '501',
    person: { ref: '501' },
  });
});

test('the order of day and month is asked only if nothing in the file shows it', async () => {
  const asks = async (...lines) =>
    (await read('clients', csv('Name,DOB,Client since', ...lines))).question?.field;
  expect(await asks('Ada,03/04/1990,')).toBe('dateOrder');
  expect(await asks('Ada,03/04/1990,', 'Bo,25/03/1990,', 'Cy,03/25/1990,')).toBe('dateOrder');
  expect(await asks('Ada,03/04/1990,', 'Bo,31/02/1990,')).toBe('dateOrder');
  expect(await asks('Ada,03/03/1990,')).toBeUndefined();
  expect(await asks('Ada,03/04/1990,', 'Bo,25/03/1990,')).toBeUndefined();
  expect(await asks('Ada,03/04/1990,12/25/2020')).toBeUndefined();
});

test('a list without known headings is asked about, with a guess', async () => {
  const file = csv('Ada Byrne,ada@example.com,07700 900001', 'Bo Chan,,');
  const { question, headerRow, columns } = await read('clients', file);
  expect([question.field, headerRow]).toEqual(['columns', 0]);
  expect(columns.map(({ meaning }) => meaning)).toEqual(['name', 'email', 'phone']);
  expect(await clientsIn(file, { columns: 'name,,ignore' })).toMatchObject([
    { fullName: 'Ada Byrne', email: 'ada@example.com', phone: null },
    { fullName: 'Bo Chan' },
  ]);
});

test.each([
  [csv('Name,Notes', 'Ada,"open', 'Bo,fine'), /row 2 is never closed/],
  [csv(''), /empty/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old Excel/],
  [csv('<html><table>'), /web page/],
  [csv('BEGIN:VCALENDAR'), /calendar/],
  [xlsx({ rows: [['Name'], ['Ada']] }).subarray(0, 200), /damaged/],
])('a file that cannot be read says why: %#', async (file, message) => {
  await expect(read('clients', file)).rejects.toThrow(message);
});

test.each([
  ...['FALSE', 'FALSO', 'ONWAAR', 'FALSKT', 'FAŁSZ', 'ЛОЖЬ', 'ΨΕΥΔΕΣ', 'f', '0.00', 'Nej'].map((no) => [
    no,
    'confirmed',
  ]),
  ['Not cancelled', 'confirmed'],
  ...['TRUE', 'VERDADERO', 'x', '2030-06-01'].map((yes) => [yes, 'cancelled']),
])('under Cancelled, "%s" leaves a visit %s', async (Cancelled, status) => {
  expect(await visitOf({ Cancelled })).toMatchObject({ status });
});

test('a status of "Not cancelled" cancels nothing', async () => {
  expect(await visitOf({ Status: 'Not cancelled' })).toMatchObject({ status: 'confirmed' });
});
