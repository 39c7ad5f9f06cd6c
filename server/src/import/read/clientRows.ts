import type { ColumnMeaning } from '@wellness/core';
import type { ClientEntry } from '../entries';
import { remarkOn } from '../remarks';
import { MOST_WARNINGS_EACH, People, readPerson } from './people';
import { labelled, type RowReader } from './rowReader';
import { cutNote, cutTo, isBlank, isYes, oneLine, saysNone, storable } from './values';

const TEXT_FIELDS = ['address', 'emergencyContact', 'alert', 'preferences'] as const;

const FIELD_RULES: Record<(typeof TEXT_FIELDS)[number], { label: string; length: number; lines?: true }> = {
  address: { label: 'Address', length: 300, lines: true },
  emergencyContact: { label: 'Emergency contact', length: 200 },
  alert: { label: 'Alert', length: 200 },
  preferences: { label: 'Preferences', length: 4000, lines: true },
};

function readClient(reader: RowReader): ClientEntry | undefined {
  const person = readPerson(reader);
  if (!person) return reader.skip('This row names nobody.', reader.cells.find(Boolean));
  const written = reader.notes();
  person.notes.unshift(...written);
  person.hasWrittenNote = written.length > 0;

  const textOf = (field: (typeof TEXT_FIELDS)[number]): string | null => {
    const { label, length, lines } = FIELD_RULES[field];
    const isNone = field === 'alert' ? saysNone : (text: string) => /^no$/i.test(text);
    const parts = reader
      .all(field)
      .filter(({ text }) => reader.traits.isOwnExport || !(isBlank(text) || isNone(text)))
      // "Nuts" is no alert without its heading.
      .map((cell) => (field === 'alert' && !/alert/i.test(cell.heading) ? labelled(cell) : cell.text));
    const whole = (lines ? storable : oneLine)(parts.join(', '));
    if (whole.length > length) {
      person.notes.push(`${label}: ${whole}`);
      reader.warn(
        'A cell is too long for its field, so all of it is kept in a note.',
        person.fullName,
        label,
      );
    }
    return cutTo(length, whole) || null;
  };
  const says = (meaning: ColumnMeaning, answer: boolean): boolean =>
    reader.all(meaning).some(({ text }) => isYes(text) === answer);
  const entry = Object.assign(person, {
    address: textOf('address'),
    emergencyContact: textOf('emergencyContact'),
    alert: textOf('alert'),
    preferences: textOf('preferences'),
    messages: !says('messages', false) && !says('noMessages', true),
    archived: says('archived', true) || says('active', false),
  });
  entry.warnings.push(...(reader.takeWarnings() ?? []));
  return entry;
}

export function readClients(reader: RowReader): { entries: ClientEntry[]; repeats: number } {
  const people = new People<ClientEntry>();
  const entries: ClientEntry[] = [];
  let repeats = 0;
  reader.eachRow(() => {
    const entry = readClient(reader);
    if (!entry) return;
    const first = people.add(entry);
    if (first === entry) return void entries.push(entry);
    repeats++;
    first.hasWrittenNote ||= entry.hasWrittenNote;
    first.messages &&= entry.messages;
    for (const field of TEXT_FIELDS) {
      const kept = (first[field] ??= entry[field]);
      if (entry[field] && entry[field] !== kept)
        first.notes.push(`${FIELD_RULES[field].label}: ${entry[field]}`);
    }
  });
  for (const entry of entries) {
    const note = [...new Set(entry.notes)].join('\n');
    entry.notes = note
      ? [cutNote(note, (reason) => entry.warnings.push(remarkOn(entry.row, reason, entry.fullName)))]
      : [];
    entry.warnings.splice(MOST_WARNINGS_EACH);
  }
  return { entries, repeats };
}
