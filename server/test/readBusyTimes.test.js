import { isoOf, mergeIntervals } from '@wellness/core';
import { describe, expect, test } from 'vitest';
import { readBusyTimes } from '../src/outsideCalendars/read/busyTimes';
import { icsOf } from './support/calendarHost';

const YEAR_2030 = { start: Date.parse('2030-01-01'), end: Date.parse('2031-01-01') };

const read = (file, { timeZone = 'Europe/London', span = YEAR_2030 } = {}) =>
  readBusyTimes({ bytes: Buffer.from(file), span, timeZone });

const short = (instant) => isoOf(instant).slice(5, 16).replace('T', ' ');

/** In UTC, as "05-20 07:30 to 05-20 08:30". */
function busyIn(file, options) {
  const found = read(file, options);
  expect(found.brokenEvents).toBe(0);
  return mergeIntervals([found, ...found.withIds].flatMap((each) => [...each.titled, ...each.untitled])).map(
    ({ start, end }) => `${short(start)} to ${short(end)}`,
  );
}
const startsIn = (file, options) => busyIn(file, options).map((time) => time.slice(0, 11));
const withLines = (file, ...lines) => file.replace('VERSION:2.0', ['VERSION:2.0', ...lines].join('\r\n'));

const HOUR = 'DURATION:PT1H';
const AT_NINE = ['DTSTART:20300520T090000Z', HOUR];

describe('zones', () => {
  test.each([
    ['an IANA name', 'America/New_York', '05-20 13:30'],
    ['a Windows name', 'W. Europe Standard Time', '05-20 07:30'],
    ['a name in quotes, in another case', '"pacific standard time"', '05-20 16:30'],
    ['a name after a path', '/mozilla.org/20050126_1/Asia/Tokyo', '05-20 00:30'],
    ['a name of three parts after a path', '/example.org/America/Argentina/Buenos_Aires', '05-20 12:30'],
    ['a name in the wrong case that the file does not define', 'asia/tokyo', '05-20 00:30'],
  ])('%s', (_, name, start) => {
    expect(startsIn(icsOf([`DTSTART;TZID=${name}:20300520T093000`, HOUR]))).toEqual([start]);
  });

  test('the file’s definition counts unless the name is exactly a known one', () => {
    const observance = (kind, start, from, to, rule) =>
      `BEGIN:${kind} DTSTART:${start} TZOFFSETFROM:${from} TZOFFSETTO:${to} RRULE:FREQ=YEARLY;${rule} END:${kind}`.split(
        ' ',
      );
    const startsUnder = (name) =>
      startsIn(
        withLines(
          icsOf([`DTSTART;TZID="${name}":20300120T090000`, HOUR, 'RRULE:FREQ=MONTHLY;INTERVAL=6']),
          'BEGIN:VTIMEZONE',
          `TZID:${name.replace(',', '\\,')}`,
          ...observance('STANDARD', '16010101T020000', '-0400', '-0500', 'BYDAY=1SU;BYMONTH=11'),
          ...observance('DAYLIGHT', '16010101T020000', '-0500', '-0400', 'BYDAY=2SU;BYMONTH=3'),
          'END:VTIMEZONE',
        ),
      );
    for (const name of [
      '(UTC-05:00) Eastern Time, US',
      'Europe/lisbon',
      'America/New York',
      'tokyo standard time',
      '/path/Asia/Tokyo',
    ])
      expect(startsUnder(name)).toEqual(['01-20 14:00', '07-20 13:00']);
    for (const name of ['Asia/Tokyo', 'Tokyo Standard Time'])
      expect(startsUnder(name)).toEqual(['01-20 00:00', '07-20 00:00']);
  });

  test('a zone that is neither known nor defined breaks only the events whose time depends on it', () => {
    const file = icsOf(
      ['DTSTART;TZID=Somewhere:20300520T093000', HOUR],
      ['DTSTART:20300521T093000', HOUR],
      ['DTSTART;TZID=Somewhere:20200520T093000', HOUR],
      ['DTSTART;TZID=Somewhere:20300522T093000Z', HOUR],
    );
    const { titled, ...counts } = read(withLines(file, 'X-WR-TIMEZONE:Elsewhere'));
    expect(counts).toMatchObject({ brokenEvents: 2, inUnknownZones: 2 });
    expect(titled.map(({ start }) => short(start))).toEqual(['05-22 09:30']);
  });

  test('a time with no zone is in the calendar’s, or else the practice’s', () => {
    const file = icsOf(['DTSTART:20300520T090000', HOUR]);
    expect(startsIn(file)).toEqual(['05-20 08:00']);
    expect(startsIn(withLines(file, 'X-WR-TIMEZONE:America/Chicago'))).toEqual(['05-20 14:00']);
  });

  test.each([[['DTEND;VALUE=DATE:20300211']], [['DTEND;VALUE=DATE:20300210']], [[]]])(
    'a whole day is the practice’s day, ending with %j',
    (end) => {
      const file = withLines(icsOf(['DTSTART;VALUE=DATE:20300210', ...end]), 'X-WR-TIMEZONE:Asia/Tokyo');
      expect(busyIn(file, { timeZone: 'America/Los_Angeles' })).toEqual(['02-10 08:00 to 02-11 08:00']);
    },
  );

  test('a flight starts in one zone and ends in another', () => {
    const flight = [
      'DTSTART;TZID=Europe/London:20300520T100000',
      'DTEND;TZID=America/New_York:20300520T130000',
    ];
    expect(busyIn(icsOf(flight))).toEqual(['05-20 09:00 to 05-20 17:00']);
  });
});

describe('repeats', () => {
  const WEEKLY = [
    'UID:a',
    'DTSTART;TZID=America/New_York:20300305T100000',
    HOUR,
    'RRULE:FREQ=WEEKLY;COUNT=4',
  ];
  const second = (...lines) => ['UID:a', 'RECURRENCE-ID:20300312T140000Z', ...lines];

  test('keep their time on the clock when it changes', () => {
    expect(startsIn(icsOf(WEEKLY))).toEqual(['03-05 15:00', '03-12 14:00', '03-19 14:00', '03-26 14:00']);
  });

  test.each(['EXDATE:20300312T140000Z', 'EXDATE:20300312T100000', 'EXDATE;VALUE=DATE:20300312'])(
    'leave out %s',
    (line) => {
      expect(startsIn(icsOf([...WEEKLY, line]))).toEqual(['03-05 15:00', '03-19 14:00', '03-26 14:00']);
    },
  );

  test('have one moved, cancelled or freed, wherever in the file that is said', () => {
    const others = ['03-05 15:00', '03-19 14:00', '03-26 14:00'];
    expect(startsIn(icsOf(second('DTSTART:20300401T080000Z', HOUR), WEEKLY))).toEqual([
      ...others,
      '04-01 08:00',
    ]);
    expect(startsIn(icsOf(WEEKLY, second('STATUS:CANCELLED')))).toEqual(others);
    const free = [...WEEKLY, 'TRANSP:TRANSPARENT'];
    expect(startsIn(icsOf(free, second('DTSTART:20300312T140000Z', HOUR)))).toEqual(['03-12 14:00']);
  });

  test('change from one on, with THISANDFUTURE', () => {
    const later = [
      'UID:a',
      'RECURRENCE-ID;RANGE=THISANDFUTURE;TZID=America/New_York:20300319T100000',
      'DTSTART;TZID=America/New_York:20300320T120000',
      'DURATION:PT30M',
    ];
    expect(busyIn(icsOf(WEEKLY, later)).slice(1)).toEqual([
      '03-12 14:00 to 03-12 15:00',
      '03-20 16:00 to 03-20 16:30',
      '03-27 16:00 to 03-27 16:30',
    ]);
  });

  test('an invitation to one occurrence counts without its series, and the latest version wins', () => {
    const versions = [
      second('SEQUENCE:2', ...AT_NINE),
      second('SEQUENCE:1', 'DTSTART:20300312T140000Z', HOUR),
    ];
    expect(startsIn(icsOf(...versions))).toEqual(['05-20 09:00']);
  });

  test.each(['20300307T230000Z', '20300307T180000', '20300307'])(
    'end with UNTIL=%s, in their own zone',
    (until) => {
      const daily = [
        'DTSTART;TZID=America/New_York:20300306T180000',
        HOUR,
        `RRULE:FREQ=DAILY;UNTIL=${until}`,
      ];
      expect(startsIn(icsOf(daily))).toEqual(['03-06 23:00', '03-07 23:00']);
    },
  );

  test.each(['20300307T000000Z', '20300307T235959Z', '20300306T230000Z', '20300307T080000Z'])(
    'whole days end with UNTIL=%s on the 7th, east and west',
    (until) => {
      const file = icsOf(['DTSTART;VALUE=DATE:20300306', `RRULE:FREQ=DAILY;UNTIL=${until}`]);
      expect(busyIn(file, { timeZone: 'Europe/Berlin' })).toEqual(['03-05 23:00 to 03-07 23:00']);
      expect(busyIn(file, { timeZone: 'America/Los_Angeles' })).toEqual(['03-06 08:00 to 03-08 08:00']);
    },
  );

  test('an override is dropped once a later version of its series has deleted that occurrence', () => {
    const moved = second('SEQUENCE:1', ...AT_NINE);
    const deleted = [...WEEKLY, 'EXDATE:20300312T140000Z'];
    expect(startsIn(icsOf(moved, [...deleted, 'SEQUENCE:1']))).toContain('05-20 09:00');
    expect(startsIn(icsOf(moved, [...deleted, 'SEQUENCE:2']))).not.toContain('05-20 09:00');
  });

  test('29 February comes only in a leap year', () => {
    const file = icsOf(['DTSTART;VALUE=DATE:20240229', 'RRULE:FREQ=YEARLY;COUNT=3']);
    expect(startsIn(file, { span: { ...YEAR_2030, end: Date.parse('2037-01-01') } })).toEqual([
      '02-29 00:00',
    ]);
  });

  test.each([
    ['20300130', 'FREQ=MONTHLY;COUNT=3;BYMONTHDAY=28,29,30;BYSETPOS=-1', ['01-30', '02-28', '03-30']],
    ['20300131', 'FREQ=MONTHLY;COUNT=3;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', ['01-31', '02-28', '03-29']],
    ['20300131', 'FREQ=MONTHLY;COUNT=3', ['01-31', '03-31', '05-31']],
    ['20290514', 'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', ['05-13']],
    ['20300130', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', ['01-30']],
  ])('from %s, %s', (date, rule, days) => {
    const file = icsOf([`DTSTART:${date}T090000Z`, HOUR, `RRULE:${rule}`]);
    expect(startsIn(file)).toEqual(days.map((day) => `${day} 09:00`));
  });

  test('an old one without end keeps its rhythm', () => {
    const fortnightly = ['DTSTART:19700105T090000Z', HOUR, 'RRULE:FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR'];
    expect(startsIn(icsOf(fortnightly)).slice(0, 3)).toEqual(['01-04 09:00', '01-14 09:00', '01-18 09:00']);
  });

  test('added dates and periods count', () => {
    const file = icsOf([...AT_NINE, 'RDATE:20300521T100000Z', 'RDATE;VALUE=PERIOD:20300522T100000Z/PT3H']);
    expect(busyIn(file).slice(1)).toEqual(['05-21 10:00 to 05-21 11:00', '05-22 10:00 to 05-22 13:00']);
  });

  test('one that began before the span is cut to it', () => {
    const file = icsOf(['DTSTART;VALUE=DATE:20201220', 'DURATION:P2W', 'RRULE:FREQ=YEARLY']);
    expect(busyIn(file)).toEqual(['01-01 00:00 to 01-03 00:00', '12-20 00:00 to 01-01 00:00']);
  });
});

test.each([
  'TRANSP:TRANSPARENT',
  'transp:transparent',
  'STATUS:CANCELLED',
  'X-MICROSOFT-CDO-BUSYSTATUS:FREE',
])('an event with %s is free', (line) => expect(busyIn(icsOf([...AT_NINE, line]))).toEqual([]));

test('a tentative event is busy, and an alarm’s own length is not the event’s', () => {
  const alarm = ['BEGIN:VALARM', 'DURATION:PT5H', 'END:VALARM'];
  expect(busyIn(icsOf([...alarm, ...AT_NINE, 'STATUS:TENTATIVE']))).toEqual(['05-20 09:00 to 05-20 10:00']);
});

test('a list of busy periods is read, less its free ones', () => {
  const periods = [
    'FREEBUSY:20300520T090000Z/20300520T100000Z',
    'FREEBUSY;FBTYPE=FREE:20300521T090000Z/PT1H',
  ];
  expect(startsIn(withLines(icsOf(), 'BEGIN:VFREEBUSY', ...periods, 'END:VFREEBUSY'))).toEqual([
    '05-20 09:00',
  ]);
});

test.each([
  ['a byte order mark', (file) => `\ufeff${file}`],
  ['bare line feeds and empty lines', (file) => file.replaceAll('\r\n', '\n\n')],
  ['small letters', (file) => file.toLowerCase()],
  ['a folded time', (file) => file.replace('T0900', 'T09\r\n 00')],
  ['trailing spaces', (file) => file.replaceAll('\r\n', '  \r\n')],
  ['a title that is broken', (file) => file.replace('DTSTART', 'SUMMARY;X="Tea\r\nfor two\r\nDTSTART')],
])('%s changes nothing', (_, change) => {
  expect(busyIn(change(icsOf(AT_NINE)))).toEqual(['05-20 09:00 to 05-20 10:00']);
});

test.each([
  [['DTSTART:tomorrow']],
  [['SUMMARY:No start']],
  [['DTSTART:20301341T090000Z', HOUR]],
  [['DTSTART:20290101T090000Z', HOUR, 'RRULE:FREQ=SOMETIMES']],
])('the broken event %j is counted, and the others are read', (broken) => {
  expect(read(icsOf(broken, AT_NINE))).toMatchObject({ brokenEvents: 1, titled: [expect.anything()] });
});

test.each([
  ['not_a_calendar', '<!doctype html><title>Sign in</title>'],
  ['not_a_calendar', ''],
  ['cut_short', icsOf(AT_NINE).replace('END:VCALENDAR', '')],
  ['cut_short', icsOf(AT_NINE, AT_NINE).replace('END:VEVENT', '')],
  ['cut_short', icsOf(AT_NINE, AT_NINE).replace('BEGIN:VEVENT', '')],
  ['too_many_events', icsOf([...AT_NINE, 'RRULE:FREQ=MINUTELY'])],
])('a file that cannot be read whole gives no times: %s', (problem, file) => {
  expect(read(file)).toEqual({ problem });
});

test('an id is found in a UID, in Outlook’s wrapping of one, and in the notes of a copy made on a phone', () => {
  const id = crypto.randomUUID();
  const wrapped = `040000008200E00074C5B7101A82E008${Buffer.from(`vCal-Uid\x01\0\0\0${id}\0`).toString('hex')}`;
  for (const line of [
    `UID:${id.toUpperCase()}`,
    `UID:${wrapped}`,
    `DESCRIPTION:Bring a towel\\n\\nBooking ref. ${id}`,
  ])
    expect(read(icsOf([...AT_NINE, line]))).toMatchObject({ titled: [], withIds: [{ id }] });
});

describe('declined invitations', () => {
  const guest = (address, answer) => `ATTENDEE;CN=Guest;PARTSTAT=${answer}:mailto:${address}`;
  const ofMaya = (...events) => withLines(icsOf(...events), 'X-WR-CALNAME:Maya@example.com');

  test.each([
    [[guest('maya@Example.com', 'DECLINED'), guest('jo@example.com', 'ACCEPTED')], []],
    [[guest('maya@example.com', 'NEEDS-ACTION'), guest('jo@example.com', 'DECLINED')], ['05-20 09:00']],
    [[guest('amaya@example.com', 'DECLINED')], ['05-20 09:00']],
  ])('with the guests %j, the busy starts are %j', (guests, starts) => {
    expect(startsIn(ofMaya([...AT_NINE, 'STATUS:CONFIRMED', ...guests]))).toEqual(starts);
  });

  test('one counts where the calendar does not say whose it is', () => {
    expect(startsIn(icsOf([...AT_NINE, guest('maya@example.com', 'DECLINED')]))).toEqual(['05-20 09:00']);
  });

  test('declining one date of a series frees that date alone', () => {
    const series = [
      'UID:team',
      ...AT_NINE,
      'RRULE:FREQ=DAILY;COUNT=3',
      guest('maya@example.com', 'ACCEPTED'),
    ];
    const second = ['UID:team', 'RECURRENCE-ID:20300521T090000Z', 'DTSTART:20300521T090000Z', HOUR];
    expect(startsIn(ofMaya(series, [...second, guest('maya@example.com', 'DECLINED')]))).toEqual([
      '05-20 09:00',
      '05-22 09:00',
    ]);
  });
});
