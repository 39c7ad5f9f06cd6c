import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { ENGLISH, inEnglish } from '../src/words';
import { catalogue } from '../src/words/catalogue';
import { visits } from '../src/words/en/visits';

const valuesFor = (message, value) =>
  Object.fromEntries([...message.matchAll(/\{(\w+)[,}]/g)].map(([, name]) => [name, value]));

test.each([0, 1, 2])('every message can be worded with the value %i, and leaves no brace', (value) => {
  for (const [id, message] of Object.entries(ENGLISH))
    expect(inEnglish(id, valuesFor(message, value)), id).toMatch(/^[^{}#]+$/);
});

test('what people typed stays as it is', () => {
  const practice = "O'Neil's {practice} <b>#1</b> '{'";
  expect(inEnglish('details.with', { practice })).toBe(`Booking with ${practice}`);
});

test('the app’s messages need nothing that Hermes lacks', () => {
  const { DateTimeFormat, NumberFormat, Collator } = Intl;
  vi.stubGlobal('Intl', { DateTimeFormat, NumberFormat, Collator });
  try {
    const say = catalogue(visits)('en-GB');
    for (const [id, message] of Object.entries(visits)) expect(say(id, valuesFor(message, 2))).toBeTruthy();
  } finally {
    vi.unstubAllGlobals();
  }
});

test('every message is used', () => {
  const source = ['core/src', 'server/src', 'app/src']
    .map((folder) => join(import.meta.dirname, '../..', folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => /\.tsx?$/.test(path) && !path.includes(join('words', 'en')))
    .map((path) => readFileSync(path, 'utf8'))
    .join('');
  const builtIds = [...source.matchAll(/say\(\s*`([^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );
  const isUsed = (id) => source.includes(`'${id}'`) || builtIds.some((built) => built.test(id));
  expect(Object.keys(ENGLISH).filter((id) => !isUsed(id))).toEqual([]);
});
