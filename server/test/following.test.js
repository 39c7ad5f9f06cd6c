import { addDays, dateAt, instantOf, isoOf, minutesAt, planFollowing, weekdayOf } from '@wellness/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { up as findWhatWasMovedAlone } from '../src/base/database/migrations/0023-agreed';
import { everyRow, startPractice } from './support/testServer';

const weekly = (count, fields) => ({ unit: 'week', every: 1, count, ...fields });
const at = (time) => `2031-${time}:00.000Z`;
const FOLLOWING = { scope: 'following' };
const ANY_HOUR = { overrideAvailability: true };

const CALLS = {
  visits: {
    list: 'listAppointments',
    update: 'updateAppointment',
    cancel: 'setAppointmentStatus',
    start: async (api, fields) => (await api.createSeries(fields)).id,
  },
  classes: {
    list: 'listClasses',
    update: 'updateClass',
    cancel: 'cancelClass',
    start: async (api, fields) => (await api.createClass(fields)).seriesId,
  },
};

/** A practice in UTC, unless another zone is given. The series' dates are named by their number in it. */
async function startRepeating(kind, profile) {
  const practice = await startPractice({
    profile: { timeZone: 'UTC', ...profile },
    service: kind === 'classes' ? { capacity: 5 } : {},
  });
  const { api, client, service } = practice;
  const calls = CALLS[kind];
  let id, from;
  const members = async () =>
    (await api[calls.list]({ from })).items.filter(({ seriesId }) => seriesId === id);
  const send = async (call, position, fields) => {
    const chosen = (await members()).find(({ seriesPosition }) => seriesPosition === position);
    return api[call]({ id: chosen.id, version: chosen.version, ...ANY_HOUR, ...fields });
  };
  const series = () => api.getSeries({ id });
  return {
    ...practice,
    members,
    series,
    async repeat(startsAt, repeat, fields) {
      from = isoOf(Date.parse(addDays(startsAt.slice(0, 10), -150)));
      const terms = { clientId: client.id, serviceId: service.id, ...ANY_HOUR, ...fields };
      id = await calls.start(api, { ...terms, startsAt, repeat });
    },
    edit: (position, fields) => send(calls.update, position, fields),
    move: (position, time, fields) => send(calls.update, position, { startsAt: at(time), ...fields }),
    cancel: (position, fields) => send(calls.cancel, position, { status: 'cancelled', ...fields }),
    extend: async (count) => api.extendSeries({ id, version: (await series()).version, count, ...ANY_HOUR }),
    starts: async () =>
      (await members())
        .filter(({ status }) => status !== 'cancelled')
        .map(({ startsAt }) => startsAt.slice(5, 16)),
  };
}

// 7 January 2031 is a Tuesday.
describe.each(['visits', 'classes'])('in a series of %s', (kind) => {
  test('following means later in time', async () => {
    const { repeat, move, cancel, starts } = await startRepeating(kind);
    await repeat(at('01-12T10:00'), weekly(4));
    await move(3, '01-14T10:00');
    await move(1, '01-30T10:00');
    await cancel(2, FOLLOWING);
    expect(await starts()).toEqual(['01-14T10:00']);
  });

  test('one that was moved alone stays, unless it is included', async () => {
    const { repeat, move, members, starts } = await startRepeating(kind);
    await repeat(at('01-07T10:00'), weekly(4), {
      moves: [{ date: '2031-01-21', startsAt: at('01-23T10:00') }],
    });
    await move(2, '01-17T10:00');
    await move(1, '01-07T11:00', FOLLOWING);
    expect(await starts()).toEqual(['01-07T11:00', '01-17T10:00', '01-23T10:00', '01-28T11:00']);
    const [, second, third] = await members();
    await move(1, '01-07T12:00', { ...FOLLOWING, include: [second.id] });
    expect(await starts()).toEqual(['01-07T12:00', '01-17T12:00', '01-23T10:00', '01-28T12:00']);
    await move(1, '01-08T12:00', { ...FOLLOWING, include: [third.id] });
    expect(await starts()).toEqual(['01-08T12:00', '01-17T12:00', '01-22T12:00', '01-29T12:00']);
  });

  test('a new time changes no date, also from one that was put off by a week', async () => {
    const { repeat, move, extend, starts } = await startRepeating(kind);
    await repeat(at('01-07T10:00'), weekly(3, { every: 2 }));
    await move(1, '01-14T10:00');
    await move(1, '01-14T15:00', FOLLOWING);
    await extend(1);
    expect(await starts()).toEqual(['01-14T15:00', '01-21T15:00', '02-04T15:00', '02-18T15:00']);
  });

  test('a new weekday leaves those that are on it already', async () => {
    const { repeat, move, extend, starts } = await startRepeating(kind);
    await repeat(at('01-07T10:00'), weekly(4));
    await move(3, '01-22T10:00', FOLLOWING);
    await move(2, '01-15T10:00', FOLLOWING);
    await extend(1);
    expect(await starts()).toEqual([
      '01-07T10:00',
      '01-15T10:00',
      '01-22T10:00',
      '01-29T10:00',
      '02-05T10:00',
    ]);
  });

  test('moving the Mondays leaves the Thursdays, and an extension has both', async () => {
    const { repeat, move, extend, series, starts } = await startRepeating(kind);
    await repeat(at('01-06T10:00'), weekly(4, { weekdays: [1, 4] }));
    await move(1, '01-07T14:00', FOLLOWING);
    await extend(2);
    expect(await starts()).toEqual([
      '01-07T14:00',
      '01-09T10:00',
      '01-14T14:00',
      '01-16T10:00',
      '01-21T14:00',
      '01-23T10:00',
    ]);
    expect((await series()).weekdays).toEqual([2, 4]);
    await move(5, '01-23T14:00', FOLLOWING);
    expect(await series()).toMatchObject({ weekdays: [4], startLocal: '14:00' });
  });

  test('a date that clashes is skipped or moved, and one can be kept from a cancellation', async () => {
    const { api, book, repeat, move, cancel, members, starts } = await startRepeating(kind);
    await repeat(at('01-07T10:00'), weekly(4));
    const serviceId = (await api.createService({ name: 'Other', durationMin: 60, priceMinor: 0 })).id;
    for (const time of ['01-14T14:00', '01-21T14:00']) await book(at(time), { serviceId });
    expect((await move(1, '01-07T14:00', FOLLOWING)).dates).toEqual(['2031-01-14', '2031-01-21']);
    const [first, second, third] = await members();
    expect((await move(1, '01-07T14:00', { ...FOLLOWING, skip: [first.id] })).fields).toHaveProperty('skip');
    const moves = [{ id: third.id, startsAt: at('01-21T15:00') }];
    await move(1, '01-07T14:00', { ...FOLLOWING, skip: [second.id], moves });
    expect(await starts()).toEqual(['01-07T14:00', '01-14T10:00', '01-21T15:00', '01-28T14:00']);
    await cancel(1, { ...FOLLOWING, skip: [third.id] });
    expect(await starts()).toEqual(['01-21T15:00']);
  });

  test('nothing changes if the plan that was listed no longer holds', async () => {
    const { api, db, repeat, move, cancel, extend, members } = await startRepeating(kind);
    await repeat(at('01-07T10:00'), weekly(2));
    const [first] = await members();
    const planOf = async (startsAt) =>
      (await api.planFollowing({ id: first.seriesId, fromId: first.id, startsAt })).items;
    const [moving, cancelling] = [await planOf(at('01-07T14:00')), await planOf()];
    await extend(1);
    const before = await everyRow(db);
    expect((await move(1, '01-07T14:00', { ...FOLLOWING, listed: moving })).code).toBe('version_conflict');
    expect((await cancel(1, { ...FOLLOWING, listed: cancelling })).code).toBe('version_conflict');
    expect(await everyRow(db)).toEqual(before);
  });

  test('the rule follows a change of zone', async () => {
    const { api, repeat, extend, series, starts } = await startRepeating(kind);
    await repeat(at('01-07T20:00'), weekly(2));
    await api.updatePractitioner({ timeZone: 'Asia/Tokyo' });
    expect(await series()).toMatchObject({ weekdays: [3], startLocal: '05:00', lastDate: '2031-01-15' });
    await extend(1);
    expect(await starts()).toEqual(['01-07T20:00', '01-14T20:00', '01-21T20:00']);
  });

  test('an upgrade finds those that were moved alone, and a rule that a change of zone left behind', async () => {
    const { db, repeat, move } = await startRepeating(kind);
    await repeat(at('01-07T10:00'), weekly(7));
    await move(4, '01-28T11:00', FOLLOWING);
    await move(2, '01-16T10:00');
    await move(6, '02-11T15:00');
    const table = kind === 'visits' ? 'appointments' : 'classes';
    const read = () => db.selectFrom(table).select(['seriesStartsAt']).orderBy('seriesPosition').execute();
    const usual = await read();
    await db.updateTable('practitioners').set({ timeZone: 'Africa/Nairobi' }).execute();
    for (const [from, column] of [
      ['appointments', 'seriesStartsAt'],
      ['classes', 'seriesStartsAt'],
      ['activity', 'visits'],
    ])
      await db.schema.alterTable(from).dropColumn(column).execute();
    await findWhatWasMovedAlone(db);
    expect(await read()).toEqual(usual);
    const { rule } = await db.selectFrom('series').select('rule').executeTakeFirst();
    expect(JSON.parse(rule).startLocal).toBe('14:00');
  });

  test('among random exceptions, what is listed is what is stored, and nothing earlier changes', async () => {
    const timeZone = 'America/New_York';
    const { api, clock, repeat, edit, cancel, extend, members, series } = await startRepeating(kind, {
      timeZone,
    });
    const dateOf = (time) => dateAt(Date.parse(time), timeZone);
    const shifted = (time, { days, hour }) =>
      isoOf(
        instantOf(
          addDays(dateOf(time), days),
          hour ? hour * 60 : minutesAt(Date.parse(time), timeZone),
          timeZone,
        ),
      );
    const shift = fc.record({
      days: fc.constantFrom(0, 0, 1, -1, 2, 3, 7, -7, 9),
      hour: fc.constantFrom(0, 8, 12, 15, 18),
    });
    const step = fc.record({
      action: fc.constantFrom(
        'alone',
        'alone',
        'move',
        'move',
        'move',
        'move',
        'cancel',
        'cancelAlone',
        'extend',
      ),
      index: fc.nat(),
      shift,
      choices: fc.array(fc.constantFrom('', '', '', 'include', 'skip', 'moves'), {
        minLength: 20,
        maxLength: 20,
      }),
    });
    const story = fc.record({
      rule: fc.constantFrom(weekly(7), weekly(6, { every: 2 }), weekly(8, { weekdays: [1, 4] }), {
        unit: 'month',
        every: 1,
        count: 5,
      }),
      steps: fc.array(step, { minLength: 8, maxLength: 8 }),
    });
    let done = 0;

    for (const [run, { rule, steps }] of fc.sample(story, { seed: 22, numRuns: 20 }).entries()) {
      await repeat(`${2031 + 3 * run}-02-10T15:00:00.000Z`, rule);
      for (const { action, index, shift: by, choices } of steps) {
        const before = await members();
        const open = before.filter(({ status }) => status !== 'cancelled');
        const chosen = open[index % open.length];
        if (!chosen) break;
        const startsAt = action === 'cancel' ? undefined : shifted(chosen.startsAt, by);
        if (action === 'alone') await edit(chosen.seriesPosition, { startsAt });
        if (action === 'cancelAlone') await cancel(chosen.seriesPosition);
        if (action === 'extend') await extend(2);
        if (action !== 'move' && action !== 'cancel') continue;

        const later = open.filter((each) => each.startsAt > chosen.startsAt);
        const picked = (choice) => later.filter((_, place) => choices[place] === choice);
        const request = {
          startsAt,
          skip: picked('skip').map(({ id }) => id),
          ...(startsAt && {
            include: picked('include').map(({ id }) => id),
            moves: picked('moves').map((each) => ({
              id: each.id,
              startsAt: shifted(each.startsAt, { days: 1, hour: 20 }),
            })),
          }),
        };
        const { items } = await api.planFollowing({ id: chosen.seriesId, fromId: chosen.id, ...request });
        expect(items.map(({ id }) => id)).toEqual([chosen, ...later].map(({ id }) => id));
        const onDevice = planFollowing(
          { rule: await series(), members: before, chosen, now: clock.now, timeZone },
          request,
        );
        expect(onDevice.changes.map(({ to }) => isoOf(to))).toEqual(items.map((each) => each.startsAt));

        const keepsDate = !startsAt || by.days === 0;
        const takesWeekday = rule.unit === 'week' && by.days % 7 !== 0 && !items[0].movedAlone;
        for (const [place, { from, startsAt: to, movedAlone }] of items.slice(1).entries()) {
          if (choices[place] === 'moves') continue;
          if (keepsDate) expect(dateOf(to)).toBe(dateOf(from));
          if (choices[place] === 'include') continue;
          const isOnOtherWeekday = weekdayOf(dateOf(from)) !== weekdayOf(dateOf(chosen.startsAt));
          if (movedAlone || choices[place] === 'skip' || (takesWeekday && isOnOtherWeekday))
            expect(to).toBe(from);
        }

        const reply = await (startsAt ? edit : cancel)(chosen.seriesPosition, { ...FOLLOWING, ...request });
        const after = await members();
        if (reply.code) {
          expect([reply.code, after]).toEqual(['overlap', before]);
          continue;
        }
        for (const was of before) {
          const [listed, stored] = [items, after].map((each) => each.find(({ id }) => id === was.id));
          const status = startsAt || listed?.skipped ? was.status : 'cancelled';
          if (listed) expect(stored).toMatchObject({ startsAt: listed.startsAt, status });
          else expect(stored).toEqual(was);
        }
        done++;
      }
    }
    expect(done).toBeGreaterThan(50);
  });
});

test('a regular’s series follows a move of their class', async () => {
  const { api, client, service, repeat, move, extend } = await startRepeating('classes');
  await repeat(at('01-07T10:00'), weekly(3));
  const seats = {
    clientId: client.id,
    serviceId: service.id,
    startsAt: at('01-07T10:00'),
    repeat: weekly(3),
  };
  const { id } = await api.createSeries(seats);
  await move(2, '01-15T18:00', FOLLOWING);
  const regular = await api.getSeries({ id });
  expect(regular).toMatchObject({ weekdays: [3], startLocal: '18:00', lastDate: '2031-01-22' });
  const [added] = (await extend(1)).changes.classes;
  expect((await api.extendSeries({ ...regular, count: 1 })).changes.appointments).toMatchObject([
    { classId: added.id },
  ]);
  expect((await api.listActivity()).items).toContainEqual(
    expect.objectContaining({ detail: 'moved', visits: 2 }),
  );
});

test('an extension keeps a price’s face value in a new currency', async () => {
  const { api, repeat, extend } = await startRepeating('visits');
  await repeat(at('01-07T10:00'), weekly(2), { priceMinor: 5000, durationMin: 45 });
  await api.updatePractitioner({ currency: 'JPY' });
  expect((await extend(1)).changes.appointments).toMatchObject([
    { priceMinor: 50, currency: 'JPY', durationMin: 45 },
  ]);
});

test('Activity says once how many visits moved', async () => {
  const { api, repeat, move } = await startRepeating('visits');
  await repeat(at('01-07T10:00'), weekly(4));
  await move(4, '01-29T10:00');
  await move(1, '01-07T11:00', FOLLOWING);
  const moves = (await api.listActivity()).items.filter(({ detail }) => detail === 'moved');
  expect(moves.map(({ visits }) => visits).sort()).toEqual([3, null]);
});
