import ICAL from 'ical.js';

// Real files put dates where date-times belong, and the other way round.
ICAL.design.strict = false;

/** A property as ical.js gives it, in jCal. */
export type Property = [name: string, parameters: Record<string, string>, type: string, ...values: unknown[]];

const NAME = /^[\w-]*/;

/**
 * A BEGIN…END block. ical.js refuses a whole file for one bad line, so each line is parsed only when it is asked
 * for: a broken title costs nothing, and a broken time only its own event.
 */
export class Component {
  readonly children: Component[] = [];

  constructor(
    readonly kind: string,
    private readonly lines: [name: string, line: string][] = [],
  ) {}

  add(name: string, line: string): void {
    this.lines.push([name, line]);
  }

  without(isUnwanted: (line: string) => boolean): Component {
    return new Component(
      this.kind,
      this.lines.filter(([, line]) => !isUnwanted(line)),
    );
  }

  linesOf(name: string): string[] {
    return this.lines.filter(([own]) => own === name).map(([, line]) => line);
  }

  /** The first value as it is written, for a property whose parameters do not matter. */
  text(name: string): string {
    const [line = ''] = this.linesOf(name);
    return line.slice(line.indexOf(':') + 1).trim();
  }

  /** For properties that hold times and rules, whose values mean the same in any letter case. Empty ones are left out. */
  properties(name: string): Property[] {
    return this.linesOf(name)
      .map((line) => line.replace(/:[^:"]*$/, (value) => value.replace(/\s/g, '').toUpperCase()))
      .filter((line) => !line.endsWith(':'))
      .map((line) => ICAL.parse.property(line, ICAL.design.icalendar) as Property);
  }
}

/** The calendars in a file. `isWhole` is false if one of them, or a part of one, has no beginning or no end. */
export function calendarsIn(text: string): { calendars: Component[]; isWhole: boolean } {
  const file = new Component('FILE');
  const open = [file];
  let isWhole = true;
  for (const [line] of text.replace(/(?:\r\n|\r|\n)[ \t]/g, '').matchAll(/[^\r\n]+/g)) {
    const name = NAME.exec(line)?.[0].toUpperCase() ?? '';
    const kind = /^(?:BEGIN|END):(V[A-Z]+|STANDARD|DAYLIGHT|X-\S+)\s*$/i.exec(line)?.[1]?.toUpperCase();
    const current = open.at(-1) ?? file;
    if (!kind) current.add(name, line);
    else if (name === 'BEGIN') {
      if (kind === 'VEVENT' && current.kind !== 'VCALENDAR') isWhole = false;
      const component = new Component(kind);
      current.children.push(component);
      open.push(component);
    } else if (current !== file) open.pop();
  }
  const calendars = file.children.filter(({ kind }) => kind === 'VCALENDAR');
  const hasStrayEvent = calendars.some((calendar) => calendar.linesOf('DTSTART').length > 0);
  return { calendars, isWhole: isWhole && open.length === 1 && !hasStrayEvent };
}
