import { expect, test } from 'vitest';
import { Random } from '../../scripts/sample/random';
import {
  changeSinceFirst,
  measureKey,
  measureSeriesOf,
  measureValueText,
  parseMeasureValue,
  PRACTICE_TYPES,
  stateMeasures,
  withPresetTemplates,
} from '../src';

test.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['72,5 KG', 72.5],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1,2340', 1.234],
  ['1.234,5', 1234.5],
  ['10 000', 10_000],
  ['−5', -5],
  ['٧٢٫٥', 72.5],
])('a weight typed as “%s” is %d', (typed, value) =>
  expect(parseMeasureValue(typed, 'kg')).toEqual({ value }),
);

test.each([
  ['1,234', /two ways. Type 1234, or 1,2340/],
  ['72.500', /two ways/],
  ['160 lb', /one number/],
  ['120/80', /one number/],
  ['6-7', /one number/],
  ['6 7', /one number/],
  ['1e3', /one number/],
  ['-', /one number/],
])('a weight typed as “%s” gets a message', (typed, error) =>
  expect(parseMeasureValue(typed, 'kg').error).toMatch(error),
);

test('any stored value can be put in a field and read back', () => {
  const random = new Random('values');
  const values = Array.from({ length: 2000 }, () => (random.below(2e6) - 1e6) / 10 ** random.below(7));
  for (const value of [...values, 1.234, 1e-7, 0.1 + 0.2])
    expect(parseMeasureValue(measureValueText(value))).toEqual({ value });
});

test('a measure is the same in any case or spacing, and another in another unit', () => {
  const key = (name, unit) => measureKey({ name, unit });
  expect(key(' left KNEE  flexión', 'º')).toBe(key('Left knee flexion', '°'));
  expect(key('Systolic', 'mm hg')).toBe(key('systolic', 'mmHg'));
  expect(key('Pain', '0 – 10')).toBe(key('Pain', '/10'));
  expect(key('Steps', '')).toBe(key('Steps', null));
  const others = [['Run 1.5 km'], ['Run 15 km'], ['Reach'], ['Reach', "'"], ['Reach', 'cm'], ['Reach cm']];
  expect(new Set(others.map((kind) => key(...kind))).size).toBe(others.length);
});

test('the wording by which a stored note of measures alone is recognised stays as it is', () => {
  const measures = [
    { name: 'Pain', value: 6, unit: '/10' },
    { name: 'Weight', value: 72.5, unit: 'kg' },
    { name: 'Extension', value: -5, unit: '°' },
    { name: 'Steps', value: 9000, unit: null },
    { name: 'Stress', value: 4, unit: '0–10' },
    { name: 'Mood', value: 3, unit: '1–5' },
  ];
  expect(stateMeasures(measures)).toBe(
    'Pain: 6/10\nWeight: 72.5 kg\nExtension: -5°\nSteps: 9000\nStress: 4/10\nMood: 3 (1–5)',
  );
});

test('each unit is a line of its own, on which a late write-up has its visit’s place', () => {
  const note = (id, day, name, value, unit, visitDay) => ({
    id,
    measures: [{ name, value, unit }],
    createdAt: `2030-06-${day}T10:00:00.000Z`,
    visitAt: visitDay && `2030-06-${visitDay}T09:00:00.000Z`,
  });
  const series = measureSeriesOf([
    note('late', 20, 'weight', 72.5, 'KG', '01'),
    note('ahead', 10, 'Weight', 72.3, 'kg', '30'),
    note('pounds', '05', 'Weight', 160, 'lb'),
  ]);
  expect(series).toMatchObject([
    { name: 'Weight', unit: 'kg', points: [{ noteId: 'late' }, { noteId: 'ahead' }] },
    { unit: 'lb', points: [{ value: 160 }] },
  ]);
  expect(changeSinceFirst(series[0])).toBe(-0.2);
});

test('every type of practice has templates, and physiotherapy and massage have SOAP', () => {
  const namesFor = (practiceType) =>
    withPresetTemplates({ id: crypto.randomUUID(), practiceType }, []).map(({ name }) => name);
  expect(PRACTICE_TYPES.filter((type) => namesFor(type).length === 0)).toEqual([]);
  expect(PRACTICE_TYPES.filter((type) => namesFor(type).includes('SOAP'))).toEqual([
    'massage',
    'physiotherapy',
  ]);
});
