import {
  ALL_STAFF,
  foldText,
  MAX_BUFFER_MIN,
  MAX_CAPACITY,
  MAX_DURATION_MIN,
  MINUTE_MS,
  PERSON_MEANINGS,
  type ColumnMeaning,
  type FileLayout,
} from '@wellness/core';
import type { Person, VisitEntry } from '../entries';
import { MOST_WARNINGS_EACH, People, readPerson } from './people';
import { currencyIn, currencyOfHeading, priceIn, type Price } from './prices';
import { labelled, type RowReader } from './rowReader';
import { cutNote, cutTo, isBlank, oneLine, refIn, remembered, storable } from './values';
import { VisitStatuses } from './visitStatuses';
import { VisitTimes } from './visitTimes';

const UNNAMED_SERVICE = 'Appointment';
const LONGEST = { name: 80, cell: 200, note: 2000, clientNote: 2000, cancelReason: 500 };

class VisitReader {
  readonly statuses: VisitStatuses;
  private readonly times: VisitTimes;
  private readonly people = new People<Person>();
  private readonly personColumns: number[];
  /** By their cells, since a client has many rows and checking those is slow. */
  private readonly known = new Map<string, Person | undefined>();
  private readonly fold = remembered(foldText);
  private readonly nameIn = remembered((cell) => cutTo(LONGEST.name, oneLine(cell)));
  private readonly currencyIn: (cell: string) => string;
  private readonly priceIn = remembered((currency) => remembered((cell) => priceIn(cell, currency || null)));

  constructor(private readonly reader: RowReader) {
    this.times = new VisitTimes(reader);
    this.statuses = new VisitStatuses(reader);
    const { heading = '' } = reader.layout.columns[reader.columnsOf('price')[0] ?? -1] ?? {};
    const usual = currencyOfHeading(heading, reader.request.currency);
    // Blank where the currency cannot be told.
    this.currencyIn = remembered((cell) => currencyIn(cell.slice(0, 40), usual) ?? '');
    this.personColumns = PERSON_MEANINGS.flatMap((meaning) => reader.columnsOf(meaning));
  }

  read(): VisitEntry | undefined {
    const { reader } = this;
    const staff = this.fold(reader.text('staff'));
    const { staff: chosen = ALL_STAFF } = reader.request;
    if (staff && chosen !== ALL_STAFF && staff !== this.fold(chosen))
      return reader.skip('This is another staff member’s.', reader.text('staff'));
    const person = this.personOfRow();
    if (person === undefined) return reader.skip('This row names no client.', reader.cells.find(Boolean));
    const skip = (reason: string) => reader.skip(reason, person?.fullName, reader.joined('start', ' '));
    const time = this.times.read();
    if (typeof time === 'string') return skip(time);
    if ((time.durationMin ?? 0) > MAX_DURATION_MIN)
      return skip(`It lasts over ${MAX_DURATION_MIN / 60} hours.`);
    const stated = this.statuses.read(time);
    if (typeof stated === 'string') return skip(stated);
    const { status, isPresumedCompleted, lateCancellation, unknown } = stated;

    const notes = reader.notes();
    const keep = (meaning: ColumnMeaning, reason: string): undefined => {
      const [cell] = reader.all(meaning);
      if (!cell || isBlank(cell.text)) return;
      notes.push(labelled(cell));
      reader.warn(reason, person?.fullName, cell.text);
    };
    const price =
      this.priceOfRow() ??
      keep(
        'price',
        'This price or its currency cannot be read, so it is kept in the note and the service’s is used.',
      );
    if (price && price.currency !== reader.request.currency && !reader.traits.isOwnExport)
      reader.warn(
        'This price is not in your currency, and keeps its own.',
        person?.fullName,
        reader.text('price'),
      );
    if (time.durationMin === undefined)
      keep('duration', 'This length cannot be read, so it is kept in the note and the service’s is used.');
    if (unknown) {
      notes.push(labelled(unknown));
      reader.warn(
        'This status is not known, so it is kept in the note and the visit is left for you to mark.',
        person?.fullName,
        unknown.text,
      );
    }
    const isCancelled = status === 'cancelled';
    let overflow: string | undefined;
    const fitting = (field: keyof typeof LONGEST, text: string): string | null => {
      if (text.length <= LONGEST[field]) return text || null;
      overflow = overflow ? `${overflow}\n${text}` : text;
      reader.warn(
        'This text is too long for a visit, so all of it is kept in a note on the client.',
        person?.fullName,
      );
      return cutTo(LONGEST[field], text);
    };
    return {
      row: reader.row,
      ref: refIn(reader.text('visitRef')),
      person,
      serviceName: this.nameIn(reader.text('service')) || UNNAMED_SERVICE,
      start: time.start,
      writtenStart: time.writtenStart,
      nextStart: Infinity,
      status,
      isPresumedCompleted,
      durationMin: time.durationMin,
      bufferMin: this.numberUpTo('buffer', MAX_BUFFER_MIN),
      priceMinor: price?.minor,
      currency: price?.currency ?? reader.request.currency,
      capacity: this.numberUpTo('capacity', MAX_CAPACITY) || undefined,
      staff,
      place: this.nameIn(reader.text('place')) || null,
      note: fitting('note', notes.join('\n')),
      clientNote: fitting('clientNote', storable(reader.text('clientNote'))),
      cancelledBy: isCancelled ? this.cancellerOfRow(person) : null,
      cancelReason: isCancelled ? fitting('cancelReason', storable(reader.text('cancelReason'))) : null,
      lateCancellation,
      overflow: overflow && cutNote(overflow, (reason) => reader.warn(reason, person?.fullName)),
      warnings: reader.takeWarnings(),
    };
  }

  private personOfRow(): Person | null | undefined {
    const { reader } = this;
    if (
      reader.traits.isOwnExport &&
      !reader.text('clientRef') &&
      /^deleted client$/i.test(reader.text('name'))
    )
      return null;
    const key = this.personColumns.map((index) => reader.cells[index]).join('\0');
    if (!this.known.has(key)) {
      const read = readPerson(reader);
      const person = read && this.people.add(read);
      // They are sent along with every batch of their visits, so what is noted of their cells must stay short.
      if (person?.notes.length) {
        person.notes = [...new Set(person.notes.map((note) => cutTo(LONGEST.cell, note)))].slice(
          0,
          MOST_WARNINGS_EACH,
        );
        person.warnings.splice(MOST_WARNINGS_EACH);
      }
      this.known.set(key, person);
    }
    return this.known.get(key);
  }

  private numberUpTo(meaning: ColumnMeaning, most: number): number | undefined {
    const number = parseInt(this.reader.text(meaning));
    return number >= 0 ? Math.min(number, most) : undefined;
  }

  /** Null if the row has none that can be read. Its currency is the one that its cell, row or heading names. */
  private priceOfRow(): Price | null {
    const { reader } = this;
    const text = reader.text('price');
    return text ? this.priceIn(this.currencyIn(reader.text('currency')))(text) : null;
  }

  private cancellerOfRow(person: Person | null): VisitEntry['cancelledBy'] {
    const said = this.fold(`${this.reader.text('cancelledBy')} ${this.reader.text('status')}`);
    const isClient =
      /client|customer|patient|buyer/.test(said) || (person && said.includes(this.fold(person.fullName)));
    if (isClient) return 'client';
    return this.reader.text('cancelledBy') || /seller|business|staff/.test(said) ? 'practitioner' : null;
  }
}

export function readVisits(
  reader: RowReader,
): Pick<FileLayout, 'statuses'> & { entries: VisitEntry[]; repeats: number } {
  const visits = new VisitReader(reader);
  const entries: VisitEntry[] = [];
  const seen = new Set<string>();
  let repeats = 0;
  reader.eachRow(() => {
    const entry = visits.read();
    if (!entry) return;
    const { start, person, serviceName, status, row } = entry;
    // This product's export repeats no row, so two alike are two visits.
    const ref = reader.traits.isOwnExport ? row : reader.text('visitRef');
    const key = [
      start / MINUTE_MS,
      person?.row,
      serviceName.toLowerCase(),
      status === 'cancelled',
      ref,
    ].join();
    if (seen.has(key)) repeats++;
    else entries.push(entry);
    seen.add(key);
  });
  return { entries, repeats, statuses: visits.statuses.listed() };
}
