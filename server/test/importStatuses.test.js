import { expect, test } from 'vitest';
import { read, visitOf } from './support/importReading';
import { csv, startImporting } from './support/importing';

const each = (heading, words, ...outcomes) => words.map((word) => [{ [heading]: word }, ...outcomes]);

test.each([
  ...each(
    'Status',
    ['New', 'Unconfirmed', 'Service Completed', 'Completed - not paid'],
    'completed',
    'confirmed',
  ),
  ...each('Status', ['Attended, did not pay', 'Checked-in', 'In progress'], 'completed', 'confirmed'),
  [{ Status: 'Need Acceptance' }, 'completed', 'requested'],
  ...each(
    'Status',
    ['NO-SHOW', 'nicht erschienen', 'Failed to attend', 'FTA', 'Didn’t come'],
    'no_show',
    'cancelled',
  ),
  ...each(
    'Status',
    ['Not arrived', 'Not completed', 'not_attended', 'Incomplete', 'Unattended'],
    'no_show',
    'confirmed',
  ),
  ...each(
    'Status',
    ['Never showed', 'Unable to attend', 'Not yet checked in', 'Non-attendance'],
    'no_show',
    'confirmed',
  ),
  ...each('Status', ['Nicht erledigt', 'No realizada', 'Non honoré', 'Not seen'], 'no_show', 'confirmed'),
  ...each('Status', ['Yet to arrive', 'Awaiting arrival', 'To be completed'], 'no_show', 'confirmed'),
  ...each('Status', ['Postponed', 'Termin verschoben', 'Called off'], 'cancelled', 'cancelled'),
  [{ 'Did they attend?': 'No' }, 'no_show', 'confirmed'],
  ...each('Attended', ['No', 'FALSE', '0', '✗'], 'no_show', 'confirmed'),
  ...each('Attended?', ['Yes', 'x', '✓', '1', ''], 'completed', 'confirmed'),
  [{ Attendance: 'Late cancel' }, 'cancelled', 'cancelled'],
  [{ Status: 'Confirmed', Attended: 'no' }, 'no_show', 'confirmed'],
  [{ Status: 'Cancelled', Attended: 'no' }, 'cancelled', 'cancelled'],
  [{ patient_arrived: 'false', did_not_arrive: 'false' }, 'completed', 'confirmed'],
  [{ patient_arrived: 'false', did_not_arrive: 'true' }, 'no_show', 'cancelled'],
  [{ Status: 'cancelled_by_seller' }, 'cancelled', 'cancelled'],
  [{ state: 'rescheduled' }, 'cancelled', 'cancelled'],
  [{ state: 'CA' }, 'completed', 'confirmed'],
  [{ cancelled_at: '2030-01-01 10:00' }, 'cancelled', 'cancelled'],
  [{ Canceled: 'no' }, 'completed', 'confirmed'],
  [{ Canceled: 'no-show' }, 'no_show', 'cancelled'],
])('%j is %s in the past and %s in the future', async (columns, past, future) => {
  expect(await visitOf({ ...columns, Start: '2030-05-01 10:00' })).toMatchObject({
    status: past,
    note: null,
  });
  expect(await visitOf(columns)).toMatchObject({ status: future });
});

test.each(['Abandoned', 'Sick', 'Termin offen'])(
  'a past visit that is “%s” is left to be marked',
  async (Status) => {
    expect(await visitOf({ Status, Start: '2030-05-01 10:00' })).toMatchObject({
      status: 'confirmed',
      note: `Status: ${Status}`,
      warnings: [{ reason: expect.stringContaining('not known') }],
    });
  },
);

test('in a column of ticks, a blank is an absence, and only a tick says that a visit took place', async () => {
  const file = csv(
    'Client,Start,Attended',
    'Ada,2030-05-01 10:00,x',
    'Ada,2030-05-02 10:00,',
    'Ada,2030-07-01 10:00,',
  );
  const { entries, statuses } = await read('appointments', file);
  expect(entries.map(({ status }) => status)).toEqual(['completed', 'no_show', 'confirmed']);
  expect(entries[0].isPresumedCompleted).toBe(false);
  expect(statuses.map(({ word }) => word)).toEqual(['Attended: blank', 'Attended: x']);
});

test('the preview shows what each word becomes, and the import follows what is chosen instead', async () => {
  const { api, importVisits, visits } = await startImporting();
  const file = csv(
    'Client,Start,Status',
    'Ada,2030-05-01 10:00,Not completed',
    'Ada,2030-05-02 10:00,"Ill, phoned"',
    'Ada,2030-05-03 10:00,',
    'Ada,2030-05-04 10:00,Wait list',
    'Ada,2030-07-01 10:00,NOT COMPLETED',
  );
  const preview = (statuses) => api.previewImport({ kind: 'appointments', file, statuses });
  expect((await preview()).statuses).toEqual([
    { word: 'Ill, phoned', isKnown: false, rows: 1, becomes: { confirmed: 1 }, chosen: null },
    { word: 'Not completed', isKnown: true, rows: 2, becomes: { no_show: 1, confirmed: 1 }, chosen: null },
    { word: '', isKnown: true, rows: 1, becomes: { completed: 1 }, chosen: null },
    { word: 'Wait list', isKnown: true, rows: 1, becomes: { skip: 1 }, chosen: null },
  ]);
  expect((await preview('Ill phoned:gone')).fields.statuses).toMatch(/one of: requested/);

  const statuses = 'ill phoned:cancelled,Not completed:confirmed,:skip';
  expect((await preview(statuses)).statuses[0]).toMatchObject({
    becomes: { cancelled: 1 },
    chosen: 'cancelled',
  });
  expect(await importVisits(file, { statuses })).toMatchObject({
    added: 3,
    skippedCount: 2,
    warnings: [{ reason: expect.stringContaining('gives no lengths') }],
  });
  expect((await visits()).map(({ status }) => status)).toEqual(['confirmed', 'cancelled', 'confirmed']);
});
