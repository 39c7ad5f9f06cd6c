import { expect, test } from 'vitest';
import { searchKeyOf, searchMatcher } from '../src';

test.each([
  ['Zoë Álvarez', null, ['ÁLV', 'alvarez', 'zoe', '  alvarez   zoe '], ['zoey', '555']],
  ['Søren O’Brien-Weiß', null, ['soren', "o'brien", 'obrien weiss'], ['karen']],
  ['Sam', '+1 (202) 555-0143', ['2025550143', '555 0143', '(202)'], ['555 0144']],
  ['Ada', '+44 7700 900123', ['07700 900123', '0044 7700'], ['07701']],
])('%s %s is found as people type it', (name, phone, hits, misses) => {
  const finds = (query) => searchMatcher(query)(searchKeyOf(name, phone));
  expect([...hits, ...misses].filter(finds)).toEqual(hits);
});
