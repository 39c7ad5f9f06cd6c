import { describe, expect, test } from 'vitest';
import {
  clientFields,
  keptFirst,
  MAX_NOTE_LENGTH,
  mayBeSamePerson,
  mergeDetails,
  mergeNotesOf,
  noteFields,
} from '../src';

const BLANK = { phone: null, email: null, birthDate: null, address: null, emergencyContact: null };
const client = (fields) => ({
  ...BLANK,
  fullName: 'Jo Smith',
  alert: null,
  preferences: null,
  messages: true,
  archived: false,
  ...fields,
});
const merge = (from, into) => mergeDetails(client(from), client(into), 'GB');

describe('a merge', () => {
  const online = { platformClientId: 'typed online', visitCount: 0, email: 'typed@example.com' };
  const archived = { archived: true, email: 'known@example.com' };
  test.each([
    ['into', {}, {}],
    ['from', {}, archived],
    ['into', archived, {}],
    ['into', archived, archived],
    ['into', online, archived],
    ['from', { ...online, visitCount: 1 }, archived],
    ['from', { ...online, email: archived.email }, archived],
  ])('suggests the details of %s, for %j into %j', (kept, from, into) => {
    expect(keptFirst(client({ ...from, id: 'from' }), client({ ...into, id: 'into' }))[0].id).toBe(kept);
  });

  test('fills blanks, and leaves over what differs', () => {
    const merged = merge(
      { fullName: 'Joanne Smith', email: 'j.o@example.com', birthDate: '1980-02-03' },
      { email: 'jo@example.com', address: '1 Lane' },
    );
    expect(merged.details).toEqual(
      client({ email: 'jo@example.com', birthDate: '1980-02-03', address: '1 Lane' }),
    );
    expect(mergeNotesOf(merged)).toEqual([
      expect.stringMatching(/:\nName: Joanne Smith\nEmail: j\.o@example\.com$/),
    ]);
  });

  test('sees no difference in spelling alone', () => {
    const from = { fullName: 'JO SMITH', phone: '+44 7700 900123', address: '1 Lane,\nBath' };
    expect(mergeNotesOf(merge(from, { phone: '07700 900123', address: '1 lane Bath' }))).toEqual([]);
  });

  test.each(['07700 900123 x2', '+33 7 70 09 00 123', '07711 900123'])(
    'keeps %s beside 07700 900123',
    (phone) => {
      expect(merge({ phone }, { phone: '07700 900123' }).leftOver).toEqual([
        { field: 'phone', value: phone },
      ]);
    },
  );

  test.each([
    ['Nut allergy', 'Pregnant', 'Pregnant; Nut allergy'],
    ['pregnant; Latex', 'Pregnant', 'Pregnant; Latex'],
    ['Pregnant', 'Not pregnant', 'Not pregnant; Pregnant'],
    ['Latex', null, 'Latex'],
  ])('joins the alerts %s and %s', (from, into, alert) => {
    expect(merge({ alert: from }, { alert: into }).details.alert).toBe(alert);
  });

  test.each(['word ', '🌿', 'x'])('loses nothing of the longest texts, made of "%s"', (unit) => {
    const long = (start, length) => start + unit.repeat((length - 2) / unit.length).trim();
    const [from, into] = ['A', 'B'].map((start) => ({
      alert: long(start, 200),
      preferences: long(start, 4000),
    }));
    const merged = merge(from, into);
    expect(clientFields.parse(merged.details)).toEqual(merged.details);
    expect(merged.details.alert).toMatch(/in the notes\)$/);
    const notes = mergeNotesOf(merged);
    for (const body of notes) {
      expect(body.length).toBeLessThanOrEqual(MAX_NOTE_LENGTH);
      expect(noteFields.parse({ body }).body).toBe(body);
    }
    const squeezed = (text) => text.replace(/\s/g, '');
    for (const text of [from, into].flatMap(Object.values))
      expect(squeezed(notes.join('')).includes(squeezed(text))).toBe(true);
  });

  test('keeps an opt-out of either, and stays archived only if both were', () => {
    const off = { messages: false, archived: true };
    for (const pair of [
      [off, {}],
      [{}, off],
    ])
      expect(merge(...pair).details).toMatchObject({ messages: false, archived: false });
    expect(merge(off, off).details).toMatchObject(off);
  });
});

describe('two clients may be one person', () => {
  const email = 'home@example.com';

  test.each([
    ['Jo Smith', 'Joanne Smith', true],
    ['J. Smith', 'Joanne Smith', true],
    ['Smith, Joanne', 'Mrs Joanne Smith', true],
    ['Liz Smith', 'Elizabeth Smith', true],
    ['Mike Smith', 'Michael Smith', true],
    ['Joanne Smith', 'Joanne Patel', true],
    ['Zoe Alvarez', 'Zoë M. Álvarez', true],
    ['Mara Lind', 'Theo Lind', false],
    ['Mr Theo Lind', 'Mr Anders Lind', false],
    ['Ελένη Νικολάου', 'Νίκος Νικολάου', false],
  ])('with one email, %s and %s: %s', (one, other, expected) => {
    const pair = [one, other].map((fullName) => client({ fullName, email }));
    expect([mayBeSamePerson(...pair, 'GB'), mayBeSamePerson(...pair.reverse(), 'GB')]).toEqual([
      expected,
      expected,
    ]);
  });

  test.each([
    [{ phone: '07700 900123' }, { email }, true],
    [{ phone: '07700 900123', email: 'work@example.com' }, { phone: '+447700900123', email }, true],
    [{ email: 'work@example.com' }, { email }, false],
    [{ phone: '07700 900123' }, { phone: '07700 900124', email }, false],
    [{ fullName: 'Joe Smith' }, { email }, false],
  ])('with %o and %o: %s', (one, other, expected) => {
    expect(mayBeSamePerson(client(one), client(other), 'GB')).toBe(expected);
  });
});
