import { expect, test } from 'vitest';
import { addSamplePractice, SAMPLE_PASSWORD } from '../../scripts/sample/samplePractice';
import { recordCountsIn } from './support/recordCounts';
import { startServer } from './support/testServer';

async function startSample(size) {
  const { db, clock, anonymous } = await startServer();
  await addSamplePractice(db, 'maya@example.com', 'sample', clock.now, size);
  const api = anonymous.as(await anonymous.login({ email: 'maya@example.com', password: SAMPLE_PASSWORD }));
  const all = await api.exportAccount();
  const held = [...all.classes, ...all.appointments.filter(({ classId }) => !classId)].sort((a, b) =>
    a.startsAt.localeCompare(b.startsAt),
  );
  expect(held.filter(({ startsAt }, index) => startsAt < held[index - 1]?.endsAt)).toEqual([]);
  for (const [resource, count] of Object.entries(await recordCountsIn(db)))
    expect(all[resource]).toHaveLength(count);
  return { api, all };
}

test('the demo has regulars that can be extended, a full class and special hours', async () => {
  const { api, all } = await startSample({ clients: 36, appointments: 380, daysAhead: 14, showcase: true });
  expect(all.series).toHaveLength(5);
  for (const { id, version, length } of all.series)
    expect(await api.extendSeries({ id, version, count: 1 })).toSatisfy(
      (reply) => reply.length === length + 1 || reply.code === 'overlap',
    );
  const takenIn = ({ id }) => all.appointments.filter(({ classId }) => classId === id).length;
  expect(all.classes.filter((each) => takenIn(each) >= each.capacity)).toHaveLength(1);
  expect(all.dateHours).toMatchObject([{ date: '2030-06-15' }]);
  expect(all.services.filter(({ hours }) => hours)).toHaveLength(1);
});

test('a large practice has had its class all along, and lists it last', async () => {
  const { api, all } = await startSample({ clients: 100, appointments: 10_000, daysAhead: 60 });
  const firstOf = (records) => Math.min(...records.map(({ startsAt }) => Date.parse(startsAt)));
  expect(firstOf(all.classes) - firstOf(all.appointments)).toBeLessThan(8 * 24 * 3600_000);
  expect(all.series).toMatchObject([{ of: 'classes', length: all.classes.length }]);
  expect((await api.listServices()).items.at(-1).capacity).toBe(8);
});
