import {
  foldText,
  MINUTE_MS,
  STATUS_CHOICES,
  type AppointmentStatus,
  type ColumnMeaning,
  type FileLayout,
  type StatusChoice,
} from '@wellness/core';
import { invalid } from '../../base/refusal';
import { labelled, type Cell, type RowReader } from './rowReader';
import { statusIn, type WrittenStatus } from './statusWords';
import { cutTo, isBlank, isYes, oneLine, remembered } from './values';
import type { VisitTime } from './visitTimes';

const MOST_WORDS_COUNTED = 1000;
const LONGEST_WORD = 60;
/** Under "Attended", other text may as well give the reason for an absence. */
const TICK = /^(?:y|yes|x|t|true|1|ja|oui|si|sim|wahr|vrai|ver[od]\w*|waar|да|\p{So}\p{M}?|.*\d[-/.:]\d.*)$/u;

type StatusWord = FileLayout['statuses'][number];

/** The cell that decides a row's status. */
interface Statement {
  /** The status word as the preview shows it, and as a choice names it. */
  word: string;
  /** Null if the word is not known. */
  says: WrittenStatus | null;
  cell?: Cell;
}

export interface RowStatus {
  status: AppointmentStatus;
  isPresumedCompleted: boolean;
  lateCancellation: boolean;
  /** A word that is neither known nor chosen for. */
  unknown?: Cell;
}

const keyOf = (word: string): string =>
  foldText(word)
    .replace(/[\s,:]+/g, ' ')
    .trim();

function choicesIn(typed = ''): Map<string, StatusChoice> {
  const pairs = typed.split(',').filter((pair) => pair.trim());
  return new Map(
    pairs.map((pair) => {
      const [, word = '', named] = /^(.*):\s*(\w+)\s*$/.exec(pair) ?? [];
      const choice = STATUS_CHOICES.find((each) => each === named);
      if (!choice)
        throw invalid({ statuses: `Give each word, a colon, and one of: ${STATUS_CHOICES.join(', ')}.` });
      return [keyOf(word), choice];
    }),
  );
}

const attendanceIn = remembered((cell): WrittenStatus | null => {
  const says = statusIn(cell);
  if (says) return says;
  if (isYes(cell) === false) return 'unattended';
  return TICK.test(foldText(cell)) ? 'completed' : null;
});

type Timing = 'ahead' | 'begun' | 'over';

/** What each word makes of a visit. Nothing that is still to come can be completed or missed. */
const OUTCOMES: Record<
  Exclude<WrittenStatus, 'waitlisted'> | 'open' | 'openRequest',
  Record<Timing, AppointmentStatus>
> = {
  // Other products leave a visit "confirmed" for ever. Here that means that it is still to be marked.
  booked: { ahead: 'confirmed', begun: 'confirmed', over: 'completed' },
  requested: { ahead: 'requested', begun: 'requested', over: 'completed' },
  open: { ahead: 'confirmed', begun: 'confirmed', over: 'confirmed' },
  openRequest: { ahead: 'requested', begun: 'requested', over: 'requested' },
  completed: { ahead: 'confirmed', begun: 'completed', over: 'completed' },
  unattended: { ahead: 'confirmed', begun: 'confirmed', over: 'no_show' },
  no_show: { ahead: 'cancelled', begun: 'no_show', over: 'no_show' },
  cancelled: { ahead: 'cancelled', begun: 'cancelled', over: 'cancelled' },
};
type Rule = keyof typeof OUTCOMES | 'waitlisted' | 'skip';

const RULE_OF_CHOICE: Record<StatusChoice, Rule> = {
  completed: 'completed',
  no_show: 'unattended',
  cancelled: 'cancelled',
  confirmed: 'open',
  requested: 'openRequest',
  skip: 'skip',
};
const RULE_IN_OWN_EXPORT: Partial<Record<Rule, Rule>> = { booked: 'open', requested: 'openRequest' };

/** Reads each row's status from whichever columns tell it, and counts what each of the file's words becomes. */
export class VisitStatuses {
  private readonly chosen: Map<string, StatusChoice>;
  private readonly words = new Map<string, StatusWord>();
  private readonly shorten = remembered((word) => cutTo(LONGEST_WORD, oneLine(word.slice(0, 200))));
  private readonly keyOf = remembered(keyOf);
  /** Whether "Attended" is a column of ticks, in which a blank is the only way to say no. */
  private readonly blankMeansAbsent: boolean;

  constructor(private readonly reader: RowReader) {
    this.chosen = choicesIn(reader.request.statuses);
    const marks = this.columnOf('attended')?.samples ?? [];
    this.blankMeansAbsent =
      marks.length > 0 &&
      marks.every((mark) => attendanceIn(mark) === 'completed') &&
      !this.columnOf('status') &&
      !this.columnOf('noShow');
  }

  /** Gives the reason if the row is to be skipped. */
  read({ start, durationMin = 0 }: VisitTime): RowStatus | string {
    const { request, traits } = this.reader;
    const statement = this.statementOfRow();
    const { says, cell } = statement;
    const word = this.shorten(statement.word);
    const choice = this.chosen.get(this.keyOf(word));
    // A final status cannot be taken back, so a word that is not known leaves its visit to be marked.
    const written = says ?? 'open';
    const rule = choice
      ? RULE_OF_CHOICE[choice]
      : (traits.isOwnExport && RULE_IN_OWN_EXPORT[written]) || written;
    if (rule === 'skip' || rule === 'waitlisted') {
      this.count(word, true, 'skip');
      return rule === 'skip' ? 'You chose not to import this status.' : 'It is only on a waiting list.';
    }
    const isOver = start + durationMin * MINUTE_MS <= request.now;
    const status = OUTCOMES[rule][start > request.now ? 'ahead' : isOver ? 'over' : 'begun'];
    this.count(word, says !== null, status);
    return {
      status,
      isPresumedCompleted: status === 'completed' && rule !== 'completed',
      lateCancellation:
        status === 'cancelled' && /(?<!not )\blate/.test(this.keyOf(`${word} ${this.reader.text('status')}`)),
      unknown: says === null && !choice ? cell : undefined,
    };
  }

  /** The file's status words: unknown ones first, then the most frequent. A file that gives no status has none. */
  listed(): StatusWord[] {
    const words = [...this.words.values()];
    if (words.every(({ word }) => !word)) return [];
    return words.sort((a, b) => Number(a.isKnown) - Number(b.isKnown) || b.rows - a.rows);
  }

  private columnOf(meaning: ColumnMeaning) {
    return this.reader.layout.columns[this.reader.columnsOf(meaning)[0] ?? -1];
  }

  private statementOfRow(): Statement {
    const { reader } = this;
    const ticked = (meaning: ColumnMeaning): Cell[] => reader.all(meaning).filter(({ text }) => isYes(text));
    // Such a column often holds dates, which would each be a word of their own.
    const tick = ({ heading }: Cell, says: WrittenStatus) => ({
      word: labelled({ heading, text: 'yes' }),
      says,
    });
    const [missed] = ticked('noShow');
    if (missed) return tick(missed, 'no_show');
    const marks = ticked('cancelled');
    const marksMissed = marks.find(({ text }) => statusIn(text) === 'no_show');
    if (marksMissed) return { word: labelled(marksMissed), says: 'no_show' };

    const cell = reader.all('status').find(({ text }) => !isBlank(text));
    const status: Statement = cell
      ? { word: cell.text, says: statusIn(cell.text), cell }
      : { word: '', says: 'booked' };
    if (status.says === 'no_show' || status.says === 'cancelled') return status;
    const mark = marks.find(({ heading }) => /late/i.test(heading)) ?? marks[0];
    if (mark && status.says !== 'completed') return tick(mark, 'cancelled');
    return status.says === 'waitlisted' ? status : (this.attendanceOfRow() ?? status);
  }

  private attendanceOfRow(): Statement | undefined {
    const column = this.columnOf('attended');
    if (!column) return undefined;
    const said = (text: string): string => labelled({ heading: column.heading, text });
    const cell = this.reader.all('attended').find(({ text }) => !isBlank(text));
    if (!cell) return this.blankMeansAbsent ? { word: said('blank'), says: 'unattended' } : undefined;
    const says = attendanceIn(cell.text);
    // Where absences have a column of their own, a "no" here is only a box that nobody ticked.
    if (says === 'unattended' && this.columnOf('noShow')) return undefined;
    return { word: said(says === 'completed' && /\d\D\d/.test(cell.text) ? 'yes' : cell.text), says, cell };
  }

  private count(word: string, isKnown: boolean, outcome: StatusChoice): void {
    const key = this.keyOf(word);
    let counted = this.words.get(key);
    if (!counted) {
      if (this.words.size === MOST_WORDS_COUNTED) return;
      counted = { word, isKnown, rows: 0, becomes: {}, chosen: this.chosen.get(key) ?? null };
      this.words.set(key, counted);
    }
    counted.rows++;
    counted.becomes[outcome] = (counted.becomes[outcome] ?? 0) + 1;
  }
}
