import { expect, test } from 'vitest';
import { dialledPartsOf, samePhoneAs, searchKeyOf, searchMatcher } from '../src';

const numberOf = (phone) => searchKeyOf('', phone).phone;
const finds =
  ({ name = 'Sam', phone, email }, country) =>
  (query) =>
    searchMatcher(query, country)(searchKeyOf(name, phone), email);

test.each([
  [
    'Zoë Álvarez',
    ['ÁLV', 'alvarez', 'zoe', '  alvarez   zoe ', '\u200ezoe\u200b'],
    ['zoey', '555', 'z*', '['],
  ],
  ['Søren O’Brien-Weiß', ['soren', "o'brien", 'O‘Brien', 'O´Brien', 'OʼBrien', 'o brien weiss'], ['karen']],
  ['John Smith', ['Smith, John', 'smith,john', 'johnsmith'], ['Smith, Jane', 'hnsm']],
  ['Mary-Jane Lee', ['maryjane', 'mary jane', 'Mary–Jane', 'lee maryj'], ['maryjo']],
  ['علی\u200cرضا کریمی', ['علیرضا', 'علي', 'كريمي'], ['حسن']],
])('the name %s is found as people type it', (name, hits, misses) => {
  expect([...hits, ...misses].filter(finds({ name }, 'GB'))).toEqual(hits);
});

test('an email is found whole, by its start or by its domain, but not by stray letters', () => {
  const hits = ['Jose\u0301.R@Example.com ', 'josé.r@', 'josé', '@example', 'example.com'];
  const person = { email: 'josé.r@example.com' };
  expect([...hits, 'ex', 'com', 'ana@example.com'].filter(finds(person, 'GB'))).toEqual(hits);
});

test('an email is found by any part before its @, with or without its dots', () => {
  const hits = ['smith82', 'SMITH82 ', 'jsmith', 'j.smith82', 'th8', 'gmail', 'smith82@gm'];
  const misses = ['82', 'smith83', 'mail', 'gma', '82gmail', 'smi*'];
  expect([...hits, ...misses].filter(finds({ email: 'j.smith82@gmail.com' }, 'GB'))).toEqual(hits);
});

const prefixesOf = (text) => [...text].map((_, index) => text.slice(0, index + 1));

test.each([
  ['GB', ['07700 900123', '+44 7700 900123', '0044 7700 900123', '+44 (0)7700 900123', '০৭৭০০ ৯০০১২৩']],
  ['US', ['(415) 555-0132', '+1 415 555 0132', '415.555.0132']],
  ['IT', ['06 1234 5678', '+39 06 1234 5678']],
  ['RU', ['8 916 123-45-67', '+7 916 123 45 67']],
  ['AU', ['0412 345 678', '+61 412 345 678']],
])('in %s each way to write a number finds the others, at every keystroke', (country, ways) => {
  for (const phone of ways) {
    // 8, 00 and 004 are too short to be told from the last digits of other numbers.
    const typed = ways.flatMap(prefixesOf).filter((start) => !/^(8 ?|00|004)$/.test(start));
    expect([phone, typed.filter((start) => !finds({ phone }, country)(start))]).toEqual([phone, []]);
  }
});

test.each([
  ['GB', '+44 7700 900456', ['0770', '0456', '900 456', '447700900456'], ['0771', '+33 7700 900456', '+1']],
  ['GB', '07700 900123', ['+44 7700', '\u202a+44 7700 900123\u202c'], ['+33', '+44 78', '+44 7700 900124']],
  ['GB', '+1 (202) 555-0143', ['2025550143', '555 0143', '(202)', '001 202'], ['555 0144', '+44']],
  ['GB', '(415) 555-0132', ['+1 415 555 0132'], ['+1 415 555 0133']],
  ['US', '+44 7700 900123', ['07700 900123', '0044 7700', '011 44 7700'], ['07701']],
  ['US', '202-555-0143 x12', ['+1 202 555 0143', '1-202-555', '555-0143 ext. 12'], ['014312']],
  ['AR', '011 15-2345-6789', ['+54 9 11 2345 6789'], ['+54 9 11 2345 6780']],
  [null, '07700 900123', ['+44 7700 900123', '0770'], ['0780']],
])('in %s, %s is found', (country, phone, hits, misses) => {
  expect([...hits, ...misses].filter(finds({ phone }, country))).toEqual(hits);
});

test.each([
  ['GB', '07700 900123', ['+44 7700 900123', '07700900123 x4'], ['07700 9001', '900123', '07800 900123', '']],
  ['DK', '+45 20 12 34 56', ['20123456'], ['+47 20 12 34 56']],
])('in %s, %s is recognised as the same number', (country, stored, same, others) => {
  const isSame = (typed) => samePhoneAs(numberOf(typed), country)(numberOf(stored));
  expect([...same, ...others].filter(isSame)).toEqual(same);
});

test.each([
  ['202-555-0143 x12', '2025550143', '12'],
  ['+1 202 555 0143, ext. 7', '+12025550143', '7'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['(+44) 020 7946 0018', '+442079460018'],
  ['+39 06 1234 5678', '+390612345678'],
  ['๐๘๑ ๒๓๔ ๕๖๗๘', '0812345678'],
])('%s is dialled as %s', (phone, number, extension) => {
  expect(dialledPartsOf(phone)).toEqual({ number, extension });
});
